import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import require_permission
from liwan.contracts import queries, service
from liwan.contracts.schemas import (
    ContractInput,
    ContractQuery,
    ContractResponse,
    ContractSummary,
    ContractUpdate,
    TerminationInput,
)
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router

router = create_router("/contracts", "Contract")
ROUTERS = [router]

CanView = Annotated[CompanyContext, require_permission("contracts", "view")]
CanCreate = Annotated[CompanyContext, require_permission("contracts", "create")]
CanEdit = Annotated[CompanyContext, require_permission("contracts", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("contracts", "delete")]


@router.get("", response_model=Page[ContractSummary])
async def list_contracts(context: CanView, query: Annotated[ContractQuery, Query()]) -> object:
    return await queries.list_contracts(context, query)


@router.post("", status_code=201, response_model=ContractResponse)
async def create_contract(context: CanCreate, body: ContractInput) -> object:
    contract = await service.create_contract(context, body)
    return await queries.get_contract(context, contract.id)


@router.get("/{id}", response_model=ContractResponse)
async def get_contract(context: CanView, id: uuid.UUID) -> object:
    return await queries.get_contract(context, id)


@router.patch("/{id}", response_model=ContractResponse)
async def update_contract(context: CanEdit, id: uuid.UUID, body: ContractUpdate) -> object:
    await service.update_contract(context, id, body)
    return await queries.get_contract(context, id)


@router.delete("/{id}", status_code=204)
async def delete_contract(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_contract(context, id)


@router.post("/{id}/activate", response_model=ContractResponse)
async def activate_contract(context: CanEdit, id: uuid.UUID) -> object:
    await service.activate_contract(context, id)
    return await queries.get_contract(context, id)


@router.post("/{id}/terminate", response_model=ContractResponse)
async def terminate_contract(
    context: CanEdit, id: uuid.UUID, body: TerminationInput | None = None
) -> object:
    await service.terminate_contract(context, id, body or TerminationInput())
    return await queries.get_contract(context, id)
