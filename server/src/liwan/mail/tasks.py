from datetime import timedelta

from liwan.core.task_registry import PeriodicTask
from liwan.mail.delivery import send_queued_mail
from liwan.mail.service import SEND_MAIL_TASK_NAME

TASKS = [PeriodicTask(SEND_MAIL_TASK_NAME, timedelta(seconds=30), send_queued_mail)]
