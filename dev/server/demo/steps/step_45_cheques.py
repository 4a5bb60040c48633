"""Bank accounts, the history of the leases' cheques, and cheques without a lease."""

import uuid
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select

from liwan.bank_accounts.schemas import BankAccountInput
from liwan.bank_accounts.service import create_bank_account
from liwan.cheques.clearing import clear_cheques
from liwan.cheques.deposit_batches import create_deposit_batch
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import ChequeInput, DepositBatchInput, TransitionInput
from liwan.cheques.service import create_cheque
from liwan.cheques.transitions import bounce_cheque, cancel_cheques, deposit_cheques
from liwan.core.context import CompanyContext
from liwan.ledger.models import Account
from liwan.parties.schemas import PartyInput
from liwan.parties.service import create_party

BANK_ACCOUNTS = {
    "KW": BankAccountInput(
        name="Rent collections", bank="NBK", iban="KW81CBKU0000000000001234560101"
    ),
    "AE": BankAccountInput(name="Rent collections", bank="FAB", iban="AE070331234567890123456"),
}
AMOUNT_SCALES = {"KW": 1, "AE": 12}
# The payee, the expense account, the amount in KWD and the days until the cheque is due.
SUPPLIER_CHEQUES = [
    ("Al Safa Cleaning", "5100", 320, -35),
    ("شركة المصاعد المتحدة", "5100", 185, 2),
    ("Al Waha Security", "5900", 540, 19),
]


async def add_demo_data(context: CompanyContext) -> None:
    bank_account = await create_bank_account(context, BANK_ACCOUNTS[context.company.country])
    await add_lease_cheque_history(context, bank_account.id)
    await add_supplier_cheques(context, bank_account.bank)


async def add_lease_cheque_history(context: CompanyContext, bank_account_id: uuid.UUID) -> None:
    """Clear the past cheques, except that the newest bounced, are at the bank or wait for it."""
    statement = select(Cheque).where(Cheque.status == "pending", Cheque.due_date <= context.today)
    result = await context.session.scalars(
        statement.order_by(Cheque.due_date.desc(), Cheque.number)
    )
    cheques = result.all()
    deposited, bounced, cleared = cheques[2:4], cheques[4:6], cheques[6:]

    for cheque in reversed(cleared):
        await deposit_cheques(context, [cheque.id], TransitionInput(date=cheque.due_date))
        await clear_cheques(context, [cheque.id], TransitionInput(date=cheque.due_date))
    for cheque in bounced:
        await deposit_cheques(context, [cheque.id], TransitionInput(date=cheque.due_date))
        bounce_date = min(cheque.due_date + timedelta(days=2), context.today)
        bounce = TransitionInput(date=bounce_date, reason="Insufficient funds")
        await bounce_cheque(context, cheque.id, bounce)
    for cheque in bounced[1:]:
        await add_replacement(context, cheque, context.today + timedelta(days=4))
    if deposited:
        cheque_ids = [cheque.id for cheque in deposited]
        batch = DepositBatchInput(cheque_ids=cheque_ids, bank_account_id=bank_account_id)
        await create_deposit_batch(context, batch)


async def add_replacement(context: CompanyContext, bounced: Cheque, due_date: date) -> None:
    body = ChequeInput(
        direction="in",
        number=f"{int(bounced.number) + 20:06}",
        bank=bounced.bank,
        amount=bounced.amount,
        due_date=due_date,
        replaced_cheque_id=bounced.id,
    )
    await create_cheque(context, body)


async def add_supplier_cheques(context: CompanyContext, bank: str) -> None:
    for index, (name, account_code, amount, day_count) in enumerate(SUPPLIER_CHEQUES):
        payee = await create_party(context, PartyInput(name=name, kind="company"))
        body = ChequeInput(
            direction="out",
            number=f"{310 + index:06}",
            bank=bank,
            amount=Decimal(amount * AMOUNT_SCALES[context.company.country]),
            due_date=context.today + timedelta(days=day_count),
            party_id=payee.id,
            account_id=await context.session.scalar(
                select(Account.id).filter_by(code=account_code)
            ),
        )
        cheque_id = await create_cheque(context, body)
        if day_count < 0:
            await deposit_cheques(context, [cheque_id], TransitionInput(date=body.due_date))
            await clear_cheques(context, [cheque_id], TransitionInput(date=body.due_date))

    spoiled_id = await create_cheque(context, body.model_copy(update={"number": "000309"}))
    await cancel_cheques(context, [spoiled_id], TransitionInput(reason="Wrong payee name"))
