"""A rename rewrites the keys of a building's units, so it must keep a lease's lock order."""

from functools import partial

from tests.support.factories import create_unit
from tests.support.locks import run_between_locks


def test_unit_is_locked_before_its_building_as_in_saving_a_lease(server, owner):
    unit = create_unit(owner)
    rename = partial(owner.patch, f"/buildings/{unit['buildingId']}", {"name": "Annex"})

    run_between_locks(server, rename, ("units", unit["id"]), ("buildings", unit["buildingId"]))

    assert [item["id"] for item in owner.list_items("/units", search="annex")] == [unit["id"]]
