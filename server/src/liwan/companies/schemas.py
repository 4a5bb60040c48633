import uuid
from datetime import datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, computed_field

from liwan.core.countries import (
    COUNTRIES,
    DECIMALS_BY_CURRENCY,
    CountryCode,
    Currency,
    Locale,
    TimeZone,
)
from liwan.core.money import Percentage
from liwan.core.paging import SearchQuery
from liwan.core.permissions import Role, Screen
from liwan.core.schemas import Input, Name, Schema, Update, Weekday

WeekendDays = Annotated[
    list[Weekday], Field(max_length=6), AfterValidator(lambda days: sorted(set(days)))
]


class CompanyInput(Input):
    name_ar: Name
    name_en: Name
    country: CountryCode
    currency: Currency
    weekend_days: WeekendDays
    time_zone: TimeZone | None = None
    default_locale: Locale | None = None


class CompanyUpdate(Update):
    name_ar: Name | None = None
    name_en: Name | None = None
    country: CountryCode | None = None
    currency: Currency | None = None
    weekend_days: WeekendDays | None = None
    time_zone: TimeZone | None = None
    default_locale: Locale | None = None


class CompanyResponse(Schema):
    id: uuid.UUID
    name_ar: str
    name_en: str
    country: CountryCode
    currency: Currency
    weekend_days: list[int]
    time_zone: TimeZone
    default_locale: Locale
    version: int

    @computed_field
    def currency_decimals(self) -> int:
        return DECIMALS_BY_CURRENCY[self.currency]

    @computed_field
    def first_weekday(self) -> int:
        return COUNTRIES[self.country].first_weekday

    @computed_field
    def utc_offset_minutes(self) -> int:
        offset = datetime.now(ZoneInfo(self.time_zone)).utcoffset() or timedelta()
        return offset // timedelta(minutes=1)


class CountryResponse(Schema):
    code: CountryCode
    currency: Currency
    time_zone: TimeZone
    weekend_days: list[int]
    first_weekday: int
    commercial_vat_rate: Percentage


class ScreenPermission(Schema):
    screen: Screen
    can_view: bool
    can_create: bool
    can_edit: bool
    can_delete: bool


class StaffQuery(SearchQuery):
    is_technician: bool | None = None
    screen: Screen | None = Field(default=None, description="Selects those who can view it.")


class StaffResponse(Schema):
    id: uuid.UUID = Field(description="The membership's id.")
    display_name: str
    role: Role
    is_supervisor: bool
    is_technician: bool
