import uuid
from typing import Annotated

from fastapi import Query

from liwan.cases import hearings, queries, service
from liwan.cases.schemas import (
    CaseInput,
    CaseNoteInput,
    CaseQuery,
    CaseResponse,
    CaseSummary,
    CaseTimelineItem,
    CaseTransitionInput,
    CaseUpdate,
    HearingInput,
    HearingQuery,
    HearingResponse,
    HearingUpdate,
)
from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, PageQuery
from liwan.core.routing import create_router

case_router = create_router("/cases", "Case")
# Hearings share the tag, because a case shows its next hearing and its timeline lists them all.
hearing_router = create_router("/hearings", "Case")
ROUTERS = [case_router, hearing_router]

CanView = Annotated[CompanyContext, require_permission("cases", "view")]
CanCreate = Annotated[CompanyContext, require_permission("cases", "create")]
CanEdit = Annotated[CompanyContext, require_permission("cases", "edit")]
CanDelete = Annotated[CompanyContext, require_permission("cases", "delete")]

EMPTY_TRANSITION = CaseTransitionInput()


@case_router.get("", response_model=Page[CaseSummary])
async def list_cases(context: CanView, query: Annotated[CaseQuery, Query()]) -> object:
    return await queries.list_cases(context, query)


@case_router.post("", status_code=201, response_model=CaseResponse)
async def create_case(context: CanCreate, body: CaseInput) -> object:
    case = await service.create_case(context, body)
    return await queries.get_case(context, case.id)


@case_router.get("/{id}", response_model=CaseResponse)
async def get_case(context: CanView, id: uuid.UUID) -> object:
    return await queries.get_case(context, id)


@case_router.patch("/{id}", response_model=CaseResponse)
async def update_case(context: CanEdit, id: uuid.UUID, body: CaseUpdate) -> object:
    await service.update_case(context, id, body)
    return await queries.get_case(context, id)


@case_router.delete("/{id}", status_code=204)
async def delete_case(context: CanDelete, id: uuid.UUID) -> None:
    await service.delete_case(context, id)


@case_router.post("/{id}/start", response_model=CaseResponse)
async def start_case(
    context: CanEdit, id: uuid.UUID, body: CaseTransitionInput = EMPTY_TRANSITION
) -> object:
    await service.change_status(context, id, "start", body.note)
    return await queries.get_case(context, id)


@case_router.post("/{id}/close", response_model=CaseResponse)
async def close_case(
    context: CanEdit, id: uuid.UUID, body: CaseTransitionInput = EMPTY_TRANSITION
) -> object:
    await service.change_status(context, id, "close", body.note)
    return await queries.get_case(context, id)


@case_router.post("/{id}/reopen", response_model=CaseResponse)
async def reopen_case(
    context: CanEdit, id: uuid.UUID, body: CaseTransitionInput = EMPTY_TRANSITION
) -> object:
    await service.change_status(context, id, "reopen", body.note)
    return await queries.get_case(context, id)


@case_router.post("/{id}/notes", status_code=201, response_model=CaseResponse)
async def add_case_note(context: CanEdit, id: uuid.UUID, body: CaseNoteInput) -> object:
    await service.add_note(context, id, body.note)
    return await queries.get_case(context, id)


@case_router.get("/{id}/timeline", response_model=Page[CaseTimelineItem])
async def list_case_timeline(
    context: CanView, id: uuid.UUID, query: Annotated[PageQuery, Query()]
) -> object:
    return await queries.list_timeline(context, id, query)


@hearing_router.get("", response_model=Page[HearingResponse])
async def list_hearings(context: CanView, query: Annotated[HearingQuery, Query()]) -> object:
    return await hearings.list_hearings(context, query)


@hearing_router.post("", status_code=201, response_model=HearingResponse)
async def create_hearing(context: CanCreate, body: HearingInput) -> object:
    return await hearings.create_hearing(context, body)


@hearing_router.get("/{id}", response_model=HearingResponse)
async def get_hearing(context: CanView, id: uuid.UUID) -> object:
    return await hearings.get_hearing(context, id)


@hearing_router.patch("/{id}", response_model=HearingResponse)
async def update_hearing(context: CanEdit, id: uuid.UUID, body: HearingUpdate) -> object:
    return await hearings.update_hearing(context, id, body)


@hearing_router.delete("/{id}", status_code=204)
async def delete_hearing(context: CanDelete, id: uuid.UUID) -> None:
    await hearings.delete_hearing(context, id)
