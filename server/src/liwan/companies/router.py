import uuid
from dataclasses import asdict
from typing import Annotated

from fastapi import Query

from liwan.auth.access import SignedInUser
from liwan.companies import service, staff
from liwan.companies.access import AnyMember, Owner, Staff
from liwan.companies.schemas import (
    CompanyInput,
    CompanyResponse,
    CompanyUpdate,
    CountryResponse,
    StaffQuery,
    StaffResponse,
)
from liwan.core.countries import COUNTRIES
from liwan.core.paging import Page, RowPage, SearchQuery
from liwan.core.routing import create_router

router = create_router("/companies", "Company")
country_router = create_router("/countries", "Country")
staff_router = create_router("/staff", "Membership")
ROUTERS = [router, country_router, staff_router]


@router.get("", response_model=Page[CompanyResponse])
async def list_companies(context: SignedInUser, query: Annotated[SearchQuery, Query()]) -> object:
    return await service.list_companies(context, query)


@router.post("", status_code=201, response_model=CompanyResponse)
async def create_company(context: SignedInUser, body: CompanyInput) -> object:
    return await service.register_company(context, body)


@router.get("/{company_id}", response_model=CompanyResponse)
async def get_company(context: AnyMember, company_id: uuid.UUID) -> object:
    return await service.get_company(context)


@router.patch("/{company_id}", response_model=CompanyResponse)
async def update_company(context: Owner, company_id: uuid.UUID, body: CompanyUpdate) -> object:
    return await service.update_company(context, body)


@country_router.get("", response_model=Page[CountryResponse])
async def list_countries(context: SignedInUser) -> object:
    return RowPage([asdict(country) for country in COUNTRIES.values()], None)


@staff_router.get("", response_model=Page[StaffResponse])
async def list_staff(context: Staff, query: Annotated[StaffQuery, Query()]) -> object:
    return await staff.list_staff(context, query)
