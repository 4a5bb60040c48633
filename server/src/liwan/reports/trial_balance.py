from collections.abc import Iterable
from decimal import Decimal

from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.documents.reports import Report
from liwan.documents.tables import Column, Row, TableDocument
from liwan.documents.translations import TOTAL
from liwan.ledger.models import RESULT_ACCOUNT_TYPES, AccountType
from liwan.ledger.totals import list_account_activity
from liwan.reports import labels
from liwan.reports.ranges import describe_range, resolve_range
from liwan.reports.schemas import PeriodQuery, TrialBalance, TrialBalanceRow, TrialBalanceTotals
from liwan.reports.sections import DEBIT_ACCOUNT_TYPES

AMOUNT_LABELS = [
    labels.OPENING_DEBIT,
    labels.OPENING_CREDIT,
    labels.PERIOD_DEBIT,
    labels.PERIOD_CREDIT,
    labels.CLOSING_DEBIT,
    labels.CLOSING_CREDIT,
]


async def compute_trial_balance(context: CompanyContext, query: PeriodQuery) -> TrialBalance:
    period = await resolve_range(context, query.date_from, query.date_to)
    activities = await list_account_activity(
        context, period.date_from, period.date_to, fiscal_year_start=period.fiscal_year_start
    )
    # An income or expense account with an earlier year's balance shows that it opens at zero.
    rows = [
        TrialBalanceRow.model_validate(activity, by_alias=False, by_name=True)
        for activity in activities
        if activity.opening_balance or activity.line_count or activity.earlier_years_balance
    ]
    if earlier_result := sum((activity.earlier_years_balance for activity in activities), ZERO):
        result_row = TrialBalanceRow(
            account_id=None,
            code="",
            name=labels.EARLIER_YEARS_RESULT.translate(context.locale),
            type="equity",
            opening_balance=earlier_result,
            debit=ZERO,
            credit=ZERO,
            closing_balance=earlier_result,
        )
        indexes = (index for index, row in enumerate(rows) if row.type in RESULT_ACCOUNT_TYPES)
        rows.insert(next(indexes), result_row)

    totals = TrialBalanceTotals(
        opening_debit=sum_positive(row.opening_balance for row in rows),
        opening_credit=sum_positive(-row.opening_balance for row in rows),
        debit=sum_positive(row.debit for row in rows),
        credit=sum_positive(row.credit for row in rows),
        closing_debit=sum_positive(row.closing_balance for row in rows),
        closing_credit=sum_positive(-row.closing_balance for row in rows),
    )
    return TrialBalance(
        date_from=period.date_from, date_to=period.date_to, rows=rows, totals=totals
    )


def sum_positive(amounts: Iterable[Decimal]) -> Decimal:
    return sum((amount for amount in amounts if amount > 0), ZERO)


def split_balance(
    balance: Decimal, account_type: AccountType
) -> tuple[Decimal | None, Decimal | None]:
    """Return the debit cell and the credit cell. Zero stands on the account's normal side."""
    is_debit = balance > 0 if balance else account_type in DEBIT_ACCOUNT_TYPES
    return (balance, None) if is_debit else (None, abs(balance))


async def build_document(context: CompanyContext, query: PeriodQuery) -> TableDocument:
    report = await compute_trial_balance(context, query)
    locale = context.locale
    rows = [
        Row(
            [
                row.code,
                row.name,
                *split_balance(row.opening_balance, row.type),
                row.debit or None,
                row.credit or None,
                *split_balance(row.closing_balance, row.type),
            ]
        )
        for row in report.rows
    ]
    total_row = Row([None, TOTAL.translate(locale), *report.totals.model_dump().values()], "total")
    return TableDocument(
        title=labels.TRIAL_BALANCE.translate(locale),
        file_stem=f"trial-balance_{report.date_from}_{report.date_to}",
        details=describe_range(locale, report.date_from, report.date_to),
        columns=[
            Column(labels.CODE.translate(locale), "code"),
            Column(labels.ACCOUNT.translate(locale)),
            *(Column(label.translate(locale), "amount") for label in AMOUNT_LABELS),
        ],
        rows=[*rows, total_row],
        is_landscape=True,
    )


TRIAL_BALANCE = Report("trial_balance", "accounting", PeriodQuery, build_document)
