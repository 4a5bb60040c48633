"""Defines, queues and reads background jobs."""

import uuid
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from liwan.core.context import CompanyContext
from liwan.core.errors import NotFoundError
from liwan.core.permissions import Screen
from liwan.core.records import get_record, insert_record
from liwan.core.runtime import notify_worker_after_commit
from liwan.core.settings import Settings
from liwan.core.task_registry import DailyTask, list_tasks
from liwan.jobs.models import Job
from liwan.jobs.schemas import AcceptedJob

RUN_JOBS_TASK_NAME = "run_pending_jobs"

# Takes the completed count and the total count.
ProgressReporter = Callable[[int, int], Awaitable[None]]


@dataclass(frozen=True)
class JobFile:
    name: str
    media_type: str
    content: bytes


@dataclass(frozen=True)
class JobOutput:
    result: dict[str, Any] | None = None
    file: JobFile | None = None


@dataclass(frozen=True)
class JobHandler:
    """Runs the jobs of one `kind` as their requester. A domain lists it in its `TASKS`.

    The handler's writes commit together with the job's result, so a repeated run doubles nothing.
    `screens` are those that the requester must still be able to view to read the output.
    `daily_task` does the same work, so a company runs only it or one such job at a time. The
    others stay pending, and occupy no worker.
    """

    kind: str
    run: Callable[[CompanyContext, dict[str, Any], ProgressReporter], Awaitable[JobOutput]]
    screens: tuple[Screen, ...] = ()
    daily_task: DailyTask | None = None


def get_job_handler(kind: str) -> JobHandler:
    return {handler.kind: handler for handler in list_tasks(JobHandler)}[kind]


def get_job_file_path(settings: Settings, job_id: uuid.UUID) -> Path:
    return settings.storage_directory / "jobs" / str(job_id)


async def enqueue_job(
    context: CompanyContext, kind: str, parameters: dict[str, Any]
) -> AcceptedJob:
    job = Job(
        kind=kind,
        parameters=parameters,
        user_id=context.user_id,
        source=context.source,
        locale=context.locale,
    )
    await insert_record(context, job)
    notify_worker_after_commit(context.session, RUN_JOBS_TASK_NAME)
    return AcceptedJob(job_id=job.id)


async def get_own_job(context: CompanyContext, job_id: uuid.UUID) -> Job:
    job = await get_record(context, Job, job_id)
    if job.user_id != context.user_id:
        raise NotFoundError("job", job_id)
    for screen in get_job_handler(job.kind).screens:
        context.check_permission(screen, "view")
    return job
