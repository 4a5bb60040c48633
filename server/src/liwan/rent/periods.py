from collections.abc import Collection
from datetime import date

from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.ledger.periods import check_period_open


async def check_event_dates(
    context: CompanyContext, dates: Collection[date], field: str = "date"
) -> None:
    """Refuse the `date` of a receipt, fee or settlement that is in the future or locked."""
    if dates and max(dates) > context.today:
        raise InvalidFieldError(field, "in_future", f"{field} is after today={context.today}")
    if dates:
        await check_period_open(context, min(dates), field)
