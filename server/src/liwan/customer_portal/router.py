from typing import Annotated

from fastapi import Query

from liwan.companies.access import require_role
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, PageQuery
from liwan.core.routing import create_router
from liwan.customer_portal import service
from liwan.customer_portal.schemas import CustomerLease

router = create_router("/customer-leases", "Contract")
ROUTERS = [router]

Customer = Annotated[CompanyContext, require_role("customer")]


@router.get("", response_model=Page[CustomerLease])
async def list_customer_leases(context: Customer, query: Annotated[PageQuery, Query()]) -> object:
    return await service.list_customer_leases(context, query)
