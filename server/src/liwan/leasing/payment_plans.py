"""Computes or validates the schedule of a lease, and numbers its cheques."""

import re
from collections.abc import Sequence

from liwan.cheques.schemas import ChequeInput
from liwan.contracts.models import Contract
from liwan.contracts.service import validate_term
from liwan.core.errors import InvalidFieldError
from liwan.core.money import AMOUNT_LIMIT, ZERO, format_amount
from liwan.leasing.schemas import (
    InstallmentInput,
    InstallmentResponse,
    PaymentPlanInput,
    SchedulePreview,
    ScheduleQuery,
)
from liwan.rent.schedule import (
    Installment,
    build_schedule,
    calculate_vat,
    count_months,
    multiply_amount,
)

CHEQUE_NUMBER_PATTERN = re.compile(r"(.*?)([0-9]+)")


def resolve_schedule(
    contract: Contract, rows: Sequence[InstallmentInput] | None
) -> list[Installment]:
    """Return the user's `rows` in their order, or else the schedule that the terms give."""
    if not contract.is_lease:
        if rows:
            raise InvalidFieldError("schedule", "not_allowed", "only a lease has a schedule")
        return []
    if rows is None:
        return build_schedule(
            contract.amount,
            contract.start_date,
            contract.end_date,
            contract.payment_interval_months,
        )
    for index, row in enumerate(rows):
        if row.due_date > contract.end_date:
            raise InvalidFieldError(
                f"schedule.{index}.dueDate",
                "after_end",
                f"dueDate={row.due_date} is after endDate={contract.end_date}",
            )
    if difference := sum((row.amount for row in rows), ZERO) - contract.amount:
        raise InvalidFieldError(
            "schedule",
            "mismatch",
            f"the schedule differs from amount={contract.amount} by {difference}",
            {"reason": "schedule_mismatch", "difference": format_amount(difference)},
        )
    return [Installment(row.due_date, row.amount) for row in rows]


def list_cheque_numbers(first_number: str | None, count: int) -> Sequence[str | None]:
    """Count up from `first_number`, keeping its prefix and its leading zeros."""
    if first_number is None:
        return [None] * count
    match = CHEQUE_NUMBER_PATTERN.fullmatch(first_number)
    if match is None:
        raise InvalidFieldError(
            "firstChequeNumber", "invalid_number", "firstChequeNumber must end with a digit"
        )
    prefix, digits = match.groups()
    return [f"{prefix}{int(digits) + index:0{len(digits)}}" for index in range(count)]


def build_cheque_series(
    lease: Contract, schedule: Sequence[Installment], plan: PaymentPlanInput
) -> list[ChequeInput]:
    numbers = list_cheque_numbers(plan.first_cheque_number, len(schedule))
    if plan.schedule:
        pairs = zip(plan.schedule, numbers, strict=True)
        numbers = [row.cheque_number or number for row, number in pairs]
    if not any(numbers):
        return []
    if plan.cheque_bank is None:
        raise InvalidFieldError("chequeBank", "required", "cheque numbers need a chequeBank")
    return [
        # The parts are validated already.
        ChequeInput.model_construct(
            direction="in",
            number=number,
            bank=plan.cheque_bank,
            amount=installment.amount + calculate_vat(installment.amount, lease.vat_rate),
            due_date=installment.due_date,
            charge_due_date=installment.due_date,
            contract_id=lease.id,
        )
        for installment, number in zip(schedule, numbers, strict=True)
        if number
    ]


def preview_schedule(query: ScheduleQuery) -> SchedulePreview:
    validate_term(query.start_date, query.end_date)
    month_count = count_months(query.start_date, query.end_date)
    amount = query.amount or multiply_amount(query.monthly_rent or ZERO, month_count)
    if not amount:
        raise InvalidFieldError("amount", "required", "amount or monthlyRent is required")
    if amount >= AMOUNT_LIMIT:
        raise InvalidFieldError("monthlyRent", "too_large", "the total has over 12 integer digits")

    schedule = build_schedule(
        amount, query.start_date, query.end_date, query.payment_interval_months
    )
    cheque_numbers = list_cheque_numbers(query.first_cheque_number, len(schedule))
    installments = []
    for installment, cheque_number in zip(schedule, cheque_numbers, strict=True):
        vat_amount = calculate_vat(installment.amount, query.vat_rate)
        installments.append(
            InstallmentResponse(
                due_date=installment.due_date,
                amount=installment.amount,
                vat_amount=vat_amount,
                total_amount=installment.amount + vat_amount,
                cheque_number=cheque_number,
            )
        )
    total_vat_amount = sum((installment.vat_amount for installment in installments), ZERO)
    return SchedulePreview(
        amount=amount,
        monthly_rent=multiply_amount(amount, 1 / month_count),
        vat_amount=total_vat_amount,
        total_amount=amount + total_vat_amount,
        installments=installments,
    )
