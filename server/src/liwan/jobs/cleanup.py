"""Deletes expired technical rows and job files."""

from datetime import timedelta

from sqlalchemy import delete

from liwan.auth.models import UserSession
from liwan.auth.sessions import SESSION_IDLE_TIMEOUT
from liwan.core.idempotency import IdempotencyKey
from liwan.core.models import get_current_time
from liwan.core.rate_limits import RateLimitWindow
from liwan.core.runtime import Runtime
from liwan.jobs.models import Job
from liwan.jobs.runner import IS_UNFINISHED
from liwan.jobs.service import get_job_file_path

RETENTION_PERIOD = timedelta(days=7)


async def delete_expired_rows(runtime: Runtime) -> None:
    now = get_current_time()
    cutoff_time = now - RETENTION_PERIOD
    async with runtime.begin_transaction() as session:
        await session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at < now))
        await session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < cutoff_time))
        await session.execute(
            delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
        )
        job_ids = await session.scalars(
            delete(Job).where(Job.created_at < cutoff_time, ~IS_UNFINISHED).returning(Job.id)
        )
        for job_id in job_ids:
            get_job_file_path(runtime.settings, job_id).unlink(missing_ok=True)
