from sqlalchemy import Select, exists, or_, select

from liwan.auth.access import UserContext
from liwan.companies.models import Company, Membership
from liwan.companies.schemas import CompanyInput, CompanyUpdate
from liwan.core.context import CompanyContext
from liwan.core.countries import COUNTRIES
from liwan.core.errors import InvalidFieldError
from liwan.core.models import AMOUNT_TYPE, Base
from liwan.core.paging import RowPage, SearchQuery, fetch_page
from liwan.core.records import apply_changes, check_version
from liwan.core.text import build_unindexed_search_condition


async def register_company(context: UserContext, body: CompanyInput) -> Company:
    company = Company(
        name_ar=body.name_ar,
        name_en=body.name_en,
        country=body.country,
        currency=body.currency,
        weekend_days=body.weekend_days,
        time_zone=body.time_zone or COUNTRIES[body.country].time_zone,
        default_locale=body.default_locale or context.locale,
        created_by=context.user_id,
    )
    context.session.add(company)
    await context.session.flush()
    context.session.add(
        Membership(
            company_id=company.id,
            user_id=context.user_id,
            role="owner",
            status="active",
            is_supervisor=True,
        )
    )
    return company


async def list_companies(context: UserContext, query: SearchQuery) -> RowPage:
    statement = (
        select(Company.__table__)
        .join(Membership)
        .where(Membership.user_id == context.user_id, Membership.status == "active")
        .where(build_unindexed_search_condition([Company.name_ar, Company.name_en], query.search))
    )
    order_by = [Company.created_at, Company.id]
    return await fetch_page(context.session, statement, query, order_by=order_by)


async def get_company(context: CompanyContext) -> Company:
    return await context.session.get_one(Company, context.company.id)


async def update_company(context: CompanyContext, body: CompanyUpdate) -> Company:
    # FOR UPDATE waits for uncommitted inserts of the company, which may carry amounts.
    company = await context.session.get_one(Company, context.company.id, with_for_update=True)
    check_version(company, body.version)
    is_currency_changed = body.currency not in (None, company.currency)
    if is_currency_changed and await context.session.scalar(select_has_amounts(company)):
        raise InvalidFieldError(
            "currency", "immutable", "currency is fixed once the company has an amount"
        )
    apply_changes(company, body.get_changes())
    await context.session.flush()
    return company


def select_has_amounts(company: Company) -> Select[bool]:
    tables_with_amounts = (
        table
        for table in Base.metadata.tables.values()
        if any(column.type is AMOUNT_TYPE for column in table.columns)
    )
    return select(or_(*(exists().where(t.c.company_id == company.id) for t in tables_with_amounts)))
