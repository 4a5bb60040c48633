import uuid
from typing import Annotated

from fastapi import Query, Response

from liwan.cheques import bounces, clearing, deposit_batches, queries, service, totals, transitions
from liwan.cheques.deposit_slip import DEPOSIT_SLIP, DepositSlipQuery
from liwan.cheques.schemas import (
    BatchClearingInput,
    BatchClearingResponse,
    ChequeFilter,
    ChequeInput,
    ChequeListItem,
    ChequeQuery,
    ChequeResponse,
    ChequeSummary,
    ChequeTotals,
    ChequeUpdate,
    DepositBatchInput,
    DepositBatchResponse,
    DuplicateQuery,
    TransitionInput,
)
from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, SearchQuery
from liwan.core.routing import create_router
from liwan.documents.reports import EXPORT_RESPONSES, export_report

router = create_router("/cheques", "Cheque")
batch_router = create_router("/deposit-batches", "DepositBatch")
ROUTERS = [router, batch_router]

CanView = Annotated[CompanyContext, require_permission("cheques", "view")]
CanCreate = Annotated[CompanyContext, require_permission("cheques", "create")]
CanEdit = Annotated[CompanyContext, require_permission("cheques", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("cheques", "delete")]


@router.get("", response_model=Page[ChequeListItem])
async def list_cheques(context: CanView, query: Annotated[ChequeQuery, Query()]) -> object:
    return await queries.list_cheques(context, query)


@router.post("", status_code=201, response_model=ChequeResponse)
async def create_cheque(context: CanCreate, body: ChequeInput) -> object:
    return await queries.get_cheque(context, await service.create_cheque(context, body))


@router.get("/totals", response_model=ChequeTotals)
async def get_cheque_totals(context: CanView, query: Annotated[ChequeFilter, Query()]) -> object:
    return await totals.get_cheque_totals(context, query)


@router.get("/banks", response_model=list[str])
async def list_cheque_banks(context: CanView) -> object:
    """List the values that the `bank` filter can match."""
    return await queries.list_used_banks(context)


@router.get("/duplicates", response_model=list[ChequeSummary])
async def list_duplicate_cheques(
    context: CanView, query: Annotated[DuplicateQuery, Query()]
) -> object:
    return await queries.list_duplicates(context, query)


@router.post("/clear", response_model=BatchClearingResponse)
async def clear_cheques(context: CanEdit, body: BatchClearingInput) -> object:
    """Clear all of the cheques, or none."""
    transition = TransitionInput(date=body.date)
    amount = await clearing.clear_cheques(context, body.cheque_ids, transition)
    return {"cheque_count": len(body.cheque_ids), "amount": amount}


@router.get("/{id}", response_model=ChequeResponse)
async def get_cheque(context: CanView, id: uuid.UUID) -> object:
    return await queries.get_cheque(context, id)


@router.patch("/{id}", response_model=ChequeResponse)
async def update_cheque(context: CanEdit, id: uuid.UUID, body: ChequeUpdate) -> object:
    await service.update_cheque(context, id, body)
    return await queries.get_cheque(context, id)


@router.delete("/{id}", status_code=204)
async def delete_cheque(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_cheque(context, id)


@router.post("/{id}/deposit", response_model=ChequeResponse)
async def deposit_cheque(
    context: CanEdit, id: uuid.UUID, body: TransitionInput | None = None
) -> object:
    await transitions.deposit_cheques(context, [id], body or TransitionInput())
    return await queries.get_cheque(context, id)


@router.post("/{id}/clear", response_model=ChequeResponse)
async def clear_cheque(
    context: CanEdit, id: uuid.UUID, body: TransitionInput | None = None
) -> object:
    await clearing.clear_cheques(context, [id], body or TransitionInput())
    return await queries.get_cheque(context, id)


@router.post("/{id}/bounce", response_model=ChequeResponse)
async def bounce_cheque(
    context: CanEdit, id: uuid.UUID, body: TransitionInput | None = None
) -> object:
    await transitions.bounce_cheque(context, id, body or TransitionInput())
    return await queries.get_cheque(context, id)


@router.post("/{id}/cancel", response_model=ChequeResponse)
async def cancel_cheque(
    context: CanEdit, id: uuid.UUID, body: TransitionInput | None = None
) -> object:
    await transitions.cancel_cheques(context, [id], body or TransitionInput())
    return await queries.get_cheque(context, id)


@router.post("/{id}/dismiss", response_model=ChequeResponse)
async def dismiss_bounce(context: CanEdit, id: uuid.UUID) -> object:
    """End a bounced cheque's need for action. The debt stays."""
    await bounces.dismiss_bounce(context, id)
    return await queries.get_cheque(context, id)


@batch_router.get("", response_model=Page[DepositBatchResponse])
async def list_deposit_batches(context: CanView, query: Annotated[SearchQuery, Query()]) -> object:
    return await deposit_batches.list_deposit_batches(context, query)


@batch_router.post("", status_code=201, response_model=DepositBatchResponse)
async def create_deposit_batch(context: CanEdit, body: DepositBatchInput) -> object:
    """Deposit all of the cheques, or none."""
    batch = await deposit_batches.create_deposit_batch(context, body)
    return await deposit_batches.get_deposit_batch(context, batch.id)


@batch_router.get("/{id}", response_model=DepositBatchResponse)
async def get_deposit_batch(context: CanView, id: uuid.UUID) -> object:
    return await deposit_batches.get_deposit_batch(context, id)


@batch_router.get("/{id}/slip", response_class=Response, responses=EXPORT_RESPONSES)
async def get_deposit_slip(
    context: CanView,
    id: uuid.UUID,
    western_digits: Annotated[bool, Query(alias="westernDigits")] = False,
) -> Response:
    query = DepositSlipQuery(deposit_batch_id=id, format="pdf", western_digits=western_digits)
    return await export_report(context, DEPOSIT_SLIP, query)
