import pytest

from tests.support.actor import get_error
from tests.support.rent import create_receipt, create_year_lease, read_account, run_action


@pytest.fixture
def lease(owner):
    return create_year_lease(owner, chequeBank="NBK", firstChequeNumber="000417")


@pytest.fixture
def customer(server, owner, lease):
    return server.add_member(owner, "customer", party_id=lease["tenantPartyId"])


def test_customer_reads_the_charges_of_their_lease(customer, lease):
    assert len(customer.list_items("/charges", contractId=lease["id"])) == 4


def test_customer_cannot_read_the_charges_of_another_tenant(owner, customer):
    response = customer.get("/charges", contractId=create_year_lease(owner)["id"])

    assert get_error(response) == (404, "not_found")


def test_customer_lists_only_their_own_receipts(owner, customer, lease):
    receipt = create_receipt(owner, lease, "1", "2027-05-01")
    create_receipt(owner, create_year_lease(owner), "2", "2027-05-01")

    assert [item["id"] for item in customer.list_items("/receipts")] == [receipt["id"]]


@pytest.mark.parametrize("suffix", ["", "/voucher"])
def test_customer_loses_the_receipts_of_an_ended_lease(owner, customer, lease, suffix):
    receipt = create_receipt(owner, lease, "1", "2027-05-01")
    run_action(owner, lease, "terminate")

    assert get_error(customer.get(f"/receipts/{receipt['id']}{suffix}")) == (404, "not_found")


def test_customer_does_not_see_the_notes_of_staff(owner, customer, lease):
    receipt = create_receipt(owner, lease, "1", "2027-05-01", notes="Often late")

    assert customer.read(f"/receipts/{receipt['id']}")["notes"] is None


def test_account_needs_the_payments_permission(server, owner, lease):
    member = server.add_member(owner, permissions={"contracts": ["edit"]})

    assert get_error(member.get(f"/contracts/{lease['id']}/account")) == (403, "permission_denied")


def test_account_has_no_cheques_without_the_cheques_permission(server, owner, lease):
    member = server.add_member(owner, permissions={"payments": ["view"]})

    assert "000417" not in str(read_account(member, lease))


def test_termination_preview_omits_what_the_member_cannot_view(server, owner, lease):
    member = server.add_member(owner, permissions={"contracts": ["edit"]})

    preview = member.read(f"/contracts/{lease['id']}/termination-preview")

    assert (preview["figures"], preview["pendingCheques"]) == (None, [])


def test_renewal_preview_has_no_figures_without_the_payments_permission(server, owner, lease):
    member = server.add_member(owner, permissions={"contracts": ["create"]})

    preview = member.read(f"/contracts/{lease['id']}/renewal-preview")

    assert (preview["balance"], preview["depositHeld"]) == (None, None)
