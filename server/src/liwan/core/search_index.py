"""Text search whose cost does not follow the size of the company.

The SQL function `search_<table>` looks a rare search up in an n-gram index, and returns the ids of
its matches. For a common search it returns NULL, and a scan in list order soon fills a page. A
statement keeps its own company and visibility conditions in both cases.
"""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    false,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import QueryableAttribute

from liwan.core.context import CompanyContext
from liwan.core.text import build_search_condition, build_words_condition, split_search_words

ID_ARRAY = ARRAY(Uuid)
EMPTY_ARRAY = "{}"


@dataclass(frozen=True)
class Matches:
    """The rows of `model` that contain every word of `search`."""

    model: Any
    company_id: uuid.UUID
    search: str
    # A uuid[] as text, which is returned to PostgreSQL unparsed. None for a common search.
    ids: str | None

    def build_condition(
        self, reference: QueryableAttribute[Any] | None = None
    ) -> ColumnElement[bool]:
        """Match these rows, or the rows whose column `reference` points at one of them."""
        if self.ids is None:
            has_words = build_search_condition(self.model.search_text, self.search)
            if reference is None:
                return has_words
            rows = select(self.model.id).where(self.model.company_id == self.company_id, has_words)
            return reference.in_(rows)
        if self.ids == EMPTY_ARRAY:
            return false()
        ids = select(cast(literal(self.ids, Text), ID_ARRAY))
        return build_id_condition(self.model.id if reference is None else reference, ids)


class PageKeys(NamedTuple):
    """An ordered and limited `statement` of one key column, and the list's filters."""

    statement: Select[*tuple[Any, ...]]
    condition: ColumnElement[bool] = true()

    def build_scan(self, condition: ColumnElement[bool]) -> Any:
        """Build an array of the keys whose row also meets `condition`."""
        return build_array(self.statement.where(self.condition, condition))

    def build_lookup(self, id_condition: ColumnElement[bool]) -> Any:
        """Like `build_scan`, but IS TRUE keeps the planner from using a filter's index.

        It underestimates a range of dates, and would compare each of its rows with every id.
        """
        return build_array(self.statement.where(self.condition.is_(True), id_condition))


def build_id_condition(column: Any, ids: Select[*tuple[Any, ...]]) -> ColumnElement[bool]:
    """Match `column` against the array that `ids` selects.

    The planner cannot see the length of a subquery's array, so it always looks the ids up.
    """
    condition: ColumnElement[bool] = column == any_(cast(ids.scalar_subquery(), ARRAY(column.type)))
    return condition


def build_search_call(model: Any, words: Any) -> Any:
    """Call the search function of `model`'s table with `words`, a text[] expression."""
    return getattr(func, f"search_{model.__tablename__}")(words, type_=ID_ARRAY)


def build_array(statement: Select[*tuple[Any, ...]]) -> Any:
    return func.array(statement.correlate(None).scalar_subquery())


def list_word_parameters(word_count: int) -> list[Any]:
    return [bindparam(f"word_{index}", type_=Text) for index in range(word_count)]


def bind_words(words: Sequence[str]) -> dict[str, str]:
    """Return the values of `list_word_parameters`."""
    return {f"word_{index}": word for index, word in enumerate(words)}


def build_matching_keys(model: Any, keys: PageKeys, words: Sequence[Any]) -> Any:
    """Build an array of the `keys` whose row of `model` has all `words`.

    It saves the round trip of `find_matches`, but is slow to build, so cache its statement.
    """
    has_words = build_words_condition(model.search_text, words)
    return build_lookup_or_scan(keys, model.id, build_search_call(model, array(words)), has_words)


def build_matching_keys_by_reference(
    model: Any,
    keys: PageKeys,
    words: Sequence[Any],
    *,
    reference: Any,
    copied_text: Any,
) -> Any:
    """Build an array of the `keys` whose `reference` points at a row of `model` with all `words`.

    `copied_text` holds that row's `search_text`, so that a scan needs no join.
    """
    has_words = build_words_condition(copied_text, words)
    return build_lookup_or_scan(keys, reference, build_search_call(model, array(words)), has_words)


def build_lookup_or_scan(
    keys: PageKeys, column: Any, search_call: Any, has_words: ColumnElement[bool]
) -> Any:
    """Look `column` up in the ids of `search_call`. If that is NULL, scan for `has_words`."""
    ids = select(select(search_call.label("ids")).cte().prefix_with("MATERIALIZED").c.ids)
    return case(
        (ids.scalar_subquery().is_(None), keys.build_scan(has_words)),
        else_=keys.build_lookup(build_id_condition(column, ids)),
    )


@cache
def select_matching_ids(models: tuple[Any, ...]) -> Select[*tuple[Any, ...]]:
    words = bindparam("words", type_=ARRAY(Text))
    return select(*(cast(build_search_call(model, words), Text) for model in models))


async def find_matches(
    context: CompanyContext, models: Sequence[Any], search: str
) -> list[Matches]:
    """Search each of `models`, in one round trip."""
    parameters = {"words": split_search_words(search)}
    await context.session.flush()
    connection = await context.session.connection()
    row = (await connection.execute(select_matching_ids(tuple(models)), parameters)).one()
    return [
        Matches(model, context.company.id, search, ids)
        for model, ids in zip(models, row, strict=True)
    ]


async def resolve_search_condition(
    context: CompanyContext, model: Any, search: str | None
) -> ColumnElement[bool]:
    """Return the condition for the rows of `model` that contain every word of `search`."""
    if not search:
        return true()
    [matches] = await find_matches(context, [model], search)
    return matches.build_condition()
