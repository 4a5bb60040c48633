"""Every unit with the lease that holds it on a date."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Numeric, Select, and_, func, select, true

from liwan.contracts.models import Contract, LeaseTotal
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.money import ZERO
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.core.summaries import sum_column
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit, UnitTotal
from liwan.rent.figures import select_statement_lines
from liwan.rent_reports.schemas import PortfolioFilter, PortfolioQuery

UNIT_ORDER = [Unit.sort_key, Unit.id]
MONTHLY_RENT = func.calculate_monthly_rent(
    Contract.amount, Contract.start_date, Contract.end_date, Contract.currency, type_=Numeric()
)


def build_occupancy_condition(report_date: date) -> ColumnElement[bool]:
    return and_(
        Contract.status != "draft",
        Contract.start_date <= report_date,
        Contract.end_date >= report_date,
        Contract.termination_date.is_(None) | (Contract.termination_date > report_date),
    )


def get_scope(context: CompanyContext, query: PortfolioFilter) -> dict[str, Any]:
    """Return the column values that the report's units and leases share."""
    building = {"building_id": query.building_id} if query.building_id else {}
    return {"company_id": context.company.id, **building}


def select_rent_roll(context: CompanyContext, query: PortfolioFilter) -> Select[*tuple[Any, ...]]:
    report_date = query.get_report_date(context.today)
    lines = select_statement_lines(context.company.id).c
    figures = (
        select(
            func.coalesce(func.sum(lines.balance_change), ZERO).label("balance"),
            func.coalesce(func.sum(lines.deposit_change), ZERO).label("deposit_held"),
        )
        .where(lines.contract_id == Contract.id, lines.date <= report_date)
        .correlate(Contract)
        .lateral()
    )
    lease = (
        select(
            Contract.id.label("contract_id"),
            Contract.number.label("contract_number"),
            select_label(Party.name, Contract.tenant_party_id).label("tenant_name"),
            MONTHLY_RENT.label("monthly_rent"),
            Contract.start_date,
            Contract.end_date,
            figures,
        )
        .join_from(Contract, figures, true())
        .where(Contract.company_id == Unit.company_id, Contract.unit_id == Unit.id)
        .where(build_occupancy_condition(report_date))
        .limit(1)
        .correlate(Unit)
        .lateral()
    )
    return (
        select(
            Unit.id,
            Unit.sort_key,
            Unit.code.label("unit_code"),
            Unit.type.label("unit_type"),
            Unit.building_id,
            select_label(Building.name, Unit.building_id).label("building_name"),
        )
        .filter_by(**get_scope(context, query))
        .outerjoin_from(Unit, lease, true())
        .add_columns(lease)
    )


async def list_rent_roll(context: CompanyContext, query: PortfolioQuery) -> RowPage:
    statement = select_rent_roll(context, query)
    return await fetch_page(context.session, statement, query, order_by=UNIT_ORDER)


async def list_all_rent_roll(
    context: CompanyContext, query: PortfolioFilter
) -> list[dict[str, Any]]:
    return await fetch_rows(context.session, select_rent_roll(context, query).order_by(*UNIT_ORDER))


def select_unit_count(context: CompanyContext, query: PortfolioFilter) -> Select[int]:
    count = func.count(Unit.id) if query.building_id else sum_column(UnitTotal.unit_count)
    return select(count).filter_by(**get_scope(context, query))


async def count_units(context: CompanyContext, query: PortfolioFilter) -> int:
    return await context.session.scalar(select_unit_count(context, query)) or 0


def select_lease_totals(
    context: CompanyContext, query: PortfolioFilter
) -> Select[*tuple[Any, ...]]:
    """A building has no stored totals, so its leases are summed."""
    report_date = query.get_report_date(context.today)
    if query.building_id:
        return (
            select(func.count(Contract.id).label("leased_unit_count"))
            .filter_by(**get_scope(context, query))
            .add_columns(sum_column(MONTHLY_RENT).label("monthly_rent"))
            .where(build_occupancy_condition(report_date))
        )
    return select(
        sum_column(LeaseTotal.lease_count).label("leased_unit_count"),
        sum_column(LeaseTotal.monthly_rent).label("monthly_rent"),
    ).where(
        LeaseTotal.company_id == context.company.id,
        LeaseTotal.start_date <= report_date,
        LeaseTotal.last_date >= report_date,
    )


async def get_rent_roll_totals(context: CompanyContext, query: PortfolioFilter) -> dict[str, Any]:
    unit_count = select_unit_count(context, query).label("unit_count")
    statement = select_lease_totals(context, query).add_columns(unit_count)
    [totals] = await fetch_rows(context.session, statement)
    return {**totals, "date": query.get_report_date(context.today)}
