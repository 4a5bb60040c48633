"""The query behind each kind of action item. Its columns are named as in `ActionItem`."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, exists, func, literal_column, select
from sqlalchemy.orm import aliased

from liwan.cases.models import IS_NOT_CLOSED, Case, Hearing
from liwan.cases.queries import IS_HEARING_OF_CASE, IS_UPCOMING
from liwan.cheques.conditions import NEEDS_ACTION, build_to_deposit_condition
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.lists import TODAY
from liwan.core.models import COMPANY_ID, select_label
from liwan.core.permissions import Screen
from liwan.dashboard.parameters import HEARING_WINDOW_END, LAST_END_DATE
from liwan.dashboard.schemas import ActionKind
from liwan.maintenance.models import Visit
from liwan.occupancy.status import IS_ACTIVE
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit
from liwan.rent.figures import HAS_SUCCESSOR, build_unsettled_condition
from liwan.rent.models import LeaseBalance, UnpaidItem


@dataclass(frozen=True)
class ActionSource:
    screen: Screen
    statement: Select[*tuple[Any, ...]]
    # Names of columns of `statement` that put the most urgent row first, and are unique together.
    order_names: tuple[str, ...]
    is_descending: bool = False
    requires_supervisor: bool = False

    def is_permitted(self, context: CompanyContext) -> bool:
        if self.requires_supervisor and not context.get_member().is_supervisor:
            return False
        return context.has_permission(self.screen)

    def list_order_columns(self) -> list[Any]:
        return [self.statement.selected_columns[name] for name in self.order_names]


LEASE_LABELS = [
    select_label(Party.name, Contract.tenant_party_id).label("party_name"),
    select_label(Building.name, Contract.building_id).label("building_name"),
    select_label(Unit.code, Contract.unit_id).label("unit_code"),
]


def select_lease_labels(contract_id: Any) -> list[Any]:
    """Select the labels of the lease `contract_id`. They are read only for the returned rows."""
    is_lease = (Contract.company_id == COMPANY_ID) & (Contract.id == contract_id)
    return [
        select(label)
        .select_from(Contract)
        .where(is_lease)
        .correlate_except(Contract)
        .label(label.name)
        for label in LEASE_LABELS
    ]


SELECT_CHEQUES = select(
    Cheque.id,
    Cheque.number.label("cheque_number"),
    Cheque.direction.label("cheque_direction"),
    Cheque.amount,
    Cheque.due_date.label("date"),
    select_label(Party.name, Cheque.party_id).label("party_name"),
).where(Cheque.company_id == COMPANY_ID)
CHEQUE_ORDER_NAMES = ("date", "cheque_number", "id")

SELECT_HEARINGS = (
    select(Hearing.id, Hearing.case_id, Hearing.court, Hearing.date_time)
    .add_columns(Case.title.label("case_title"))
    .join_from(Hearing, Case, IS_HEARING_OF_CASE)
    .where(Hearing.company_id == COMPANY_ID, IS_UPCOMING, IS_NOT_CLOSED)
)

SELECT_REQUESTED_VISITS = select(
    Visit.id,
    Visit.start.label("date_time"),
    select_label(Building.name, Visit.building_id).label("building_name"),
    select_label(Unit.code, Visit.unit_id).label("unit_code"),
).where(Visit.company_id == COMPANY_ID, Visit.status == literal_column("'requested'"))

# One row for each lease with overdue rent. The dashboard's total reads the same rows.
ARREARS = (
    select(
        UnpaidItem.contract_id.label("id"),
        func.sum(UnpaidItem.amount).label("amount"),
        func.min(UnpaidItem.due_date).label("date"),
    )
    .where(UnpaidItem.company_id == COMPANY_ID, UnpaidItem.due_date < TODAY)
    .group_by(UnpaidItem.contract_id)
    .cte("arrears")
)
SELECT_ARREARS = select(ARREARS, *select_lease_labels(ARREARS.c.id))

NEXT_LEASE = aliased(Contract, name="next_leases")
IS_LET_AGAIN = exists().where(
    NEXT_LEASE.company_id == Contract.company_id,
    NEXT_LEASE.unit_id == Contract.unit_id,
    NEXT_LEASE.end_date > Contract.end_date,
    NEXT_LEASE.status == literal_column("'active'"),
)
SELECT_ENDING_LEASES = select(Contract.id, Contract.end_date.label("date"), *LEASE_LABELS).where(
    Contract.company_id == COMPANY_ID,
    IS_ACTIVE,
    Contract.unit_id.is_not(None),
    Contract.end_date.between(TODAY, LAST_END_DATE),
    ~HAS_SUCCESSOR,
    ~IS_LET_AGAIN,
)

SELECT_UNSETTLED_LEASES = select(
    LeaseBalance.id,
    LeaseBalance.last_date.label("date"),
    LeaseBalance.final_balance.label("amount"),
    LeaseBalance.final_deposit.label("deposit_held"),
    *select_lease_labels(LeaseBalance.id),
).where(LeaseBalance.company_id == COMPANY_ID, build_unsettled_condition(TODAY))

SOURCES: dict[ActionKind, ActionSource] = {
    "bounced_cheque": ActionSource(
        "cheques", SELECT_CHEQUES.where(NEEDS_ACTION), CHEQUE_ORDER_NAMES, is_descending=True
    ),
    "cheque_to_deposit": ActionSource(
        "cheques",
        SELECT_CHEQUES.where(build_to_deposit_condition(TODAY)),
        CHEQUE_ORDER_NAMES,
    ),
    "hearing": ActionSource(
        "cases", SELECT_HEARINGS.where(Hearing.date_time < HEARING_WINDOW_END), ("date_time", "id")
    ),
    "visit_to_confirm": ActionSource(
        "visits", SELECT_REQUESTED_VISITS, ("date_time", "id"), requires_supervisor=True
    ),
    "arrears": ActionSource("payments", SELECT_ARREARS, ("amount", "id"), is_descending=True),
    "ending_lease": ActionSource("contracts", SELECT_ENDING_LEASES, ("date", "id")),
    "unsettled_lease": ActionSource(
        "payments", SELECT_UNSETTLED_LEASES, ("date", "id"), is_descending=True
    ),
}
