import uuid
from typing import Annotated

from fastapi import Query, Response

from liwan.companies.access import require_permission
from liwan.contracts.queries import get_contract
from liwan.contracts.schemas import ContractResponse
from liwan.core.context import CompanyContext
from liwan.core.routing import create_router
from liwan.jobs.schemas import AcceptedJob
from liwan.leasing import (
    accounts,
    changes,
    creation,
    initialization,
    payment_plans,
    payments,
    renewal,
    settlement,
    termination,
)
from liwan.leasing.schemas import (
    LeaseAccount,
    LeaseInput,
    LeaseUpdate,
    RenewalInput,
    RenewalPreview,
    SchedulePreview,
    ScheduleQuery,
    SettlementInput,
    SettlementPreview,
    TerminationInput,
    TerminationPreview,
    TerminationQuery,
)
from liwan.ledger.access import CanCreate as CanCreateAccounting
from liwan.ledger.periods import load_ledger_periods
from liwan.ledger.schemas import LedgerInitializationInput, LedgerSettingsResponse
from liwan.rent.queries import get_receipt
from liwan.rent.schemas import ReceiptInput, ReceiptResponse, VoidInput

router = create_router("/contracts", "Contract")
schedule_router = create_router("/schedule-preview", "SchedulePreview")
receipt_router = create_router("/receipts", "Receipt")
ledger_router = create_router("/ledger", "Ledger")
ROUTERS = [router, schedule_router, receipt_router, ledger_router]

CanView = Annotated[CompanyContext, require_permission("contracts", "view")]
CanCreate = Annotated[CompanyContext, require_permission("contracts", "create")]
CanEdit = Annotated[CompanyContext, require_permission("contracts", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("contracts", "delete")]
CanViewPayments = Annotated[CompanyContext, require_permission("payments", "view")]
CanCreatePayments = Annotated[CompanyContext, require_permission("payments", "create")]
CanEditPayments = Annotated[CompanyContext, require_permission("payments", "edit")]


@schedule_router.get("")
async def preview_schedule(
    context: CanView, query: Annotated[ScheduleQuery, Query()]
) -> SchedulePreview:
    return payment_plans.preview_schedule(query)


@router.post("", status_code=201, response_model=ContractResponse)
async def create_contract(context: CanCreate, body: LeaseInput) -> object:
    contract = await creation.create_lease(context, body)
    return await get_contract(context, contract.id)


@router.patch("/{id}", response_model=ContractResponse)
async def update_contract(context: CanEdit, id: uuid.UUID, body: LeaseUpdate) -> object:
    await changes.update_lease(context, id, body)
    return await get_contract(context, id)


@router.delete("/{id}", status_code=204)
async def delete_contract(context: CanDelete, id: uuid.UUID) -> None:
    await changes.delete_lease(context, id)


@router.post("/{id}/activate", response_model=ContractResponse)
async def activate_contract(context: CanEdit, id: uuid.UUID) -> object:
    await changes.activate_lease(context, id)
    return await get_contract(context, id)


@router.get("/{id}/account")
async def get_lease_account(context: CanViewPayments, id: uuid.UUID) -> LeaseAccount:
    return await accounts.get_lease_account(context, id)


@router.get("/{id}/renewal-preview")
async def preview_renewal(context: CanCreate, id: uuid.UUID) -> RenewalPreview:
    return await renewal.preview_renewal(context, id)


@router.post("/{id}/renew", status_code=201, response_model=ContractResponse)
async def renew_contract(
    context: CanCreate, id: uuid.UUID, body: RenewalInput | None = None
) -> object:
    """Create the successor, and return it."""
    successor = await renewal.renew_lease(context, id, body or RenewalInput())
    return await get_contract(context, successor.id)


@router.get("/{id}/termination-preview")
async def preview_termination(
    context: CanEdit, id: uuid.UUID, query: Annotated[TerminationQuery, Query()]
) -> TerminationPreview:
    termination_date = query.termination_date or context.today
    return await termination.preview_termination(context, id, termination_date)


@router.post("/{id}/terminate", response_model=ContractResponse)
async def terminate_contract(
    context: CanEdit, id: uuid.UUID, body: TerminationInput | None = None
) -> object:
    await termination.terminate_lease(context, id, body or TerminationInput())
    return await get_contract(context, id)


@router.get("/{id}/settlement-preview")
async def preview_settlement(context: CanViewPayments, id: uuid.UUID) -> SettlementPreview:
    return await settlement.preview_settlement(context, id)


@router.post("/{id}/settle", response_model=ContractResponse)
async def settle_contract(
    context: CanEditPayments, id: uuid.UUID, body: SettlementInput | None = None
) -> object:
    context.check_permission("contracts", "view")
    await settlement.settle_lease(context, id, body or SettlementInput())
    return await get_contract(context, id)


@receipt_router.post("", status_code=201, response_model=ReceiptResponse)
async def create_receipt(context: CanCreatePayments, body: ReceiptInput) -> object:
    return await get_receipt(context, await payments.create_receipt(context, body))


@receipt_router.post("/{id}/void", response_model=ReceiptResponse)
async def void_receipt(
    context: CanEditPayments, id: uuid.UUID, body: VoidInput | None = None
) -> object:
    await payments.void_payment(context, id, body.reason if body else None)
    return await get_receipt(context, id)


@ledger_router.post("/initialize", responses={202: {"model": AcceptedJob}})
async def initialize_ledger(
    context: CanCreateAccounting, body: LedgerInitializationInput, response: Response
) -> LedgerSettingsResponse | AcceptedJob:
    """Add the standard chart and post the earlier events, in a job if they are many."""
    if job := await initialization.initialize_with_backfill(context, body.ledger_start_date):
        response.status_code = 202
        return job
    return LedgerSettingsResponse.model_validate(await load_ledger_periods(context))
