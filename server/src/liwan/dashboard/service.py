from datetime import date, timedelta
from functools import cache
from typing import Any

from sqlalchemy import Select, select

from liwan.core.context import CompanyContext
from liwan.core.models import get_current_time
from liwan.core.money import ZERO
from liwan.core.permissions import Screen
from liwan.dashboard.action_items import (
    build_group_columns,
    fetch_row,
    list_permitted_kinds,
    parse_groups,
)
from liwan.dashboard.figures import COLUMNS_BY_SCREEN, FIRST_STEP_COLUMNS
from liwan.dashboard.parameters import list_collection_months
from liwan.dashboard.schemas import ActionKind, Dashboard, FirstSteps, MonthlyAmount

ITEM_COUNT_PER_KIND = 3
FIRST_STEPS_PERIOD = timedelta(days=14)


@cache
def select_dashboard(
    screens: tuple[Screen, ...], kinds: tuple[ActionKind, ...], has_first_steps: bool
) -> Select[*tuple[Any, ...]]:
    """Build one statement that reads only what a set of permissions allows."""
    return select(
        *(column for screen in screens for column in COLUMNS_BY_SCREEN[screen]),
        *build_group_columns(kinds, ITEM_COUNT_PER_KIND),
        *(FIRST_STEP_COLUMNS if has_first_steps else []),
    )


async def get_dashboard(context: CompanyContext) -> Dashboard:
    screens = tuple(screen for screen in COLUMNS_BY_SCREEN if context.has_permission(screen))
    kinds = list_permitted_kinds(context)
    statement = select_dashboard(screens, kinds, context.is_owner_or_admin)
    row = await fetch_row(context, statement) if screens or kinds else {}
    [unit_counts] = row.get("unit_counts", [{}])
    [due_cheque_counts] = row.get("due_cheque_counts", [{}])
    return Dashboard(
        vacant_unit_count=unit_counts.get("vacant_unit_count"),
        rented_unit_count=unit_counts.get("rented_unit_count"),
        renewing_unit_count=unit_counts.get("renewing_unit_count"),
        due_cheque_count=due_cheque_counts.get("total"),
        due_outward_cheque_count=due_cheque_counts.get("outward"),
        open_case_count=row.get("open_case_count"),
        next_hearing_at=row.get("next_hearing_at"),
        overdue_amount=row.get("overdue_amount"),
        overdue_lease_count=row.get("overdue_lease_count"),
        monthly_collections=(
            fill_months(context.today, row["collections"]) if "payments" in screens else None
        ),
        action_groups=parse_groups(kinds, row),
        first_steps=parse_first_steps(row) if context.is_owner_or_admin else None,
    )


def fill_months(today: date, collections: list[dict[str, Any]]) -> list[MonthlyAmount]:
    """List every month of the chart, with zero for a month without receipts."""
    amounts = {collection["month"]: collection["amount"] for collection in collections}
    return [
        MonthlyAmount(month=month, amount=amounts.get(month.isoformat(), ZERO))
        for month in list_collection_months(today)
    ]


def parse_first_steps(row: dict[str, Any]) -> FirstSteps | None:
    """Return the steps until all are done, or the company has a contract and is no longer new."""
    steps = FirstSteps.model_validate(row)
    is_new = get_current_time() - row["registered_at"] < FIRST_STEPS_PERIOD
    is_complete = all(steps.model_dump().values())
    return None if is_complete or (steps.has_contracts and not is_new) else steps
