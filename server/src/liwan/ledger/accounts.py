import uuid
from collections.abc import Sequence
from datetime import date
from typing import Any, get_args

from sqlalchemy import Date, bindparam, case, select

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.lists import TODAY, ListDefinition, build_equality_filters, fetch_list_page
from liwan.core.paging import RowPage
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
from liwan.core.search_index import PageKeys
from liwan.core.text import build_words_condition
from liwan.ledger.models import Account, AccountType, JournalLine
from liwan.ledger.periods import load_ledger_periods, lock_ledger
from liwan.ledger.schemas import AccountInput, AccountQuery, AccountUpdate
from liwan.ledger.totals import select_balance

TYPE_INDEX = case(
    {name: index for index, name in enumerate(get_args(AccountType))}, value=Account.type
).label("type_index")
BALANCE = select_balance(
    TODAY, bindparam("month_start", type_=Date), bindparam("fiscal_year_start", type_=Date)
)
SELECT_ACCOUNTS = select(Account.__table__, BALANCE.label("balance"), TYPE_INDEX)


def build_account_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    """A chart of accounts is too short to need a search index."""
    return keys.build_scan(build_words_condition(Account.search_text, words))


ACCOUNT_LIST = ListDefinition(
    Account,
    SELECT_ACCOUNTS,
    order_by=[TYPE_INDEX, Account.sort_key, Account.id],
    filters=build_equality_filters(Account.type, Account.is_archived, Account.is_control),
    build_search=build_account_search,
)


async def load_balance_parameters(context: CompanyContext) -> dict[str, date]:
    periods = await load_ledger_periods(context)
    return {
        "today": context.today,
        "month_start": context.today.replace(day=1),
        "fiscal_year_start": periods.get_fiscal_year_start(context.today),
    }


async def list_accounts(context: CompanyContext, query: AccountQuery) -> RowPage:
    parameters = await load_balance_parameters(context)
    return await fetch_list_page(
        context, ACCOUNT_LIST, query, search=query.search, parameters=parameters
    )


async def get_account(context: CompanyContext, account_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_ACCOUNTS.params(await load_balance_parameters(context))
    return await fetch_record_row(context, Account, account_id, statement)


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
