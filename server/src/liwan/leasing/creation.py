"""Creates contracts with their schedules, cheques and opening receipts."""

import uuid
from collections.abc import Sequence

from liwan.cheques.service import create_cheques
from liwan.contracts.models import Contract
from liwan.contracts.service import create_contracts
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.jobs.service import enqueue_job
from liwan.leasing.initialization import BACKFILL_JOB
from liwan.leasing.opening import OpeningBalance, insert_opening_receipts
from liwan.leasing.payment_plans import build_cheque_series, resolve_schedule
from liwan.leasing.schemas import LeaseInput
from liwan.rent.charges import build_rent_row
from liwan.rent.leases import save_unposted_totals, synchronize_leases
from liwan.rent.models import Charge

# The entries of more leases are posted by a job, so that the ledger is never locked for long.
MAX_DIRECTLY_POSTED_LEASE_COUNT = 200
BACKFILL_JOB_KEY = "backfill_job"


async def create_lease(context: CompanyContext, body: LeaseInput) -> Contract:
    [contract] = await create_leases(context, [body])
    return contract


async def create_leases(
    context: CompanyContext,
    bodies: Sequence[LeaseInput],
    opening_balances: Sequence[OpeningBalance] = (),
) -> list[Contract]:
    """Create all of `bodies` or none. `opening_balances` is empty, or has one for each body."""
    contracts = await insert_leases(context, bodies)
    if opening_balances:
        await insert_opening_receipts(context, contracts, opening_balances)
    leases = [contract for contract in contracts if contract.is_lease]
    if len(leases) <= MAX_DIRECTLY_POSTED_LEASE_COUNT:
        await synchronize_leases(context, leases)
        return contracts
    await save_unposted_totals(context, leases)
    if context.user_id is not None:
        await enqueue_backfill(context)
    return contracts


async def enqueue_backfill(context: CompanyContext) -> None:
    """Queue one job per transaction, because that job posts the leases of every call."""
    if BACKFILL_JOB_KEY not in context.session.info:
        context.session.info[BACKFILL_JOB_KEY] = await enqueue_job(context, BACKFILL_JOB.kind, {})


async def insert_leases(
    context: CompanyContext,
    bodies: Sequence[LeaseInput],
    previous_contract_id: uuid.UUID | None = None,
) -> list[Contract]:
    contracts = await create_contracts(context, bodies, previous_contract_id)
    charge_rows = []
    cheques = []
    for contract, body in zip(contracts, bodies, strict=True):
        schedule = resolve_schedule(contract, body.schedule)
        charge_rows += [build_rent_row(contract, installment) for installment in schedule]
        cheques += build_cheque_series(contract, schedule, body)
    if cheques:
        context.check_permission("cheques", "create")
    await insert_rows(context, Charge, charge_rows)
    await create_cheques(context, cheques)
    return contracts
