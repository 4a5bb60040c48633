import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_unit
from tests.support.maintenance import (
    MONDAY_MORNING,
    add_tenant,
    build_request_body,
    create_request,
    create_visit,
    list_ids,
)


def test_targets_are_the_own_building_and_unit(owner, tenant):
    create_unit(owner)

    assert list_ids(tenant.actor, "/targets") == [tenant.lease["buildingId"], tenant.unit_id]


def test_customer_raises_a_request_for_their_building(tenant):
    request = create_request(tenant.actor, tenant.lease["buildingId"], targetType="building")

    assert list_ids(tenant.actor, "/requests") == [request["id"]]


def test_customer_cannot_target_another_building(owner, tenant):
    body = build_request_body(create_unit(owner)["buildingId"], targetType="building")

    assert get_field_errors(tenant.actor.post("/requests", body)) == {"targetId": "not_found"}


def test_customer_cannot_target_another_unit_of_the_building(server, owner, tenant):
    floor_id = owner.read(f"/units/{tenant.unit_id}")["floorId"]
    unit_id = create_unit(owner, floorId=floor_id, code="102")["id"]
    add_tenant(server, owner, unitId=unit_id)

    responses = [
        tenant.actor.post("/requests", build_request_body(unit_id)),
        tenant.actor.post("/visits", {"unitId": unit_id, "start": MONDAY_MORNING}),
    ]

    assert list(map(get_field_errors, responses)) == [
        {"targetId": "not_found"},
        {"unitId": "not_found"},
    ]


def test_former_tenant_cannot_book_through_an_old_request(owner, tenant):
    request = create_request(tenant.actor, tenant.unit_id)
    owner.create(f"/contracts/{tenant.lease['id']}/terminate")

    response = tenant.actor.post("/visits", {"requestId": request["id"], "start": MONDAY_MORNING})

    assert get_field_errors(response) == {"requestId": "not_allowed"}
    assert response.json()["params"] == {"reason": "lease_ended"}


def test_former_tenant_sees_no_later_visit_for_an_old_request(owner, tenant):
    request = create_request(tenant.actor, tenant.unit_id)
    owner.create(f"/contracts/{tenant.lease['id']}/terminate")

    create_visit(owner, requestId=request["id"])

    assert tenant.actor.list_items("/visits") == []


def test_shared_visit_hides_the_request_of_the_previous_tenant(server, owner, tenant):
    request = create_request(tenant.actor, tenant.unit_id)
    owner.create(f"/contracts/{tenant.lease['id']}/terminate")
    next_tenant = add_tenant(server, owner, unitId=tenant.unit_id, startDate="2027-01-10")
    path = f"/visits/{create_visit(owner, requestId=request['id'], shareWithTenant=True)['id']}"

    visit = next_tenant.actor.read(path)

    assert [visit[name] for name in visit if name.startswith("request")] == [None] * 4


def test_customer_sets_no_assignee(owner, tenant):
    body = build_request_body(tenant.unit_id, assigneeId=owner.membership_id)

    assert get_error(tenant.actor.post("/requests", body)) == (403, "permission_denied")


def test_customer_sets_no_technician(tenant, technician):
    body = {"unitId": tenant.unit_id, "start": MONDAY_MORNING}

    response = tenant.actor.post("/visits", body | {"technicianId": technician.membership_id})

    assert get_error(response) == (403, "permission_denied")


def test_customer_sets_no_status(tenant):
    request = create_request(tenant.actor, tenant.unit_id)

    response = tenant.actor.post(f"/requests/{request['id']}/complete")

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize(("is_shared", "count"), [(False, 0), (True, 1)])
def test_staff_records_reach_the_tenant_only_when_shared(owner, tenant, is_shared, count):
    create_request(owner, tenant.unit_id, shareWithTenant=is_shared)
    create_visit(owner, unitId=tenant.unit_id, shareWithTenant=is_shared)

    assert [len(list_ids(tenant.actor, path)) for path in ("/requests", "/visits")] == [count] * 2


def test_customer_reads_only_shared_comments(owner, tenant):
    path = f"/requests/{create_request(tenant.actor, tenant.unit_id)['id']}/comments"
    owner.create(path, {"text": "Internal"})
    owner.create(path, {"text": "Shared", "isShared": True})
    tenant.actor.create(path, {"text": "Own"})

    assert [comment["text"] for comment in tenant.actor.list_items(path)] == ["Own", "Shared"]


def test_customer_reads_no_staff_notes(owner, tenant):
    path = f"/visits/{create_visit(tenant.actor, unitId=tenant.unit_id, notes='Ring')['id']}"
    owner.patch(path, {"notes": "Internal"})

    visit = tenant.actor.read(path)

    assert (visit["customerNotes"], visit["notes"]) == ("Ring", None)


def test_customer_is_not_told_the_assignee(owner, tenant):
    path = f"/requests/{create_request(tenant.actor, tenant.unit_id)['id']}"
    owner.patch(path, {"assigneeId": owner.membership_id})

    assert tenant.actor.read(path)["assigneeName"] is None
