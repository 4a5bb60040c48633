"""The public holidays of a country, in both languages."""

from datetime import timedelta
from functools import cache

import holidays

from liwan.company_holidays.schemas import HolidaySuggestion
from liwan.core.countries import CountryCode

ESTIMATED_SUFFIX = " (estimated)"
ARABIC_ESTIMATED_SUFFIX = " (تقديري)"
# The library names the days after the first of a feast "<feast> Holiday".
CONTINUATION_SUFFIX = " Holiday"


@cache
def list_public_holidays(country: CountryCode, year: int) -> tuple[HolidaySuggestion, ...]:
    """List the holidays in date order, with the consecutive days of one feast as a range."""
    arabic_language = "ar_QA" if country == "QA" else "ar"
    names = holidays.country_holidays(country, years=year, language="en_US")
    arabic_names = holidays.country_holidays(country, years=year, language=arabic_language)

    suggestions: list[HolidaySuggestion] = []
    for day, full_name in sorted(names.items()):
        name = full_name.replace(ESTIMATED_SUFFIX, "")
        previous = suggestions[-1] if suggestions else None
        if (
            previous
            and previous.end_date + timedelta(days=1) == day
            and name in (previous.name, previous.name + CONTINUATION_SUFFIX)
        ):
            previous.end_date = day
            continue
        suggestions.append(
            HolidaySuggestion(
                name=name,
                name_ar=arabic_names[day].replace(ARABIC_ESTIMATED_SUFFIX, ""),
                date=day,
                end_date=day,
                is_estimated="estimated" in full_name,
            )
        )
    return tuple(suggestions)
