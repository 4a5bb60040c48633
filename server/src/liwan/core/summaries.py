"""The base of the tables in which triggers keep the totals of another table."""

import uuid
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Identity, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import Base


class SummaryRow(Base):
    """One addend of the totals of its key, which is the primary key without `id`.

    Concurrent writers each add a row instead of waiting for a lock, and the next write to the key
    merges them. A reader must therefore sum, and a single row can be negative.
    """

    __abstract__ = True

    company_id: Mapped[uuid.UUID] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=1)


def sum_column(column: Any, condition: ColumnElement[bool] | None = None) -> ColumnElement[Any]:
    """Sum `column` over the rows that match `condition`. The sum of no rows is 0."""
    total = func.sum(column) if condition is None else func.sum(column).filter(condition)
    return func.coalesce(total, literal_column("0"))
