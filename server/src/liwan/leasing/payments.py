"""The receipt writes that also involve a bank account or a cheque."""

import uuid

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.bounces import reopen_unpaid_bounces
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.records import get_referenced_record
from liwan.rent.models import PaymentMethod
from liwan.rent.receipts import NewReceipt, record_receipts, void_receipt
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


async def void_payment(context: CompanyContext, receipt_id: uuid.UUID, reason: str | None) -> None:
    """Void a receipt, and reopen the bounces that it had resolved."""
    receipt = await void_receipt(context, receipt_id, reason)
    await reopen_unpaid_bounces(context, receipt.contract_id)
