import uuid
from datetime import date
from decimal import Decimal

import pytest

from liwan.companies.contexts import open_user_context
from liwan.core.errors import ApiError
from liwan.leasing import creation
from liwan.leasing.creation import create_leases
from liwan.leasing.opening import OpeningBalance
from liwan.leasing.schemas import LeaseInput
from tests.support.actor import get_error, get_field_errors
from tests.support.factories import build_contract_body, create_contract, create_party, create_unit
from tests.support.ledger import initialize_ledger
from tests.support.rent import (
    create_receipt,
    create_year_lease,
    list_charges,
    list_cheques,
    read_account,
    read_ledger_balances,
    run_action,
)

YEAR = {"startDate": "2027-01-01", "endDate": "2027-12-31"}
SCHEDULE = [
    {"dueDate": "2026-12-20", "amount": "2000"},
    {"dueDate": "2027-06-15", "amount": "10000"},
]


def build_lease_body(actor, **fields):
    return build_contract_body(
        actor, unitId=create_unit(actor)["id"], amount="12000", **YEAR | fields
    )


def import_leases(server, actor, bodies, opening_balances=()):
    async def create_all():
        ids = (uuid.UUID(actor.company_id), uuid.UUID(actor.user_id))
        async with open_user_context(server.runtime, *ids, "mobile") as context:
            inputs = [LeaseInput.model_validate(body) for body in bodies]
            return await create_leases(context, inputs, opening_balances)

    return [{"id": str(lease.id)} for lease in server.call(create_all)]


def test_preview_computes_the_total_from_the_monthly_rent(owner):
    preview = owner.read(
        "/schedule-preview", monthlyRent="450", vatRate="5", paymentIntervalMonths=6, **YEAR
    )

    assert (preview["amount"], preview["totalAmount"]) == ("5400.000", "5670.000")
    assert [row["totalAmount"] for row in preview["installments"]] == ["2835.000"] * 2


def test_preview_needs_an_amount(owner):
    assert get_field_errors(owner.get("/schedule-preview", **YEAR)) == {"amount": "required"}


def test_series_counts_up_and_keeps_leading_zeros(owner):
    lease = create_year_lease(owner, chequeBank="NBK", firstChequeNumber="٠٠٠٠٩٨", vatRate="5")

    cheques = [(c["number"], c["dueDate"], c["amount"]) for c in list_cheques(owner, lease)]

    assert cheques == [
        ("000098", "2027-01-01", "3150.000"),
        ("000099", "2027-04-01", "3150.000"),
        ("000100", "2027-07-01", "3150.000"),
        ("000101", "2027-10-01", "3150.000"),
    ]


def test_only_rows_with_a_number_get_a_cheque(owner):
    schedule = [SCHEDULE[0], SCHEDULE[1] | {"chequeNumber": "77"}]
    lease = create_year_lease(owner, schedule=schedule, chequeBank="NBK")

    charges = read_account(owner, lease)["charges"]

    assert [[cheque["number"] for cheque in c["cheques"]] for c in charges] == [[], ["77"]]


def test_series_without_a_bank_creates_nothing(owner):
    response = owner.post("/contracts", build_lease_body(owner, firstChequeNumber="1"))

    assert get_field_errors(response) == {"chequeBank": "required"}
    assert owner.list_items("/contracts") == []


def test_series_needs_permission_to_create_cheques(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["create"]})
    body = build_lease_body(owner, chequeBank="NBK", firstChequeNumber="1")

    assert get_error(member.post("/contracts", body)) == (403, "permission_denied")


def test_schedule_that_does_not_add_up_names_the_difference(owner):
    response = owner.post("/contracts", build_lease_body(owner, schedule=SCHEDULE[1:]))

    assert get_field_errors(response) == {"schedule": "mismatch"}
    assert response.json()["params"]["difference"] == "-2000.000"


def test_due_date_after_the_end_names_its_row(owner):
    body = build_lease_body(owner, schedule=SCHEDULE, endDate="2027-06-14")

    assert get_field_errors(owner.post("/contracts", body)) == {"schedule.1.dueDate": "after_end"}


def test_contract_without_a_unit_has_no_charges(owner):
    assert list_charges(owner, create_contract(owner), "id") == []


def test_draft_owes_nothing_until_it_is_activated(owner):
    lease = create_year_lease(owner, status="draft")
    draft_balance = read_account(owner, lease)["balance"]

    run_action(owner, lease, "activate")

    assert (draft_balance, read_account(owner, lease)["balance"]) == ("0.000", "6000.000")


def test_new_terms_rebuild_the_schedule(owner):
    lease = create_year_lease(owner)

    owner.patch(f"/contracts/{lease['id']}", {"paymentIntervalMonths": 6})

    expected = [("2027-01-01", "6000.000"), ("2027-07-01", "6000.000")]
    assert list_charges(owner, lease, "dueDate", "amount") == expected


def test_new_vat_rate_keeps_an_edited_schedule(owner):
    lease = create_year_lease(owner, schedule=SCHEDULE)

    owner.patch(f"/contracts/{lease['id']}", {"vatRate": "5"})

    expected = [("2026-12-20", "100.000"), ("2027-06-15", "500.000")]
    assert list_charges(owner, lease, "dueDate", "vatAmount") == expected


def test_removing_the_unit_reverses_the_entries(server, owner):
    initialize_ledger(owner)
    lease = create_year_lease(owner)

    owner.patch(f"/contracts/{lease['id']}", {"unitId": None})

    assert read_ledger_balances(server, lease) == {}


@pytest.mark.parametrize("field", ["unitId", "partyIds"])
def test_tenant_and_unit_are_fixed_after_the_first_receipt(owner, field):
    lease = create_year_lease(owner)
    create_receipt(owner, lease, "1", "2027-05-01")
    values = {"unitId": create_unit(owner)["id"], "partyIds": [create_party(owner)["id"]]}

    response = owner.patch(f"/contracts/{lease['id']}", {field: values[field]})

    assert get_field_errors(response) == {field: "immutable"}


def test_lease_with_only_a_schedule_can_be_deleted(owner):
    assert owner.delete(f"/contracts/{create_year_lease(owner)['id']}").status_code == 204


def test_lease_with_a_receipt_cannot_be_deleted(owner):
    lease = create_year_lease(owner)
    create_receipt(owner, lease, "1", "2027-05-01")

    assert owner.delete(f"/contracts/{lease['id']}").json()["params"] == {"usedBy": "receipt"}


def test_lease_with_posted_entries_cannot_be_deleted(owner):
    initialize_ledger(owner)

    response = owner.delete(f"/contracts/{create_year_lease(owner)['id']}")

    assert response.json()["params"] == {"usedBy": "journal_entry"}


def test_opening_receipts_post_against_opening_balances(server, owner):
    initialize_ledger(owner)
    opening = OpeningBalance(date(2027, 5, 10), Decimal(3000), Decimal(500))

    [lease] = import_leases(server, owner, [build_lease_body(owner)], [opening])

    balances = read_ledger_balances(server, lease)
    assert (balances["3900"], balances["1200"], balances["2200"]) == (3500, 2000, -500)


def test_overlap_within_one_batch_is_refused(server, owner):
    with pytest.raises(ApiError, match="within the term"):
        import_leases(server, owner, [build_lease_body(owner)] * 2)


def test_large_batch_is_posted_by_a_job(server, owner, monkeypatch):
    monkeypatch.setattr(creation, "MAX_DIRECTLY_POSTED_LEASE_COUNT", 0)
    initialize_ledger(owner)
    [lease] = import_leases(server, owner, [build_lease_body(owner)])

    server.run_task("run_pending_jobs")

    assert read_ledger_balances(server, lease)["1200"] == 5000
