"""Reads of units, with the lease that covers today."""

import uuid
from datetime import date
from typing import Any

from sqlalchemy import Select, case, func, literal_column, select, true

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    TODAY,
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
    select_list_rows,
)
from liwan.core.models import select_label
from liwan.core.paging import RowPage
from liwan.core.records import fetch_record_row
from liwan.occupancy.schemas import UnitFilter, UnitQuery
from liwan.occupancy.status import (
    IS_ACTIVE,
    IS_CURRENT,
    IS_ENDING_SOON,
    build_date_parameters,
)
from liwan.parties.models import Party
from liwan.properties.models import Building, Floor, Unit, UnitType

IS_LEASE_OF_UNIT = (Contract.company_id == Unit.company_id) & (Contract.unit_id == Unit.id)

# LIMIT keeps this a lookup for each unit, so that a page reads no lease of another page.
CURRENT_LEASE = (
    select(
        Contract.id,
        Contract.end_date,
        Contract.tenant_party_id,
        IS_ENDING_SOON.label("is_ending_soon"),
    )
    .where(IS_LEASE_OF_UNIT, IS_CURRENT)
    .limit(literal_column("1"))
    .lateral("current_lease")
)
IS_VACANT = CURRENT_LEASE.c.id.is_(None)
UNIT_STATUS = case(
    (IS_VACANT, "vacant"), (CURRENT_LEASE.c.is_ending_soon, "renewing"), else_="rented"
)
# The planner expects almost no row to pass IS NULL, and would then read all units for one page.
CONDITION_BY_STATUS = {
    "vacant": func.coalesce(CURRENT_LEASE.c.end_date, date.min) < TODAY,
    "renewing": CURRENT_LEASE.c.is_ending_soon.is_(True),
    "rented": CURRENT_LEASE.c.is_ending_soon.is_(False),
}
TENANT_NAME = select(Party.name).where(
    Party.company_id == Unit.company_id, Party.id == CURRENT_LEASE.c.tenant_party_id
)
NEXT_LEASE_START_DATE = select(func.min(Contract.start_date)).where(
    IS_LEASE_OF_UNIT, IS_ACTIVE, Contract.start_date > TODAY
)

SELECT_UNITS = select(
    Unit.id,
    Unit.code,
    Unit.type,
    Unit.floor_id,
    Unit.building_id,
    Unit.version,
    Unit.sort_key,
    UNIT_STATUS.label("status"),
    select_label(Floor.label, Unit.floor_id).label("floor_label"),
    select_label(Building.name, Unit.building_id).label("building_name"),
    CURRENT_LEASE.c.id.label("contract_id"),
    CURRENT_LEASE.c.end_date.label("contract_end_date"),
    CURRENT_LEASE.c.tenant_party_id,
    TENANT_NAME.label("tenant_name"),
    case((IS_VACANT, NEXT_LEASE_START_DATE.scalar_subquery())).label("next_lease_start_date"),
).outerjoin_from(Unit, CURRENT_LEASE, true())
UNIT_LIST = ListDefinition(
    Unit,
    SELECT_UNITS,
    order_by=[Unit.sort_key, Unit.id],
    filters={
        **build_equality_filters(Unit.building_id, Unit.floor_id),
        "type": build_choice_filter(Unit.type, UnitType),
        "status": CONDITION_BY_STATUS,
    },
)


async def select_units(context: CompanyContext, query: UnitFilter) -> Select[*tuple[Any, ...]]:
    dates = build_date_parameters(context.today)
    return await select_list_rows(context, UNIT_LIST, query, search=query.search, parameters=dates)


async def list_units(context: CompanyContext, query: UnitQuery) -> RowPage:
    dates = build_date_parameters(context.today)
    return await fetch_list_page(context, UNIT_LIST, query, search=query.search, parameters=dates)


async def get_unit(context: CompanyContext, unit_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_UNITS.params(build_date_parameters(context.today))
    return await fetch_record_row(context, Unit, unit_id, statement)
