"""Lists what needs action, for the dashboard, its full list and the daily email."""

from collections.abc import Mapping
from functools import cache
from typing import Any

from sqlalchemy import Label, Select, func, literal_column, select

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError
from liwan.core.json_rows import limit_rows, select_json_rows
from liwan.core.paging import RowPage, fetch_page
from liwan.dashboard.action_sources import SOURCES
from liwan.dashboard.parameters import build_parameters
from liwan.dashboard.schemas import ActionGroup, ActionItem, ActionItemQuery, ActionKind

# Counting stops here, so that a backlog does not slow the dashboard.
MAX_COUNT = 100


def list_permitted_kinds(context: CompanyContext) -> tuple[ActionKind, ...]:
    return tuple(kind for kind, source in SOURCES.items() if source.is_permitted(context))


def build_group_columns(kinds: tuple[ActionKind, ...], item_count: int) -> list[Label[Any]]:
    """Build the columns that `parse_groups` reads: each kind's count and first items."""
    columns: list[Label[Any]] = []
    for kind in kinds:
        source = SOURCES[kind]
        order = [c.desc() if source.is_descending else c for c in source.list_order_columns()]
        items = limit_rows(source.statement.order_by(*order), item_count)
        # PostgreSQL drops the labels that the count does not read.
        counted_rows = limit_rows(source.statement, MAX_COUNT).subquery()
        columns += [
            select_json_rows(items).label(f"{kind}_items"),
            select(func.count(literal_column("*")))
            .select_from(counted_rows)
            .label(f"{kind}_count"),
        ]
    return columns


def parse_groups(kinds: tuple[ActionKind, ...], row: Mapping[str, Any]) -> list[ActionGroup]:
    return [
        ActionGroup(
            kind=kind,
            count=row[f"{kind}_count"],
            items=[ActionItem(kind=kind, **item) for item in row[f"{kind}_items"]],
        )
        for kind in kinds
        if row[f"{kind}_count"]
    ]


@cache
def select_groups(kinds: tuple[ActionKind, ...], item_count: int) -> Select[*tuple[Any, ...]]:
    return select(*build_group_columns(kinds, item_count))


async def fetch_row(context: CompanyContext, statement: Select[*tuple[Any, ...]]) -> dict[str, Any]:
    connection = await context.session.connection()
    return (await connection.execute(statement, build_parameters(context))).one()._asdict()


async def fetch_groups(
    context: CompanyContext, kinds: tuple[ActionKind, ...], item_count: int
) -> list[ActionGroup]:
    return parse_groups(kinds, await fetch_row(context, select_groups(kinds, item_count)))


async def list_action_items(context: CompanyContext, query: ActionItemQuery) -> RowPage:
    source = SOURCES[query.kind]
    if not source.is_permitted(context):
        raise ApiError("permission_denied", f"the membership cannot view kind={query.kind}")
    page = await fetch_page(
        context.session,
        source.statement.params(build_parameters(context)),
        query,
        order_by=source.list_order_columns(),
        descending=source.is_descending,
    )
    return RowPage([item | {"kind": query.kind} for item in page.items], page.next_cursor)
