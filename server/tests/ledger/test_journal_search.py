"""A search with many matches outside the sample is looked up month by month."""

import uuid
from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from tests.support.ledger import create_entry, initialize_ledger

FIRST_DATE = date(2025, 1, 1)
MATCH_COUNT = 450
# Two entries a day, and no entry from May to July.
MATCH_DATES = sorted(
    (FIRST_DATE + timedelta(days=i // 2 + (92 if i >= 240 else 0)) for i in range(MATCH_COUNT)),
    reverse=True,
)


def insert_drafts(server, actor, memo, dates, id_prefix):
    server.database.execute(
        "INSERT INTO journal_entries (company_id, id, date, memo, amount, posted) "
        "SELECT %s, (%s || substr(md5(random()::text), 2))::uuid, date, %s, 0, false "
        "FROM unnest(%s::date[]) date",
        [actor.company_id, id_prefix, memo, dates],
    )


@pytest.fixture(autouse=True)
def entries(server, owner):
    """The ids of the matches sort last, so that the sample reads only other entries."""
    insert_drafts(server, owner, "Cleaning", MATCH_DATES[:400], "0")
    insert_drafts(server, owner, "Generator 1 fuel", MATCH_DATES, "f")


def list_all_entries(actor, **params):
    page = actor.read("/journal-entries", **params)
    items = page["items"]
    while page["nextCursor"]:
        page = actor.read("/journal-entries", cursor=page["nextCursor"], **params)
        items += page["items"]
    return items


def search_page(server, actor, row_count):
    call = func.search_journal_page(["fuel"], None, date.max, 0, uuid.uuid4(), row_count)

    async def fetch_ids(context):
        return await context.session.scalar(select(call))

    return server.call_service(actor, fetch_ids)


def test_function_returns_only_the_rows_of_the_page(server, owner):
    assert len(search_page(server, owner, 51)) == 51


def test_function_returns_no_id_of_another_company(server, other_owner):
    assert search_page(server, other_owner, 51) == []


@pytest.mark.parametrize(
    "filters",
    [
        {},
        {"dateFrom": "2025-02-15"},
        {"dateTo": "2025-08-31"},
        {"dateFrom": "2025-04-10", "dateTo": "2025-08-10"},
        {"posted": False},
    ],
)
def test_pages_hold_every_match_in_list_order(owner, filters):
    unsearched = list_all_entries(owner, limit=200, **filters)

    matches = list_all_entries(owner, search="fuel generator", limit=45, **filters)

    assert matches == [entry for entry in unsearched if entry["memo"] != "Cleaning"]


def test_posted_filter_finds_a_match_below_many_drafts(owner):
    accounts = initialize_ledger(owner, "2024-01-01")
    entry = create_entry(owner, accounts["5100"], accounts["1110"], date="2024-06-01", memo="Fuel")

    [match] = owner.list_items("/journal-entries", search="fuel", posted=True)

    assert match["id"] == entry["id"]


def test_digits_find_the_entry_of_that_number_among_the_memos(owner):
    accounts = initialize_ledger(owner)
    create_entry(owner, accounts["5100"], accounts["1110"])

    matches = owner.list_items("/journal-entries", search="1", limit=2)

    assert [entry["number"] for entry in matches] == [1, None]
