import uuid
from functools import partial

import pytest

from liwan.companies.staff import get_assignee
from liwan.core.errors import InvalidFieldError
from tests.support.factories import create_party


def list_staff_ids(actor, **params):
    return {item["id"] for item in actor.list_items("/staff", **params)}


def test_directory_holds_only_active_staff(server, owner):
    member = server.add_member(owner)
    server.add_member(owner, "customer", party_id=create_party(owner)["id"])
    owner.delete(f"/memberships/{server.add_member(owner).membership_id}")

    assert list_staff_ids(member) == {owner.membership_id, member.membership_id}


def test_directory_holds_no_address(server, owner):
    assert "@" not in server.add_member(owner).get("/staff").text


def test_directory_filters_technicians(server, owner):
    technician = server.add_member(owner, is_technician=True)

    assert list_staff_ids(owner, isTechnician=True) == {technician.membership_id}


def test_directory_pages_through_equal_names(server, owner):
    server.add_member(owner)

    first_page = owner.read("/staff", limit=1, search="mariam")

    assert list_staff_ids(owner, cursor=first_page["nextCursor"]) == (
        list_staff_ids(owner) - {first_page["items"][0]["id"]}
    )


def test_removed_member_is_no_assignee(server, owner):
    member = server.add_member(owner)
    owner.delete(f"/memberships/{member.membership_id}")

    with pytest.raises(InvalidFieldError, match="not active staff"):
        server.call_service(owner, get_assignee, uuid.UUID(member.membership_id))


def test_directory_filters_the_viewers_of_a_screen(server, owner):
    viewer = server.add_member(owner, permissions={"cases": ["view"]})
    server.add_member(owner, permissions={"cheques": ["view"]})

    assert list_staff_ids(owner, screen="cases") == {owner.membership_id, viewer.membership_id}


def test_assignee_must_be_able_to_view_the_screen(server, owner):
    server.add_member(owner, permissions={"cases": ["view"]})
    member_id = uuid.UUID(server.add_member(owner).membership_id)

    with pytest.raises(InvalidFieldError, match="cannot view"):
        server.call_service(owner, partial(get_assignee, screen="cases"), member_id)
