"""Creates properties, parties and contracts through the API."""

import uuid
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo


def get_relative_date(day_count):
    """Return the ISO date `day_count` days from today in Kuwait."""
    today = datetime.now(ZoneInfo("Asia/Kuwait")).date()
    return (today + timedelta(days=day_count)).isoformat()


def create_building(actor, **fields):
    return actor.create("/buildings", {"name": f"Tower {uuid.uuid4().hex[:8]}", **fields})


def create_floor(actor, **fields):
    building_id = fields.pop("buildingId", None) or create_building(actor)["id"]
    return actor.create("/floors", {"buildingId": building_id, "label": "1", **fields})


def create_unit(actor, **fields):
    floor_id = fields.pop("floorId", None) or create_floor(actor)["id"]
    return actor.create("/units", {"floorId": floor_id, "code": "101", "type": "flat", **fields})


def create_party(actor, **fields):
    return actor.create("/parties", {"name": "Dana Trading", "kind": "company", **fields})


def build_contract_body(actor, **fields):
    return {
        "partyIds": fields.get("partyIds") or [create_party(actor)["id"]],
        "amount": "5400",
        "startDate": get_relative_date(-100),
        "endDate": get_relative_date(264),
        **fields,
    }


def create_contract(actor, **fields):
    return actor.create("/contracts", build_contract_body(actor, **fields))


def create_lease(actor, **fields):
    unit_id = fields.pop("unitId", None) or create_unit(actor)["id"]
    return create_contract(actor, unitId=unit_id, **fields)
