from datetime import timedelta

from liwan.core.task_registry import PeriodicTask
from liwan.jobs.cleanup import delete_expired_rows
from liwan.jobs.daily import run_daily_tasks
from liwan.jobs.runner import run_pending_jobs
from liwan.jobs.service import RUN_JOBS_TASK_NAME

TASKS = [
    PeriodicTask(RUN_JOBS_TASK_NAME, timedelta(seconds=15), run_pending_jobs),
    PeriodicTask("run_daily_tasks", timedelta(minutes=1), run_daily_tasks),
    PeriodicTask("delete_expired_rows", timedelta(hours=1), delete_expired_rows),
]
