import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.cheques import build_cheque_body, create_cheque
from tests.support.factories import create_contract, create_lease


def test_number_keeps_leading_zeros_in_western_digits(owner):
    assert create_cheque(owner, number="٠٠٠٤١٧")["number"] == "000417"


def test_inward_cheque_of_a_lease_defaults_to_rent_from_the_tenant(owner):
    lease = create_lease(owner)

    cheque = create_cheque(owner, contractId=lease["id"])

    assert (cheque["purpose"], cheque["partyId"]) == ("rent", lease["tenantPartyId"])


def test_cheque_of_a_contract_without_a_unit_is_not_rent(owner):
    assert create_cheque(owner, contractId=create_contract(owner)["id"])["purpose"] == "other"


def test_contract_of_another_company_is_refused(owner, other_owner):
    body = build_cheque_body(contractId=create_lease(other_owner)["id"])

    assert get_field_errors(owner.post("/cheques", body)) == {"contractId": "not_found"}


def test_cheque_of_another_company_is_not_found(owner, other_owner):
    cheque = create_cheque(other_owner)

    assert get_error(owner.post(f"/cheques/{cheque['id']}/deposit")) == (404, "not_found")


def test_pending_cheque_can_be_edited(owner):
    cheque = create_cheque(owner)

    response = owner.patch(f"/cheques/{cheque['id']}", {"amount": "333.335"})

    assert response.json()["amount"] == "333.335"


def test_amount_of_a_deposited_cheque_is_fixed(owner):
    cheque = create_cheque(owner, "deposited")

    response = owner.patch(f"/cheques/{cheque['id']}", {"amount": "1"})

    assert get_error(response) == (409, "invalid_transition")


def test_notes_of_a_cleared_cheque_can_be_edited(owner):
    cheque = create_cheque(owner, "cleared")

    response = owner.patch(f"/cheques/{cheque['id']}", {"notes": "Copy in the safe"})

    assert response.json()["notes"] == "Copy in the safe"


def test_edit_from_before_a_status_change_is_stale(owner):
    cheque = create_cheque(owner)
    owner.create(f"/cheques/{cheque['id']}/deposit")

    response = owner.patch(f"/cheques/{cheque['id']}", {"notes": "x", "version": cheque["version"]})

    assert get_error(response) == (409, "stale_version")


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("pending", 204), ("cancelled", 204), ("deposited", 409), ("cleared", 409), ("bounced", 409)],
)
def test_only_a_cheque_that_never_reached_the_bank_can_be_deleted(
    owner, status, expected_status_code
):
    cheque = create_cheque(owner, status)

    assert owner.delete(f"/cheques/{cheque['id']}").status_code == expected_status_code


@pytest.mark.parametrize(
    ("bank", "is_duplicate"),
    [("Gulf Bank", True), ("gulf bank", True), ("بنك الخليج", True), ("NBK", False)],
)
def test_repeated_number_at_the_same_bank_is_flagged_and_saved(owner, bank, is_duplicate):
    create_cheque(owner, number="000417", bank="Gulf Bank")

    assert create_cheque(owner, number="000417", bank=bank)["hasDuplicate"] is is_duplicate


def test_status_change_needs_the_edit_permission(server, owner):
    member = server.add_member(owner, permissions={"cheques": ["create"]})
    cheque = create_cheque(member)

    assert get_error(member.post(f"/cheques/{cheque['id']}/deposit")) == (403, "permission_denied")
