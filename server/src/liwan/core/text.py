"""Digit conversion and normalized search."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, and_, func, literal_column, select, true

MAX_SEARCH_WORD_COUNT = 6

WESTERN_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "01234567890123456789")


def convert_to_western_digits(text: str) -> str:
    return text.translate(WESTERN_DIGITS)


def split_search_words(search: str | None) -> list[str]:
    return (search or "").split()[:MAX_SEARCH_WORD_COUNT]


def build_search_condition(search_column: Any, search: str | None) -> ColumnElement[bool]:
    return build_words_condition(search_column, split_search_words(search))


def build_unindexed_search_condition(
    columns: Sequence[Any], search: str | None
) -> ColumnElement[bool]:
    """Search `columns` of a short list that stores no search column, by normalizing each row."""
    return build_search_condition(func.normalize_text(func.concat_ws(" ", *columns)), search)


def build_words_condition(search_column: Any, words: Sequence[Any]) -> ColumnElement[bool]:
    """Match rows whose `search_column` contains all `words`, which are text or bind parameters.

    The SQL function `normalize_text` normalizes both sides. It is called in a subquery so that
    a prepared statement evaluates it once and not for each row.
    """
    conditions = (
        func.strpos(search_column, select(func.normalize_text(word)).scalar_subquery())
        > literal_column("0")
        for word in words
    )
    return and_(true(), *conditions)
