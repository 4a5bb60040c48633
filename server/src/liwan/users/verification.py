"""Email verification and password reset.

An attempt is counted in a transaction of its own, because a failed one rolls back. Limits are
keyed by address, so they behave alike with and without an account.
"""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.access import UserContext
from liwan.auth.codes import has_recent_code, issue_code, redeem_code, revoke_codes
from liwan.auth.models import CodePurpose, User
from liwan.auth.passwords import hash_password
from liwan.auth.sessions import end_user_sessions, start_session
from liwan.core.rate_limits import RateLimit, count_attempt, reset_attempts
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings
from liwan.mail.service import queue_mail
from liwan.users.mails import build_code_mail
from liwan.users.schemas import PasswordResetConfirmation

CODE_MAIL_BY_EMAIL = RateLimit("code_mail_by_email", 5, timedelta(hours=1))
CODE_FAILURE_BY_EMAIL = RateLimit("code_failure_by_email", 10, timedelta(days=1))
PASSWORD_RESET_BY_CLIENT = RateLimit("password_reset_by_client", 60, timedelta(hours=1))


async def lock_user(session: AsyncSession, **keys: object) -> User | None:
    return await session.scalar(select(User).filter_by(**keys).with_for_update(key_share=True))


async def mail_code(
    session: AsyncSession, settings: Settings, email: str, purpose: CodePurpose
) -> None:
    """Mail a code to `email`, if it has an account."""
    user = await lock_user(session, email=email)
    await count_attempt(session, CODE_MAIL_BY_EMAIL, f"{purpose}:{email}")
    if user is not None:
        code = await issue_code(session, settings, user, purpose)
        await queue_mail(session, email, user.locale, build_code_mail(user.locale, purpose, code))


async def request_verification(context: UserContext, *, keep_recent_code: bool) -> None:
    session = context.session
    if context.is_email_verified:
        return
    if keep_recent_code and await has_recent_code(session, context.user_id, "email_verification"):
        return
    await mail_code(session, context.runtime.settings, context.email, "email_verification")


async def confirm_verification(context: UserContext, code: str) -> None:
    # A retry after a lost response finds the address verified.
    if context.is_email_verified:
        return
    runtime = context.runtime
    async with runtime.begin_transaction() as session:
        await count_attempt(session, CODE_FAILURE_BY_EMAIL, context.email)
    async with runtime.begin_transaction() as session:
        user = await lock_user(session, id=context.user_id, email=context.email)
        await redeem_code(session, runtime.settings, user, "email_verification", code)
        await reset_attempts(session, CODE_FAILURE_BY_EMAIL, context.email)


async def request_password_reset(runtime: Runtime, email: str, client_address: str) -> None:
    async with runtime.begin_transaction() as session:
        await count_attempt(session, PASSWORD_RESET_BY_CLIENT, client_address)
        await mail_code(session, runtime.settings, email, "password_reset")


async def confirm_password_reset(
    runtime: Runtime, body: PasswordResetConfirmation, client_address: str
) -> str:
    """Set the password, end every session and return the token of a new one."""
    async with runtime.begin_transaction() as session:
        await count_attempt(session, PASSWORD_RESET_BY_CLIENT, client_address)
        await count_attempt(session, CODE_FAILURE_BY_EMAIL, body.email)

    password_hash = await hash_password(body.password)
    async with runtime.begin_transaction() as session:
        account = await lock_user(session, email=body.email)
        user = await redeem_code(session, runtime.settings, account, "password_reset", body.code)
        user.password_hash = password_hash
        await revoke_codes(session, user.id)
        await end_user_sessions(session, user.id)
        await reset_attempts(session, CODE_FAILURE_BY_EMAIL, body.email)
        return await start_session(session, runtime.settings, user.id)
