"""Clears cheques, and records the receipt, the refund or the entry that each one makes."""

import uuid
from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import select

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.entries import post_cheque_entries
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import TransitionInput
from liwan.cheques.transitions import load_cheques, validate_transition
from liwan.core.context import CompanyContext
from liwan.ledger.periods import check_period_open
from liwan.rent.leases import lock_contracts
from liwan.rent.receipts import NewReceipt, record_receipts
from liwan.rent.settlements import NewRefund, record_refunds

REFUND_PURPOSES = ("rent", "deposit")


async def clear_cheques(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID], body: TransitionInput
) -> list[Cheque]:
    clearing_date = body.date or context.today
    # Leases are locked before their cheques everywhere. A deposited cheque's contract is fixed,
    # so this first read, without a lock, finds the right ones.
    cheques = await load_cheques(context, cheque_ids)
    validate_transition(context, cheques, "cleared", clearing_date)
    contracts = await lock_contracts(context, {c.contract_id for c in cheques if c.contract_id})
    cheques = await load_cheques(context, cheque_ids, for_update=True)
    validate_transition(context, cheques, "cleared", clearing_date)

    for cheque in cheques:
        cheque.status = "cleared"
        cheque.clearing_date = clearing_date
        cheque.bank_account_id = body.bank_account_id or cheque.bank_account_id
    await context.session.flush()
    lease_ids = {contract.id for contract in contracts.values() if contract.is_lease}
    await record_payments(context, cheques, lease_ids, clearing_date)
    return cheques


async def record_payments(
    context: CompanyContext, cheques: list[Cheque], lease_ids: set[uuid.UUID], clearing_date: date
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
        if cheque.contract_id in lease_ids and cheque.direction == "in":
            payment["purpose"] = "deposit" if cheque.purpose == "deposit" else "rent"
            receipts.append(NewReceipt(**payment, reference=cheque.number))
        elif cheque.contract_id in lease_ids and cheque.purpose in REFUND_PURPOSES:
            refunds.append(NewRefund(**payment))
        else:
            other_ids.append(cheque.id)

    await record_receipts(context, receipts)
    await record_refunds(context, refunds)
    if other_ids:
        await post_cheque_entries(context, other_ids)
        # After the posting, which takes the ledger's lock, the lock date cannot change.
        await check_period_open(context, clearing_date)


async def load_ledger_account_ids(
    context: CompanyContext,
) -> dict[uuid.UUID | None, uuid.UUID | None]:
    """Map each bank account's id to the id of its ledger account."""
    rows = await context.session.execute(
        select(BankAccount.id, BankAccount.account_id).filter_by(company_id=context.company.id)
    )
    return {row.id: row.account_id for row in rows}
