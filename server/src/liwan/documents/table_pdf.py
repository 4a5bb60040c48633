"""Renders a `TableDocument` as PDF."""

from datetime import date
from decimal import Decimal
from functools import partial

from liwan.documents.formatting import Formatter, isolate_code
from liwan.documents.pdf import lay_out_template, run_in_render_thread
from liwan.documents.tables import Cell, ColumnKind, TableDocument
from liwan.jobs.service import ProgressReporter

# A long table is laid out in batches, which report progress and keep the time linear.
ROWS_PER_BATCH = 500
ROW_ANCHOR_PREFIX = "row-"


async def render_table_pdf(
    formatter: Formatter, document: TableDocument, report_progress: ProgressReporter | None = None
) -> bytes:
    pages: list[object] = []
    start_index = 0
    while True:
        end_index = start_index + ROWS_PER_BATCH
        is_last_batch = end_index >= len(document.rows)
        values = {
            "title": document.title,
            "document": document,
            "rows": document.rows[start_index:end_index],
            "total_width": sum(column.get_width() for column in document.columns),
            "format_cell": partial(format_cell, formatter),
            "first_page_number": len(pages) + 1,
            "is_last_batch": is_last_batch,
        }
        batch = await run_in_render_thread(
            partial(lay_out_template, formatter, "documents/templates/table.html", values)
        )
        if is_last_batch:
            return bytes(await run_in_render_thread(batch.copy(pages + batch.pages).write_pdf))

        # The batch's last page is partly empty, so the next batch starts with its rows.
        *full_pages, last_page = batch.pages
        pages += full_pages
        start_index += min(int(name.removeprefix(ROW_ANCHOR_PREFIX)) for name in last_page.anchors)
        if report_progress:
            await report_progress(start_index, len(document.rows))


def format_cell(formatter: Formatter, value: Cell, kind: ColumnKind = "amount") -> str:
    match value:
        case None:
            return ""
        case date():
            return formatter.format_date(value)
        case Decimal() if kind == "amount":
            return formatter.format_amount(value)
        case Decimal() | int():
            return formatter.format_number(value)
        case _:
            return isolate_code(value) if kind == "code" else formatter.format_text(value)
