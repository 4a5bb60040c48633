from liwan.cheques.bounces import store_paid_bounces
from liwan.cheques.deposit_slip import DEPOSIT_SLIP
from liwan.core.task_registry import DailyTask

TASKS = [DailyTask("store_paid_bounces", store_paid_bounces), DEPOSIT_SLIP.job_handler]
