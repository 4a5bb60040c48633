from typing import Annotated

from fastapi import Query

from liwan.cheques.schemas import ChequeListItem
from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.documents.reports import EXPORT_RESPONSES, export_report
from liwan.rent_reports import ageing, rent_roll, statement
from liwan.rent_reports.cheques_on_hand import CHEQUES_ON_HAND, list_cheques_on_hand
from liwan.rent_reports.documents import AGEING, RENT_ROLL, TENANT_STATEMENT
from liwan.rent_reports.schemas import (
    AgeingRow,
    AgeingTotals,
    ChequesOnHandQuery,
    PortfolioFilter,
    PortfolioQuery,
    RentRollRow,
    RentRollTotals,
    StatementQuery,
    TenantStatement,
)

router = create_router("/reports", "RentReport")
ROUTERS = [router]

CanViewPayments = Annotated[CompanyContext, require_permission("payments", "view")]
CanViewCheques = Annotated[CompanyContext, require_permission("cheques", "view")]


@router.get("/tenant-statement", response_model=TenantStatement, responses=EXPORT_RESPONSES)
async def get_tenant_statement(
    context: CanViewPayments, query: Annotated[StatementQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, TENANT_STATEMENT, query)
    return await statement.get_tenant_statement(context, query)


@router.get("/ageing", response_model=Page[AgeingRow], responses=EXPORT_RESPONSES)
async def get_ageing(context: CanViewPayments, query: Annotated[PortfolioQuery, Query()]) -> object:
    if query.format != "json":
        return await export_report(context, AGEING, query)
    return await ageing.list_ageing(context, query)


@router.get("/ageing/totals", response_model=AgeingTotals)
async def get_ageing_totals(
    context: CanViewPayments, query: Annotated[PortfolioFilter, Query()]
) -> object:
    return await ageing.get_ageing_totals(context, query)


@router.get("/rent-roll", response_model=Page[RentRollRow], responses=EXPORT_RESPONSES)
async def get_rent_roll(
    context: CanViewPayments, query: Annotated[PortfolioQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, RENT_ROLL, query)
    return await rent_roll.list_rent_roll(context, query)


@router.get("/rent-roll/totals", response_model=RentRollTotals)
async def get_rent_roll_totals(
    context: CanViewPayments, query: Annotated[PortfolioFilter, Query()]
) -> object:
    return await rent_roll.get_rent_roll_totals(context, query)


@router.get("/cheques-on-hand", response_model=Page[ChequeListItem], responses=EXPORT_RESPONSES)
async def get_cheques_on_hand(
    context: CanViewCheques, query: Annotated[ChequesOnHandQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, CHEQUES_ON_HAND, query)
    return await list_cheques_on_hand(context, query)
