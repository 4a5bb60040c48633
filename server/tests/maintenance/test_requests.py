import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_building, create_floor, create_unit
from tests.support.maintenance import build_request_body, create_request, create_visit, list_ids


def test_material_request_for_a_building_saves_its_target(owner):
    building = create_building(owner)

    request = create_request(owner, building["id"], targetType="building", type="material")

    assert (request["targetType"], request["targetId"]) == ("building", building["id"])
    assert (request["type"], request["status"], request["unitId"]) == ("material", "open", None)


def test_numbers_count_up_per_company(owner, other_owner):
    create_request(other_owner)

    assert [create_request(owner)["number"] for _ in range(2)] == [1, 2]


def test_targets_list_each_building_before_its_units_across_pages(owner):
    for name in ("Tower 10", "Tower 2"):
        floor = create_floor(owner, buildingId=create_building(owner, name=name)["id"])
        create_unit(owner, floorId=floor["id"])

    first_page = owner.read("/targets", limit=3)
    targets = first_page["items"] + owner.list_items("/targets", cursor=first_page["nextCursor"])

    assert [(target["targetType"], target["buildingName"]) for target in targets] == [
        ("building", "Tower 2"),
        ("unit", "Tower 2"),
        ("building", "Tower 10"),
        ("unit", "Tower 10"),
    ]


def test_targets_need_permission_to_create_a_request_or_a_visit(technician):
    assert get_error(technician.get("/targets")) == (403, "permission_denied")


def test_target_of_another_company_is_a_field_error(owner, other_owner):
    response = owner.post("/requests", build_request_body(create_unit(other_owner)["id"]))

    assert get_field_errors(response) == {"targetId": "not_found"}


@pytest.mark.parametrize(("description", "code"), [(" ", "required"), ("x" * 4001, "too_long")])
def test_description_is_validated(owner, description, code):
    body = build_request_body(create_unit(owner)["id"], description=description)

    assert get_field_errors(owner.post("/requests", body)) == {"description": code}


def test_list_filters_by_status(owner):
    create_request(owner)
    started_request = create_request(owner)
    owner.create(f"/requests/{started_request['id']}/start")

    assert list_ids(owner, "/requests", status="in_progress") == [started_request["id"]]


@pytest.mark.parametrize("search", ["الاضاءه", "R-0002", "٧٠٤"])
def test_search_finds_description_number_and_unit(owner, search):
    floor = create_floor(owner, buildingId=create_building(owner, name="Salmiya")["id"])
    create_request(owner, create_unit(owner, floorId=floor["id"])["id"])
    unit = create_unit(owner, floorId=floor["id"], code="704")
    request = create_request(owner, unit["id"], description="الإضاءة لا تعمل")

    assert list_ids(owner, "/requests", search=search) == [request["id"]]


def test_search_finds_a_building_request_by_the_building_name(owner):
    building = create_building(owner, name="Salmiya Tower")
    request = create_request(owner, building["id"], targetType="building")

    assert list_ids(owner, "/requests", search="salmiya") == [request["id"]]


def test_done_request_cannot_be_started(owner):
    path = f"/requests/{create_request(owner)['id']}"
    owner.create(f"{path}/complete")

    assert get_error(owner.post(f"{path}/start")) == (409, "invalid_transition")


def test_reopening_clears_the_completion_time(owner):
    path = f"/requests/{create_request(owner)['id']}"
    owner.create(f"{path}/complete")

    request = owner.create(f"{path}/reopen")

    assert (request["status"], request["completedAt"]) == ("open", None)


def test_edit_with_an_old_version_is_refused(owner):
    path = f"/requests/{create_request(owner)['id']}"
    owner.patch(path, {"description": "First", "version": 1})

    response = owner.patch(path, {"description": "Second", "version": 1})

    assert get_error(response) == (409, "stale_version")


def test_assignee_is_named_in_the_detail(server, owner):
    member = server.add_member(owner, permissions={"requests": ["view"]})

    request = create_request(owner, assigneeId=member.membership_id)

    assert request["assigneeName"] == "Mariam Haddad"


def test_customer_cannot_be_the_assignee(owner, tenant):
    path = f"/requests/{create_request(owner)['id']}"

    response = owner.patch(path, {"assigneeId": tenant.actor.membership_id})

    assert get_field_errors(response) == {"assigneeId": "not_found"}


def test_comments_are_listed_newest_first(owner):
    path = f"/requests/{create_request(owner)['id']}/comments"
    for text in ("Part ordered", "Part arrived"):
        owner.create(path, {"text": text})

    assert [c["text"] for c in owner.list_items(path)] == ["Part arrived", "Part ordered"]


def test_request_is_deleted_with_its_comments(owner):
    path = f"/requests/{create_request(owner)['id']}"
    owner.create(f"{path}/comments", {"text": "Raised twice"})

    owner.delete(path)

    assert get_error(owner.get(path)) == (404, "not_found")


def test_request_with_a_visit_cannot_be_deleted(owner):
    request = create_request(owner)
    create_visit(owner, requestId=request["id"])

    response = owner.delete(f"/requests/{request['id']}")

    assert get_error(response) == (409, "record_in_use")
