"""Plans an import of units."""

import uuid

from liwan.core.context import CompanyContext
from liwan.imports import fields
from liwan.imports.plans import Plan, build_preview_row
from liwan.imports.rows import Row, list_rows
from liwan.imports.schemas import PreviewRow
from liwan.imports.tables import Table
from liwan.imports.unit_index import IndexedUnit, UnitIndex


async def plan_units(context: CompanyContext, table: Table) -> Plan:
    units = UnitIndex(context)
    await units.load()
    preview_rows = []
    first_row_numbers: dict[uuid.UUID, int] = {}
    for row in list_rows(context, table):
        row.require(fields.TYPE)
        unit = units.resolve_unit(row)
        if unit is None:
            continue
        if (first_row_number := first_row_numbers.setdefault(unit.id, row.number)) != row.number:
            row.add_error(fields.UNIT, "duplicate_row", otherRowNumber=first_row_number)
        if row.is_valid:
            preview_rows.append(build_unit_preview(row, unit))
    return Plan(preview_rows, units.count_new_records(), lambda report_progress: units.write())


def build_unit_preview(row: Row, unit: IndexedUnit) -> PreviewRow:
    return build_preview_row(
        row.number,
        "create" if unit.row_number == row.number else "existing",
        row.read_identifier(fields.UNIT) or "",
        [
            row.read_name(fields.BUILDING),
            fields.UNIT_TYPES.labels[unit.type].translate(row.context.locale),
        ],
    )
