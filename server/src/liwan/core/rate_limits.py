"""Fixed-window rate limits. They are counted in PostgreSQL, so they hold without Redis."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.errors import ApiError
from liwan.core.models import Base, get_current_time


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def hash_key(self, subject: str) -> bytes:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).digest()


async def count_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise `rate_limited`.

    The count commits with `session`. To count an attempt that may fail, pass a session that
    commits before the attempt starts.
    """
    now = get_current_time()
    window = RateLimitWindow
    has_expired = window.expires_at <= now
    result = await session.execute(
        insert(window)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[window.key_hash],
            set_={
                "attempt_count": case((has_expired, 1), else_=window.attempt_count + 1),
                "expires_at": case((has_expired, now + limit.window), else_=window.expires_at),
            },
        )
        .returning(window.attempt_count, window.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempt_count:
        raise ApiError(
            "rate_limited",
            f"{limit.name} allows {limit.max_attempt_count} attempts in {limit.window}",
            params={
                "reason": limit.name,
                "retryAfterSeconds": math.ceil((expires_at - now).total_seconds()),
            },
        )


async def reset_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        delete(RateLimitWindow).where(RateLimitWindow.key_hash == limit.hash_key(subject))
    )
