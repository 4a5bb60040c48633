"""Exports the units, contracts and cheques lists under their filters, in the import's columns."""

from collections.abc import Awaitable, Callable
from typing import Any, Literal

from sqlalchemy import Select, func, select

from liwan.cheques.models import Cheque
from liwan.cheques.queries import LEASE_LABELS, select_cheques
from liwan.cheques.schemas import ChequeFilter
from liwan.contracts.models import Contract
from liwan.contracts.queries import select_contracts
from liwan.contracts.schemas import ContractFilter
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.money import ZERO
from liwan.core.paging import fetch_rows
from liwan.documents.reports import ExportQuery, Report
from liwan.documents.tables import Cell, Row, TableDocument
from liwan.imports import fields
from liwan.imports.schemas import ImportKind
from liwan.imports.templates import TITLES, list_columns
from liwan.occupancy.schemas import UnitFilter
from liwan.occupancy.units import select_units
from liwan.parties.models import Party
from liwan.properties.floors import select_floor_label
from liwan.properties.models import Unit
from liwan.rent.figures import select_deposit_held, select_sum, select_total
from liwan.rent.models import Charge, LeaseBalance

Cells = dict[fields.Field, Cell]


class SheetQuery(ExportQuery):
    format: Literal["xlsx"] = "xlsx"


class UnitExportQuery(UnitFilter, SheetQuery):
    pass


class ContractExportQuery(ContractFilter, SheetQuery):
    pass


class ChequeExportQuery(ChequeFilter, SheetQuery):
    pass


def build_document(
    context: CompanyContext,
    kind: ImportKind,
    rows: list[Cells],
    hidden_fields: tuple[fields.Field, ...] = (),
) -> TableDocument:
    title = TITLES[kind].translate(context.locale)
    columns = [field for field in fields.FIELDS[kind] if field not in hidden_fields]
    table_rows = [Row([cells[field] for field in columns]) for cells in rows]
    return TableDocument(
        title, f"{title} {context.today}", list_columns(context, columns), table_rows
    )


def get_label(context: CompanyContext, choices: fields.Choices[Any], value: object) -> str | None:
    return None if value is None else choices.labels[value].translate(context.locale)


async def build_unit_document(context: CompanyContext, query: UnitExportQuery) -> TableDocument:
    statement = await select_units(context, query)
    units = await fetch_rows(context.session, statement.order_by(Unit.sort_key))
    rows: list[Cells] = [
        {
            fields.BUILDING: unit["building_name"],
            fields.FLOOR: unit["floor_label"],
            fields.UNIT: unit["code"],
            fields.TYPE: get_label(context, fields.UNIT_TYPES, unit["type"]),
        }
        for unit in units
    ]
    return build_document(context, "units", rows)


async def build_contract_document(
    context: CompanyContext, query: ContractExportQuery
) -> TableDocument:
    fee_amount = select_sum(
        Charge, Charge.amount + Charge.vat_amount, Charge.kind == "fee", Charge.voided_at.is_(None)
    )
    statement = (await select_contracts(context, query)).add_columns(
        Contract.payment_interval_months,
        Contract.vat_rate,
        Contract.deposit_amount,
        select_label(Party.phone, Contract.tenant_party_id).label("phone"),
        select_label(Unit.type, Contract.unit_id).label("unit_type"),
        select_floor_label(Contract.unit_id),
        select_deposit_held(context.today).label("deposit_held"),
        # An import has no fees, so what they took is left out of the paid amount.
        (select_total(LeaseBalance.credited_amount) - fee_amount).label("paid_amount"),
    )
    contracts = await fetch_rows(context.session, statement.order_by(Contract.number))
    hidden_fields: tuple[fields.Field, ...] = ()
    if not context.has_permission("payments"):
        hidden_fields += (fields.DEPOSIT, fields.PAID)
    if not context.has_permission("parties"):
        hidden_fields += (fields.PHONE,)
    rows = [build_contract_cells(context, contract) for contract in contracts]
    return build_document(context, "contracts", rows, hidden_fields)


def build_contract_cells(context: CompanyContext, contract: dict[str, Any]) -> Cells:
    has_receipts = contract["unit_id"] is not None and contract["status"] != "draft"
    return {
        fields.BUILDING: contract["building_name"],
        fields.FLOOR: contract["floor_label"],
        fields.UNIT: contract["unit_code"] or fields.NO_UNIT.translate(context.locale),
        fields.TENANT: contract["tenant_name"],
        fields.PHONE: contract["phone"],
        fields.START_DATE: contract["start_date"],
        fields.END_DATE: contract["end_date"],
        fields.AMOUNT: contract["amount"],
        fields.INTERVAL: get_label(context, fields.INTERVALS, contract["payment_interval_months"]),
        fields.DEPOSIT: contract["deposit_held" if has_receipts else "deposit_amount"],
        fields.PAID: max(contract["paid_amount"], ZERO) if has_receipts else None,
        fields.VAT_RATE: contract["vat_rate"],
        fields.TYPE: get_label(context, fields.UNIT_TYPES, contract["unit_type"]),
        fields.STATUS: get_label(context, fields.CONTRACT_STATUSES, contract["status"]),
        fields.TERMINATION_DATE: contract["termination_date"],
    }


async def build_cheque_document(context: CompanyContext, query: ChequeExportQuery) -> TableDocument:
    statement = (await select_cheques(context, query)).add_columns(*LEASE_LABELS)
    cheques = await fetch_rows(context.session, statement.order_by(Cheque.due_date, Cheque.number))
    rows: list[Cells] = [
        {
            fields.DIRECTION: get_label(context, fields.DIRECTIONS, cheque["direction"]),
            fields.NUMBER: cheque["number"],
            fields.BANK: cheque["bank"],
            fields.AMOUNT: cheque["amount"],
            fields.DUE_DATE: cheque["due_date"],
            fields.BUILDING: cheque["building_name"],
            fields.UNIT: cheque["unit_code"],
            fields.PARTY: cheque["party_name"],
            fields.PURPOSE: get_label(context, fields.CHEQUE_PURPOSES, cheque["purpose"]),
            fields.STATUS: get_label(context, fields.CHEQUE_STATUSES, cheque["status"]),
        }
        for cheque in cheques
    ]
    return build_document(context, "cheques", rows)


def build_row_counter(
    select_rows: Callable[[CompanyContext, Any], Awaitable[Select[*tuple[Any, ...]]]],
) -> Any:
    async def count_rows(context: CompanyContext, query: SheetQuery) -> int:
        rows = await select_rows(context, query)
        statement = select(func.count()).select_from(rows.subquery())
        return await context.session.scalar(statement) or 0

    return count_rows


UNIT_EXPORT = Report(
    "export_units",
    "properties",
    UnitExportQuery,
    build_unit_document,
    build_row_counter(select_units),
)
CONTRACT_EXPORT = Report(
    "export_contracts",
    "contracts",
    ContractExportQuery,
    build_contract_document,
    build_row_counter(select_contracts),
)
CHEQUE_EXPORT = Report(
    "export_cheques",
    "cheques",
    ChequeExportQuery,
    build_cheque_document,
    build_row_counter(select_cheques),
)
