"""The count and amount of the cheques that a filter matches, for each section of the list."""

from itertools import groupby
from typing import Any

from sqlalchemy import CompoundSelect, Select, func, literal_column, select

from liwan.cheques.conditions import NEEDS_ACTION
from liwan.cheques.models import Cheque, ChequeBankTotal, ChequeSummaryRow, ChequeTotal
from liwan.cheques.queries import (
    build_bank_filter,
    build_filter_parameters,
    build_key_filters,
    get_due_group,
    select_cheques,
)
from liwan.cheques.schemas import ChequeFilter
from liwan.core.context import CompanyContext
from liwan.core.lists import Filters, bind_context, list_active_filters
from liwan.core.models import COMPANY_ID
from liwan.core.money import ZERO
from liwan.core.paging import fetch_rows

Addends = Select[*tuple[Any, ...]] | CompoundSelect[*tuple[Any, ...]]

# The fields of `ChequeFilter` that the stored totals can answer.
KEY_FILTER_NAMES = {"bank", "direction", "status", "state", "due_from", "due_to"}
FILTERS_BY_TABLE: dict[type[ChequeSummaryRow], Filters] = {
    ChequeTotal: build_key_filters(ChequeTotal),
    ChequeBankTotal: {**build_key_filters(ChequeBankTotal), **build_bank_filter(ChequeBankTotal)},
}
CHEQUE_FILTERS = {**build_key_filters(Cheque), **build_bank_filter(Cheque)}

SELECT_CHEQUE_ADDENDS: Select[*tuple[Any, ...]] = select(
    Cheque.due_date, literal_column("1").label("cheque_count"), Cheque.amount
)
UNPAID_STATUSES: list[Any] = [literal_column("'pending'"), literal_column("'deposited'")]


async def select_addends(context: CompanyContext, query: ChequeFilter) -> Addends:
    """Select from the stored totals where possible. Whether a bounce needs action is not stored."""
    filter_names = query.model_dump(exclude_none=True).keys()
    if query.state == "needs_action" or not filter_names <= KEY_FILTER_NAMES:
        cheques = await select_cheques(context, query)
        return cheques.with_only_columns(*SELECT_CHEQUE_ADDENDS.selected_columns)
    parameters = {**vars(query), **bind_context(context), **build_filter_parameters(context, query)}
    table = ChequeTotal if query.bank is None else ChequeBankTotal
    stored = select(table.due_date, table.cheque_count, table.amount).where(
        table.company_id == COMPANY_ID, *list_active_filters(FILTERS_BY_TABLE[table], query)
    )
    if query.state != "open":
        return stored.params(parameters)
    bounces = SELECT_CHEQUE_ADDENDS.where(
        Cheque.company_id == COMPANY_ID, *list_active_filters(CHEQUE_FILTERS, query), NEEDS_ACTION
    )
    return stored.where(table.status.in_(UNPAID_STATUSES)).union_all(bounces).params(parameters)


def sum_totals(totals: list[dict[str, Any]]) -> dict[str, Any]:
    return {
        "cheque_count": sum(total["cheque_count"] for total in totals),
        "amount": sum((total["amount"] for total in totals), ZERO),
    }


async def get_cheque_totals(context: CompanyContext, query: ChequeFilter) -> dict[str, Any]:
    addends = (await select_addends(context, query)).subquery().c
    cheque_count = func.sum(addends.cheque_count)
    days = await fetch_rows(
        context.session,
        select(
            addends.due_date,
            cheque_count.label("cheque_count"),
            func.sum(addends.amount).label("amount"),
        )
        .group_by(addends.due_date)
        .having(cheque_count > 0)
        .order_by(addends.due_date),
    )
    days_by_group = groupby(days, lambda day: get_due_group(day["due_date"], context.today, query))
    groups = [{"due_group": name, **sum_totals(list(days))} for name, days in days_by_group]
    return {**sum_totals(groups), "groups": groups}
