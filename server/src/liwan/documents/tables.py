"""A table that renders as PDF and as XLSX. Its labels are already in the reader's language."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal

# Each value shows as its type: a `Decimal` in an "amount" column as money, a `date` as a date.
Cell = str | int | Decimal | date | None
# "code" is an identifier, which stays as typed and left to right.
ColumnKind = Literal["text", "code", "date", "amount", "number"]
RowStyle = Literal["normal", "heading", "subtotal", "total"]

DEFAULT_WIDTH_BY_KIND: dict[ColumnKind, int] = {
    "text": 32,
    "code": 11,
    "date": 15,
    "amount": 17,
    "number": 9,
}


@dataclass(frozen=True, slots=True)
class Column:
    label: str
    kind: ColumnKind = "text"
    # In characters for XLSX. A PDF shares the page's width in proportion.
    width: int | None = None

    def get_width(self) -> int:
        return self.width or DEFAULT_WIDTH_BY_KIND[self.kind]


@dataclass(frozen=True, slots=True)
class Row:
    """A "heading" row has one cell, which spans the table."""

    cells: Sequence[Cell]
    style: RowStyle = "normal"


@dataclass(frozen=True, slots=True)
class TableDocument:
    title: str
    # The file's name without its extension.
    file_stem: str
    columns: Sequence[Column]
    rows: Sequence[Row]
    # Labels and values under the title, such as the period. The currency is added to them.
    details: Sequence[tuple[str, Cell]] = ()
    is_landscape: bool = False
    # Each label gets a line to sign on, after the table of a PDF.
    signature_labels: Sequence[str] = ()
