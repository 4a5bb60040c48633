import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_building, create_floor, create_unit


def list_codes(actor, **filters):
    return [unit["code"] for unit in actor.list_items("/units", **filters)]


def test_floor_batch_numbers_units_by_floor(owner):
    create_building(owner, floorBatch={"floorCount": 2, "unitsPerFloor": 2, "firstLevel": 0})

    assert list_codes(owner) == ["101", "102", "G01", "G02"]


def test_floor_batch_over_an_existing_floor_names_the_field(owner):
    floor = create_floor(owner, label="2")

    response = owner.post(
        f"/buildings/{floor['buildingId']}/floor-batches", {"floorCount": 3, "unitsPerFloor": 1}
    )

    assert get_field_errors(response) == {"firstLevel": "duplicate"}


@pytest.mark.parametrize(
    ("label", "expected_level"),
    [("Floor ٣", 3), ("الأرضي", 0), ("G", 0), ("B2", -2), ("سرداب", -1), ("Roof", 1)],
)
def test_floor_level_follows_the_label(owner, label, expected_level):
    assert create_floor(owner, label=label)["level"] == expected_level


def test_unit_codes_sort_naturally(owner):
    floor = create_floor(owner)
    for code in ("A-10", "A-2", "10", "2"):
        create_unit(owner, floorId=floor["id"], code=code)

    assert list_codes(owner) == ["2", "10", "A-2", "A-10"]


def test_unit_search_follows_a_renamed_building(owner):
    unit = create_unit(owner)

    owner.patch(f"/buildings/{unit['buildingId']}", {"name": "برج السالمية"})

    assert list_codes(owner, search="السالميه 101") == ["101"]


def test_repeated_building_name_names_the_field(owner):
    create_building(owner, name="Salmiya Tower")

    response = owner.post("/buildings", {"name": "salmiya  tower"})

    assert get_field_errors(response) == {"name": "duplicate"}


def test_repeated_unit_code_in_a_building_names_the_field(owner):
    unit = create_unit(owner, code="A1")

    response = owner.post("/units", {"floorId": unit["floorId"], "code": "a1", "type": "flat"})

    assert get_field_errors(response) == {"code": "duplicate"}


def test_floor_in_a_building_of_another_company_names_the_field(owner, other_owner):
    building = create_building(other_owner)

    response = owner.post("/floors", {"buildingId": building["id"], "label": "1"})

    assert get_field_errors(response) == {"buildingId": "not_found"}


def test_unit_cannot_move_to_another_building(owner):
    unit = create_unit(owner)

    response = owner.patch(f"/units/{unit['id']}", {"floorId": create_floor(owner)["id"]})

    assert get_field_errors(response) == {"floorId": "not_allowed"}


def test_building_with_floors_cannot_be_deleted(owner):
    floor = create_floor(owner)

    assert get_error(owner.delete(f"/buildings/{floor['buildingId']}")) == (409, "record_in_use")
