from liwan.core.context import CompanyContext
from liwan.documents.reports import Report
from liwan.documents.tables import Row, TableDocument
from liwan.ledger.totals import list_account_activity
from liwan.reports import labels
from liwan.reports.ranges import describe_building, describe_range, resolve_range
from liwan.reports.schemas import IncomeStatement, IncomeStatementQuery
from liwan.reports.sections import build_columns, build_section, build_section_rows


async def compute_income_statement(
    context: CompanyContext, query: IncomeStatementQuery
) -> IncomeStatement:
    period = await resolve_range(context, query.date_from, query.date_to)
    accounts = await list_account_activity(
        context,
        period.date_from,
        period.date_to,
        fiscal_year_start=period.fiscal_year_start,
        building_id=query.building_id,
    )
    balances = {account.account_id: account.debit - account.credit for account in accounts}
    income = build_section(accounts, "income", balances)
    expenses = build_section(accounts, "expense", balances)
    return IncomeStatement(
        date_from=period.date_from,
        date_to=period.date_to,
        income=income,
        expenses=expenses,
        net_income=income.total - expenses.total,
    )


async def build_document(context: CompanyContext, query: IncomeStatementQuery) -> TableDocument:
    report = await compute_income_statement(context, query)
    locale = context.locale
    result_label = labels.NET_LOSS if report.net_income < 0 else labels.NET_PROFIT
    return TableDocument(
        title=labels.INCOME_STATEMENT.translate(locale),
        file_stem=f"income-statement_{report.date_from}_{report.date_to}",
        details=[
            *await describe_building(context, query.building_id),
            *describe_range(locale, report.date_from, report.date_to),
        ],
        columns=build_columns(locale),
        rows=[
            *build_section_rows(locale, report.income, labels.INCOME, labels.TOTAL_INCOME),
            *build_section_rows(locale, report.expenses, labels.EXPENSES, labels.TOTAL_EXPENSES),
            Row([None, result_label.translate(locale), report.net_income], "total"),
        ],
    )


INCOME_STATEMENT = Report("income_statement", "accounting", IncomeStatementQuery, build_document)
