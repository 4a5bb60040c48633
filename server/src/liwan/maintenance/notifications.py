"""Decides who is mailed about a request or a visit."""

from functools import partial

from sqlalchemy import select

from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.mail.service import queue_member_mail
from liwan.maintenance.mails import VisitEvent, build_assignment_mail, build_visit_mail
from liwan.maintenance.models import ServiceRequest, Visit
from liwan.maintenance.request_queries import get_request
from liwan.maintenance.visit_queries import get_visit


async def notify_assignee(context: CompanyContext, request: ServiceRequest) -> None:
    """Mail the request's assignee, unless they assigned it to themselves."""
    if request.assignee_id is None or request.assignee_id == context.get_member().id:
        return
    build_mail = partial(build_assignment_mail, await get_request(context, request.id))
    await queue_member_mail(context, request.assignee_id, build_mail, screen="requests")


async def notify_participants(context: CompanyContext, visit: Visit, event: VisitEvent) -> None:
    """Mail the visit's technician, and its customers unless the event is `unassigned`."""
    membership_ids = [visit.technician_id] if visit.technician_id else []
    if visit.party_id and event != "unassigned":
        membership_ids += await context.session.scalars(
            select(Membership.id).filter_by(company_id=context.company.id, party_id=visit.party_id)
        )
    details = await get_visit(context, visit.id)
    build_mail = partial(build_visit_mail, details, event, context.company)
    for membership_id in membership_ids:
        await queue_member_mail(context, membership_id, build_mail, screen="visits")
