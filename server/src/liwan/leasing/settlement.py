"""Closes the account of an ended lease."""

import uuid
from datetime import date
from decimal import Decimal

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.clearing import REFUND_PURPOSES
from liwan.cheques.schemas import ChequeInput
from liwan.cheques.service import create_cheques
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError
from liwan.core.money import ZERO
from liwan.core.records import get_record
from liwan.leasing.accounts import list_lease_cheques
from liwan.leasing.payments import get_bank_account
from liwan.leasing.schemas import SettlementInput, SettlementPreview
from liwan.rent.history import load_history
from liwan.rent.leases import lock_contract
from liwan.rent.settlements import NewRefund, record_settlement


def build_refusal(contract: Contract, reason: str) -> ApiError:
    return ApiError(
        "invalid_transition",
        f"cannot settle contract {contract.id}: reason={reason}",
        params={"entity": "contract", "status": contract.status, "reason": reason},
    )


async def preview_settlement(context: CompanyContext, contract_id: uuid.UUID) -> SettlementPreview:
    return await calculate_settlement(context, await get_record(context, Contract, contract_id))


async def calculate_settlement(context: CompanyContext, lease: Contract) -> SettlementPreview:
    if not lease.is_lease:
        raise build_refusal(lease, "not_a_lease")
    if not lease.has_ended(context.today):
        raise build_refusal(lease, "not_ended")
    history = await load_history(context, lease)
    balance = history.calculate_balance()
    deposit_held = history.calculate_deposit_held(context.today)
    pending_refunds = (
        cheque.amount
        for cheque in await list_lease_cheques(context, lease)
        if cheque.direction == "out"
        and cheque.purpose in REFUND_PURPOSES
        and cheque.status in ("pending", "deposited")
    )
    pending_refund_amount = sum(pending_refunds, ZERO)
    net_balance = balance - deposit_held + pending_refund_amount
    event_dates = [event.date for event in history.events if event.date <= context.today]
    return SettlementPreview(
        balance=balance,
        deposit_held=deposit_held,
        pending_refund_amount=pending_refund_amount,
        net_balance=net_balance,
        refund_amount=max(-net_balance, ZERO),
        debt_amount=max(net_balance, ZERO),
        earliest_date=max([lease.last_charged_date, *event_dates]),
    )


async def settle_lease(
    context: CompanyContext, contract_id: uuid.UUID, body: SettlementInput
) -> None:
    lease = await lock_contract(context, contract_id)
    figures = await calculate_settlement(context, lease)
    settlement_date = body.date or context.today
    validate_settlement(lease, figures, body, settlement_date)

    refunds = []
    if figures.refund_amount:
        bank_account = await get_bank_account(context, body.bank_account_id, body.payment_method)
        if body.payment_method == "cheque":
            context.check_permission("cheques", "create")
            cheque = build_refund_cheque(
                lease, body, bank_account, figures.refund_amount, settlement_date
            )
            await create_cheques(context, [cheque])
        else:
            refunds.append(
                NewRefund(
                    contract_id=lease.id,
                    date=settlement_date,
                    amount=figures.refund_amount,
                    payment_method=body.payment_method,
                    bank_account_id=body.bank_account_id,
                    account_id=bank_account.account_id if bank_account else None,
                )
            )
    await record_settlement(
        context,
        lease,
        date=settlement_date,
        deposit_amount=figures.deposit_held,
        write_off_amount=figures.debt_amount if body.write_off else ZERO,
        refunds=refunds,
    )


def validate_settlement(
    lease: Contract, figures: SettlementPreview, body: SettlementInput, settlement_date: date
) -> None:
    if body.expected_net_balance not in (None, figures.net_balance):
        raise ApiError(
            "stale_version",
            f"expectedNetBalance={body.expected_net_balance} differs from {figures.net_balance}",
        )
    is_writing_off = body.write_off and figures.debt_amount > 0
    if is_writing_off and figures.pending_refund_amount:
        raise build_refusal(lease, "refund_pending")
    if not (figures.deposit_held or figures.refund_amount or is_writing_off):
        reason = "refund_pending" if figures.pending_refund_amount else "nothing_to_settle"
        raise build_refusal(lease, reason)
    if settlement_date < figures.earliest_date:
        raise InvalidFieldError(
            "date",
            "too_small",
            f"date={settlement_date} is before the lease's last event on {figures.earliest_date}",
            {"reason": "before_last_event"},
        )


def build_refund_cheque(
    lease: Contract,
    body: SettlementInput,
    bank_account: BankAccount | None,
    amount: Decimal,
    due_date: date,
) -> ChequeInput:
    bank = body.cheque_bank or (bank_account.bank if bank_account else None)
    if body.cheque_number is None:
        raise InvalidFieldError("chequeNumber", "required", "a refund cheque needs a chequeNumber")
    if bank is None:
        raise InvalidFieldError("chequeBank", "required", "a refund cheque needs a chequeBank")
    return ChequeInput(
        direction="out",
        number=body.cheque_number,
        bank=bank,
        amount=amount,
        due_date=due_date,
        contract_id=lease.id,
        purpose="deposit",
        bank_account_id=body.bank_account_id,
    )
