from liwan.core.task_registry import DailyTask
from liwan.rent.backfill import post_due_entries

POSTING_TASK = DailyTask("post_lease_entries", post_due_entries)

TASKS = [POSTING_TASK]
