import datetime
import uuid

from pydantic import Field

from liwan.core.paging import SearchQuery
from liwan.core.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    CalendarDate,
    Input,
    Name,
    OptionalName,
    Schema,
    Update,
)

MAX_BATCH_SIZE = 50


class HolidayInput(Input):
    name: Name
    name_ar: OptionalName = None
    date: CalendarDate
    end_date: CalendarDate | None = Field(default=None, description="The last day of a range.")


class HolidayBatchInput(Input):
    items: list[HolidayInput] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class HolidayUpdate(Update):
    name: Name | None = None
    name_ar: OptionalName = None
    date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class HolidayQuery(SearchQuery):
    """Selects the holidays that have a day from `date_from` through `date_to`."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None


class HolidayResponse(Schema):
    id: uuid.UUID
    name: str
    name_ar: str | None
    date: datetime.date
    end_date: datetime.date
    version: int


class SuggestionQuery(Schema):
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)


class HolidaySuggestion(Schema):
    name: str
    name_ar: str
    date: datetime.date
    end_date: datetime.date
    is_estimated: bool = Field(description="The date depends on the sighting of the moon.")
