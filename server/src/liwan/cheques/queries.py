"""Reads of cheques, with the labels of their party, contract and accounts."""

import uuid
from dataclasses import replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Date, Select, bindparam, case, func, select, true
from sqlalchemy.orm import aliased

from liwan.bank_accounts.banks import find_bank, list_bank_aliases
from liwan.bank_accounts.models import BankAccount
from liwan.bank_accounts.service import select_account_labels
from liwan.cheques import conditions
from liwan.cheques.models import (
    Cheque,
    ChequeBankTotal,
    ChequeDirection,
    ChequeStatus,
    DepositBatch,
)
from liwan.cheques.schemas import ChequeFilter, ChequeQuery, DuplicateQuery
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import NotFoundError
from liwan.core.lists import (
    TODAY,
    Condition,
    Filters,
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
    select_list_rows,
)
from liwan.core.models import join_on, select_label
from liwan.core.paging import RowPage, fetch_rows
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit

MAX_DUPLICATE_COUNT = 10
MAX_BANK_COUNT = 200

LIST_ORDER = [Cheque.due_date, Cheque.number, Cheque.id]


def select_contract_label(column: Any, reference: Any) -> Any:
    """Select `column` of the row that `reference`, a column of the cheque's contract, names."""
    return (
        select(column)
        .join(Contract, join_on(column.class_, Contract, reference))
        .where(join_on(Contract, Cheque, Cheque.contract_id))
        .correlate(Cheque)
        .scalar_subquery()
    )


LEASE_LABELS = [
    select_label(Contract.number, Cheque.contract_id).label("contract_number"),
    select_contract_label(Unit.code, Contract.unit_id).label("unit_code"),
    select_contract_label(Building.name, Contract.building_id).label("building_name"),
]

SELECT_SUMMARIES = select(
    Cheque.id,
    Cheque.direction,
    Cheque.number,
    Cheque.bank,
    Cheque.amount,
    Cheque.due_date,
    Cheque.status,
    Cheque.purpose,
    Cheque.contract_id,
    Cheque.party_id,
    select_label(Party.name, Cheque.party_id).label("party_name"),
)

ReplacedCheque = aliased(Cheque)
SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Cheque.charge_due_date,
    Cheque.account_id,
    Cheque.bank_account_id,
    Cheque.deposit_batch_id,
    Cheque.replaced_cheque_id,
    Cheque.deposit_date,
    Cheque.clearing_date,
    Cheque.bounce_date,
    Cheque.bounce_reason,
    Cheque.cancellation_date,
    Cheque.cancellation_reason,
    Cheque.notes,
    Cheque.created_at,
    Cheque.version,
    *LEASE_LABELS,
    *select_account_labels(Cheque.account_id),
    select_label(BankAccount.name, Cheque.bank_account_id).label("bank_account_name"),
    select_label(DepositBatch.number, Cheque.deposit_batch_id).label("deposit_batch_number"),
    select(ReplacedCheque.number)
    .where(join_on(ReplacedCheque, Cheque, Cheque.replaced_cheque_id))
    .label("replaced_cheque_number"),
    case(
        (Cheque.bounce_resolution != "paid", Cheque.bounce_resolution),
        ((Cheque.status == "bounced") & conditions.IS_PAID_OTHERWISE, "paid"),
    ).label("bounce_resolution"),
).where(Cheque.company_id == bindparam("company_id"), Cheque.id == bindparam("cheque_id"))


def build_state_conditions(source: conditions.ChequeSource) -> dict[str, Condition]:
    last_date = bindparam("last_due_date", type_=Date)
    return {
        "due_soon": conditions.build_due_between_condition(TODAY, last_date, source),
        "to_deposit": conditions.build_to_deposit_condition(TODAY, source),
    }


def build_key_filters(source: conditions.ChequeSource) -> Filters:
    """Build the filters on the columns that `Cheque` shares with its totals."""
    return {
        "direction": build_choice_filter(source.direction, ChequeDirection),
        "status": build_choice_filter(source.status, ChequeStatus),
        "state": {**build_state_conditions(source), "open": true()},
        "due_from": source.due_date >= bindparam("due_from"),
        "due_to": source.due_date <= bindparam("due_to"),
    }


def build_bank_filter(source: type[Cheque] | type[ChequeBankTotal]) -> Filters:
    return {"bank": source.bank.in_(bindparam("bank_aliases", expanding=True))}


ASCENDING_LIST = ListDefinition(
    Cheque,
    SELECT_SUMMARIES,
    order_by=LIST_ORDER,
    filters={
        **build_key_filters(Cheque),
        **build_equality_filters(Cheque.contract_id, Cheque.party_id, Cheque.deposit_batch_id),
        "state": {
            **build_state_conditions(Cheque),
            "open": conditions.IS_OUTSTANDING,
            "needs_action": conditions.NEEDS_ACTION,
        },
        **build_bank_filter(Cheque),
    },
)
DESCENDING_LIST = replace(ASCENDING_LIST, descending=True)


def build_filter_parameters(context: CompanyContext, query: ChequeFilter) -> dict[str, Any]:
    return {
        "last_due_date": context.today + timedelta(days=conditions.DUE_SOON_DAY_COUNT),
        "bank_aliases": query.bank and list_bank_aliases(context.company.country, query.bank),
    }


async def select_cheques(context: CompanyContext, query: ChequeFilter) -> Select[*tuple[Any, ...]]:
    parameters = build_filter_parameters(context, query)
    return await select_list_rows(
        context, ASCENDING_LIST, query, search=query.search, parameters=parameters
    )


def get_due_group(due_date: date, today: date, query: ChequeFilter) -> str:
    """Return the list section of `due_date`. A list with finished cheques has only months."""
    has_only_open_cheques = query.state is not None or query.status in ("pending", "deposited")
    if has_only_open_cheques:
        if due_date < today:
            return "overdue"
        if due_date == today:
            return "today"
        if due_date <= today + timedelta(days=conditions.DUE_SOON_DAY_COUNT):
            return "week"
    return due_date.isoformat()[:7]


async def list_cheques(context: CompanyContext, query: ChequeQuery) -> RowPage:
    page = await fetch_list_page(
        context,
        DESCENDING_LIST if query.order == "desc" else ASCENDING_LIST,
        query,
        search=query.search,
        parameters=build_filter_parameters(context, query),
    )
    for row in page.items:
        row["due_group"] = get_due_group(row["due_date"], context.today, query)
    return page


async def get_cheque(context: CompanyContext, cheque_id: uuid.UUID) -> dict[str, Any]:
    parameters = {"company_id": context.company.id, "cheque_id": cheque_id}
    row = (await context.session.execute(SELECT_DETAIL, parameters)).mappings().first()
    if row is None:
        raise NotFoundError("cheque", cheque_id)
    cheque = dict(row)
    is_unpaid = cheque["status"] in ("pending", "deposited")
    cheque["has_duplicate"] = is_unpaid and await has_duplicate(context, cheque)
    is_bounced = cheque["status"] == "bounced"
    cheque["replacements"] = await list_replacements(context, cheque_id) if is_bounced else []
    return cheque


async def list_replacements(context: CompanyContext, cheque_id: uuid.UUID) -> list[dict[str, Any]]:
    statement = SELECT_SUMMARIES.filter_by(
        company_id=context.company.id, replaced_cheque_id=cheque_id
    )
    return await fetch_rows(context.session, statement.order_by(*LIST_ORDER))


async def has_duplicate(context: CompanyContext, cheque: dict[str, Any]) -> bool:
    query = DuplicateQuery(number=cheque["number"], bank=cheque["bank"])
    return any(row["id"] != cheque["id"] for row in await list_duplicates(context, query))


async def list_duplicates(context: CompanyContext, query: DuplicateQuery) -> list[dict[str, Any]]:
    """List the cheques with the number at the bank. A bounced one may be presented again."""
    aliases = list_bank_aliases(context.company.country, query.bank)
    statement = SELECT_SUMMARIES.where(
        Cheque.company_id == context.company.id,
        Cheque.number == query.number,
        Cheque.status.not_in(["bounced", "cancelled"]),
        func.normalize_text(Cheque.bank).in_([func.normalize_text(name) for name in aliases]),
    )
    return await fetch_rows(context.session, statement.limit(MAX_DUPLICATE_COUNT))


async def list_used_banks(context: CompanyContext) -> list[str]:
    """List the banks that cheques name, each suggested bank once in the context's language."""
    # Each step seeks the next name in the index, so the cost follows the count of banks.
    next_name = select(func.min(Cheque.bank).label("name")).filter_by(company_id=context.company.id)
    names = next_name.cte(recursive=True)
    names = names.union_all(
        select(next_name.where(Cheque.bank > names.c.name).scalar_subquery()).where(
            names.c.name.is_not(None)
        )
    )
    statement = select(names.c.name).where(names.c.name.is_not(None)).limit(MAX_BANK_COUNT)
    used_names = await context.session.scalars(statement)
    return sorted({localize_bank_name(context, name) for name in used_names})


def localize_bank_name(context: CompanyContext, name: str) -> str:
    bank = find_bank(context.company.country, name)
    if bank is None or name not in bank:
        return name
    return bank.name_ar if context.locale == "ar" else bank.name_en
