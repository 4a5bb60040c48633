import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.maintenance import (
    FRIDAY_MORNING,
    MONDAY_MORNING,
    add_technician,
    create_request,
    create_visit,
    list_ids,
)
from tests.support.server import run_concurrently

TUESDAY_MORNING = "2027-01-12T07:00:00Z"
BODY_BY_ACTION = {
    "confirm": None,
    "reschedule": {"start": TUESDAY_MORNING},
    "cancel": None,
    "complete": None,
}


def post_action(actor, visit, action, body=None):
    return actor.post(f"/visits/{visit['id']}/{action}", body or BODY_BY_ACTION[action])


def test_supervisor_confirms_with_a_technician(server, owner, technician):
    supervisor = server.add_member(owner, permissions={"visits": ["view"]}, is_supervisor=True)
    body = {"technicianId": technician.membership_id}

    visit = post_action(supervisor, create_visit(owner), "confirm", body).json()

    assert (visit["status"], visit["technicianId"]) == ("confirmed", technician.membership_id)


@pytest.mark.parametrize("action", BODY_BY_ACTION)
def test_admin_without_the_flag_is_refused(server, owner, action):
    response = post_action(server.add_member(owner, "admin"), create_visit(owner), action)

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("action", BODY_BY_ACTION)
def test_assigned_technician_is_refused(owner, technician, action):
    visit = create_visit(owner, technicianId=technician.membership_id)

    assert get_error(post_action(technician, visit, action)) == (403, "permission_denied")


@pytest.mark.parametrize("action", BODY_BY_ACTION)
def test_customer_is_refused_on_their_own_visit(tenant, action):
    visit = create_visit(tenant.actor, unitId=tenant.unit_id)

    assert get_error(post_action(tenant.actor, visit, action)) == (403, "permission_denied")


@pytest.mark.parametrize("action", BODY_BY_ACTION)
def test_cancelled_visit_is_final(owner, action):
    visit = create_visit(owner)
    post_action(owner, visit, "cancel")

    assert get_error(post_action(owner, visit, action)) == (409, "invalid_transition")


def test_unconfirmed_visit_cannot_be_marked_done(owner):
    response = post_action(owner, create_visit(owner), "complete")

    assert get_error(response) == (409, "invalid_transition")


def test_rescheduled_visit_can_be_marked_done(owner):
    visit = create_visit(owner)
    post_action(owner, visit, "reschedule")

    assert post_action(owner, visit, "complete").json()["status"] == "done"


def test_rescheduling_keeps_the_technician_and_the_previous_start(owner, technician):
    visit = create_visit(owner, technicianId=technician.membership_id)

    moved_visit = post_action(owner, visit, "reschedule").json()

    assert (moved_visit["start"], moved_visit["previousStart"]) == (TUESDAY_MORNING, visit["start"])
    assert moved_visit["technicianId"] == technician.membership_id


def test_rescheduling_to_a_weekend_needs_the_flag(owner):
    response = post_action(owner, create_visit(owner), "reschedule", {"start": FRIDAY_MORNING})

    assert get_error(response) == (422, "non_working_day")


def test_only_one_of_two_concurrent_confirmations_succeeds(owner):
    visit = create_visit(owner)

    responses = run_concurrently(*[lambda: post_action(owner, visit, "confirm")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_patch_changes_neither_start_nor_status(owner):
    path = f"/visits/{create_visit(owner)['id']}"

    response = owner.patch(path, {"start": TUESDAY_MORNING, "status": "done"})

    assert get_field_errors(response) == {"start": "unknown_field", "status": "unknown_field"}


def test_customer_cannot_be_the_technician(owner, tenant):
    body = {"technicianId": tenant.actor.membership_id}

    response = post_action(owner, create_visit(owner), "confirm", body)

    assert get_field_errors(response) == {"technicianId": "not_found"}


def test_technician_who_cannot_view_visits_is_refused(server, owner):
    member = server.add_member(owner, permissions={"cheques": ["view"]}, is_technician=True)
    body = {"technicianId": member.membership_id}

    response = post_action(owner, create_visit(owner), "confirm", body)

    assert get_field_errors(response) == {"technicianId": "not_allowed"}


@pytest.mark.parametrize(("time", "conflict_count"), [("09:00", 0), ("09:01", 1), ("11:00", 0)])
def test_visits_less_than_an_hour_apart_conflict(owner, technician, time, conflict_count):
    create_visit(owner, technicianId=technician.membership_id)

    conflicts = owner.list_items("/visits/conflicts", start=f"2027-01-11T{time}+03:00")

    assert len(conflicts) == conflict_count


def test_technician_lists_only_assigned_visits(owner, technician):
    create_visit(owner)
    assigned_visit = create_visit(owner, technicianId=technician.membership_id)

    assert list_ids(technician, "/visits") == [assigned_visit["id"]]


def test_technician_reaches_no_visit_of_a_colleague(server, owner, technician):
    visit = create_visit(owner, technicianId=add_technician(server, owner).membership_id)

    assert get_error(technician.get(f"/visits/{visit['id']}")) == (404, "not_found")
    assert technician.read("/visits/calendar", month="2027-01")["days"] == []
    assert technician.list_items("/visits/conflicts", start=MONDAY_MORNING) == []


def test_technician_reads_the_request_text_of_an_assigned_visit(owner, technician):
    request = create_request(owner)
    create_visit(owner, requestId=request["id"], technicianId=technician.membership_id)

    [visit] = technician.list_items("/visits")

    assert visit["requestDescription"] == request["description"]


def test_member_without_requests_permission_gets_no_request_text(server, owner):
    create_visit(owner, requestId=create_request(owner)["id"])
    member = server.add_member(owner, permissions={"visits": ["view"]})

    [visit] = member.list_items("/visits")

    assert visit["requestDescription"] is None


def test_technician_changes_nothing_whatever_the_matrix_grants(server, owner):
    technician = add_technician(server, owner, visits=["create", "edit"])
    visit = create_visit(owner, technicianId=technician.membership_id)

    responses = [
        technician.patch(f"/visits/{visit['id']}", {"notes": "Done"}),
        technician.post("/visits", {"unitId": visit["unitId"], "start": TUESDAY_MORNING}),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_audit_log_shows_a_technician_only_assigned_visits(server, owner):
    technician = add_technician(server, owner, audit=["view"])
    create_visit(owner)
    assigned_visit = create_visit(owner, technicianId=technician.membership_id)

    events = technician.list_items("/audit-events")

    assert [event["entityId"] for event in events] == [assigned_visit["id"]]
