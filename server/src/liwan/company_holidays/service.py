import asyncio
import uuid
from datetime import date

from sqlalchemy import select

from liwan.company_holidays.models import Holiday
from liwan.company_holidays.schemas import (
    HolidayInput,
    HolidayQuery,
    HolidaySuggestion,
    HolidayUpdate,
)
from liwan.company_holidays.suggestions import list_public_holidays
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    get_record,
    insert_record,
)
from liwan.core.text import build_unindexed_search_condition

MAX_DAY_COUNT = 60


async def list_holidays(context: CompanyContext, query: HolidayQuery) -> RowPage:
    statement = select(Holiday.__table__).where(
        Holiday.company_id == context.company.id,
        build_unindexed_search_condition([Holiday.name, Holiday.name_ar], query.search),
    )
    if query.date_from:
        statement = statement.where(Holiday.end_date >= query.date_from)
    if query.date_to:
        statement = statement.where(Holiday.date <= query.date_to)
    return await fetch_page(context.session, statement, query, order_by=[Holiday.date])


async def find_holiday(context: CompanyContext, day: date) -> Holiday | None:
    """Return the holiday that includes `day`; of several, the one that starts last."""
    return await context.session.scalar(
        select(Holiday)
        .where(
            Holiday.company_id == context.company.id, Holiday.date <= day, Holiday.end_date >= day
        )
        .order_by(Holiday.date.desc())
        .limit(1)
    )


async def get_holiday(context: CompanyContext, holiday_id: uuid.UUID) -> Holiday:
    return await get_record(context, Holiday, holiday_id)


async def create_holiday(context: CompanyContext, body: HolidayInput) -> Holiday:
    holiday = Holiday(**body.model_dump(exclude={"end_date"}), end_date=body.end_date or body.date)
    check_date_range(holiday)
    return await insert_record(context, holiday)


async def create_holidays(context: CompanyContext, bodies: list[HolidayInput]) -> list[Holiday]:
    return [await create_holiday(context, body) for body in bodies]


async def update_holiday(
    context: CompanyContext, holiday_id: uuid.UUID, body: HolidayUpdate
) -> Holiday:
    """Apply `body`. A new `date` without an `endDate` moves the whole range."""
    holiday = await get_record(context, Holiday, holiday_id, for_update=True)
    check_version(holiday, body.version)
    duration = holiday.end_date - holiday.date
    apply_changes(holiday, body.get_changes("end_date"))
    if "end_date" in body.model_fields_set:
        holiday.end_date = body.end_date or holiday.date
    else:
        holiday.end_date = holiday.date + duration
    check_date_range(holiday)
    await context.session.flush()
    return holiday


async def delete_holiday(context: CompanyContext, holiday_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Holiday, holiday_id, for_update=True))


async def list_suggestions(context: CompanyContext, year: int) -> list[HolidaySuggestion]:
    """List the country's public holidays of `year` that overlap no holiday of the company."""
    # The first call for a country imports its calendars and translations.
    suggestions = await asyncio.to_thread(list_public_holidays, context.company.country, year)
    rows = await context.session.execute(
        select(Holiday.date, Holiday.end_date).where(
            Holiday.company_id == context.company.id,
            Holiday.end_date >= date(year, 1, 1),
            Holiday.date <= date(year, 12, 31),
        )
    )
    ranges = rows.all()
    return [
        suggestion
        for suggestion in suggestions
        if not any(start <= suggestion.end_date and suggestion.date <= end for start, end in ranges)
    ]


def check_date_range(holiday: Holiday) -> None:
    day_count = (holiday.end_date - holiday.date).days + 1
    if day_count < 1:
        raise InvalidFieldError("endDate", "not_after_start", "endDate must not precede date")
    if day_count > MAX_DAY_COUNT:
        raise InvalidFieldError(
            "endDate",
            "too_large",
            f"a holiday has at most {MAX_DAY_COUNT} days, not {day_count}",
            {"reason": "holiday_length", "maxDayCount": MAX_DAY_COUNT},
        )
