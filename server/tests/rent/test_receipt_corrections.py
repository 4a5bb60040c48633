import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.ledger import initialize_ledger, lock_period
from tests.support.rent import clear_cheque, create_receipt, create_year_lease, list_cheques


@pytest.fixture
def receipt(owner):
    fields = {"paymentMethod": "transfer", "reference": "TRF-1", "notes": "Paid early"}
    return create_receipt(owner, create_year_lease(owner), "100", "2027-04-10", **fields)


@pytest.fixture
def cheque_receipt(owner):
    lease = create_year_lease(owner, chequeBank="NBK", firstChequeNumber="1")
    clear_cheque(owner, list_cheques(owner, lease)[0])
    [receipt] = owner.list_items("/receipts")
    return receipt


def patch_receipt(actor, receipt, **fields):
    return actor.patch(f"/receipts/{receipt['id']}", fields)


def test_correction_changes_only_the_given_field_and_the_version(owner, receipt):
    response = patch_receipt(owner, receipt, reference="TRF-7", version=receipt["version"])

    assert response.json() == receipt | {"reference": "TRF-7", "version": receipt["version"] + 1}


def test_null_clears_the_notes(owner, receipt):
    assert patch_receipt(owner, receipt, notes=None).json()["notes"] is None


@pytest.mark.parametrize(
    "field", ["amount", "date", "paymentMethod", "purpose", "bankAccountId", "contractId"]
)
def test_posted_field_is_refused(owner, receipt, field):
    response = patch_receipt(owner, receipt, **{field: receipt[field]})

    assert (response.status_code, list(get_field_errors(response))) == (422, [field])


def test_old_version_is_refused(owner, receipt):
    patch_receipt(owner, receipt, notes="First")

    response = patch_receipt(owner, receipt, notes="Second", version=receipt["version"])

    assert get_error(response) == (409, "stale_version")


def test_correction_needs_the_edit_permission(server, owner, receipt):
    member = server.add_member(owner, permissions={"payments": ["view", "create"]})

    assert get_error(patch_receipt(member, receipt, notes="x")) == (403, "permission_denied")


def test_receipt_of_another_company_is_not_found(other_owner, receipt):
    assert get_error(patch_receipt(other_owner, receipt, notes="x")) == (404, "not_found")


def test_voided_receipt_is_refused(owner, receipt):
    owner.create(f"/receipts/{receipt['id']}/void")

    assert get_error(patch_receipt(owner, receipt, notes="x")) == (409, "invalid_transition")


def test_receipt_in_a_locked_period_can_be_corrected(owner, receipt):
    initialize_ledger(owner)
    lock_period(owner, "2027-04-30")

    assert patch_receipt(owner, receipt, reference="TRF-7").json()["reference"] == "TRF-7"


def test_reference_of_a_cheque_receipt_is_immutable(owner, cheque_receipt):
    response = patch_receipt(owner, cheque_receipt, reference="2")

    assert get_field_errors(response) == {"reference": "immutable"}


def test_notes_of_a_cheque_receipt_can_change(owner, cheque_receipt):
    response = patch_receipt(owner, cheque_receipt, reference="1", notes="Late")

    assert response.json()["notes"] == "Late"


def test_correction_is_audited(owner, receipt):
    patch_receipt(owner, receipt, reference="TRF-7")

    event = owner.list_items("/audit-events", entityId=receipt["id"])[0]

    changes = [(c["field"], c["oldValue"], c["newValue"]) for c in event["changes"]]
    assert changes == [("reference", "TRF-1", "TRF-7")]
