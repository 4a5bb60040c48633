"""The opening receipts of imported leases."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import func, select

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.ledger.periods import load_ledger_periods
from liwan.rent.models import Charge, ReceiptPurpose
from liwan.rent.receipts import NewReceipt, insert_receipts


@dataclass(frozen=True)
class OpeningBalance:
    """What the tenant of an imported lease had paid by `date`."""

    date: date
    rent_paid: Decimal = ZERO
    deposit_held: Decimal = ZERO


async def insert_opening_receipts(
    context: CompanyContext, contracts: Sequence[Contract], balances: Sequence[OpeningBalance]
) -> None:
    """Date what belongs before the books on their eve, so that they do not open with it owed.

    Without books, the first of this month stands for their start.
    """
    periods = await load_ledger_periods(context)
    start_date = min(periods.ledger_start_date or context.today.replace(day=1), context.today)
    earlier_amounts = await sum_charges_before(context, contracts, start_date)
    receipts = [
        receipt
        for contract, balance in zip(contracts, balances, strict=True)
        for receipt in build_receipts(
            contract, balance, start_date, earlier_amounts.get(contract.id, ZERO)
        )
    ]
    await insert_receipts(context, receipts)


async def sum_charges_before(
    context: CompanyContext, contracts: Sequence[Contract], day: date
) -> dict[uuid.UUID, Decimal]:
    rows = await context.session.execute(
        select(Charge.contract_id, func.sum(Charge.amount + Charge.vat_amount).label("total"))
        .filter_by(company_id=context.company.id)
        .where(Charge.contract_id.in_([c.id for c in contracts]), Charge.due_date < day)
        .group_by(Charge.contract_id)
    )
    return {row.contract_id: row.total for row in rows}


def build_receipts(
    contract: Contract, balance: OpeningBalance, start_date: date, earlier_charged: Decimal
) -> list[NewReceipt]:
    if (balance.rent_paid or balance.deposit_held) and not contract.is_lease:
        raise ValueError(f"contract {contract.id} has an opening balance but no unit")
    eve_date = min(start_date - timedelta(days=1), balance.date)
    earlier_rent = min(balance.rent_paid, earlier_charged)
    deposit_date = eve_date if contract.start_date < start_date else balance.date
    parts: list[tuple[ReceiptPurpose, date, Decimal]] = [
        ("rent", eve_date, earlier_rent),
        ("rent", balance.date, balance.rent_paid - earlier_rent),
        ("deposit", deposit_date, balance.deposit_held),
    ]
    return [
        NewReceipt(
            contract_id=contract.id,
            date=day,
            amount=amount,
            payment_method="opening",
            purpose=purpose,
        )
        for purpose, day, amount in parts
        if amount
    ]
