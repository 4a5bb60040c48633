"""Reads of cases, with the labels of their linked records, and of their timelines."""

import uuid
from typing import Any

from sqlalchemy import DateTime, Text, bindparam, case, cast, func, literal, null, select, union_all

from liwan.auth.models import User
from liwan.cases.models import IS_NOT_CLOSED, Case, CaseEvent, CaseStatus, Hearing
from liwan.cases.schemas import CaseQuery
from liwan.cheques.models import Cheque
from liwan.companies.staff import select_member_name
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
)
from liwan.core.models import join_on, select_label
from liwan.core.paging import PageQuery, RowPage, fetch_page
from liwan.core.records import fetch_record_row, get_record
from liwan.parties.models import Party

# A hearing counts as upcoming for the whole of its day.
IS_UPCOMING = Hearing.date_time >= bindparam("day_start", type_=DateTime(timezone=True))
IS_HEARING_OF_CASE = join_on(Case, Hearing, Hearing.case_id)

SELECT_SUMMARIES = select(
    Case.id,
    Case.title,
    Case.status,
    Case.court_number,
    Case.claim_amount,
    Case.assignee_id,
    Case.party_id,
    Case.created_at,
    select_label(Party.name, Case.party_id).label("party_name"),
    select_member_name(Case.assignee_id).label("assignee_name"),
    select(func.min(Hearing.date_time))
    .where(IS_HEARING_OF_CASE, IS_UPCOMING)
    .label("next_hearing_at"),
)

CASE_LIST = ListDefinition(
    Case,
    SELECT_SUMMARIES,
    order_by=[Case.created_at, Case.id],
    descending=True,
    filters={
        "status": build_choice_filter(Case.status, CaseStatus),
        **build_equality_filters(Case.assignee_id, Case.party_id, Case.contract_id, Case.cheque_id),
    },
)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Case.description,
    Case.contract_id,
    Case.cheque_id,
    Case.version,
    select_label(Party.kind, Case.party_id).label("party_kind"),
    select_label(Contract.number, Case.contract_id).label("contract_number"),
    select_label(Cheque.number, Case.cheque_id).label("cheque_number"),
    select(Hearing.court)
    .where(IS_HEARING_OF_CASE)
    .order_by(Hearing.date_time.desc())
    .limit(1)
    .label("last_court"),
)

TIMELINE = union_all(
    select(
        CaseEvent.company_id,
        CaseEvent.case_id,
        CaseEvent.id,
        case((CaseEvent.status.is_(None), "note"), else_="status_change").label("kind"),
        CaseEvent.created_at.label("at"),
        CaseEvent.status,
        CaseEvent.note,
        cast(null(), Text).label("court"),
        select(User.display_name).where(User.id == CaseEvent.user_id).label("user_name"),
    ),
    select(
        Hearing.company_id,
        Hearing.case_id,
        Hearing.id,
        literal("hearing"),
        Hearing.date_time,
        null(),
        Hearing.notes,
        Hearing.court,
        null(),
    ),
).subquery("timeline")


async def list_cases(context: CompanyContext, query: CaseQuery) -> RowPage:
    return await fetch_list_page(
        context,
        CASE_LIST,
        query,
        search=query.search,
        conditions=[IS_NOT_CLOSED] if query.exclude_closed else [],
        parameters={"day_start": context.company.get_day_start(context.today)},
    )


async def get_case(context: CompanyContext, case_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_DETAIL.params(day_start=context.company.get_day_start(context.today))
    return await fetch_record_row(context, Case, case_id, statement)


async def list_timeline(context: CompanyContext, case_id: uuid.UUID, query: PageQuery) -> RowPage:
    """List status changes, notes and hearings, latest first."""
    await get_record(context, Case, case_id)
    statement = select(TIMELINE).filter_by(company_id=context.company.id, case_id=case_id)
    order_by = [TIMELINE.c.at, TIMELINE.c.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)
