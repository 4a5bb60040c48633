"""Loads a membership's permission matrix."""

from typing import Any

from sqlalchemy import JSON, case, func, literal_column, null, select
from sqlalchemy.dialects.postgresql import array

from liwan.auth.models import User
from liwan.companies.models import Company, Membership, Permission
from liwan.companies.schemas import ScreenPermission
from liwan.core.permissions import ACTIONS, SCREENS, Action, Member, Screen

ACTION_NAMES = array(
    [case((getattr(Permission, f"can_{name}"), literal_column(f"'{name}'"))) for name in ACTIONS]
)

# A column for a select on Membership: {screen: [action, ...]}, or NULL without permission rows.
GRANTED_ACTIONS = (
    select(
        func.json_object_agg(Permission.screen, func.array_remove(ACTION_NAMES, null()), type_=JSON)
    )
    .where(
        Permission.company_id == Membership.company_id, Permission.membership_id == Membership.id
    )
    .scalar_subquery()
    .label("granted_actions")
)

# A column for a select on Membership, User and Company. Only the founding membership works without
# a verified address: otherwise, whoever first signs up with an invited address would get its role.
REQUIRES_EMAIL_VERIFICATION = (
    User.email_verified_at.is_(None)
    & ((Company.created_by != User.id) | Membership.invite_email.is_not(None))
).label("requires_email_verification")


def build_member(membership: Any, granted_actions: dict[Screen, list[Action]] | None) -> Member:
    """Build a `Member` from a `Membership`, or from a row with its columns."""
    return Member(
        id=membership.id,
        role=membership.role,
        is_supervisor=membership.is_supervisor,
        is_technician=membership.is_technician,
        party_id=membership.party_id,
        granted_actions=granted_actions or {},
    )


def list_permissions(member: Member) -> list[ScreenPermission]:
    """List the effective permissions of `member`, one item for each screen."""
    return [
        ScreenPermission(
            screen=screen,
            can_view=member.has_permission(screen, "view"),
            can_create=member.has_permission(screen, "create"),
            can_edit=member.has_permission(screen, "edit"),
            can_delete=member.has_permission(screen, "delete"),
        )
        for screen in SCREENS
    ]
