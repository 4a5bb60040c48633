import uuid
from dataclasses import replace
from datetime import datetime, time, timedelta

from sqlalchemy import select

from dev.server.demo.accounts import DEMO_EMAILS
from liwan.auth.models import User
from liwan.companies.members import build_member
from liwan.companies.models import Membership
from liwan.company_holidays.service import find_holiday
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.maintenance import request_service, visit_service
from liwan.maintenance.models import ServiceRequest, Visit
from liwan.maintenance.schemas import (
    RequestCommentInput,
    RequestInput,
    VisitCancellationInput,
    VisitConfirmationInput,
    VisitInput,
    VisitRescheduleInput,
)
from liwan.parties.models import Party
from liwan.properties.models import Unit
from liwan.team.invitations import create_membership
from liwan.team.schemas import InvitationInput

CUSTOMER_PARTY_NAME = "Dana Trading"

UNIT_REQUEST_DESCRIPTIONS = [
    "Water heater trips the breaker when it starts",
    "تسريب ماء تحت حوض المطبخ",
    "Balcony door does not lock",
    "إضاءة الممر لا تعمل",
    "Bathroom extractor fan is noisy",
]


async def add_demo_data(context: CompanyContext) -> None:
    technician = await get_membership(context, "technician")
    confirmation = VisitConfirmationInput(technician_id=technician.id)
    await add_staff_records(context, confirmation)
    await add_customer_records(context, confirmation)


async def add_staff_records(context: CompanyContext, confirmation: VisitConfirmationInput) -> None:
    units = list(await context.session.scalars(select(Unit).order_by(Unit.sort_key).limit(5)))
    supervisor = await get_membership(context, "supervisor")
    requests = [
        await add_request(context, unit.id, description, supervisor.id)
        for unit, description in zip(units, UNIT_REQUEST_DESCRIPTIONS, strict=True)
    ]
    visits = [
        await add_visit(context, request, working_day_count=index + 1, hour=9 + index)
        for index, request in enumerate(requests)
    ]
    # A visit cannot be booked in the past, so today's are moved there afterwards.
    for request, visit, hour in zip(requests[:3], visits, (9, 11, 15), strict=False):
        await request_service.start_request(context, request.id)
        visit.start = context.company.get_day_start(context.today) + timedelta(hours=hour)
        await visit_service.confirm_visit(context, visit.id, confirmation)
    await visit_service.complete_visit(context, visits[0].id)
    await request_service.complete_request(context, requests[0].id)
    cancellation = VisitCancellationInput(reason="The tenant is travelling")
    await visit_service.cancel_visit(context, visits[4].id, cancellation)

    building_request = RequestInput(
        target_type="building",
        target_id=units[0].building_id,
        type="material",
        description="24 LED bulbs and 2 tins of paint for the stairwell",
    )
    await request_service.create_request(context, building_request)


async def add_customer_records(
    context: CompanyContext, confirmation: VisitConfirmationInput
) -> None:
    result = await context.session.execute(
        select(Contract.tenant_party_id, Contract.unit_id)
        .join(Party, Party.id == Contract.tenant_party_id)
        .where(Party.name == CUSTOMER_PARTY_NAME, Contract.status == "active")
        .where(Contract.start_date <= context.today, Contract.unit_id.is_not(None))
        .limit(1)
    )
    party_id, unit_id = result.one()
    invitation = InvitationInput(email=DEMO_EMAILS["customer"], role="customer", party_id=party_id)
    await create_membership(context, invitation)
    customer = await get_membership(context, "customer")
    customer_context = replace(
        context, user_id=customer.user_id, member=build_member(customer, None)
    )

    request = await add_request(
        customer_context, unit_id, "The air conditioner leaks over the door"
    )
    await request_service.start_request(context, request.id)
    for author_context, text, is_shared in [
        (context, "Third leak this year. The drain pump may need replacing.", False),
        (context, "Our technician will bring a new drain pump.", True),
        (customer_context, "Thank you. Someone is in the office from 8.", True),
    ]:
        comment = RequestCommentInput(text=text, is_shared=is_shared)
        await request_service.create_comment(author_context, request.id, comment)
    visit = await add_visit(customer_context, request, working_day_count=1, hour=10)
    reschedule = VisitRescheduleInput(
        start=await find_start(context, working_day_count=2, hour=13),
        technician_id=confirmation.technician_id,
    )
    await visit_service.reschedule_visit(context, visit.id, reschedule)

    request = await add_request(customer_context, unit_id, "Two ceiling lights flicker")
    await add_visit(customer_context, request, working_day_count=2, hour=13)


async def get_membership(context: CompanyContext, account: str) -> Membership:
    statement = select(Membership).join(User).where(User.email == DEMO_EMAILS[account])
    return (await context.session.scalars(statement)).one()


async def add_request(
    context: CompanyContext,
    unit_id: uuid.UUID,
    description: str,
    assignee_id: uuid.UUID | None = None,
) -> ServiceRequest:
    body = RequestInput(
        target_type="unit",
        target_id=unit_id,
        type="maintenance",
        description=description,
        assignee_id=assignee_id,
    )
    return await request_service.create_request(context, body)


async def add_visit(
    context: CompanyContext, request: ServiceRequest, *, working_day_count: int, hour: int
) -> Visit:
    start = await find_start(context, working_day_count=working_day_count, hour=hour)
    return await visit_service.create_visit(context, VisitInput(request_id=request.id, start=start))


async def find_start(context: CompanyContext, *, working_day_count: int, hour: int) -> datetime:
    """Return `hour` on the working day that is `working_day_count` working days after today."""
    day = context.today
    while working_day_count:
        day += timedelta(days=1)
        is_weekend = day.isoweekday() in context.company.weekend_days
        if not is_weekend and await find_holiday(context, day) is None:
            working_day_count -= 1
    return datetime.combine(day, time(hour), context.company.zone)
