from tests.support.imports import count_created, import_file, list_errors

HEADER = ["Building", "Floor", "Unit", "Type"]


def test_units_share_their_building_and_floor(owner):
    rows = [HEADER, ["Tower", "1", "101", "flat"], ["tower", "1", "102", "محل"]]

    assert count_created(import_file(owner, "units", rows)) == {
        "building": 1,
        "floor": 1,
        "unit": 2,
    }


def test_repeated_unit_names_the_earlier_row(owner):
    result = import_file(owner, "units", [HEADER, *[["Tower", "1", "101", "Flat"]] * 2])

    assert list_errors(result) == [(3, "Unit", "duplicate_row")]


def test_stored_unit_on_another_floor_is_an_error(owner):
    import_file(owner, "units", [HEADER, ["Tower", "1", "101", "Flat"]])

    result = import_file(owner, "units", [HEADER, ["Tower", "2", "101", "Flat"]])

    assert list_errors(result) == [(2, "Floor", "differs_from_record")]


def test_unknown_type_is_an_error(owner):
    result = import_file(owner, "units", [HEADER, ["Tower", "1", "101", "Castle"]])

    assert list_errors(result) == [(2, "Type", "unknown_value")]
