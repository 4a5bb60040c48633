from tests.support.cheques import create_cheque
from tests.support.factories import create_party, get_relative_date
from tests.support.server import generate_email
from tests.support.team import invite


def test_membership_event_carries_the_name_of_the_member(server, owner):
    member = server.add_member(owner)
    member.patch("/me", {"displayName": "Noura"})

    [event] = owner.list_items("/audit-events", entityId=member.membership_id)

    assert event["label"] == "Noura"


def test_pending_invitation_is_named_by_its_address(owner):
    membership = invite(owner, generate_email(), "admin")

    [event] = owner.list_items("/audit-events", entityId=membership["id"])

    assert event["label"] == membership["email"]


def test_history_of_a_member_includes_a_permission_change(server, owner):
    member = server.add_member(owner, permissions={"cases": ["view"]})
    matrix = {"items": [{"screen": "cases", "canEdit": True}]}
    owner.put(f"/memberships/{member.membership_id}/permissions", matrix)

    [event] = owner.list_items("/audit-events", recordId=member.membership_id, limit=1)

    assert (event["label"], event["parentLabel"]) == ("cases", "Mariam Haddad")
    assert [(c["field"], c["newValue"]) for c in event["changes"]] == [("canEdit", "true")]


def test_user_filter_selects_the_events_of_one_user(server, owner):
    admin = server.add_member(owner, "admin")
    party = create_party(admin)

    events = owner.list_items("/audit-events", userId=admin.user_id)

    assert [event["entityId"] for event in events] == [party["id"]]


def test_date_filter_includes_both_ends(owner):
    def count_events(first_day, last_day):
        dates = {"dateFrom": get_relative_date(first_day), "dateTo": get_relative_date(last_day)}
        return len(owner.list_items("/audit-events", entity="company", **dates))

    assert [count_events(-2, -1), count_events(0, 0), count_events(1, 2)] == [0, 1, 0]


def test_former_member_is_still_an_author(server, owner):
    admin = server.add_member(owner, "admin")
    create_party(admin)
    owner.delete(f"/memberships/{admin.membership_id}")

    authors = owner.list_items("/audit-events/users")

    assert {author["id"] for author in authors} == {owner.user_id, admin.user_id}


def test_member_is_offered_no_entity_of_a_screen_without_permission(server, owner):
    member = server.add_member(owner, permissions={"audit": ["view"], "parties": ["view"]})

    assert {"party", "contract", "membership"} & set(
        member.list_items("/audit-events/entities")
    ) == {"party"}


def test_cheque_event_carries_the_direction_as_its_variant(owner):
    cheque = create_cheque(owner, "cleared", direction="out")

    events = owner.list_items("/audit-events", entityId=cheque["id"])

    assert {event["variant"] for event in events} == {"out"}
