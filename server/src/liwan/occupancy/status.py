"""The conditions that derive a unit's status from its leases and today's date."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, bindparam, literal_column

from liwan.contracts.models import Contract
from liwan.core.lists import TODAY

RENEWAL_WINDOW = timedelta(days=60)

LAST_RENEWAL_DATE = bindparam("last_renewal_date", type_=Date)

# The status is a literal, so that a prepared plan can use the partial indexes on it.
IS_ACTIVE: ColumnElement[bool] = Contract.status == literal_column("'active'")
IS_CURRENT = IS_ACTIVE & (Contract.start_date <= TODAY) & (Contract.end_date >= TODAY)
IS_ENDING_SOON = Contract.end_date <= LAST_RENEWAL_DATE


def build_date_parameters(today: date) -> dict[str, object]:
    """Build the values that a statement with these conditions needs."""
    return {"today": today, "last_renewal_date": today + RENEWAL_WINDOW}
