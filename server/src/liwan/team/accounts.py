"""Updates a user's memberships, in all companies, when the account or its address changes."""

import uuid

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.companies.models import Membership
from liwan.core.errors import ApiError
from liwan.maintenance.technicians import unassign_future_visits
from liwan.team.rules import is_last_owner, lock_team


async def accept_invitations(session: AsyncSession, user_id: uuid.UUID, email: str) -> None:
    """Activate the invitations of `email`. The caller holds `lock_email`."""
    own_company_ids = select(Membership.company_id).filter_by(user_id=user_id).correlate(None)
    await session.execute(
        update(Membership)
        .where(
            Membership.invite_email == email,
            Membership.status == "invited",
            Membership.company_id.not_in(own_company_ids),
        )
        .values(user_id=user_id, status="active", version=Membership.version + 1)
    )


async def release_invitations(session: AsyncSession, user_id: uuid.UUID) -> None:
    """Detach the invitations from an account that gives up an address it never verified.

    They belong to the address. Otherwise the account could keep them by verifying another one.
    """
    memberships = await session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.invite_email.is_not(None))
        .with_for_update(key_share=True)
    )
    for membership in memberships:
        membership.user_id = None
        if membership.status == "active":
            membership.status = "invited"
    await session.flush()


async def leave_all_companies(session: AsyncSession, user_id: uuid.UUID, email: str) -> None:
    """Remove the user's memberships and erase `email` from them, or raise `last_owner`."""
    own_memberships = select(Membership).filter_by(user_id=user_id).order_by(Membership.company_id)
    for company_id in await session.scalars(
        own_memberships.with_only_columns(Membership.company_id)
    ):
        await lock_team(session, company_id)

    for membership in await session.scalars(own_memberships):
        if membership.status == "active" and await is_last_owner(session, membership):
            await close_team(session, membership)
        membership.status = "removed"
        await unassign_future_visits(session, membership)
    await session.flush()
    await session.execute(
        update(Membership).filter_by(invite_email=email, status="removed").values(invite_email=None)
    )


async def close_team(session: AsyncSession, owner: Membership) -> None:
    """Withdraw the invitations of a company whose only active member is `owner`."""
    is_colleague = (Membership.company_id == owner.company_id) & (Membership.id != owner.id)
    if await session.scalar(select(exists().where(is_colleague, Membership.status == "active"))):
        raise ApiError(
            "last_owner",
            f"the user is the last owner of company {owner.company_id}, which has other members",
            params={"reason": "account_deletion", "companyId": str(owner.company_id)},
        )
    await session.execute(
        update(Membership)
        .where(is_colleague, Membership.status == "invited")
        .values(status="removed", version=Membership.version + 1)
    )
