"""The automatic entries that a lease must have on a given day. Nothing here reads or writes."""

import uuid
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from typing import Literal

from liwan.contracts.models import Contract
from liwan.core.counters import format_record_number
from liwan.core.money import ZERO
from liwan.ledger import chart
from liwan.ledger.automatic import AutomaticEntry, AutomaticLine
from liwan.rent.history import EventKind, LeaseEvent, LeaseHistory
from liwan.rent.schedule import calculate_earned_rent, list_earning_dates

# "money" is the cash or bank account of the event's payment method.
RuleAccount = chart.SystemCode | Literal["money"]


@dataclass(frozen=True)
class PostingRule:
    debit_account: RuleAccount
    credit_account: RuleAccount
    memo: str
    memo_ar: str


# "deposit_moved_in" has no rule, because the entry of the move out covers both leases.
RULES: dict[EventKind, PostingRule] = {
    "rent": PostingRule(chart.TENANT_RECEIVABLES, chart.UNEARNED_RENT, "Rent due", "إيجار مستحق"),
    "adjustment": PostingRule(
        chart.TENANT_RECEIVABLES, chart.UNEARNED_RENT, "Termination adjustment", "تسوية الفسخ"
    ),
    "fee": PostingRule(chart.TENANT_RECEIVABLES, chart.FEE_INCOME, "Fee", "رسوم"),
    "rent_receipt": PostingRule("money", chart.TENANT_RECEIVABLES, "Rent received", "قبض إيجار"),
    "deposit_receipt": PostingRule("money", chart.TENANT_DEPOSITS, "Deposit received", "قبض تأمين"),
    "deposit_applied": PostingRule(
        chart.TENANT_DEPOSITS, chart.TENANT_RECEIVABLES, "Deposit applied", "تسوية التأمين"
    ),
    "deposit_moved_out": PostingRule(
        chart.TENANT_DEPOSITS,
        chart.TENANT_DEPOSITS,
        "Deposit moved to the renewal",
        "نقل التأمين إلى عقد التجديد",
    ),
    "refund": PostingRule(chart.TENANT_RECEIVABLES, "money", "Credit refunded", "ردّ رصيد دائن"),
    "write_off": PostingRule(
        chart.BAD_DEBTS, chart.TENANT_RECEIVABLES, "Debt written off", "شطب دين"
    ),
    "write_off_reversal": PostingRule(
        chart.TENANT_RECEIVABLES, chart.BAD_DEBTS, "Write-off reversed", "عكس شطب دين"
    ),
}


def build_lease_entries(history: LeaseHistory, today: date) -> list[AutomaticEntry]:
    """Build an entry for each event and each earning date through `today`."""
    lease = history.contract
    events = [event for event in history.events if event.kind in RULES and event.date <= today]
    entries = [build_event_entry(lease, event) for event in events]

    earned_amount = ZERO
    for earning_date in list_lease_earning_dates(lease):
        if earning_date > today:
            break
        total = calculate_earned_rent(lease.amount, lease.start_date, lease.end_date, earning_date)
        entries.append(build_earning_entry(lease, earning_date, total - earned_amount))
        earned_amount = total
    return entries


def find_next_entry_date(history: LeaseHistory, today: date) -> date | None:
    dates = [*(e.date for e in history.events), *list_lease_earning_dates(history.contract)]
    return min((entry_date for entry_date in dates if entry_date > today), default=None)


def list_lease_earning_dates(lease: Contract) -> tuple[date, ...]:
    if lease.status == "draft" or not lease.is_lease:
        return ()
    return list_earning_dates(lease.start_date, lease.last_charged_date)


def build_line(
    lease: Contract,
    account: chart.SystemCode | uuid.UUID,
    debit: Decimal,
    *,
    is_cash: bool = False,
) -> AutomaticLine:
    """Build a line of the lease. A negative `debit` is a credit."""
    return AutomaticLine(
        account,
        debit,
        party_id=lease.tenant_party_id,
        building_id=lease.building_id,
        subledger_id=lease.id,
        is_cash=is_cash,
    )


def build_event_line(
    lease: Contract, event: LeaseEvent, account: RuleAccount, debit: Decimal
) -> AutomaticLine:
    if account != "money":
        return build_line(lease, account, debit)
    standard_account = chart.CASH if event.payment_method == "cash" else chart.BANK
    return build_line(lease, event.account_id or standard_account, debit, is_cash=True)


def build_event_entry(lease: Contract, event: LeaseEvent) -> AutomaticEntry:
    rule = RULES[event.kind]
    credit_line = build_event_line(lease, event, rule.credit_account, -event.amount)
    if event.other_contract_id:
        # A renewal keeps the tenant and the unit, so only the lease differs.
        credit_line = replace(credit_line, subledger_id=event.other_contract_id)
    lines = [build_event_line(lease, event, rule.debit_account, event.total_amount), credit_line]
    if event.vat_amount:
        lines.append(build_line(lease, chart.OUTPUT_VAT, -event.vat_amount))

    numbers = [format_record_number("receipt", event.number)] if event.number else []
    numbers.append(format_record_number("contract", lease.number))
    return AutomaticEntry(
        source_key=f"{event.kind}:{event.id}",
        source_type="receipt" if event.number else "contract",
        source_id=event.id if event.number else lease.id,
        date=event.date,
        memo=" · ".join([rule.memo, *numbers]),
        memo_ar="، ".join([rule.memo_ar, *numbers]),
        lines=lines,
        group_id=lease.id,
        is_opening=event.payment_method == "opening",
    )


def build_earning_entry(lease: Contract, earning_date: date, amount: Decimal) -> AutomaticEntry:
    number = format_record_number("contract", lease.number)
    return AutomaticEntry(
        source_key=f"earning:{lease.id}:{earning_date:%Y-%m}",
        source_type="contract",
        source_id=lease.id,
        date=earning_date,
        memo=f"Rent earned · {number}",
        memo_ar=f"إيراد الإيجار، {number}",
        lines=[
            build_line(lease, chart.UNEARNED_RENT, amount),
            build_line(lease, chart.RENT_INCOME, -amount),
        ],
        group_id=lease.id,
    )
