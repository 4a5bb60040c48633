"""The posting job and the daily posting do the same work, so they exclude each other."""

import pytest

from liwan.jobs.daily import build_daily_lock_key, run_daily_tasks
from liwan.leasing import initialization
from liwan.rent.tasks import POSTING_TASK

INSERT_JOB = """
INSERT INTO jobs (
    company_id, user_id, kind, parameters, source, locale, status, attempt_count, progress_percent
) VALUES (%s, %s, 'ledger_backfill', '{}', 'mobile', 'en', 'queued', 0, 0) RETURNING id
"""
ACQUIRE_LOCK = "SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))"
SELECT_DAILY_RUN = "SELECT FROM daily_task_runs WHERE company_id = %s AND task_name = %s"


@pytest.fixture
def job_path(server, owner):
    job = server.database.execute(INSERT_JOB, [owner.company_id, owner.user_id]).fetchone()
    return f"/jobs/{job['id']}"


def run_jobs_during_daily_posting(server, actor):
    lock_key = build_daily_lock_key(actor.company_id, POSTING_TASK.name)
    with server.database.transaction():
        server.database.execute(ACQUIRE_LOCK, [lock_key])
        server.run_task("run_pending_jobs")


def has_daily_posting_run(server, actor):
    return server.database.execute(SELECT_DAILY_RUN, [actor.company_id, POSTING_TASK.name]).rowcount


def test_job_runs_only_after_the_daily_posting(server, owner, job_path):
    run_jobs_during_daily_posting(server, owner)
    assert owner.read(job_path)["status"] == "queued"

    server.run_task("run_pending_jobs")

    assert owner.read(job_path)["status"] == "succeeded"


def test_job_runs_during_the_daily_posting_of_another_company(server, owner, other_owner, job_path):
    run_jobs_during_daily_posting(server, other_owner)

    assert owner.read(job_path)["status"] == "succeeded"


def test_daily_posting_runs_only_after_the_job(server, owner, job_path, monkeypatch):
    async def run_daily_tasks_within_job(context, report_progress):
        await run_daily_tasks(context.runtime, context.company.id)

    monkeypatch.setattr(initialization, "post_due_entries", run_daily_tasks_within_job)
    server.run_task("run_pending_jobs")
    assert owner.read(job_path)["status"] == "succeeded"
    assert not has_daily_posting_run(server, owner)

    server.run_daily_tasks(owner)

    assert has_daily_posting_run(server, owner)
