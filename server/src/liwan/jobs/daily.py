"""Runs each daily task once per company and local day."""

import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from liwan.companies.contexts import open_system_context
from liwan.companies.models import Company
from liwan.core.locks import try_acquire_lock
from liwan.core.runtime import Runtime
from liwan.core.task_registry import DailyTask, list_tasks
from liwan.jobs.models import DailyTaskRun

logger = structlog.get_logger()


async def run_daily_tasks(runtime: Runtime, company_id: uuid.UUID | None = None) -> None:
    """Run the tasks that are due, for every company or only for `company_id`."""
    async with runtime.begin_transaction() as session:
        statement = select(Company.id, Company.time_zone)
        if company_id:
            statement = statement.where(Company.id == company_id)
        companies = (await session.execute(statement)).all()
        runs = await session.scalars(select(DailyTaskRun))
        last_run_dates = {(run.company_id, run.task_name): run.last_run_date for run in runs}

    for company in companies:
        now = datetime.now(ZoneInfo(company.time_zone))
        for task in list_tasks(DailyTask):
            has_run = last_run_dates.get((company.id, task.name)) == now.date()
            if has_run or now.hour < task.start_hour:
                continue
            try:
                await run_daily_task(runtime, company.id, task)
            except Exception:
                # The next interval retries it, and other companies do not wait for it.
                logger.exception("daily_task_failed", company_id=str(company.id), task=task.name)


def build_daily_lock_key(company_id: uuid.UUID, task_name: str) -> str:
    return f"daily:{company_id}:{task_name}"


async def run_daily_task(runtime: Runtime, company_id: uuid.UUID, task: DailyTask) -> None:
    async with open_system_context(runtime, company_id) as context:
        if not await try_acquire_lock(context.session, build_daily_lock_key(company_id, task.name)):
            return
        claimed_date = await context.session.scalar(
            insert(DailyTaskRun)
            .values(company_id=company_id, task_name=task.name, last_run_date=context.today)
            .on_conflict_do_update(
                index_elements=[DailyTaskRun.company_id, DailyTaskRun.task_name],
                set_={"last_run_date": context.today},
                where=DailyTaskRun.last_run_date < context.today,
            )
            .returning(DailyTaskRun.last_run_date)
        )
        if claimed_date is not None:
            await task.run(context)
