"""Renders a `TableDocument` as PDF."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import partial
from io import BytesIO

from pypdf import PdfReader, PdfWriter

from liwan.documents.formatting import Formatter, isolate_code
from liwan.documents.pdf import lay_out_template, run_in_render_thread
from liwan.documents.tables import Cell, ColumnKind, TableDocument
from liwan.jobs.service import ProgressReporter

# A long table is laid out in batches, which report progress and bound the memory of the layout.
ROWS_PER_BATCH = 300
ROW_ANCHOR_PREFIX = "row-"


@dataclass(frozen=True)
class RenderedBatch:
    content: bytes
    page_count: int
    row_count: int


async def render_table_pdf(
    formatter: Formatter, document: TableDocument, report_progress: ProgressReporter | None = None
) -> bytes:
    contents = []
    row_count = page_count = 0
    while True:
        batch = await run_in_render_thread(
            partial(render_batch, formatter, document, row_count, page_count + 1)
        )
        contents.append(batch.content)
        row_count += batch.row_count
        page_count += batch.page_count
        if row_count == len(document.rows):
            return await run_in_render_thread(partial(merge_pdfs, contents))
        if report_progress:
            await report_progress(row_count, len(document.rows))


def render_batch(
    formatter: Formatter, document: TableDocument, start_index: int, first_page_number: int
) -> RenderedBatch:
    rows = document.rows[start_index : start_index + ROWS_PER_BATCH]
    is_last_batch = start_index + len(rows) == len(document.rows)
    values = {
        "title": document.title,
        "document": document,
        "rows": rows,
        "total_width": sum(column.get_width() for column in document.columns),
        "format_cell": partial(format_cell, formatter),
        "first_page_number": first_page_number,
        "is_last_batch": is_last_batch,
    }
    layout = lay_out_template(formatter, "documents/templates/table.html", values)
    if is_last_batch:
        return RenderedBatch(layout.write_pdf(), len(layout.pages), len(rows))

    # The last page is partly empty, so its rows are left to the next batch.
    *full_pages, last_page = layout.pages
    row_count = min(int(name.removeprefix(ROW_ANCHOR_PREFIX)) for name in last_page.anchors)
    return RenderedBatch(layout.copy(full_pages).write_pdf(), len(full_pages), row_count)


def merge_pdfs(contents: list[bytes]) -> bytes:
    if len(contents) == 1:
        return contents[0]
    writer = PdfWriter(clone_from=BytesIO(contents[0]))
    for content in contents[1:]:
        for page in PdfReader(BytesIO(content)).pages:
            writer.add_page(page)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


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
