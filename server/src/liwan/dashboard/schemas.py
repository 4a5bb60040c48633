import datetime
import uuid
from typing import Literal

from pydantic import Field

from liwan.cheques.models import ChequeDirection
from liwan.core.money import Amount
from liwan.core.paging import PageQuery
from liwan.core.schemas import Input, Schema

# In order of urgency.
ActionKind = Literal[
    "bounced_cheque",
    "cheque_to_deposit",
    "hearing",
    "visit_to_confirm",
    "arrears",
    "ending_lease",
    "unsettled_lease",
]


class ActionItem(Schema):
    """A record that needs action. Each kind fills the fields that describe it."""

    id: uuid.UUID = Field(description="The id of the cheque, hearing, visit or lease.")
    kind: ActionKind
    party_name: str | None = None
    building_name: str | None = None
    unit_code: str | None = None
    cheque_number: str | None = None
    cheque_direction: ChequeDirection | None = None
    case_id: uuid.UUID | None = None
    case_title: str | None = None
    court: str | None = None
    amount: Amount | None = Field(
        default=None, description="The cheque's amount, the overdue rent or the lease's balance."
    )
    deposit_held: Amount | None = None
    date: datetime.date | None = Field(
        default=None, description="The cheque's or oldest charge's due date, or the lease's end."
    )
    date_time: datetime.datetime | None = None


class ActionItemQuery(PageQuery):
    kind: ActionKind


class ActionGroup(Schema):
    kind: ActionKind
    count: int = Field(description="Counting stops at 100.")
    items: list[ActionItem] = Field(description="The most urgent ones.")


class MonthlyAmount(Schema):
    month: datetime.date = Field(description="The first day of the month.")
    amount: Amount


class FirstSteps(Schema):
    has_units: bool
    has_contracts: bool
    has_cheques: bool
    has_accounts: bool
    has_colleagues: bool


class Dashboard(Schema):
    """A figure is null when the caller cannot view its screen."""

    vacant_unit_count: int | None
    rented_unit_count: int | None
    renewing_unit_count: int | None
    due_cheque_count: int | None
    due_outward_cheque_count: int | None = Field(description="Included in `dueChequeCount`.")
    open_case_count: int | None
    next_hearing_at: datetime.datetime | None
    overdue_amount: Amount | None
    overdue_lease_count: int | None
    monthly_collections: list[MonthlyAmount] | None = Field(
        description="Rent collected in each of the last 6 months, oldest first."
    )
    action_groups: list[ActionGroup] = Field(description="The permitted kinds that have items.")
    first_steps: FirstSteps | None = Field(description="Set for a new company's owner or admin.")


class NotificationSettingsResponse(Schema):
    is_daily_email_enabled: bool


class NotificationSettingsInput(Input):
    is_daily_email_enabled: bool
