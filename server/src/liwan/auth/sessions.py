"""Revocable sessions. A token is the signed id of a session row."""

import uuid
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any

import jwt
from pydantic import SecretStr
from sqlalchemy import Row, Select, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.models import User, UserSession
from liwan.core.errors import ApiError
from liwan.core.models import get_current_time
from liwan.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=30)
# `last_used_at` is written at most this often, so that most reads write nothing.
LAST_USED_RESOLUTION = timedelta(hours=1)
MAX_CACHED_TOKEN_COUNT = 10_000

SELECT_SESSION = (
    select(
        UserSession.id.label("session_id"),
        UserSession.last_used_at,
        UserSession.user_id,
        User.locale,
    )
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"))
)
SELECT_SESSION_USER = SELECT_SESSION.add_columns(
    User.email, User.display_name, User.email_verified_at
)


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def start_session(session: AsyncSession, settings: Settings, user_id: uuid.UUID) -> str:
    user_session = UserSession(id=uuid.uuid4(), user_id=user_id)
    session.add(user_session)
    claims = {"sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


async def end_session(session: AsyncSession, session_id: uuid.UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def end_user_sessions(
    session: AsyncSession, user_id: uuid.UUID, *, kept_session_id: uuid.UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_session_id(secret_key: SecretStr, token: str | None) -> uuid.UUID:
    """Verify the signature, which never expires. Only the session's row says whether it is live."""
    try:
        claims = jwt.decode(token or "", load_signing_key(secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError("unauthenticated", "the bearer token is missing or invalid") from error
    return uuid.UUID(claims["sid"])


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str | None
) -> Row[*tuple[Any, ...]]:
    """Return the `SELECT_SESSION_USER` row of a live session, and extend the session."""
    row = await fetch_live_session(session, settings, token, SELECT_SESSION_USER)
    if is_extension_due(row.last_used_at):
        await extend_session(session, row.session_id)
    return row


async def fetch_live_session(
    session: AsyncSession,
    settings: Settings,
    token: str | None,
    statement: Select[*tuple[Any, ...]],
    **parameters: object,
) -> Row[*tuple[Any, ...]]:
    """Return the row of `statement`, which extends `SELECT_SESSION`, for a live session."""
    session_id = decode_session_id(settings.secret_key, token)
    connection = await session.connection()
    result = await connection.execute(statement, {"session_id": session_id, **parameters})
    row = result.one_or_none()
    if row is None or get_current_time() - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise ApiError("unauthenticated", "the session has ended")
    return row


def is_extension_due(last_used_at: datetime) -> bool:
    return get_current_time() - last_used_at > LAST_USED_RESOLUTION


async def extend_session(session: AsyncSession, session_id: uuid.UUID) -> None:
    # SKIP LOCKED keeps parallel requests of one session from waiting for each other.
    unlocked_id = select(UserSession.id).filter_by(id=session_id).with_for_update(skip_locked=True)
    connection = await session.connection()
    await connection.execute(
        update(UserSession)
        .where(UserSession.id.in_(unlocked_id))
        .values(last_used_at=get_current_time())
    )
