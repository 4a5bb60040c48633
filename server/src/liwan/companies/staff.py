"""The staff directory, and the memberships that other records name as assignee or technician."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, exists, select

from liwan.auth.models import User
from liwan.companies.models import Membership, Permission
from liwan.companies.schemas import StaffQuery
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.models import join_on
from liwan.core.paging import RowPage, fetch_page
from liwan.core.permissions import Screen
from liwan.core.records import get_referenced_record
from liwan.core.search_index import resolve_search_condition
from liwan.core.text import build_search_condition


def build_viewer_condition(screen: Screen) -> ColumnElement[bool]:
    return Membership.role.in_(["owner", "admin"]) | exists().where(
        join_on(Membership, Permission, Permission.membership_id),
        Permission.screen == screen,
        Permission.can_view,
    )


async def list_staff(context: CompanyContext, query: StaffQuery) -> RowPage:
    statement = (
        select(
            Membership.id,
            Membership.role,
            Membership.is_supervisor,
            Membership.is_technician,
            User.display_name,
            User.normalized_name,
        )
        .join_from(Membership, User)
        .where(
            Membership.company_id == context.company.id,
            Membership.status == "active",
            Membership.party_id.is_(None),
            # The indexed text also holds the email, which this list must not reveal.
            await resolve_search_condition(context, Membership, query.search),
            build_search_condition(User.normalized_name, query.search),
        )
    )
    if query.is_technician is not None:
        statement = statement.where(Membership.is_technician == query.is_technician)
    if query.screen:
        statement = statement.where(build_viewer_condition(query.screen))
    order_by = [User.normalized_name, Membership.id]
    return await fetch_page(context.session, statement, query, order_by=order_by)


async def get_assignee(
    context: CompanyContext,
    membership_id: uuid.UUID,
    field: str = "assigneeId",
    *,
    require_technician: bool = False,
    screen: Screen | None = None,
) -> Membership:
    """Return the active staff membership that the body's `field` names, or raise a field error."""
    membership = await get_referenced_record(context, Membership, membership_id, field)
    if membership.status != "active" or membership.role == "customer":
        raise InvalidFieldError(field, "not_found", f"{field}={membership_id} is not active staff")
    if require_technician and not membership.is_technician:
        raise InvalidFieldError(field, "not_allowed", f"{field}={membership_id} is no technician")
    if screen and not await context.session.scalar(
        select(build_viewer_condition(screen)).where(
            Membership.company_id == context.company.id, Membership.id == membership_id
        )
    ):
        raise InvalidFieldError(field, "not_allowed", f"{field} cannot view screen={screen}")
    return membership


def select_member_name(reference: Any) -> ScalarSelect[str]:
    """Select the display name of the membership that the column `reference` points at."""
    return (
        select(User.display_name)
        .join_from(Membership, User)
        .where(join_on(Membership, reference.class_, reference))
        .correlate_except(Membership, User)
        .scalar_subquery()
    )
