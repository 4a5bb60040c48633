import uuid
from typing import Annotated

from fastapi import Query, Response

from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.documents.pdf import PDF_MEDIA_TYPE
from liwan.documents.reports import build_file_response
from liwan.rent import charges, queries, receipts, voucher
from liwan.rent.schemas import (
    ChargeQuery,
    ChargeResponse,
    FeeInput,
    ReceiptQuery,
    ReceiptResponse,
    ReceiptSummary,
    ReceiptUpdate,
    VoidInput,
)

charge_router = create_router("/charges", "Charge")
receipt_router = create_router("/receipts", "Receipt")
ROUTERS = [charge_router, receipt_router]

CanView = Annotated[CompanyContext, require_permission("payments", "view", allow_customer=True)]
CanCreate = Annotated[CompanyContext, require_permission("payments", "create")]
CanEdit = Annotated[CompanyContext, require_permission("payments", "edit")]


@charge_router.get("", response_model=Page[ChargeResponse])
async def list_charges(context: CanView, query: Annotated[ChargeQuery, Query()]) -> object:
    return await queries.list_charges(context, query)


@charge_router.post("", status_code=201, response_model=ChargeResponse)
async def create_fee(context: CanCreate, body: FeeInput) -> object:
    fee = await charges.create_fee(context, body)
    return await queries.get_charge(context, fee.id)


@charge_router.post("/{id}/void", response_model=ChargeResponse)
async def void_fee(context: CanEdit, id: uuid.UUID, body: VoidInput | None = None) -> object:
    await charges.void_fee(context, id, body.reason if body else None)
    return await queries.get_charge(context, id)


@receipt_router.get("", response_model=Page[ReceiptSummary])
async def list_receipts(context: CanView, query: Annotated[ReceiptQuery, Query()]) -> object:
    return await queries.list_receipts(context, query)


@receipt_router.get("/{id}", response_model=ReceiptResponse)
async def get_receipt(context: CanView, id: uuid.UUID) -> object:
    return await queries.get_receipt(context, id)


@receipt_router.patch("/{id}", response_model=ReceiptResponse)
async def update_receipt(context: CanEdit, id: uuid.UUID, body: ReceiptUpdate) -> object:
    await receipts.update_receipt(context, id, body)
    return await queries.get_receipt(context, id)


@receipt_router.get(
    "/{id}/voucher", response_class=Response, responses={200: {"content": {PDF_MEDIA_TYPE: {}}}}
)
async def get_receipt_voucher(context: CanView, id: uuid.UUID) -> Response:
    return build_file_response(await voucher.render_voucher(context, id))
