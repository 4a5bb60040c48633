import uuid
from datetime import date

from pydantic import Field

from liwan.core.money import Amount
from liwan.core.schemas import Schema
from liwan.properties.models import UnitType


class CustomerLease(Schema):
    id: uuid.UUID
    number: int = Field(description="Shown as C-0042.")
    start_date: date
    end_date: date
    unit_id: uuid.UUID
    unit_code: str
    unit_type: UnitType
    building_id: uuid.UUID
    building_name: str
    balance: Amount = Field(description="What the tenant owes today. A credit is negative.")
    overdue_amount: Amount
    next_payment_date: date | None = Field(description="The first unpaid due date from today on.")
    next_payment_amount: Amount | None = Field(description="What is unpaid on that date.")
