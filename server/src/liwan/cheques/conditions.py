"""SQL conditions on `Cheque` for lists and counts. Each can use an index."""

from datetime import date
from typing import Any

from sqlalchemy import (
    BindParameter,
    Boolean,
    ColumnElement,
    and_,
    case,
    exists,
    func,
    literal_column,
    select,
)

from liwan.cheques.models import IS_OPEN, IS_UNRESOLVED_BOUNCE, Cheque, ChequeSummaryRow
from liwan.contracts.models import Contract
from liwan.core.models import select_label
from liwan.rent.models import Receipt, UnpaidItem

DateValue = date | BindParameter[date]
ChequeSource = type[Cheque] | type[ChequeSummaryRow]

DUE_SOON_DAY_COUNT = 7


def build_unpaid_item_condition(last_due_date: Any) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            UnpaidItem.company_id == Cheque.company_id,
            UnpaidItem.contract_id == Cheque.contract_id,
            UnpaidItem.due_date <= last_due_date,
        )
        .correlate(Cheque)
    )


# With EXISTS in place of the scalar subquery, PostgreSQL hashes all of the company's contracts.
IS_LEASE_CHEQUE = and_(
    Cheque.direction == literal_column("'in'"),
    select_label(Contract.unit_id, Cheque.contract_id).is_not(None),
)
# A draft has no `UnpaidItem` rows, although none of its rent is paid.
IS_DRAFT_CHEQUE = select_label(Contract.status, Cheque.contract_id) == literal_column("'draft'")
# Later charges do not count, or each of them would reopen the bounce. A cheque can bounce before
# its own charge falls due, such as the one handed over at signing. The first condition decides
# most bounces, and needs no lookup of the contract.
HAS_UNPAID_RENT = (
    build_unpaid_item_condition(
        func.greatest(Cheque.bounce_date, Cheque.due_date, Cheque.charge_due_date)
    )
    | build_unpaid_item_condition(select_label(Contract.start_date, Cheque.contract_id))
    | IS_DRAFT_CHEQUE
)
DEPOSIT_RECEIVED_SINCE_DUE = (
    select(func.coalesce(func.sum(Receipt.amount), literal_column("0")))
    .where(
        Receipt.company_id == Cheque.company_id,
        Receipt.contract_id == Cheque.contract_id,
        Receipt.purpose == literal_column("'deposit'"),
        Receipt.voided_at.is_(None),
        Receipt.date >= func.least(Cheque.bounce_date, Cheque.due_date),
    )
    .correlate(Cheque)
    .scalar_subquery()
)
# Whether the tenant has paid what a bounced cheque was for in another way.
IS_PAID_OTHERWISE = (
    case(
        (
            Cheque.purpose == literal_column("'deposit'"),
            Cheque.amount <= DEPOSIT_RECEIVED_SINCE_DUE,
        ),
        else_=~HAS_UNPAID_RENT,
    )
    & IS_LEASE_CHEQUE
)
NEEDS_ACTION = literal_column(f"({IS_UNRESOLVED_BOUNCE})", Boolean) & ~IS_PAID_OTHERWISE
IS_OUTSTANDING = literal_column(IS_OPEN, Boolean) & (
    (Cheque.status != literal_column("'bounced'")) | ~IS_PAID_OTHERWISE
)


def build_payable_condition(source: ChequeSource) -> ColumnElement[bool]:
    return and_(
        source.status == literal_column("'pending'"),
        source.purpose != literal_column("'guarantee'"),
    )


def build_due_between_condition(
    first_date: DateValue, last_date: DateValue, source: ChequeSource = Cheque
) -> ColumnElement[bool]:
    """Match the pending cheques of both directions in a range of due dates, guarantees aside."""
    return and_(
        # Listing both directions lets the index skip its second column.
        source.direction.in_([literal_column("'in'"), literal_column("'out'")]),
        build_payable_condition(source),
        source.due_date.between(first_date, last_date),
    )


def build_to_deposit_condition(
    today: DateValue, source: ChequeSource = Cheque
) -> ColumnElement[bool]:
    """Match the pending inward cheques whose due date has come, guarantees aside."""
    return and_(
        source.direction == literal_column("'in'"),
        build_payable_condition(source),
        source.due_date <= today,
    )
