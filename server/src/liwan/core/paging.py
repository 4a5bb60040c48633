"""Keyset paging."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import BigInteger, Integer, Select, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.core.errors import InvalidFieldError
from liwan.core.schemas import NoNul, Schema, SearchText

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

Item = TypeVar("Item")


class PageQuery(Schema):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(default=None, max_length=8000)


class SearchQuery(PageQuery):
    search: SearchText | None = None


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage:
    """One page of rows. FastAPI validates it against the route's `response_model`."""

    items: list[dict[str, Any]]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    *,
    order_by: Sequence[Any],
    descending: bool = False,
) -> RowPage:
    """Fetch the page of `statement` that follows `query.cursor`.

    `order_by` lists non-null columns that together are unique and that `statement` selects. For
    a deep page to cost the same as the first, an index must end with them.
    """
    page = restrict_to_page(
        statement, order_by, query.limit, descending=descending, has_cursor=query.cursor is not None
    )
    rows = await fetch_rows(session, page, bind_cursor(query.cursor, order_by))
    return build_page(rows, query, order_by)


def build_page(rows: list[dict[str, Any]], query: PageQuery, order_by: Sequence[Any]) -> RowPage:
    """Build the page from the `rows` of a statement from `restrict_to_page`."""
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    rows.pop()
    return RowPage(rows, encode_cursor([rows[-1][column.key] for column in order_by]))


def restrict_to_page(
    statement: Select[*tuple[Any, ...]],
    order_by: Sequence[Any],
    limit: int,
    *,
    descending: bool,
    has_cursor: bool,
) -> Select[*tuple[Any, ...]]:
    """Restrict `statement` to the page, plus one row that shows whether another page follows."""
    if has_cursor:
        key = tuple_(*order_by)
        last_key = tuple_(*(bindparam(f"cursor_{c.key}", type_=c.type) for c in order_by))
        statement = statement.where(key < last_key if descending else key > last_key)
    statement = statement.order_by(*(c.desc() if descending else c for c in order_by))
    # With a literal LIMIT, PostgreSQL reuses the prepared plan and skips planning.
    return statement.limit(literal_column(str(limit + 1)))


async def fetch_rows(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    parameters: dict[str, Any] | None = None,
) -> list[dict[str, Any]]:
    """Fetch all rows of `statement` as dictionaries, without ORM processing."""
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def encode_cursor(values: list[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def bind_cursor(cursor: str | None, columns: Sequence[Any]) -> dict[str, Any]:
    """Decode `cursor` into the values of the bind parameters that `restrict_to_page` adds."""
    if cursor is None:
        return {}
    values = decode_cursor(cursor, columns)
    return {f"cursor_{column.key}": value for column, value in zip(columns, values, strict=True)}


def decode_cursor(cursor: str, columns: Sequence[Any]) -> tuple[Any, ...]:
    adapter = build_cursor_adapter(tuple(column.type for column in columns))
    try:
        values: tuple[Any, ...] = adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor", "invalid", "cursor is not a nextCursor of this list"
        ) from error
    return values


@cache
def build_cursor_adapter(column_types: tuple[Any, ...]) -> TypeAdapter[Any]:
    value_types = tuple(map(get_cursor_value_type, column_types))
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def get_cursor_value_type(column_type: Any) -> Any:
    if isinstance(column_type, Integer):
        limit = 2**63 if isinstance(column_type, BigInteger) else 2**31
        return Annotated[int, Field(gt=-limit, lt=limit)]
    if column_type.python_type is str:
        return Annotated[str, NoNul]
    return column_type.python_type
