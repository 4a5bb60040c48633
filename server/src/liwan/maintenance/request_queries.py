"""Reads of requests and their comments."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, func, or_, select

from liwan.auth.models import User
from liwan.companies.staff import select_member_name
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.paging import PageQuery, RowPage, fetch_page
from liwan.core.records import fetch_record_row
from liwan.core.search_index import find_matches
from liwan.maintenance.models import RequestComment, ServiceRequest
from liwan.maintenance.schemas import RequestQuery
from liwan.maintenance.targets import (
    build_location_search_condition,
    filter_by_location,
    list_location_columns,
)
from liwan.maintenance.visibility import build_comment_condition, build_request_condition
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit

SELECT_SUMMARIES = select(
    ServiceRequest.id,
    ServiceRequest.number,
    ServiceRequest.target_type,
    func.coalesce(ServiceRequest.unit_id, ServiceRequest.building_id).label("target_id"),
    ServiceRequest.type,
    ServiceRequest.description,
    ServiceRequest.status,
    ServiceRequest.created_at,
    *list_location_columns(ServiceRequest),
)
SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    ServiceRequest.assignee_id,
    ServiceRequest.party_id,
    ServiceRequest.started_at,
    ServiceRequest.completed_at,
    ServiceRequest.version,
    select_member_name(ServiceRequest.assignee_id).label("assignee_name"),
    select_label(Party.name, ServiceRequest.party_id).label("party_name"),
    select(User.display_name).where(User.id == ServiceRequest.created_by).label("created_by_name"),
)
SELECT_COMMENTS = select(
    RequestComment.id,
    RequestComment.request_id,
    RequestComment.text,
    RequestComment.is_shared,
    RequestComment.created_by,
    RequestComment.created_at,
    select(User.display_name).where(User.id == RequestComment.created_by).label("created_by_name"),
)


async def resolve_request_search_condition(
    context: CompanyContext, search: str
) -> ColumnElement[bool]:
    """Match the request's number and description, or the name of its building or unit."""
    models = [ServiceRequest, Unit, Building]
    requests, units, buildings = await find_matches(context, models, search)
    return or_(
        requests.build_condition(),
        build_location_search_condition(ServiceRequest, units, buildings),
    )


async def list_requests(context: CompanyContext, query: RequestQuery) -> RowPage:
    statement = SELECT_SUMMARIES.where(build_request_condition(context))
    statement = filter_by_location(statement, ServiceRequest, query)
    if query.search:
        statement = statement.where(await resolve_request_search_condition(context, query.search))
    if query.status:
        statement = statement.where(ServiceRequest.status == query.status)
    if query.type:
        statement = statement.where(ServiceRequest.type == query.type)
    if query.assignee_id:
        statement = statement.where(ServiceRequest.assignee_id == query.assignee_id)
    return await fetch_page(
        context.session, statement, query, order_by=[ServiceRequest.number], descending=True
    )


async def get_request(context: CompanyContext, request_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_DETAIL.where(build_request_condition(context))
    request = await fetch_record_row(context, ServiceRequest, request_id, statement)
    if context.is_customer:
        return request | {"assignee_id": None, "assignee_name": None}
    return request


async def list_comments(
    context: CompanyContext, request_id: uuid.UUID, query: PageQuery
) -> RowPage:
    """List the comments, newest first."""
    await get_request(context, request_id)
    statement = SELECT_COMMENTS.where(
        build_comment_condition(context), RequestComment.request_id == request_id
    )
    order_by = [RequestComment.created_at, RequestComment.id]
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def get_comment(context: CompanyContext, comment_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_COMMENTS.where(build_comment_condition(context))
    return await fetch_record_row(context, RequestComment, comment_id, statement)
