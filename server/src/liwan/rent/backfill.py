"""Posts the entries that fell due since each lease was last posted."""

import uuid

from sqlalchemy import select

from liwan.companies.contexts import open_system_context
from liwan.core.context import CompanyContext
from liwan.jobs.service import ProgressReporter
from liwan.ledger.periods import load_ledger_periods
from liwan.rent.leases import lock_contracts, synchronize_leases
from liwan.rent.models import LeaseBalance

# Requests that post wait for one batch at most, so a batch is small.
BATCH_SIZE = 200


async def list_due_lease_ids(context: CompanyContext) -> list[uuid.UUID]:
    lease_ids = await context.session.scalars(
        select(LeaseBalance.id)
        .filter_by(company_id=context.company.id)
        .where(LeaseBalance.next_posting_date <= context.today)
    )
    return list(lease_ids)


async def post_due_entries(
    context: CompanyContext, report_progress: ProgressReporter | None = None
) -> None:
    """Post each batch of leases in a transaction of its own. `context` must hold no lock.

    A run that is repeated or interrupted doubles nothing, because posting only adds what the
    ledger lacks.
    """
    if not (await load_ledger_periods(context)).is_initialized:
        return
    lease_ids = await list_due_lease_ids(context)
    for start_index in range(0, len(lease_ids), BATCH_SIZE):
        batch_ids = lease_ids[start_index : start_index + BATCH_SIZE]
        async with open_system_context(context.runtime, context.company.id) as batch_context:
            leases = await lock_contracts(batch_context, batch_ids)
            await synchronize_leases(batch_context, list(leases.values()))
        if report_progress:
            await report_progress(start_index + len(batch_ids), len(lease_ids))
