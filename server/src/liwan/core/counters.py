"""Document numbers that count up per company."""

import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.context import CompanyContext
from liwan.core.models import Base


class Counter(Base):
    __tablename__ = "counters"

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]


async def allocate_numbers(context: CompanyContext, name: str, count: int = 1) -> range:
    """Allocate `count` consecutive numbers of the counter `name`.

    The counter's row stays locked until the transaction ends, so a rollback leaves no gap.
    """
    result = await context.session.execute(
        insert(Counter)
        .values(company_id=context.company.id, name=name, last_number=count)
        .on_conflict_do_update(
            index_elements=[Counter.company_id, Counter.name],
            set_={"last_number": Counter.last_number + count},
        )
        .returning(Counter.last_number)
    )
    last_number = result.scalar_one()
    return range(last_number - count + 1, last_number + 1)
