"""PostgreSQL advisory locks, which are held until the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_lock(session: AsyncSession, key: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def try_acquire_lock(session: AsyncSession, key: str) -> bool:
    """Return False without waiting if another transaction holds `key`."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(key, 0)))
    return bool(await session.scalar(statement))
