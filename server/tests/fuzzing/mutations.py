"""Replaces one value of a request, at any depth, with an extreme one."""

import json

EXTREME_VALUES = [
    "\x00",
    "a\x00b",
    "\ud800",
    "",
    "NaN",
    "Infinity",
    "1e999999",
    float("nan"),
    float("inf"),
    2**31,
    2**63,
    10**30,
    "9" * 400,
    -1,
    0,
    "999999999999.999",
    "0.001",
    "0001-01-01",
    "9999-12-31",
    "1970-01-01",
    "2100-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "ع" * 200,
    "\ufdfa" * 200,
    None,
    [],
    json.loads("[" * 300 + "]" * 300),
    json.loads('{"a":' * 300 + "1" + "}" * 300),
]


def list_paths(value):
    """List the key paths of everything inside `value`, containers included."""
    if not isinstance(value, dict | list):
        return []
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, item in items for path in [(), *list_paths(item)]]


def replace_at_path(value, path, replacement):
    if not path:
        return replacement
    key, *remaining_path = path
    copy = value.copy()
    copy[key] = replace_at_path(value[key], remaining_path, replacement)
    return copy


def mutate_value(random, value):
    """Return a copy of the dict or list `value` with an extreme value at one of its paths."""
    paths = list_paths(value)
    if not paths:
        return value
    return replace_at_path(value, random.choice(paths), random.choice(EXTREME_VALUES))


def mutate_bytes(random, content):
    """Return `content` truncated, or with a few bytes overwritten."""
    index = random.randrange(len(content))
    if random.random() < 0.3:
        return content[:index]
    return content[:index] + random.randbytes(4) + content[index + 4 :]


def encode_text(value):
    """Encode `value` for a URL, a form or a file. A lone surrogate gives invalid UTF-8."""
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")
