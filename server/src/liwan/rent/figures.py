"""SQL for the figures of many leases. Each subquery is correlated to `Contract`."""

import uuid
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Numeric,
    Subquery,
    case,
    exists,
    func,
    literal_column,
    null,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import aliased

from liwan.contracts.models import Contract, build_successor_condition
from liwan.core.models import join_on
from liwan.rent.history import BALANCE_SIGNS, DEPOSIT_SIGNS, Signs
from liwan.rent.models import Charge, LeaseBalance, Receipt, SettlementItem, UnpaidItem

Today = date | BindParameter[date]

ZERO_LITERAL: ColumnElement[Decimal] = literal_column("0", Numeric())

HAS_SUCCESSOR = (
    exists().where(build_successor_condition(aliased(Contract), Contract)).correlate(Contract)
)


def select_sum(model: Any, amount: Any, *conditions: Any) -> ColumnElement[Decimal]:
    return (
        select(func.coalesce(func.sum(amount), ZERO_LITERAL))
        .where(model.company_id == Contract.company_id, model.contract_id == Contract.id)
        .where(*conditions)
        .correlate(Contract)
        .scalar_subquery()
    )


def select_total(column: Any) -> ColumnElement[Decimal]:
    """Select `column` of the contract's `LeaseBalance`."""
    total = select(column).where(
        LeaseBalance.company_id == Contract.company_id, LeaseBalance.id == Contract.id
    )
    return func.coalesce(total.correlate(Contract).scalar_subquery(), ZERO_LITERAL)


def build_signed_amount(kind: Any, amount: Any, signs: Signs) -> ColumnElement[Decimal]:
    return type_coerce(case(dict(signs), value=kind, else_=0) * amount, Numeric())


def select_overdue_amount(today: Today) -> ColumnElement[Decimal]:
    return select_sum(UnpaidItem, UnpaidItem.amount, UnpaidItem.due_date < today)


def select_balance(today: Today) -> ColumnElement[Decimal]:
    """Select what the tenant owes today. A credit is negative."""
    charged_amount = select_sum(
        Charge,
        Charge.amount + Charge.vat_amount,
        Charge.due_date <= today,
        Charge.voided_at.is_(None),
        Contract.status != "draft",
    )
    return charged_amount - select_total(LeaseBalance.credited_amount)


def select_deposit_held(today: Today) -> ColumnElement[Decimal]:
    planned_amount = select_sum(
        SettlementItem,
        build_signed_amount(SettlementItem.kind, SettlementItem.amount, DEPOSIT_SIGNS),
        SettlementItem.date > today,
    )
    return select_total(LeaseBalance.final_deposit) - planned_amount


def build_unsettled_condition(today: Today) -> ColumnElement[bool]:
    """Match the `LeaseBalance` rows of leases that have ended with a balance or a deposit."""
    # Literals let a prepared plan use the partial index.
    is_open = (LeaseBalance.final_balance != ZERO_LITERAL) | (
        LeaseBalance.final_deposit != ZERO_LITERAL
    )
    return is_open & (LeaseBalance.last_date < today)


def select_statement_lines(company_id: uuid.UUID) -> Subquery:
    """Select every event that changes a lease's balance or deposit, future ones included.

    The columns are `id`, `contract_id`, `date`, `created_at`, `kind` (an `EventKind`), `number`
    and `payment_method` (of a receipt), `description`, `balance_change` and `deposit_change`.
    """
    events = union_all(
        select(
            Receipt.id,
            Receipt.contract_id,
            Receipt.date,
            Receipt.created_at,
            (Receipt.purpose + "_receipt").label("kind"),
            Receipt.number,
            Receipt.payment_method,
            Receipt.reference.label("description"),
            Receipt.amount,
        ).where(Receipt.company_id == company_id, Receipt.voided_at.is_(None)),
        select(
            Charge.id,
            Charge.contract_id,
            Charge.due_date,
            Charge.created_at,
            Charge.kind,
            null(),
            null(),
            Charge.description,
            Charge.amount + Charge.vat_amount,
        )
        .join(Contract, join_on(Contract, Charge, Charge.contract_id))
        .where(Charge.company_id == company_id, Charge.voided_at.is_(None))
        .where(Contract.status != "draft"),
        select(
            SettlementItem.id,
            SettlementItem.contract_id,
            SettlementItem.date,
            SettlementItem.created_at,
            SettlementItem.kind,
            null(),
            SettlementItem.payment_method,
            null(),
            SettlementItem.amount,
        ).where(SettlementItem.company_id == company_id),
    ).subquery()
    return select(
        events,
        build_signed_amount(events.c.kind, events.c.amount, BALANCE_SIGNS).label("balance_change"),
        build_signed_amount(events.c.kind, events.c.amount, DEPOSIT_SIGNS).label("deposit_change"),
    ).subquery()
