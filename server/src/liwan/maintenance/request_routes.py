import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import AnyMember, require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, PageQuery
from liwan.core.routing import create_router
from liwan.maintenance import request_queries, request_service, targets
from liwan.maintenance.schemas import (
    RequestCommentInput,
    RequestCommentResponse,
    RequestDetail,
    RequestInput,
    RequestQuery,
    RequestSummary,
    RequestUpdate,
    TargetQuery,
    TargetResponse,
)

router = create_router("/requests", "Request")
target_router = create_router("/targets", "Unit")

CanView = Annotated[CompanyContext, require_permission("requests", "view", allow_customer=True)]
CanCreate = Annotated[CompanyContext, require_permission("requests", "create", allow_customer=True)]
CanComment = Annotated[CompanyContext, require_permission("requests", "edit", allow_customer=True)]
CanEdit = Annotated[CompanyContext, require_permission("requests", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("requests", "delete")]


@target_router.get("", response_model=Page[TargetResponse])
async def list_targets(context: AnyMember, query: Annotated[TargetQuery, Query()]) -> object:
    return await targets.list_targets(context, query)


@router.get("", response_model=Page[RequestSummary])
async def list_requests(context: CanView, query: Annotated[RequestQuery, Query()]) -> object:
    return await request_queries.list_requests(context, query)


@router.post("", status_code=201, response_model=RequestDetail)
async def create_request(context: CanCreate, body: RequestInput) -> object:
    request = await request_service.create_request(context, body)
    return await request_queries.get_request(context, request.id)


@router.get("/{id}", response_model=RequestDetail)
async def get_request(context: CanView, id: uuid.UUID) -> object:
    return await request_queries.get_request(context, id)


@router.patch("/{id}", response_model=RequestDetail)
async def update_request(context: CanEdit, id: uuid.UUID, body: RequestUpdate) -> object:
    await request_service.update_request(context, id, body)
    return await request_queries.get_request(context, id)


@router.delete("/{id}", status_code=204)
async def delete_request(context: CanDelete, id: uuid.UUID) -> None:
    await request_service.delete_request(context, id)


@router.post("/{id}/start", response_model=RequestDetail)
async def start_request(context: CanEdit, id: uuid.UUID) -> object:
    await request_service.start_request(context, id)
    return await request_queries.get_request(context, id)


@router.post("/{id}/complete", response_model=RequestDetail)
async def complete_request(context: CanEdit, id: uuid.UUID) -> object:
    await request_service.complete_request(context, id)
    return await request_queries.get_request(context, id)


@router.post("/{id}/reopen", response_model=RequestDetail)
async def reopen_request(context: CanEdit, id: uuid.UUID) -> object:
    await request_service.reopen_request(context, id)
    return await request_queries.get_request(context, id)


@router.get("/{id}/comments", response_model=Page[RequestCommentResponse])
async def list_request_comments(
    context: CanView, id: uuid.UUID, query: Annotated[PageQuery, Query()]
) -> object:
    return await request_queries.list_comments(context, id, query)


@router.post("/{id}/comments", status_code=201, response_model=RequestCommentResponse)
async def create_request_comment(
    context: CanComment, id: uuid.UUID, body: RequestCommentInput
) -> object:
    comment = await request_service.create_comment(context, id, body)
    return await request_queries.get_comment(context, comment.id)
