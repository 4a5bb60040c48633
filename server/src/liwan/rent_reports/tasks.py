from liwan.rent_reports.cheques_on_hand import CHEQUES_ON_HAND
from liwan.rent_reports.documents import AGEING, RENT_ROLL, TENANT_STATEMENT

TASKS = [report.job_handler for report in (AGEING, CHEQUES_ON_HAND, RENT_ROLL, TENANT_STATEMENT)]
