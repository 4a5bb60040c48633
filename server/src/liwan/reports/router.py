from typing import Annotated

from fastapi import Query

from liwan.core.routing import create_router
from liwan.documents.reports import EXPORT_RESPONSES, export_report
from liwan.ledger.access import CanView
from liwan.reports.account_statement import ACCOUNT_STATEMENT, get_statement_page
from liwan.reports.balance_sheet import BALANCE_SHEET, compute_balance_sheet
from liwan.reports.income_statement import INCOME_STATEMENT, compute_income_statement
from liwan.reports.schemas import (
    AccountStatement,
    AccountStatementQuery,
    BalanceSheet,
    BalanceSheetQuery,
    IncomeStatement,
    IncomeStatementQuery,
    PeriodQuery,
    TrialBalance,
)
from liwan.reports.trial_balance import TRIAL_BALANCE, compute_trial_balance

router = create_router("/reports", "Ledger")
ROUTERS = [router]


@router.get("/trial-balance", response_model=TrialBalance, responses=EXPORT_RESPONSES)
async def get_trial_balance(context: CanView, query: Annotated[PeriodQuery, Query()]) -> object:
    if query.format != "json":
        return await export_report(context, TRIAL_BALANCE, query)
    return await compute_trial_balance(context, query)


@router.get("/account-statement", response_model=AccountStatement, responses=EXPORT_RESPONSES)
async def get_account_statement(
    context: CanView, query: Annotated[AccountStatementQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, ACCOUNT_STATEMENT, query)
    return await get_statement_page(context, query)


@router.get("/income-statement", response_model=IncomeStatement, responses=EXPORT_RESPONSES)
async def get_income_statement(
    context: CanView, query: Annotated[IncomeStatementQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, INCOME_STATEMENT, query)
    return await compute_income_statement(context, query)


@router.get("/balance-sheet", response_model=BalanceSheet, responses=EXPORT_RESPONSES)
async def get_balance_sheet(
    context: CanView, query: Annotated[BalanceSheetQuery, Query()]
) -> object:
    if query.format != "json":
        return await export_report(context, BALANCE_SHEET, query)
    return await compute_balance_sheet(context, query)
