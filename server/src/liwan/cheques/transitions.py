"""The status changes of cheques. Each applies to all of its cheques or to none."""

import uuid
from collections.abc import Sequence
from datetime import date

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, cast, select

from liwan.bank_accounts.models import BankAccount
from liwan.cheques.bounces import reopen_unreplaced_bounces
from liwan.cheques.models import Cheque, ChequeStatus
from liwan.cheques.schemas import TransitionInput
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, NotFoundError

PREVIOUS_STATUS: dict[ChequeStatus, ChequeStatus] = {
    "deposited": "pending",
    "cleared": "deposited",
    "bounced": "deposited",
    "cancelled": "pending",
}

# The subquery hides the count of ids, so that PostgreSQL reuses the prepared plan.
CHEQUE_IDS = select(bindparam("cheque_ids", type_=ARRAY(Uuid))).scalar_subquery()
IS_REQUESTED_CHEQUE = and_(
    Cheque.company_id == bindparam("company_id"), Cheque.id == any_(cast(CHEQUE_IDS, ARRAY(Uuid)))
)
# Locking in id order keeps overlapping batches from deadlocking.
LOCK_CHEQUES = (
    select(Cheque)
    .where(IS_REQUESTED_CHEQUE)
    .order_by(Cheque.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_cheques(context: CompanyContext, cheque_ids: Sequence[uuid.UUID]) -> list[Cheque]:
    parameters = {"company_id": context.company.id, "cheque_ids": list(cheque_ids)}
    cheques = await context.session.scalars(LOCK_CHEQUES, parameters)
    cheques_by_id = {cheque.id: cheque for cheque in cheques}
    if missing_ids := set(cheque_ids) - cheques_by_id.keys():
        raise NotFoundError("cheque", min(missing_ids))
    return [cheques_by_id[cheque_id] for cheque_id in cheque_ids]


def build_transition_error(cheque: Cheque, status: ChequeStatus) -> ApiError:
    return ApiError(
        "invalid_transition",
        f"cheque {cheque.id} cannot change from status={cheque.status} to {status}",
        params={
            "entity": "cheque",
            "status": cheque.status,
            "number": cheque.number,
            "reason": "cheque_status_changed",
        },
    )


def validate_transition(
    context: CompanyContext, cheques: Sequence[Cheque], status: ChequeStatus, step_date: date
) -> None:
    for cheque in cheques:
        if cheque.status != PREVIOUS_STATUS[status]:
            raise build_transition_error(cheque, status)
        if cheque.deposit_date is not None and step_date < cheque.deposit_date:
            raise InvalidFieldError(
                "date",
                "before_deposit",
                f"date={step_date} is before depositDate={cheque.deposit_date}",
                {"number": cheque.number, "depositDate": cheque.deposit_date.isoformat()},
            )
    if step_date > context.today:
        raise InvalidFieldError("date", "in_future", f"date is after today={context.today}")


async def resolve_default_bank_account_id(context: CompanyContext) -> uuid.UUID | None:
    """Return the company's only bank account, or None if it has none. Several have no default."""
    statement = select(BankAccount.id).filter_by(company_id=context.company.id).limit(2)
    ids = (await context.session.scalars(statement)).all()
    if len(ids) > 1:
        message = "bankAccountId is required when the company has several bank accounts"
        raise InvalidFieldError("bankAccountId", "required", message)
    return ids[0] if ids else None


async def deposit_cheques(
    context: CompanyContext,
    cheque_ids: Sequence[uuid.UUID],
    body: TransitionInput,
    deposit_batch_id: uuid.UUID | None = None,
) -> list[Cheque]:
    """Without `body.bank_account_id`, use the cheque's own or the company's only bank account."""
    cheques = await lock_cheques(context, cheque_ids)
    deposit_date = body.date or context.today
    validate_transition(context, cheques, "deposited", deposit_date)
    default_id = None
    if not body.bank_account_id and not all(cheque.bank_account_id for cheque in cheques):
        default_id = await resolve_default_bank_account_id(context)
    for cheque in cheques:
        cheque.status = "deposited"
        cheque.deposit_date = deposit_date
        cheque.bank_account_id = body.bank_account_id or cheque.bank_account_id or default_id
        cheque.deposit_batch_id = deposit_batch_id
    await context.session.flush()
    return cheques


async def bounce_cheque(
    context: CompanyContext, cheque_id: uuid.UUID, body: TransitionInput
) -> None:
    [cheque] = await lock_cheques(context, [cheque_id])
    bounce_date = body.date or context.today
    validate_transition(context, [cheque], "bounced", bounce_date)
    cheque.status = "bounced"
    cheque.bounce_date = bounce_date
    cheque.bounce_reason = body.reason
    await context.session.flush()


async def cancel_cheques(
    context: CompanyContext, cheque_ids: Sequence[uuid.UUID], body: TransitionInput
) -> None:
    cheques = await lock_cheques(context, cheque_ids)
    cancellation_date = body.date or context.today
    validate_transition(context, cheques, "cancelled", cancellation_date)
    for cheque in cheques:
        cheque.status = "cancelled"
        cheque.cancellation_date = cancellation_date
        cheque.cancellation_reason = body.reason
    await context.session.flush()
    await reopen_unreplaced_bounces(context, cheques)
