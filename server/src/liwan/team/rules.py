"""The role limits, and the locks that make them hold under concurrent requests."""

import uuid

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.models import User
from liwan.companies.members import REQUIRES_EMAIL_VERIFICATION
from liwan.companies.models import Company, Membership
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.locks import acquire_lock
from liwan.core.permissions import Role
from liwan.core.records import get_record

MANAGED_ROLES: dict[Role, tuple[Role, ...]] = {
    "owner": ("owner", "admin", "member", "customer"),
    "admin": ("member", "customer"),
    "member": (),
    "customer": (),
}


async def lock_email(session: AsyncSession, email: str) -> None:
    """Serialize the invitations of `email` with changes of its account. Precedes `lock_team`."""
    await acquire_lock(session, f"email:{email}")


async def lock_team(session: AsyncSession, company_id: uuid.UUID) -> None:
    await acquire_lock(session, f"team:{company_id}")


async def begin_team_change(context: CompanyContext) -> Role:
    """Lock the team and return the caller's role, which may have changed during the wait."""
    await lock_team(context.session, context.company.id)
    caller = await get_record(context, Membership, context.get_member().id, for_update=True)
    if caller.status != "active":
        raise ApiError("permission_denied", f"the caller's membership has status={caller.status}")
    return caller.role


def check_manages_role(caller_role: Role, role: Role) -> None:
    if role not in MANAGED_ROLES[caller_role]:
        raise ApiError("permission_denied", f"role={caller_role} cannot manage role={role}")


def check_role_fields(membership: Membership) -> None:
    """Check that only a customer has a party, and that only staff have flags."""
    if membership.role != "customer":
        if membership.party_id is not None:
            raise InvalidFieldError("partyId", "not_allowed", "partyId requires role=customer")
    elif membership.party_id is None:
        raise InvalidFieldError("partyId", "required", "role=customer requires partyId")
    elif membership.is_supervisor or membership.is_technician:
        field = "isSupervisor" if membership.is_supervisor else "isTechnician"
        raise InvalidFieldError(field, "not_allowed", f"role=customer cannot have {field}")


async def is_last_owner(session: AsyncSession, membership: Membership) -> bool:
    """Return whether `membership` is an owner and no other owner can open the company."""
    if membership.role != "owner":
        return False
    other_owners = (
        select(Membership.id)
        .join_from(Membership, User)
        .join_from(Membership, Company)
        .where(
            Membership.company_id == membership.company_id,
            Membership.id != membership.id,
            Membership.role == "owner",
            Membership.status == "active",
            ~REQUIRES_EMAIL_VERIFICATION,
        )
    )
    return not await session.scalar(select(exists(other_owners)))


async def check_not_last_owner(session: AsyncSession, membership: Membership) -> None:
    if await is_last_owner(session, membership):
        raise ApiError("last_owner", f"membership {membership.id} is the company's last owner")


def check_not_removed(membership: Membership) -> None:
    if membership.status == "removed":
        raise InvalidTransitionError("membership", membership.status, "change")
