"""The signed-in user's own profile."""

from dataclasses import replace

from sqlalchemy import bindparam, select

from liwan.auth.access import UserContext
from liwan.auth.models import User
from liwan.companies.members import (
    GRANTED_ACTIONS,
    REQUIRES_EMAIL_VERIFICATION,
    build_member,
    list_permissions,
)
from liwan.companies.models import Company, Membership
from liwan.companies.schemas import CompanyResponse
from liwan.core.records import apply_changes
from liwan.users.schemas import CurrentUser, OwnMembership, UserUpdate

SELECT_OWN_MEMBERSHIPS = (
    select(Membership, Company, GRANTED_ACTIONS, REQUIRES_EMAIL_VERIFICATION)
    .join_from(Membership, User)
    .join_from(Membership, Company)
    .where(Membership.user_id == bindparam("user_id"), Membership.status == "active")
    .order_by(Membership.created_at, Membership.id)
)


async def get_current_user(context: UserContext) -> CurrentUser:
    rows = await context.session.execute(SELECT_OWN_MEMBERSHIPS, {"user_id": context.user_id})
    memberships = [
        OwnMembership(
            id=membership.id,
            company_id=company.id,
            role=membership.role,
            status=membership.status,
            is_supervisor=membership.is_supervisor,
            is_technician=membership.is_technician,
            party_id=membership.party_id,
            requires_email_verification=requires_email_verification,
            permissions=list_permissions(build_member(membership, granted_actions)),
            company=CompanyResponse.model_validate(company),
        )
        for membership, company, granted_actions, requires_email_verification in rows
    ]
    return CurrentUser(
        id=context.user_id,
        email=context.email,
        display_name=context.display_name,
        locale=context.locale,
        is_email_verified=context.is_email_verified,
        memberships=memberships,
    )


async def update_current_user(context: UserContext, body: UserUpdate) -> CurrentUser:
    user = await context.session.get_one(User, context.user_id)
    apply_changes(user, body.model_dump(exclude_unset=True))
    return await get_current_user(
        replace(context, display_name=user.display_name, locale=user.locale)
    )
