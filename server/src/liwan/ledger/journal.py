"""Reads journal entries in the reader's language."""

import re
import uuid
from collections.abc import Sequence
from datetime import date, timedelta
from functools import cache
from typing import Any

from sqlalchemy import Date, Integer, Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.errors import NotFoundError
from liwan.core.lists import ListDefinition, build_equality_filters, fetch_list_page
from liwan.core.models import select_label
from liwan.core.paging import RowPage, decode_cursor
from liwan.core.search_index import PageKeys, build_lookup_or_scan, build_matching_keys
from liwan.core.text import build_words_condition, convert_to_western_digits
from liwan.ledger.models import Account, JournalEntry, JournalLine
from liwan.ledger.schemas import JournalEntryQuery
from liwan.parties.models import Party
from liwan.properties.models import Building

ENTRY_NUMBER_PATTERN = re.compile(
    r"(?P<prefix>(?:je|#)[ -]?)?(?P<number>\d{1,9})", re.ASCII | re.IGNORECASE
)
LIST_ORDER = [JournalEntry.date, JournalEntry.sort_number, JournalEntry.id]
HAS_NUMBER = JournalEntry.number == bindparam("number")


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


def build_filtered_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    by_memo = build_matching_keys(JournalEntry, keys, words)
    return func.array_cat(keys.build_lookup(HAS_NUMBER), by_memo)


def build_page_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    """Look up only the months of the page. The function knows no filter other than the dates."""
    page_ids = func.search_journal_page(
        array(words),
        bindparam("date_from", type_=Date),
        *(bindparam(f"end_{column.key}", type_=column.type) for column in LIST_ORDER),
        bindparam("row_count", type_=Integer),
    )
    has_words = build_words_condition(JournalEntry.search_text, words)
    by_memo = build_lookup_or_scan(keys, JournalEntry.id, page_ids, has_words)
    return func.array_cat(keys.build_lookup(HAS_NUMBER), by_memo)


def bind_page_range(query: JournalEntryQuery) -> dict[str, Any]:
    """Bind the row count of the page, and the key in LIST_ORDER below which its rows lie."""
    end_date = query.date_to + timedelta(days=1) if query.date_to else date.max
    end_key: tuple[Any, ...] = (end_date, 0, uuid.UUID(int=0))
    if query.cursor is not None:
        end_key = min(end_key, decode_cursor(query.cursor, LIST_ORDER))
    values = {f"end_{c.key}": value for c, value in zip(LIST_ORDER, end_key, strict=True)}
    return values | {"row_count": query.limit + 1}


@cache
def define_entry_list(locale: Locale, has_only_date_filters: bool) -> ListDefinition:
    return ListDefinition(
        JournalEntry,
        select_entries(locale),
        order_by=LIST_ORDER,
        descending=True,
        filters={
            "date_from": JournalEntry.date >= bindparam("date_from"),
            "date_to": JournalEntry.date <= bindparam("date_to"),
            "posted": {True: JournalEntry.posted.expression, False: ~JournalEntry.posted},
            **build_equality_filters(JournalEntry.source_id),
        },
        build_search=build_page_search if has_only_date_filters else build_filtered_search,
    )


async def list_entries(context: CompanyContext, query: JournalEntryQuery) -> RowPage:
    """Match "JE-42" as a number, "42" as a number or in the memo, and other text in the memo."""
    match = ENTRY_NUMBER_PATTERN.fullmatch(convert_to_western_digits(query.search or ""))
    is_number_search = bool(match and match["prefix"])
    has_only_date_filters = query.posted is None and query.source_id is None
    return await fetch_list_page(
        context,
        define_entry_list(context.locale, has_only_date_filters),
        query,
        search=None if is_number_search else query.search,
        conditions=[HAS_NUMBER] if is_number_search else [],
        parameters={"number": int(match["number"]) if match else 0, **bind_page_range(query)},
    )


async def get_entry(context: CompanyContext, entry_id: uuid.UUID) -> dict[str, Any]:
    parameters = {"company_id": context.company.id, "entry_id": entry_id}
    connection = await context.session.connection()
    result = await connection.execute(select_entry_lines(context.locale), parameters)
    rows = result.mappings().all()
    if not rows:
        raise NotFoundError("journal_entry", entry_id)
    return {**rows[0], "lines": rows}
