from dataclasses import replace

import pytest

from tests.support.assignments import create_assignment
from tests.support.attachments import create_attachment
from tests.support.factories import create_building, create_contract, create_lease, create_party


@pytest.fixture
def assignment(server, owner):
    return create_assignment(server, owner)


def list_entities(socket):
    return [entity for entity, _ in socket.read_events()]


def grant_view(server, member, screen):
    server.database.execute(
        "INSERT INTO permissions "
        "(company_id, membership_id, screen, can_view, can_create, can_edit, can_delete) "
        "VALUES (%s, %s, %s, true, false, false, false)",
        [member.company_id, member.membership_id, screen],
    )


def test_event_names_the_record_and_carries_no_data(owner, connect):
    socket = connect(owner)

    party = create_party(owner)

    assert socket.websocket.receive_json() == {"entity": "party", "entityId": party["id"]}


def test_member_gets_events_of_viewable_screens_only(server, owner, connect):
    socket = connect(server.add_member(owner, permissions={"parties": ["view"]}))

    create_building(owner)
    create_party(owner)
    server.add_member(owner)

    assert list_entities(socket) == ["party"]


def test_another_company_gets_no_event(owner, other_owner, connect):
    socket = connect(other_owner)

    create_party(owner)

    assert socket.read_events() == []


def test_attachment_event_follows_the_parent_screen(server, owner, connect):
    party_id, contract_id = create_party(owner)["id"], create_contract(owner)["id"]
    socket = connect(server.add_member(owner, permissions={"parties": ["view"]}))

    create_attachment(owner, "contract", contract_id)
    attachment = create_attachment(owner, "party", party_id)

    assert socket.read_events() == [("attachment", attachment["id"])]


def test_granted_permission_applies_to_an_open_socket(server, owner, connect):
    member = server.add_member(owner)
    socket = connect(member)

    grant_view(server, member, "parties")
    create_party(owner)

    assert list_entities(socket) == ["permission", "party"]


def test_revoked_permission_applies_to_an_open_socket(server, owner, connect):
    member = server.add_member(owner, permissions={"parties": ["view"]})
    socket = connect(member)

    query = "DELETE FROM permissions WHERE membership_id = %s"
    server.database.execute(query, [member.membership_id])
    create_party(owner)

    assert list_entities(socket) == ["permission"]


@pytest.mark.parametrize("has_company", [True, False])
def test_invitation_reaches_the_user_outside_the_company(owner, other_owner, connect, has_company):
    socket = connect(other_owner if has_company else replace(other_owner, company_id=None))

    body = {"email": other_owner.email, "role": "member"}
    membership = owner.create(f"/companies/{owner.company_id}/invites", body)

    assert ("membership", membership["id"]) in socket.read_events()


def test_visit_event_reaches_only_its_customer_and_technician(server, assignment, connect):
    insiders = [connect(assignment.customer), connect(assignment.technician)]
    outsiders = [connect(assignment.other_customer), connect(assignment.other_technician)]

    query = "UPDATE visits SET status = 'confirmed' WHERE id = %s"
    server.database.execute(query, [assignment.visit_id])

    assert list(map(list_entities, insiders)) == [["visit"], ["visit"]]
    assert list(map(list_entities, outsiders)) == [[], []]


def test_technician_learns_that_a_visit_was_reassigned(server, assignment, connect):
    socket = connect(assignment.technician)

    query = "UPDATE visits SET technician_id = NULL WHERE id = %s"
    server.database.execute(query, [assignment.visit_id])

    assert socket.read_events() == [("visit", assignment.visit_id)]


def test_customer_gets_events_of_shared_files_only(owner, assignment, connect):
    socket = connect(assignment.customer)

    create_attachment(owner, "request", assignment.request_id)
    shared = create_attachment(owner, "request", assignment.request_id, isShared=True)

    assert socket.read_events() == [("attachment", shared["id"])]


def test_customer_gets_events_of_own_leases_only(owner, assignment, connect):
    sockets = [connect(assignment.customer), connect(assignment.other_customer)]

    lease = create_lease(owner, partyIds=[assignment.party_id])

    assert ("contract", lease["id"]) in sockets[0].read_events()
    assert sockets[1].read_events() == []
