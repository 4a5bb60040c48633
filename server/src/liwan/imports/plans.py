"""What an import would write. Building a plan writes nothing, so it is also the dry run."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from liwan.core.permissions import Screen
from liwan.imports.schemas import ControlDifference, CreatedEntity, PreviewRow, RowAction
from liwan.jobs.service import ProgressReporter

WRITE_BATCH_SIZE = 250

SCREEN_BY_ENTITY: dict[CreatedEntity, Screen] = {
    "building": "properties",
    "floor": "properties",
    "unit": "properties",
    "party": "parties",
    "contract": "contracts",
    "cheque": "cheques",
    "journal_line": "accounting",
}


@dataclass(frozen=True)
class Plan:
    rows: list[PreviewRow] = field(default_factory=list)
    created_counts: dict[CreatedEntity, int] = field(default_factory=dict)
    write: Callable[[ProgressReporter], Awaitable[None]] | None = None
    control_differences: list[ControlDifference] = field(default_factory=list)


def build_preview_row(
    row_number: int,
    action: RowAction,
    title: str,
    details: Sequence[str | None],
    dates: Sequence[date] = (),
    amount: Decimal | None = None,
) -> PreviewRow:
    return PreviewRow(
        row_number=row_number,
        action=action,
        title=title,
        details=[detail for detail in details if detail],
        dates=[day.isoformat() for day in dates],
        amount=amount,
    )
