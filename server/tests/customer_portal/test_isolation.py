"""A customer reaches nothing of a neighbour, or of their own unit's previous tenant."""

from dataclasses import dataclass

import pytest

from liwan.main import build_api
from tests.support.attachments import build_image, create_attachment, post_file
from tests.support.events import open_event_socket
from tests.support.factories import create_floor, create_party, create_unit
from tests.support.maintenance import (
    MONDAY_MORNING,
    TODAY,
    Tenant,
    add_tenant,
    build_request_body,
    create_request,
    create_visit,
)
from tests.support.routes import list_routes

SECRET = "Confidential"
OPENAPI_PATHS = build_api().openapi()["paths"]
CUSTOMER_ROUTES = [r for r in list_routes() if any("customer" in rule.roles for rule in r.rules)]
READ_PATHS = [route.path for route in CUSTOMER_ROUTES if route.method == "GET"]
# Values for the required query parameters that are not ids.
QUERY_VALUES = {"parentType": "request", "month": "2027-01"}


@dataclass(frozen=True)
class OtherTenant:
    """Another tenant, with the id of one record of each kind, by entity."""

    tenant: Tenant
    ids: dict


def add_other_tenant(server, owner, unit_id):
    party = create_party(owner, name=f"{SECRET} Trading")
    tenant = add_tenant(server, owner, unitId=unit_id, partyIds=[party["id"]])
    actor, lease_id = tenant.actor, tenant.lease["id"]
    request = create_request(actor, unit_id, description=SECRET)
    receipt_body = {"contractId": lease_id, "date": TODAY, "amount": "10", "paymentMethod": "cash"}
    records = {
        "party": party,
        "contract": tenant.lease,
        "request": request,
        "building_request": create_request(
            actor, tenant.lease["buildingId"], targetType="building", description=SECRET
        ),
        "comment": actor.create(f"/requests/{request['id']}/comments", {"text": SECRET}),
        "visit": create_visit(actor, requestId=request["id"], notes=SECRET),
        "attachment": create_attachment(
            owner, "request", request["id"], build_image(), f"{SECRET}.jpg", isShared=True
        ),
        "charge": actor.list_items("/charges", contractId=lease_id)[0],
        "receipt": owner.create("/receipts", receipt_body | {"reference": SECRET}),
    }
    ids = {entity: record["id"] for entity, record in records.items()}
    return OtherTenant(tenant, ids | {"membership": actor.membership_id})


@pytest.fixture(params=["neighbour", "previous tenant"])
def tenants(request, server, owner, travel_to):
    travel_to(TODAY)
    floor = create_floor(owner)
    unit_id = create_unit(owner, floorId=floor["id"])["id"]
    other_tenant = add_other_tenant(server, owner, unit_id)
    if request.param == "neighbour":
        unit_id = create_unit(owner, floorId=floor["id"], code="102")["id"]
    else:
        owner.create(f"/contracts/{other_tenant.ids['contract']}/terminate")
    return add_tenant(server, owner, unitId=unit_id, startDate=TODAY).actor, other_tenant


def list_read_attempts(path, record_ids):
    """List (url, params) with each of `record_ids` in each id parameter, and with no filter."""
    parameters = OPENAPI_PATHS[path]["get"].get("parameters", [])
    query_parameters = [parameter for parameter in parameters if parameter["in"] == "query"]
    required_names = [p["name"] for p in query_parameters if p["required"]]
    params = {name: QUERY_VALUES[name] for name in required_names if not name.endswith("Id")}
    if "{" in path:
        return [(path.format(id=value, company_id=value), params) for value in record_ids]
    id_names = [p["name"] for p in query_parameters if p["name"].endswith("Id")]
    filters = [{name: value} for name in id_names for value in record_ids]
    return [(path, params | extra) for extra in [{}, {"search": SECRET}, *filters]]


def list_leaking_paths(actor, other_tenant):
    secrets = [SECRET, *other_tenant.ids.values()]
    record_ids = [*other_tenant.ids.values(), other_tenant.tenant.unit_id]
    leaking_paths = set()
    for path in READ_PATHS:
        for url, params in list_read_attempts(path, record_ids):
            response = actor.get(url, **params)
            assert not response.is_server_error
            has_secret = any(secret in response.text for secret in secrets)
            if response.is_success and (has_secret or "{" in path):
                leaking_paths.add(path)
    return leaking_paths


def test_no_read_route_returns_their_records(tenants):
    customer, other_tenant = tenants

    assert list_leaking_paths(customer, other_tenant) == set()


def test_same_reads_find_the_records_for_their_own_tenant(server, owner, travel_to):
    travel_to(TODAY)
    other_tenant = add_other_tenant(server, owner, create_unit(owner)["id"])

    paths = list_leaking_paths(other_tenant.tenant.actor, other_tenant)

    assert paths >= {"/visits", "/charges", "/receipts/{id}", "/attachments/{id}/content"}


def test_calendar_marks_none_of_their_visits(tenants):
    customer, _ = tenants

    assert customer.read("/visits/calendar", month="2027-01")["days"] == []


def test_no_write_route_touches_their_records(tenants):
    customer, other_tenant = tenants
    ids = other_tenant.ids
    visit_body = {"requestId": ids["request"], "start": MONDAY_MORNING}

    responses = {
        "create_attachment": post_file(customer, "request", ids["request"]),
        "delete_attachment": customer.delete(f"/attachments/{ids['attachment']}"),
        "create_request": customer.post("/requests", build_request_body(ids["request"])),
        "create_request_comment": customer.post(
            f"/requests/{ids['request']}/comments", {"text": "Hello"}
        ),
        "create_visit": customer.post("/visits", visit_body),
        "delete_membership": customer.delete(f"/memberships/{ids['membership']}"),
    }

    refused_names = {name for name, response in responses.items() if response.is_client_error}
    assert refused_names == {route.name for route in CUSTOMER_ROUTES if route.method != "GET"}


def test_no_live_event_names_their_records(server, owner, tenants):
    customer, other_tenant = tenants
    ids = other_tenant.ids

    with open_event_socket(server, customer) as socket:
        owner.create(f"/requests/{ids['request']}/start")
        owner.create(f"/requests/{ids['request']}/comments", {"text": SECRET, "isShared": True})
        owner.create(f"/visits/{ids['visit']}/confirm")
        owner.create(f"/receipts/{ids['receipt']}/void")
        owner.create("/charges", {"contractId": ids["contract"], "amount": "5"})
        create_attachment(owner, "request", ids["request"], isShared=True)

        assert socket.read_events() == []
