"""Plans an import of contracts, with their missing buildings, units and parties."""

import uuid
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import select

from liwan.contracts.models import Contract
from liwan.contracts.service import find_overlaps
from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.core.models import select_label
from liwan.imports import fields
from liwan.imports.lease_rows import LeaseRow, is_vacant_unit, read_lease_row
from liwan.imports.party_index import PartyIndex
from liwan.imports.plans import WRITE_BATCH_SIZE, Plan, build_preview_row
from liwan.imports.rows import list_rows
from liwan.imports.schemas import PreviewRow, RowAction
from liwan.imports.tables import Table
from liwan.imports.text import fold_text
from liwan.imports.unit_index import UnitIndex
from liwan.imports.units import build_unit_preview
from liwan.jobs.service import ProgressReporter
from liwan.leasing.creation import create_leases
from liwan.leasing.opening import OpeningBalance
from liwan.leasing.schemas import LeaseInput, TerminationInput
from liwan.leasing.termination import terminate_lease
from liwan.parties.models import Party

LeaseKey = tuple[Any, ...]


@dataclass(frozen=True)
class NewLease:
    terms: LeaseRow
    party_id: uuid.UUID


def build_lease_key(lease: Any) -> LeaseKey:
    """Build the key by which a row repeats a stored contract, or an earlier row."""
    tenant_name = fold_text(lease.tenant_name)
    return (lease.unit_id, tenant_name, lease.start_date, lease.end_date, lease.amount)


async def load_lease_keys(context: CompanyContext) -> set[LeaseKey]:
    tenant_name = select_label(Party.name, Contract.tenant_party_id).label("tenant_name")
    statement = select(
        Contract.unit_id, tenant_name, Contract.start_date, Contract.end_date, Contract.amount
    )
    rows = await context.session.execute(statement.where(Contract.company_id == context.company.id))
    return set(map(build_lease_key, rows))


async def plan_contracts(context: CompanyContext, table: Table) -> Plan:
    units, parties = UnitIndex(context), PartyIndex(context)
    await units.load()
    await parties.load()
    stored_keys = await load_lease_keys(context)
    row_numbers_by_key: dict[LeaseKey, int] = {}
    preview_rows: list[PreviewRow] = []
    new_leases: list[NewLease] = []

    for row in list_rows(context, table):
        if is_vacant_unit(row):
            if (unit := units.resolve_unit(row)) and row.is_valid:
                preview_rows.append(build_unit_preview(row, unit))
            continue
        lease = read_lease_row(row, units)
        if lease is None:
            continue
        key = build_lease_key(lease)
        if key in stored_keys:
            preview_rows.append(build_lease_preview(lease, "existing"))
        elif (first_row_number := row_numbers_by_key.setdefault(key, row.number)) != row.number:
            row.add_error(None, "duplicate_row", otherRowNumber=first_row_number)
        elif party_id := parties.resolve_party_id(
            row, fields.TENANT, lease.tenant_name, lease.phone
        ):
            new_leases.append(NewLease(lease, party_id))
            preview_rows.append(build_lease_preview(lease, "create"))

    # A terminated lease must free its unit before the next lease of that unit is created.
    new_leases.sort(key=lambda lease: lease.terms.termination_date or date.max)
    await check_overlaps(context, [lease.terms for lease in new_leases])
    balances = (build_opening_balance(context, lease.terms) for lease in new_leases)
    if any(balance.rent_paid or balance.deposit_held for balance in balances):
        context.check_permission("payments", "create")
    if any(lease.terms.termination_date for lease in new_leases):
        context.check_permission("contracts", "edit")

    async def write(report_progress: ProgressReporter) -> None:
        await units.write()
        await parties.write()
        await write_leases(context, new_leases, report_progress)

    counts = units.count_new_records()
    counts |= {"party": len(parties.new_parties), "contract": len(new_leases)}
    return Plan(preview_rows, counts, write)


def build_lease_preview(lease: LeaseRow, action: RowAction) -> PreviewRow:
    row = lease.row
    details = [row.read_name(fields.BUILDING), row.read_identifier(fields.UNIT)]
    dates = [lease.start_date, lease.end_date]
    return build_preview_row(row.number, action, lease.tenant_name, details, dates, lease.amount)


async def check_overlaps(context: CompanyContext, leases: list[LeaseRow]) -> None:
    contracts = [
        Contract(
            id=uuid.uuid4(),
            unit_id=lease.unit_id,
            status="draft" if lease.is_draft else "active",
            start_date=lease.start_date,
            end_date=lease.end_date,
            termination_date=lease.termination_date,
        )
        for lease in leases
    ]
    row_numbers = {c.id: lease.row.number for c, lease in zip(contracts, leases, strict=True)}
    for index, other in (await find_overlaps(context, contracts)).items():
        row = leases[index].row
        if other.id in row_numbers:
            row.add_error(
                fields.START_DATE, "overlap_in_file", otherRowNumber=row_numbers[other.id]
            )
        else:
            row.add_error(
                fields.START_DATE,
                "overlap",
                contract=format_record_number("contract", other.number),
            )


def build_opening_balance(context: CompanyContext, lease: LeaseRow) -> OpeningBalance:
    if lease.is_draft or lease.unit_id is None:
        return OpeningBalance(context.today)
    return OpeningBalance(context.today, rent_paid=lease.paid, deposit_held=lease.deposit)


async def write_leases(
    context: CompanyContext, leases: list[NewLease], report_progress: ProgressReporter
) -> None:
    """Write the terminated `leases`, which are in order of termination, and then the others."""
    terminated_leases = [lease for lease in leases if lease.terms.termination_date]
    for index, lease in enumerate(terminated_leases):
        await report_progress(index, len(leases))
        [contract] = await write_batch(context, [lease])
        # An ended term is stored as expired, but it was active when it was terminated.
        contract.status = "active"
        await context.session.flush()
        termination = TerminationInput(termination_date=lease.terms.termination_date)
        await terminate_lease(context, contract.id, termination)

    other_leases = [lease for lease in leases if not lease.terms.termination_date]
    for index in range(0, len(other_leases), WRITE_BATCH_SIZE):
        await report_progress(len(terminated_leases) + index, len(leases))
        await write_batch(context, other_leases[index : index + WRITE_BATCH_SIZE])


async def write_batch(context: CompanyContext, leases: list[NewLease]) -> list[Contract]:
    bodies = [
        LeaseInput(
            party_ids=[lease.party_id],
            unit_id=lease.terms.unit_id,
            amount=lease.terms.amount,
            start_date=lease.terms.start_date,
            end_date=lease.terms.end_date,
            status="draft" if lease.terms.is_draft else "active",
            payment_interval_months=lease.terms.interval,
            vat_rate=lease.terms.vat_rate,
            deposit_amount=lease.terms.deposit,
        )
        for lease in leases
    ]
    balances = [build_opening_balance(context, lease.terms) for lease in leases]
    return await create_leases(context, bodies, balances)
