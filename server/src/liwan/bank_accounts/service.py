import uuid
from typing import Any

from sqlalchemy import select

from liwan.bank_accounts.models import BankAccount
from liwan.bank_accounts.schemas import BankAccountInput, BankAccountUpdate
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.models import select_label
from liwan.core.paging import RowPage, SearchQuery, fetch_page
from liwan.core.records import (
    delete_record,
    fetch_record_row,
    get_record,
    get_referenced_record,
    insert_record,
    update_record,
)
from liwan.core.text import build_search_condition
from liwan.ledger.models import Account


def select_account_labels(reference: Any) -> list[Any]:
    """Select the code and the names of the ledger account that `reference` points at."""
    return [
        select_label(Account.code, reference).label("account_code"),
        select_label(Account.name, reference).label("account_name"),
        select_label(Account.name_ar, reference).label("account_name_ar"),
    ]


SELECT_BANK_ACCOUNTS = select(BankAccount.__table__, *select_account_labels(BankAccount.account_id))


async def list_bank_accounts(context: CompanyContext, query: SearchQuery) -> RowPage:
    """List the bank accounts for the cheque screens, and for the forms of receipts and refunds."""
    if not context.has_permission("payments"):
        context.check_permission("cheques", "view")
    statement = SELECT_BANK_ACCOUNTS.where(
        BankAccount.company_id == context.company.id,
        build_search_condition(BankAccount.search_text, query.search),
    )
    return await fetch_page(context.session, statement, query, order_by=[BankAccount.search_text])


async def get_bank_account(context: CompanyContext, bank_account_id: uuid.UUID) -> dict[str, Any]:
    return await fetch_record_row(context, BankAccount, bank_account_id, SELECT_BANK_ACCOUNTS)


async def create_bank_account(context: CompanyContext, body: BankAccountInput) -> BankAccount:
    await validate_posting_account(context, body.account_id)
    return await insert_record(context, BankAccount(**body.model_dump()))


async def update_bank_account(
    context: CompanyContext, bank_account_id: uuid.UUID, body: BankAccountUpdate
) -> None:
    bank_account = await get_record(context, BankAccount, bank_account_id)
    if body.account_id != bank_account.account_id:
        await validate_posting_account(context, body.account_id)
    await update_record(context, BankAccount, bank_account_id, body)


async def delete_bank_account(context: CompanyContext, bank_account_id: uuid.UUID) -> None:
    bank_account = await get_record(context, BankAccount, bank_account_id, for_update=True)
    await delete_record(context, bank_account)


async def validate_posting_account(context: CompanyContext, account_id: uuid.UUID | None) -> None:
    """Refuse an archived account, and a control account, which must equal the leases' figures."""
    if account_id is None:
        return
    account = await get_referenced_record(context, Account, account_id, "accountId")
    if account.is_control or account.is_archived:
        raise InvalidFieldError(
            "accountId", "not_allowed", f"account {account.code} is a control account or archived"
        )
