"""A request with its customer, its technician, and others of each kind who must not see it."""

from dataclasses import dataclass

from tests.support.actor import Actor
from tests.support.factories import create_building, create_party


@dataclass(frozen=True)
class Assignment:
    request_id: str
    visit_id: str
    party_id: str
    customer: Actor
    other_customer: Actor
    technician: Actor
    other_technician: Actor


def create_assignment(server, owner):
    party_id, other_party_id = (create_party(owner)["id"] for _ in range(2))
    technician, other_technician = (
        server.add_member(owner, permissions={"visits": ["view"]}, is_technician=True)
        for _ in range(2)
    )
    shared_values = [owner.company_id, create_building(owner)["id"], party_id]
    request_id = server.database.execute(
        "INSERT INTO requests (company_id, building_id, party_id, created_by, number, target_type, "
        "type, description, status) "
        "VALUES (%s, %s, %s, %s, 1, 'building', 'other', 'Leak', 'open') RETURNING id::text",
        [*shared_values, owner.user_id],
    ).fetchone()["id"]
    visit_id = server.database.execute(
        "INSERT INTO visits (company_id, building_id, party_id, request_id, technician_id, start, "
        "status) VALUES (%s, %s, %s, %s, %s, now(), 'requested') RETURNING id::text",
        [*shared_values, request_id, technician.membership_id],
    ).fetchone()["id"]
    return Assignment(
        request_id,
        visit_id,
        party_id,
        server.add_member(owner, "customer", party_id=party_id),
        server.add_member(owner, "customer", party_id=other_party_id),
        technician,
        other_technician,
    )
