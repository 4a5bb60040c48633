import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.maintenance import calendar, visit_queries, visit_service
from liwan.maintenance.schemas import (
    VisitCalendar,
    VisitCalendarQuery,
    VisitCancellationInput,
    VisitConfirmationInput,
    VisitConflictQuery,
    VisitConflicts,
    VisitDetail,
    VisitInput,
    VisitQuery,
    VisitRescheduleInput,
    VisitSummary,
    VisitUpdate,
)

router = create_router("/visits", "Visit")

CanView = Annotated[CompanyContext, require_permission("visits", "view", allow_customer=True)]
CanCreate = Annotated[CompanyContext, require_permission("visits", "create", allow_customer=True)]
CanEdit = Annotated[CompanyContext, require_permission("visits", "edit")]
# Status changes depend on the supervisor flag, which the service checks, and not on `edit`.
StaffCanView = Annotated[CompanyContext, require_permission("visits", "view")]


@router.get("", response_model=Page[VisitSummary])
async def list_visits(context: CanView, query: Annotated[VisitQuery, Query()]) -> object:
    return await visit_queries.list_visits(context, query)


@router.get("/calendar", response_model=VisitCalendar)
async def get_visit_calendar(
    context: CanView, query: Annotated[VisitCalendarQuery, Query()]
) -> object:
    return {"days": await calendar.list_visit_days(context, query.month)}


@router.get("/conflicts", response_model=VisitConflicts)
async def list_visit_conflicts(
    context: StaffCanView, query: Annotated[VisitConflictQuery, Query()]
) -> object:
    return {"items": await visit_queries.list_conflicts(context, query.start)}


@router.post("", status_code=201, response_model=VisitDetail)
async def create_visit(context: CanCreate, body: VisitInput) -> object:
    visit = await visit_service.create_visit(context, body)
    return await visit_queries.get_visit(context, visit.id)


@router.get("/{id}", response_model=VisitDetail)
async def get_visit(context: CanView, id: uuid.UUID) -> object:
    return await visit_queries.get_visit(context, id)


@router.patch("/{id}", response_model=VisitDetail)
async def update_visit(context: CanEdit, id: uuid.UUID, body: VisitUpdate) -> object:
    await visit_service.update_visit(context, id, body)
    return await visit_queries.get_visit(context, id)


@router.post("/{id}/confirm", response_model=VisitDetail)
async def confirm_visit(
    context: StaffCanView, id: uuid.UUID, body: VisitConfirmationInput | None = None
) -> object:
    await visit_service.confirm_visit(context, id, body or VisitConfirmationInput())
    return await visit_queries.get_visit(context, id)


@router.post("/{id}/reschedule", response_model=VisitDetail)
async def reschedule_visit(
    context: StaffCanView, id: uuid.UUID, body: VisitRescheduleInput
) -> object:
    await visit_service.reschedule_visit(context, id, body)
    return await visit_queries.get_visit(context, id)


@router.post("/{id}/cancel", response_model=VisitDetail)
async def cancel_visit(
    context: StaffCanView, id: uuid.UUID, body: VisitCancellationInput | None = None
) -> object:
    await visit_service.cancel_visit(context, id, body or VisitCancellationInput())
    return await visit_queries.get_visit(context, id)


@router.post("/{id}/complete", response_model=VisitDetail)
async def complete_visit(context: StaffCanView, id: uuid.UUID) -> object:
    await visit_service.complete_visit(context, id)
    return await visit_queries.get_visit(context, id)
