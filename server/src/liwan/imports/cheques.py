"""Plans an import of cheques."""

import uuid
from collections import defaultdict
from datetime import date
from typing import Any

from sqlalchemy import select

from liwan.bank_accounts.banks import list_bank_aliases
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import ChequeInput
from liwan.cheques.service import create_cheques
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.imports import fields
from liwan.imports.party_index import PartyIndex
from liwan.imports.plans import WRITE_BATCH_SIZE, Plan, build_preview_row
from liwan.imports.rows import Row, list_rows
from liwan.imports.schemas import PreviewRow, RowAction
from liwan.imports.tables import Table
from liwan.imports.text import fold_text
from liwan.imports.unit_index import UnitIndex
from liwan.jobs.service import ProgressReporter
from liwan.parties.models import Party

ChequeKey = tuple[Any, ...]
LeasesByUnitId = dict[uuid.UUID, list[Any]]

FINISHED_STATUSES = ("cleared", "bounced", "cancelled")


def build_cheque_key(context: CompanyContext, cheque: Any) -> ChequeKey:
    """Build the key by which a row repeats a stored cheque, or an earlier row."""
    bank = fold_text(list_bank_aliases(context.company.country, cheque.bank)[0])
    # A spreadsheet may have dropped the leading zeros since the first import.
    return (cheque.direction, cheque.number.lstrip("0"), bank, cheque.amount, cheque.due_date)


async def load_cheque_keys(context: CompanyContext) -> set[ChequeKey]:
    statement = select(Cheque.direction, Cheque.number, Cheque.bank, Cheque.amount, Cheque.due_date)
    rows = await context.session.execute(statement.filter_by(company_id=context.company.id))
    return {build_cheque_key(context, row) for row in rows}


async def load_leases(context: CompanyContext) -> LeasesByUnitId:
    rows = await context.session.execute(
        select(
            Contract.id,
            Contract.unit_id,
            Contract.status,
            Contract.start_date,
            Contract.end_date,
            select_label(Party.name, Contract.tenant_party_id).label("tenant_name"),
        ).where(Contract.company_id == context.company.id, Contract.unit_id.is_not(None))
    )
    leases_by_unit_id = defaultdict(list)
    for row in rows:
        leases_by_unit_id[row.unit_id].append(row)
    return leases_by_unit_id


async def plan_cheques(context: CompanyContext, table: Table) -> Plan:
    units, parties = UnitIndex(context), PartyIndex(context)
    await units.load()
    await parties.load()
    leases_by_unit_id = await load_leases(context)
    stored_keys = await load_cheque_keys(context)
    row_numbers_by_key: dict[ChequeKey, int] = {}
    preview_rows: list[PreviewRow] = []
    new_cheques: list[ChequeInput] = []

    for row in list_rows(context, table):
        status = row.read_choice(fields.STATUS, fields.CHEQUE_STATUSES)
        cheque = read_cheque(row)
        if cheque is None:
            continue
        key = build_cheque_key(context, cheque)
        action: RowAction = "create"
        if key in stored_keys:
            action = "existing"
        elif status in FINISHED_STATUSES:
            action = "finished"
        elif (first_row_number := row_numbers_by_key.setdefault(key, row.number)) != row.number:
            row.add_error(fields.NUMBER, "duplicate_row", otherRowNumber=first_row_number)
        else:
            link_cheque(row, cheque, units, parties, leases_by_unit_id)
            new_cheques.append(cheque)
        if row.is_valid:
            preview_rows.append(build_cheque_preview(row, cheque, action))

    async def write(report_progress: ProgressReporter) -> None:
        await parties.write()
        for index in range(0, len(new_cheques), WRITE_BATCH_SIZE):
            await report_progress(index, len(new_cheques))
            await create_cheques(context, new_cheques[index : index + WRITE_BATCH_SIZE])

    return Plan(
        preview_rows, {"party": len(parties.new_parties), "cheque": len(new_cheques)}, write
    )


def read_cheque(row: Row) -> ChequeInput | None:
    row.require(*fields.REQUIRED_FIELDS["cheques"])
    values = {
        "direction": row.read_choice(fields.DIRECTION, fields.DIRECTIONS),
        "number": row.read_identifier(fields.NUMBER),
        "bank": row.read_name(fields.BANK),
        "amount": row.read_amount(fields.AMOUNT),
        "due_date": row.read_date(fields.DUE_DATE),
        "purpose": row.read_choice(fields.PURPOSE, fields.CHEQUE_PURPOSES),
    }
    return ChequeInput.model_validate(values) if row.is_valid else None


def link_cheque(
    row: Row,
    cheque: ChequeInput,
    units: UnitIndex,
    parties: PartyIndex,
    leases_by_unit_id: LeasesByUnitId,
) -> None:
    """Set the lease and the party of `cheque`."""
    party_name = row.read_name(fields.PARTY)
    lease = None
    if row.has(fields.BUILDING) or row.has(fields.UNIT):
        row.require(fields.BUILDING, fields.UNIT)
        building_name, code = row.read_name(fields.BUILDING), row.read_identifier(fields.UNIT)
        if building_name is None or code is None:
            return
        unit = units.find_unit(building_name, code)
        if unit is None:
            row.add_error(fields.UNIT, "unit_not_found")
            return
        lease = find_lease(leases_by_unit_id.get(unit.id, []), cheque.due_date, party_name)
        if lease is None:
            row.add_error(fields.UNIT, "lease_not_found")
            return
        cheque.contract_id = lease.id
    else:
        row.require(fields.PARTY)

    if party_name and not (lease and is_tenant(lease, party_name)):
        cheque.party_id = parties.resolve_party_id(row, fields.PARTY, party_name)


def is_tenant(lease: Any, party_name: str) -> bool:
    return fold_text(lease.tenant_name) == fold_text(party_name)


def find_lease(leases: list[Any], due_date: date, party_name: str | None) -> Any:
    """Return the one lease of a unit that a cheque belongs to, or None if that is not certain."""
    tenant_leases = [lease for lease in leases if party_name and is_tenant(lease, party_name)]
    candidates = tenant_leases or [lease for lease in leases if lease.status != "draft"]
    covering = [lease for lease in candidates if lease.start_date <= due_date <= lease.end_date]
    if len(covering) > 1:
        covering = [lease for lease in covering if lease.status in ("active", "expired")]
    # Outside the term, a cheque of someone else may be that of the next tenant.
    matches = covering or (tenant_leases if party_name else candidates)
    return matches[0] if len(matches) == 1 else None


def build_cheque_preview(row: Row, cheque: ChequeInput, action: RowAction) -> PreviewRow:
    links = [row.cells.get(field.key) for field in (fields.PARTY, fields.BUILDING, fields.UNIT)]
    details = [cheque.bank, *links]
    return build_preview_row(
        row.number, action, cheque.number, details, [cheque.due_date], cheque.amount
    )
