"""Balances from the stored totals, so that their cost does not grow with the lines."""

import uuid
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import cache

from sqlalchemy import ColumnElement, ScalarSelect, TextClause, case, func, or_, select, text

from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.ledger.models import RESULT_ACCOUNT_TYPES, Account, AccountTotal, AccountType

STORED_TOTALS = """
    SELECT account_id, debit, credit, line_count FROM account_totals
    WHERE period = part.period AND start_date >= part.start_date AND start_date < part.end_date
"""
# A building has no stored totals, so its lines are summed.
BUILDING_LINES = """
    SELECT account_id, debit, credit, 1 AS line_count FROM journal_lines
    WHERE building_id = :building_id
        AND entry_date >= part.start_date AND entry_date < part.end_date
"""

# The sums before a boundary have three parts: the earlier years, its year's earlier months and its
# month's earlier days. `end_date` is the day after the range. OFFSET 0 keeps each part one index
# range.
ACCOUNT_SUMS_TEMPLATE = """
    SELECT account.id, account.code, account.type,
        CASE WHEN :is_arabic THEN coalesce(name_ar, name) ELSE name END AS name,
        coalesce(earlier_years, 0), coalesce(start_debit, 0), coalesce(start_credit, 0),
        coalesce(end_debit, 0), coalesce(end_credit, 0),
        coalesce(end_count, 0) - coalesce(start_count, 0)
    FROM accounts account LEFT JOIN (
        SELECT account_id,
            sum(debit - credit) FILTER (WHERE boundary = 'fiscal_year') AS earlier_years,
            sum(debit) FILTER (WHERE boundary = 'start') AS start_debit,
            sum(credit) FILTER (WHERE boundary = 'start') AS start_credit,
            sum(line_count) FILTER (WHERE boundary = 'start') AS start_count,
            sum(debit) FILTER (WHERE boundary = 'end') AS end_debit,
            sum(credit) FILTER (WHERE boundary = 'end') AS end_credit,
            sum(line_count) FILTER (WHERE boundary = 'end') AS end_count
        FROM (
            VALUES ('fiscal_year', :fiscal_year_start), ('start', :start_date), ('end', :end_date)
        ) boundaries (boundary, day), LATERAL (
            SELECT date_trunc('year', day::timestamp)::date AS year_start,
                date_trunc('month', day::timestamp)::date AS month_start
        ) period_starts, LATERAL (
            VALUES ('year', date '-infinity', year_start), ('month', year_start, month_start),
                ('day', month_start, day)
        ) part (period, start_date, end_date), LATERAL (
            {totals} AND company_id = :company_id {total_filter} OFFSET 0
        ) total
        GROUP BY account_id
    ) sums ON sums.account_id = account.id
    WHERE account.company_id = :company_id {account_filter}
    ORDER BY account.sort_key
"""


@dataclass(frozen=True, slots=True)
class AccountActivity:
    """An account over a date range. Debit balances are positive."""

    account_id: uuid.UUID
    code: str
    # In the reader's language.
    name: str
    type: AccountType
    # For an income or expense account, its balance before the range's first fiscal year.
    earlier_years_balance: Decimal
    # Excludes `earlier_years_balance`.
    opening_balance: Decimal
    debit: Decimal
    credit: Decimal
    line_count: int

    @property
    def closing_balance(self) -> Decimal:
        return self.opening_balance + self.debit - self.credit


@cache
def select_account_sums(has_account: bool, has_building: bool) -> TextClause:
    return text(
        ACCOUNT_SUMS_TEMPLATE.format(
            totals=BUILDING_LINES if has_building else STORED_TOTALS,
            total_filter="AND account_id = :account_id" if has_account else "",
            account_filter="AND account.id = :account_id" if has_account else "",
        )
    )


async def list_account_activity(
    context: CompanyContext,
    date_from: date,
    date_to: date,
    *,
    fiscal_year_start: date,
    account_id: uuid.UUID | None = None,
    building_id: uuid.UUID | None = None,
) -> list[AccountActivity]:
    """Return every account, or the one with `account_id`, in the order of their codes."""
    parameters = {
        "company_id": context.company.id,
        "account_id": account_id,
        "building_id": building_id,
        "is_arabic": context.locale == "ar",
        "fiscal_year_start": fiscal_year_start,
        "start_date": date_from,
        "end_date": date_to + timedelta(days=1),
    }
    statement = select_account_sums(account_id is not None, building_id is not None)
    rows = await context.session.execute(statement, parameters)
    return [build_activity(*row) for row in rows]


def build_activity(
    account_id: uuid.UUID,
    code: str,
    account_type: AccountType,
    name: str,
    earlier_years: Decimal,
    start_debit: Decimal,
    start_credit: Decimal,
    end_debit: Decimal,
    end_credit: Decimal,
    line_count: int,
) -> AccountActivity:
    earlier_years_balance = earlier_years if account_type in RESULT_ACCOUNT_TYPES else ZERO
    return AccountActivity(
        account_id=account_id,
        code=code,
        name=name,
        type=account_type,
        earlier_years_balance=earlier_years_balance,
        opening_balance=start_debit - start_credit - earlier_years_balance,
        debit=end_debit - start_debit,
        credit=end_credit - start_credit,
        line_count=line_count,
    )


def select_balance(
    day: ColumnElement[date],
    month_start: ColumnElement[date],
    fiscal_year_start: ColumnElement[date],
) -> ScalarSelect[Decimal]:
    """Select the balance of the outer query's account at the end of `day`."""
    first_date = case((Account.type.in_(RESULT_ACCOUNT_TYPES), fiscal_year_start), else_=date.min)
    return (
        select(func.coalesce(func.sum(AccountTotal.debit - AccountTotal.credit), 0))
        .where(
            AccountTotal.company_id == Account.company_id,
            AccountTotal.account_id == Account.id,
            or_(
                (AccountTotal.period == "month")
                & (AccountTotal.start_date >= first_date)
                & (AccountTotal.start_date < month_start),
                (AccountTotal.period == "day") & AccountTotal.start_date.between(month_start, day),
            ),
        )
        .scalar_subquery()
    )
