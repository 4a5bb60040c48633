import uuid
from typing import Annotated

from fastapi import Query

from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.occupancy import buildings, grid, units
from liwan.occupancy.schemas import (
    BuildingQuery,
    BuildingResponse,
    GridFloor,
    GridQuery,
    UnitCounts,
    UnitQuery,
    UnitResponse,
)
from liwan.properties import service
from liwan.properties.access import CanCreate, CanDelete, CanEdit, CanView
from liwan.properties.schemas import (
    BuildingInput,
    BuildingUpdate,
    FloorBatchInput,
    UnitInput,
    UnitUpdate,
)

building_router = create_router("/buildings", "Building")
unit_router = create_router("/units", "Unit")
ROUTERS = [building_router, unit_router]


@building_router.get("", response_model=Page[BuildingResponse])
async def list_buildings(context: CanView, query: Annotated[BuildingQuery, Query()]) -> object:
    return await buildings.list_buildings(context, query)


@building_router.post("", status_code=201, response_model=BuildingResponse)
async def create_building(context: CanCreate, body: BuildingInput) -> object:
    building = await service.create_building(context, body)
    return await buildings.get_building(context, building.id)


@building_router.get("/{id}", response_model=BuildingResponse)
async def get_building(context: CanView, id: uuid.UUID) -> object:
    return await buildings.get_building(context, id)


@building_router.patch("/{id}", response_model=BuildingResponse)
async def update_building(context: CanEdit, id: uuid.UUID, body: BuildingUpdate) -> object:
    await service.update_building(context, id, body)
    return await buildings.get_building(context, id)


@building_router.delete("/{id}", status_code=204)
async def delete_building(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_building(context, id)


@building_router.post("/{id}/floor-batches", status_code=201, response_model=BuildingResponse)
async def create_floor_batch(context: CanCreate, id: uuid.UUID, body: FloorBatchInput) -> object:
    await service.create_floor_batch(context, id, body)
    return await buildings.get_building(context, id)


@unit_router.get("", response_model=Page[UnitResponse])
async def list_units(context: CanView, query: Annotated[UnitQuery, Query()]) -> object:
    return await units.list_units(context, query)


@unit_router.get("/grid", response_model=Page[GridFloor])
async def list_grid_floors(context: CanView, query: Annotated[GridQuery, Query()]) -> object:
    """List a building's floors from the top down, each with all of its units."""
    return await grid.list_grid_floors(context, query)


@unit_router.get("/counts")
async def get_unit_counts(context: CanView) -> UnitCounts:
    return await buildings.count_company_units(context)


@unit_router.post("", status_code=201, response_model=UnitResponse)
async def create_unit(context: CanCreate, body: UnitInput) -> object:
    unit = await service.create_unit(context, body)
    return await units.get_unit(context, unit.id)


@unit_router.get("/{id}", response_model=UnitResponse)
async def get_unit(context: CanView, id: uuid.UUID) -> object:
    return await units.get_unit(context, id)


@unit_router.patch("/{id}", response_model=UnitResponse)
async def update_unit(context: CanEdit, id: uuid.UUID, body: UnitUpdate) -> object:
    await service.update_unit(context, id, body)
    return await units.get_unit(context, id)


@unit_router.delete("/{id}", status_code=204)
async def delete_unit(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_unit(context, id)
