"""Locks leases, and brings everything derived from them up to date after a change."""

import uuid
from collections.abc import Collection, Sequence
from datetime import date
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, any_, select, text

from liwan.contracts.models import Contract
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError, NotFoundError
from liwan.core.models import COMPANY_ID
from liwan.rent.history import (
    CONTRACT_IDS,
    CREDIT_SIGNS,
    WRITE_OFF_SIGNS,
    LeaseEvent,
    LeaseHistory,
    load_histories,
)
from liwan.rent.late_payments import calculate_late_payments
from liwan.rent.models import SettlementItem
from liwan.rent.posting import post_lease_entries

BATCH_SIZE = 500


def select_locked_contracts(contract_ids: ColumnElement[Any]) -> Select[Contract]:
    """Build a statement that locks the contracts of the array `contract_ids` in number order."""
    return (
        select(Contract)
        .where(Contract.company_id == COMPANY_ID, Contract.id == any_(contract_ids))
        .order_by(Contract.number)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


LOCK_CONTRACTS = select_locked_contracts(CONTRACT_IDS)

SAVE_TOTALS = text("""
    WITH items AS (
        SELECT * FROM json_populate_recordset(NULL::unpaid_items, CAST(:unpaid_items AS json))
    ), deleted_items AS (
        DELETE FROM unpaid_items
        WHERE company_id = :company_id AND contract_id = ANY(:contract_ids)
            AND id NOT IN (SELECT id FROM items)
    ), saved_items AS (
        INSERT INTO unpaid_items AS stored (company_id, id, contract_id, due_date, amount)
        SELECT :company_id, id, contract_id, due_date, amount FROM items
        ON CONFLICT (company_id, id) DO UPDATE
        SET due_date = excluded.due_date, amount = excluded.amount
        WHERE (stored.due_date, stored.amount) <> (excluded.due_date, excluded.amount)
    ), payments AS (
        SELECT * FROM json_populate_recordset(NULL::late_payments, CAST(:late_payments AS json))
    ), deleted_payments AS (
        DELETE FROM late_payments
        WHERE company_id = :company_id AND contract_id = ANY(:contract_ids)
            AND (contract_id, due_date, date) NOT IN (
                SELECT contract_id, due_date, date FROM payments
            )
    ), saved_payments AS (
        INSERT INTO late_payments AS stored (company_id, contract_id, due_date, date, amount)
        SELECT :company_id, contract_id, due_date, date, amount FROM payments
        ON CONFLICT (company_id, contract_id, due_date, date) DO UPDATE
        SET amount = excluded.amount WHERE stored.amount <> excluded.amount
    )
    INSERT INTO lease_balances (
        company_id, id, credited_amount, final_balance, final_deposit, last_date, next_posting_date
    )
    SELECT :company_id, id, credited_amount, final_balance, final_deposit, last_date,
        next_posting_date
    FROM json_populate_recordset(NULL::lease_balances, CAST(:balances AS json))
    ON CONFLICT (company_id, id) DO UPDATE
    SET credited_amount = excluded.credited_amount, final_balance = excluded.final_balance,
        final_deposit = excluded.final_deposit, last_date = excluded.last_date,
        next_posting_date = excluded.next_posting_date
""")


async def lock_contracts(
    context: CompanyContext, contract_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, Contract]:
    """Lock contracts in number order. Every change to a lease does this before anything else."""
    parameters = {"company_id": context.company.id, "contract_ids": list(contract_ids)}
    contracts = await context.session.scalars(LOCK_CONTRACTS, parameters)
    return {contract.id: contract for contract in contracts}


async def lock_contract(context: CompanyContext, contract_id: uuid.UUID) -> Contract:
    """Lock the contract that a path names, or raise `not_found`."""
    contracts = await lock_contracts(context, [contract_id])
    if contract_id not in contracts:
        raise NotFoundError("contract", contract_id)
    return contracts[contract_id]


async def lock_referenced_leases(
    context: CompanyContext, contract_ids: Collection[uuid.UUID]
) -> dict[uuid.UUID, Contract]:
    """Lock the leases that `contractId` fields name, or raise a field error."""
    leases = await lock_contracts(context, contract_ids)
    for contract_id in contract_ids:
        if contract_id not in leases:
            raise InvalidFieldError(
                "contractId", "not_found", f"contractId={contract_id} does not exist"
            )
        if not leases[contract_id].is_lease:
            raise InvalidFieldError(
                "contractId", "not_allowed", f"contractId={contract_id} has no unit"
            )
    return leases


async def synchronize_leases(
    context: CompanyContext, contracts: Sequence[Contract], event_date: date | None = None
) -> None:
    """Update the write-offs, automatic entries and totals of locked `contracts`.

    `event_date` is the date of the change, if it is not today.
    """
    for start_index in range(0, len(contracts), BATCH_SIZE):
        histories = await load_histories(context, contracts[start_index : start_index + BATCH_SIZE])
        await reverse_outdated_write_offs(context, histories, event_date or context.today)
        next_posting_dates = await post_lease_entries(context, histories)
        await save_totals(context, histories, next_posting_dates)


async def save_unposted_totals(context: CompanyContext, contracts: Sequence[Contract]) -> None:
    """Store the totals of new leases, and leave their entries to the next backfill."""
    for start_index in range(0, len(contracts), BATCH_SIZE):
        batch = contracts[start_index : start_index + BATCH_SIZE]
        histories = await load_histories(context, batch)
        await save_totals(context, histories, {lease.id: context.today for lease in batch})


async def reverse_outdated_write_offs(
    context: CompanyContext, histories: Sequence[LeaseHistory], event_date: date
) -> None:
    """Reverse the write-off of each lease that a later change has left unsettled."""
    rows = []
    for history in histories:
        amount = history.sum_events(WRITE_OFF_SIGNS)
        if not amount or history.is_settled(context.today):
            continue
        write_off_date = max(event.date for event in history.events if event.kind == "write_off")
        fields: dict[str, Any] = {
            "id": uuid.uuid4(),
            "contract_id": history.contract.id,
            "kind": "write_off_reversal",
            "date": max(write_off_date, event_date),
            "amount": amount,
        }
        history.events.append(LeaseEvent(**fields))
        rows.append(fields)
    await insert_rows(context, SettlementItem, rows)


async def save_totals(
    context: CompanyContext,
    histories: Sequence[LeaseHistory],
    next_posting_dates: dict[uuid.UUID, date | None],
) -> None:
    unpaid_items = [
        {"id": event.id, "contract_id": event.contract_id, "due_date": event.date, "amount": amount}
        for history in histories
        for event, amount in history.list_unpaid_amounts()
    ]
    late_payments = [
        {"contract_id": history.contract.id, "due_date": due_date, "date": day, "amount": amount}
        for history in histories
        for (due_date, day), amount in calculate_late_payments(history).items()
    ]
    balances = [
        {
            "id": history.contract.id,
            "credited_amount": history.sum_events(CREDIT_SIGNS),
            "final_balance": history.calculate_balance(),
            "final_deposit": history.calculate_deposit_held(),
            "last_date": None
            if history.contract.status == "draft"
            else history.contract.last_occupied_date,
            "next_posting_date": next_posting_dates[history.contract.id],
        }
        for history in histories
    ]
    parameters = {
        "company_id": context.company.id,
        "contract_ids": [history.contract.id for history in histories],
        "unpaid_items": to_json(unpaid_items).decode(),
        "late_payments": to_json(late_payments).decode(),
        "balances": to_json(balances).decode(),
    }
    await context.session.execute(SAVE_TOTALS, parameters)
