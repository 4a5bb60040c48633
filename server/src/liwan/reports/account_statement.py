import uuid
from dataclasses import asdict
from typing import Any

from sqlalchemy import ARRAY, Uuid, any_, literal, select

from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.core.money import ZERO
from liwan.documents.reports import Report
from liwan.documents.tables import Column, Row, TableDocument
from liwan.documents.translations import DATE
from liwan.ledger.account_ledger import (
    LedgerFilter,
    get_account_activity,
    get_ledger_page,
    list_ledger_rows,
)
from liwan.parties.models import Party
from liwan.reports import labels
from liwan.reports.ranges import describe_building, describe_range, resolve_range
from liwan.reports.schemas import AccountStatementQuery


async def resolve_filter(context: CompanyContext, query: AccountStatementQuery) -> LedgerFilter:
    period = await resolve_range(context, query.date_from, query.date_to)
    return LedgerFilter(query.account_id, period.date_from, period.date_to, query.building_id)


async def get_statement_page(
    context: CompanyContext, query: AccountStatementQuery
) -> dict[str, Any]:
    scope = await resolve_filter(context, query)
    return asdict(scope) | await get_ledger_page(context, scope, query)


async def count_rows(context: CompanyContext, query: AccountStatementQuery) -> int:
    account = await get_account_activity(context, await resolve_filter(context, query))
    return account.line_count


async def build_document(context: CompanyContext, query: AccountStatementQuery) -> TableDocument:
    scope = await resolve_filter(context, query)
    account = await get_account_activity(context, scope)
    lines = await list_ledger_rows(context, scope, account)
    # The figures come from the lines, so they add up even if an entry was posted in between.
    debit = sum((line["debit"] for line in lines), ZERO)
    credit = sum((line["credit"] for line in lines), ZERO)
    closing_balance = lines[-1]["balance"] if lines else account.opening_balance
    opening_balance = closing_balance - debit + credit

    party_names = await load_party_names(context, {line["party_id"] for line in lines} - {None})
    locale = context.locale
    opening_label = labels.OPENING_BALANCE.translate(locale)
    closing_label = labels.TOTAL_AND_CLOSING_BALANCE.translate(locale)
    return TableDocument(
        title=labels.ACCOUNT_STATEMENT.translate(locale),
        file_stem=f"account-statement_{account.code}_{scope.date_from}_{scope.date_to}",
        details=[
            (labels.CODE.translate(locale), account.code),
            (labels.ACCOUNT.translate(locale), account.name),
            *await describe_building(context, scope.building_id),
            *describe_range(locale, scope.date_from, scope.date_to),
            (labels.NEGATIVE_BALANCE.translate(locale), labels.CREDIT.translate(locale)),
        ],
        columns=[
            Column(DATE.translate(locale), "date"),
            Column(labels.ENTRY.translate(locale), "code", width=14),
            Column(labels.MEMO.translate(locale), width=36),
            Column(labels.DEBIT.translate(locale), "amount"),
            Column(labels.CREDIT.translate(locale), "amount"),
            Column(labels.BALANCE.translate(locale), "amount", width=18),
        ],
        rows=[
            Row([scope.date_from, None, opening_label, None, None, opening_balance], "subtotal"),
            *(build_line_row(line, party_names.get(line["party_id"])) for line in lines),
            Row([scope.date_to, None, closing_label, debit, credit, closing_balance], "total"),
        ],
    )


async def load_party_names(
    context: CompanyContext, party_ids: set[uuid.UUID]
) -> dict[uuid.UUID, str]:
    statement = select(Party.id, Party.name).where(
        Party.company_id == context.company.id,
        Party.id == any_(literal(list(party_ids), ARRAY(Uuid))),
    )
    return {party.id: party.name for party in await context.session.execute(statement)}


def build_line_row(line: dict[str, Any], party_name: str | None) -> Row:
    return Row(
        [
            line["date"],
            format_record_number("journal_entry", line["entry_number"]),
            " · ".join(filter(None, [line["memo"], party_name])),
            line["debit"] or None,
            line["credit"] or None,
            line["balance"],
        ]
    )


ACCOUNT_STATEMENT = Report(
    "account_statement", "accounting", AccountStatementQuery, build_document, count_rows
)
