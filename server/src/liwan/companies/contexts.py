"""Builds a `CompanyContext` for a session token, for a user, or for a scheduled task."""

import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import fields
from typing import Any

from sqlalchemy import Text, bindparam, cast, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.models import User
from liwan.auth.sessions import SELECT_SESSION, extend_session, fetch_live_session, is_extension_due
from liwan.companies.members import GRANTED_ACTIONS, REQUIRES_EMAIL_VERIFICATION, build_member
from liwan.companies.models import Company, Membership
from liwan.core.context import CompanyContext, CompanyProfile
from liwan.core.countries import Locale
from liwan.core.database import (
    APPLICATION_ROLE,
    Source,
    build_transaction_settings,
    configure_transaction,
)
from liwan.core.errors import ApiError
from liwan.core.permissions import Member
from liwan.core.runtime import Runtime

PROFILE_FIELD_NAMES = [field.name for field in fields(CompanyProfile) if field.name != "id"]
PROFILE_COLUMNS = [getattr(Company, name) for name in PROFILE_FIELD_NAMES]
ACCESS_COLUMNS = [
    Membership.id,
    Membership.role,
    Membership.is_supervisor,
    Membership.is_technician,
    Membership.party_id,
    GRANTED_ACTIONS,
    REQUIRES_EMAIL_VERIFICATION,
    *PROFILE_COLUMNS,
]
IS_ACTIVE_MEMBERSHIP = (
    (Membership.user_id == User.id)
    & (Membership.company_id == bindparam("company_id"))
    & (Membership.status == "active")
)

# Without an active membership the company is unset, and row-level security admits no row.
MEMBERSHIP_SETTINGS = build_transaction_settings(
    role=literal(APPLICATION_ROLE),
    company_id=cast(Membership.company_id, Text),
    user_id=cast(User.id, Text),
    source=bindparam("source"),
)

# One query authenticates a request, authorizes it and restricts its transaction to the company.
SELECT_SESSION_ACCESS = (
    SELECT_SESSION.add_columns(*ACCESS_COLUMNS, MEMBERSHIP_SETTINGS)
    .outerjoin(Membership, IS_ACTIVE_MEMBERSHIP)
    .outerjoin(Company, Company.id == Membership.company_id)
)
SELECT_USER_ACCESS = (
    select(User.id.label("user_id"), User.locale, *ACCESS_COLUMNS)
    .outerjoin_from(User, Membership, IS_ACTIVE_MEMBERSHIP)
    .outerjoin(Company, Company.id == Membership.company_id)
    .where(User.id == bindparam("user_id"))
)


def build_profile(company_id: uuid.UUID, row: Any) -> CompanyProfile:
    return CompanyProfile(company_id, *(getattr(row, name) for name in PROFILE_FIELD_NAMES))


def authorize_member(company_id: uuid.UUID | None, row: Any) -> tuple[CompanyProfile, Member]:
    if company_id is None or row.id is None:
        raise ApiError("permission_denied", f"the user is no member of company_id={company_id}")
    if row.requires_email_verification:
        raise ApiError("email_not_verified", "the user must verify the email address first")
    return build_profile(company_id, row), build_member(row, row.granted_actions)


async def load_token_context(
    runtime: Runtime,
    session: AsyncSession,
    *,
    token: str | None,
    company_id: uuid.UUID | None,
    source: Source,
    locale: Locale | None = None,
) -> CompanyContext:
    row = await fetch_live_session(
        session,
        runtime.settings,
        token,
        SELECT_SESSION_ACCESS,
        company_id=company_id,
        source=source,
    )
    company, member = authorize_member(company_id, row)
    context = CompanyContext(
        runtime, session, company, row.user_id, member, source, locale or row.locale
    )
    context.activate_currency()
    if is_extension_due(row.last_used_at):
        # Only the login role may write sessions.
        await configure_transaction(session, company_id=None, user_id=row.user_id, source=source)
        await extend_session(session, row.session_id)
        await context.activate()
    return context


@asynccontextmanager
async def open_user_context(
    runtime: Runtime,
    company_id: uuid.UUID,
    user_id: uuid.UUID,
    source: Source,
    locale: Locale | None = None,
) -> AsyncIterator[CompanyContext]:
    """Open a transaction outside a request, with the user's current permissions."""
    async with runtime.begin_transaction() as session:
        parameters = {"company_id": company_id, "user_id": user_id}
        row = (await session.execute(SELECT_USER_ACCESS, parameters)).one()
        company, member = authorize_member(company_id, row)
        context = CompanyContext(
            runtime, session, company, user_id, member, source, locale or row.locale
        )
        await context.activate()
        yield context


@asynccontextmanager
async def open_system_context(
    runtime: Runtime, company_id: uuid.UUID
) -> AsyncIterator[CompanyContext]:
    """Open a transaction for a scheduled task, which holds every permission."""
    async with runtime.begin_transaction() as session:
        result = await session.execute(select(*PROFILE_COLUMNS).where(Company.id == company_id))
        company = build_profile(company_id, result.one())
        context = CompanyContext(
            runtime, session, company, None, None, "system", company.default_locale
        )
        await context.activate()
        yield context
