"""Reads and writes a membership's matrix."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm.attributes import flag_modified

from liwan.companies.members import GRANTED_ACTIONS, build_member, list_permissions
from liwan.companies.models import Membership, Permission
from liwan.companies.schemas import ScreenPermission
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.records import check_version, get_record
from liwan.team.rules import begin_team_change, check_manages_role, check_not_removed
from liwan.team.schemas import PermissionMatrix, PermissionMatrixInput, ScreenPermissionInput


async def get_matrix(context: CompanyContext, membership_id: uuid.UUID) -> PermissionMatrix:
    # The version is read first, so that a concurrent write cannot pair it with older grants.
    membership = await get_record(context, Membership, membership_id)
    granted_actions = await context.session.scalar(
        select(GRANTED_ACTIONS)
        .select_from(Membership)
        .where(Membership.company_id == context.company.id, Membership.id == membership_id)
    )
    items = list_permissions(build_member(membership, granted_actions))
    return PermissionMatrix(items=items, version=membership.version)


async def replace_matrix(
    context: CompanyContext, membership_id: uuid.UUID, body: PermissionMatrixInput
) -> PermissionMatrix:
    caller_role = await begin_team_change(context)
    membership = await get_record(context, Membership, membership_id, for_update=True)
    check_manages_role(caller_role, membership.role)
    check_not_removed(membership)
    check_version(membership, body.version)
    if membership.role != "member":
        raise InvalidFieldError("items", "not_allowed", f"role={membership.role} has no matrix")
    if len({item.screen for item in body.items}) < len(body.items):
        raise InvalidFieldError("items", "duplicate", "items must name each screen at most once")
    previous_matrix = await get_matrix(context, membership.id)
    await write_matrix(context, membership.id, body.items)
    matrix = await get_matrix(context, membership.id)
    if matrix.items != previous_matrix.items:
        # The matrix shares the membership's version, because a change of role also replaces it.
        flag_modified(membership, "role")
        await context.session.flush()
    return PermissionMatrix(items=matrix.items, version=membership.version)


async def write_matrix(
    context: CompanyContext,
    membership_id: uuid.UUID,
    items: Sequence[ScreenPermission | ScreenPermissionInput],
) -> None:
    """Store `items` as the whole matrix. Unchanged rows stay, so the log shows only changes."""
    keys = {"company_id": context.company.id, "membership_id": membership_id}
    rows = await context.session.scalars(select(Permission).filter_by(**keys))
    rows_by_screen = {row.screen: row for row in rows}
    for item in items:
        if item.can_view or item.can_create or item.can_edit or item.can_delete:
            row = rows_by_screen.pop(item.screen, None) or Permission(**keys, screen=item.screen)
            row.can_view = True
            row.can_create = item.can_create
            row.can_edit = item.can_edit
            row.can_delete = item.can_delete
            context.session.add(row)
    for revoked_row in rows_by_screen.values():
        await context.session.delete(revoked_row)
    await context.session.flush()
