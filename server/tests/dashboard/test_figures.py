from tests.support.actor import get_error
from tests.support.cases import create_case, create_hearing
from tests.support.cheques import create_cheque
from tests.support.factories import create_lease, create_party, create_unit, get_relative_date
from tests.support.ledger import initialize_ledger
from tests.support.rent import create_receipt

LEASE_TERMS = {"startDate": "2026-11-01", "endDate": "2027-10-31", "amount": "5400.060"}


def get_dashboard(actor):
    return actor.read("/dashboard")


def get_collections(actor):
    return {item["month"]: item["amount"] for item in get_dashboard(actor)["monthlyCollections"]}


def test_unit_counts_cover_every_status(owner):
    create_unit(owner)
    create_lease(owner)
    create_lease(owner, endDate=get_relative_date(60))

    dashboard = get_dashboard(owner)

    assert [dashboard[f"{s}UnitCount"] for s in ("vacant", "rented", "renewing")] == [1, 1, 1]


def test_due_cheques_run_from_today_through_seven_days(owner):
    for day_count in (-1, 0, 7, 8):
        create_cheque(owner, dueDate=get_relative_date(day_count))

    assert get_dashboard(owner)["dueChequeCount"] == 2


def test_due_outward_cheques_are_also_counted_separately(owner):
    for direction in ("in", "in", "out"):
        create_cheque(owner, direction=direction, dueDate=get_relative_date(1))

    dashboard = get_dashboard(owner)

    assert (dashboard["dueChequeCount"], dashboard["dueOutwardChequeCount"]) == (3, 1)


def test_guarantee_and_deposited_cheques_are_not_due(owner):
    create_cheque(owner, purpose="guarantee")
    create_cheque(owner, "deposited")

    assert get_dashboard(owner)["dueChequeCount"] == 0


def test_open_cases_are_those_not_closed(owner):
    create_case(owner)
    owner.create(f"/cases/{create_case(owner)['id']}/start")
    owner.create(f"/cases/{create_case(owner)['id']}/close")

    assert get_dashboard(owner)["openCaseCount"] == 2


def test_next_hearing_skips_closed_cases(owner):
    closed_case = create_case(owner)
    create_hearing(owner, closed_case, day_count=1)
    owner.create(f"/cases/{closed_case['id']}/close")
    hearing = create_hearing(owner, create_case(owner), day_count=40)

    assert get_dashboard(owner)["nextHearingAt"] == hearing["dateTime"]


def test_overdue_rent_is_what_receipts_leave_of_past_charges(owner):
    create_receipt(owner, create_lease(owner, **LEASE_TERMS), "500", "2026-11-02")

    dashboard = get_dashboard(owner)

    assert (dashboard["overdueAmount"], dashboard["overdueLeaseCount"]) == ("850.015", 1)


def test_charge_due_today_is_not_overdue(owner):
    create_lease(owner, startDate="2027-01-10", endDate="2028-01-09")

    assert get_dashboard(owner)["overdueAmount"] == "0.000"


def test_collections_list_six_months_with_zero_for_empty_ones(owner):
    create_receipt(owner, create_lease(owner, **LEASE_TERMS), "450.005", "2026-12-31")

    assert get_collections(owner) == {
        "2026-08-01": "0.000",
        "2026-09-01": "0.000",
        "2026-10-01": "0.000",
        "2026-11-01": "0.000",
        "2026-12-01": "450.005",
        "2027-01-01": "0.000",
    }


def test_deposit_is_not_rent_collected(owner):
    lease = create_lease(owner, **LEASE_TERMS, depositAmount="300")

    create_receipt(owner, lease, "300", "2027-01-05", purpose="deposit")

    assert get_collections(owner)["2027-01-01"] == "0.000"


def test_member_without_permissions_gets_no_figure(server, owner):
    create_lease(owner)

    dashboard = get_dashboard(server.add_member(owner))

    assert {name for name, value in dashboard.items() if value is not None} == {"actionGroups"}


def test_member_gets_only_the_figures_of_viewable_screens(server, owner):
    dashboard = get_dashboard(server.add_member(owner, permissions={"cheques": ["view"]}))

    assert {name for name, value in dashboard.items() if value is not None} == {
        "dueChequeCount",
        "dueOutwardChequeCount",
        "actionGroups",
    }


def test_customer_has_no_dashboard(server, owner):
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])

    assert get_error(customer.get("/dashboard")) == (403, "permission_denied")


def test_first_steps_mark_what_is_done(owner):
    create_unit(owner)

    steps = get_dashboard(owner)["firstSteps"]

    assert [name for name, is_done in steps.items() if is_done] == ["hasUnits"]


def test_first_steps_end_when_all_are_done(server, owner):
    create_lease(owner)
    create_cheque(owner)
    initialize_ledger(owner)
    server.add_member(owner)

    assert get_dashboard(owner)["firstSteps"] is None


def test_first_steps_end_after_two_weeks_with_a_contract(owner, travel_to):
    create_lease(owner)

    travel_to("2027-01-25")

    assert get_dashboard(owner)["firstSteps"] is None
