"""Unit counts by status, for each building and for the company."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, func, select, true

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import resolve_search_condition
from liwan.occupancy.schemas import BuildingQuery, UnitCounts
from liwan.occupancy.status import IS_CURRENT, IS_ENDING_SOON, build_date_parameters
from liwan.properties.models import Building, Unit


def select_unit_counts(
    unit_condition: ColumnElement[bool], lease_condition: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Count units and current leases apart. Leases never overlap, so each is one occupied unit."""
    units = (
        select(func.count().label("total"))
        .where(unit_condition)
        .correlate(Building)
        .lateral("unit_totals")
    )
    leases = (
        select(func.count().label("total"), func.count().filter(IS_ENDING_SOON).label("ending"))
        .where(lease_condition, IS_CURRENT)
        .correlate(Building)
        .lateral("lease_totals")
    )
    return select(
        units.c.total.label("unit_count"),
        (units.c.total - leases.c.total).label("vacant_unit_count"),
        (leases.c.total - leases.c.ending).label("rented_unit_count"),
        leases.c.ending.label("renewing_unit_count"),
    ).join_from(units, leases, true())


BUILDING_COUNTS = select_unit_counts(
    (Unit.company_id == Building.company_id) & (Unit.building_id == Building.id),
    (Contract.company_id == Building.company_id) & (Contract.building_id == Building.id),
).lateral("building_counts")

SELECT_BUILDINGS = select(
    Building.id,
    Building.name,
    Building.address,
    Building.version,
    Building.sort_key,
    BUILDING_COUNTS,
).join_from(Building, BUILDING_COUNTS, true())

COMPANY_ID = bindparam("company_id", type_=Unit.company_id.type)
SELECT_COMPANY_COUNTS = select_unit_counts(
    Unit.company_id == COMPANY_ID,
    (Contract.company_id == COMPANY_ID) & Contract.unit_id.is_not(None),
)


async def list_buildings(context: CompanyContext, query: BuildingQuery) -> RowPage:
    statement = SELECT_BUILDINGS.where(Building.company_id == context.company.id)
    if query.search:
        statement = statement.where(await resolve_search_condition(context, Building, query.search))
    if query.unit_status:
        statement = statement.where(BUILDING_COUNTS.c[f"{query.unit_status}_unit_count"] > 0)
    statement = statement.params(build_date_parameters(context.today))
    order_by = [Building.sort_key, Building.id]
    return await fetch_page(context.session, statement, query, order_by=order_by)


async def get_building(context: CompanyContext, building_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_BUILDINGS.params(build_date_parameters(context.today))
    return await fetch_record_row(context, Building, building_id, statement)


async def count_company_units(context: CompanyContext) -> UnitCounts:
    statement = SELECT_COMPANY_COUNTS.params(
        build_date_parameters(context.today), company_id=context.company.id
    )
    [row] = await fetch_rows(context.session, statement)
    return UnitCounts.model_validate(row)
