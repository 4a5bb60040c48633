import pytest

from tests.support.factories import create_contract, create_party
from tests.support.server import generate_email
from tests.support.team import invite


@pytest.fixture
def membership(owner):
    return invite(owner, generate_email(), "customer", partyId=create_party(owner)["id"])


@pytest.fixture
def removed_membership(owner, membership):
    owner.delete(f"/memberships/{membership['id']}")
    return membership


def test_party_with_a_customer_account_is_in_use(owner, membership):
    error = owner.delete(f"/parties/{membership['partyId']}").json()

    assert (error["code"], error["params"]) == ("record_in_use", {"usedBy": "membership"})


def test_party_of_a_removed_customer_is_deleted(owner, removed_membership):
    assert owner.delete(f"/parties/{removed_membership['partyId']}").status_code == 204


def test_removed_customer_without_a_party_is_still_listed_as_a_customer(owner, removed_membership):
    owner.delete(f"/parties/{removed_membership['partyId']}")

    counts = [
        len(owner.list_items("/memberships", status="removed", group=group))
        for group in ("customers", "staff")
    ]

    assert counts == [1, 0]


def test_refused_deletion_keeps_the_party_of_a_removed_customer(owner, removed_membership):
    party_id = removed_membership["partyId"]
    create_contract(owner, partyIds=[party_id])

    owner.delete(f"/parties/{party_id}")

    assert owner.read(f"/memberships/{removed_membership['id']}")["partyId"] == party_id


def test_member_is_not_offered_a_customer_without_a_party_as_an_audit_author(server, owner):
    party_id = create_party(owner)["id"]
    customer = server.add_member(owner, "customer", party_id=party_id)
    customer.delete(f"/memberships/{customer.membership_id}")
    owner.delete(f"/parties/{party_id}")
    member = server.add_member(owner, permissions={"audit": ["view"]})

    authors = member.list_items("/audit-events/users")

    assert [author["id"] for author in authors] == [owner.user_id]
