from functools import partial

import pytest

from liwan.cheques.bounces import store_paid_bounces
from tests.support.actor import get_error
from tests.support.cheques import build_cheque_body, create_cheque, list_cheque_numbers
from tests.support.factories import create_lease, get_relative_date
from tests.support.locks import create_cheques_in_descending_id_order, run_between_locks
from tests.support.rent import create_receipt

SET_RESOLUTION = "UPDATE cheques SET bounce_resolution = %s WHERE id = %s"
SELECT_RESOLUTIONS = "SELECT bounce_resolution FROM cheques WHERE contract_id = %s"


@pytest.fixture
def lease(owner, travel_to):
    travel_to("2027-01-05")
    return create_lease(owner, startDate="2027-01-01", endDate="2027-12-31", depositAmount="450")


@pytest.fixture
def bounced(owner, lease):
    return create_cheque(owner, "bounced", number="1", contractId=lease["id"], dueDate="2027-01-01")


def record_receipt(owner, lease, amount, purpose="rent"):
    return create_receipt(owner, lease, amount, "2027-01-05", purpose=purpose)


def list_unresolved_numbers(owner):
    return list_cheque_numbers(owner, state="needs_action")


def test_bounce_leaves_the_debt_and_needs_action(owner, bounced):
    assert list_unresolved_numbers(owner) == ["1"]


def test_replacement_resolves_the_bounce(owner, bounced):
    create_cheque(owner, number="2", replacedChequeId=bounced["id"])

    assert owner.read(f"/cheques/{bounced['id']}")["bounceResolution"] == "replaced"


def test_replacement_pays_the_same_charge_of_the_same_lease(owner, lease, bounced):
    replacement = create_cheque(owner, replacedChequeId=bounced["id"], dueDate="2027-01-20")

    assert (replacement["contractId"], replacement["chargeDueDate"]) == (lease["id"], "2027-01-01")


def test_presenting_the_same_cheque_again_is_no_duplicate(owner, bounced):
    assert create_cheque(owner, number="1", replacedChequeId=bounced["id"])["hasDuplicate"] is False


def test_cancelling_the_only_replacement_reopens_the_bounce(owner, bounced):
    create_cheque(owner, "cancelled", number="2", replacedChequeId=bounced["id"])

    assert list_unresolved_numbers(owner) == ["1"]


def test_cancelling_one_of_two_replacements_keeps_the_bounce_resolved(owner, bounced):
    create_cheque(owner, number="2", replacedChequeId=bounced["id"])

    create_cheque(owner, "cancelled", number="3", replacedChequeId=bounced["id"])

    assert list_unresolved_numbers(owner) == []


def test_only_a_bounced_cheque_can_be_replaced(owner):
    body = build_cheque_body(replacedChequeId=create_cheque(owner)["id"])

    assert get_error(owner.post("/cheques", body)) == (409, "invalid_transition")


def test_dismissal_resolves_the_bounce(owner, bounced):
    owner.create(f"/cheques/{bounced['id']}/dismiss")

    assert list_unresolved_numbers(owner) == []


def test_paying_the_balance_resolves_the_bounce(owner, lease, bounced):
    record_receipt(owner, lease, "450")

    assert list_cheque_numbers(owner, state="open") == []


def test_part_payment_leaves_the_bounce_unresolved(owner, lease, bounced):
    record_receipt(owner, lease, "449.999")

    assert list_unresolved_numbers(owner) == ["1"]


def test_later_charge_does_not_reopen_a_paid_bounce(owner, lease, bounced, travel_to):
    record_receipt(owner, lease, "450")

    travel_to("2027-02-10")

    assert list_unresolved_numbers(owner) == []


def test_voiding_the_payment_reopens_the_bounce(server, owner, lease, bounced):
    receipt = record_receipt(owner, lease, "450")
    server.run_daily_tasks(owner)

    owner.create(f"/receipts/{receipt['id']}/void", {"reason": "Wrong lease"})

    assert list_unresolved_numbers(owner) == ["1"]


@pytest.mark.parametrize(
    ("amount", "stored_resolution", "expected_resolution"),
    [("450", None, "paid"), ("10", "paid", None)],
)
def test_daily_task_locks_bounces_in_id_order(
    server, owner, lease, amount, stored_resolution, expected_resolution
):
    record_receipt(owner, lease, amount)
    ids = create_cheques_in_descending_id_order(
        server, owner, lease, "bounced", dueDate="2027-01-01"
    )
    for cheque_id in reversed(ids):
        server.database.execute(SET_RESOLUTION, [stored_resolution, cheque_id])
    run_task = partial(server.call_service, owner, store_paid_bounces)

    run_between_locks(server, run_task, *(("cheques", cheque_id) for cheque_id in ids))

    rows = server.database.execute(SELECT_RESOLUTIONS, [lease["id"]])
    assert [row["bounce_resolution"] for row in rows] == [expected_resolution] * 2


def test_bounce_before_its_charge_falls_due_needs_action(owner, lease):
    record_receipt(owner, lease, "450")

    create_cheque(owner, "bounced", number="2", contractId=lease["id"], chargeDueDate="2027-02-01")

    assert list_unresolved_numbers(owner) == ["2"]


def test_bounce_before_the_lease_starts_needs_action(owner):
    lease = create_lease(owner, startDate=get_relative_date(20), endDate=get_relative_date(384))

    create_cheque(owner, "bounced", number="1", contractId=lease["id"])

    assert list_unresolved_numbers(owner) == ["1"]


def test_bounce_on_a_draft_needs_action(owner):
    create_cheque(
        owner, "bounced", number="1", contractId=create_lease(owner, status="draft")["id"]
    )

    assert list_unresolved_numbers(owner) == ["1"]


@pytest.mark.parametrize(("purpose", "expected_numbers"), [("rent", ["7"]), ("deposit", [])])
def test_only_a_deposit_receipt_resolves_a_bounced_deposit(owner, lease, purpose, expected_numbers):
    create_cheque(owner, "bounced", number="7", contractId=lease["id"], purpose="deposit")

    record_receipt(owner, lease, "450", purpose)

    assert list_unresolved_numbers(owner) == expected_numbers
