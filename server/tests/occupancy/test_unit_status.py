import pytest

from tests.support.factories import create_contract, create_lease, create_unit, get_relative_date


def read_unit(actor, lease):
    return actor.read(f"/units/{lease['unitId']}")


@pytest.mark.parametrize(
    ("remaining_days", "expected_status"),
    [(61, "rented"), (60, "renewing"), (0, "renewing"), (-1, "vacant")],
)
def test_status_follows_the_end_date(owner, remaining_days, expected_status):
    lease = create_lease(owner, endDate=get_relative_date(remaining_days))

    assert read_unit(owner, lease)["status"] == expected_status


def test_draft_leaves_the_unit_vacant(owner):
    assert read_unit(owner, create_lease(owner, status="draft"))["status"] == "vacant"


def test_vacant_unit_shows_the_start_of_its_next_lease(owner):
    lease = create_lease(owner, startDate=get_relative_date(10))

    unit = read_unit(owner, lease)

    assert (unit["status"], unit["nextLeaseStartDate"]) == ("vacant", lease["startDate"])


def test_termination_makes_the_unit_vacant(owner):
    lease = create_lease(owner)

    owner.create(f"/contracts/{lease['id']}/terminate")

    assert read_unit(owner, lease)["status"] == "vacant"


def test_unit_is_vacant_after_local_midnight_without_the_daily_task(owner, travel_to):
    travel_to("2027-03-01")
    lease = create_lease(owner, endDate="2027-03-31")

    travel_to("2027-03-31T21:30Z")

    assert read_unit(owner, lease)["status"] == "vacant"


@pytest.mark.parametrize("status", ["vacant", "rented", "renewing"])
def test_status_filter_selects_units(owner, status):
    create_unit(owner)
    create_lease(owner)
    create_lease(owner, endDate=get_relative_date(30))

    assert [unit["status"] for unit in owner.list_items("/units", status=status)] == [status]


def test_building_filter_keeps_buildings_with_such_a_unit(owner):
    vacant_unit = create_unit(owner)
    create_lease(owner)

    buildings = owner.list_items("/buildings", unitStatus="vacant")

    assert [building["id"] for building in buildings] == [vacant_unit["buildingId"]]


def test_dashboard_counts_each_unit_once(owner):
    create_unit(owner)
    create_lease(owner)
    create_lease(owner, endDate=get_relative_date(30))
    create_contract(owner)

    dashboard = owner.read("/dashboard")

    assert [dashboard[f"{s}UnitCount"] for s in ("vacant", "rented", "renewing")] == [1, 1, 1]


def test_dashboard_hides_counts_without_permission(server, owner):
    assert server.add_member(owner).read("/dashboard")["vacantUnitCount"] is None
