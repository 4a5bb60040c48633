"""Returns several lists from one statement, to save round trips."""

import json
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    Dialect,
    ScalarSelect,
    Select,
    Text,
    TypeDecorator,
    cast,
    func,
    literal_column,
    select,
)


class JsonRows(TypeDecorator[list[dict[str, Any]]]):
    """A JSON array that arrives as text, so that its amounts do not pass through float."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[dict[str, Any]]:
        rows: list[dict[str, Any]] = json.loads(value or "[]", parse_float=Decimal)
        return rows


def limit_rows(statement: Select[*tuple[Any, ...]], row_count: int) -> Select[*tuple[Any, ...]]:
    """Add a literal LIMIT, with which PostgreSQL reuses the prepared plan."""
    return statement.limit(literal_column(str(row_count)))


def select_json_rows(statement: Select[*tuple[Any, ...]]) -> ScalarSelect[Any]:
    """Build a column whose value is the rows of `statement`, as a list of dictionaries."""
    rows = statement.subquery().table_valued()
    return select(cast(func.json_agg(rows), JsonRows)).scalar_subquery()
