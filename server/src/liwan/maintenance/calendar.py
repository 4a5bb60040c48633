"""Working days and the month view. A day is a calendar date in the company's time zone."""

from datetime import date, datetime, timedelta
from typing import Any

from dateutil.relativedelta import relativedelta
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Interval,
    cast,
    exists,
    func,
    literal_column,
    select,
)

from liwan.company_holidays.models import Holiday
from liwan.company_holidays.service import find_holiday
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.models import get_current_time
from liwan.core.paging import fetch_rows
from liwan.maintenance.models import Visit
from liwan.maintenance.visibility import build_visit_condition

# The supported time zones have no daylight saving time, so every day has 24 hours.
DAY_INTERVAL = literal_column("interval '24 hours'", Interval)


def build_holiday_condition(context: CompanyContext) -> ColumnElement[bool]:
    """Match the visits that start on a holiday."""
    day = cast(func.timezone(context.company.time_zone, Visit.start), Date)
    return exists().where(
        Holiday.company_id == Visit.company_id, Holiday.date <= day, Holiday.end_date >= day
    )


async def check_start(
    context: CompanyContext, start: datetime, *, allow_non_working_day: bool
) -> None:
    """Refuse a `start` in the past, and one on a weekend or a holiday unless staff allow it."""
    if start < get_current_time():
        raise InvalidFieldError("start", "in_past", f"start={start.isoformat()} is in the past")
    if allow_non_working_day and not context.is_customer:
        return
    day = start.astimezone(context.company.zone).date()
    holiday = await find_holiday(context, day)
    if holiday or day.isoweekday() in context.company.weekend_days:
        reason = "holiday" if holiday else "weekend"
        raise ApiError(
            "non_working_day",
            f"start falls on {day}, which is a {reason}",
            params={
                "reason": reason,
                "holidayName": holiday.get_name(context.locale) if holiday else None,
                "date": day.isoformat(),
            },
        )


async def list_visit_days(context: CompanyContext, month: str) -> list[dict[str, Any]]:
    """List the days of `month` (YYYY-MM) that have a visit which is not cancelled."""
    first_start = context.company.get_day_start(date.fromisoformat(f"{month}-01"))
    last_start = first_start + relativedelta(months=1) - timedelta(days=1)
    day_start = func.generate_series(
        first_start, last_start, DAY_INTERVAL, type_=DateTime(timezone=True)
    ).column_valued("day_start")
    # LIMIT makes each of these one index lookup for a day, however many visits the day has.
    first_visit = (
        select(Visit.start)
        .where(build_visit_condition(context))
        .where(Visit.start >= day_start, Visit.start < day_start + DAY_INTERVAL)
        .order_by(Visit.start)
        .limit(literal_column("1"))
        .correlate_except(Visit)
    )
    uncancelled_start = first_visit.where(Visit.status != literal_column("'cancelled'"))
    requested_start = first_visit.where(Visit.status == literal_column("'requested'"))
    rows = await fetch_rows(
        context.session,
        select(day_start.label("start"), requested_start.label("requested_start"))
        .where(uncancelled_start.scalar_subquery().is_not(None))
        .order_by(day_start),
    )
    return [
        {
            "date": row["start"].astimezone(context.company.zone).date(),
            "has_requested_visit": row["requested_start"] is not None,
        }
        for row in rows
    ]
