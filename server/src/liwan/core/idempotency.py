"""Idempotency keys. A key and its response commit in the transaction of the write itself."""

import hashlib
import uuid
from dataclasses import dataclass
from datetime import datetime

from fastapi import Request, Response
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.errors import ApiError
from liwan.core.models import Base, get_current_time


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID]
    request_hash: Mapped[bytes]
    status_code: Mapped[int | None]
    media_type: Mapped[str | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


INSERT_KEY = text("""
    INSERT INTO idempotency_keys (key_hash, user_id, request_hash, created_at)
    VALUES (:key_hash, :user_id, :request_hash, :now)
    ON CONFLICT DO NOTHING RETURNING key_hash
""")
SAVE_RESPONSE = text("""
    UPDATE idempotency_keys
    SET status_code = :status_code, media_type = :media_type, response_body = :body
    WHERE key_hash = :key_hash
""")


class RepeatedRequestError(Exception):
    """Skips the endpoint, because the first request with this key has a stored `response`."""

    def __init__(self, response: Response) -> None:
        self.response = response


@dataclass(frozen=True)
class ClaimedKey:
    session: AsyncSession
    key_hash: bytes


def build_key_hash(
    request: Request, user_id: uuid.UUID | None, company_id: uuid.UUID | None
) -> bytes | None:
    key = request.headers.get("Idempotency-Key")
    path = request.scope["path"]
    if key is None or request.method != "POST" or path.startswith("/auth/"):
        return None
    return hashlib.sha256(f"{user_id}:{company_id}:{path}:{key}".encode()).digest()


async def is_repeated_request(
    request: Request, session: AsyncSession, user_id: uuid.UUID | None, company_id: uuid.UUID
) -> bool:
    key_hash = build_key_hash(request, user_id, company_id)
    return key_hash is not None and await session.get(IdempotencyKey, key_hash) is not None


async def claim_idempotency_key(
    request: Request,
    session: AsyncSession,
    user_id: uuid.UUID,
    company_id: uuid.UUID | None,
    body_digest: bytes | None = None,
) -> None:
    """Claim the request's key. A concurrent request with the same key waits for the first.

    `body_digest` replaces the body of a request that was streamed.
    """
    key_hash = build_key_hash(request, user_id, company_id)
    if key_hash is None:
        return
    body = body_digest or await request.body()
    request_hash = hashlib.sha256(request.scope["query_string"] + body).digest()

    parameters = {"key_hash": key_hash, "user_id": user_id, "request_hash": request_hash}
    inserted_hash = await session.scalar(INSERT_KEY, parameters | {"now": get_current_time()})
    if inserted_hash is not None:
        request.state.claimed_key = ClaimedKey(session, key_hash)
        return

    result = await session.scalars(select(IdempotencyKey).filter_by(key_hash=key_hash))
    first = result.one()
    if first.request_hash != request_hash:
        raise ApiError("idempotency_key_reused", "Idempotency-Key was used with another body")
    raise RepeatedRequestError(
        Response(first.response_body, first.status_code or 200, media_type=first.media_type)
    )


async def store_idempotent_response(request: Request, response: Response) -> None:
    claimed_key: ClaimedKey | None = getattr(request.state, "claimed_key", None)
    if claimed_key is None:
        return
    parameters = {
        "key_hash": claimed_key.key_hash,
        "status_code": response.status_code,
        "media_type": response.media_type,
        "body": bytes(response.body),
    }
    await claimed_key.session.execute(SAVE_RESPONSE, parameters)
