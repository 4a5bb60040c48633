import re
import uuid
from typing import Any

from sqlalchemy import Label, func, select

from liwan.core.context import CompanyContext
from liwan.core.models import join_on
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import (
    delete_record,
    fetch_record_row,
    get_record,
    insert_record,
    update_record,
)
from liwan.core.text import build_search_condition
from liwan.properties.models import Floor, Unit
from liwan.properties.schemas import (
    MAX_FLOOR_LEVEL,
    MIN_FLOOR_LEVEL,
    FloorInput,
    FloorQuery,
    FloorUpdate,
)

GROUND_FLOOR_PATTERN = re.compile(r"^gf?$|ground|[أا]رضي", re.IGNORECASE)
BASEMENT_PATTERN = re.compile(r"^b\d*$|^-|basement|سرداب|قبو", re.IGNORECASE)
NUMBER_PATTERN = re.compile(r"\d+")

SELECT_FLOORS = select(
    Floor.id,
    Floor.building_id,
    Floor.label,
    Floor.level,
    Floor.version,
    select(func.count())
    .where(Unit.company_id == Floor.company_id, Unit.floor_id == Floor.id)
    .scalar_subquery()
    .label("unit_count"),
)


def select_floor_label(unit_reference: Any) -> Label[str]:
    """Select the floor's label of the unit that the column `unit_reference` points at."""
    return (
        select(Floor.label)
        .join(Unit, join_on(Floor, Unit, Unit.floor_id))
        .where(join_on(Unit, unit_reference.class_, unit_reference))
        .label("floor_label")
    )


def parse_floor_level(label: str) -> int | None:
    """Return the level that `label` names, such as 3 for "Floor 3" and -2 for "B2"."""
    if GROUND_FLOOR_PATTERN.search(label):
        return 0
    number = NUMBER_PATTERN.search(label)
    if BASEMENT_PATTERN.search(label):
        return max(-int(number[0]) if number else -1, MIN_FLOOR_LEVEL)
    return min(int(number[0]), MAX_FLOOR_LEVEL) if number else None


async def get_next_level(context: CompanyContext, building_id: uuid.UUID) -> int:
    top_level = await context.session.scalar(
        select(func.max(Floor.level)).where(
            Floor.company_id == context.company.id, Floor.building_id == building_id
        )
    )
    return min((top_level or 0) + 1, MAX_FLOOR_LEVEL)


async def list_floors(context: CompanyContext, query: FloorQuery) -> RowPage:
    statement = SELECT_FLOORS.where(
        Floor.company_id == context.company.id,
        build_search_condition(Floor.search_text, query.search),
    )
    if query.building_id:
        statement = statement.where(Floor.building_id == query.building_id)
    order_by = [Floor.building_id, Floor.level, Floor.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def get_floor(context: CompanyContext, floor_id: uuid.UUID) -> dict[str, Any]:
    return await fetch_record_row(context, Floor, floor_id, SELECT_FLOORS)


async def create_floor(context: CompanyContext, body: FloorInput) -> Floor:
    level = parse_floor_level(body.label) if body.level is None else body.level
    if level is None:
        level = await get_next_level(context, body.building_id)
    floor = Floor(building_id=body.building_id, label=body.label, level=level)
    return await insert_record(context, floor)


async def update_floor(context: CompanyContext, floor_id: uuid.UUID, body: FloorUpdate) -> None:
    if body.label and body.level is None and (level := parse_floor_level(body.label)) is not None:
        body = body.model_copy(update={"level": level})
    await update_record(context, Floor, floor_id, body)


async def delete_floor(context: CompanyContext, floor_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Floor, floor_id, for_update=True))
