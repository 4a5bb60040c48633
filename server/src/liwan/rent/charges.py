"""Writes the charges of a lease. The caller of a schedule function synchronizes the lease."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import zip_longest
from typing import Any

from sqlalchemy import select

from liwan.contracts.models import Contract
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidTransitionError
from liwan.core.models import get_current_time
from liwan.core.money import ZERO
from liwan.core.records import apply_changes, get_record, insert_record
from liwan.rent.leases import lock_contract, lock_referenced_leases, synchronize_leases
from liwan.rent.models import Charge
from liwan.rent.periods import check_event_dates
from liwan.rent.schedule import (
    Installment,
    calculate_adjustment_vat,
    calculate_earned_rent,
    calculate_vat,
)
from liwan.rent.schemas import FeeInput


@dataclass(frozen=True)
class TerminationPlan:
    dropped_charges: list[Charge]
    charged_amount: Decimal
    earned_amount: Decimal
    adjustment_amount: Decimal
    adjustment_vat_amount: Decimal


def build_rent_row(contract: Contract, installment: Installment) -> dict[str, Any]:
    return {
        "contract_id": contract.id,
        "kind": "rent",
        "due_date": installment.due_date,
        "amount": installment.amount,
        "vat_amount": calculate_vat(installment.amount, contract.vat_rate),
    }


async def list_rent_charges(context: CompanyContext, contract: Contract) -> list[Charge]:
    charges = await context.session.scalars(
        select(Charge)
        .filter_by(company_id=context.company.id, contract_id=contract.id, kind="rent")
        .order_by(Charge.due_date, Charge.created_at, Charge.id)
    )
    return list(charges)


async def replace_schedule(
    context: CompanyContext, contract: Contract, schedule: Sequence[Installment]
) -> None:
    """Change only the charges that differ, so that the other ones keep their entries."""
    new_rows = []
    for charge, installment in zip_longest(await list_rent_charges(context, contract), schedule):
        if installment is None:
            await context.session.delete(charge)
        elif charge is None:
            new_rows.append(build_rent_row(contract, installment))
        else:
            apply_changes(charge, build_rent_row(contract, installment))
    await insert_rows(context, Charge, new_rows)


async def plan_termination(
    context: CompanyContext, lease: Contract, termination_date: date
) -> TerminationPlan:
    charges = await list_rent_charges(context, lease)
    kept_charges = [charge for charge in charges if charge.due_date <= termination_date]
    charged_amount = sum((charge.amount for charge in kept_charges), ZERO)
    earned_amount = calculate_earned_rent(
        lease.amount, lease.start_date, lease.end_date, termination_date
    )
    adjustment_amount = earned_amount - charged_amount
    vat_amount = calculate_adjustment_vat(
        [c.amount for c in kept_charges], earned_amount, lease.vat_rate
    )
    return TerminationPlan(
        dropped_charges=charges[len(kept_charges) :],
        charged_amount=charged_amount,
        earned_amount=earned_amount,
        adjustment_amount=adjustment_amount,
        adjustment_vat_amount=vat_amount,
    )


async def terminate_schedule(context: CompanyContext, lease: Contract) -> None:
    plan = await plan_termination(context, lease, lease.last_charged_date)
    for charge in plan.dropped_charges:
        await context.session.delete(charge)
    if plan.adjustment_amount:
        adjustment = Charge(
            contract_id=lease.id,
            kind="adjustment",
            due_date=lease.last_charged_date,
            amount=plan.adjustment_amount,
            vat_amount=plan.adjustment_vat_amount,
        )
        await insert_record(context, adjustment)


async def create_fee(context: CompanyContext, body: FeeInput) -> Charge:
    [lease] = (await lock_referenced_leases(context, [body.contract_id])).values()
    if lease.status == "draft":
        raise InvalidTransitionError("contract", lease.status, "charge a fee on")
    due_date = body.due_date or context.today
    await check_event_dates(context, [due_date], "dueDate")
    fee = Charge(
        contract_id=lease.id,
        kind="fee",
        due_date=due_date,
        amount=body.amount,
        vat_amount=ZERO,
        description=body.description,
    )
    await insert_record(context, fee)
    await synchronize_leases(context, [lease], due_date)
    return fee


async def void_fee(context: CompanyContext, charge_id: uuid.UUID, reason: str | None) -> None:
    charge = await get_record(context, Charge, charge_id)
    if charge.kind != "fee":
        raise ApiError(
            "invalid_transition",
            f"cannot void a charge with kind={charge.kind}",
            params={"entity": "charge", "reason": "not_a_fee"},
        )
    lease = await lock_contract(context, charge.contract_id)
    await context.session.refresh(charge)
    if charge.voided_at:
        raise InvalidTransitionError("charge", "voided", "void")
    charge.voided_at = get_current_time()
    charge.void_reason = reason
    await synchronize_leases(context, [lease])
