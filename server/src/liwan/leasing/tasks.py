from liwan.leasing.initialization import BACKFILL_JOB

TASKS = [BACKFILL_JOB]
