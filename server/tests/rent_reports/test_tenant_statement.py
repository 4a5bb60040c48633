from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_lease

PATH = "/reports/tenant-statement"


def test_rows_carry_a_running_balance(owner, lease, record_receipt):
    record_receipt("2027-01-05", "400")

    rows = owner.read(PATH, contractId=lease["id"], dateTo="2027-02-28")["rows"]

    assert [(row["kind"], row["balance"]) for row in rows] == [
        ("rent", "450.000"),
        ("rent_receipt", "50.000"),
        ("rent", "500.000"),
    ]


def test_earlier_events_form_the_opening_balance(owner, lease, record_receipt):
    record_receipt("2027-01-05", "400")

    statement = owner.read(PATH, contractId=lease["id"], dateFrom="2027-03-01")

    assert (statement["openingBalance"], statement["closingBalance"]) == ("500.000", "1850.000")


def test_charges_that_are_not_yet_due_are_left_out(owner, lease):
    statement = owner.read(PATH, contractId=lease["id"], dateTo="2027-12-31")

    assert statement["closingBalance"] == "2250.000"


def test_deposit_stays_out_of_the_balance(owner, lease, record_receipt):
    record_receipt("2027-01-01", "300", purpose="deposit")

    statement = owner.read(PATH, contractId=lease["id"])

    assert (statement["closingBalance"], statement["depositHeld"]) == ("2250.000", "300.000")


def test_voided_receipt_is_left_out(owner, lease, record_receipt):
    receipt = record_receipt("2027-01-05", "400")

    owner.create(f"/receipts/{receipt['id']}/void", {"reason": "Wrong lease"})

    assert owner.read(PATH, contractId=lease["id"])["credit"] == "0.000"


def test_statement_of_a_party_covers_all_of_its_leases(owner, lease):
    terms = {"amount": "1200", "startDate": "2027-05-01", "endDate": "2028-04-30"}
    create_lease(owner, partyIds=lease["partyIds"], **terms)
    create_lease(owner, **terms)

    assert owner.read(PATH, partyId=lease["tenantPartyId"])["closingBalance"] == "2350.000"


def test_statement_needs_a_contract_or_a_party(owner):
    assert get_field_errors(owner.get(PATH)) == {"contractId": "required"}


def test_lease_of_another_company_is_not_found(other_owner, lease):
    assert get_error(other_owner.get(PATH, contractId=lease["id"])) == (404, "not_found")
