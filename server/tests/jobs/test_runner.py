import uuid

import pytest

from liwan.companies.contexts import open_user_context
from liwan.core import task_registry
from liwan.core.errors import InvalidFieldError
from liwan.jobs.service import JobFile, JobHandler, JobOutput, enqueue_job
from liwan.parties.schemas import PartyInput
from liwan.parties.service import create_party
from tests.support.actor import get_error
from tests.support.server import run_concurrently


async def add_party(context, parameters, report_progress):
    await create_party(context, PartyInput(name="From a job", kind="person"))
    await report_progress(1, 2)
    if parameters.get("fails"):
        raise InvalidFieldError("name", "invalid", "the job was told to fail")
    return JobOutput(file=JobFile("result.txt", "text/plain", b"content"))


@pytest.fixture(autouse=True)
def register_handler(monkeypatch):
    all_tasks = [*task_registry.load_tasks(), JobHandler("add_party", add_party)]
    monkeypatch.setattr(task_registry, "load_tasks", lambda: all_tasks)


def start_job(server, actor, **parameters):
    async def enqueue():
        ids = uuid.UUID(actor.company_id), uuid.UUID(actor.user_id)
        async with open_user_context(server.runtime, *ids, "mobile") as context:
            return await enqueue_job(context, "add_party", parameters)

    return server.call(enqueue).job_id


def test_finished_job_serves_its_file(server, owner):
    job_id = start_job(server, owner)

    server.run_task("run_pending_jobs")

    assert owner.get(f"/jobs/{job_id}/content").content == b"content"


def test_concurrent_workers_run_a_job_once(server, owner):
    start_job(server, owner)

    run_concurrently(*[lambda: server.run_task("run_pending_jobs")] * 3)

    assert len(owner.list_items("/parties")) == 1


def test_job_of_a_dead_worker_runs_again(server, owner):
    job_id = start_job(server, owner)
    server.database.execute("UPDATE jobs SET status = 'running' WHERE id = %s", [job_id])

    server.run_task("run_pending_jobs")

    assert owner.read(f"/jobs/{job_id}")["status"] == "succeeded"


def test_failed_job_reports_its_error(server, owner):
    job_id = start_job(server, owner, fails=True)

    server.run_task("run_pending_jobs")

    assert owner.read(f"/jobs/{job_id}")["error"]["code"] == "validation_error"


def test_failed_job_writes_nothing(server, owner):
    start_job(server, owner, fails=True)

    server.run_task("run_pending_jobs")

    assert owner.list_items("/parties") == []


def test_job_is_hidden_from_other_members(server, owner):
    job_id = start_job(server, owner)
    server.run_task("run_pending_jobs")

    response = server.add_member(owner, "admin").get(f"/jobs/{job_id}")

    assert get_error(response) == (404, "not_found")
