import asyncio

import pytest

from liwan.cheques.entries import backfill_cheque_entries
from liwan.cheques.transitions import lock_cheques
from tests.support.actor import get_error, get_field_errors
from tests.support.cheques import (
    build_cheque_body,
    create_bank_account,
    create_cheque,
    list_cheque_numbers,
)
from tests.support.factories import create_lease, get_relative_date
from tests.support.ledger import initialize_ledger, lock_period
from tests.support.server import run_concurrently


def get_balances(server, owner):
    """Return the debit balance of each account that has one, by code."""
    rows = server.database.execute(
        "SELECT code, sum(debit - credit) AS balance FROM journal_lines "
        "JOIN accounts ON accounts.id = account_id WHERE accounts.company_id = %s GROUP BY code",
        [owner.company_id],
    )
    return {row["code"]: row["balance"] for row in rows if row["balance"]}


def list_receipts(owner, lease):
    return owner.list_items("/receipts", contractId=lease["id"])


@pytest.mark.parametrize(
    ("purpose", "receipt_purpose"),
    [("rent", "rent"), ("deposit", "deposit"), ("guarantee", "rent")],
)
def test_cleared_cheque_of_a_lease_makes_a_receipt(owner, purpose, receipt_purpose):
    lease = create_lease(owner, depositAmount="450")

    create_cheque(owner, "cleared", contractId=lease["id"], purpose=purpose)

    [receipt] = list_receipts(owner, lease)
    assert (receipt["amount"], receipt["purpose"]) == ("450.000", receipt_purpose)


def test_two_concurrent_clearings_make_one_receipt(owner):
    lease = create_lease(owner)
    path = f"/cheques/{create_cheque(owner, 'deposited', contractId=lease['id'])['id']}/clear"

    responses = run_concurrently(lambda: owner.post(path), lambda: owner.post(path))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list_receipts(owner, lease)) == 1


def test_cheque_deposited_between_the_two_locks_is_not_cleared(owner, monkeypatch):
    cheque = create_cheque(owner, contractId=create_lease(owner)["id"])

    async def deposit_then_lock(context, cheque_ids):
        await asyncio.to_thread(owner.create, f"/cheques/{cheque['id']}/deposit")
        return await lock_cheques(context, cheque_ids)

    monkeypatch.setattr("liwan.cheques.clearing.lock_cheques", deposit_then_lock)

    assert get_error(owner.post(f"/cheques/{cheque['id']}/clear")) == (409, "invalid_transition")


def test_batch_clears_the_cheques_of_several_leases(owner):
    leases = [create_lease(owner), create_lease(owner)]
    ids = [create_cheque(owner, "deposited", contractId=lease["id"])["id"] for lease in leases]

    owner.create("/cheques/clear", {"chequeIds": ids})

    assert [len(list_receipts(owner, lease)) for lease in leases] == [1, 1]


def test_batch_numbers_its_receipts_in_the_order_of_its_cheques(owner):
    lease = create_lease(owner)
    cheques = [create_cheque(owner, "deposited", contractId=lease["id"], number=n) for n in "123"]

    owner.create("/cheques/clear", {"chequeIds": [cheque["id"] for cheque in reversed(cheques)]})

    receipts = sorted(list_receipts(owner, lease), key=lambda receipt: receipt["number"])
    assert [receipt["reference"] for receipt in receipts] == ["3", "2", "1"]


def test_batch_with_a_pending_cheque_names_it_and_clears_nothing(owner):
    ids = [create_cheque(owner, status, number=status)["id"] for status in ("deposited", "pending")]

    response = owner.post("/cheques/clear", {"chequeIds": ids})

    assert response.json()["params"]["number"] == "pending"
    assert list_cheque_numbers(owner, status="cleared") == []


def test_overlapping_batches_do_not_deadlock(owner):
    leases = [create_lease(owner) for _ in range(4)]
    ids = [create_cheque(owner, "deposited", contractId=lease["id"])["id"] for lease in leases]

    responses = run_concurrently(
        lambda: owner.post("/cheques/clear", {"chequeIds": ids}),
        lambda: owner.post("/cheques/clear", {"chequeIds": ids[::-1]}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("status", ["pending", "deposited", "bounced", "cancelled"])
def test_cheque_posts_nothing_unless_it_clears(server, owner, status):
    initialize_ledger(owner)

    create_cheque(owner, status)

    assert get_balances(server, owner) == {}


def test_inward_cheque_without_an_account_posts_to_suspense(server, owner):
    initialize_ledger(owner)

    create_cheque(owner, "cleared")

    assert get_balances(server, owner) == {"1120": 450, "1900": -450}


def test_outward_cheque_debits_its_account(server, owner):
    account_ids = initialize_ledger(owner)

    create_cheque(owner, "cleared", direction="out", accountId=account_ids["5100"])

    assert get_balances(server, owner) == {"5100": 450, "1120": -450}


def test_bank_account_posts_to_its_own_ledger_account(server, owner):
    initialize_ledger(owner)
    account = owner.create("/accounts", {"code": "1121", "name": "KFH", "type": "asset"})
    create_bank_account(owner, accountId=account["id"])

    create_cheque(owner, "cleared", contractId=create_lease(owner)["id"])

    assert get_balances(server, owner)["1121"] == 450


def test_control_account_is_refused(owner):
    account_ids = initialize_ledger(owner)

    response = owner.post("/cheques", build_cheque_body(accountId=account_ids["1200"]))

    assert get_field_errors(response) == {"accountId": "not_allowed"}


def test_initializing_the_ledger_posts_earlier_cheques_once(server, owner):
    create_cheque(owner, "cleared", amount="100")
    create_cheque(owner, "cleared", contractId=create_lease(owner)["id"])

    initialize_ledger(owner)

    balances = get_balances(server, owner)
    assert (balances["1120"], balances["1900"]) == (550, -100)


def test_later_backfill_keeps_a_posted_cheque_in_its_account(server, owner):
    initialize_ledger(owner)
    bank_account = create_bank_account(owner)
    create_cheque(owner, "cleared")
    account = owner.create("/accounts", {"code": "1121", "name": "KFH", "type": "asset"})
    path = f"/bank-accounts/{bank_account['id']}"
    owner.request("PATCH", path, {"accountId": account["id"]}).raise_for_status()

    server.call_service(owner, backfill_cheque_entries)

    assert get_balances(server, owner) == {"1120": 450, "1900": -450}


def test_clearing_in_a_locked_period_is_refused(owner):
    initialize_ledger(owner)
    cheque = create_cheque(owner)
    body = {"date": get_relative_date(-3)}
    owner.create(f"/cheques/{cheque['id']}/deposit", body)
    lock_period(owner, get_relative_date(-2))

    response = owner.post(f"/cheques/{cheque['id']}/clear", body)

    assert get_error(response) == (422, "period_locked")
