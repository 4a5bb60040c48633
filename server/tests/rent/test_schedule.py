from datetime import date, timedelta
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from liwan.core.money import currency_decimals
from liwan.rent.schedule import build_schedule, calculate_earned_rent, count_months

START_DATES = st.dates(date(2020, 1, 1), date(2032, 12, 31))
TERMS = st.integers(1, 1200).map(timedelta)
AMOUNTS = st.decimals("0.001", "999999999", places=3)


@pytest.fixture(autouse=True, scope="module")
def use_three_decimals():
    currency_decimals.set(3)


@pytest.mark.parametrize(
    ("start_date", "last_date", "expected"),
    [
        ("2027-01-01", "2027-12-31", 12),
        ("2027-01-31", "2027-02-27", 1),
        ("2028-02-29", "2029-02-27", 12),
        ("2027-01-31", "2027-01-31", Fraction(1, 30)),
        ("2027-01-01", "2027-02-14", Fraction(44, 30)),
    ],
)
def test_months_are_whole_or_counted_by_30e_360(start_date, last_date, expected):
    assert count_months(date.fromisoformat(start_date), date.fromisoformat(last_date)) == expected


def test_due_date_returns_to_the_31st_after_february():
    schedule = build_schedule(Decimal(400), date(2027, 1, 31), date(2027, 5, 30), 1)

    assert [f"{row.due_date:%m-%d}" for row in schedule] == ["01-31", "02-28", "03-31", "04-30"]


def test_last_installment_takes_the_remainder():
    schedule = build_schedule(Decimal(1000), date(2027, 1, 1), date(2027, 3, 31), 1)

    assert [str(row.amount) for row in schedule] == ["333.333", "333.333", "333.334"]


@given(AMOUNTS, START_DATES, TERMS, st.sampled_from([1, 2, 3, 4, 6, 12]))
def test_installments_are_positive_and_add_up(amount, start_date, term, interval_months):
    schedule = build_schedule(amount, start_date, start_date + term, interval_months)

    assert min(row.amount for row in schedule) > 0
    assert sum(row.amount for row in schedule) == amount


@given(AMOUNTS, START_DATES, TERMS, st.integers(-5, 1205).map(timedelta))
def test_earned_rent_never_falls_or_exceeds_the_amount(amount, start_date, term, elapsed):
    terms = (amount, start_date, start_date + term)

    earned = calculate_earned_rent(*terms, start_date + elapsed)
    earned_next_day = calculate_earned_rent(*terms, start_date + elapsed + timedelta(1))

    assert 0 <= earned <= earned_next_day <= amount
