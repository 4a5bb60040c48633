"""SQL conditions on `Cheque` for lists and counts. Each can use an index."""

from datetime import date, timedelta

from sqlalchemy import Boolean, ColumnElement, and_, literal_column

from liwan.cheques.models import IS_UNRESOLVED_BOUNCE, Cheque

DUE_SOON_DAY_COUNT = 7

IS_PAYABLE_ON_DUE_DATE = and_(
    Cheque.status == literal_column("'pending'"), Cheque.purpose != literal_column("'guarantee'")
)
NEEDS_ACTION: ColumnElement[bool] = literal_column(f"({IS_UNRESOLVED_BOUNCE})", Boolean)


def build_due_soon_condition(today: date) -> ColumnElement[bool]:
    """Match the pending cheques due from `today` through 7 days later, guarantees aside."""
    last_date = today + timedelta(days=DUE_SOON_DAY_COUNT)
    return and_(
        # Listing both directions lets the index skip its second column.
        Cheque.direction.in_([literal_column("'in'"), literal_column("'out'")]),
        IS_PAYABLE_ON_DUE_DATE,
        Cheque.due_date.between(today, last_date),
    )


def build_to_deposit_condition(today: date) -> ColumnElement[bool]:
    """Match the pending inward cheques whose due date has come, guarantees aside."""
    return and_(
        Cheque.direction == literal_column("'in'"), IS_PAYABLE_ON_DUE_DATE, Cheque.due_date <= today
    )
