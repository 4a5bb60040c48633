"""Records, corrects and voids receipts."""

import datetime
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pydantic_core import to_json
from sqlalchemy import text

from liwan.contracts.models import Contract
from liwan.core.bulk import discard_plans_before_bulk_write
from liwan.core.context import CompanyContext
from liwan.core.counters import INCREMENT_COUNTER
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.models import get_current_time
from liwan.core.records import apply_changes, check_version, get_changed_values, get_record
from liwan.rent.deposits import lock_successors, plan_deposit_moves
from liwan.rent.history import load_history
from liwan.rent.leases import lock_contract, lock_referenced_leases, synchronize_leases
from liwan.rent.models import PaymentMethod, Receipt, ReceiptPurpose
from liwan.rent.periods import check_event_dates
from liwan.rent.schemas import ReceiptUpdate

# Follows a WITH query `changed`, the receipts to add (`sign` 1) or to subtract (`sign` -1).
UPDATE_COLLECTIONS_SQL = """
    INSERT INTO monthly_collections AS stored (company_id, month, amount)
    SELECT :company_id, date_trunc('month', date::timestamp), :sign * sum(amount) FROM changed
    WHERE purpose = 'rent' AND payment_method <> 'opening'
    GROUP BY 2 ORDER BY 2
    ON CONFLICT (company_id, month) DO UPDATE SET amount = stored.amount + excluded.amount
"""
INSERT_RECEIPTS = text(f"""
    WITH counter AS ({INCREMENT_COUNTER.text}), changed AS (
        INSERT INTO receipts (
            company_id, created_at, number, id, contract_id, date, amount, payment_method, purpose,
            cheque_id, bank_account_id, account_id, reference, notes
        )
        SELECT :company_id, :created_at, last_number - :count + ordinality, id, contract_id, date,
            amount, payment_method, purpose, cheque_id, bank_account_id, account_id, reference,
            notes
        FROM counter, json_populate_recordset(NULL::receipts, CAST(:rows AS json)) WITH ORDINALITY
        RETURNING date, amount, payment_method, purpose
    )
    {UPDATE_COLLECTIONS_SQL}
""").bindparams(name="receipt", sign=1)
SUBTRACT_FROM_COLLECTIONS = text(f"""
    WITH changed AS (SELECT * FROM receipts WHERE company_id = :company_id AND id = :receipt_id)
    {UPDATE_COLLECTIONS_SQL}
""").bindparams(sign=-1)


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
    receipt_ids = [uuid.uuid4() for _ in receipts]
    rows = [
        {"id": receipt_id, **vars(receipt)}
        for receipt_id, receipt in zip(receipt_ids, receipts, strict=True)
    ]
    parameters = {
        "company_id": context.company.id,
        "created_at": get_current_time(),
        "count": len(rows),
        "rows": to_json(rows).decode(),
    }
    await discard_plans_before_bulk_write(context, len(rows))
    await context.session.execute(INSERT_RECEIPTS, parameters)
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
    await context.session.execute(
        SUBTRACT_FROM_COLLECTIONS, {"company_id": context.company.id, "receipt_id": receipt.id}
    )
    if receipt.purpose == "deposit":
        contracts = await plan_deposit_moves(context, contracts)
    await synchronize_leases(context, contracts)
    return receipt
