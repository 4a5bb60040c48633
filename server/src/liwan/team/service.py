"""Lists, changes and removes memberships."""

import uuid
from typing import Any

from sqlalchemy import func, select

from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
)
from liwan.core.models import select_label
from liwan.core.paging import RowPage
from liwan.core.permissions import MembershipStatus, Role
from liwan.core.records import apply_changes, check_version, fetch_record_row, get_record
from liwan.maintenance.technicians import unassign_future_visits
from liwan.parties.models import Party
from liwan.team.permissions import write_matrix
from liwan.team.presets import MATRIX_BY_PRESET, PermissionPreset
from liwan.team.rules import (
    begin_team_change,
    check_manages_role,
    check_not_last_owner,
    check_not_removed,
    check_role_fields,
)
from liwan.team.schemas import MembershipQuery, MembershipUpdate

EMAIL = func.coalesce(User.email, Membership.invite_email).label("email")

SELECT_MEMBERSHIPS = select(
    *Membership.__table__.columns,
    User.display_name,
    EMAIL,
    User.email_verified_at.is_not(None).label("is_email_verified"),
    select_label(Party.name, Membership.party_id).label("party_name"),
).outerjoin_from(Membership, User)
IS_NOT_REMOVED = Membership.status != "removed"
CONDITION_BY_ROLE = build_choice_filter(Membership.role, Role)
MEMBERSHIP_LIST = ListDefinition(
    Membership,
    SELECT_MEMBERSHIPS,
    order_by=[Membership.sort_key, Membership.id],
    filters={
        "status": build_choice_filter(Membership.status, MembershipStatus),
        "role": CONDITION_BY_ROLE,
        "group": {
            "staff": Membership.party_id.is_(None) & ~CONDITION_BY_ROLE["customer"],
            "customers": CONDITION_BY_ROLE["customer"],
        },
        **build_equality_filters(Membership.party_id),
    },
)


async def list_memberships(context: CompanyContext, query: MembershipQuery) -> RowPage:
    conditions = [] if query.status else [IS_NOT_REMOVED]
    return await fetch_list_page(
        context, MEMBERSHIP_LIST, query, search=query.search, conditions=conditions
    )


async def get_membership(context: CompanyContext, membership_id: uuid.UUID) -> dict[str, Any]:
    return await fetch_record_row(context, Membership, membership_id, SELECT_MEMBERSHIPS)


async def update_membership(
    context: CompanyContext, membership_id: uuid.UUID, body: MembershipUpdate
) -> dict[str, Any]:
    caller_role = await begin_team_change(context)
    membership = await get_record(context, Membership, membership_id, for_update=True)
    new_role = body.role or membership.role
    check_manages_role(caller_role, membership.role)
    check_manages_role(caller_role, new_role)
    check_not_removed(membership)
    check_version(membership, body.version)

    is_role_changed = new_role != membership.role
    if is_role_changed:
        await check_not_last_owner(context.session, membership)
        membership.party_id = None
    was_technician = membership.is_technician
    apply_changes(membership, body.get_changes())
    check_role_fields(membership)
    if was_technician and not membership.is_technician:
        await unassign_future_visits(context.session, membership)
    if is_role_changed:
        await reset_matrix(context, membership)
    return await get_membership(context, membership.id)


async def remove_membership(context: CompanyContext, membership_id: uuid.UUID) -> None:
    """Remove a member, withdraw an invitation, or leave with the caller's own `membership_id`."""
    caller_role = await begin_team_change(context)
    membership = await get_record(context, Membership, membership_id, for_update=True)
    if membership.id != context.get_member().id:
        check_manages_role(caller_role, membership.role)
    await check_not_last_owner(context.session, membership)
    membership.status = "removed"
    await unassign_future_visits(context.session, membership)


async def reset_matrix(
    context: CompanyContext, membership: Membership, preset: PermissionPreset | None = None
) -> None:
    items = MATRIX_BY_PRESET[preset or "basic"] if membership.role == "member" else []
    await write_matrix(context, membership.id, items)
