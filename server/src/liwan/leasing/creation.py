"""Creates contracts with their schedules, cheques and opening receipts."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from liwan.cheques.service import create_cheques
from liwan.contracts.models import Contract
from liwan.contracts.service import create_contracts
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.jobs.service import enqueue_job
from liwan.leasing.initialization import BACKFILL_JOB
from liwan.leasing.payment_plans import build_cheque_series, resolve_schedule
from liwan.leasing.schemas import LeaseInput
from liwan.rent.charges import build_rent_row
from liwan.rent.leases import save_unposted_totals, synchronize_leases
from liwan.rent.models import Charge, ReceiptPurpose
from liwan.rent.receipts import NewReceipt, insert_receipts

# The entries of more leases are posted by a job, so that the ledger is never locked for long.
MAX_DIRECTLY_POSTED_LEASE_COUNT = 200


@dataclass(frozen=True)
class OpeningBalance:
    """What the tenant of an imported lease had paid by `date`."""

    date: date
    rent_paid: Decimal = ZERO
    deposit_held: Decimal = ZERO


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
        pairs = zip(contracts, opening_balances, strict=True)
        receipts = [receipt for pair in pairs for receipt in build_opening_receipts(*pair)]
        await insert_receipts(context, receipts)
    leases = [contract for contract in contracts if contract.is_lease]
    if len(leases) <= MAX_DIRECTLY_POSTED_LEASE_COUNT:
        await synchronize_leases(context, leases)
        return contracts
    await save_unposted_totals(context, leases)
    if context.user_id is not None:
        await enqueue_job(context, BACKFILL_JOB.kind, {})
    return contracts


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


def build_opening_receipts(contract: Contract, balance: OpeningBalance) -> list[NewReceipt]:
    amounts: dict[ReceiptPurpose, Decimal] = {
        "rent": balance.rent_paid,
        "deposit": balance.deposit_held,
    }
    if any(amounts.values()) and not contract.is_lease:
        raise ValueError(f"contract {contract.id} has an opening balance but no unit")
    return [
        NewReceipt(
            contract_id=contract.id,
            date=balance.date,
            amount=amount,
            payment_method="opening",
            purpose=purpose,
        )
        for purpose, amount in amounts.items()
        if amount
    ]
