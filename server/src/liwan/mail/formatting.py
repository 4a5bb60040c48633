"""Amounts and times as the plain text of a mail shows them."""

from datetime import date, datetime
from decimal import Decimal

from babel.dates import format_date, format_time

from liwan.core.countries import DECIMALS_BY_CURRENCY
from liwan.documents.formatting import Formatter


class MailFormatter(Formatter):
    def format_money(self, amount: Decimal) -> str:
        currency = self.company.currency
        figure = self.convert_digits(f"{amount:,.{DECIMALS_BY_CURRENCY[currency]}f}")
        return f"{figure} {self.currency_name}" if self.locale == "ar" else f"{currency} {figure}"

    def format_day(self, day: date) -> str:
        return self.convert_digits(format_date(day, "d MMM y", locale=self.locale))

    def format_timestamp(self, timestamp: datetime) -> str:
        """Format `timestamp` in the company's time zone."""
        local_time = timestamp.astimezone(self.company.zone)
        clock_time = self.convert_digits(format_time(local_time, "h:mm a", locale=self.locale))
        return self.join_details(self.format_day(local_time.date()), clock_time)

    def join_details(self, *details: str | None) -> str:
        return ("، " if self.locale == "ar" else ", ").join(filter(None, details))
