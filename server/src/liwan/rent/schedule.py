"""The arithmetic of a lease's term: months, the schedule of charges, VAT and earned rent."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from fractions import Fraction
from functools import lru_cache
from itertools import count, takewhile

from dateutil.relativedelta import relativedelta

from liwan.core.money import ZERO, round_amount

ONE_DAY = timedelta(days=1)
DAYS_PER_MONTH = 30
# Each change to a lease derives all of its entries again, and many leases share their dates.
MAX_CACHED_TERM_COUNT = 4096


@dataclass(frozen=True, slots=True)
class Installment:
    due_date: date
    amount: Decimal


def add_months(start_date: date, month_count: int) -> date:
    return start_date + relativedelta(months=month_count)


@lru_cache(MAX_CACHED_TERM_COUNT)
def count_months(start_date: date, last_date: date) -> Fraction:
    """Count the months from `start_date` through `last_date`; part of one by 30E/360."""
    next_date = last_date + ONE_DAY
    month_count = (next_date.year - start_date.year) * 12 + next_date.month - start_date.month
    if next_date.day <= start_date.day and add_months(start_date, month_count) == next_date:
        return Fraction(month_count)
    day_count = min(next_date.day, DAYS_PER_MONTH) - min(start_date.day, DAYS_PER_MONTH)
    return Fraction(month_count * DAYS_PER_MONTH + day_count, DAYS_PER_MONTH)


def multiply_amount(amount: Decimal, factor: Fraction) -> Decimal:
    return round_amount(amount * factor.numerator / factor.denominator)


def calculate_vat(amount: Decimal, vat_rate: Decimal) -> Decimal:
    return round_amount(amount * vat_rate / 100)


def calculate_adjustment_vat(
    charged_amounts: list[Decimal], earned_amount: Decimal, vat_rate: Decimal
) -> Decimal:
    """Return the VAT of the adjustment that brings `charged_amounts` to `earned_amount`."""
    if earned_amount:
        return calculate_vat(earned_amount - sum(charged_amounts), vat_rate)
    # The sum of the rounded amounts, so that a lease without rent is left without VAT.
    return -sum((calculate_vat(amount, vat_rate) for amount in charged_amounts), ZERO)


def build_schedule(
    amount: Decimal, start_date: date, end_date: date, interval_months: int
) -> list[Installment]:
    """Split `amount` into one installment per interval. The last takes the remainder."""
    period_starts = (add_months(start_date, index * interval_months) for index in count())
    due_dates = list(takewhile(lambda due_date: due_date <= end_date, period_starts))
    regular_amount = multiply_amount(amount, interval_months / count_months(start_date, end_date))

    installments = []
    remainder = amount
    for due_date in due_dates:
        # Rounding up can use the whole amount before the last period.
        share = remainder if due_date == due_dates[-1] else min(regular_amount, remainder)
        remainder -= share
        if share:
            installments.append(Installment(due_date, share))
    return installments


def calculate_earned_rent(
    amount: Decimal, start_date: date, end_date: date, through_date: date
) -> Decimal:
    if through_date < start_date:
        return ZERO
    elapsed_months = count_months(start_date, min(through_date, end_date))
    return multiply_amount(amount, elapsed_months / count_months(start_date, end_date))


@lru_cache(MAX_CACHED_TERM_COUNT)
def list_earning_dates(start_date: date, last_date: date) -> tuple[date, ...]:
    """List the month ends from `start_date` to before `last_date`, then `last_date`."""
    if last_date < start_date:
        return ()
    month_ends = (start_date + relativedelta(months=index, day=31) for index in count())
    return (*takewhile(lambda month_end: month_end < last_date, month_ends), last_date)
