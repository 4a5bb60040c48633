"""Builds the reversing entries of posted ones."""

import uuid
from collections.abc import Sequence

from sqlalchemy import text

from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.ledger.writer import NewEntry, NewLine

# OFFSET 0 keeps the subquery one index lookup for each id, as in `SELECT_STORED_ENTRIES`.
SELECT_ORIGINAL_LINES = text("""
    SELECT original.* FROM unnest(CAST(:entry_ids AS uuid[])) AS requested (id), LATERAL (
        SELECT entry.id, entry.number, entry.date, entry.memo, entry.memo_ar, entry.source_type,
            entry.source_id, entry.company_id, line.line_index, line.account_id, line.debit,
            line.credit, line.building_id, line.party_id, line.subledger_id
        FROM journal_entries entry
        JOIN journal_lines line ON line.entry_id = entry.id
        WHERE entry.id = requested.id
        OFFSET 0
    ) original
    WHERE company_id = :company_id
    ORDER BY number, line_index
""")


async def build_reversals(
    context: CompanyContext, entry_ids: Sequence[uuid.UUID]
) -> list[NewEntry]:
    """Return one reversal for each posted entry, dated like the original."""
    if not entry_ids:
        return []
    parameters = {"company_id": context.company.id, "entry_ids": list(entry_ids)}
    reversals: dict[uuid.UUID, NewEntry] = {}
    for row in await context.session.execute(SELECT_ORIGINAL_LINES, parameters):
        if row.id not in reversals:
            number = format_record_number("journal_entry", row.number)
            reversals[row.id] = NewEntry(
                date=row.date,
                memo=join_memo(f"Reversal of {number}", row.memo),
                memo_ar=join_memo(f"عكس القيد {number}", row.memo_ar or row.memo),
                lines=[],
                reversed_entry_id=row.id,
                source_type=row.source_type,
                source_id=row.source_id,
            )
        reversals[row.id].amount += row.credit
        reversals[row.id].lines.append(
            NewLine(
                account_id=row.account_id,
                debit=row.credit,
                credit=row.debit,
                building_id=row.building_id,
                party_id=row.party_id,
                subledger_id=row.subledger_id,
            )
        )
    return list(reversals.values())


def join_memo(prefix: str, original_memo: str) -> str:
    return f"{prefix}: {original_memo}" if original_memo else prefix
