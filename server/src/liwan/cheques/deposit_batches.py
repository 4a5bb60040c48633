import uuid
from typing import Any

from sqlalchemy import func, select

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.models import Cheque, DepositBatch
from liwan.cheques.schemas import DepositBatchInput, TransitionInput
from liwan.cheques.transitions import deposit_cheques
from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers, parse_record_number
from liwan.core.errors import InvalidFieldError
from liwan.core.models import join_on, select_label
from liwan.core.paging import RowPage, SearchQuery, fetch_page
from liwan.core.records import fetch_record_row, insert_record

IS_IN_BATCH = join_on(DepositBatch, Cheque, Cheque.deposit_batch_id)

SELECT_BATCHES = select(
    DepositBatch.id,
    DepositBatch.number,
    DepositBatch.deposit_date,
    DepositBatch.bank_account_id,
    select_label(BankAccount.name, DepositBatch.bank_account_id).label("bank_account_name"),
    select(func.count(Cheque.id)).where(IS_IN_BATCH).label("cheque_count"),
    select(func.sum(Cheque.amount)).where(IS_IN_BATCH).label("amount"),
)


async def list_deposit_batches(context: CompanyContext, query: SearchQuery) -> RowPage:
    statement = SELECT_BATCHES.where(DepositBatch.company_id == context.company.id)
    if query.search:
        number = parse_record_number("deposit_batch", query.search)
        if number is None:
            return RowPage([], None)
        statement = statement.where(DepositBatch.number == number)
    return await fetch_page(
        context.session, statement, query, order_by=[DepositBatch.number], descending=True
    )


async def get_deposit_batch(context: CompanyContext, batch_id: uuid.UUID) -> dict[str, Any]:
    return await fetch_record_row(context, DepositBatch, batch_id, SELECT_BATCHES)


async def create_deposit_batch(context: CompanyContext, body: DepositBatchInput) -> DepositBatch:
    [number] = await allocate_numbers(context, "deposit_batch")
    batch = DepositBatch(
        number=number, deposit_date=body.date or context.today, bank_account_id=body.bank_account_id
    )
    await insert_record(context, batch)
    transition = TransitionInput(date=batch.deposit_date, bank_account_id=batch.bank_account_id)
    for cheque in await deposit_cheques(context, body.cheque_ids, transition, batch.id):
        if cheque.direction == "out" or cheque.purpose == "guarantee":
            raise InvalidFieldError(
                "chequeIds",
                "not_allowed",
                f"cheque {cheque.id} is outward or a guarantee",
                {"number": cheque.number},
            )
    return batch
