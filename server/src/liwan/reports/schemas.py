import datetime
import uuid

from pydantic import Field

from liwan.core.money import Amount
from liwan.core.paging import PageQuery
from liwan.core.schemas import CalendarDate, Schema
from liwan.documents.reports import ExportQuery
from liwan.ledger.models import AccountType
from liwan.ledger.schemas import AccountLedger


class PeriodQuery(ExportQuery):
    date_from: CalendarDate | None = Field(None, description="Default: the fiscal year's start.")
    date_to: CalendarDate | None = Field(None, description="Default: today.")


class AccountStatementQuery(PeriodQuery, PageQuery):
    account_id: uuid.UUID
    building_id: uuid.UUID | None = None


class IncomeStatementQuery(PeriodQuery):
    building_id: uuid.UUID | None = None


class BalanceSheetQuery(ExportQuery):
    date_to: CalendarDate | None = Field(None, description="Default: today.")


class TrialBalanceRow(Schema):
    """Debit balances are positive."""

    account_id: uuid.UUID | None = Field(description="Null for the result of earlier years.")
    code: str
    name: str
    type: AccountType
    opening_balance: Amount
    debit: Amount
    credit: Amount
    closing_balance: Amount


class TrialBalanceTotals(Schema):
    opening_debit: Amount
    opening_credit: Amount
    debit: Amount
    credit: Amount
    closing_debit: Amount
    closing_credit: Amount


class TrialBalance(Schema):
    date_from: datetime.date
    date_to: datetime.date
    rows: list[TrialBalanceRow]
    totals: TrialBalanceTotals


class AccountStatement(AccountLedger):
    date_from: datetime.date
    date_to: datetime.date


class StatementRow(Schema):
    account_id: uuid.UUID | None = Field(description="Null for a computed result.")
    code: str
    name: str
    amount: Amount


class StatementSection(Schema):
    """Amounts are positive on the normal side of the section's accounts."""

    rows: list[StatementRow]
    total: Amount


class IncomeStatement(Schema):
    date_from: datetime.date
    date_to: datetime.date
    income: StatementSection
    expenses: StatementSection
    net_income: Amount


class BalanceSheet(Schema):
    date_to: datetime.date
    fiscal_year_start: datetime.date
    assets: StatementSection
    liabilities: StatementSection
    equity: StatementSection
    total_liabilities_and_equity: Amount
