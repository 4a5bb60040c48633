"""A building's unit grid: its floors from the top down, each with all of its units."""

import uuid
from typing import Any

from sqlalchemy import Uuid, any_, bindparam, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID
from liwan.core.paging import RowPage, fetch_rows
from liwan.occupancy.schemas import GridQuery
from liwan.occupancy.status import build_date_parameters
from liwan.occupancy.units import CURRENT_LEASE, UNIT_STATUS
from liwan.properties.floors import list_floors
from liwan.properties.models import Unit
from liwan.properties.schemas import FloorQuery

SELECT_GRID_UNITS = (
    select(Unit.id, Unit.code, Unit.floor_id, UNIT_STATUS.label("status"))
    .outerjoin_from(Unit, CURRENT_LEASE, true())
    .where(
        Unit.company_id == COMPANY_ID,
        Unit.floor_id == any_(bindparam("floor_ids", type_=ARRAY(Uuid))),
    )
    .order_by(Unit.sort_key, Unit.id)
)


async def list_grid_floors(context: CompanyContext, query: GridQuery) -> RowPage:
    page = await list_floors(context, FloorQuery.model_validate(query))
    floors_by_id: dict[uuid.UUID, dict[str, Any]] = {
        floor["id"]: floor | {"units": []} for floor in page.items
    }
    parameters = {
        "company_id": context.company.id,
        "floor_ids": list(floors_by_id),
        **build_date_parameters(context.today),
    }
    for unit in await fetch_rows(context.session, SELECT_GRID_UNITS, parameters):
        floors_by_id[unit["floor_id"]]["units"].append(unit)
    return RowPage(list(floors_by_id.values()), page.next_cursor)
