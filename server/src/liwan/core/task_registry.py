"""The kinds of background work. A domain lists its own in `TASKS` of its `tasks.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import TypeVar

from liwan.core.context import CompanyContext
from liwan.core.domains import import_domain_modules
from liwan.core.runtime import Runtime

TaskType = TypeVar("TaskType")


@dataclass(frozen=True)
class PeriodicTask:
    """Runs in every worker at each `interval`, so concurrent runs must be safe."""

    name: str
    interval: timedelta
    run: Callable[[Runtime], Awaitable[None]]


@dataclass(frozen=True)
class DailyTask:
    """Runs once a day for each company, from `start_hour` in the company's time zone.

    After downtime it runs once, so it must cover every day since its last run.
    """

    name: str
    run: Callable[[CompanyContext], Awaitable[None]]
    start_hour: int = 0


@cache
def load_tasks() -> list[object]:
    return [task for module in import_domain_modules("tasks") for task in module.TASKS]


def list_tasks(task_type: type[TaskType]) -> list[TaskType]:
    return [task for task in load_tasks() if isinstance(task, task_type)]


async def run_periodic_task(runtime: Runtime, task_name: str) -> None:
    tasks_by_name = {task.name: task for task in list_tasks(PeriodicTask)}
    await tasks_by_name[task_name].run(runtime)
