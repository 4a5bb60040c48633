"""Posts the entries that other domains derive from their records."""

import datetime
import hashlib
import uuid
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import bindparam, select, text
from sqlalchemy.dialects.postgresql import JSONB

from liwan.core.context import CompanyContext
from liwan.core.money import ZERO
from liwan.ledger.chart import BANK, CASH, INPUT_VAT, OPENING_BALANCES, OUTPUT_VAT, SystemCode
from liwan.ledger.models import RESULT_ACCOUNT_TYPES, Account, LedgerSettings
from liwan.ledger.periods import PERIOD_COLUMNS, LedgerPeriods, lock_ledger
from liwan.ledger.reversals import build_reversals
from liwan.ledger.writer import NewEntry, NewLine, insert_entries

# One row for each account of an initialized ledger.
SELECT_LEDGER = (
    select(Account.id, Account.code, Account.type, *PERIOD_COLUMNS)
    .join_from(LedgerSettings, Account, Account.company_id == LedgerSettings.company_id)
    .where(
        LedgerSettings.company_id == bindparam("company_id"),
        LedgerSettings.ledger_start_date.is_not(None),
    )
)

# OFFSET 0 keeps each subquery one index lookup, and keeps the company filter out of it: for a
# company that is newer than the table's statistics, the planner would scan all of its entries.
# The subquery hides the length of `group_ids`, so that PostgreSQL reuses the prepared plan.
SELECT_STORED_ENTRIES = text("""
    SELECT entry.*, (
        SELECT id FROM journal_entries WHERE reversed_entry_id = entry.id
    ) IS NOT NULL AS is_reversed
    FROM (
        SELECT by_key.* FROM jsonb_array_elements_text(:source_keys) AS requested (key), LATERAL (
            SELECT company_id, id, source_key, source_revision, source_hash FROM journal_entries
            WHERE source_key = requested.key OFFSET 0
        ) by_key
        UNION
        SELECT by_group.*
        FROM unnest((SELECT CAST(:group_ids AS uuid[]))) AS requested (id), LATERAL (
            SELECT company_id, id, source_key, source_revision, source_hash FROM journal_entries
            WHERE group_id = requested.id OFFSET 0
        ) by_group
    ) entry
    WHERE company_id = :company_id
    ORDER BY source_revision
""").bindparams(bindparam("source_keys", type_=JSONB))


@dataclass(frozen=True, slots=True)
class AutomaticLine:
    """A negative `debit` is a credit, and a zero line is left out."""

    account: SystemCode | uuid.UUID
    debit: Decimal
    party_id: uuid.UUID | None = None
    building_id: uuid.UUID | None = None
    subledger_id: uuid.UUID | None = None
    # Marks an account given by id as cash or bank, which 3900 replaces in an opening entry.
    is_cash: bool = False


@dataclass(frozen=True, slots=True)
class AutomaticEntry:
    # Identifies the event within the company, such as "receipt:<id>".
    source_key: str
    # The record that the entry's screen links to, named like its audit entity.
    source_type: str
    source_id: uuid.UUID
    # The event's own date.
    date: datetime.date
    memo: str
    memo_ar: str
    lines: Sequence[AutomaticLine]
    # The set of entries that `replaced_group_ids` replaces together, such as those of one lease.
    group_id: uuid.UUID | None = None
    # Treats the event as dated before the ledger's start, as for an imported opening receipt.
    is_opening: bool = False


@dataclass(frozen=True, slots=True)
class LockedLedger:
    """The settings and accounts of a ledger, which no other transaction can change."""

    periods: LedgerPeriods
    account_ids_by_code: dict[str, uuid.UUID]
    # The cash, bank, income, expense and VAT accounts.
    account_ids_replaced_in_opening: set[uuid.UUID]


async def lock_initialized_ledger(context: CompanyContext) -> LockedLedger | None:
    """Take the ledger's lock, and return None if the ledger is not initialized."""
    await lock_ledger(context)
    result = await context.session.execute(SELECT_LEDGER, {"company_id": context.company.id})
    rows = result.all()
    if not rows:
        return None
    period_values: Sequence[Any] = rows[0][-len(PERIOD_COLUMNS) :]
    return LockedLedger(
        periods=LedgerPeriods(*period_values),
        account_ids_by_code={code: account_id for account_id, code, *_ in rows},
        account_ids_replaced_in_opening={
            account_id
            for account_id, code, account_type, *_ in rows
            if account_type in RESULT_ACCOUNT_TYPES or code in (CASH, BANK, INPUT_VAT, OUTPUT_VAT)
        },
    )


async def post_automatic_entries(
    context: CompanyContext,
    entries: Sequence[AutomaticEntry],
    *,
    replaced_group_ids: Collection[uuid.UUID] = (),
) -> int:
    """Lock the ledger and call `write_automatic_entries`, unless it is not initialized."""
    ledger = await lock_initialized_ledger(context)
    if ledger is None:
        return 0
    return await write_automatic_entries(context, ledger, entries, replaced_group_ids)


async def write_automatic_entries(
    context: CompanyContext,
    ledger: LockedLedger,
    entries: Sequence[AutomaticEntry],
    replaced_group_ids: Collection[uuid.UUID] = (),
) -> int:
    """Make the ledger agree with `entries`, and return the count of entries written.

    A `source_key` that is already posted with the same date and lines is skipped. With another
    date or other lines, it is reversed and posted again. The posted entries of
    `replaced_group_ids` that `entries` lacks are reversed.

    A reversal takes the date of its original. Anything dated in a locked period moves to the
    first open day.
    """
    source_keys = [entry.source_key for entry in entries]
    stored_entries = await load_stored_entries(context, source_keys, replaced_group_ids)
    obsolete_ids = {key: row.id for key, row in stored_entries.items() if not row.is_reversed}

    new_entries = []
    for entry in sorted(entries, key=lambda entry: entry.date):
        stored = stored_entries.get(entry.source_key)
        is_opening = entry.is_opening or ledger.periods.is_before_start(entry.date)
        lines = build_lines(ledger, entry, is_opening=is_opening)
        source_hash = hash_entry(entry.date, lines)
        if stored and not stored.is_reversed and stored.source_hash == source_hash:
            del obsolete_ids[entry.source_key]
        elif lines:
            revision = stored.source_revision + 1 if stored else 0
            new_entries.append(build_entry(entry, lines, source_hash, revision))

    postings = await build_reversals(context, list(obsolete_ids.values())) + new_entries
    for posting in postings:
        posting.date = ledger.periods.get_open_date(posting.date)
    await insert_entries(context, postings, is_posted=True)
    return len(postings)


async def load_stored_entries(
    context: CompanyContext, source_keys: list[str], group_ids: Collection[uuid.UUID]
) -> dict[str, Any]:
    """Return the last revision of each of `source_keys` and of each key in `group_ids`."""
    parameters = {
        "company_id": context.company.id,
        "source_keys": source_keys,
        "group_ids": list(group_ids),
    }
    rows = await context.session.execute(SELECT_STORED_ENTRIES, parameters)
    return {row.source_key: row for row in rows}


def build_lines(ledger: LockedLedger, entry: AutomaticEntry, *, is_opening: bool) -> list[NewLine]:
    """Return the lines to post, or none if the entry changes no balance."""
    ids_by_code = ledger.account_ids_by_code
    opening_account_id = ids_by_code[OPENING_BALANCES]
    lines = []
    for line in entry.lines:
        if line.debit == 0:
            continue
        account = line.account
        account_id = account if isinstance(account, uuid.UUID) else ids_by_code[account]
        if is_opening and (line.is_cash or account_id in ledger.account_ids_replaced_in_opening):
            account_id = opening_account_id
        lines.append(
            NewLine(
                account_id=account_id,
                debit=max(line.debit, ZERO),
                credit=max(-line.debit, ZERO),
                building_id=line.building_id,
                party_id=line.party_id,
                subledger_id=line.subledger_id,
            )
        )
    return lines if any(line.account_id != opening_account_id for line in lines) else []


def hash_entry(event_date: datetime.date, lines: list[NewLine]) -> str:
    """Hash what an entry posts. Stored entries hold the result, so the format must not change."""
    line_texts = sorted(
        f"{line.account_id},{line.debit - line.credit:.3f},"
        f"{line.building_id},{line.party_id},{line.subledger_id}"
        for line in lines
    )
    content = ";".join([event_date.isoformat(), *line_texts])
    return hashlib.blake2b(content.encode(), digest_size=12).hexdigest()


def build_entry(
    entry: AutomaticEntry, lines: list[NewLine], source_hash: str, source_revision: int
) -> NewEntry:
    return NewEntry(
        date=entry.date,
        memo=entry.memo,
        memo_ar=entry.memo_ar,
        lines=lines,
        source_type=entry.source_type,
        source_id=entry.source_id,
        source_key=entry.source_key,
        source_revision=source_revision,
        source_hash=source_hash,
        group_id=entry.group_id,
    )
