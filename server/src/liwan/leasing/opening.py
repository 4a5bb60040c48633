"""The opening receipts of imported leases."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select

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
    """Date paid rent before the ledger's start if it was due by then, so that it is not owed."""
    cutoff_dates = await list_cutoff_dates(context)
    charged_amounts = await sum_charges_through(context, contracts, cutoff_dates)
    receipts = [
        receipt
        for contract, balance in zip(contracts, balances, strict=True)
        for receipt in build_receipts(contract, balance, charged_amounts.get(contract.id, {}))
    ]
    await insert_receipts(context, receipts)


async def list_cutoff_dates(context: CompanyContext) -> list[date]:
    """List the day before the ledger's start, or before each usual start of a future ledger."""
    periods = await load_ledger_periods(context)
    if periods.ledger_start_date:
        start_dates = {min(periods.ledger_start_date, context.today)}
    else:
        start_dates = {periods.get_fiscal_year_start(context.today), context.today.replace(day=1)}
    return sorted(start_date - timedelta(days=1) for start_date in start_dates)


async def sum_charges_through(
    context: CompanyContext, contracts: Sequence[Contract], cutoff_dates: Sequence[date]
) -> dict[uuid.UUID, dict[date, Decimal]]:
    """Sum, for each contract, the charges with VAT that are due through each of `cutoff_dates`."""
    total = func.sum(Charge.amount + Charge.vat_amount)
    totals = [func.coalesce(total.filter(Charge.due_date <= day), 0) for day in cutoff_dates]
    rows = await context.session.execute(
        select(Charge.contract_id, *totals)
        .filter_by(company_id=context.company.id)
        .where(Charge.contract_id == any_(literal([c.id for c in contracts], ARRAY(Uuid))))
        .group_by(Charge.contract_id)
    )
    return {
        contract_id: dict(zip(cutoff_dates, amounts, strict=True)) for contract_id, *amounts in rows
    }


def build_receipts(
    contract: Contract, balance: OpeningBalance, charged_amounts: dict[date, Decimal]
) -> list[NewReceipt]:
    """`charged_amounts` holds the running total of the charges by cutoff date, earliest first."""
    if (balance.rent_paid or balance.deposit_held) and not contract.is_lease:
        raise ValueError(f"contract {contract.id} has an opening balance but no unit")
    parts: list[tuple[ReceiptPurpose, date, Decimal]] = []
    undated_rent = balance.rent_paid
    for cutoff_date, charged_amount in charged_amounts.items():
        later_rent = max(balance.rent_paid - charged_amount, ZERO)
        parts.append(("rent", cutoff_date, undated_rent - later_rent))
        undated_rent = later_rent
    parts.append(("rent", balance.date, undated_rent))
    parts.append(("deposit", contract.start_date, balance.deposit_held))
    return [
        NewReceipt(
            contract_id=contract.id,
            date=min(receipt_date, balance.date),
            amount=amount,
            payment_method="opening",
            purpose=purpose,
        )
        for purpose, receipt_date, amount in parts
        if amount
    ]
