"""Compares a file's text with headings, choices and stored names."""

import re
import unicodedata
from functools import lru_cache

from liwan.core.text import convert_to_western_digits

LETTER_VARIANTS = str.maketrans("ٱةىیک", "اهييك", "ـ")
WORD_PATTERN = re.compile(r"\w+")


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Equal names are those that the SQL function `normalize_text` makes equal."""
    characters = unicodedata.normalize("NFKD", text)
    letters = "".join(c for c in characters if unicodedata.category(c) not in ("Mn", "Cf"))
    return " ".join(convert_to_western_digits(letters).lower().translate(LETTER_VARIANTS).split())


def fold_label(text: str) -> str:
    """Fold a heading or a choice, whose punctuation and spacing do not matter either."""
    return "".join(WORD_PATTERN.findall(fold_text(text))).replace("_", "")
