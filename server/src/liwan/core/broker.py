"""Celery on Redis. A message only starts a task early; the work itself is in PostgreSQL."""

from concurrent.futures import ThreadPoolExecutor

import structlog
from celery import Celery

from liwan.core.database import parse_database_url
from liwan.core.settings import Settings

logger = structlog.get_logger()

CELERY_TASK_NAME = "liwan.run_periodic_task"


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("liwan", broker=settings.redis_url)
    celery_app.conf.update(
        # One queue per database, so that installations can share a Redis server.
        task_default_queue=f"liwan:{parse_database_url(settings.database_url).database}",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery_app


class CeleryNotifier:
    """A `TaskNotifier` that publishes on its own thread, because publishing can block."""

    def __init__(self, settings: Settings) -> None:
        self.celery_app = create_celery_app(settings)
        self.executor = ThreadPoolExecutor(max_workers=1)
        self.queued_task_names: set[str] = set()

    def __call__(self, task_name: str) -> None:
        if task_name not in self.queued_task_names:
            self.queued_task_names.add(task_name)
            self.executor.submit(self.publish_task, task_name)

    def publish_task(self, task_name: str) -> None:
        self.queued_task_names.discard(task_name)
        try:
            self.celery_app.send_task(CELERY_TASK_NAME, args=[task_name])
        except Exception as error:
            logger.warning("task_publish_failed", task_name=task_name, error=type(error).__name__)
