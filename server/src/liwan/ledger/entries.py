"""Manual journal entries: drafts, posting and reversal."""

import uuid
from collections.abc import Sequence
from dataclasses import asdict
from datetime import date

from sqlalchemy import delete, insert, select, text
from sqlalchemy.orm.attributes import flag_modified

from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError, FieldErrorCode, InvalidFieldError, InvalidTransitionError
from liwan.core.money import ZERO, format_amount
from liwan.core.records import apply_changes, check_version, delete_record, get_record
from liwan.ledger.models import JournalEntry, JournalLine
from liwan.ledger.periods import ENTRY_COUNTER_NAME, check_period_open, lock_ledger
from liwan.ledger.reversals import build_reversals
from liwan.ledger.schemas import JournalEntryInput, JournalEntryUpdate, JournalLineInput
from liwan.ledger.writer import NewEntry, NewLine, insert_entries

SELECT_REFERENCES = text("""
    SELECT id, 'account' AS entity, NOT (is_archived OR is_control) AS is_allowed FROM accounts
    WHERE company_id = :company_id AND id = ANY (CAST(:account_ids AS uuid[]))
    UNION ALL
    SELECT id, 'building', true FROM buildings
    WHERE company_id = :company_id AND id = ANY (CAST(:building_ids AS uuid[]))
""")

POST_DRAFT = text("""
    WITH entry AS (
        UPDATE journal_entries SET posted = true, number = :number, version = version + 1
        WHERE company_id = :company_id AND id = :entry_id RETURNING number, date
    )
    UPDATE journal_lines SET entry_number = entry.number, entry_date = entry.date FROM entry
    WHERE company_id = :company_id AND entry_id = :entry_id
""")


async def create_entry(context: CompanyContext, body: JournalEntryInput) -> uuid.UUID:
    entry = NewEntry(date=body.date, memo=body.memo, lines=convert_lines(body.lines))
    if body.posted:
        context.check_permission("accounting", "edit")
        await lock_ledger(context)
        await check_postable(context, entry.date, entry.lines)
    else:
        await check_lines(context, entry.lines)
    await insert_entries(context, [entry], is_posted=body.posted)
    return entry.id


async def update_draft(
    context: CompanyContext, entry_id: uuid.UUID, body: JournalEntryUpdate
) -> None:
    entry = await lock_draft(context, entry_id)
    check_version(entry, body.version)
    changes = body.get_changes("lines")
    if body.lines is not None:
        lines = convert_lines(body.lines)
        await check_lines(context, lines)
        if lines != await load_lines(context, entry.id):
            await replace_lines(context, entry, lines)
    apply_changes(entry, changes)
    await context.session.flush()


async def delete_draft(context: CompanyContext, entry_id: uuid.UUID) -> None:
    await delete_record(context, await lock_draft(context, entry_id))


async def post_draft(context: CompanyContext, entry_id: uuid.UUID, version: int | None) -> None:
    entry = await lock_draft(context, entry_id)
    check_version(entry, version)
    await check_postable(context, entry.date, await load_lines(context, entry.id))
    [number] = await allocate_numbers(context, ENTRY_COUNTER_NAME)
    parameters = {"company_id": context.company.id, "entry_id": entry.id, "number": number}
    await context.session.execute(POST_DRAFT, parameters)


async def reverse_entry(
    context: CompanyContext, entry_id: uuid.UUID, reversal_date: date | None
) -> uuid.UUID:
    """Post the reversal, by default today, and return its id."""
    await lock_ledger(context)
    entry = await get_record(context, JournalEntry, entry_id)
    if not entry.posted:
        raise InvalidTransitionError("journal_entry", "draft", "reverse")
    if entry.source_type is not None:
        raise InvalidTransitionError("journal_entry", "automatic", "reverse")
    if await context.session.scalar(select(JournalEntry.id).filter_by(reversed_entry_id=entry.id)):
        raise InvalidTransitionError("journal_entry", "reversed", "reverse")

    reversal_date = reversal_date or max(context.today, entry.date)
    if reversal_date < entry.date:
        raise InvalidFieldError(
            "date", "too_small", f"date={reversal_date} is before the entry's date={entry.date}"
        )
    await check_period_open(context, reversal_date)
    [reversal] = await build_reversals(context, [entry.id])
    reversal.date = reversal_date
    await insert_entries(context, [reversal], is_posted=True)
    return reversal.id


async def lock_draft(context: CompanyContext, entry_id: uuid.UUID) -> JournalEntry:
    await lock_ledger(context)
    entry = await get_record(context, JournalEntry, entry_id, for_update=True)
    if entry.posted:
        raise ApiError("entry_posted", f"journal_entry {entry_id} is posted; reverse it instead")
    return entry


def convert_lines(lines: Sequence[JournalLineInput]) -> list[NewLine]:
    return [NewLine(line.account_id, line.debit, line.credit, line.building_id) for line in lines]


async def load_lines(context: CompanyContext, entry_id: uuid.UUID) -> list[NewLine]:
    rows = await context.session.execute(
        select(
            JournalLine.account_id, JournalLine.debit, JournalLine.credit, JournalLine.building_id
        )
        .filter_by(company_id=context.company.id, entry_id=entry_id)
        .order_by(JournalLine.line_index)
    )
    return [NewLine(*row) for row in rows]


async def replace_lines(context: CompanyContext, entry: JournalEntry, lines: list[NewLine]) -> None:
    keys = {"company_id": context.company.id, "entry_id": entry.id}
    await context.session.execute(delete(JournalLine).filter_by(**keys))
    rows = [asdict(line) | keys | {"line_index": index} for index, line in enumerate(lines)]
    await context.session.execute(insert(JournalLine).values(rows))
    entry.amount = sum((line.debit for line in lines), ZERO)
    # Other lines make a new version, even if their sum is the same.
    flag_modified(entry, "amount")


async def check_postable(context: CompanyContext, entry_date: date, lines: list[NewLine]) -> None:
    await check_lines(context, lines)
    debit = sum((line.debit for line in lines), ZERO)
    credit = sum((line.credit for line in lines), ZERO)
    if debit != credit:
        raise ApiError(
            "unbalanced_entry",
            f"the debits total {debit} and the credits total {credit}",
            params={
                "difference": format_amount(abs(debit - credit)),
                "reason": "debits_exceed" if debit > credit else "credits_exceed",
            },
        )
    await check_period_open(context, entry_date)


async def check_lines(context: CompanyContext, lines: list[NewLine]) -> None:
    parameters = {
        "company_id": context.company.id,
        "account_ids": [line.account_id for line in lines],
        "building_ids": [line.building_id for line in lines if line.building_id],
    }
    rows = await context.session.execute(SELECT_REFERENCES, parameters)
    is_allowed = {(row.entity, row.id): row.is_allowed for row in rows}

    fields: dict[str, FieldErrorCode] = {}
    for index, line in enumerate(lines):
        if ("account", line.account_id) not in is_allowed:
            fields[f"lines.{index}.accountId"] = "not_found"
        elif not is_allowed["account", line.account_id]:
            fields[f"lines.{index}.accountId"] = "not_allowed"
        if line.building_id and ("building", line.building_id) not in is_allowed:
            fields[f"lines.{index}.buildingId"] = "not_found"
        if line.debit and line.credit:
            fields[f"lines.{index}.credit"] = "not_allowed"
        elif not line.debit and not line.credit:
            fields[f"lines.{index}.debit"] = "not_positive"
    if fields:
        raise ApiError(
            "validation_error",
            "each line needs one positive side, and an account that is neither archived nor a "
            "control account",
            fields=fields,
        )
