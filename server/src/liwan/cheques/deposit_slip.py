"""The list of a deposit batch's cheques that goes to the bank with them."""

import uuid

from liwan.bank_accounts.models import BankAccount
from liwan.cheques import labels
from liwan.cheques.deposit_batches import get_deposit_batch
from liwan.cheques.queries import LIST_ORDER, select_cheques
from liwan.cheques.schemas import ChequeFilter
from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.core.paging import fetch_rows
from liwan.core.records import get_record
from liwan.documents.reports import ExportQuery, Report
from liwan.documents.tables import Cell, Column, Row, TableDocument
from liwan.documents.translations import DATE, TOTAL

CHEQUE_FIELDS = ("number", "bank", "party_name", "due_date", "amount")


class DepositSlipQuery(ExportQuery):
    deposit_batch_id: uuid.UUID


async def build_document(context: CompanyContext, query: DepositSlipQuery) -> TableDocument:
    batch = await get_deposit_batch(context, query.deposit_batch_id)
    bank_account = await get_record(context, BankAccount, batch["bank_account_id"])
    statement = await select_cheques(context, ChequeFilter(deposit_batch_id=batch["id"]))
    cheques = await fetch_rows(context.session, statement.order_by(*LIST_ORDER))

    locale = context.locale
    batch_number = format_record_number("deposit_batch", batch["number"])
    details: list[tuple[str, Cell]] = [
        (labels.SLIP_NUMBER.translate(locale), batch_number),
        (DATE.translate(locale), batch["deposit_date"]),
        (labels.BANK.translate(locale), bank_account.bank),
        (labels.BANK_ACCOUNT.translate(locale), bank_account.name),
    ]
    if bank_account.iban:
        # Groups of four would change their order where an Arabic line wraps.
        details.append((labels.IBAN.translate(locale), bank_account.iban))
    return TableDocument(
        title=labels.DEPOSIT_SLIP.translate(locale),
        file_stem=f"deposit-slip_{batch_number}",
        details=details,
        columns=[
            Column(labels.ROW_NUMBER.translate(locale), "number", width=5),
            Column(labels.CHEQUE_NUMBER.translate(locale), "code", width=14),
            Column(labels.BANK.translate(locale), width=24),
            Column(labels.PARTY_ROLES["in"].translate(locale)),
            Column(labels.DUE_DATE.translate(locale), "date", width=17),
            Column(labels.AMOUNT.translate(locale), "amount"),
        ],
        rows=[
            *(
                Row([row_number, *(cheque[name] for name in CHEQUE_FIELDS)])
                for row_number, cheque in enumerate(cheques, start=1)
            ),
            Row([None, TOTAL.translate(locale), None, None, None, batch["amount"]], "total"),
        ],
        signature_labels=[
            labels.DEPOSITED_BY.translate(locale),
            labels.BANK_STAMP.translate(locale),
        ],
    )


DEPOSIT_SLIP = Report("deposit_slip", "cheques", DepositSlipQuery, build_document)
