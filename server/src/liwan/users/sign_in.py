"""Sign-up and sign-in. Neither holds a database connection while it hashes a password."""

from datetime import timedelta

from sqlalchemy import select

from liwan.auth.models import User
from liwan.auth.passwords import hash_password, verify_password
from liwan.auth.sessions import start_session
from liwan.core.database import Source, configure_transaction
from liwan.core.errors import ApiError
from liwan.core.rate_limits import RateLimit, count_attempt, reset_attempts
from liwan.core.runtime import Runtime
from liwan.team.accounts import accept_invitations
from liwan.team.rules import lock_email
from liwan.users.schemas import SignInInput, SignUpInput
from liwan.users.verification import mail_code

SIGN_UP_BY_CLIENT = RateLimit("sign_up_by_client", 100, timedelta(hours=1))
SIGN_IN_BY_CLIENT = RateLimit("sign_in_by_client", 300, timedelta(minutes=15))
# The strict limit includes the client address, so that another client cannot lock an account.
SIGN_IN_BY_EMAIL_AND_CLIENT = RateLimit("sign_in_by_email_and_client", 10, timedelta(minutes=15))
SIGN_IN_BY_EMAIL = RateLimit("sign_in_by_email", 100, timedelta(hours=1))


async def sign_up(runtime: Runtime, body: SignUpInput, client_address: str, source: Source) -> str:
    async with runtime.begin_transaction() as session:
        await count_attempt(session, SIGN_UP_BY_CLIENT, client_address)

    user = User(
        email=body.email,
        password_hash=await hash_password(body.password),
        display_name=body.display_name or body.email.partition("@")[0],
        locale=body.locale,
    )
    async with runtime.begin_transaction() as session:
        await lock_email(session, body.email)
        session.add(user)
        await session.flush()
        await configure_transaction(session, company_id=None, user_id=user.id, source=source)
        await accept_invitations(session, user.id, body.email)
        await mail_code(session, runtime.settings, body.email, "email_verification")
        return await start_session(session, runtime.settings, user.id)


async def sign_in(runtime: Runtime, body: SignInInput, client_address: str) -> str:
    email_and_client = f"{body.email}:{client_address}"
    async with runtime.begin_transaction() as session:
        await count_attempt(session, SIGN_IN_BY_CLIENT, client_address)
        await count_attempt(session, SIGN_IN_BY_EMAIL_AND_CLIENT, email_and_client)
        await count_attempt(session, SIGN_IN_BY_EMAIL, body.email)
        password_hash = await session.scalar(select(User.password_hash).filter_by(email=body.email))

    if await verify_password(body.password, password_hash):
        async with runtime.begin_transaction() as session:
            # Matching the hash again refuses a password that was replaced during verification.
            user_id = await session.scalar(
                select(User.id)
                .filter_by(email=body.email, password_hash=password_hash)
                .with_for_update(read=True)
            )
            if user_id is not None:
                await reset_attempts(session, SIGN_IN_BY_EMAIL_AND_CLIENT, email_and_client)
                return await start_session(session, runtime.settings, user_id)
    raise ApiError("invalid_credentials", "email and password match no account")
