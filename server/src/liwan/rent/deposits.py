"""Moves the deposit of a renewed lease to its successor.

The move is stored in advance, dated on the successor's start, so it needs no job to take effect.
Until that day it is a plan that follows each change to the deposit or to the successor.
"""

import uuid
from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import any_, delete, select
from sqlalchemy.orm import aliased

from liwan.contracts.models import Contract, build_successor_condition
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID
from liwan.rent.history import CONTRACT_IDS, DEPOSIT_SIGNS, LeaseHistory, load_histories
from liwan.rent.leases import lock_contracts
from liwan.rent.models import SettlementItem

PreviousContract = aliased(Contract)
SELECT_SIGNED_SUCCESSORS = (
    select(Contract)
    .join(PreviousContract, build_successor_condition(Contract, PreviousContract))
    .where(Contract.company_id == COMPANY_ID, PreviousContract.id == any_(CONTRACT_IDS))
    .where(Contract.status != "draft")
)


class DepositMove(NamedTuple):
    successor_id: uuid.UUID
    date: date
    amount: Decimal


async def lock_successors(context: CompanyContext, contract_ids: Collection[uuid.UUID]) -> None:
    """Lock each later lease that a deposit can move to, for a caller that takes a counter next."""
    while contract_ids:
        parameters = {"company_id": context.company.id, "contract_ids": list(contract_ids)}
        statement = SELECT_SIGNED_SUCCESSORS.with_for_update(key_share=True, of=Contract)
        contract_ids = [lease.id for lease in await context.session.scalars(statement, parameters)]


async def plan_deposit_moves(
    context: CompanyContext, contracts: Sequence[Contract]
) -> list[Contract]:
    """Update the moves out of locked `contracts`. Return them with the successors that changed."""
    parameters = {"company_id": context.company.id, "contract_ids": [c.id for c in contracts]}
    successors = await context.session.scalars(SELECT_SIGNED_SUCCESSORS, parameters)
    successors_by_previous_id = {lease.previous_contract_id: lease for lease in successors}

    changed_ids: set[uuid.UUID] = set()
    for history in await load_histories(context, contracts):
        planned_move = find_planned_move(history, context.today)
        successor = successors_by_previous_id.get(history.contract.id)
        move = successor and build_move(history, successor, context.today)
        if move != planned_move:
            await delete_planned_move(context, history.contract.id)
            if move:
                await insert_move(context, history.contract.id, move)
            changed_ids |= {m.successor_id for m in (move, planned_move) if m}
    if not changed_ids:
        return list(contracts)

    changed_successors = await lock_contracts(context, changed_ids)
    later_contracts = await plan_deposit_moves(context, list(changed_successors.values()))
    return list(dict.fromkeys([*contracts, *later_contracts]))


def find_planned_move(history: LeaseHistory, today: date) -> DepositMove | None:
    for event in history.events:
        if event.kind == "deposit_moved_out" and event.date > today and event.other_contract_id:
            return DepositMove(event.other_contract_id, event.date, event.amount)
    return None


def build_move(history: LeaseHistory, successor: Contract, today: date) -> DepositMove | None:
    """Move what the lease holds. A deposit that arrives late moves on the day it arrives."""
    events = [
        event
        for event in history.events
        if event.kind in DEPOSIT_SIGNS
        and not (event.kind == "deposit_moved_out" and event.date > today)
    ]
    amount = LeaseHistory(history.contract, events).calculate_deposit_held()
    if amount <= 0:
        return None
    return DepositMove(successor.id, max(successor.start_date, events[-1].date), amount)


async def delete_planned_move(context: CompanyContext, contract_id: uuid.UUID) -> None:
    item = SettlementItem
    is_out = (item.kind == "deposit_moved_out") & (item.contract_id == contract_id)
    is_in = (item.kind == "deposit_moved_in") & (item.other_contract_id == contract_id)
    await context.session.execute(
        delete(item).where(
            item.company_id == context.company.id, item.date > context.today, is_out | is_in
        )
    )


async def insert_move(context: CompanyContext, contract_id: uuid.UUID, move: DepositMove) -> None:
    sides = [
        ("deposit_moved_out", contract_id, move.successor_id),
        ("deposit_moved_in", move.successor_id, contract_id),
    ]
    rows = [
        {
            "kind": kind,
            "contract_id": own_id,
            "other_contract_id": other_id,
            "date": move.date,
            "amount": move.amount,
        }
        for kind, own_id, other_id in sides
    ]
    await insert_rows(context, SettlementItem, rows)
