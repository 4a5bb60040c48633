"""Unit counts by status, for each building and for the company."""

import uuid
from typing import Any

from sqlalchemy import Select, func, select, true

from liwan.contracts.models import Contract, LeaseTotal
from liwan.core.context import CompanyContext
from liwan.core.lists import TODAY
from liwan.core.models import COMPANY_ID
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import resolve_search_condition
from liwan.core.summaries import sum_column
from liwan.occupancy.schemas import BuildingQuery, UnitCounts
from liwan.occupancy.status import (
    IS_CURRENT,
    IS_ENDING_SOON,
    LAST_RENEWAL_DATE,
    build_date_parameters,
)
from liwan.properties.models import Building, Unit, UnitTotal


def select_unit_counts(
    unit_total: Select[*tuple[Any, ...]], lease_totals: Select[*tuple[Any, ...]]
) -> Select[*tuple[Any, ...]]:
    """Combine the `total` of units with the `total` and `ending` of current leases.

    Leases never overlap, so each is one occupied unit.
    """
    units = unit_total.correlate(Building).lateral("unit_counts")
    leases = lease_totals.correlate(Building).lateral("lease_counts")
    return select(
        units.c.total.label("unit_count"),
        (units.c.total - leases.c.total).label("vacant_unit_count"),
        (leases.c.total - leases.c.ending).label("rented_unit_count"),
        leases.c.ending.label("renewing_unit_count"),
    ).join_from(units, leases, true())


BUILDING_COUNTS = select_unit_counts(
    select(func.count().label("total")).where(
        Unit.company_id == Building.company_id, Unit.building_id == Building.id
    ),
    select(func.count().label("total"), func.count().filter(IS_ENDING_SOON).label("ending")).where(
        Contract.company_id == Building.company_id, Contract.building_id == Building.id, IS_CURRENT
    ),
).lateral("building_counts")

SELECT_BUILDINGS = select(
    Building.id,
    Building.name,
    Building.address,
    Building.version,
    Building.sort_key,
    BUILDING_COUNTS,
).join_from(Building, BUILDING_COUNTS, true())

SELECT_COMPANY_COUNTS = select_unit_counts(
    select(sum_column(UnitTotal.unit_count).label("total")).where(
        UnitTotal.company_id == COMPANY_ID
    ),
    select(
        sum_column(LeaseTotal.lease_count).label("total"),
        sum_column(LeaseTotal.lease_count, LeaseTotal.last_date <= LAST_RENEWAL_DATE).label(
            "ending"
        ),
    ).where(
        LeaseTotal.company_id == COMPANY_ID,
        LeaseTotal.is_active,
        LeaseTotal.start_date <= TODAY,
        LeaseTotal.last_date >= TODAY,
    ),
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
