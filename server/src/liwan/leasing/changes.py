"""Edits, activates and deletes a contract, together with everything that follows from it."""

import uuid

from liwan.cheques.service import transfer_pending_cheques
from liwan.contracts import service as contracts
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, NotFoundError
from liwan.core.records import delete_record, get_record, has_rows
from liwan.leasing.payment_plans import resolve_schedule
from liwan.leasing.schemas import LeaseUpdate
from liwan.ledger.models import JournalEntry
from liwan.rent.charges import list_rent_charges, replace_schedule
from liwan.rent.deposits import delete_planned_move, plan_deposit_moves
from liwan.rent.leases import lock_contracts, synchronize_leases
from liwan.rent.models import Charge, Receipt, SettlementItem
from liwan.rent.schedule import Installment


async def lock_with_previous(
    context: CompanyContext, contract_id: uuid.UUID
) -> tuple[Contract, Contract | None]:
    """Lock a contract and the one that it renews, whose deposit depends on its terms."""
    previous_id = (await get_record(context, Contract, contract_id)).previous_contract_id
    locked = await lock_contracts(context, {contract_id, previous_id or contract_id})
    if contract_id not in locked:
        raise NotFoundError("contract", contract_id)
    return locked[contract_id], locked[previous_id] if previous_id else None


async def synchronize_with_previous(
    context: CompanyContext, contract: Contract, previous: Contract | None
) -> None:
    changed_leases = []
    for lease in filter(None, (previous, contract)):
        changed_leases += await plan_deposit_moves(context, [lease])
    await synchronize_leases(context, list(dict.fromkeys(changed_leases)))


def get_schedule_terms(contract: Contract) -> tuple[object, ...]:
    return (
        contract.is_lease,
        contract.amount,
        contract.start_date,
        contract.end_date,
        contract.payment_interval_months,
    )


async def update_lease(context: CompanyContext, contract_id: uuid.UUID, body: LeaseUpdate) -> None:
    contract, previous = await lock_with_previous(context, contract_id)
    if contract.status == "terminated":
        await contracts.update_contract(context, contract, body)
        return

    await check_tenant_and_unit(context, contract, body)
    was_lease = contract.is_lease
    old_terms = get_schedule_terms(contract)
    old_tenant_id = contract.tenant_party_id
    await contracts.update_contract(context, contract, body)
    check_renewal_order(contract, previous)
    if contract.tenant_party_id != old_tenant_id:
        await transfer_pending_cheques(context, contract, old_tenant_id)
    if body.schedule is None and get_schedule_terms(contract) == old_terms:
        charges = await list_rent_charges(context, contract)
        schedule = [Installment(charge.due_date, charge.amount) for charge in charges]
    else:
        schedule = resolve_schedule(contract, body.schedule)
    if was_lease or contract.is_lease:
        await replace_schedule(context, contract, sorted(schedule, key=lambda row: row.due_date))
        await synchronize_with_previous(context, contract, previous)


async def check_tenant_and_unit(
    context: CompanyContext, contract: Contract, body: LeaseUpdate
) -> None:
    """Refuse another tenant or unit once money was recorded or the contract is in a renewal."""
    if "unit_id" in body.model_fields_set and body.unit_id != contract.unit_id:
        field = "unitId"
    elif body.party_ids and body.party_ids[0] != contract.tenant_party_id:
        field = "partyIds"
    else:
        return

    company_id = context.company.id
    is_successor = (Contract.company_id == company_id) & (
        Contract.previous_contract_id == contract.id
    )
    if contract.previous_contract_id or await has_rows(context, is_successor):
        raise InvalidFieldError(
            field, "immutable", f"{field} is fixed by a renewal", {"reason": "has_renewal"}
        )
    conditions = [
        (model.company_id == company_id) & (model.contract_id == contract.id)
        for model in (Receipt, SettlementItem)
    ]
    if field == "unitId" and body.unit_id is None:
        conditions.append(
            (Charge.company_id == company_id)
            & (Charge.contract_id == contract.id)
            & (Charge.kind == "fee")
        )
    if await has_rows(context, *conditions):
        raise InvalidFieldError(
            field, "immutable", f"{field} is fixed by a payment", {"reason": "has_payments"}
        )


def check_renewal_order(contract: Contract, previous: Contract | None) -> None:
    if previous and contract.start_date <= previous.last_occupied_date:
        raise InvalidFieldError(
            "startDate",
            "too_small",
            f"startDate must be after {previous.last_occupied_date}, the renewed contract's end",
            {"reason": "before_previous_end"},
        )


async def activate_lease(context: CompanyContext, contract_id: uuid.UUID) -> None:
    contract, previous = await lock_with_previous(context, contract_id)
    await contracts.activate_contract(context, contract)
    if contract.is_lease:
        await synchronize_with_previous(context, contract, previous)


async def delete_lease(context: CompanyContext, contract_id: uuid.UUID) -> None:
    """Delete a contract with its schedule, unless any other record refers to it."""
    contract, previous = await lock_with_previous(context, contract_id)
    await replace_schedule(context, contract, [])
    if previous and await has_planned_deposit(context, contract):
        await delete_planned_move(context, previous.id)
    await context.session.flush()
    await delete_record(context, contract)
    is_own_entry = (JournalEntry.company_id == context.company.id) & (
        JournalEntry.group_id == contract_id
    )
    if await has_rows(context, is_own_entry):
        raise ApiError(
            "record_in_use",
            f"contract {contract_id} has posted entries",
            params={"usedBy": "journal_entry"},
        )
    if previous and previous.is_lease:
        await synchronize_leases(context, [previous])


async def has_planned_deposit(context: CompanyContext, contract: Contract) -> bool:
    item = SettlementItem
    return await has_rows(
        context,
        (item.company_id == context.company.id)
        & (item.contract_id == contract.id)
        & (item.date > context.today),
    )
