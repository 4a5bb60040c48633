from liwan.core.task_registry import DailyTask
from liwan.dashboard.daily_email import queue_daily_emails

TASKS = [DailyTask("queue_daily_emails", queue_daily_emails, start_hour=7)]
