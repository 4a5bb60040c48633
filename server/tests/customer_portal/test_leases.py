import pytest

from tests.support.factories import create_lease, create_party
from tests.support.maintenance import TODAY, add_tenant, list_ids
from tests.support.rent import create_receipt


@pytest.fixture
def tenant(server, owner, travel_to):
    travel_to(TODAY)
    return add_tenant(server, owner, startDate="2026-12-01", endDate="2027-11-30", amount="5400")


def test_lease_shows_the_arrears_and_the_next_payment(owner, tenant):
    create_receipt(owner, tenant.lease, "500", TODAY)

    [lease] = tenant.actor.list_items("/customer-leases")

    assert (lease["balance"], lease["overdueAmount"]) == ("400.000", "400.000")
    assert (lease["nextPaymentDate"], lease["nextPaymentAmount"]) == ("2027-02-01", "450.000")


def test_advance_payment_reduces_the_next_payment(owner, tenant):
    create_receipt(owner, tenant.lease, "1000", TODAY)

    [lease] = tenant.actor.list_items("/customer-leases")

    assert (lease["balance"], lease["nextPaymentAmount"]) == ("-100.000", "350.000")


def test_lease_paid_in_full_has_no_next_payment(owner, tenant):
    create_receipt(owner, tenant.lease, "5400", TODAY)

    [lease] = tenant.actor.list_items("/customer-leases")

    assert lease["nextPaymentDate"] is None


def test_terminated_lease_is_not_listed(owner, tenant):
    owner.create(f"/contracts/{tenant.lease['id']}/terminate")

    assert tenant.actor.list_items("/customer-leases") == []


def test_lease_with_the_customer_as_guarantor_is_not_listed(owner, tenant):
    create_lease(owner, partyIds=[create_party(owner)["id"], tenant.lease["tenantPartyId"]])

    assert list_ids(tenant.actor, "/customer-leases") == [tenant.lease["id"]]
