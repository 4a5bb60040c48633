from functools import partial

import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_party
from tests.support.server import generate_email, run_concurrently
from tests.support.team import invite

DENIED = (403, "permission_denied")


def patch_membership(actor, member, **fields):
    return actor.patch(f"/memberships/{member.membership_id}", fields)


def delete_membership(actor, member):
    return actor.delete(f"/memberships/{member.membership_id}")


def count_owners(server, owner):
    query = "SELECT FROM memberships WHERE company_id = %s AND role = 'owner' AND status = 'active'"
    return server.database.execute(query, [owner.company_id]).rowcount


@pytest.mark.parametrize("role", ["owner", "admin"])
@pytest.mark.parametrize("change", [partial(patch_membership, role="member"), delete_membership])
def test_admin_cannot_change_an_owner_or_another_admin(server, owner, role, change):
    admin = server.add_member(owner, "admin")

    assert get_error(change(admin, server.add_member(owner, role))) == DENIED


def test_admin_cannot_grant_the_admin_role(server, owner):
    admin = server.add_member(owner, "admin")

    assert get_error(patch_membership(admin, server.add_member(owner), role="admin")) == DENIED


def test_admin_cannot_set_their_own_supervisor_flag(server, owner):
    admin = server.add_member(owner, "admin")

    assert get_error(patch_membership(admin, admin, isSupervisor=True)) == DENIED


def test_admin_sets_the_flags_of_a_member(server, owner):
    admin = server.add_member(owner, "admin")

    assert patch_membership(admin, server.add_member(owner), isTechnician=True).json()[
        "isTechnician"
    ]


def test_demoted_admin_holds_the_basic_preset(server, owner):
    admin = server.add_member(owner, "admin")

    patch_membership(owner, admin, role="member")

    assert [admin.get(path).status_code for path in ("/units", "/contracts")] == [200, 403]


def test_customer_who_becomes_staff_loses_the_party(server, owner):
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])

    assert patch_membership(owner, customer, role="member").json()["partyId"] is None


def test_member_cannot_have_a_party(server, owner):
    response = patch_membership(owner, server.add_member(owner), partyId=create_party(owner)["id"])

    assert get_field_errors(response) == {"partyId": "not_allowed"}


def test_member_cannot_remove_a_colleague(server, owner):
    assert (
        get_error(delete_membership(server.add_member(owner), server.add_member(owner))) == DENIED
    )


@pytest.mark.parametrize("role", ["owner", "admin", "member"])
def test_anyone_may_leave(server, owner, role):
    member = server.add_member(owner, role)

    delete_membership(member, member)

    assert member.read("/me")["memberships"] == []


@pytest.mark.parametrize("change", [partial(patch_membership, role="admin"), delete_membership])
def test_last_owner_stays(owner, change):
    assert get_error(change(owner, owner)) == (409, "last_owner")


def test_owner_who_cannot_open_the_company_is_no_successor(server, owner):
    invite(owner, generate_email(), "owner")
    server.add_member(owner, "owner", is_verified=False)

    assert get_error(delete_membership(owner, owner)) == (409, "last_owner")


@pytest.mark.parametrize("change", [partial(patch_membership, role="admin"), delete_membership])
def test_one_owner_remains_when_two_change_each_other_at_once(server, change):
    owners = [server.create_owner() for _ in range(5)]

    for owner in owners:
        second_owner = server.add_member(owner, "owner")
        run_concurrently(partial(change, owner, second_owner), partial(change, second_owner, owner))

    assert [count_owners(server, owner) for owner in owners] == [1] * 5


def test_one_owner_remains_when_both_leave_at_once(server, owner):
    second_owner = server.add_member(owner, "owner")

    run_concurrently(
        partial(delete_membership, owner, owner),
        partial(delete_membership, second_owner, second_owner),
    )

    assert count_owners(server, owner) == 1


def test_list_leaves_out_removed_members(server, owner):
    delete_membership(owner, server.add_member(owner))

    assert [item["id"] for item in owner.list_items("/memberships")] == [owner.membership_id]


def test_list_finds_an_invitation_by_address(owner):
    membership = invite(owner, generate_email())

    assert owner.list_items("/memberships", search=membership["email"]) == [membership]


def test_list_pages_by_name_or_address(owner):
    invite(owner, f"a{generate_email()}")

    cursor = owner.read("/memberships", limit=1)["nextCursor"]

    assert [m["id"] for m in owner.list_items("/memberships", cursor=cursor)] == [
        owner.membership_id
    ]
