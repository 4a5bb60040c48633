"""Which requests and visits a member may see.

Each condition includes the company and the screen's permission, so it is all that a query needs.
"""

from typing import Literal

from sqlalchemy import ColumnElement, exists, false
from sqlalchemy.orm import aliased

from liwan.core.context import CompanyContext
from liwan.core.lists import Caller, get_caller
from liwan.maintenance.models import RequestComment, ServiceRequest, Visit

Scope = Literal["company", "party", "assigned", "none"]

ASSIGNED_VISIT = aliased(Visit, name="assigned_visits")


def is_restricted_technician(context: CompanyContext) -> bool:
    """Return whether the member sees only assigned visits, and may change none."""
    member = context.member
    if member is None or member.role != "member":
        return False
    return member.is_technician and not member.is_supervisor


def get_visit_scope(context: CompanyContext) -> Scope:
    if context.is_customer:
        return "party"
    if not context.has_permission("visits"):
        return "none"
    return "assigned" if is_restricted_technician(context) else "company"


def get_request_scope(context: CompanyContext) -> Scope:
    """Without the `requests` permission, a member reads the requests of their assigned visits."""
    if context.is_customer:
        return "party"
    if context.has_permission("requests"):
        return "company"
    return "assigned" if context.has_permission("visits") else "none"


def build_visit_scope_condition(scope: Scope, caller: Caller) -> ColumnElement[bool]:
    is_in_company = Visit.company_id == caller.company_id
    match scope:
        case "company":
            return is_in_company
        case "party":
            return is_in_company & (Visit.party_id == caller.party_id)
        case "assigned":
            return is_in_company & (Visit.technician_id == caller.member_id)
        case "none":
            return false()


def build_request_scope_condition(scope: Scope, caller: Caller) -> ColumnElement[bool]:
    is_in_company = ServiceRequest.company_id == caller.company_id
    match scope:
        case "company":
            return is_in_company
        case "party":
            return is_in_company & (ServiceRequest.party_id == caller.party_id)
        case "assigned":
            return is_in_company & exists().where(
                ASSIGNED_VISIT.company_id == ServiceRequest.company_id,
                ASSIGNED_VISIT.request_id == ServiceRequest.id,
                ASSIGNED_VISIT.technician_id == caller.member_id,
            )
        case "none":
            return false()


def build_visit_condition(context: CompanyContext) -> ColumnElement[bool]:
    return build_visit_scope_condition(get_visit_scope(context), get_caller(context))


def build_request_condition(context: CompanyContext) -> ColumnElement[bool]:
    """Match the requests whose text and files the member may read."""
    return build_request_scope_condition(get_request_scope(context), get_caller(context))


def build_comment_condition(context: CompanyContext) -> ColumnElement[bool]:
    is_in_company = RequestComment.company_id == context.company.id
    if context.is_customer:
        is_on_own_request = exists().where(
            build_request_condition(context), ServiceRequest.id == RequestComment.request_id
        )
        return is_in_company & RequestComment.is_shared & is_on_own_request
    return is_in_company if context.has_permission("requests") else false()
