"""A lease with every event that changes its figures, and the figures that follow from them."""

import uuid
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, Literal, NamedTuple

from sqlalchemy import (
    ARRAY,
    CompoundSelect,
    Numeric,
    Uuid,
    any_,
    bindparam,
    literal_column,
    null,
    select,
    union_all,
)

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID
from liwan.core.money import ZERO
from liwan.rent.models import (
    Charge,
    ChargeKind,
    PaymentMethod,
    Receipt,
    SettlementItem,
    SettlementItemKind,
)

EventKind = Literal[ChargeKind, "rent_receipt", "deposit_receipt", SettlementItemKind]
Signs = Mapping[EventKind, int]

CHARGE_SIGNS: Signs = {"rent": 1, "fee": 1, "adjustment": 1}
WRITE_OFF_SIGNS: Signs = {"write_off": 1, "write_off_reversal": -1}
CREDIT_SIGNS: Signs = {"rent_receipt": 1, "deposit_applied": 1, "refund": -1, **WRITE_OFF_SIGNS}
BALANCE_SIGNS: Signs = {**CHARGE_SIGNS, **{kind: -sign for kind, sign in CREDIT_SIGNS.items()}}
DEPOSIT_SIGNS: Signs = {
    "deposit_receipt": 1,
    "deposit_moved_in": 1,
    "deposit_moved_out": -1,
    "deposit_applied": -1,
}


class LeaseEvent(NamedTuple):
    """A charge, a receipt or a settlement item that is not voided."""

    contract_id: uuid.UUID
    id: uuid.UUID
    kind: EventKind
    date: date
    amount: Decimal
    vat_amount: Decimal = ZERO
    number: int | None = None
    payment_method: PaymentMethod | None = None
    account_id: uuid.UUID | None = None
    other_contract_id: uuid.UUID | None = None

    @property
    def total_amount(self) -> Decimal:
        return self.amount + self.vat_amount

    @property
    def is_debit(self) -> bool:
        return self.kind in CHARGE_SIGNS and self.total_amount > 0

    @property
    def credit_change(self) -> Decimal:
        """The change of the tenant's credit, which covers the debits."""
        return ZERO if self.is_debit else -self.total_amount * BALANCE_SIGNS.get(self.kind, 0)


@dataclass
class LeaseHistory:
    """`events` are in date order. A draft's charges never fall due, so they are left out."""

    contract: Contract
    events: list[LeaseEvent]

    def sum_events(self, signs: Signs, through_date: date = date.max) -> Decimal:
        amounts = (
            event.total_amount * signs[event.kind]
            for event in self.events
            if event.kind in signs and event.date <= through_date
        )
        return sum(amounts, ZERO)

    def calculate_balance(self, through_date: date = date.max) -> Decimal:
        return self.sum_events(BALANCE_SIGNS, through_date)

    def calculate_deposit_held(self, through_date: date = date.max) -> Decimal:
        return self.sum_events(DEPOSIT_SIGNS, through_date)

    def calculate_lowest_deposit(self, first_date: date, last_date: date) -> Decimal:
        """Return the least deposit held at the end of a day from `first_date` to `last_date`."""
        dates = {event.date for event in self.events if first_date < event.date <= last_date}
        return min(map(self.calculate_deposit_held, {first_date, *dates}))

    def is_settled(self, today: date) -> bool:
        is_open = self.calculate_balance() or self.calculate_deposit_held(today)
        return self.contract.has_ended(today) and not is_open

    def list_unpaid_amounts(self) -> list[tuple[LeaseEvent, Decimal]]:
        """Allocate the tenant's credit to the debits, oldest first, and list what remains."""
        debits = [event for event in self.events if event.is_debit]
        credit = sum((event.credit_change for event in self.events), ZERO)

        unpaid_amounts = []
        if credit < 0:
            # More was refunded than received, which a void after the refund causes.
            refund = next(event for event in reversed(self.events) if event.kind == "refund")
            unpaid_amounts.append((refund, -credit))
            credit = ZERO
        for event in debits:
            paid_amount = min(credit, event.total_amount)
            credit -= paid_amount
            if paid_amount < event.total_amount:
                unpaid_amounts.append((event, event.total_amount - paid_amount))
        return unpaid_amounts


CONTRACT_IDS = bindparam("contract_ids", type_=ARRAY(Uuid))
NO_VAT = literal_column("0::numeric", Numeric())

# The columns are the fields of `LeaseEvent`, then the time that orders the events of one day.
SELECT_EVENTS: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        SettlementItem.contract_id,
        SettlementItem.id,
        SettlementItem.kind,
        SettlementItem.date,
        SettlementItem.amount,
        NO_VAT,
        literal_column("NULL::integer"),
        SettlementItem.payment_method,
        SettlementItem.account_id,
        SettlementItem.other_contract_id,
        SettlementItem.created_at,
    ).where(
        SettlementItem.company_id == COMPANY_ID, SettlementItem.contract_id == any_(CONTRACT_IDS)
    ),
    select(
        Receipt.contract_id,
        Receipt.id,
        Receipt.purpose + literal_column("'_receipt'"),
        Receipt.date,
        Receipt.amount,
        NO_VAT,
        Receipt.number,
        Receipt.payment_method,
        Receipt.account_id,
        null(),
        Receipt.created_at,
    ).where(
        Receipt.company_id == COMPANY_ID,
        Receipt.contract_id == any_(CONTRACT_IDS),
        Receipt.voided_at.is_(None),
    ),
    select(
        Charge.contract_id,
        Charge.id,
        Charge.kind,
        Charge.due_date,
        Charge.amount,
        Charge.vat_amount,
        null(),
        null(),
        null(),
        null(),
        Charge.created_at,
    ).where(
        Charge.company_id == COMPANY_ID,
        Charge.contract_id == any_(CONTRACT_IDS),
        Charge.voided_at.is_(None),
    ),
).order_by("date", "created_at", "id")


async def load_histories(
    context: CompanyContext, contracts: Sequence[Contract]
) -> list[LeaseHistory]:
    await context.session.flush()
    connection = await context.session.connection()
    parameters = {"company_id": context.company.id, "contract_ids": [c.id for c in contracts]}
    draft_ids = {contract.id for contract in contracts if contract.status == "draft"}
    events_by_contract_id = defaultdict(list)
    for *fields, _ in (await connection.execute(SELECT_EVENTS, parameters)).all():
        event = LeaseEvent(*fields)
        if not (event.contract_id in draft_ids and event.kind in CHARGE_SIGNS):
            events_by_contract_id[event.contract_id].append(event)
    return [LeaseHistory(contract, events_by_contract_id[contract.id]) for contract in contracts]


async def load_history(context: CompanyContext, contract: Contract) -> LeaseHistory:
    [history] = await load_histories(context, [contract])
    return history
