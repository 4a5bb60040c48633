"""Writes entries with their lines. The triggers need both in one statement."""

import datetime
import uuid
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from pydantic_core import to_json
from sqlalchemy import text

from liwan.core.bulk import discard_plans_before_bulk_write
from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.ledger.periods import ENTRY_COUNTER_NAME

ENTRIES_PER_STATEMENT = 2000

INSERT_ENTRIES = text("""
    WITH counter AS (
        UPDATE counters SET last_number = last_number + :entry_count
        WHERE company_id = :company_id AND name = :counter_name AND :is_posted
        RETURNING last_number - :entry_count AS previous_number
    ), entry AS (
        SELECT *, (SELECT previous_number FROM counter) + ordinality AS number
        FROM ROWS FROM (
            jsonb_to_recordset(CAST(:entries AS jsonb)) AS (
                id uuid, date date, memo text, memo_ar text, amount numeric,
                reversed_entry_id uuid, source_type text, source_id uuid, source_key text,
                source_revision int, source_hash text, group_id uuid, lines jsonb
            )
        ) WITH ORDINALITY
    ), inserted_entries AS (
        INSERT INTO journal_entries (
            company_id, id, number, posted, date, memo, memo_ar, amount, reversed_entry_id,
            source_type, source_id, source_key, source_revision, source_hash, group_id
        )
        SELECT :company_id, id, number, :is_posted, date, memo, memo_ar, amount,
            reversed_entry_id, source_type, source_id, source_key, source_revision, source_hash,
            group_id
        FROM entry
    )
    INSERT INTO journal_lines (
        company_id, entry_id, entry_number, entry_date, line_index, account_id, debit, credit,
        building_id, party_id, subledger_id
    )
    SELECT :company_id, entry.id, entry.number, CASE WHEN :is_posted THEN entry.date END,
        line.ordinality - 1, account_id, debit, credit, building_id, party_id, subledger_id
    FROM entry, ROWS FROM (
        jsonb_to_recordset(entry.lines) AS (
            account_id uuid, debit numeric, credit numeric, building_id uuid, party_id uuid,
            subledger_id uuid
        )
    ) WITH ORDINALITY AS line
""")


@dataclass(slots=True)
class NewLine:
    account_id: uuid.UUID
    debit: Decimal
    credit: Decimal
    building_id: uuid.UUID | None = None
    party_id: uuid.UUID | None = None
    subledger_id: uuid.UUID | None = None


@dataclass(slots=True)
class NewEntry:
    date: datetime.date
    memo: str
    lines: list[NewLine]
    memo_ar: str | None = None
    reversed_entry_id: uuid.UUID | None = None
    source_type: str | None = None
    source_id: uuid.UUID | None = None
    source_key: str | None = None
    source_revision: int | None = None
    source_hash: str | None = None
    group_id: uuid.UUID | None = None
    id: uuid.UUID = field(default_factory=uuid.uuid4)
    amount: Decimal = field(init=False)

    def __post_init__(self) -> None:
        self.amount = sum((line.debit for line in self.lines), ZERO)


async def insert_entries(
    context: CompanyContext, entries: Sequence[NewEntry], *, is_posted: bool
) -> None:
    """With `is_posted`, number `entries` in order; the caller must hold the ledger's lock."""
    for start_index in range(0, len(entries), ENTRIES_PER_STATEMENT):
        batch = entries[start_index : start_index + ENTRIES_PER_STATEMENT]
        await discard_plans_before_bulk_write(context, len(batch))
        parameters = {
            "company_id": context.company.id,
            "counter_name": ENTRY_COUNTER_NAME,
            "is_posted": is_posted,
            "entry_count": len(batch),
            "entries": to_json(batch).decode(),
        }
        await context.session.execute(INSERT_ENTRIES, parameters)
