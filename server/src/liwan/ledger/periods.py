"""The ledger's lock, its start date, the lock date and fiscal years."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import bindparam, select

from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError
from liwan.ledger.models import LedgerSettings

ENTRY_COUNTER_NAME = "journal_entry"

# The fields of `LedgerPeriods`.
PERIOD_COLUMNS = [
    LedgerSettings.ledger_start_date,
    LedgerSettings.lock_date,
    LedgerSettings.fiscal_year_start_month,
    LedgerSettings.version,
]
SELECT_PERIODS = select(*PERIOD_COLUMNS).where(LedgerSettings.company_id == bindparam("company_id"))


@dataclass(frozen=True, slots=True)
class LedgerPeriods:
    ledger_start_date: date | None = None
    lock_date: date | None = None
    fiscal_year_start_month: int = 1
    # 0 until the company saves its first setting.
    version: int = 0

    @property
    def is_initialized(self) -> bool:
        return self.ledger_start_date is not None

    def is_before_start(self, day: date) -> bool:
        return self.ledger_start_date is not None and day < self.ledger_start_date

    def get_open_date(self, day: date) -> date:
        """Return `day`, or the first open day if it is locked."""
        return day if self.lock_date is None else max(day, self.lock_date + timedelta(days=1))

    def check_open(self, day: date, field: str = "date") -> None:
        if self.lock_date is not None and day <= self.lock_date:
            raise ApiError(
                "period_locked",
                f"{field}={day} is on or before lockDate={self.lock_date}",
                fields={field: "period_locked"},
                params={"lockDate": self.lock_date.isoformat()},
            )

    def get_fiscal_year_start(self, day: date) -> date:
        year = day.year if day.month >= self.fiscal_year_start_month else day.year - 1
        return date(year, self.fiscal_year_start_month, 1)


async def load_ledger_periods(context: CompanyContext) -> LedgerPeriods:
    result = await context.session.execute(SELECT_PERIODS, {"company_id": context.company.id})
    return LedgerPeriods(*(result.first() or ()))


async def check_period_open(context: CompanyContext, day: date, field: str = "date") -> None:
    """Raise `period_locked` on `field` if `day` is on or before the lock date."""
    (await load_ledger_periods(context)).check_open(day, field)


async def lock_ledger(context: CompanyContext) -> None:
    """Serialize the company's ledger writes until the transaction ends.

    The lock is the row of the entry counter, so allocating an entry number takes it too. To avoid
    deadlocks, lock source records such as leases before it and never after it.
    """
    await allocate_numbers(context, ENTRY_COUNTER_NAME, 0)
