"""Clears cheques, and records the receipt, the refund or the entry that each one makes."""

import uuid
from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import bindparam, func, select

from liwan.bank_accounts.models import BankAccount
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
SELECT_BANK_ACCOUNTS = select(BankAccount.id, BankAccount.account_id).where(
    BankAccount.company_id == bindparam("company_id")
)


async def clear_cheques(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID], body: TransitionInput
) -> list[Cheque]:
    clearing_date = body.date or context.today
    # Leases are locked before their cheques everywhere.
    contracts = await lock_cheque_contracts(context, cheque_ids)
    cheques = await lock_cheques(context, cheque_ids)
    validate_transition(context, cheques, "cleared", clearing_date)
    for cheque in cheques:
        if cheque.contract_id and cheque.contract_id not in contracts:
            # Another request deposited the cheque between the two locks.
            raise build_transition_error(cheque, "cleared")

    for cheque in cheques:
        cheque.status = "cleared"
        cheque.clearing_date = clearing_date
        cheque.bank_account_id = body.bank_account_id or cheque.bank_account_id
    await context.session.flush()
    leases = {contract.id: contract for contract in contracts.values() if contract.is_lease}
    await record_payments(context, cheques, leases, clearing_date)
    return cheques


async def lock_cheque_contracts(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID]
) -> dict[uuid.UUID, Contract]:
    parameters = {"company_id": context.company.id, "cheque_ids": list(cheque_ids)}
    contracts = await context.session.scalars(LOCK_CHEQUE_CONTRACTS, parameters)
    return {contract.id: contract for contract in contracts}


async def record_payments(
    context: CompanyContext,
    cheques: list[Cheque],
    leases: dict[uuid.UUID, Contract],
    clearing_date: date,
) -> None:
    account_ids = await load_ledger_account_ids(context)
    receipts, refunds, other_ids = [], [], []
    for cheque in cheques:
        payment: dict[str, Any] = {
            "contract_id": cheque.contract_id,
            "date": clearing_date,
            "amount": cheque.amount,
            "payment_method": "cheque",
            "cheque_id": cheque.id,
            "bank_account_id": cheque.bank_account_id,
            "account_id": account_ids.get(cheque.bank_account_id),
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


async def load_ledger_account_ids(
    context: CompanyContext,
) -> dict[uuid.UUID | None, uuid.UUID | None]:
    """Map each bank account's id to the id of its ledger account."""
    rows = await context.session.execute(SELECT_BANK_ACCOUNTS, {"company_id": context.company.id})
    return {row.id: row.account_id for row in rows}
