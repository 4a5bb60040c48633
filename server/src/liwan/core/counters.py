"""Document numbers that count up per company."""

import re
import uuid

from sqlalchemy import ForeignKey, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.context import CompanyContext
from liwan.core.models import Base
from liwan.core.schemas import normalize_identifier

NUMBER_PREFIXES = {
    "contract": "C",
    "deposit_batch": "D",
    "journal_entry": "JE",
    "receipt": "RV",
    "request": "R",
}


class Counter(Base):
    __tablename__ = "counters"

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]


INCREMENT_COUNTER = text("""
    INSERT INTO counters (company_id, name, last_number) VALUES (:company_id, :name, :count)
    ON CONFLICT (company_id, name)
    DO UPDATE SET last_number = counters.last_number + excluded.last_number
    RETURNING last_number
""")


async def allocate_numbers(context: CompanyContext, name: str, count: int = 1) -> range:
    """Allocate `count` consecutive numbers of the counter `name`.

    The counter's row stays locked until the transaction ends, so a rollback leaves no gap.
    """
    parameters = {"company_id": context.company.id, "name": name, "count": count}
    result = await context.session.execute(INCREMENT_COUNTER, parameters)
    last_number = result.scalar_one()
    return range(last_number - count + 1, last_number + 1)


def format_record_number(entity: str, number: int) -> str:
    """Return the number as users see it, such as C-0042."""
    return f"{NUMBER_PREFIXES[entity]}-{number:04}"


def parse_record_number(entity: str, search: str) -> int | None:
    """Return the number in `search`, such as C-0042, c42 or 42, or None for any other text."""
    pattern = f"(?:{NUMBER_PREFIXES[entity]}-?)?([0-9]{{1,9}})"
    match = re.fullmatch(pattern, normalize_identifier(search), re.IGNORECASE)
    return int(match[1]) if match else None
