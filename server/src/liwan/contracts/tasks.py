from liwan.contracts.service import expire_contracts
from liwan.core.task_registry import DailyTask

TASKS = [DailyTask("expire_contracts", expire_contracts)]
