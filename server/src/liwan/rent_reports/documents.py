"""The tenant statement, the ageing and the rent roll as PDF and XLSX tables."""

from decimal import Decimal
from typing import Any

from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.core.countries import Locale
from liwan.core.money import ZERO
from liwan.core.records import get_record
from liwan.documents.formatting import Formatter
from liwan.documents.reports import Report
from liwan.documents.tables import Cell, Column, Row, TableDocument
from liwan.documents.translations import AS_OF, DATE, PERIOD_END, PERIOD_START, TOTAL
from liwan.properties.models import Building
from liwan.rent_reports import ageing, labels, rent_roll
from liwan.rent_reports.schemas import PortfolioQuery, StatementQuery
from liwan.rent_reports.statement import get_tenant_statement

RENT_ROLL_AMOUNTS = ("monthly_rent", "deposit_held", "balance")


def sum_column(rows: list[dict[str, Any]], name: str) -> Decimal:
    return sum((row[name] or ZERO for row in rows), ZERO)


async def describe_portfolio(
    context: CompanyContext, query: PortfolioQuery
) -> list[tuple[str, Cell]]:
    details: list[tuple[str, Cell]] = [
        (AS_OF.translate(context.locale), query.get_report_date(context.today))
    ]
    if query.building_id:
        building = await get_record(context, Building, query.building_id)
        details.append((labels.BUILDING.translate(context.locale), building.name))
    return details


def list_lease_columns(locale: Locale) -> list[Column]:
    return [
        Column(labels.BUILDING.translate(locale), width=22),
        Column(labels.UNIT.translate(locale), "code", width=9),
        Column(labels.TENANT.translate(locale), width=28),
        Column(labels.CONTRACT.translate(locale), "code"),
    ]


def list_lease_cells(locale: Locale, row: dict[str, Any]) -> list[Cell]:
    return [
        row["building_name"],
        row["unit_code"],
        row["tenant_name"] or labels.VACANT.translate(locale),
        row["contract_number"] and format_record_number("contract", row["contract_number"]),
    ]


async def build_ageing(context: CompanyContext, query: PortfolioQuery) -> TableDocument:
    leases = await ageing.list_all_ageing(context, query)
    locale = context.locale
    formatter = Formatter(context.company, locale, query.western_digits)
    amount_labels = [*(labels.BUCKETS[name] for name in ageing.BUCKETS), TOTAL]
    rows = [
        Row([*list_lease_cells(locale, lease), *(lease[n] or None for n in ageing.AMOUNT_NAMES)])
        for lease in leases
    ]
    totals = [sum_column(leases, name) for name in ageing.AMOUNT_NAMES]
    return TableDocument(
        title=labels.AGEING.translate(locale),
        file_stem=f"ageing_{query.get_report_date(context.today)}",
        details=await describe_portfolio(context, query),
        columns=[
            *list_lease_columns(locale),
            *(
                Column(formatter.convert_digits(label.translate(locale)), "amount")
                for label in amount_labels
            ),
        ],
        rows=[*rows, Row([TOTAL.translate(locale), None, None, None, *totals], "total")],
        is_landscape=True,
    )


async def build_rent_roll(context: CompanyContext, query: PortfolioQuery) -> TableDocument:
    units = await rent_roll.list_all_rent_roll(context, query)
    locale = context.locale
    names = ("start_date", "end_date", *RENT_ROLL_AMOUNTS)
    rows = [Row([*list_lease_cells(locale, u), *(u[name] for name in names)]) for u in units]
    totals = [sum_column(units, name) for name in RENT_ROLL_AMOUNTS]
    return TableDocument(
        title=labels.RENT_ROLL.translate(locale),
        file_stem=f"rent-roll_{query.get_report_date(context.today)}",
        details=[
            *await describe_portfolio(context, query),
            (labels.UNITS.translate(locale), len(units)),
            (labels.LEASED_UNITS.translate(locale), sum(bool(u["contract_id"]) for u in units)),
        ],
        columns=[
            *list_lease_columns(locale),
            Column(labels.START_DATE.translate(locale), "date"),
            Column(labels.END_DATE.translate(locale), "date"),
            Column(labels.MONTHLY_RENT.translate(locale), "amount"),
            Column(labels.DEPOSIT_HELD.translate(locale), "amount"),
            Column(labels.BALANCE.translate(locale), "amount"),
        ],
        rows=[*rows, Row([TOTAL.translate(locale), *[None] * 5, *totals], "total")],
        is_landscape=True,
    )


def build_statement_row(locale: Locale, line: dict[str, Any]) -> Row:
    payment_method = line["payment_method"]
    parts = [
        labels.EVENT_KINDS[line["kind"]].translate(locale),
        payment_method and labels.PAYMENT_METHODS[payment_method].translate(locale),
        line["description"],
    ]
    change = line["balance_change"]
    return Row(
        [
            line["date"],
            format_record_number("contract", line["contract_number"]),
            labels.DETAIL_SEPARATOR.translate(locale).join(filter(None, parts)),
            line["receipt_number"] and format_record_number("receipt", line["receipt_number"]),
            change if change > 0 else None,
            -change if change < 0 else None,
            line["balance"],
            line["deposit_change"] or None,
        ]
    )


async def build_statement(context: CompanyContext, query: StatementQuery) -> TableDocument:
    statement = await get_tenant_statement(context, query)
    locale = context.locale
    date_from, date_to = statement["date_from"], statement["date_to"]
    details = [
        (labels.TENANT, statement["tenant_name"]),
        (labels.BUILDING, statement["building_name"]),
        (labels.UNIT, statement["unit_code"]),
        (PERIOD_START, date_from),
        (PERIOD_END, date_to),
    ]
    opening_deposit = statement["deposit_held"] - sum_column(statement["rows"], "deposit_change")
    opening_cells = [None, None, None, statement["opening_balance"], opening_deposit]
    closing_cells = [statement[n] for n in ("debit", "credit", "closing_balance", "deposit_held")]
    opening_label = labels.OPENING_BALANCE.translate(locale)
    closing_label = labels.CLOSING_BALANCE.translate(locale)
    return TableDocument(
        title=labels.TENANT_STATEMENT.translate(locale),
        file_stem=f"tenant-statement_{date_to}",
        details=[(label.translate(locale), value) for label, value in details if value],
        columns=[
            Column(DATE.translate(locale), "date"),
            Column(labels.CONTRACT.translate(locale), "code"),
            Column(labels.DESCRIPTION.translate(locale), width=44),
            Column(labels.RECEIPT.translate(locale), "code", width=12),
            Column(labels.DEBIT.translate(locale), "amount"),
            Column(labels.CREDIT.translate(locale), "amount"),
            Column(labels.BALANCE.translate(locale), "amount"),
            Column(labels.DEPOSIT_CHANGE.translate(locale), "amount"),
        ],
        rows=[
            Row([date_from, None, opening_label, *opening_cells], "subtotal"),
            *(build_statement_row(locale, line) for line in statement["rows"]),
            Row([date_to, None, closing_label, None, *closing_cells], "total"),
        ],
        is_landscape=True,
    )


AGEING = Report("ageing", "payments", PortfolioQuery, build_ageing)
RENT_ROLL = Report("rent_roll", "payments", PortfolioQuery, build_rent_roll, rent_roll.count_units)
TENANT_STATEMENT = Report("tenant_statement", "payments", StatementQuery, build_statement)
