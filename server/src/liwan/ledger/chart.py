"""The standard chart of accounts."""

from datetime import date
from typing import Literal, get_args

from sqlalchemy import select

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidTransitionError
from liwan.core.records import is_referenced
from liwan.ledger.models import Account, AccountType
from liwan.ledger.settings import lock_settings

# The accounts that automatic entries address by code.
SystemCode = Literal[
    "1110", "1120", "1200", "1900", "2200", "2300", "2400", "3900", "4100", "4200", "5600"
]

CASH: SystemCode = "1110"
BANK: SystemCode = "1120"
TENANT_RECEIVABLES: SystemCode = "1200"
SUSPENSE: SystemCode = "1900"
TENANT_DEPOSITS: SystemCode = "2200"
UNEARNED_RENT: SystemCode = "2300"
OUTPUT_VAT: SystemCode = "2400"
OPENING_BALANCES: SystemCode = "3900"
RENT_INCOME: SystemCode = "4100"
FEE_INCOME: SystemCode = "4200"
BAD_DEBTS: SystemCode = "5600"
INPUT_VAT = "1400"

CONTROL_CODES = (TENANT_RECEIVABLES, TENANT_DEPOSITS, UNEARNED_RENT)

STANDARD_ACCOUNTS: list[tuple[str, AccountType, str, str]] = [
    ("1110", "asset", "Cash", "الصندوق"),
    ("1120", "asset", "Bank", "البنك"),
    ("1200", "asset", "Tenant receivables", "ذمم المستأجرين"),
    ("1300", "asset", "Prepaid expenses", "مصروفات مدفوعة مقدمًا"),
    ("1400", "asset", "Input VAT", "ضريبة المدخلات"),
    ("1500", "asset", "Investment property", "العقارات الاستثمارية"),
    ("1900", "asset", "Suspense", "حساب معلّق"),
    ("2100", "liability", "Suppliers", "الموردون"),
    ("2200", "liability", "Tenant deposits", "تأمينات المستأجرين"),
    ("2300", "liability", "Unearned rent", "إيرادات إيجار مقدمة"),
    ("2400", "liability", "Output VAT", "ضريبة القيمة المضافة المستحقة"),
    ("3100", "equity", "Capital", "رأس المال"),
    ("3200", "equity", "Retained earnings", "الأرباح المرحّلة"),
    ("3900", "equity", "Opening balances", "الأرصدة الافتتاحية"),
    ("4100", "income", "Rent income", "إيرادات الإيجار"),
    ("4200", "income", "Fees and penalties", "إيرادات رسوم وغرامات"),
    ("4900", "income", "Other income", "إيرادات أخرى"),
    ("5100", "expense", "Maintenance", "مصروفات الصيانة"),
    ("5200", "expense", "Water and electricity", "الماء والكهرباء"),
    ("5300", "expense", "Salaries", "الرواتب والأجور"),
    ("5400", "expense", "Bank charges", "مصروفات بنكية"),
    ("5500", "expense", "Legal fees", "رسوم قضائية وأتعاب محاماة"),
    ("5600", "expense", "Bad debts", "ديون معدومة"),
    ("5900", "expense", "General and administrative", "مصروفات إدارية وعمومية"),
]


async def initialize_ledger(context: CompanyContext, ledger_start_date: date) -> None:
    """Add the standard chart and turn on automatic entries. Existing accounts keep their names."""
    settings = await lock_settings(context)
    if settings.ledger_start_date is not None:
        raise InvalidTransitionError("ledger", "initialized", "initialize")
    settings.ledger_start_date = ledger_start_date

    accounts = await context.session.scalars(
        select(Account).filter_by(company_id=context.company.id)
    )
    accounts_by_code = {account.code: account for account in accounts}
    for code, account_type, name, name_ar in STANDARD_ACCOUNTS:
        is_system = code in get_args(SystemCode)
        account = accounts_by_code.get(code)
        if account is None:
            account = Account(
                company_id=context.company.id,
                code=code,
                type=account_type,
                name=name,
                name_ar=name_ar,
            )
        elif is_system:
            await check_usable_as_system_account(context, account, account_type)
            account.is_archived = False
        account.is_system = is_system
        account.is_control = code in CONTROL_CODES
        context.session.add(account)
    await context.session.flush()


async def check_usable_as_system_account(
    context: CompanyContext, account: Account, expected_type: AccountType
) -> None:
    """A control account must be unused: a line, cheque or bank account would post to it."""
    if account.type != expected_type or (
        account.code in CONTROL_CODES and await is_referenced(context, account)
    ):
        raise ApiError(
            "duplicate_record",
            f"code={account.code} is reserved for automatic entries; change that account's code",
            params={"reason": "system_code_in_use", "code": account.code},
        )
