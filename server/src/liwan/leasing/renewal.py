"""Creates the successor of a contract."""

import uuid

from sqlalchemy import select

from liwan.contracts.models import Contract, ContractParty, build_successor_condition
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.records import get_record
from liwan.leasing.changes import check_renewal_order, synchronize_with_previous
from liwan.leasing.creation import insert_leases
from liwan.leasing.schemas import LeaseInput, RenewalInput, RenewalPreview
from liwan.rent.history import load_history
from liwan.rent.leases import lock_contract
from liwan.rent.schedule import ONE_DAY, add_months, count_months


async def check_renewable(context: CompanyContext, contract: Contract) -> None:
    if contract.status not in ("active", "expired"):
        raise InvalidTransitionError("contract", contract.status, "renew")
    statement = select(Contract.number).where(build_successor_condition(Contract, contract))
    if number := await context.session.scalar(statement):
        raise ApiError(
            "invalid_transition",
            f"contract {contract.id} is already renewed by contract number={number}",
            params={"entity": "contract", "reason": "already_renewed", "number": number},
        )


def build_default_terms(contract: Contract) -> dict[str, object]:
    """Repeat the terms from the day after the end, for the same months or else the same days."""
    start_date = contract.end_date + ONE_DAY
    month_count = count_months(contract.start_date, contract.end_date)
    if month_count.denominator == 1:
        end_date = add_months(start_date, month_count.numerator) - ONE_DAY
    else:
        end_date = start_date + (contract.end_date - contract.start_date)
    return {
        "start_date": start_date,
        "end_date": end_date,
        "amount": contract.amount,
        "payment_interval_months": contract.payment_interval_months,
        "vat_rate": contract.vat_rate,
        "deposit_amount": contract.deposit_amount,
    }


async def preview_renewal(context: CompanyContext, contract_id: uuid.UUID) -> RenewalPreview:
    contract = await get_record(context, Contract, contract_id)
    await check_renewable(context, contract)
    balance = deposit_held = None
    if contract.is_lease and context.has_permission("payments"):
        history = await load_history(context, contract)
        balance = history.calculate_balance(context.today)
        deposit_held = history.calculate_deposit_held()
    return RenewalPreview.model_validate(
        build_default_terms(contract) | {"balance": balance, "deposit_held": deposit_held}
    )


async def renew_lease(
    context: CompanyContext, contract_id: uuid.UUID, body: RenewalInput
) -> Contract:
    contract = await lock_contract(context, contract_id)
    await check_renewable(context, contract)
    if body.party_ids and body.party_ids[0] != contract.tenant_party_id:
        raise InvalidFieldError(
            "partyIds", "immutable", "a renewal keeps the tenant", {"reason": "has_renewal"}
        )
    party_ids = await context.session.scalars(
        select(ContractParty.party_id)
        .filter_by(company_id=context.company.id, contract_id=contract.id)
        .order_by(ContractParty.sort_index)
    )
    fields = {
        **build_default_terms(contract),
        "party_ids": list(party_ids),
        "unit_id": contract.unit_id,
        **{name: value for name, value in body if value is not None},
    }
    # Both the stored terms and `body` are validated already.
    successor_body = LeaseInput.model_construct(None, **fields)
    [successor] = await insert_leases(context, [successor_body], contract.id)
    check_renewal_order(successor, contract)
    if successor.is_lease:
        await synchronize_with_previous(context, successor, contract)
    return successor
