"""Creates requests, visits and the people who take part in them."""

from dataclasses import dataclass

from tests.support.actor import Actor
from tests.support.factories import create_lease, create_unit

# Tests of visits set the clock to this Sunday. The weekend in Kuwait is on the 15th and 16th.
TODAY = "2027-01-10"
MONDAY_MORNING = "2027-01-11T10:00:00+03:00"
FRIDAY_MORNING = "2027-01-15T10:00:00+03:00"


@dataclass(frozen=True)
class Tenant:
    actor: Actor
    lease: dict

    @property
    def unit_id(self):
        return self.lease["unitId"]


def add_tenant(server, owner, **lease_fields):
    lease = create_lease(owner, **lease_fields)
    return Tenant(server.add_member(owner, "customer", party_id=lease["tenantPartyId"]), lease)


def add_technician(server, owner, **permissions):
    permissions = {"visits": ["view"], **permissions}
    return server.add_member(owner, permissions=permissions, is_technician=True)


def build_request_body(target_id, **fields):
    return {
        "targetType": "unit",
        "targetId": target_id,
        "type": "maintenance",
        "description": "The air conditioner leaks",
        **fields,
    }


def create_request(actor, target_id=None, **fields):
    target_id = target_id or create_unit(actor)["id"]
    return actor.create("/requests", build_request_body(target_id, **fields))


def create_visit(actor, **fields):
    if not fields.keys() & {"unitId", "buildingId", "requestId"}:
        fields["unitId"] = create_unit(actor)["id"]
    return actor.create("/visits", {"start": MONDAY_MORNING, **fields})


def list_ids(actor, path, **params):
    return [item["id"] for item in actor.list_items(path, **params)]
