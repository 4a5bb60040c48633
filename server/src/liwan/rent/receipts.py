"""Records, corrects and voids receipts."""

import datetime
import uuid
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import text

from liwan.contracts.models import Contract
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.models import get_current_time
from liwan.core.records import apply_changes, check_version, get_changed_values, get_record
from liwan.rent.deposits import lock_successors, plan_deposit_moves
from liwan.rent.history import load_history
from liwan.rent.leases import lock_contract, lock_referenced_leases, synchronize_leases
from liwan.rent.models import PaymentMethod, Receipt, ReceiptPurpose
from liwan.rent.periods import check_event_dates
from liwan.rent.schemas import ReceiptUpdate

ADD_TO_COLLECTION = text("""
    INSERT INTO monthly_collections AS stored (company_id, month, amount)
    VALUES (:company_id, :month, :amount)
    ON CONFLICT (company_id, month) DO UPDATE SET amount = stored.amount + excluded.amount
""")


@dataclass(frozen=True, kw_only=True)
class NewReceipt:
    contract_id: uuid.UUID
    date: datetime.date
    amount: Decimal
    payment_method: PaymentMethod
    purpose: ReceiptPurpose = "rent"
    cheque_id: uuid.UUID | None = None
    bank_account_id: uuid.UUID | None = None
    account_id: uuid.UUID | None = None
    reference: str | None = None
    notes: str | None = None


async def record_receipts(
    context: CompanyContext, receipts: Sequence[NewReceipt]
) -> list[uuid.UUID]:
    """Number, store and post `receipts`, and return their ids in the same order."""
    if not receipts:
        return []
    leases = await lock_referenced_leases(context, {receipt.contract_id for receipt in receipts})
    return await record_receipts_of_locked_leases(context, list(leases.values()), receipts)


async def record_receipts_of_locked_leases(
    context: CompanyContext, leases: Sequence[Contract], receipts: Sequence[NewReceipt]
) -> list[uuid.UUID]:
    deposit_lease_ids = {r.contract_id for r in receipts if r.purpose == "deposit"}
    await lock_successors(context, deposit_lease_ids)
    receipt_ids = await insert_receipts(context, receipts)
    if deposit_lease_ids:
        leases = await plan_deposit_moves(context, leases)
    await synchronize_leases(context, leases, max(receipt.date for receipt in receipts))
    return receipt_ids


async def insert_receipts(
    context: CompanyContext, receipts: Sequence[NewReceipt]
) -> list[uuid.UUID]:
    """Store `receipts`. The caller holds the locks of their leases and synchronizes them."""
    await check_event_dates(context, [r.date for r in receipts if r.payment_method != "opening"])
    numbers = await allocate_numbers(context, "receipt", len(receipts))
    receipt_ids = [uuid.uuid4() for _ in receipts]
    rows = [
        {"id": receipt_id, "number": number, **vars(receipt)}
        for receipt_id, number, receipt in zip(receipt_ids, numbers, receipts, strict=True)
    ]
    await insert_rows(context, Receipt, rows)
    await add_to_collections(context, receipts, sign=1)
    return receipt_ids


async def update_receipt(
    context: CompanyContext, receipt_id: uuid.UUID, body: ReceiptUpdate
) -> None:
    receipt = await get_record(context, Receipt, receipt_id, for_update=True)
    check_version(receipt, body.version)
    if receipt.voided_at:
        raise InvalidTransitionError("receipt", "voided", "edit")
    changes = get_changed_values(receipt, body)
    if receipt.cheque_id and "reference" in changes:
        raise InvalidFieldError(
            "reference", "immutable", f"reference is the number of cheque {receipt.cheque_id}"
        )
    apply_changes(receipt, changes)


async def void_receipt(
    context: CompanyContext, receipt_id: uuid.UUID, reason: str | None
) -> Receipt:
    receipt = await get_record(context, Receipt, receipt_id)
    contracts = [await lock_contract(context, receipt.contract_id)]
    await context.session.refresh(receipt, with_for_update={"key_share": True})
    if receipt.voided_at:
        raise InvalidTransitionError("receipt", "voided", "void")
    if receipt.payment_method == "cheque" and not context.is_owner_or_admin:
        raise ApiError("permission_denied", "only an owner or admin voids a cheque's receipt")
    if receipt.purpose == "deposit":
        history = await load_history(context, contracts[0])
        if history.calculate_lowest_deposit(receipt.date, context.today) < receipt.amount:
            raise ApiError(
                "invalid_transition",
                f"the deposit of receipt {receipt.id} was applied or moved",
                params={"entity": "receipt", "reason": "deposit_released"},
            )

    receipt.voided_at = get_current_time()
    receipt.void_reason = reason
    await add_to_collections(context, [receipt], sign=-1)
    if receipt.purpose == "deposit":
        contracts = await plan_deposit_moves(context, contracts)
    await synchronize_leases(context, contracts)
    return receipt


async def add_to_collections(
    context: CompanyContext, receipts: Iterable[NewReceipt | Receipt], *, sign: int
) -> None:
    amounts_by_month: dict[datetime.date, Decimal] = defaultdict(Decimal)
    for receipt in receipts:
        if receipt.purpose == "rent" and receipt.payment_method != "opening":
            amounts_by_month[receipt.date.replace(day=1)] += sign * receipt.amount
    for month, amount in sorted(amounts_by_month.items()):
        await context.session.execute(
            ADD_TO_COLLECTION, {"company_id": context.company.id, "month": month, "amount": amount}
        )
