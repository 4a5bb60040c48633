"""Writes of requests and their comments."""

import uuid

from sqlalchemy import select

from liwan.companies.staff import get_assignee
from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError, InvalidTransitionError, NotFoundError
from liwan.core.models import get_current_time
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    get_record,
    insert_record,
)
from liwan.maintenance.models import RequestComment, ServiceRequest
from liwan.maintenance.notifications import notify_assignee
from liwan.maintenance.schemas import RequestCommentInput, RequestInput, RequestUpdate
from liwan.maintenance.targets import resolve_party_id, resolve_target
from liwan.maintenance.visibility import build_request_condition


async def find_visible_request(
    context: CompanyContext, request_id: uuid.UUID
) -> ServiceRequest | None:
    statement = select(ServiceRequest).where(
        build_request_condition(context), ServiceRequest.id == request_id
    )
    return await context.session.scalar(statement)


async def create_request(context: CompanyContext, body: RequestInput) -> ServiceRequest:
    if body.assignee_id:
        if context.is_customer:
            raise ApiError("permission_denied", "a customer cannot set assigneeId")
        await get_assignee(context, body.assignee_id)
    target = await resolve_target(context, body.target_type, body.target_id, "targetId")
    party_id = await resolve_party_id(context, target, share_with_tenant=body.share_with_tenant)
    [number] = await allocate_numbers(context, "request")
    request = ServiceRequest(
        number=number,
        target_type=body.target_type,
        building_id=target.building_id,
        unit_id=target.unit_id,
        type=body.type,
        description=body.description,
        status="open",
        assignee_id=body.assignee_id,
        party_id=party_id,
        created_by=context.user_id,
    )
    await insert_record(context, request)
    await notify_assignee(context, request)
    return request


async def update_request(
    context: CompanyContext, request_id: uuid.UUID, body: RequestUpdate
) -> None:
    request = await get_record(context, ServiceRequest, request_id, for_update=True)
    check_version(request, body.version)
    new_assignee_id = body.assignee_id if body.assignee_id != request.assignee_id else None
    if new_assignee_id:
        await get_assignee(context, new_assignee_id)
    apply_changes(request, body.get_changes())
    if new_assignee_id:
        await notify_assignee(context, request)


async def delete_request(context: CompanyContext, request_id: uuid.UUID) -> None:
    request = await get_record(context, ServiceRequest, request_id, for_update=True)
    await delete_record(context, request)


async def start_request(context: CompanyContext, request_id: uuid.UUID) -> None:
    request = await get_record(context, ServiceRequest, request_id, for_update=True)
    if request.status != "open":
        raise InvalidTransitionError("request", request.status, "start")
    request.status = "in_progress"
    request.started_at = get_current_time()


async def complete_request(context: CompanyContext, request_id: uuid.UUID) -> None:
    request = await get_record(context, ServiceRequest, request_id, for_update=True)
    if request.status == "done":
        raise InvalidTransitionError("request", request.status, "complete")
    request.status = "done"
    request.completed_at = get_current_time()


async def reopen_request(context: CompanyContext, request_id: uuid.UUID) -> None:
    request = await get_record(context, ServiceRequest, request_id, for_update=True)
    if request.status == "open":
        raise InvalidTransitionError("request", request.status, "reopen")
    request.status = "open"
    request.started_at = None
    request.completed_at = None


async def create_comment(
    context: CompanyContext, request_id: uuid.UUID, body: RequestCommentInput
) -> RequestComment:
    if await find_visible_request(context, request_id) is None:
        raise NotFoundError("request", request_id)
    comment = RequestComment(
        request_id=request_id,
        text=body.text,
        is_shared=body.is_shared or context.is_customer,
        created_by=context.user_id,
    )
    return await insert_record(context, comment)
