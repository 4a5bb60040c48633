"""Books visits and changes their status."""

import uuid

from liwan.companies.staff import get_assignee
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.models import get_current_time
from liwan.core.records import get_record, insert_record, update_record
from liwan.maintenance.calendar import check_start
from liwan.maintenance.models import BOOKED_VISIT_STATUSES, ServiceRequest, Visit
from liwan.maintenance.notifications import notify_participants
from liwan.maintenance.request_service import find_visible_request
from liwan.maintenance.schemas import (
    VisitCancellationInput,
    VisitConfirmationInput,
    VisitInput,
    VisitRescheduleInput,
    VisitUpdate,
)
from liwan.maintenance.targets import Target, is_current_tenant, resolve_party_id, resolve_target
from liwan.maintenance.visibility import is_restricted_technician


def check_write_access(context: CompanyContext) -> None:
    if is_restricted_technician(context):
        raise ApiError("permission_denied", "a technician without isSupervisor cannot write visits")


def check_supervisor(context: CompanyContext) -> None:
    if not context.get_member().is_supervisor:
        raise ApiError("permission_denied", "the membership lacks isSupervisor")


async def check_technician(context: CompanyContext, membership_id: uuid.UUID) -> None:
    if context.is_customer:
        raise ApiError("permission_denied", "a customer cannot set technicianId")
    await get_assignee(
        context, membership_id, "technicianId", require_technician=True, screen="visits"
    )


async def resolve_request(context: CompanyContext, request_id: uuid.UUID) -> ServiceRequest:
    request = await find_visible_request(context, request_id)
    if request is None:
        raise InvalidFieldError("requestId", "not_found", f"requestId={request_id} does not exist")
    target = Target(request.building_id, request.unit_id)
    if context.is_customer and not await is_current_tenant(context, request.party_id, target):
        raise InvalidFieldError(
            "requestId",
            "not_allowed",
            f"the customer has no current lease for the target of requestId={request_id}",
            params={"reason": "lease_ended"},
        )
    return request


async def resolve_visit_target(
    context: CompanyContext, body: VisitInput, request: ServiceRequest | None
) -> Target:
    """Return the target that `body` names, which defaults to its request's and lies within it."""
    if body.unit_id:
        target = await resolve_target(context, "unit", body.unit_id, "unitId")
    elif request:
        target_id = request.unit_id or request.building_id
        target = await resolve_target(context, request.target_type, target_id, "requestId")
    elif body.building_id:
        target = await resolve_target(context, "building", body.building_id, "buildingId")
    else:
        raise InvalidFieldError("unitId", "required", "unitId, buildingId or requestId is required")

    if body.building_id not in (None, target.building_id):
        raise InvalidFieldError("buildingId", "mismatch", "buildingId is not the visit's building")
    if request and (
        request.building_id != target.building_id or request.unit_id not in (None, target.unit_id)
    ):
        raise InvalidFieldError("unitId", "mismatch", "unitId is outside the request's target")
    return target


async def resolve_visit_party_id(
    context: CompanyContext, body: VisitInput, target: Target, request: ServiceRequest | None
) -> uuid.UUID | None:
    """Return the request's tenant while they still rent `target`, else as for any new record."""
    if request and request.party_id and await is_current_tenant(context, request.party_id, target):
        return request.party_id
    return await resolve_party_id(context, target, share_with_tenant=body.share_with_tenant)


async def create_visit(context: CompanyContext, body: VisitInput) -> Visit:
    check_write_access(context)
    if body.technician_id:
        await check_technician(context, body.technician_id)
    request = await resolve_request(context, body.request_id) if body.request_id else None
    target = await resolve_visit_target(context, body, request)
    await check_start(context, body.start, allow_non_working_day=body.allow_non_working_day)
    visit = Visit(
        building_id=target.building_id,
        unit_id=target.unit_id,
        request_id=body.request_id,
        start=body.start,
        status="requested",
        technician_id=body.technician_id,
        party_id=await resolve_visit_party_id(context, body, target, request),
        notes=None if context.is_customer else body.notes,
        customer_notes=body.notes if context.is_customer else None,
    )
    return await insert_record(context, visit)


async def update_visit(context: CompanyContext, visit_id: uuid.UUID, body: VisitUpdate) -> None:
    check_write_access(context)
    await update_record(context, Visit, visit_id, body)


async def lock_booked_visit(context: CompanyContext, visit_id: uuid.UUID, action: str) -> Visit:
    """Return the visit on which a supervisor takes `action`, unless it is cancelled or done."""
    check_supervisor(context)
    visit = await get_record(context, Visit, visit_id, for_update=True)
    if visit.status not in BOOKED_VISIT_STATUSES:
        raise InvalidTransitionError("visit", visit.status, action)
    return visit


async def assign_technician(
    context: CompanyContext, visit: Visit, body: VisitConfirmationInput
) -> None:
    if "technician_id" not in body.model_fields_set or body.technician_id == visit.technician_id:
        return
    if body.technician_id:
        await check_technician(context, body.technician_id)
    if visit.status != "requested":
        await notify_participants(context, visit, "unassigned")
    visit.technician_id = body.technician_id


async def confirm_visit(
    context: CompanyContext, visit_id: uuid.UUID, body: VisitConfirmationInput
) -> None:
    """Confirm the visit. A confirmed visit is confirmed again only to change its technician."""
    visit = await lock_booked_visit(context, visit_id, "confirm")
    previous_technician_id = visit.technician_id
    await assign_technician(context, visit, body)
    if visit.status == "confirmed" and visit.technician_id == previous_technician_id:
        raise InvalidTransitionError("visit", visit.status, "confirm")
    visit.status = "confirmed"
    visit.confirmed_at = get_current_time()
    await notify_participants(context, visit, "confirmed")


async def reschedule_visit(
    context: CompanyContext, visit_id: uuid.UUID, body: VisitRescheduleInput
) -> None:
    visit = await lock_booked_visit(context, visit_id, "reschedule")
    await check_start(context, body.start, allow_non_working_day=body.allow_non_working_day)
    await assign_technician(context, visit, body)
    if body.start != visit.start:
        visit.previous_start = visit.start
    visit.start = body.start
    visit.status = "rescheduled"
    visit.rescheduled_at = get_current_time()
    await notify_participants(context, visit, "rescheduled")


async def cancel_visit(
    context: CompanyContext, visit_id: uuid.UUID, body: VisitCancellationInput
) -> None:
    visit = await lock_booked_visit(context, visit_id, "cancel")
    visit.status = "cancelled"
    visit.cancellation_reason = body.reason
    visit.closed_at = get_current_time()
    await notify_participants(context, visit, "cancelled")


async def complete_visit(context: CompanyContext, visit_id: uuid.UUID) -> None:
    visit = await lock_booked_visit(context, visit_id, "complete")
    if visit.status == "requested":
        raise InvalidTransitionError("visit", visit.status, "complete")
    visit.status = "done"
    visit.closed_at = get_current_time()
