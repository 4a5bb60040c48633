"""Lists whose page is one cached statement.

Building a statement and its cache key costs about as much as running it. So a list declares its
parts once, with bind parameters in place of values, and each combination is built on first use.
"""

import uuid
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any, NamedTuple, get_args

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    Uuid,
    and_,
    bindparam,
    literal_column,
    select,
    true,
)

from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID
from liwan.core.paging import (
    PageQuery,
    RowPage,
    bind_cursor,
    build_page,
    fetch_rows,
    restrict_to_page,
)
from liwan.core.schemas import Schema
from liwan.core.search_index import (
    PageKeys,
    bind_words,
    build_id_condition,
    build_matching_keys,
    list_word_parameters,
    resolve_search_condition,
)
from liwan.core.text import split_search_words

Statement = Select[*tuple[Any, ...]]
Condition = ColumnElement[bool]
IdValue = uuid.UUID | ColumnElement[uuid.UUID] | None
# By field of the query: its condition, or one condition for each of its values.
Filters = Mapping[str, Condition | Mapping[Any, Condition]]

MAX_CACHED_STATEMENT_COUNT = 500

TODAY = bindparam("today", type_=Date)


class Caller(NamedTuple):
    """The ids that decide which rows a member sees, as values or as bind parameters."""

    company_id: IdValue
    member_id: IdValue
    party_id: IdValue


# The subquery hides the company from the planner. PostgreSQL would otherwise prefer a plan for
# the actual company to the prepared one, and plan each page of a large company again.
CALLER = Caller(
    select(COMPANY_ID).scalar_subquery(),
    bindparam("member_id", type_=Uuid),
    bindparam("member_party_id", type_=Uuid),
)


@dataclass(frozen=True, eq=False)
class ListDefinition:
    """A list of the company's rows of `model`. It is a cache key, so create it once."""

    model: Any
    statement: Statement
    # As in `fetch_page`. In a searched list, the last column alone is unique in the company.
    order_by: Sequence[Any]
    descending: bool = False
    filters: Filters = field(default_factory=dict)
    # Replaces the search of `model.search_text`. See `build_matching_keys`.
    build_search: Callable[[PageKeys, Sequence[Any]], Any] | None = None


def build_equality_filters(*columns: Any) -> dict[str, Condition]:
    """Compare each of `columns` with the query's field of the same name."""
    return {column.key: column == bindparam(column.key) for column in columns}


def build_choice_filter(column: Any, literal_type: object) -> dict[str, Condition]:
    """Write each value of a `Literal` type into the SQL, so that a rare one gets its own plan."""
    return {value: column == literal_column(f"'{value}'") for value in get_args(literal_type)}


def list_active_filters(filters: Filters, query: Schema) -> list[Condition]:
    return [
        condition[value] if isinstance(condition, Mapping) else condition
        for name, condition in filters.items()
        if (value := getattr(query, name)) is not None
    ]


def get_caller(context: CompanyContext) -> Caller:
    if context.member is None:
        return Caller(context.company.id, None, None)
    return Caller(context.company.id, context.member.id, context.member.party_id)


def bind_context(context: CompanyContext) -> dict[str, Any]:
    """Return the values of the bind parameters in CALLER and TODAY."""
    caller = get_caller(context)
    return {
        "company_id": caller.company_id,
        "member_id": caller.member_id,
        "member_party_id": caller.party_id,
        "today": context.today,
    }


@lru_cache(MAX_CACHED_STATEMENT_COUNT)
def select_page(
    definition: ListDefinition,
    conditions: tuple[Condition, ...],
    word_count: int,
    limit: int,
    has_cursor: bool,
) -> Statement:
    order_by, descending = definition.order_by, definition.descending
    rows = definition.statement.where(definition.model.company_id == CALLER.company_id)
    page = restrict_to_page(rows, order_by, limit, descending=descending, has_cursor=has_cursor)
    if not word_count:
        return page.where(*conditions)

    # Selecting only the key lets the search pass over rows in a covering index.
    key = order_by[-1]
    keys = PageKeys(page.with_only_columns(key), and_(true(), *conditions))
    words = list_word_parameters(word_count)
    if definition.build_search:
        matching_keys = definition.build_search(keys, words)
    else:
        matching_keys = build_matching_keys(definition.model, keys, words)
    matches = rows.where(build_id_condition(key, select(matching_keys)))
    return restrict_to_page(matches, order_by, limit, descending=descending, has_cursor=False)


async def fetch_list_page(
    context: CompanyContext,
    definition: ListDefinition,
    query: PageQuery,
    *,
    search: str | None = None,
    conditions: Sequence[Condition] = (),
    parameters: Mapping[str, Any] | None = None,
) -> RowPage:
    """Fetch the page that follows `query.cursor`.

    `conditions` are part of the cache key, so pass constants. A bind parameter takes its value by
    name from `parameters`, `bind_context` or `query`, in that order.
    """
    words = split_search_words(search)
    statement = select_page(
        definition,
        (*conditions, *list_active_filters(definition.filters, query)),
        len(words),
        query.limit,
        query.cursor is not None,
    )
    values = {
        **vars(query),
        **bind_context(context),
        **bind_cursor(query.cursor, definition.order_by),
        **bind_words(words),
        **(parameters or {}),
    }
    rows = await fetch_rows(context.session, statement, values)
    return build_page(rows, query, definition.order_by)


async def select_list_rows(
    context: CompanyContext,
    definition: ListDefinition,
    query: Schema,
    *,
    search: str | None,
    parameters: Mapping[str, Any] | None = None,
) -> Statement:
    """Select the rows of all pages, unordered, for an export or a total."""
    if definition.build_search:
        raise ValueError("definition.build_search can only select a page")
    statement = definition.statement.where(
        definition.model.company_id == COMPANY_ID,
        await resolve_search_condition(context, definition.model, search),
        *list_active_filters(definition.filters, query),
    )
    return statement.params({**vars(query), **bind_context(context), **(parameters or {})})
