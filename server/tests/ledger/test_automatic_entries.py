import uuid
from dataclasses import replace
from datetime import date
from decimal import Decimal
from functools import partial

import pytest
from sqlalchemy import text

from liwan.ledger.automatic import AutomaticEntry, AutomaticLine, post_automatic_entries
from tests.support.actor import get_error
from tests.support.factories import create_building, create_party
from tests.support.ledger import list_entries, lock_period, summarize_lines

GROUP_ID = uuid.uuid4()


def build_event(debit_account="1110", credit_account="1200", amount="100", **fields):
    event = AutomaticEntry(
        source_key="receipt:1",
        source_type="receipt",
        source_id=uuid.uuid4(),
        date=date(2026, 3, 10),
        memo="Rent receipt",
        memo_ar="سند قبض إيجار",
        lines=[
            AutomaticLine(debit_account, debit=Decimal(amount)),
            AutomaticLine(credit_account, debit=-Decimal(amount)),
        ],
        group_id=GROUP_ID,
    )
    return replace(event, **fields)


@pytest.fixture
def post_events(server, owner):
    return lambda *events, **options: server.call_service(
        owner, partial(post_automatic_entries, **options), events
    )


def test_nothing_posts_before_the_ledger_is_initialized(owner, post_events):
    post_events(build_event())

    assert list_entries(owner) == []


def test_same_event_posts_once(owner, accounts, post_events):
    post_events(build_event(amount="100"))
    post_events(build_event(amount="100.000"))

    assert len(list_entries(owner)) == 1


def test_changed_event_is_reversed_and_posted_again(owner, accounts, post_events):
    post_events(build_event(amount="100"))
    post_events(build_event(amount="80"))

    assert [summarize_lines(entry)[0] for entry in list_entries(owner)] == [
        ("1110", "100.000", "0.000"),
        ("1110", "0.000", "100.000"),
        ("1110", "80.000", "0.000"),
    ]


def test_event_that_left_its_group_is_reversed(owner, accounts, post_events):
    kept = build_event(source_key="receipt:2")
    post_events(build_event(), kept)

    post_events(kept, replaced_group_ids=[GROUP_ID])

    first, _, reversal = list_entries(owner)
    assert reversal["reversedEntryId"] == first["id"]


def test_key_is_reversed_at_most_once(owner, accounts, post_events):
    post_events(build_event())

    counts = [post_events(replaced_group_ids=[GROUP_ID]) for _ in range(2)]

    assert counts == [1, 0]


def test_reversed_key_can_post_again(owner, accounts, post_events):
    post_events(build_event())
    post_events(replaced_group_ids=[GROUP_ID])

    assert post_events(build_event()) == 1


def test_negative_amount_swaps_the_sides(owner, accounts, post_events):
    post_events(build_event(amount="-5"))

    [entry] = list_entries(owner)
    assert summarize_lines(entry) == [("1110", "0.000", "5.000"), ("1200", "5.000", "0.000")]


def test_zero_line_is_left_out(owner, accounts, post_events):
    post_events(build_event(lines=[*build_event().lines, AutomaticLine("2400", Decimal(0))]))

    [entry] = list_entries(owner)
    assert len(entry["lines"]) == 2


@pytest.mark.parametrize("code", ["1110", "1120", "2400", "4100", "5600"])
def test_event_before_the_start_date_posts_to_opening_balances(owner, accounts, post_events, code):
    post_events(build_event(code, "1200", date=date(2025, 12, 31)))

    [entry] = list_entries(owner)
    assert [line["accountCode"] for line in entry["lines"]] == ["3900", "1200"]


def test_opening_event_replaces_a_bank_account_given_by_id(owner, accounts, post_events):
    bank = owner.create("/accounts", {"code": "1121", "name": "NBK", "type": "asset"})
    bank_line = AutomaticLine(uuid.UUID(bank["id"]), debit=Decimal(100), is_cash=True)

    post_events(build_event(lines=[bank_line, build_event().lines[1]], is_opening=True))

    assert list_entries(owner)[0]["lines"][0]["accountCode"] == "3900"


def test_event_with_opening_balances_on_both_sides_posts_nothing(accounts, post_events):
    assert post_events(build_event("5600", "1120", date=date(2025, 12, 31))) == 0


def test_event_in_a_locked_period_moves_to_the_first_open_day(owner, accounts, post_events):
    lock_period(owner, "2026-03-31")

    post_events(build_event())

    assert list_entries(owner)[0]["date"] == "2026-04-01"


def test_locking_a_period_does_not_repost_its_events(owner, accounts, post_events):
    post_events(build_event())
    lock_period(owner, "2026-03-31")

    assert post_events(build_event(), replaced_group_ids=[GROUP_ID]) == 0


def test_line_carries_its_party_and_building(owner, accounts, post_events):
    party, building = create_party(owner), create_building(owner)
    ids = {"party_id": uuid.UUID(party["id"]), "building_id": uuid.UUID(building["id"])}

    post_events(build_event(lines=[replace(line, **ids) for line in build_event().lines]))

    line = list_entries(owner)[0]["lines"][0]
    assert (line["partyName"], line["buildingName"]) == (party["name"], building["name"])


def test_memo_is_in_the_language_of_the_reader(owner, accounts, post_events):
    post_events(build_event())

    response = owner.request("GET", "/journal-entries", headers={"Accept-Language": "ar"})

    assert response.json()["items"][0]["memo"] == "سند قبض إيجار"


def test_user_cannot_reverse_an_automatic_entry(owner, accounts, post_events):
    post_events(build_event())

    response = owner.post(f"/journal-entries/{list_entries(owner)[0]['id']}/reverse")

    assert get_error(response) == (409, "invalid_transition")


def test_bulk_posting_reads_a_bounded_number_of_rows_for_each_entry(server, owner, accounts):
    events = [build_event(source_key=f"receipt:{index}") for index in range(600)]
    count_rows_read = text(
        "SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class "
        "WHERE relname LIKE 'journal%'"
    )

    async def post_twice(context):
        initial_count = await context.session.scalar(count_rows_read)
        for _ in range(2):
            await post_automatic_entries(context, events, replaced_group_ids=[GROUP_ID])
        return await context.session.scalar(count_rows_read) - initial_count

    assert server.call_service(owner, post_twice) < 100 * len(events)
