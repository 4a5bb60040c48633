"""The staff directory, and the memberships that other records name as assignee or technician."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, exists, select

from liwan.auth.models import User
from liwan.companies.models import Membership, Permission
from liwan.companies.schemas import StaffQuery
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.lists import ListDefinition, build_equality_filters, fetch_list_page
from liwan.core.models import join_on
from liwan.core.paging import RowPage
from liwan.core.permissions import SCREENS, Screen
from liwan.core.records import get_referenced_record
from liwan.core.search_index import PageKeys, build_matching_keys
from liwan.core.text import build_words_condition


def build_viewer_condition(screen: Screen) -> ColumnElement[bool]:
    return Membership.role.in_(["owner", "admin"]) | exists().where(
        join_on(Membership, Permission, Permission.membership_id),
        Permission.screen == screen,
        Permission.can_view,
    )


def build_staff_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    # The indexed text also holds the email, which this list must not reveal.
    condition = keys.condition & build_words_condition(User.normalized_name, words)
    return build_matching_keys(Membership, PageKeys(keys.statement, condition), words)


SELECT_STAFF = (
    select(
        Membership.id,
        Membership.role,
        Membership.is_supervisor,
        Membership.is_technician,
        User.display_name,
        User.normalized_name,
    )
    .join_from(Membership, User)
    .where(Membership.status == "active", Membership.party_id.is_(None))
)
STAFF_LIST = ListDefinition(
    Membership,
    SELECT_STAFF,
    order_by=[User.normalized_name, Membership.id],
    filters={
        **build_equality_filters(Membership.is_technician),
        "screen": {screen: build_viewer_condition(screen) for screen in SCREENS},
    },
    build_search=build_staff_search,
)


async def list_staff(context: CompanyContext, query: StaffQuery) -> RowPage:
    return await fetch_list_page(context, STAFF_LIST, query, search=query.search)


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
