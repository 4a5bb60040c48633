"""A fake worker that runs tasks inside the API process, so a temporary server needs no Redis."""

import asyncio
import contextvars

from liwan.core.runtime import Runtime
from liwan.core.task_registry import run_periodic_task


class InlineWorker:
    runtime: Runtime

    def __init__(self) -> None:
        # The event loop holds only weak references to its tasks.
        self.running_tasks: set[asyncio.Task[None]] = set()

    def start_task(self, task_name: str) -> None:
        coroutine = run_periodic_task(self.runtime, task_name)
        task = asyncio.create_task(coroutine, context=contextvars.Context())
        self.running_tasks.add(task)
        task.add_done_callback(self.running_tasks.discard)
