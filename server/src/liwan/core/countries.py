"""The supported countries and currencies. Currency, zone and week data are from CLDR 48."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

Locale = Literal["ar", "en"]
CountryCode = Literal["KW", "AE", "SA", "QA", "BH", "OM"]
Currency = Literal["KWD", "AED", "SAR", "QAR", "BHD", "OMR"]
TimeZone = Literal[
    "Asia/Kuwait", "Asia/Dubai", "Asia/Riyadh", "Asia/Qatar", "Asia/Bahrain", "Asia/Muscat"
]

DECIMALS_BY_CURRENCY: dict[Currency, int] = {
    "KWD": 3,
    "AED": 2,
    "SAR": 2,
    "QAR": 2,
    "BHD": 3,
    "OMR": 3,
}


@dataclass(frozen=True)
class Country:
    """The defaults of a company in one country. Weekdays are ISO: Monday 1, Sunday 7."""

    code: CountryCode
    currency: Currency
    time_zone: TimeZone
    weekend_days: tuple[int, ...]
    first_weekday: int
    commercial_vat_rate: Decimal


COUNTRIES: dict[CountryCode, Country] = {
    "KW": Country("KW", "KWD", "Asia/Kuwait", (5, 6), 6, Decimal(0)),
    "AE": Country("AE", "AED", "Asia/Dubai", (6, 7), 1, Decimal(5)),
    "SA": Country("SA", "SAR", "Asia/Riyadh", (5, 6), 7, Decimal(15)),
    "QA": Country("QA", "QAR", "Asia/Qatar", (5, 6), 6, Decimal(0)),
    "BH": Country("BH", "BHD", "Asia/Bahrain", (5, 6), 6, Decimal(0)),
    "OM": Country("OM", "OMR", "Asia/Muscat", (5, 6), 6, Decimal(5)),
}
