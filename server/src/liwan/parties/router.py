import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.parties import service
from liwan.parties.schemas import PartyInput, PartyQuery, PartyResponse, PartyUpdate

router = create_router("/parties", "Party")
ROUTERS = [router]

CanView = Annotated[CompanyContext, require_permission("parties", "view")]
CanCreate = Annotated[CompanyContext, require_permission("parties", "create")]
CanEdit = Annotated[CompanyContext, require_permission("parties", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("parties", "delete")]


@router.get("", response_model=Page[PartyResponse])
async def list_parties(context: CanView, query: Annotated[PartyQuery, Query()]) -> object:
    return await service.list_parties(context, query)


@router.post("", status_code=201, response_model=PartyResponse)
async def create_party(context: CanCreate, body: PartyInput) -> object:
    return await service.create_party(context, body)


@router.get("/{id}", response_model=PartyResponse)
async def get_party(context: CanView, id: uuid.UUID) -> object:
    return await service.get_party(context, id)


@router.patch("/{id}", response_model=PartyResponse)
async def update_party(context: CanEdit, id: uuid.UUID, body: PartyUpdate) -> object:
    return await service.update_party(context, id, body)


@router.delete("/{id}", status_code=204)
async def delete_party(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_party(context, id)
