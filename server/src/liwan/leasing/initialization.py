"""Initializes the ledger, and posts the events that came before it."""

from datetime import date
from typing import Any

from sqlalchemy import func, select, union_all

from liwan.cheques.entries import backfill_cheque_entries
from liwan.cheques.models import Cheque
from liwan.core.context import CompanyContext
from liwan.jobs.schemas import AcceptedJob
from liwan.jobs.service import JobHandler, JobOutput, ProgressReporter, enqueue_job
from liwan.ledger.chart import initialize_ledger
from liwan.rent.backfill import list_due_lease_ids, post_due_entries
from liwan.rent.leases import lock_contracts, synchronize_leases
from liwan.rent.models import Charge, Receipt
from liwan.rent.tasks import POSTING_TASK

# Up to this many charges, receipts and cheques, the backfill runs within the request.
MAX_DIRECT_RECORD_COUNT = 1000


async def is_backfill_large(context: CompanyContext) -> bool:
    records = union_all(
        *(select(m.id).where(m.company_id == context.company.id) for m in (Charge, Receipt, Cheque))
    ).limit(MAX_DIRECT_RECORD_COUNT + 1)
    result = await context.session.execute(select(func.count()).select_from(records.subquery()))
    return result.scalar_one() > MAX_DIRECT_RECORD_COUNT


async def initialize_with_backfill(
    context: CompanyContext, ledger_start_date: date
) -> AcceptedJob | None:
    """Return the job that posts the earlier events, or None if they are posted already."""
    if await is_backfill_large(context):
        await initialize_ledger(context, ledger_start_date)
        return await enqueue_job(context, BACKFILL_JOB.kind, {})
    leases = await lock_contracts(context, await list_due_lease_ids(context))
    await initialize_ledger(context, ledger_start_date)
    await synchronize_leases(context, list(leases.values()))
    await backfill_cheque_entries(context)
    return None


async def run_backfill(
    context: CompanyContext, parameters: dict[str, Any], report_progress: ProgressReporter
) -> JobOutput:
    await post_due_entries(context, report_progress)
    await backfill_cheque_entries(context)
    return JobOutput()


BACKFILL_JOB = JobHandler(
    "ledger_backfill", run_backfill, screens=("accounting",), daily_task=POSTING_TASK
)
