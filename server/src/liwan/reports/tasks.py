from liwan.reports.account_statement import ACCOUNT_STATEMENT
from liwan.reports.balance_sheet import BALANCE_SHEET
from liwan.reports.income_statement import INCOME_STATEMENT
from liwan.reports.trial_balance import TRIAL_BALANCE

TASKS = [
    report.job_handler
    for report in (TRIAL_BALANCE, ACCOUNT_STATEMENT, INCOME_STATEMENT, BALANCE_SHEET)
]
