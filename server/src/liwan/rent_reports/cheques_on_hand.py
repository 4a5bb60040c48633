"""The pending cheques of one direction, by due date."""

from itertools import groupby
from typing import Any

from sqlalchemy import func

from liwan.cheques import labels as cheque_labels
from liwan.cheques import queries
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import ChequeQuery
from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.money import ZERO
from liwan.core.paging import RowPage, fetch_rows
from liwan.documents.reports import Report
from liwan.documents.tables import Cell, Column, Row, TableDocument
from liwan.documents.translations import AS_OF, PERIOD_END, PERIOD_START, TOTAL
from liwan.rent_reports import labels
from liwan.rent_reports.schemas import ChequesOnHandQuery


def build_cheque_query(query: ChequesOnHandQuery) -> ChequeQuery:
    return ChequeQuery(
        status="pending",
        direction=query.direction,
        due_from=query.date_from,
        due_to=query.date_to,
        limit=query.limit,
        cursor=query.cursor,
    )


async def list_cheques_on_hand(context: CompanyContext, query: ChequesOnHandQuery) -> RowPage:
    return await queries.list_cheques(context, build_cheque_query(query))


async def count_rows(context: CompanyContext, query: ChequesOnHandQuery) -> int:
    cheques = await queries.select_cheques(context, build_cheque_query(query))
    return await context.session.scalar(cheques.with_only_columns(func.count(Cheque.id))) or 0


def build_cheque_row(locale: Locale, cheque: dict[str, Any]) -> Row:
    names = ("due_date", "number", "bank", "party_name", "building_name", "unit_code")
    purpose = cheque_labels.PURPOSES[cheque["purpose"]].translate(locale)
    return Row([*(cheque[name] for name in names), purpose, cheque["amount"]])


def list_total_cells(label: str, cheques: list[dict[str, Any]]) -> list[Cell]:
    amount = sum((cheque["amount"] for cheque in cheques), ZERO)
    return [None, None, None, label, None, None, None, amount]


async def build_document(context: CompanyContext, query: ChequesOnHandQuery) -> TableDocument:
    statement = await queries.select_cheques(context, build_cheque_query(query))
    statement = statement.add_columns(*queries.LEASE_LABELS).order_by(*queries.LIST_ORDER)
    cheques = await fetch_rows(context.session, statement)

    locale = context.locale
    rows = []
    for _, group in groupby(cheques, lambda cheque: cheque["due_date"].replace(day=1)):
        month_cheques = list(group)
        rows += [build_cheque_row(locale, cheque) for cheque in month_cheques]
        rows.append(
            Row(list_total_cells(labels.MONTH_TOTAL.translate(locale), month_cheques), "subtotal")
        )
    details = [
        (AS_OF, context.today),
        (PERIOD_START, query.date_from),
        (PERIOD_END, query.date_to),
        (cheque_labels.CHEQUE_COUNT, len(cheques)),
    ]
    return TableDocument(
        title=labels.CHEQUES_ON_HAND[query.direction].translate(locale),
        file_stem=f"cheques-on-hand_{context.today}",
        details=[(label.translate(locale), v) for label, v in details if v is not None],
        columns=[
            Column(cheque_labels.DUE_DATE.translate(locale), "date", width=17),
            Column(cheque_labels.CHEQUE_NUMBER.translate(locale), "code", width=14),
            Column(cheque_labels.BANK.translate(locale), width=24),
            Column(cheque_labels.PARTY_ROLES[query.direction].translate(locale)),
            Column(labels.BUILDING.translate(locale), width=24),
            Column(labels.UNIT.translate(locale), "code"),
            Column(cheque_labels.PURPOSE.translate(locale), width=12),
            Column(cheque_labels.AMOUNT.translate(locale), "amount"),
        ],
        rows=[*rows, Row(list_total_cells(TOTAL.translate(locale), cheques), "total")],
        is_landscape=True,
    )


CHEQUES_ON_HAND = Report(
    "cheques_on_hand", "cheques", ChequesOnHandQuery, build_document, count_rows
)
