"""Creates cheques and bank accounts through the API."""

import uuid

from tests.support.factories import get_relative_date

ACTIONS_BY_STATUS = {
    "pending": [],
    "deposited": ["deposit"],
    "cleared": ["deposit", "clear"],
    "bounced": ["deposit", "bounce"],
    "cancelled": ["cancel"],
}


def build_cheque_body(**fields):
    return {
        "direction": "in",
        "number": "004127",
        "bank": "Gulf Bank",
        "amount": "450",
        "dueDate": get_relative_date(0),
        **fields,
    }


def create_cheque(actor, status="pending", **fields):
    """Create a cheque, and take it through the steps that lead to `status`."""
    cheque = actor.create("/cheques", build_cheque_body(**fields))
    for action in ACTIONS_BY_STATUS[status]:
        cheque = actor.create(f"/cheques/{cheque['id']}/{action}")
    return cheque


def create_bank_account(actor, **fields):
    body = {"name": f"Collections {uuid.uuid4().hex[:8]}", "bank": "NBK", **fields}
    return actor.create("/bank-accounts", body)


def list_cheque_numbers(actor, **params):
    return [cheque["number"] for cheque in actor.list_items("/cheques", **params)]
