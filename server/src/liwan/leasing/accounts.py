"""The account of one lease: its figures, and its charges with their cheques."""

import uuid
from typing import Any

from sqlalchemy import select

from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.core.records import get_record, has_rows
from liwan.leasing.schemas import LeaseAccount
from liwan.rent.history import CHARGE_SIGNS, load_history
from liwan.rent.models import Receipt
from liwan.rent.queries import list_lease_charges

RECEIPT_KINDS = ("rent_receipt", "deposit_receipt")


async def list_lease_cheques(context: CompanyContext, contract: Contract) -> list[Cheque]:
    cheques = await context.session.scalars(
        select(Cheque)
        .filter_by(company_id=context.company.id, contract_id=contract.id)
        .order_by(Cheque.due_date, Cheque.created_at, Cheque.number)
    )
    return list(cheques)


def assign_cheques(charges: list[dict[str, Any]], cheques: list[Cheque]) -> list[Cheque]:
    """Add each rent cheque to the rent charge with the nearest due date, and return the others."""
    for charge in charges:
        charge["cheques"] = []
    rent_charges = [charge for charge in charges if charge["kind"] == "rent"]
    other_cheques = []
    for cheque in cheques:
        is_rent = cheque.direction == "in" and cheque.purpose == "rent"
        if not (is_rent and rent_charges) or cheque.status == "cancelled":
            other_cheques.append(cheque)
            continue
        due_date = cheque.charge_due_date or cheque.due_date
        ranks = [(abs(c["due_date"] - due_date), len(c["cheques"])) for c in rent_charges]
        rent_charges[ranks.index(min(ranks))]["cheques"].append(cheque)
    return other_cheques


async def get_lease_account(context: CompanyContext, contract_id: uuid.UUID) -> LeaseAccount:
    lease = await get_record(context, Contract, contract_id)
    history = await load_history(context, lease)
    charges = await list_lease_charges(context, lease)
    cheques = await list_lease_cheques(context, lease) if context.has_permission("cheques") else []
    other_cheques = assign_cheques(charges, cheques)

    today = context.today
    unpaid_amounts = history.list_unpaid_amounts()
    overdue_amount = sum((amount for event, amount in unpaid_amounts if event.date < today), ZERO)
    unpaid_amount = sum((amount for _, amount in unpaid_amounts), ZERO)
    deposit_received = history.sum_events({"deposit_receipt": 1, "deposit_moved_in": 1})
    has_ended = lease.has_ended(today)
    is_own_receipt = (Receipt.company_id == lease.company_id) & (Receipt.contract_id == lease.id)
    return LeaseAccount.model_validate(
        {
            "paid_amount": max(history.sum_events(CHARGE_SIGNS) - unpaid_amount, ZERO),
            "overdue_amount": overdue_amount,
            "not_yet_due_amount": unpaid_amount - overdue_amount,
            "balance": history.calculate_balance(today),
            "deposit_held": history.calculate_deposit_held(today),
            "deposit_due": ZERO
            if has_ended
            else max(lease.deposit_amount - deposit_received, ZERO),
            "has_ended": has_ended,
            "is_settled": history.is_settled(today),
            "has_receipts": await has_rows(context, is_own_receipt),
            "charges": charges,
            "other_cheques": other_cheques,
            "settlement_items": [
                event._asdict()
                for event in history.events
                if event.kind not in (*CHARGE_SIGNS, *RECEIPT_KINDS)
            ],
        }
    )
