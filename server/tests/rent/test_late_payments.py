import uuid
from collections import Counter
from datetime import date, timedelta
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from liwan.rent.history import LeaseEvent, LeaseHistory
from liwan.rent.late_payments import calculate_late_payments

DATES = st.integers(0, 8).map(lambda day_count: date(2027, 1, 1) + timedelta(day_count))
EVENTS = st.builds(
    LeaseEvent,
    contract_id=st.just(uuid.uuid4()),
    id=st.uuids(),
    kind=st.sampled_from(["rent", "fee", "rent_receipt", "deposit_receipt", "refund", "write_off"]),
    date=DATES,
    amount=st.integers(1, 6).map(Decimal),
    vat_amount=st.just(Decimal(0)),
)


def build_history(events):
    return LeaseHistory(None, sorted(events, key=lambda event: event.date))


def sum_overdue_amounts(history, report_date):
    amounts = Counter()
    for event, amount in history.list_unpaid_amounts():
        if event.date < report_date:
            amounts[event.date] += amount
    return amounts


@settings(max_examples=500, derandomize=True, database=None, deadline=None)
@given(st.lists(EVENTS, max_size=12), DATES)
def test_undoing_later_payments_gives_the_arrears_of_a_past_date(events, report_date):
    history = build_history(events)
    past_history = build_history(event for event in events if event.date <= report_date)

    amounts = sum_overdue_amounts(history, report_date)
    for (due_date, payment_date), amount in calculate_late_payments(history).items():
        if due_date < report_date < payment_date:
            amounts[due_date] += amount

    assert amounts == sum_overdue_amounts(past_history, report_date)
