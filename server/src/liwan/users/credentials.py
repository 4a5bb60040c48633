"""The changes of an account that need its current password."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.access import UserContext
from liwan.auth.codes import revoke_codes
from liwan.auth.models import User
from liwan.auth.passwords import hash_password, verify_password
from liwan.auth.sessions import end_user_sessions
from liwan.core.database import configure_transaction
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.idempotency import IdempotencyKey
from liwan.core.rate_limits import RateLimit, count_attempt
from liwan.mail.models import OutboxMessage
from liwan.mail.service import queue_mail
from liwan.team.accounts import accept_invitations, leave_all_companies, release_invitations
from liwan.team.rules import lock_email
from liwan.users.mails import build_password_changed_mail
from liwan.users.schemas import EmailChange, PasswordChange
from liwan.users.verification import lock_user, mail_code

PASSWORD_CHECK_BY_USER = RateLimit("password_check_by_user", 10, timedelta(minutes=15))
EMAIL_CHANGE_BY_USER = RateLimit("email_change_by_user", 5, timedelta(days=1))


async def check_password(context: UserContext, password: str, field: str) -> str | None:
    """Return the hash that `password` matches, or raise a field error, which keeps the session."""
    async with context.runtime.begin_transaction() as session:
        await count_attempt(session, PASSWORD_CHECK_BY_USER, str(context.user_id))
        password_hash = await session.scalar(
            select(User.password_hash).filter_by(id=context.user_id)
        )
    if not await verify_password(password, password_hash):
        raise InvalidFieldError(field, "incorrect", f"{field} is not the account's password")
    return password_hash


@asynccontextmanager
async def lock_account(
    context: UserContext, password_hash: str | None, *other_emails: str
) -> AsyncIterator[tuple[AsyncSession, User]]:
    """Open a transaction that holds the user, unless its credentials changed since the check."""
    async with context.runtime.begin_transaction() as session:
        await configure_transaction(
            session, company_id=None, user_id=context.user_id, source=context.source
        )
        for email in sorted({context.email, *other_emails}):
            await lock_email(session, email)
        user = await lock_user(
            session, id=context.user_id, email=context.email, password_hash=password_hash
        )
        if user is None:
            raise ApiError("unauthenticated", "the credentials changed during the request")
        yield session, user


async def change_password(context: UserContext, body: PasswordChange) -> None:
    password_hash = await check_password(context, body.current_password, "currentPassword")
    new_password_hash = await hash_password(body.new_password)
    async with lock_account(context, password_hash) as (session, user):
        user.password_hash = new_password_hash
        await revoke_codes(session, user.id)
        await end_user_sessions(session, user.id, kept_session_id=context.session_id)
        if user.email_verified_at is not None:
            mail = build_password_changed_mail(user.locale)
            await queue_mail(session, context.email, user.locale, mail)


async def change_email(context: UserContext, body: EmailChange) -> None:
    password_hash = await check_password(context, body.password, "password")
    async with lock_account(context, password_hash, body.email) as (session, user):
        if user.email_verified_at is not None:
            raise InvalidFieldError("email", "immutable", "email is fixed once it is verified")
        await count_attempt(session, EMAIL_CHANGE_BY_USER, str(user.id))
        user.email = body.email
        await revoke_codes(session, user.id)
        await release_invitations(session, user.id)
        await accept_invitations(session, user.id, body.email)
        await mail_code(session, context.runtime.settings, body.email, "email_verification")


async def delete_account(context: UserContext, password: str) -> None:
    """Erase the address and the password. The row keeps the display name for the audit log."""
    password_hash = await check_password(context, password, "password")
    async with lock_account(context, password_hash) as (session, user):
        if user.email_verified_at is None:
            await release_invitations(session, user.id)
        await leave_all_companies(session, user.id, context.email)
        await revoke_codes(session, user.id)
        await end_user_sessions(session, user.id)
        await session.execute(delete(OutboxMessage).filter_by(recipient=context.email))
        await session.execute(delete(IdempotencyKey).filter_by(user_id=user.id))
        user.email = user.password_hash = user.email_verified_at = None
