import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_contract, create_party
from tests.support.ledger import initialize_ledger, lock_period
from tests.support.rent import (
    build_receipt_body,
    clear_cheque,
    count_entries,
    create_fee,
    create_receipt,
    create_year_lease,
    list_charges,
    list_cheques,
    read_account,
    read_ledger_balances,
    run_action,
)
from tests.support.server import run_concurrently


@pytest.fixture
def lease(owner):
    return create_year_lease(owner)


def post_receipt(actor, lease, date="2027-05-10", **options):
    return actor.post("/receipts", build_receipt_body(lease, "100", date), **options)


def test_receipts_settle_the_oldest_charges_first(owner, lease):
    create_receipt(owner, lease, "4000", "2027-05-01")

    assert list_charges(owner, lease, "state", "unpaidAmount") == [
        ("paid", "0.000"),
        ("overdue", "2000.000"),
        ("upcoming", "3000.000"),
        ("upcoming", "3000.000"),
    ]


def test_account_splits_the_charges_into_paid_overdue_and_not_yet_due(owner, lease):
    create_receipt(owner, lease, "4000", "2027-05-01")

    account = read_account(owner, lease)

    names = ("paidAmount", "overdueAmount", "notYetDueAmount", "balance")
    assert [account[name] for name in names] == ["4000.000", "2000.000", "6000.000", "2000.000"]


@pytest.mark.parametrize(("today", "state"), [("2027-07-01", "due"), ("2027-07-02", "overdue")])
def test_charge_is_overdue_from_the_next_day_without_the_daily_task(
    owner, lease, travel_to, today, state
):
    travel_to(today)

    assert list_charges(owner, lease, "state")[2] == (state,)


def test_deposit_receipt_does_not_pay_rent(owner, lease):
    create_receipt(owner, lease, "1000", "2027-05-01", purpose="deposit")

    account = read_account(owner, lease)

    assert (account["balance"], account["depositHeld"]) == ("6000.000", "1000.000")


def test_concurrent_receipts_have_numbers_without_gaps(owner, lease):
    post_receipt(owner, lease, "2027-05-11")

    responses = run_concurrently(*[lambda: post_receipt(owner, lease)] * 4)

    assert sorted(response.json()["number"] for response in responses) == [1, 2, 3, 4]
    assert read_account(owner, lease)["balance"] == "5600.000"


def test_repeated_request_makes_one_receipt_and_one_entry(server, owner, lease):
    initialize_ledger(owner)
    entry_count = count_entries(server, owner)

    for _ in range(2):
        post_receipt(owner, lease, headers={"Idempotency-Key": "receipt-1"})

    assert len(owner.list_items("/receipts")) == 1
    assert count_entries(server, owner) == entry_count + 1


def test_receipt_cannot_be_dated_in_the_future(owner, lease):
    assert get_field_errors(post_receipt(owner, lease, "2027-05-11")) == {"date": "in_future"}


def test_receipt_in_a_locked_period_is_refused(owner, lease):
    lock_period(owner, "2027-04-30")

    assert get_error(post_receipt(owner, lease, "2027-04-30")) == (422, "period_locked")


def test_fee_in_a_locked_period_is_refused(owner, lease):
    lock_period(owner, "2027-04-30")

    body = {"contractId": lease["id"], "amount": "5", "dueDate": "2027-04-30"}

    assert get_error(owner.post("/charges", body)) == (422, "period_locked")


def test_contract_without_a_unit_takes_no_receipt(owner):
    response = post_receipt(owner, create_contract(owner))

    assert get_field_errors(response) == {"contractId": "not_allowed"}


def test_transfer_posts_to_the_ledger_account_of_its_bank_account(server, owner, lease):
    initialize_ledger(owner)
    account = owner.create("/accounts", {"code": "1121", "name": "NBK", "type": "asset"})
    bank = owner.create(
        "/bank-accounts", {"name": "Rent", "bank": "NBK", "accountId": account["id"]}
    )

    create_receipt(owner, lease, "100", "2027-05-01", bankAccountId=bank["id"])

    assert read_ledger_balances(server, lease)["1121"] == 100


def test_void_restores_the_balance_and_the_ledger(server, owner, lease):
    initialize_ledger(owner)
    balances = read_ledger_balances(server, lease)
    receipt = create_receipt(owner, lease, "3000", "2027-05-01")

    owner.create(f"/receipts/{receipt['id']}/void", {"reason": "Wrong lease"})

    assert read_account(owner, lease)["balance"] == "6000.000"
    assert read_ledger_balances(server, lease) == balances


def test_receipt_is_voided_once(owner, lease):
    path = f"/receipts/{create_receipt(owner, lease, '1', '2027-05-01')['id']}/void"

    responses = run_concurrently(*[lambda: owner.post(path)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_applied_deposit_cannot_be_voided(owner, lease):
    receipt = create_receipt(owner, lease, "1000", "2027-01-01", purpose="deposit")
    run_action(owner, lease, "terminate")
    run_action(owner, lease, "settle")

    error = owner.post(f"/receipts/{receipt['id']}/void").json()

    assert error["params"]["reason"] == "deposit_released"


def test_later_deposit_does_not_make_an_applied_one_voidable(owner):
    lease = create_year_lease(owner)
    receipt = create_receipt(owner, lease, "1000", "2027-01-01", purpose="deposit")
    run_action(owner, lease, "terminate", terminationDate="2027-04-30")
    run_action(owner, lease, "settle", date="2027-05-01")
    create_receipt(owner, lease, "1000", "2027-05-05", purpose="deposit")

    response = owner.post(f"/receipts/{receipt['id']}/void")

    assert response.json()["params"]["reason"] == "deposit_released"


def test_member_cannot_void_the_receipt_of_a_cheque(server, owner):
    lease = create_year_lease(owner, chequeBank="NBK", firstChequeNumber="1")
    clear_cheque(owner, list_cheques(owner, lease)[0])
    [receipt] = owner.list_items("/receipts")
    member = server.add_member(owner, permissions={"payments": ["edit"]})

    assert get_error(member.post(f"/receipts/{receipt['id']}/void")) == (403, "permission_denied")


def test_voided_fee_leaves_the_balance(owner, lease):
    fee = create_fee(owner, lease, "25")

    owner.create(f"/charges/{fee['id']}/void", {"reason": "Waived"})

    assert read_account(owner, lease)["balance"] == "6000.000"


def test_rent_charge_cannot_be_voided(owner, lease):
    [charge_id] = list_charges(owner, lease, "id")[0]

    assert get_error(owner.post(f"/charges/{charge_id}/void")) == (409, "invalid_transition")


def test_monthly_collection_counts_only_valid_rent_receipts(server, owner, lease):
    create_receipt(owner, lease, "100", "2027-05-01")
    create_receipt(owner, lease, "20", "2027-05-02", purpose="deposit")
    owner.create(f"/receipts/{create_receipt(owner, lease, '3', '2027-05-03')['id']}/void")

    query = "SELECT amount FROM monthly_collections WHERE company_id = %s"

    assert server.database.execute(query, [owner.company_id]).fetchall() == [{"amount": 100}]


@pytest.mark.parametrize("search", ["RV-0002", "٢", "الامل"])
def test_search_finds_a_receipt_by_number_or_tenant(owner, lease, search):
    other_lease = create_year_lease(owner, partyIds=[create_party(owner, name="مؤسسة الأمل")["id"]])
    for paid_lease in (lease, other_lease):
        post_receipt(owner, paid_lease)

    assert [r["tenantName"] for r in owner.list_items("/receipts", search=search)] == [
        "مؤسسة الأمل"
    ]
