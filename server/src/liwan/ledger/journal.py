"""Reads journal entries in the reader's language."""

import re
import uuid
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, false, func, select
from sqlalchemy.orm import aliased

from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.errors import NotFoundError
from liwan.core.models import select_label
from liwan.core.paging import RowPage, fetch_page
from liwan.core.search_index import resolve_search_condition
from liwan.core.text import convert_to_western_digits
from liwan.ledger.models import Account, JournalEntry, JournalLine
from liwan.ledger.schemas import JournalEntryQuery
from liwan.parties.models import Party
from liwan.properties.models import Building

ENTRY_NUMBER_PATTERN = re.compile(
    r"(?P<prefix>(?:je|#)[ -]?)?(?P<number>\d{1,9})", re.ASCII | re.IGNORECASE
)


@cache
def select_entries(locale: Locale) -> Select[*tuple[Any, ...]]:
    reversal = aliased(JournalEntry)
    reversal_id = select(reversal.id).where(reversal.reversed_entry_id == JournalEntry.id)
    memo = func.coalesce(JournalEntry.memo_ar, JournalEntry.memo)
    return select(
        JournalEntry.id,
        JournalEntry.number,
        JournalEntry.date,
        (memo if locale == "ar" else JournalEntry.memo).label("memo"),
        JournalEntry.amount,
        JournalEntry.posted,
        JournalEntry.reversed_entry_id,
        reversal_id.scalar_subquery().label("reversal_entry_id"),
        JournalEntry.source_type,
        JournalEntry.source_id,
        JournalEntry.version,
        JournalEntry.sort_number,
    )


@cache
def select_entry_lines(locale: Locale) -> Select[*tuple[Any, ...]]:
    account_name = select_label(Account.name, JournalLine.account_id)
    arabic_name = func.coalesce(select_label(Account.name_ar, JournalLine.account_id), account_name)
    return (
        select_entries(locale)
        .add_columns(
            JournalLine.account_id,
            select_label(Account.code, JournalLine.account_id).label("account_code"),
            (arabic_name if locale == "ar" else account_name).label("account_name"),
            JournalLine.debit,
            JournalLine.credit,
            JournalLine.building_id,
            select_label(Building.name, JournalLine.building_id).label("building_name"),
            JournalLine.party_id,
            select_label(Party.name, JournalLine.party_id).label("party_name"),
        )
        .join_from(JournalEntry, JournalLine, JournalLine.entry_id == JournalEntry.id)
        .where(
            JournalEntry.company_id == bindparam("company_id"),
            JournalEntry.id == bindparam("entry_id"),
        )
        .order_by(JournalLine.line_index)
    )


async def resolve_entry_search_condition(
    context: CompanyContext, search: str
) -> ColumnElement[bool]:
    """Match "JE-42" as a number, "42" as a number or in the memo, and other text in the memo."""
    match = ENTRY_NUMBER_PATTERN.fullmatch(convert_to_western_digits(search))
    number_condition = JournalEntry.number == int(match["number"]) if match else false()
    if match and match["prefix"]:
        return number_condition
    return number_condition | await resolve_search_condition(context, JournalEntry, search)


async def list_entries(context: CompanyContext, query: JournalEntryQuery) -> RowPage:
    statement = select_entries(context.locale).where(JournalEntry.company_id == context.company.id)
    if query.date_from:
        statement = statement.where(JournalEntry.date >= query.date_from)
    if query.date_to:
        statement = statement.where(JournalEntry.date <= query.date_to)
    if query.posted is not None:
        statement = statement.where(JournalEntry.posted if query.posted else ~JournalEntry.posted)
    if query.source_id:
        statement = statement.where(JournalEntry.source_id == query.source_id)
    if query.search:
        statement = statement.where(await resolve_entry_search_condition(context, query.search))
    order_by = [JournalEntry.date, JournalEntry.sort_number, JournalEntry.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def get_entry(context: CompanyContext, entry_id: uuid.UUID) -> dict[str, Any]:
    parameters = {"company_id": context.company.id, "entry_id": entry_id}
    connection = await context.session.connection()
    result = await connection.execute(select_entry_lines(context.locale), parameters)
    rows = result.mappings().all()
    if not rows:
        raise NotFoundError("journal_entry", entry_id)
    return {**rows[0], "lines": rows}
