"""Writes XLSX files in which amounts and dates keep their types and text is never a formula."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from functools import partial
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter

from liwan.core.countries import DECIMALS_BY_CURRENCY
from liwan.documents import translations
from liwan.documents.formatting import Formatter
from liwan.documents.pdf import run_in_render_thread
from liwan.documents.tables import Cell, Column, ColumnKind, Row, TableDocument
from liwan.jobs.service import ProgressReporter

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
ROWS_PER_BATCH = 5000
MAX_SHEET_TITLE_LENGTH = 31
DATE_FORMAT = "yyyy-mm-dd"
TEXT_FORMAT = "@"

BOLD_FONT = Font(name="Calibri", size=11, bold=True)
TITLE_FONT = Font(name="Calibri", size=14, bold=True)
HEADER_FILL = PatternFill("solid", fgColor="E3F2FD")


class SheetWriter:
    """Appends rows to a new sheet of a write-only `workbook`."""

    def __init__(
        self, workbook: Workbook, formatter: Formatter, title: str, columns: Sequence[Column]
    ) -> None:
        self.columns = columns
        self.amount_format = "#,##0." + "0" * DECIMALS_BY_CURRENCY[formatter.company.currency]
        self.sheet: Any = workbook.create_sheet(title[:MAX_SHEET_TITLE_LENGTH])
        self.sheet.sheet_view.rightToLeft = formatter.locale == "ar"
        for column_number, column in enumerate(columns, start=1):
            dimension = self.sheet.column_dimensions[get_column_letter(column_number)]
            dimension.width = column.get_width() + 2
            if column.kind == "code":
                # Keeps the leading zeros of what a user types into the column.
                dimension.number_format = TEXT_FORMAT

    def write_header(self, title_lines: Sequence[Sequence[Cell]] = ()) -> None:
        """Write `title_lines`, then the column labels, which stay in view and repeat in print."""
        header_row_number = len(title_lines) + 1
        self.sheet.freeze_panes = f"A{header_row_number + 1}"
        self.sheet.print_title_rows = f"{header_row_number}:{header_row_number}"
        for line in title_lines:
            font = TITLE_FONT if len(line) == 1 else None
            cells = [self.build_cell(value, "amount", font) for value in line]
            for cell in cells:
                cell.alignment = Alignment(
                    horizontal="right" if self.sheet.sheet_view.rightToLeft else "left"
                )
            self.sheet.append(cells)
        labels = [self.build_cell(column.label, "text", BOLD_FONT) for column in self.columns]
        for cell in labels:
            cell.fill = HEADER_FILL
        self.sheet.append(labels)

    def write_rows(self, rows: Iterable[Row]) -> None:
        for row in rows:
            font = None if row.style == "normal" else BOLD_FONT
            pairs = zip(row.cells, self.columns, strict=False)
            self.sheet.append([self.build_cell(v, column.kind, font) for v, column in pairs])

    def build_cell(self, value: Cell, kind: ColumnKind, font: Font | None) -> Any:
        cell = WriteOnlyCell(self.sheet)
        if isinstance(value, str):
            cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
            # openpyxl takes text that starts with "=" for a formula, and "#N/A" for an error.
            cell.data_type = "s"
        else:
            cell.value = value
        if isinstance(value, date):
            cell.number_format = DATE_FORMAT
        elif isinstance(value, Decimal) and kind == "amount":
            cell.number_format = self.amount_format
        elif isinstance(value, str) and kind == "code":
            cell.number_format = TEXT_FORMAT
        if font:
            cell.font = font
        return cell


def save_workbook(workbook: Workbook) -> bytes:
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(formatter: Formatter, documents: Sequence[TableDocument]) -> bytes:
    """Write one sheet for each document, with the column labels in its first row."""
    workbook = Workbook(write_only=True)
    for document in documents:
        writer = SheetWriter(workbook, formatter, document.title, document.columns)
        writer.write_header()
        writer.write_rows(document.rows)
    return save_workbook(workbook)


async def render_table_xlsx(
    formatter: Formatter, document: TableDocument, report_progress: ProgressReporter | None = None
) -> bytes:
    """Write a report: the company, the title and the details stand above the table."""
    workbook = Workbook(write_only=True)
    writer = SheetWriter(workbook, formatter, document.title, document.columns)
    writer.write_header(
        [
            [formatter.company.get_name(formatter.locale)],
            [document.title],
            *document.details,
            [formatter.translate(translations.CURRENCY), formatter.company.currency],
            [],
        ]
    )
    for start_index in range(0, len(document.rows), ROWS_PER_BATCH):
        if report_progress:
            await report_progress(start_index, len(document.rows))
        rows = document.rows[start_index : start_index + ROWS_PER_BATCH]
        await run_in_render_thread(partial(writer.write_rows, rows))
    return await run_in_render_thread(partial(save_workbook, workbook))
