import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.ledger import initialize_ledger
from tests.support.rent import (
    clear_cheque,
    create_fee,
    create_receipt,
    create_year_lease,
    list_charges,
    list_cheques,
    read_account,
    read_control_balances,
    read_ledger_balances,
    run_action,
)
from tests.support.server import run_concurrently

REFUND_CHEQUE = {"paymentMethod": "cheque", "chequeNumber": "900", "chequeBank": "NBK"}


@pytest.fixture
def ended_lease(owner):
    """A lease that earned 4,000, with a deposit of 1,000 and no rent paid."""
    initialize_ledger(owner)
    lease = create_year_lease(owner)
    create_receipt(owner, lease, "1000", "2027-01-01", purpose="deposit")
    return run_action(owner, lease, "terminate", terminationDate="2027-04-30")


@pytest.fixture
def rent_receipt(owner, ended_lease):
    return create_receipt(owner, ended_lease, "4000", "2027-05-01")


def post_settlement(actor, lease, **body):
    return actor.post(f"/contracts/{lease['id']}/settle", body)


def test_lease_terminated_after_one_month_earns_one_twelfth(server, other_owner):
    initialize_ledger(other_owner)
    lease = create_year_lease(other_owner, startDate="2027-01-15", endDate="2028-01-14")

    run_action(other_owner, lease, "terminate", terminationDate="2027-02-14")

    assert read_ledger_balances(server, lease) == {"1200": 1000, "4100": -1000}


def test_termination_drops_later_charges_and_adds_an_adjustment_with_vat(owner):
    lease = create_year_lease(owner, vatRate="5")

    run_action(owner, lease, "terminate", terminationDate="2027-04-30")

    assert list_charges(owner, lease, "kind", "amount", "vatAmount") == [
        ("rent", "3000.000", "150.000"),
        ("rent", "3000.000", "150.000"),
        ("adjustment", "-2000.000", "-100.000"),
    ]


def test_termination_preview_gives_the_later_balance(owner):
    lease = create_year_lease(owner, vatRate="5")
    preview = owner.read(f"/contracts/{lease['id']}/termination-preview")

    run_action(owner, lease, "terminate")

    assert preview["figures"]["balance"] == read_account(owner, lease)["balance"] == "4550.000"


def test_termination_refuses_the_cheque_of_another_lease(owner):
    other_lease = create_year_lease(owner, chequeBank="NBK", firstChequeNumber="1")
    body = {"cancelChequeIds": [list_cheques(owner, other_lease)[0]["id"]]}

    response = owner.post(f"/contracts/{create_year_lease(owner)['id']}/terminate", body)

    assert get_field_errors(response) == {"cancelChequeIds": "not_found"}


def test_early_move_out_with_fees_refunds_the_rest_of_the_deposit(server, other_owner):
    actor = other_owner
    initialize_ledger(actor)
    lease = create_year_lease(actor, amount="60000", chequeBank="FAB", firstChequeNumber="1")
    create_receipt(actor, lease, "3000", "2027-01-01", purpose="deposit")
    cheques = list_cheques(actor, lease)
    for cheque in cheques[:2]:
        clear_cheque(actor, cheque)
    pending_ids = [cheque["id"] for cheque in cheques[2:]]
    run_action(actor, lease, "terminate", terminationDate="2027-04-30", cancelChequeIds=pending_ids)
    create_fee(actor, lease, "10400")

    run_action(actor, lease, "settle")

    items = {i["kind"]: i["amount"] for i in read_account(actor, lease)["settlementItems"]}
    assert items == {"deposit_applied": "3000.00", "refund": "2600.00"}
    assert [cheque["status"] for cheque in list_cheques(actor, lease)[2:]] == ["cancelled"] * 2
    assert read_control_balances(server, lease) == [0, 0, 0]


def test_running_lease_cannot_be_settled(owner):
    error = post_settlement(owner, create_year_lease(owner)).json()

    assert error["params"]["reason"] == "not_ended"


def test_debt_remains_unless_it_is_written_off(owner, ended_lease):
    run_action(owner, ended_lease, "settle")

    account = read_account(owner, ended_lease)

    assert (account["balance"], account["isSettled"]) == ("3000.000", False)


def test_write_off_posts_the_debt_to_bad_debts(server, owner, ended_lease):
    run_action(owner, ended_lease, "settle", writeOff=True)

    assert read_ledger_balances(server, ended_lease) == {"1120": 1000, "4100": -4000, "5600": 3000}


def test_later_receipt_reverses_the_write_off(server, owner, ended_lease):
    run_action(owner, ended_lease, "settle", writeOff=True)

    create_receipt(owner, ended_lease, "500", "2027-05-10")

    expected = {"1120": 1500, "1200": 2500, "4100": -4000}
    assert read_ledger_balances(server, ended_lease) == expected


def test_voided_fee_does_not_turn_a_write_off_into_a_credit(owner, ended_lease):
    fee = create_fee(owner, ended_lease, "200")
    run_action(owner, ended_lease, "settle", writeOff=True)

    owner.create(f"/charges/{fee['id']}/void")

    assert read_account(owner, ended_lease)["balance"] == "3000.000"


@pytest.mark.usefixtures("rent_receipt")
def test_refund_by_cheque_counts_when_it_clears(owner, ended_lease):
    run_action(owner, ended_lease, "settle", **REFUND_CHEQUE)
    pending_balance = read_account(owner, ended_lease)["balance"]

    clear_cheque(owner, list_cheques(owner, ended_lease)[0])

    assert (pending_balance, read_account(owner, ended_lease)["isSettled"]) == ("-1000.000", True)


@pytest.mark.usefixtures("rent_receipt")
def test_pending_refund_cheque_is_not_refunded_again(owner, ended_lease):
    run_action(owner, ended_lease, "settle", **REFUND_CHEQUE)

    assert post_settlement(owner, ended_lease).json()["params"]["reason"] == "refund_pending"


@pytest.mark.usefixtures("rent_receipt")
def test_concurrent_settlements_refund_once(owner, ended_lease):
    responses = run_concurrently(*[lambda: post_settlement(owner, ended_lease)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_settlement_is_refused_if_the_previewed_balance_changed(owner, ended_lease):
    preview = owner.read(f"/contracts/{ended_lease['id']}/settlement-preview")
    create_fee(owner, ended_lease, "200")

    response = post_settlement(owner, ended_lease, expectedNetBalance=preview["netBalance"])

    assert get_error(response) == (409, "stale_version")


def test_void_after_a_refund_makes_the_refund_overdue(owner, ended_lease, travel_to):
    receipt = create_receipt(owner, ended_lease, "9000", "2027-05-01")
    run_action(owner, ended_lease, "settle")
    travel_to("2027-05-11")

    owner.create(f"/receipts/{receipt['id']}/void")

    assert read_account(owner, ended_lease)["overdueAmount"] == "9000.000"
