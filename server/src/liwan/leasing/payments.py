"""Records receipts that staff enter, into the company's bank accounts."""

import uuid

from liwan.bank_accounts.models import BankAccount
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.records import get_referenced_record
from liwan.rent.models import PaymentMethod
from liwan.rent.receipts import NewReceipt, record_receipts
from liwan.rent.schemas import ReceiptInput


async def get_bank_account(
    context: CompanyContext, bank_account_id: uuid.UUID | None, payment_method: PaymentMethod
) -> BankAccount | None:
    if bank_account_id is None:
        return None
    if payment_method == "cash":
        raise InvalidFieldError("bankAccountId", "not_allowed", "cash has no bankAccountId")
    return await get_referenced_record(context, BankAccount, bank_account_id, "bankAccountId")


async def create_receipt(context: CompanyContext, body: ReceiptInput) -> uuid.UUID:
    bank_account = await get_bank_account(context, body.bank_account_id, body.payment_method)
    account_id = bank_account.account_id if bank_account else None
    [receipt_id] = await record_receipts(context, [NewReceipt(**dict(body), account_id=account_id)])
    return receipt_id
