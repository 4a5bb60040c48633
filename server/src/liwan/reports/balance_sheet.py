from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.documents.reports import Report
from liwan.documents.tables import Row, TableDocument
from liwan.documents.translations import AS_OF
from liwan.ledger.models import RESULT_ACCOUNT_TYPES
from liwan.ledger.totals import list_account_activity
from liwan.reports import labels
from liwan.reports.ranges import resolve_range
from liwan.reports.schemas import BalanceSheet, BalanceSheetQuery, StatementRow
from liwan.reports.sections import build_columns, build_section, build_section_rows


async def compute_balance_sheet(context: CompanyContext, query: BalanceSheetQuery) -> BalanceSheet:
    period = await resolve_range(context, None, query.date_to)
    accounts = await list_account_activity(
        context, period.date_from, period.date_to, fiscal_year_start=period.fiscal_year_start
    )
    result_accounts = [account for account in accounts if account.type in RESULT_ACCOUNT_TYPES]
    results = {
        labels.EARLIER_YEARS_RESULT: -sum((a.earlier_years_balance for a in result_accounts), ZERO),
        labels.CURRENT_YEAR_RESULT: -sum((a.closing_balance for a in result_accounts), ZERO),
    }
    result_rows = [
        StatementRow(account_id=None, code="", name=label.translate(context.locale), amount=amount)
        for label, amount in results.items()
    ]
    balances = {account.account_id: account.closing_balance for account in accounts}
    liabilities = build_section(accounts, "liability", balances)
    equity = build_section(accounts, "equity", balances, result_rows)
    return BalanceSheet(
        date_to=period.date_to,
        fiscal_year_start=period.fiscal_year_start,
        assets=build_section(accounts, "asset", balances),
        liabilities=liabilities,
        equity=equity,
        total_liabilities_and_equity=liabilities.total + equity.total,
    )


async def build_document(context: CompanyContext, query: BalanceSheetQuery) -> TableDocument:
    report = await compute_balance_sheet(context, query)
    locale = context.locale
    total_label = labels.TOTAL_LIABILITIES_AND_EQUITY.translate(locale)
    return TableDocument(
        title=labels.BALANCE_SHEET.translate(locale),
        file_stem=f"balance-sheet_{report.date_to}",
        details=[(AS_OF.translate(locale), report.date_to)],
        columns=build_columns(locale),
        rows=[
            *build_section_rows(locale, report.assets, labels.ASSETS, labels.TOTAL_ASSETS, "total"),
            *build_section_rows(
                locale, report.liabilities, labels.LIABILITIES, labels.TOTAL_LIABILITIES
            ),
            *build_section_rows(locale, report.equity, labels.EQUITY, labels.TOTAL_EQUITY),
            Row([None, total_label, report.total_liabilities_and_equity], "total"),
        ],
    )


BALANCE_SHEET = Report("balance_sheet", "accounting", BalanceSheetQuery, build_document)
