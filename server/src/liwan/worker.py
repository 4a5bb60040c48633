"""The worker process: `python -m liwan.worker`."""

import asyncio
import sys
from collections.abc import Callable

import structlog
from celery import Celery

from liwan.core.broker import CELERY_TASK_NAME, CeleryNotifier, create_celery_app
from liwan.core.domains import import_all_models
from liwan.core.logs import configure_logging
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings
from liwan.core.task_registry import PeriodicTask, list_tasks, run_periodic_task
from liwan.mail.smtp import SmtpMailer, SmtpSettings

logger = structlog.get_logger()


def create_worker(settings: Settings, create_runtime: Callable[[], Runtime]) -> Celery:
    """Create the Celery app. Each task run has its own event loop, and so its own runtime."""
    import_all_models()
    celery_app = create_celery_app(settings)

    async def run_with_runtime(task_name: str) -> None:
        runtime = create_runtime()
        try:
            await run_periodic_task(runtime, task_name)
        except Exception:
            # Celery would print the message, which can quote a stored row.
            logger.exception("periodic_task_failed", task_name=task_name)
        finally:
            await runtime.engine.dispose()

    @celery_app.task(name=CELERY_TASK_NAME)
    def run_task(task_name: str) -> None:
        asyncio.run(run_with_runtime(task_name))

    celery_app.conf.beat_schedule = {
        task.name: {
            "task": CELERY_TASK_NAME,
            "args": [task.name],
            "schedule": task.interval,
            "options": {"expires": task.interval.total_seconds()},
        }
        for task in list_tasks(PeriodicTask)
    }
    return celery_app


def run_worker(celery_app: Celery, celery_arguments: list[str]) -> None:
    # The default scheduler keeps its last run times in a file, which idempotent tasks do not need.
    scheduler_option = "--scheduler=celery.beat:Scheduler"
    celery_app.worker_main(["worker", "--beat", scheduler_option, *celery_arguments])


def main() -> None:
    configure_logging()
    settings = Settings()
    mailer = SmtpMailer(SmtpSettings())
    celery_app = create_worker(
        settings, lambda: Runtime(settings, CeleryNotifier(settings), mailer)
    )
    run_worker(celery_app, sys.argv[1:])


if __name__ == "__main__":
    main()
