"""Every unit with the lease that holds it on a date."""

from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, select, true

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.money import ZERO
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit
from liwan.rent.figures import select_statement_lines
from liwan.rent.schedule import count_months, multiply_amount
from liwan.rent_reports.schemas import PortfolioFilter, PortfolioQuery

UNIT_ORDER = [Unit.sort_key, Unit.id]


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


def calculate_monthly_rent(amount: Decimal, start_date: date, end_date: date) -> Decimal:
    return multiply_amount(amount, 1 / count_months(start_date, end_date))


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
            Contract.amount,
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


def add_monthly_rents(rows: list[dict[str, Any]]) -> None:
    for row in rows:
        terms = (row["amount"], row["start_date"], row["end_date"])
        row["monthly_rent"] = calculate_monthly_rent(*terms) if row["contract_id"] else None


async def list_rent_roll(context: CompanyContext, query: PortfolioQuery) -> RowPage:
    statement = select_rent_roll(context, query)
    page = await fetch_page(context.session, statement, query, order_by=UNIT_ORDER)
    add_monthly_rents(page.items)
    return page


async def list_all_rent_roll(
    context: CompanyContext, query: PortfolioFilter
) -> list[dict[str, Any]]:
    rows = await fetch_rows(context.session, select_rent_roll(context, query).order_by(*UNIT_ORDER))
    add_monthly_rents(rows)
    return rows


async def count_units(context: CompanyContext, query: PortfolioFilter) -> int:
    statement = select(func.count(Unit.id)).filter_by(**get_scope(context, query))
    return await context.session.scalar(statement) or 0


async def get_rent_roll_totals(context: CompanyContext, query: PortfolioFilter) -> dict[str, Any]:
    report_date = query.get_report_date(context.today)
    terms = (Contract.amount, Contract.start_date, Contract.end_date)
    result = await context.session.execute(
        select(*terms, func.count().label("lease_count"))
        .filter_by(**get_scope(context, query))
        .where(Contract.unit_id.is_not(None), build_occupancy_condition(report_date))
        .group_by(*terms)
    )
    groups = result.all()
    monthly_rents = (
        calculate_monthly_rent(g.amount, g.start_date, g.end_date) * g.lease_count for g in groups
    )
    return {
        "date": report_date,
        "unit_count": await count_units(context, query),
        "leased_unit_count": sum(group.lease_count for group in groups),
        "monthly_rent": sum(monthly_rents, ZERO),
    }
