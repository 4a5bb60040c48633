"""The bind parameters of the dashboard's statements, which are built once."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import Date, DateTime, bindparam

from liwan.cheques.conditions import DUE_SOON_DAY_COUNT
from liwan.core.context import CompanyContext
from liwan.occupancy.status import build_date_parameters

# Leaves time to prepare a 90-day notice.
ENDING_LEASE_WINDOW = timedelta(days=100)
HEARING_WINDOW = timedelta(days=14)
COLLECTION_MONTH_COUNT = 6

LAST_DUE_DATE = bindparam("last_due_date", type_=Date)
LAST_END_DATE = bindparam("last_end_date", type_=Date)
FIRST_MONTH = bindparam("first_month", type_=Date)
HEARING_WINDOW_END = bindparam("hearing_window_end", type_=DateTime(timezone=True))


def list_collection_months(today: date) -> list[date]:
    """List the first day of each month of the chart, oldest first."""
    ages = reversed(range(COLLECTION_MONTH_COUNT))
    return [today - relativedelta(months=age, day=1) for age in ages]


def build_parameters(context: CompanyContext) -> dict[str, object]:
    today = context.today
    day_start = context.company.get_day_start(today)
    return {
        **build_date_parameters(today),
        "company_id": context.company.id,
        "day_start": day_start,
        "last_due_date": today + timedelta(days=DUE_SOON_DAY_COUNT),
        "last_end_date": today + ENDING_LEASE_WINDOW,
        "first_month": list_collection_months(today)[0],
        "hearing_window_end": day_start + HEARING_WINDOW + timedelta(days=1),
    }
