"""The arrears of each lease, by the days since each charge fell due."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    Numeric,
    Select,
    Subquery,
    func,
    literal_column,
    select,
    type_coerce,
    union_all,
)

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit
from liwan.rent.models import LatePayment, UnpaidItem
from liwan.rent_reports.schemas import PortfolioFilter, PortfolioQuery

# The first and the last day overdue of each bucket.
BUCKETS = {
    "overdue_up_to_30": (1, 30),
    "overdue_up_to_60": (31, 60),
    "overdue_up_to_90": (61, 90),
    "overdue_over_90": (91, None),
}
AMOUNT_NAMES = [*BUCKETS, "amount"]

LEASE_LABELS = {
    "contract_number": Contract.number,
    "tenant_name": select_label(Party.name, Contract.tenant_party_id),
    "building_name": select_label(Building.name, Contract.building_id),
    "unit_code": select_label(Unit.code, Contract.unit_id),
}


def select_past_unpaid_items(context: CompanyContext, report_date: date) -> Subquery:
    """Rebuild the overdue `UnpaidItem` rows of `report_date` by undoing the later payments."""
    amounts = union_all(
        select(UnpaidItem.contract_id, UnpaidItem.due_date, UnpaidItem.amount).where(
            UnpaidItem.company_id == context.company.id, UnpaidItem.due_date < report_date
        ),
        select(LatePayment.contract_id, LatePayment.due_date, LatePayment.amount).where(
            LatePayment.company_id == context.company.id,
            LatePayment.due_date < report_date,
            LatePayment.date > report_date,
        ),
    ).subquery()
    amount = func.sum(amounts.c.amount)
    return (
        select(amounts.c.contract_id, amounts.c.due_date, amount.label("amount"))
        .group_by(amounts.c.contract_id, amounts.c.due_date)
        .having(amount > 0)
        .subquery()
    )


def sum_amounts(amount: Any, *conditions: Any) -> Any:
    total = func.sum(amount).filter(*conditions) if conditions else func.sum(amount)
    return type_coerce(func.coalesce(total, literal_column("0")), Numeric())


def select_arrears(context: CompanyContext, query: PortfolioFilter) -> Select[*tuple[Any, ...]]:
    report_date = query.get_report_date(context.today)
    if report_date == context.today:
        items = select(UnpaidItem).filter_by(company_id=context.company.id).subquery().c
    else:
        items = select_past_unpaid_items(context, report_date).c

    def sum_bucket(first_day: int, last_day: int | None) -> Any:
        earliest_date = report_date - timedelta(days=last_day) if last_day else date.min
        latest_date = report_date - timedelta(days=first_day)
        return sum_amounts(items.amount, items.due_date.between(earliest_date, latest_date))

    statement = (
        select(
            items.contract_id.label("id"),
            func.min(items.due_date).label("oldest_due_date"),
            sum_amounts(items.amount).label("amount"),
            *(sum_bucket(*days).label(name) for name, days in BUCKETS.items()),
        )
        .where(items.due_date < report_date)
        .group_by(items.contract_id)
    )
    if query.building_id:
        contract_ids = select(Contract.id).filter_by(
            company_id=context.company.id, building_id=query.building_id
        )
        statement = statement.where(items.contract_id.in_(contract_ids))
    return statement


def select_ageing_rows(context: CompanyContext, arrears: Subquery) -> Select[*tuple[Any, ...]]:
    """Add the labels as subqueries, which run only for the rows of the page."""
    is_lease = (Contract.company_id == context.company.id) & (Contract.id == arrears.c.id)
    labels = (select(column).where(is_lease).label(name) for name, column in LEASE_LABELS.items())
    return select(arrears, *labels)


async def list_ageing(context: CompanyContext, query: PortfolioQuery) -> RowPage:
    """List the leases in arrears, the largest amount first."""
    arrears = select_arrears(context, query).subquery()
    statement = select_ageing_rows(context, arrears)
    order_by = [arrears.c.amount, arrears.c.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def list_all_ageing(context: CompanyContext, query: PortfolioFilter) -> list[dict[str, Any]]:
    arrears = select_arrears(context, query).subquery()
    statement = select_ageing_rows(context, arrears)
    return await fetch_rows(
        context.session, statement.order_by(arrears.c.amount.desc(), arrears.c.id.desc())
    )


async def get_ageing_totals(context: CompanyContext, query: PortfolioFilter) -> dict[str, Any]:
    arrears = select_arrears(context, query).subquery()
    amounts = (sum_amounts(arrears.c[name]).label(name) for name in AMOUNT_NAMES)
    [totals] = await fetch_rows(
        context.session, select(func.count().label("lease_count"), *amounts)
    )
    return {**totals, "date": query.get_report_date(context.today)}
