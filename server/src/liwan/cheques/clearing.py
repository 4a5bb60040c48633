"""Clears cheques, and records the receipt, the refund or the entry that each one makes."""

import uuid
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import func, select, text

from liwan.cheques.entries import post_cheque_entries
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import TransitionInput
from liwan.cheques.transitions import (
    IS_REQUESTED_CHEQUE,
    build_transition_error,
    lock_cheques,
    validate_transition,
)
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.ledger.periods import check_period_open
from liwan.rent.leases import select_locked_contracts
from liwan.rent.receipts import NewReceipt, record_receipts_of_locked_leases
from liwan.rent.settlements import NewRefund, record_refunds

REFUND_PURPOSES = ("rent", "deposit")

# A deposited cheque's contract is fixed, so it can be read before the cheque is locked.
DEPOSITED_CONTRACT_IDS = select(Cheque.contract_id).where(
    IS_REQUESTED_CHEQUE, Cheque.status == "deposited"
)
LOCK_CHEQUE_CONTRACTS = select_locked_contracts(
    func.array(DEPOSITED_CONTRACT_IDS.scalar_subquery())
)
# Returns the cheques in the order of `cheque_ids`, which numbers their receipts.
MARK_CLEARED = text("""
    WITH cleared AS (
        UPDATE cheques SET status = 'cleared', clearing_date = :clearing_date,
            bank_account_id = coalesce(:bank_account_id, bank_account_id), version = version + 1
        FROM unnest((SELECT CAST(:cheque_ids AS uuid[]))) WITH ORDINALITY AS requested (id)
        WHERE company_id = :company_id AND cheques.id = requested.id
        RETURNING cheques.*, ordinality
    )
    SELECT id, contract_id, direction, purpose, number, amount, bank_account_id, (
        SELECT account_id FROM bank_accounts
        WHERE company_id = cleared.company_id AND id = cleared.bank_account_id
    ) AS bank_ledger_account_id
    FROM cleared ORDER BY ordinality
""")


async def clear_cheques(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID], body: TransitionInput
) -> Decimal:
    """Clear the cheques, and return the sum of their amounts."""
    clearing_date = body.date or context.today
    # Leases are locked before their cheques everywhere.
    contracts = await lock_cheque_contracts(context, cheque_ids)
    cheques = await lock_cheques(context, cheque_ids)
    validate_transition(context, cheques, "cleared", clearing_date)
    for cheque in cheques:
        if cheque.contract_id and cheque.contract_id not in contracts:
            # Another request deposited the cheque between the two locks.
            raise build_transition_error(cheque, "cleared")

    parameters = {
        "company_id": context.company.id,
        "cheque_ids": list(cheque_ids),
        "clearing_date": clearing_date,
        "bank_account_id": body.bank_account_id,
    }
    cleared_rows = (await context.session.execute(MARK_CLEARED, parameters)).all()
    leases = {contract.id: contract for contract in contracts.values() if contract.is_lease}
    await record_payments(context, cleared_rows, leases, clearing_date)
    return sum((row.amount for row in cleared_rows), ZERO)


async def lock_cheque_contracts(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID]
) -> dict[uuid.UUID, Contract]:
    parameters = {"company_id": context.company.id, "cheque_ids": list(cheque_ids)}
    contracts = await context.session.scalars(LOCK_CHEQUE_CONTRACTS, parameters)
    return {contract.id: contract for contract in contracts}


async def record_payments(
    context: CompanyContext,
    cheques: Sequence[Any],
    leases: dict[uuid.UUID, Contract],
    clearing_date: date,
) -> None:
    """`cheques` are the rows of `MARK_CLEARED`."""
    receipts, refunds, other_ids = [], [], []
    for cheque in cheques:
        payment: dict[str, Any] = {
            "contract_id": cheque.contract_id,
            "date": clearing_date,
            "amount": cheque.amount,
            "payment_method": "cheque",
            "cheque_id": cheque.id,
            "bank_account_id": cheque.bank_account_id,
            "account_id": cheque.bank_ledger_account_id,
        }
        if cheque.contract_id in leases and cheque.direction == "in":
            payment["purpose"] = "deposit" if cheque.purpose == "deposit" else "rent"
            receipts.append(NewReceipt(**payment, reference=cheque.number))
        elif cheque.contract_id in leases and cheque.purpose in REFUND_PURPOSES:
            refunds.append(NewRefund(**payment))
        else:
            other_ids.append(cheque.id)

    if receipts:
        paid_lease_ids = {receipt.contract_id for receipt in receipts}
        paid_leases = [lease for lease in leases.values() if lease.id in paid_lease_ids]
        await record_receipts_of_locked_leases(context, paid_leases, receipts)
    await record_refunds(context, refunds)
    if other_ids:
        await post_cheque_entries(context, other_ids)
        # After the posting, which takes the ledger's lock, the lock date cannot change.
        await check_period_open(context, clearing_date)
