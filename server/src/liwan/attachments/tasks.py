from datetime import timedelta

from liwan.attachments.storage import delete_orphaned_files
from liwan.core.task_registry import PeriodicTask

TASKS = [PeriodicTask("delete_orphaned_files", timedelta(minutes=15), delete_orphaned_files)]
