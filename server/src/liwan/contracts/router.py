import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import require_permission
from liwan.contracts import queries
from liwan.contracts.schemas import (
    ContractQuery,
    ContractResponse,
    ContractSummary,
)
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router

router = create_router("/contracts", "Contract")
ROUTERS = [router]

CanView = Annotated[CompanyContext, require_permission("contracts", "view")]


@router.get("", response_model=Page[ContractSummary])
async def list_contracts(context: CanView, query: Annotated[ContractQuery, Query()]) -> object:
    return await queries.list_contracts(context, query)


@router.get("/{id}", response_model=ContractResponse)
async def get_contract(context: CanView, id: uuid.UUID) -> object:
    return await queries.get_contract(context, id)
