from tests.support.factories import create_building, create_floor, create_lease, create_unit


def create_tower(actor):
    return create_building(actor, floorBatch={"floorCount": 3, "unitsPerFloor": 2})


def list_codes(floors):
    return [[unit["code"] for unit in floor["units"]] for floor in floors]


def test_grid_has_the_floors_of_one_building_from_the_top_down(owner):
    building = create_tower(owner)
    create_tower(owner)

    floors = owner.list_items("/units/grid", buildingId=building["id"])

    assert list_codes(floors) == [["301", "302"], ["201", "202"], ["101", "102"]]


def test_grid_pages_by_whole_floors(owner):
    query = {"buildingId": create_tower(owner)["id"], "limit": 2}
    first_page = owner.read("/units/grid", **query)

    second_page = owner.read("/units/grid", **query, cursor=first_page["nextCursor"])

    assert list_codes(second_page["items"]) == [["101", "102"]]


def test_grid_includes_a_floor_without_units(owner):
    floor = create_floor(owner)

    floors = owner.list_items("/units/grid", buildingId=floor["buildingId"])

    assert floors == [floor | {"units": []}]


def test_grid_orders_unit_codes_numerically(owner):
    floor = create_floor(owner)
    for code in ("10", "9"):
        create_unit(owner, floorId=floor["id"], code=code)

    floors = owner.list_items("/units/grid", buildingId=floor["buildingId"])

    assert list_codes(floors) == [["9", "10"]]


def test_grid_unit_has_the_status_of_its_lease(owner):
    unit = owner.read(f"/units/{create_lease(owner)['unitId']}")

    [floor] = owner.list_items("/units/grid", buildingId=unit["buildingId"])

    assert floor["units"] == [{"id": unit["id"], "code": unit["code"], "status": "rented"}]
