"""Reads of units, with the lease that covers today."""

import uuid
from datetime import date
from typing import Any

from sqlalchemy import Select, case, func, literal_column, select, true

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import fetch_record_row
from liwan.core.search_index import resolve_search_condition
from liwan.occupancy.schemas import UnitFilter, UnitQuery
from liwan.occupancy.status import (
    IS_ACTIVE,
    IS_CURRENT,
    IS_ENDING_SOON,
    TODAY,
    build_date_parameters,
)
from liwan.parties.models import Party
from liwan.properties.models import Building, Floor, Unit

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


async def select_units(context: CompanyContext, query: UnitFilter) -> Select[*tuple[Any, ...]]:
    statement = SELECT_UNITS.where(Unit.company_id == context.company.id)
    if query.search:
        statement = statement.where(await resolve_search_condition(context, Unit, query.search))
    if query.building_id:
        statement = statement.where(Unit.building_id == query.building_id)
    if query.floor_id:
        statement = statement.where(Unit.floor_id == query.floor_id)
    if query.type:
        statement = statement.where(Unit.type == query.type)
    if query.status:
        statement = statement.where(CONDITION_BY_STATUS[query.status])
    return statement.params(build_date_parameters(context.today))


async def list_units(context: CompanyContext, query: UnitQuery) -> RowPage:
    statement = await select_units(context, query)
    return await fetch_page(context.session, statement, query, order_by=[Unit.sort_key, Unit.id])


async def get_unit(context: CompanyContext, unit_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_UNITS.params(build_date_parameters(context.today))
    return await fetch_record_row(context, Unit, unit_id, statement)
