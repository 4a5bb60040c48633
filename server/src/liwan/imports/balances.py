"""Plans an import of opening balances, as one entry on the day before the ledger starts."""

import uuid
from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import func, select

from liwan.core.context import CompanyContext
from liwan.core.money import ZERO, format_amount
from liwan.documents.translations import Text
from liwan.imports import fields
from liwan.imports.plans import Plan, build_preview_row
from liwan.imports.rows import Row, list_rows
from liwan.imports.schemas import ControlDifference, RowAction
from liwan.imports.tables import Table, build_file_error
from liwan.jobs.service import ProgressReporter
from liwan.ledger import chart
from liwan.ledger.entries import create_entry, load_lines
from liwan.ledger.models import Account, JournalEntry
from liwan.ledger.periods import load_ledger_periods
from liwan.ledger.schemas import MAX_LINE_COUNT, JournalEntryInput, JournalLineInput
from liwan.ledger.totals import list_account_activity
from liwan.rent.models import Receipt

OPENING_MEMO = Text("Imported opening balances", "أرصدة افتتاحية مستوردة")
CONTROL_CODE_BY_PURPOSE = {"rent": chart.TENANT_RECEIVABLES, "deposit": chart.TENANT_DEPOSITS}

# Debit balances are positive.
Balances = dict[uuid.UUID, Decimal]


def get_account_name(context: CompanyContext, account: Account) -> str:
    return account.name_ar if context.locale == "ar" and account.name_ar else account.name


async def plan_balances(context: CompanyContext, table: Table) -> Plan:
    # The entry is posted, which needs the edit action.
    context.check_permission("accounting", "edit")
    periods = await load_ledger_periods(context)
    if periods.ledger_start_date is None:
        table.errors.append(build_file_error("ledger_not_initialized"))
        return Plan()
    opening_date = periods.ledger_start_date - timedelta(days=1)
    stored_accounts = await context.session.scalars(
        select(Account).filter_by(company_id=context.company.id, is_archived=False)
    )
    accounts = {account.code: account for account in stored_accounts}
    lines = read_lines(list_rows(context, table), accounts)

    balances: Balances = defaultdict(Decimal)
    for _, account, balance in lines:
        # The leases make the balances of control accounts, against 3900.
        target = accounts[chart.OPENING_BALANCES] if account.is_control else account
        balances[target.id] += balance
    balances = {account_id: balance for account_id, balance in balances.items() if balance}
    stored_balances = await load_opening_entry(context, opening_date)
    check_balances(table, balances, stored_balances)
    if stored_balances is None and periods.get_open_date(opening_date) != opening_date:
        table.errors.append(build_file_error("opening_date_locked", date=opening_date.isoformat()))

    async def write(report_progress: ProgressReporter) -> None:
        entry_lines = [
            JournalLineInput(account_id=id, debit=max(balance, ZERO), credit=max(-balance, ZERO))
            for id, balance in balances.items()
        ]
        memo = OPENING_MEMO.translate(context.locale)
        body = JournalEntryInput(date=opening_date, memo=memo, lines=entry_lines, posted=True)
        await create_entry(context, body)

    action: RowAction = "create" if stored_balances is None else "existing"
    preview_rows = [
        build_preview_row(
            row.number, action, get_account_name(context, account), [account.code], amount=balance
        )
        for row, account, balance in lines
    ]
    file_balances = {account.code: balance for _, account, balance in lines}
    return Plan(
        preview_rows,
        {"journal_line": len(balances) if stored_balances is None else 0},
        write,
        await list_control_differences(context, opening_date, file_balances),
    )


def read_lines(rows: list[Row], accounts: dict[str, Account]) -> list[tuple[Row, Account, Decimal]]:
    lines = []
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        row.require(fields.ACCOUNT_CODE)
        code = row.read_identifier(fields.ACCOUNT_CODE)
        debit = row.read_amount(fields.DEBIT, allow_zero=True) or ZERO
        credit = row.read_amount(fields.CREDIT, allow_zero=True) or ZERO
        if debit and credit:
            row.add_error(fields.CREDIT, "both_sides")
        if code is None or debit == credit:
            continue
        if code not in accounts:
            row.add_error(fields.ACCOUNT_CODE, "account_not_found")
        elif (first_row_number := first_row_numbers.setdefault(code, row.number)) != row.number:
            row.add_error(fields.ACCOUNT_CODE, "duplicate_row", otherRowNumber=first_row_number)
        if row.is_valid:
            lines.append((row, accounts[code], debit - credit))
    return lines


def check_balances(table: Table, balances: Balances, stored_balances: Balances | None) -> None:
    if table.errors:
        return
    if difference := sum(balances.values(), ZERO):
        table.errors.append(
            build_file_error("unbalanced", difference=format_amount(abs(difference)))
        )
    elif len(balances) > MAX_LINE_COUNT:
        table.errors.append(build_file_error("too_many_accounts", maxLineCount=MAX_LINE_COUNT))
    elif stored_balances not in (None, balances):
        table.errors.append(build_file_error("opening_entry_exists"))


async def load_opening_entry(context: CompanyContext, opening_date: date) -> Balances | None:
    """Load the balances of an earlier import, unless its entry was reversed."""
    entries = select(JournalEntry).filter_by(company_id=context.company.id, posted=True)
    memos = [OPENING_MEMO.en, OPENING_MEMO.ar]
    for entry in await context.session.scalars(
        entries.filter_by(date=opening_date, reversed_entry_id=None).where(
            JournalEntry.memo.in_(memos)
        )
    ):
        if await context.session.scalar(entries.filter_by(reversed_entry_id=entry.id)) is None:
            lines = await load_lines(context, entry.id)
            return {line.account_id: line.debit - line.credit for line in lines}
    return None


async def list_control_differences(
    context: CompanyContext, opening_date: date, file_balances: dict[str, Decimal]
) -> list[ControlDifference]:
    """Compare the file with what the leases have posted against 3900."""
    activities = await list_account_activity(
        context, opening_date, opening_date, fiscal_year_start=opening_date
    )
    later_receipts = await context.session.execute(
        select(Receipt.purpose, func.sum(Receipt.amount))
        .filter_by(company_id=context.company.id, payment_method="opening", voided_at=None)
        .where(Receipt.date > opening_date)
        .group_by(Receipt.purpose)
    )
    credits: dict[str, Decimal] = {CONTROL_CODE_BY_PURPOSE[p]: total for p, total in later_receipts}

    differences = []
    for account in (activity for activity in activities if activity.code in chart.CONTROL_CODES):
        file_balance = file_balances.get(account.code, ZERO)
        lease_balance = account.closing_balance - credits.get(account.code, ZERO)
        if file_balance != lease_balance:
            differences.append(
                ControlDifference(
                    code=account.code,
                    name=account.name,
                    file_balance=file_balance,
                    lease_balance=lease_balance,
                    difference=file_balance - lease_balance,
                )
            )
    return differences
