import uuid
from typing import Any, get_args

from sqlalchemy import Select, case, select

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    fetch_record_row,
    get_changed_values,
    get_record,
    has_rows,
    insert_record,
)
from liwan.core.text import build_search_condition
from liwan.ledger.models import Account, AccountType, JournalLine
from liwan.ledger.periods import load_ledger_periods, lock_ledger
from liwan.ledger.schemas import AccountInput, AccountQuery, AccountUpdate
from liwan.ledger.totals import select_balance

TYPE_INDEX = case(
    {name: index for index, name in enumerate(get_args(AccountType))}, value=Account.type
).label("type_index")


async def select_accounts(context: CompanyContext) -> Select[*tuple[Any, ...]]:
    periods = await load_ledger_periods(context)
    balance = select_balance(context.today, periods.get_fiscal_year_start(context.today))
    return select(Account.__table__, balance.label("balance"), TYPE_INDEX)


async def list_accounts(context: CompanyContext, query: AccountQuery) -> RowPage:
    filters = query.model_dump(include={"type", "is_archived", "is_control"}, exclude_none=True)
    statement = (await select_accounts(context)).where(
        Account.company_id == context.company.id,
        build_search_condition(Account.search_text, query.search),
        *(getattr(Account, name) == value for name, value in filters.items()),
    )
    order_by = [TYPE_INDEX, Account.sort_key, Account.id]
    return await fetch_page(context.session, statement, query, order_by=order_by)


async def get_account(context: CompanyContext, account_id: uuid.UUID) -> dict[str, Any]:
    return await fetch_record_row(context, Account, account_id, await select_accounts(context))


async def create_account(context: CompanyContext, body: AccountInput) -> Account:
    await lock_ledger(context)
    return await insert_record(context, Account(**body.model_dump()))


async def update_account(
    context: CompanyContext, account_id: uuid.UUID, body: AccountUpdate
) -> None:
    await lock_ledger(context)
    account = await get_record(context, Account, account_id, for_update=True)
    check_version(account, body.version)
    changes = get_changed_values(account, body)
    if account.is_system:
        for name, field in (("code", "code"), ("type", "type"), ("is_archived", "isArchived")):
            if name in changes:
                raise InvalidFieldError(field, "immutable", f"{field} of a system account is fixed")
    is_own_line = (JournalLine.company_id == account.company_id) & (
        JournalLine.account_id == account.id
    )
    if "type" in changes and await has_rows(context, is_own_line):
        raise InvalidFieldError("type", "immutable", "type is fixed once the account has lines")
    apply_changes(account, changes)
    await context.session.flush()


async def delete_account(context: CompanyContext, account_id: uuid.UUID) -> None:
    await lock_ledger(context)
    account = await get_record(context, Account, account_id, for_update=True)
    if account.is_system:
        raise ApiError(
            "record_in_use",
            f"automatic entries use the account with code={account.code}",
            params={"usedBy": "journal_entry"},
        )
    await delete_record(context, account)
