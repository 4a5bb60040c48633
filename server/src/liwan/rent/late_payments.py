"""Derives the `LatePayment` rows of a lease from its history."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from datetime import date
from decimal import Decimal
from itertools import accumulate

from liwan.core.money import ZERO
from liwan.rent.history import LeaseHistory


def calculate_late_payments(history: LeaseHistory) -> dict[tuple[date, date], Decimal]:
    """Return by (due date, date) how much each change of the credit took off an overdue debit.

    The allocation is that of `LeaseHistory.list_unpaid_amounts`, followed through time.
    """
    events = sorted(history.events, key=lambda event: event.date)
    debits = [event for event in events if event.is_debit]
    # The credit covers debit `index` as it rises from `bounds[index]` to `bounds[index + 1]`.
    bounds = list(accumulate((debit.total_amount for debit in debits), initial=ZERO))

    amounts: dict[tuple[date, date], Decimal] = defaultdict(Decimal)
    credit = ZERO
    refund_date = date.max
    for event in events:
        if not event.credit_change:
            continue
        old_credit, credit = credit, credit + event.credit_change
        low, high = sorted((old_credit, credit))
        first_index = max(bisect_right(bounds, low) - 1, 0)
        for index in range(first_index, min(bisect_left(bounds, high), len(debits))):
            overlap = min(high, bounds[index + 1]) - max(low, bounds[index])
            amounts[debits[index].date, event.date] += overlap.copy_sign(event.credit_change)

        # A negative credit is owed from the date of the latest refund.
        amounts[refund_date, event.date] += max(-old_credit, ZERO)
        if event.kind == "refund":
            refund_date = event.date
        amounts[refund_date, event.date] -= max(-credit, ZERO)
    return {
        (due_date, payment_date): amount
        for (due_date, payment_date), amount in amounts.items()
        if amount and due_date < payment_date
    }
