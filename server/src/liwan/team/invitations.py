"""Creates invitations, and mails them."""

import uuid
from datetime import timedelta
from typing import Any

from sqlalchemy import select

from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidTransitionError
from liwan.core.rate_limits import RateLimit, count_attempt
from liwan.core.records import get_record, insert_record
from liwan.mail.service import queue_mail
from liwan.team.mails import build_invitation_mail
from liwan.team.rules import begin_team_change, check_manages_role, check_role_fields, lock_email
from liwan.team.schemas import InvitationInput
from liwan.team.service import get_membership, reset_matrix

INVITATION_BY_USER = RateLimit("invitation_by_user", 200, timedelta(days=1))
INVITATION_BY_RECIPIENT = RateLimit("invitation_by_recipient", 5, timedelta(hours=1))


async def invite_member(context: CompanyContext, body: InvitationInput) -> dict[str, Any]:
    membership = await create_membership(context, body)
    await mail_invitation(context, membership, body.email)
    return await get_membership(context, membership.id)


async def create_membership(context: CompanyContext, body: InvitationInput) -> Membership:
    """Create the membership without a mail. It is active at once if the address has an account."""
    await lock_email(context.session, body.email)
    check_manages_role(await begin_team_change(context), body.role)
    user_id = await context.session.scalar(select(User.id).filter_by(email=body.email))

    # A former member gets the old membership back, with its history and assignments.
    membership = await find_membership(context, user_id, body.email)
    if membership is None:
        membership = Membership()
    elif membership.status != "removed":
        raise ApiError(
            "duplicate_record",
            f"email already has a membership with status={membership.status}",
            fields={"email": "duplicate"},
            params={"reason": "membership"},
        )
    membership.user_id = user_id
    membership.invite_email = body.email
    membership.status = "active" if user_id else "invited"
    membership.role = body.role
    membership.party_id = body.party_id
    membership.is_supervisor = body.is_supervisor
    membership.is_technician = body.is_technician
    check_role_fields(membership)
    await insert_record(context, membership)
    await reset_matrix(context, membership, body.permission_preset)
    return membership


async def find_membership(
    context: CompanyContext, user_id: uuid.UUID | None, email: str
) -> Membership | None:
    keys = {"user_id": user_id} if user_id else {"user_id": None, "invite_email": email}
    return await context.session.scalar(
        select(Membership)
        .filter_by(company_id=context.company.id, **keys)
        .with_for_update(key_share=True)
    )


async def resend_invitation(context: CompanyContext, membership_id: uuid.UUID) -> dict[str, Any]:
    caller_role = await begin_team_change(context)
    membership = await get_record(context, Membership, membership_id)
    check_manages_role(caller_role, membership.role)
    if membership.status == "removed" or membership.invite_email is None:
        raise InvalidTransitionError("membership", membership.status, "resend")
    await mail_invitation(context, membership, membership.invite_email)
    return await get_membership(context, membership.id)


async def mail_invitation(context: CompanyContext, membership: Membership, email: str) -> None:
    session = context.session
    await count_attempt(session, INVITATION_BY_USER, str(context.user_id))
    await count_attempt(session, INVITATION_BY_RECIPIENT, f"{context.company.id}:{email}")
    user_locale = await session.scalar(select(User.locale).filter_by(id=membership.user_id))
    locale = user_locale or context.company.default_locale
    inviter_names = await session.scalars(select(User.display_name).filter_by(id=context.user_id))
    mail = build_invitation_mail(
        locale,
        company_name=context.company.get_name(locale),
        inviter_name=inviter_names.one(),
        email=email,
        role=membership.role,
        has_account=membership.user_id is not None,
    )
    await queue_mail(session, email, locale, mail)
