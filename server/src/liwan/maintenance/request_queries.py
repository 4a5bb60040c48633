"""Reads of requests and their comments."""

import uuid
from collections.abc import Sequence
from typing import Any, get_args

from sqlalchemy import func, select

from liwan.auth.models import User
from liwan.companies.staff import select_member_name
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    CALLER,
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
)
from liwan.core.models import select_label
from liwan.core.paging import PageQuery, RowPage, fetch_page
from liwan.core.records import fetch_record_row
from liwan.core.search_index import PageKeys, build_matching_keys, build_matching_keys_by_reference
from liwan.maintenance.models import RequestComment, RequestStatus, RequestType, ServiceRequest
from liwan.maintenance.schemas import RequestQuery
from liwan.maintenance.targets import list_location_columns
from liwan.maintenance.visibility import (
    Scope,
    build_comment_condition,
    build_request_condition,
    build_request_scope_condition,
    get_request_scope,
)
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


def build_request_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    """Match the request's number and description, or the name of its unit or building."""
    by_description = build_matching_keys(ServiceRequest, keys, words)
    by_unit = build_matching_keys_by_reference(
        Unit,
        keys,
        words,
        reference=ServiceRequest.unit_id,
        copied_text=ServiceRequest.location_text,
    )
    by_building = build_matching_keys_by_reference(
        Building,
        PageKeys(keys.statement.where(ServiceRequest.unit_id.is_(None)), keys.condition),
        words,
        reference=ServiceRequest.building_id,
        copied_text=ServiceRequest.location_text,
    )
    return func.array_cat(by_description, func.array_cat(by_unit, by_building))


REQUEST_LIST = ListDefinition(
    ServiceRequest,
    SELECT_SUMMARIES,
    order_by=[ServiceRequest.number],
    descending=True,
    filters={
        **build_equality_filters(
            ServiceRequest.unit_id, ServiceRequest.building_id, ServiceRequest.assignee_id
        ),
        "status": build_choice_filter(ServiceRequest.status, RequestStatus),
        "type": build_choice_filter(ServiceRequest.type, RequestType),
    },
    build_search=build_request_search,
)
CONDITION_BY_SCOPE = {
    scope: build_request_scope_condition(scope, CALLER) for scope in get_args(Scope)
}


async def list_requests(context: CompanyContext, query: RequestQuery) -> RowPage:
    conditions = [CONDITION_BY_SCOPE[get_request_scope(context)]]
    return await fetch_list_page(
        context, REQUEST_LIST, query, search=query.search, conditions=conditions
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
