import uuid
from collections.abc import Sequence
from datetime import date

from liwan.core.context import CompanyContext
from liwan.ledger.automatic import lock_initialized_ledger, write_automatic_entries
from liwan.rent.entries import build_lease_entries, find_next_entry_date
from liwan.rent.history import LeaseHistory


async def post_lease_entries(
    context: CompanyContext, histories: Sequence[LeaseHistory]
) -> dict[uuid.UUID, date | None]:
    """Make the ledger agree with `histories`, and return when each lease must be posted again."""
    today = context.today
    lease_ids = [history.contract.id for history in histories]
    ledger = await lock_initialized_ledger(context)
    if ledger is None:
        # The leases stay due, so that the backfill finds them.
        return dict.fromkeys(lease_ids, today)
    entries = [entry for history in histories for entry in build_lease_entries(history, today)]
    await write_automatic_entries(context, ledger, entries, replaced_group_ids=lease_ids)
    return {history.contract.id: find_next_entry_date(history, today) for history in histories}
