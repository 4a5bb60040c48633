"""Which requests and visits a member may see.

Each condition includes the company and the screen's permission, so it is all that a query needs.
"""

from sqlalchemy import ColumnElement, exists, false
from sqlalchemy.orm import aliased

from liwan.core.context import CompanyContext
from liwan.maintenance.models import RequestComment, ServiceRequest, Visit

ASSIGNED_VISIT = aliased(Visit, name="assigned_visits")


def is_restricted_technician(context: CompanyContext) -> bool:
    """Return whether the member sees only assigned visits, and may change none."""
    member = context.member
    if member is None or member.role != "member":
        return False
    return member.is_technician and not member.is_supervisor


def build_visit_condition(context: CompanyContext) -> ColumnElement[bool]:
    is_in_company = Visit.company_id == context.company.id
    if context.is_customer:
        return is_in_company & (Visit.party_id == context.get_member().party_id)
    if not context.has_permission("visits"):
        return false()
    if is_restricted_technician(context):
        return is_in_company & (Visit.technician_id == context.get_member().id)
    return is_in_company


def build_request_condition(context: CompanyContext) -> ColumnElement[bool]:
    """Match the requests whose text and files the member may read.

    Without the `requests` permission, these are the requests of the member's assigned visits.
    """
    is_in_company = ServiceRequest.company_id == context.company.id
    if context.is_customer:
        return is_in_company & (ServiceRequest.party_id == context.get_member().party_id)
    if context.has_permission("requests"):
        return is_in_company
    if not context.has_permission("visits"):
        return false()
    return is_in_company & exists().where(
        ASSIGNED_VISIT.company_id == ServiceRequest.company_id,
        ASSIGNED_VISIT.request_id == ServiceRequest.id,
        ASSIGNED_VISIT.technician_id == context.get_member().id,
    )


def build_comment_condition(context: CompanyContext) -> ColumnElement[bool]:
    is_in_company = RequestComment.company_id == context.company.id
    if context.is_customer:
        is_on_own_request = exists().where(
            build_request_condition(context), ServiceRequest.id == RequestComment.request_id
        )
        return is_in_company & RequestComment.is_shared & is_on_own_request
    return is_in_company if context.has_permission("requests") else false()
