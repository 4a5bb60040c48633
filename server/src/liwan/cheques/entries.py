"""The automatic entries of cleared cheques that make no receipt and no refund."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import exists, select

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.paging import fetch_rows
from liwan.ledger.automatic import AutomaticEntry, AutomaticLine, post_automatic_entries
from liwan.ledger.chart import BANK, SUSPENSE
from liwan.ledger.models import JournalEntry
from liwan.rent.models import Receipt, SettlementItem

BACKFILL_BATCH_SIZE = 2000

MEMOS = {
    "in": ("Inward cheque {number}", "شيك وارد {number}"),
    "out": ("Outward cheque {number}", "شيك صادر {number}"),
}

SELECT_SOURCES = select(
    Cheque.id,
    Cheque.direction,
    Cheque.number,
    Cheque.amount,
    Cheque.clearing_date,
    Cheque.party_id,
    Cheque.account_id,
    select_label(BankAccount.account_id, Cheque.bank_account_id).label("bank_ledger_account_id"),
    select_label(Contract.building_id, Cheque.contract_id).label("building_id"),
)


def build_entry(cheque: dict[str, Any]) -> AutomaticEntry:
    inflow = cheque["amount"] if cheque["direction"] == "in" else -cheque["amount"]
    links = {"party_id": cheque["party_id"], "building_id": cheque["building_id"]}
    memo, memo_ar = MEMOS[cheque["direction"]]
    lines = [
        AutomaticLine(cheque["bank_ledger_account_id"] or BANK, inflow, is_cash=True, **links),
        AutomaticLine(cheque["account_id"] or SUSPENSE, -inflow, **links),
    ]
    return AutomaticEntry(
        source_key=f"cheque:{cheque['id']}",
        source_type="cheque",
        source_id=cheque["id"],
        date=cheque["clearing_date"],
        memo=memo.format(number=cheque["number"]),
        memo_ar=memo_ar.format(number=cheque["number"]),
        lines=sorted(lines, key=lambda line: line.debit, reverse=True),
    )


async def post_cheque_entries(context: CompanyContext, cheque_ids: Sequence[uuid.UUID]) -> None:
    statement = SELECT_SOURCES.where(
        Cheque.company_id == context.company.id, Cheque.id.in_(cheque_ids)
    )
    cheques = await fetch_rows(context.session, statement)
    await post_automatic_entries(context, [build_entry(cheque) for cheque in cheques])


async def backfill_cheque_entries(context: CompanyContext) -> None:
    """Post the entries of the cheques that cleared before the ledger was initialized.

    A posted cheque is left out, because its bank account may name another ledger account by now.
    """
    has_entry = exists().where(
        JournalEntry.company_id == Cheque.company_id, JournalEntry.source_id == Cheque.id
    )
    has_receipt = exists().where(
        Receipt.company_id == Cheque.company_id, Receipt.cheque_id == Cheque.id
    )
    has_refund = exists().where(
        SettlementItem.company_id == Cheque.company_id, SettlementItem.cheque_id == Cheque.id
    )
    result = await context.session.scalars(
        select(Cheque.id)
        .filter_by(company_id=context.company.id, status="cleared")
        .where(~has_receipt, ~has_refund, ~has_entry)
        .order_by(Cheque.clearing_date)
    )
    cheque_ids = result.all()
    for start in range(0, len(cheque_ids), BACKFILL_BATCH_SIZE):
        await post_cheque_entries(context, cheque_ids[start : start + BACKFILL_BATCH_SIZE])
