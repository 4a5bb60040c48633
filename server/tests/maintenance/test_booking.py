import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_unit
from tests.support.maintenance import (
    FRIDAY_MORNING,
    MONDAY_MORNING,
    create_request,
    create_visit,
    list_ids,
)


def book_visit(actor, unit_id, start, **fields):
    return actor.post("/visits", {"unitId": unit_id, "start": start, **fields})


def test_visit_starts_as_requested_even_with_a_technician(owner, technician):
    visit = create_visit(owner, technicianId=technician.membership_id)

    assert (visit["status"], visit["technicianId"]) == ("requested", technician.membership_id)


def test_visit_takes_the_target_of_its_request(owner):
    request = create_request(owner)

    assert create_visit(owner, requestId=request["id"])["unitId"] == request["unitId"]


def test_unit_outside_the_request_is_refused(owner):
    request = create_request(owner)

    response = book_visit(owner, create_unit(owner)["id"], MONDAY_MORNING, requestId=request["id"])

    assert get_field_errors(response) == {"unitId": "mismatch"}


def test_visit_needs_a_target(owner):
    response = owner.post("/visits", {"start": MONDAY_MORNING})

    assert get_field_errors(response) == {"unitId": "required"}


def test_visit_cannot_start_in_the_past(owner):
    response = book_visit(owner, create_unit(owner)["id"], "2027-01-10T08:00:00Z")

    assert get_field_errors(response) == {"start": "in_past"}


def test_holiday_is_refused_with_its_name_and_date(owner, tenant):
    owner.create("/holidays", {"date": "2027-01-11", "name": "Founders' Day"})

    response = book_visit(tenant.actor, tenant.unit_id, MONDAY_MORNING)

    assert get_error(response) == (422, "non_working_day")
    assert response.json()["params"] == {
        "reason": "holiday",
        "holidayName": "Founders' Day",
        "date": "2027-01-11",
    }


def test_day_is_judged_in_the_company_time_zone(tenant):
    response = book_visit(tenant.actor, tenant.unit_id, "2027-01-14T21:30:00Z")

    assert response.json()["params"] == {
        "reason": "weekend",
        "holidayName": None,
        "date": "2027-01-15",
    }


def test_saturday_in_utc_is_bookable_once_it_is_sunday_in_kuwait(tenant):
    assert book_visit(tenant.actor, tenant.unit_id, "2027-01-16T21:30:00Z").status_code == 201


def test_friday_is_a_working_day_in_the_emirates(other_owner):
    assert create_visit(other_owner, start=FRIDAY_MORNING)["status"] == "requested"


@pytest.mark.parametrize(("is_allowed", "status_code"), [(False, 422), (True, 201)])
def test_staff_book_a_weekend_only_with_the_flag(owner, is_allowed, status_code):
    unit_id = create_unit(owner)["id"]

    response = book_visit(owner, unit_id, FRIDAY_MORNING, allowNonWorkingDay=is_allowed)

    assert response.status_code == status_code


def test_flag_changes_nothing_for_a_customer(tenant):
    response = book_visit(tenant.actor, tenant.unit_id, FRIDAY_MORNING, allowNonWorkingDay=True)

    assert get_error(response) == (422, "non_working_day")


def test_agenda_holds_the_visits_of_the_local_day_in_order(owner):
    starts = ["2027-01-11T23:59+03:00", "2027-01-11T00:00+03:00", "2027-01-12T00:00+03:00"]
    last_visit, first_visit, _ = [create_visit(owner, start=start) for start in starts]

    visit_ids = list_ids(owner, "/visits", dateFrom="2027-01-11", dateTo="2027-01-11")

    assert visit_ids == [first_visit["id"], last_visit["id"]]


def test_new_holiday_finds_the_visits_still_booked_on_its_local_day(owner):
    affected_visit = create_visit(owner, start="2027-01-11T21:30:00Z")
    create_visit(owner, start="2027-01-12T21:30:00Z")
    owner.create(f"/visits/{create_visit(owner, start='2027-01-12T09:00:00Z')['id']}/cancel")

    owner.create("/holidays", {"date": "2027-01-12", "name": "Founders' Day"})

    assert list_ids(owner, "/visits", isOnHoliday=True, isBooked=True) == [affected_visit["id"]]


def test_calendar_marks_local_days_without_cancelled_visits(owner):
    create_visit(owner, start="2027-01-31T21:30:00Z")
    confirmed_visit = create_visit(owner, start="2027-02-28T20:00:00Z")
    owner.create(f"/visits/{confirmed_visit['id']}/confirm")
    cancelled_visit = create_visit(owner, start="2027-02-10T09:00:00Z")
    owner.create(f"/visits/{cancelled_visit['id']}/cancel")

    assert owner.read("/visits/calendar", month="2027-02")["days"] == [
        {"date": "2027-02-01", "hasRequestedVisit": True},
        {"date": "2027-02-28", "hasRequestedVisit": False},
    ]


def test_every_day_of_a_long_holiday_is_refused(owner, tenant):
    owner.create("/holidays", {"date": "2027-01-10", "endDate": "2027-01-12", "name": "Eid"})

    response = book_visit(tenant.actor, tenant.unit_id, MONDAY_MORNING)

    assert response.json()["params"]["holidayName"] == "Eid"


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "0000-01"])
def test_invalid_month_is_a_field_error(owner, month):
    assert get_field_errors(owner.get("/visits/calendar", month=month)) == {"month": "invalid"}
