"""Checks a table and imports all of it or nothing."""

from collections.abc import Awaitable, Callable
from typing import Any

from liwan.core.context import CompanyContext
from liwan.core.locks import acquire_lock
from liwan.core.permissions import Screen
from liwan.imports.balances import plan_balances
from liwan.imports.cheques import plan_cheques
from liwan.imports.contracts import plan_contracts
from liwan.imports.heading_notes import list_note_errors
from liwan.imports.plans import SCREEN_BY_ENTITY, Plan
from liwan.imports.schemas import (
    MAX_PREVIEW_ROW_COUNT,
    CreatedCount,
    ImportForm,
    ImportKind,
    ImportResult,
)
from liwan.imports.tables import Table, has_unlabelled_total
from liwan.imports.units import plan_units
from liwan.jobs.schemas import AcceptedJob
from liwan.jobs.service import JobHandler, JobOutput, ProgressReporter, enqueue_job

MAX_DIRECT_CHECK_ROW_COUNT = 1000
MAX_DIRECT_WRITE_ROW_COUNT = 200

PLANNERS: dict[ImportKind, Callable[[CompanyContext, Table], Awaitable[Plan]]] = {
    "units": plan_units,
    "contracts": plan_contracts,
    "cheques": plan_cheques,
    "balances": plan_balances,
}
SCREEN_BY_KIND: dict[ImportKind, Screen] = {
    "units": "properties",
    "contracts": "contracts",
    "cheques": "cheques",
    "balances": "accounting",
}


async def check_import_permission(context: CompanyContext, form: ImportForm) -> None:
    context.check_permission(SCREEN_BY_KIND[form.kind], "create")


async def start_import(
    context: CompanyContext, form: ImportForm, table: Table
) -> ImportResult | AcceptedJob:
    await check_import_permission(context, form)
    max_row_count = MAX_DIRECT_CHECK_ROW_COUNT if form.dry_run else MAX_DIRECT_WRITE_ROW_COUNT
    if len(table.rows) <= max_row_count:
        return await import_table(context, form, table, ignore_progress)
    parameters = {"form": form.model_dump(), "table": table.model_dump(mode="json")}
    return await enqueue_job(context, get_job_kind(form.kind), parameters)


async def ignore_progress(completed_count: int, total_count: int) -> None:
    """A direct answer has no progress to report."""


async def import_table(
    context: CompanyContext, form: ImportForm, table: Table, report_progress: ProgressReporter
) -> ImportResult:
    if not form.dry_run:
        # A second import waits, and then finds the records of the first.
        await acquire_lock(context.session, f"import:{context.company.id}")
    table.errors += list_note_errors(table, form.kind, context.company.currency)
    if has_unlabelled_total(table, form.kind, context.company.currency):
        table.rows.pop()
    plan = await PLANNERS[form.kind](context, table) if table.rows else Plan()
    counts = {entity: count for entity, count in plan.created_counts.items() if count}
    for entity in counts:
        context.check_permission(SCREEN_BY_ENTITY[entity], "create")

    is_imported = not form.dry_run and not table.errors
    if is_imported and counts and plan.write:
        await plan.write(report_progress)
    error_row_numbers = {error.row_number for error in table.errors}
    valid_rows = [row for row in plan.rows if row.row_number not in error_row_numbers]
    return ImportResult(
        is_imported=is_imported,
        row_count=len(table.rows),
        skipped_row_count=sum(row.action != "create" for row in valid_rows),
        rows=valid_rows[:MAX_PREVIEW_ROW_COUNT],
        errors=sorted(table.errors, key=lambda error: error.row_number or 0),
        created_counts=[CreatedCount(entity=e, count=count) for e, count in counts.items()],
        ignored_columns=table.ignored_columns,
        control_differences=plan.control_differences,
    )


async def run_import_job(
    context: CompanyContext, parameters: dict[str, Any], report_progress: ProgressReporter
) -> JobOutput:
    form = ImportForm.model_validate(parameters["form"])
    await check_import_permission(context, form)
    table = Table.model_validate(parameters["table"])
    result = await import_table(context, form, table, report_progress)
    return JobOutput(result=result.model_dump(mode="json", by_alias=True))


def get_job_kind(kind: ImportKind) -> str:
    return f"import_{kind}"


JOB_HANDLERS = [
    JobHandler(get_job_kind(kind), run_import_job, screens=(screen,))
    for kind, screen in SCREEN_BY_KIND.items()
]
