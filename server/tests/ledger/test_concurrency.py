from functools import partial
from itertools import permutations

from tests.support.ledger import build_entry_body, create_entry
from tests.support.server import run_concurrently


def test_concurrent_postings_in_opposite_account_orders_all_count(owner, accounts):
    account_pairs = list(permutations([accounts[code] for code in ("1110", "1120", "5100")], 2)) * 3
    drafts = [create_entry(owner, *pair, posted=False) for pair in account_pairs]

    entries = run_concurrently(
        *(partial(create_entry, owner, *pair) for pair in account_pairs),
        *(partial(owner.create, f"/journal-entries/{draft['id']}/post") for draft in drafts),
    )

    report = owner.read("/reports/trial-balance", dateFrom="2026-01-01")
    assert sorted(entry["number"] for entry in entries) == list(range(1, 37))
    assert [(row["debit"], row["credit"]) for row in report["rows"]] == [("1200.000",) * 2] * 3


def test_concurrent_requests_post_a_draft_once(owner, accounts):
    draft = create_entry(owner, accounts["5100"], accounts["1120"], posted=False)

    responses = run_concurrently(*[partial(owner.post, f"/journal-entries/{draft['id']}/post")] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_concurrent_requests_reverse_an_entry_once(owner, accounts):
    entry = create_entry(owner, accounts["5100"], accounts["1120"])
    path = f"/journal-entries/{entry['id']}/reverse"

    responses = run_concurrently(*[partial(owner.post, path)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_postings_and_account_edits_do_not_deadlock(owner, accounts):
    body = build_entry_body(accounts["5100"], accounts["5200"])
    post_entry = partial(owner.post, "/journal-entries", body)
    edits = [
        partial(owner.patch, f"/accounts/{accounts[code]}", {"code": f"{code}-{index}"})
        for index in range(4)
        for code in ("5100", "5200")
    ]

    responses = run_concurrently(*(call for edit in edits for call in (post_entry, edit)))

    assert {response.status_code for response in responses} == {200, 201}
