"""Ends a contract early, so that the rent charged equals the rent earned."""

import uuid
from datetime import date

from liwan.cheques.models import Cheque
from liwan.cheques.schemas import TransitionInput
from liwan.cheques.transitions import cancel_cheques
from liwan.contracts.models import Contract
from liwan.contracts.service import terminate_contract, validate_termination
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.money import ZERO
from liwan.core.records import get_record
from liwan.leasing.accounts import list_lease_cheques
from liwan.leasing.changes import lock_with_previous, synchronize_with_previous
from liwan.leasing.schemas import (
    LeaseCheque,
    TerminationFigures,
    TerminationInput,
    TerminationPreview,
)
from liwan.rent.charges import plan_termination, terminate_schedule
from liwan.rent.history import load_history


async def preview_termination(
    context: CompanyContext, contract_id: uuid.UUID, termination_date: date
) -> TerminationPreview:
    contract = await get_record(context, Contract, contract_id)
    validate_termination(context, contract, termination_date)
    figures = None
    if contract.is_lease and context.has_permission("payments"):
        figures = await calculate_figures(context, contract, termination_date)
    cheques: list[Cheque] = []
    if context.has_permission("cheques"):
        cheques = await list_lease_cheques(context, contract)
    return TerminationPreview(
        termination_date=termination_date,
        figures=figures,
        pending_cheques=[LeaseCheque.model_validate(c) for c in cheques if c.status == "pending"],
    )


async def calculate_figures(
    context: CompanyContext, lease: Contract, termination_date: date
) -> TerminationFigures:
    plan = await plan_termination(context, lease, termination_date)
    history = await load_history(context, lease)
    dropped_amount = sum((c.amount + c.vat_amount for c in plan.dropped_charges), ZERO)
    adjustment_total = plan.adjustment_amount + plan.adjustment_vat_amount
    return TerminationFigures(
        earned_amount=plan.earned_amount,
        charged_amount=plan.charged_amount,
        adjustment_amount=plan.adjustment_amount,
        adjustment_vat_amount=plan.adjustment_vat_amount,
        dropped_charge_count=len(plan.dropped_charges),
        dropped_amount=dropped_amount,
        balance=history.calculate_balance() - dropped_amount + adjustment_total,
        deposit_held=history.calculate_deposit_held(context.today),
    )


async def terminate_lease(
    context: CompanyContext, contract_id: uuid.UUID, body: TerminationInput
) -> None:
    contract, previous = await lock_with_previous(context, contract_id)
    await terminate_contract(context, contract, body.termination_date or context.today, body.reason)
    if body.cancel_cheque_ids:
        await cancel_lease_cheques(context, contract, set(body.cancel_cheque_ids), body.reason)
    if contract.is_lease:
        await terminate_schedule(context, contract)
        await synchronize_with_previous(context, contract, previous)


async def cancel_lease_cheques(
    context: CompanyContext, contract: Contract, cheque_ids: set[uuid.UUID], reason: str | None
) -> None:
    context.check_permission("cheques", "edit")
    own_ids = {cheque.id for cheque in await list_lease_cheques(context, contract)}
    if foreign_ids := cheque_ids - own_ids:
        raise InvalidFieldError(
            "cancelChequeIds", "not_found", f"cheque {min(foreign_ids)} is not of this contract"
        )
    await cancel_cheques(context, sorted(cheque_ids), TransitionInput(reason=reason))
