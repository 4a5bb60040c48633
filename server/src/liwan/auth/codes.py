"""Six-digit codes that prove access to a user's mailbox."""

import hmac
import secrets
import uuid
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.models import CodePurpose, EmailCode, User
from liwan.core.errors import ErrorParams, InvalidFieldError
from liwan.core.models import get_current_time
from liwan.core.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
ERROR_PARAMS: ErrorParams = {"reason": "email_code"}


def hash_code(settings: Settings, user: User, purpose: CodePurpose, code: str) -> bytes:
    """Include the address, so that a code proves nothing about an address set later."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{user.id}:{user.email}:{code}".encode(), "sha256")


async def issue_code(
    session: AsyncSession, settings: Settings, user: User, purpose: CodePurpose
) -> str:
    """Return a new code, which replaces the previous one. The caller has locked `user`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    await session.merge(
        EmailCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=hash_code(settings, user, purpose, code),
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    return code


async def has_recent_code(session: AsyncSession, user_id: uuid.UUID, purpose: CodePurpose) -> bool:
    """Return whether the user has a code with a third of its lifetime left."""
    row = await session.get(EmailCode, (user_id, purpose))
    return row is not None and row.expires_at - get_current_time() > CODE_LIFETIME / 3


async def redeem_code(
    session: AsyncSession, settings: Settings, user: User | None, purpose: CodePurpose, code: str
) -> User:
    """Verify the address of the locked `user`, or raise a field error, also for `user=None`."""
    row = await session.get(EmailCode, (user.id, purpose)) if user else None
    if not (
        user
        and row
        and hmac.compare_digest(row.code_hash, hash_code(settings, user, purpose, code))
    ):
        raise InvalidFieldError(
            "code", "incorrect", "code is not the newest code of the address", ERROR_PARAMS
        )
    if row.expires_at <= get_current_time():
        raise InvalidFieldError(
            "code", "expired", f"code is older than {CODE_LIFETIME}", ERROR_PARAMS
        )
    await session.delete(row)
    user.email_verified_at = user.email_verified_at or get_current_time()
    return user


async def revoke_codes(session: AsyncSession, user_id: uuid.UUID) -> None:
    await session.execute(delete(EmailCode).filter_by(user_id=user_id))
