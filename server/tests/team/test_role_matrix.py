"""Tries every company route as every kind of caller. The routes' access rules are the table."""

import re
import uuid
from dataclasses import replace

import pytest

from dev.server.demo import load_demo_data
from dev.server.demo.accounts import DEMO_EMAILS, DEMO_PASSWORD
from liwan.core.models import list_models
from liwan.core.permissions import ACTIONS, SCREENS
from tests.support.actor import get_error
from tests.support.factories import create_party
from tests.support.routes import list_routes
from tests.support.team import build_actor, sign_in

ROUTES = [route for route in list_routes() if route.rules]
ALL_PERMISSIONS = dict.fromkeys(SCREENS, ACTIONS)
DENIED = (403, "permission_denied")
ENTITIES_BY_SCREEN = {
    "contracts": {"contract", "contract_party"},
    "properties": {"building", "floor", "unit"},
    "parties": {"party"},
    "payments": {"charge", "receipt", "settlement_item"},
    "cheques": {"cheque", "deposit_batch", "bank_account"},
    "accounting": {"ledger_settings", "account", "journal_entry", "journal_line"},
    "cases": {"case", "hearing", "case_event"},
    "requests": {"request", "request_comment"},
    "visits": {"visit"},
}


def parametrize_routes(is_selected=lambda route: True):
    routes = [route for route in ROUTES if is_selected(route)]
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


def call_route(actor, route, record_id=None):
    """Call `route` with an empty body. Without `record_id`, it names a record that is absent."""
    path = route.path.replace("{company_id}", actor.company_id)
    path = re.sub(r"\{\w+\}", str(record_id or uuid.uuid4()), path)
    return actor.request(route.method, path, None if route.method == "GET" else {})


def is_admitted(response):
    return response.status_code not in (401, 403) and response.status_code < 500


@pytest.fixture(scope="module")
def actors(server):
    owner = server.create_owner()
    removed = server.add_member(owner, "admin")
    owner.delete(f"/memberships/{removed.membership_id}")
    return {
        "owner": owner,
        "admin": server.add_member(owner, "admin", is_supervisor=True),
        "member": server.add_member(owner, permissions=ALL_PERMISSIONS, is_supervisor=True),
        "customer": server.add_member(owner, "customer", party_id=create_party(owner)["id"]),
        "removed": removed,
        "unverified": server.add_member(owner, "admin", is_verified=False),
        "other_owner": server.create_owner().switch_company(owner.company_id),
        "signed_out": replace(owner, token="invalid"),
    }


@pytest.fixture(scope="module")
def demo_owner(server):
    """The owner of a company that has records of every feature."""
    server.call(load_demo_data, server.runtime.settings)
    token = sign_in(server, DEMO_EMAILS["owner"], DEMO_PASSWORD).json()["token"]
    user = build_actor(server, token)
    return user.switch_company(user.read("/me")["memberships"][0]["companyId"])


@pytest.fixture(scope="module")
def demo_record_ids(server, demo_owner):
    """One record id of the demo company for each audited table."""
    query = "SELECT DISTINCT ON (entity) entity, entity_id FROM audit_events WHERE company_id = %s"
    rows = server.database.execute(query, [demo_owner.company_id])
    ids = {row["entity"]: str(row["entity_id"]) for row in rows}
    entities = {m.__tablename__: m.audited_entity.name for m in list_models() if m.audited_entity}
    return {table: ids[entity] for table, entity in entities.items() if entity in ids}


@parametrize_routes()
@pytest.mark.parametrize("role", ["owner", "admin", "member", "customer"])
def test_route_admits_exactly_the_roles_of_its_rule(actors, route, role):
    response = call_route(actors[role], route)

    if role in route.rules[0].roles:
        assert is_admitted(response), response.text
    else:
        assert get_error(response) == DENIED


@parametrize_routes(lambda route: route.rules[0].screen)
def test_route_refuses_a_member_with_every_permission_but_its_own(server, actors, route):
    [rule] = route.rules
    permissions = {screen: ACTIONS for screen in SCREENS if screen != rule.screen}
    if rule.action != "view":
        permissions[rule.screen] = [action for action in ACTIONS if action != rule.action]
    member = server.add_member(actors["owner"], permissions=permissions, is_supervisor=True)

    assert get_error(call_route(member, route)) == DENIED


@parametrize_routes()
@pytest.mark.parametrize(
    ("caller", "expected_error"),
    [
        ("removed", DENIED),
        ("other_owner", DENIED),
        ("unverified", (403, "email_not_verified")),
        ("signed_out", (401, "unauthenticated")),
    ],
)
def test_route_refuses_a_caller_outside_the_company(actors, route, caller, expected_error):
    assert get_error(call_route(actors[caller], route)) == expected_error


@parametrize_routes(lambda route: "{id}" in route.path)
def test_record_of_another_company_answers_like_an_absent_one(actors, demo_record_ids, route):
    table_name = route.path.split("/")[1].replace("-", "_")
    own_table_id = demo_record_ids.get(table_name)
    record_ids = [own_table_id] if own_table_id else demo_record_ids.values()
    expected_error = get_error(call_route(actors["owner"], route))

    errors = {get_error(call_route(actors["owner"], route, record_id)) for record_id in record_ids}

    assert errors == {expected_error}


@parametrize_routes(lambda route: route.method == "GET" and "{" not in route.path)
def test_list_holds_no_record_of_another_company(actors, demo_record_ids, route):
    text = call_route(actors["owner"], route).text

    assert [table for table, record_id in demo_record_ids.items() if record_id in text] == []


@pytest.mark.parametrize("screen", ENTITIES_BY_SCREEN)
def test_audit_log_holds_only_the_screen_of_the_member(server, demo_owner, screen):
    member = server.add_member(demo_owner, permissions={"audit": ["view"], screen: ["view"]})

    events = [
        event
        for entity in demo_owner.list_items("/audit-events/entities")
        for event in member.list_items("/audit-events", entity=entity)
    ]

    entities = {e["parentEntity"] if e["entity"] == "attachment" else e["entity"] for e in events}
    assert entities == ENTITIES_BY_SCREEN[screen]
