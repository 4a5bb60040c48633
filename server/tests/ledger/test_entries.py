import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_building
from tests.support.ledger import (
    build_entry_body,
    create_entry,
    initialize_ledger,
    lock_period,
    summarize_lines,
)


@pytest.fixture
def body(accounts):
    return build_entry_body(accounts["5100"], accounts["1120"])


@pytest.fixture
def draft_path(owner, body):
    return f"/journal-entries/{owner.create('/journal-entries', body | {'posted': False})['id']}"


@pytest.fixture
def posted_path(owner, body):
    return f"/journal-entries/{owner.create('/journal-entries', body)['id']}"


def build_split_lines(accounts, credit):
    return [
        {"accountId": accounts["5100"], "debit": "100.100"},
        {"accountId": accounts["5200"], "debit": "200.200"},
        {"accountId": accounts["1120"], "credit": credit},
    ]


def test_exactly_equal_sides_post(owner, accounts, body):
    lines = build_split_lines(accounts, "300.300")

    entry = owner.create("/journal-entries", body | {"lines": lines})

    assert (entry["posted"], entry["number"], entry["amount"]) == (True, 1, "300.300")


def test_unequal_sides_are_refused_with_the_difference(owner, accounts, body):
    lines = build_split_lines(accounts, "300.301")

    response = owner.post("/journal-entries", body | {"lines": lines})

    assert get_error(response) == (422, "unbalanced_entry")
    assert response.json()["params"] == {"difference": "0.001", "reason": "credits_exceed"}


def test_unbalanced_draft_is_saved_but_does_not_post(owner, body):
    draft = owner.create("/journal-entries", body | {"posted": False, "lines": body["lines"][:1]})

    response = owner.post(f"/journal-entries/{draft['id']}/post")

    assert get_error(response) == (422, "unbalanced_entry")


def test_refused_entries_and_drafts_leave_no_gap_in_the_numbers(owner, body, draft_path):
    owner.post("/journal-entries", body | {"lines": body["lines"][:1]})

    first = owner.create("/journal-entries", body)
    second = owner.create(f"{draft_path}/post")

    assert (first["number"], second["number"]) == (1, 2)


def test_editing_a_draft_replaces_its_lines(owner, accounts, draft_path):
    lines = build_entry_body(accounts["5200"], accounts["1110"])["lines"]

    entry = owner.patch(draft_path, {"lines": lines, "version": 1}).json()

    assert summarize_lines(entry) == [("5200", "100.000", "0.000"), ("1110", "0.000", "100.000")]
    assert entry["version"] == 2


def test_draft_that_changed_since_it_was_read_does_not_post(owner, draft_path):
    owner.patch(draft_path, {"memo": "Changed"})

    assert get_error(owner.post(f"{draft_path}/post", {"version": 1})) == (409, "stale_version")


def test_draft_can_be_deleted(owner, draft_path):
    owner.delete(draft_path)

    assert owner.list_items("/journal-entries") == []


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/post")])
def test_posted_entry_cannot_be_changed(owner, posted_path, method, suffix):
    assert get_error(owner.request(method, posted_path + suffix, {})) == (409, "entry_posted")


@pytest.mark.parametrize(
    ("amounts", "expected_errors"),
    [
        ({"debit": "0"}, {"lines.0.debit": "not_positive"}),
        ({"debit": "-1"}, {"lines.0.debit": "too_small"}),
        ({"debit": "1.0005"}, {"lines.0.debit": "too_many_decimals"}),
        ({"credit": "1"}, {"lines.0.credit": "not_allowed"}),
    ],
)
def test_line_has_one_positive_side(owner, body, amounts, expected_errors):
    body["lines"][0] |= amounts

    assert get_field_errors(owner.post("/journal-entries", body)) == expected_errors


def test_manual_entry_cannot_post_to_a_control_account(owner, accounts):
    response = owner.post("/journal-entries", build_entry_body(accounts["1120"], accounts["1200"]))

    assert get_field_errors(response) == {"lines.1.accountId": "not_allowed"}


def test_draft_does_not_post_to_an_account_that_was_archived(owner, accounts, draft_path):
    owner.patch(f"/accounts/{accounts['5100']}", {"isArchived": True})

    response = owner.post(f"{draft_path}/post")

    assert get_field_errors(response) == {"lines.0.accountId": "not_allowed"}


def test_line_cannot_name_records_of_another_company(owner, other_owner, body):
    body["lines"][0]["accountId"] = initialize_ledger(other_owner)["5100"]
    body["lines"][1]["buildingId"] = create_building(other_owner)["id"]

    assert get_field_errors(owner.post("/journal-entries", body)) == {
        "lines.0.accountId": "not_found",
        "lines.1.buildingId": "not_found",
    }


def test_entry_on_the_lock_date_is_refused(owner, body):
    lock_period(owner, body["date"])

    assert get_error(owner.post("/journal-entries", body)) == (422, "period_locked")


def test_entry_after_the_lock_date_posts(owner, body):
    lock_period(owner, "2026-03-09")

    assert owner.create("/journal-entries", body)["posted"]


def test_reversal_swaps_the_sides(owner, posted_path):
    reversal = owner.create(f"{posted_path}/reverse", {"date": "2026-04-01"})

    assert summarize_lines(reversal) == [("5100", "0.000", "100.000"), ("1120", "100.000", "0.000")]
    assert owner.read(posted_path)["reversalEntryId"] == reversal["id"]


def test_entry_is_reversed_at_most_once(owner, posted_path):
    owner.create(f"{posted_path}/reverse")

    assert get_error(owner.post(f"{posted_path}/reverse")) == (409, "invalid_transition")


def test_draft_cannot_be_reversed(owner, draft_path):
    assert get_error(owner.post(f"{draft_path}/reverse")) == (409, "invalid_transition")


def test_reversal_cannot_precede_its_original(owner, posted_path):
    response = owner.post(f"{posted_path}/reverse", {"date": "2026-03-09"})

    assert get_field_errors(response) == {"date": "too_small"}


def test_reversal_respects_the_lock_date(owner, posted_path):
    lock_period(owner, "2026-03-31")

    response = owner.post(f"{posted_path}/reverse", {"date": "2026-03-31"})

    assert get_error(response) == (422, "period_locked")


def test_member_who_cannot_edit_cannot_post(server, owner, body):
    clerk = server.add_member(owner, permissions={"accounting": ["create"]})

    assert get_error(clerk.post("/journal-entries", body)) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("filters", "expected_numbers"),
    [
        ({}, [None, 1, 2]),
        ({"dateFrom": "2026-03-10", "posted": True}, [1]),
        ({"dateTo": "2026-03-09"}, [2]),
        ({"posted": False}, [None]),
        ({"search": "صيانه"}, [2]),
        ({"search": "je-٠٠٠١"}, [1]),
        ({"search": "٢"}, [2]),
    ],
)
def test_journal_filters_and_lists_the_newest_day_first(
    owner, accounts, draft_path, posted_path, filters, expected_numbers
):
    create_entry(owner, accounts["5100"], accounts["1120"], date="2026-03-09", memo="صيانة")

    entries = owner.list_items("/journal-entries", **filters)

    assert [entry["number"] for entry in entries] == expected_numbers
