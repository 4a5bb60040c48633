from liwan.imports.exports import CHEQUE_EXPORT, CONTRACT_EXPORT, UNIT_EXPORT
from liwan.imports.service import JOB_HANDLERS

TASKS = [
    *JOB_HANDLERS,
    UNIT_EXPORT.job_handler,
    CONTRACT_EXPORT.job_handler,
    CHEQUE_EXPORT.job_handler,
]
