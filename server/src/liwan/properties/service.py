"""Writes of buildings and units."""

import uuid

from sqlalchemy import select

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.records import (
    delete_record,
    get_record,
    get_referenced_record,
    insert_record,
    update_record,
)
from liwan.properties.models import Building, Floor, Unit
from liwan.properties.schemas import (
    BuildingInput,
    BuildingUpdate,
    FloorBatchInput,
    UnitInput,
    UnitUpdate,
)

GROUND_FLOOR_LABEL = "G"


async def create_building(context: CompanyContext, body: BuildingInput) -> Building:
    building = await insert_record(context, Building(name=body.name, address=body.address))
    if body.floor_batch:
        await create_floor_batch(context, building.id, body.floor_batch)
    return building


async def create_floor_batch(
    context: CompanyContext, building_id: uuid.UUID, body: FloorBatchInput
) -> None:
    building = await get_record(context, Building, building_id, for_update=True)
    levels = range(body.first_level, body.first_level + body.floor_count)
    existing_label = await context.session.scalar(
        select(Floor.label)
        .filter_by(company_id=context.company.id, building_id=building.id)
        .where(Floor.level.between(levels[0], levels[-1]))
        .limit(1)
    )
    if existing_label is not None:
        raise ApiError(
            "duplicate_record",
            f"floor {existing_label} is within levels {levels[0]} to {levels[-1]}",
            fields={"firstLevel": "duplicate"},
            params={"label": existing_label},
        )

    keys = {"company_id": context.company.id, "building_id": building.id}
    floors = [
        Floor(**keys, label=str(level) if level else GROUND_FLOOR_LABEL, level=level)
        for level in levels
    ]
    context.session.add_all(floors)
    await context.session.flush()
    context.session.add_all(
        Unit(**keys, floor_id=floor.id, code=f"{floor.label}{number:02}", type=body.unit_type)
        for floor in floors
        for number in range(1, body.units_per_floor + 1)
    )
    await context.session.flush()


async def update_building(
    context: CompanyContext, building_id: uuid.UUID, body: BuildingUpdate
) -> None:
    if body.name:
        # A rename rewrites the units' keys. Saving a lease locks its unit before the building.
        await context.session.execute(
            select(Unit.id)
            .filter_by(company_id=context.company.id, building_id=building_id)
            .order_by(Unit.id)
            .with_for_update(key_share=True)
        )
    await update_record(context, Building, building_id, body)


async def delete_building(context: CompanyContext, building_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Building, building_id, for_update=True))


async def create_unit(context: CompanyContext, body: UnitInput) -> Unit:
    floor = await get_referenced_record(context, Floor, body.floor_id, "floorId")
    return await insert_record(context, Unit(building_id=floor.building_id, **body.model_dump()))


async def update_unit(context: CompanyContext, unit_id: uuid.UUID, body: UnitUpdate) -> None:
    unit = await get_record(context, Unit, unit_id)
    if body.floor_id:
        floor = await get_referenced_record(context, Floor, body.floor_id, "floorId")
        if floor.building_id != unit.building_id:
            raise InvalidFieldError(
                "floorId", "not_allowed", f"floorId={floor.id} is in another building"
            )
    await update_record(context, Unit, unit_id, body)


async def delete_unit(context: CompanyContext, unit_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Unit, unit_id, for_update=True))
