import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.ledger import initialize_ledger
from tests.support.rent import (
    create_receipt,
    create_year_lease,
    list_cheques,
    read_account,
    read_ledger_balances,
    run_action,
)
from tests.support.server import run_concurrently


@pytest.fixture
def lease(owner):
    lease = create_year_lease(owner, depositAmount="1000")
    create_receipt(owner, lease, "1000", "2027-01-01", purpose="deposit")
    return lease


def list_deposits(actor, *leases):
    return [read_account(actor, lease)["depositHeld"] for lease in leases]


def test_successor_repeats_the_terms_from_the_next_day(owner, lease):
    successor = run_action(owner, lease, "renew")

    names = ("startDate", "endDate", "amount", "unitId", "previousContractId")
    expected = ["2028-01-01", "2028-12-31", "12000.000", lease["unitId"], lease["id"]]
    assert [successor[name] for name in names] == expected


def test_renewal_takes_new_terms_and_cheques(owner, lease):
    successor = run_action(
        owner, lease, "renew", amount="13000", chequeBank="NBK", firstChequeNumber="10"
    )

    assert [cheque["amount"] for cheque in list_cheques(owner, successor)] == ["3250.000"] * 4


def test_concurrent_renewals_make_one_successor(owner, lease):
    path = f"/contracts/{lease['id']}/renew"

    responses = run_concurrently(*[lambda: owner.post(path, {"status": "draft"})] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_terminated_lease_cannot_be_renewed(owner, lease):
    run_action(owner, lease, "terminate")

    assert get_error(owner.post(f"/contracts/{lease['id']}/renew")) == (409, "invalid_transition")


def test_successor_cannot_precede_the_lease(owner, lease):
    body = {"startDate": "2025-01-01", "endDate": "2025-12-31"}

    response = owner.post(f"/contracts/{lease['id']}/renew", body)

    assert get_field_errors(response) == {"startDate": "too_small"}


@pytest.mark.parametrize(
    ("today", "expected"),
    [("2027-12-31", ["1000.000", "0.000"]), ("2028-01-01", ["0.000", "1000.000"])],
)
def test_deposit_moves_on_the_start_date_without_the_daily_task(
    owner, lease, travel_to, today, expected
):
    successor = run_action(owner, lease, "renew")

    travel_to(today)

    assert list_deposits(owner, lease, successor) == expected


def test_daily_task_posts_the_move(server, owner, lease, travel_to):
    initialize_ledger(owner)
    successor = run_action(owner, lease, "renew")

    travel_to("2028-01-01")
    server.run_daily_tasks(owner)

    assert "2200" not in read_ledger_balances(server, lease)
    assert read_ledger_balances(server, successor)["2200"] == -1000


def test_deposit_received_late_moves_too(owner, lease, travel_to):
    successor = run_action(owner, lease, "renew")
    travel_to("2028-01-05")

    create_receipt(owner, lease, "200", "2028-01-04", purpose="deposit")

    assert list_deposits(owner, lease, successor) == ["0.000", "1200.000"]


def test_deposit_passes_through_a_chain_of_renewals(owner, lease, travel_to):
    second = run_action(owner, lease, "renew")
    third = run_action(owner, second, "renew")
    create_receipt(owner, lease, "200", "2027-05-10", purpose="deposit")

    travel_to("2029-01-01")

    assert list_deposits(owner, lease, second, third) == ["0.000", "0.000", "1200.000"]


@pytest.mark.parametrize("ending", ["draft", "terminated", "deleted"])
def test_deposit_stays_if_the_successor_never_starts(owner, lease, travel_to, ending):
    successor = run_action(owner, lease, "renew", status="draft" if ending == "draft" else "active")
    if ending == "terminated":
        run_action(owner, successor, "terminate")
    if ending == "deleted":
        assert owner.delete(f"/contracts/{successor['id']}").is_success

    travel_to("2028-01-01")

    assert list_deposits(owner, lease) == ["1000.000"]


def test_concurrent_receipts_on_a_lease_and_its_successor_all_succeed(owner, lease):
    successor = run_action(owner, lease, "renew")

    def pay_deposits(paid_lease):
        for _ in range(5):
            create_receipt(owner, paid_lease, "10", "2027-05-10", purpose="deposit")

    run_concurrently(lambda: pay_deposits(lease), lambda: pay_deposits(successor))

    assert list_deposits(owner, lease, successor) == ["1050.000", "50.000"]
