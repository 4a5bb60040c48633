"""Runs queued jobs, and jobs whose worker died."""

import asyncio
import os
from functools import partial
from pathlib import Path

import structlog
from sqlalchemy import Update, select, update

from liwan.companies.contexts import open_user_context
from liwan.core.error_handlers import convert_exception
from liwan.core.errors import ApiError
from liwan.core.locks import try_acquire_lock
from liwan.core.runtime import Runtime
from liwan.core.task_registry import list_tasks
from liwan.jobs.daily import build_daily_lock_key
from liwan.jobs.models import Job
from liwan.jobs.service import JobHandler, get_job_file_path, get_job_handler

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 3
IS_UNFINISHED = Job.status.in_(["queued", "running"])


async def run_pending_jobs(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as session:
        jobs = list(
            await session.scalars(select(Job).where(IS_UNFINISHED).order_by(Job.created_at))
        )
    for job in jobs:
        # The lock marks the job as running. PostgreSQL releases it if this process dies.
        async with runtime.begin_transaction() as lock_session:
            if await try_acquire_lock(lock_session, build_lock_key(job)):
                await attempt_job(runtime, job)


def build_lock_key(job: Job) -> str:
    for handler in list_tasks(JobHandler):
        if handler.kind == job.kind and handler.daily_task:
            return build_daily_lock_key(job.company_id, handler.daily_task.name)
    return f"job:{job.id}"


async def attempt_job(runtime: Runtime, job: Job) -> None:
    async with runtime.begin_transaction() as session:
        attempt_count = await session.scalar(
            build_job_update(job, status="running", attempt_count=Job.attempt_count + 1).returning(
                Job.attempt_count
            )
        )
    if attempt_count is None:
        return
    try:
        if attempt_count > MAX_ATTEMPT_COUNT:
            raise ApiError("internal_error", f"the job was interrupted {MAX_ATTEMPT_COUNT} times")
        await run_job(runtime, job)
    except Exception as error:
        api_error = convert_exception(error)
        if api_error.status_code >= 500:
            logger.error("job_failed", job_id=str(job.id), kind=job.kind, exc_info=error)
        if api_error.body.code == "service_unavailable" and attempt_count < MAX_ATTEMPT_COUNT:
            return
        async with runtime.begin_transaction() as session:
            error_body = api_error.body.model_dump()
            await session.execute(build_job_update(job, status="failed", error=error_body))


async def run_job(runtime: Runtime, job: Job) -> None:
    async with open_user_context(
        runtime, job.company_id, job.user_id, job.source, job.locale
    ) as context:
        handler = get_job_handler(job.kind)
        output = await handler.run(context, job.parameters, partial(save_progress, runtime, job))
        if output.file:
            path = get_job_file_path(runtime.settings, job.id)
            await asyncio.to_thread(write_file, path, output.file.content)
        result = await context.session.execute(
            build_job_update(
                job,
                status="succeeded",
                progress_percent=100,
                result=output.result,
                file_name=output.file and output.file.name,
                media_type=output.file and output.file.media_type,
            ).returning(Job.id)
        )
        # No row means that another attempt finished the job, so this one must roll back.
        result.one()


async def save_progress(runtime: Runtime, job: Job, completed_count: int, total_count: int) -> None:
    progress_percent = min(99, 100 * completed_count // max(total_count, 1))
    async with runtime.begin_transaction() as session:
        await session.execute(build_job_update(job, progress_percent=progress_percent))


def build_job_update(job: Job, **values: object) -> Update:
    return (
        update(Job)
        .where(Job.company_id == job.company_id, Job.id == job.id, IS_UNFINISHED)
        .values(values)
    )


def write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
