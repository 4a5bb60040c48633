"""Applies the deposit of an ended lease, then refunds a credit or writes off a debt."""

import datetime
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from liwan.contracts.models import Contract
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.rent.deposits import plan_deposit_moves
from liwan.rent.leases import lock_referenced_leases, synchronize_leases
from liwan.rent.models import PaymentMethod, SettlementItem
from liwan.rent.periods import check_event_dates


@dataclass(frozen=True, kw_only=True)
class NewRefund:
    contract_id: uuid.UUID
    date: datetime.date
    amount: Decimal
    payment_method: PaymentMethod
    cheque_id: uuid.UUID | None = None
    bank_account_id: uuid.UUID | None = None
    account_id: uuid.UUID | None = None


async def record_refunds(context: CompanyContext, refunds: Sequence[NewRefund]) -> None:
    if not refunds:
        return
    leases = await lock_referenced_leases(context, {refund.contract_id for refund in refunds})
    dates = [refund.date for refund in refunds]
    await check_event_dates(context, dates)
    await insert_refunds(context, refunds)
    await synchronize_leases(context, list(leases.values()), max(dates))


async def insert_refunds(context: CompanyContext, refunds: Sequence[NewRefund]) -> None:
    rows = [{"kind": "refund", **vars(refund)} for refund in refunds]
    await insert_rows(context, SettlementItem, rows)


async def record_settlement(
    context: CompanyContext,
    lease: Contract,
    *,
    date: datetime.date,
    deposit_amount: Decimal,
    write_off_amount: Decimal,
    refunds: Sequence[NewRefund],
) -> None:
    """Store and post the settlement of a locked `lease`."""
    await check_event_dates(context, [date])
    for kind, amount in (("deposit_applied", deposit_amount), ("write_off", write_off_amount)):
        if amount:
            row = {"contract_id": lease.id, "kind": kind, "date": date, "amount": amount}
            await insert_rows(context, SettlementItem, [row])
    await insert_refunds(context, refunds)
    await synchronize_leases(context, await plan_deposit_moves(context, [lease]), date)
