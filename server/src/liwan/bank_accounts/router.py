import uuid
from typing import Annotated

from fastapi import Query

from liwan.bank_accounts import service
from liwan.bank_accounts.banks import BANKS_BY_COUNTRY
from liwan.bank_accounts.schemas import (
    BankAccountInput,
    BankAccountResponse,
    BankAccountUpdate,
    BankResponse,
)
from liwan.companies.access import Staff, require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, SearchQuery
from liwan.core.routing import create_router

router = create_router("/bank-accounts", "BankAccount")
bank_router = create_router("/banks", "Bank")
ROUTERS = [router, bank_router]

CanView = Annotated[CompanyContext, require_permission("cheques", "view")]
CanCreate = Annotated[CompanyContext, require_permission("cheques", "create")]
CanEdit = Annotated[CompanyContext, require_permission("cheques", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("cheques", "delete")]


@bank_router.get("", response_model=list[BankResponse])
async def list_banks(context: Staff) -> object:
    """List the suggested banks of the company's country."""
    return BANKS_BY_COUNTRY[context.company.country]


@router.get("", response_model=Page[BankAccountResponse])
async def list_bank_accounts(context: Staff, query: Annotated[SearchQuery, Query()]) -> object:
    """Needs permission to view cheques or payments."""
    return await service.list_bank_accounts(context, query)


@router.post("", status_code=201, response_model=BankAccountResponse)
async def create_bank_account(context: CanCreate, body: BankAccountInput) -> object:
    bank_account = await service.create_bank_account(context, body)
    return await service.get_bank_account(context, bank_account.id)


@router.get("/{id}", response_model=BankAccountResponse)
async def get_bank_account(context: CanView, id: uuid.UUID) -> object:
    return await service.get_bank_account(context, id)


@router.patch("/{id}", response_model=BankAccountResponse)
async def update_bank_account(context: CanEdit, id: uuid.UUID, body: BankAccountUpdate) -> object:
    await service.update_bank_account(context, id, body)
    return await service.get_bank_account(context, id)


@router.delete("/{id}", status_code=204)
async def delete_bank_account(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_bank_account(context, id)
