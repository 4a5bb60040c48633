import base64

import pytest

from tests.support.actor import get_field_errors
from tests.support.factories import create_party


def test_pages_cover_rows_with_equal_sort_keys_once(owner):
    expected_ids = {create_party(owner)["id"] for _ in range(5)}

    page = owner.read("/parties", limit=2)
    items = page["items"]
    while page["nextCursor"]:
        page = owner.read("/parties", limit=2, cursor=page["nextCursor"])
        items += page["items"]

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


def test_full_last_page_has_no_next_cursor(owner):
    create_party(owner)

    assert owner.read("/parties", limit=1)["nextCursor"] is None


@pytest.mark.parametrize("content", [b"{", b"[]", b'["a"]', b"[99999999999999]", b"[1, 2]"])
def test_broken_cursor_is_a_field_error(owner, content):
    response = owner.get("/contracts", cursor=base64.urlsafe_b64encode(content).decode())

    assert get_field_errors(response) == {"cursor": "invalid"}


def test_limit_above_the_maximum_is_a_field_error(owner):
    assert get_field_errors(owner.get("/parties", limit=201)) == {"limit": "too_large"}
