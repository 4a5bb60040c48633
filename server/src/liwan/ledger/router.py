import uuid
from typing import Annotated

from fastapi import Query

from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.ledger import account_ledger, accounts, entries, journal, periods, settings
from liwan.ledger.access import CanCreate, CanDelete, CanEdit, CanView
from liwan.ledger.schemas import (
    AccountInput,
    AccountLedger,
    AccountLedgerQuery,
    AccountQuery,
    AccountResponse,
    AccountUpdate,
    JournalEntryInput,
    JournalEntryQuery,
    JournalEntryResponse,
    JournalEntrySummary,
    JournalEntryUpdate,
    JournalPostingInput,
    JournalReversalInput,
    LedgerSettingsResponse,
    LedgerSettingsUpdate,
)

# One tag, because each write here changes what the other routes return.
ledger_router = create_router("/ledger", "Ledger")
account_router = create_router("/accounts", "Ledger")
entry_router = create_router("/journal-entries", "Ledger")
ROUTERS = [ledger_router, account_router, entry_router]


@ledger_router.get("/settings", response_model=LedgerSettingsResponse)
async def get_ledger_settings(context: CanView) -> object:
    return await periods.load_ledger_periods(context)


@ledger_router.patch("/settings", response_model=LedgerSettingsResponse)
async def update_ledger_settings(context: CanEdit, body: LedgerSettingsUpdate) -> object:
    return await settings.update_settings(context, body)


@account_router.get("", response_model=Page[AccountResponse])
async def list_accounts(context: CanView, query: Annotated[AccountQuery, Query()]) -> object:
    return await accounts.list_accounts(context, query)


@account_router.post("", status_code=201, response_model=AccountResponse)
async def create_account(context: CanCreate, body: AccountInput) -> object:
    account = await accounts.create_account(context, body)
    return await accounts.get_account(context, account.id)


@account_router.get("/{id}", response_model=AccountResponse)
async def get_account(context: CanView, id: uuid.UUID) -> object:
    return await accounts.get_account(context, id)


@account_router.patch("/{id}", response_model=AccountResponse)
async def update_account(context: CanEdit, id: uuid.UUID, body: AccountUpdate) -> object:
    await accounts.update_account(context, id, body)
    return await accounts.get_account(context, id)


@account_router.delete("/{id}", status_code=204)
async def delete_account(context: CanDelete, id: uuid.UUID) -> None:
    await accounts.delete_account(context, id)


@account_router.get("/{id}/ledger", response_model=AccountLedger)
async def get_account_ledger(
    context: CanView, id: uuid.UUID, query: Annotated[AccountLedgerQuery, Query()]
) -> object:
    scope = account_ledger.LedgerFilter(id, query.date_from, query.date_to, query.building_id)
    return await account_ledger.get_ledger_page(context, scope, query)


@entry_router.get("", response_model=Page[JournalEntrySummary])
async def list_journal_entries(
    context: CanView, query: Annotated[JournalEntryQuery, Query()]
) -> object:
    return await journal.list_entries(context, query)


@entry_router.post("", status_code=201, response_model=JournalEntryResponse)
async def create_journal_entry(context: CanCreate, body: JournalEntryInput) -> object:
    return await journal.get_entry(context, await entries.create_entry(context, body))


@entry_router.get("/{id}", response_model=JournalEntryResponse)
async def get_journal_entry(context: CanView, id: uuid.UUID) -> object:
    return await journal.get_entry(context, id)


@entry_router.patch("/{id}", response_model=JournalEntryResponse)
async def update_journal_entry(context: CanEdit, id: uuid.UUID, body: JournalEntryUpdate) -> object:
    await entries.update_draft(context, id, body)
    return await journal.get_entry(context, id)


@entry_router.delete("/{id}", status_code=204)
async def delete_journal_entry(context: CanDelete, id: uuid.UUID) -> None:
    await entries.delete_draft(context, id)


@entry_router.post("/{id}/post", response_model=JournalEntryResponse)
async def post_journal_entry(
    context: CanEdit, id: uuid.UUID, body: JournalPostingInput | None = None
) -> object:
    await entries.post_draft(context, id, body.version if body else None)
    return await journal.get_entry(context, id)


@entry_router.post("/{id}/reverse", response_model=JournalEntryResponse)
async def reverse_journal_entry(
    context: CanEdit, id: uuid.UUID, body: JournalReversalInput | None = None
) -> object:
    """Return the reversing entry."""
    reversal_id = await entries.reverse_entry(context, id, body.date if body else None)
    return await journal.get_entry(context, reversal_id)
