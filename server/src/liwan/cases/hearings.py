import uuid

from sqlalchemy import select

from liwan.cases.models import Case, Hearing
from liwan.cases.schemas import HearingInput, HearingQuery, HearingUpdate
from liwan.core.context import CompanyContext
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import (
    delete_record,
    get_record,
    get_referenced_record,
    insert_record,
    update_record,
)
from liwan.core.text import build_unindexed_search_condition

SELECT_HEARINGS = select(
    Hearing.id, Hearing.case_id, Hearing.date_time, Hearing.court, Hearing.notes, Hearing.version
)


async def list_hearings(context: CompanyContext, query: HearingQuery) -> RowPage:
    statement = SELECT_HEARINGS.where(
        Hearing.company_id == context.company.id,
        build_unindexed_search_condition([Hearing.court, Hearing.notes], query.search),
    )
    if query.case_id:
        statement = statement.where(Hearing.case_id == query.case_id)
    order_by = [Hearing.date_time, Hearing.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def get_hearing(context: CompanyContext, hearing_id: uuid.UUID) -> Hearing:
    return await get_record(context, Hearing, hearing_id)


async def create_hearing(context: CompanyContext, body: HearingInput) -> Hearing:
    await get_referenced_record(context, Case, body.case_id, "caseId")
    return await insert_record(context, Hearing(**body.model_dump()))


async def update_hearing(
    context: CompanyContext, hearing_id: uuid.UUID, body: HearingUpdate
) -> Hearing:
    return await update_record(context, Hearing, hearing_id, body)


async def delete_hearing(context: CompanyContext, hearing_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Hearing, hearing_id, for_update=True))
