"""Exports a report directly, or as a background job when it is long."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, Generic, Literal, TypeVar
from urllib.parse import quote

from fastapi import Response
from fastapi.responses import JSONResponse

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError
from liwan.core.permissions import Screen
from liwan.core.schemas import Schema
from liwan.documents.formatting import Formatter
from liwan.documents.pdf import PDF_MEDIA_TYPE
from liwan.documents.table_pdf import render_table_pdf
from liwan.documents.tables import TableDocument
from liwan.documents.xlsx import XLSX_MEDIA_TYPE, render_table_xlsx
from liwan.jobs.service import JobFile, JobHandler, JobOutput, ProgressReporter, enqueue_job

MAX_DIRECT_ROW_COUNT = {"pdf": 100, "xlsx": 5_000}
MAX_ROW_COUNT = {"pdf": 20_000, "xlsx": 300_000}
# A waiting export holds a database connection, so any further one becomes a job.
DIRECT_EXPORT_SLOTS = asyncio.Semaphore(3)

# The `responses` of a route that calls `export_report`.
EXPORT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {PDF_MEDIA_TYPE: {}, XLSX_MEDIA_TYPE: {}}},
    202: {"description": "The file is long. The body is `{jobId}`, and the job yields the file."},
}


class ExportQuery(Schema):
    format: Literal["json", "pdf", "xlsx"] = "json"
    western_digits: bool = False


Query = TypeVar("Query", bound=ExportQuery)


@dataclass(frozen=True)
class Report(Generic[Query]):
    """A report that exports as a file. Its domain lists `job_handler` in its `TASKS`."""

    kind: str
    screen: Screen
    query_type: type[Query]
    build_document: Callable[[CompanyContext, Query], Awaitable[TableDocument]]
    # Lets a request skip building a document that turns out to need a job.
    count_rows: Callable[[CompanyContext, Query], Awaitable[int]] | None = None

    @property
    def job_handler(self) -> JobHandler:
        return JobHandler(self.kind, self.run_job, screens=(self.screen,))

    async def run_job(
        self, context: CompanyContext, parameters: dict[str, Any], report_progress: ProgressReporter
    ) -> JobOutput:
        context.check_permission(self.screen, "view")
        query = self.query_type.model_validate(parameters)
        document = await self.build_document(context, query)
        return JobOutput(file=await render_file(context, document, query, report_progress))


async def export_report(context: CompanyContext, report: Report[Query], query: Query) -> Response:
    """Answer with the file in `query.format`, or with 202 `{jobId}`."""
    document = None
    if report.count_rows:
        row_count = await report.count_rows(context, query)
    else:
        document = await report.build_document(context, query)
        row_count = len(document.rows)
    check_row_count(row_count, query.format)

    if row_count > MAX_DIRECT_ROW_COUNT[query.format] or DIRECT_EXPORT_SLOTS.locked():
        job = await enqueue_job(context, report.kind, query.model_dump(mode="json"))
        return JSONResponse(job.model_dump(mode="json", by_alias=True), status_code=202)
    async with DIRECT_EXPORT_SLOTS:
        document = document or await report.build_document(context, query)
        return build_file_response(await render_file(context, document, query))


def check_row_count(row_count: int, file_format: str) -> None:
    max_row_count = MAX_ROW_COUNT[file_format]
    if row_count > max_row_count:
        raise ApiError(
            "validation_error",
            f"the report has {row_count} rows, and format={file_format} allows {max_row_count}",
            fields={"format": "too_large"},
            params={"reason": "report_too_long", "maxRowCount": max_row_count},
        )


async def render_file(
    context: CompanyContext,
    document: TableDocument,
    query: ExportQuery,
    report_progress: ProgressReporter | None = None,
) -> JobFile:
    formatter = Formatter(context.company, context.locale, query.western_digits)
    if query.format == "pdf":
        content = await render_table_pdf(formatter, document, report_progress)
        return JobFile(f"{document.file_stem}.pdf", PDF_MEDIA_TYPE, content)
    content = await render_table_xlsx(formatter, document, report_progress)
    return JobFile(f"{document.file_stem}.xlsx", XLSX_MEDIA_TYPE, content)


def build_file_response(file: JobFile) -> Response:
    disposition = f"attachment; filename*=utf-8''{quote(file.name, safe='')}"
    return Response(
        file.content, media_type=file.media_type, headers={"Content-Disposition": disposition}
    )
