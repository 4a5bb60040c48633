import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from liwan.core.paging import SearchQuery
from liwan.core.schemas import (
    CalendarDate,
    Input,
    LongText,
    OptionalLongText,
    Schema,
    Timestamp,
    Update,
)
from liwan.maintenance.models import RequestStatus, RequestType, TargetType, VisitStatus
from liwan.properties.models import UnitType

ShareWithTenant = Annotated[
    bool, Field(description="Staff only: show the record to the unit's current tenant.")
]
AllowNonWorkingDay = Annotated[
    bool, Field(description="Accept a weekend or a holiday. It has no effect for a customer.")
]


class TargetQuery(SearchQuery):
    target_id: uuid.UUID | None = None


class TargetResponse(Schema):
    target_type: TargetType
    id: uuid.UUID
    building_name: str
    unit_code: str | None
    unit_type: UnitType | None


class Location(Schema):
    building_id: uuid.UUID
    building_name: str
    unit_id: uuid.UUID | None
    unit_code: str | None


class LocationQuery(Schema):
    unit_id: uuid.UUID | None = None
    building_id: uuid.UUID | None = None


class RequestInput(Input):
    target_type: TargetType
    target_id: uuid.UUID
    type: RequestType
    description: LongText
    assignee_id: uuid.UUID | None = None
    share_with_tenant: ShareWithTenant = False


class RequestUpdate(Update):
    type: RequestType | None = None
    description: LongText | None = None
    assignee_id: uuid.UUID | None = None


class RequestQuery(SearchQuery, LocationQuery):
    status: RequestStatus | None = None
    type: RequestType | None = None
    assignee_id: uuid.UUID | None = None


class RequestSummary(Location):
    id: uuid.UUID
    number: int = Field(description="Shown as R-0042.")
    target_type: TargetType
    target_id: uuid.UUID
    type: RequestType
    description: str
    status: RequestStatus
    created_at: datetime


class RequestDetail(RequestSummary):
    assignee_id: uuid.UUID | None = Field(description="Null for a customer.")
    assignee_name: str | None = Field(description="Null for a customer.")
    party_id: uuid.UUID | None = Field(description="The tenant who sees the request.")
    party_name: str | None
    created_by_name: str
    started_at: datetime | None
    completed_at: datetime | None
    version: int


class RequestCommentInput(Input):
    text: LongText
    is_shared: bool = Field(default=False, description="Always true for a customer's comment.")


class RequestCommentResponse(Schema):
    id: uuid.UUID
    request_id: uuid.UUID
    text: str
    is_shared: bool
    created_by: uuid.UUID
    created_by_name: str
    created_at: datetime


class VisitInput(Input):
    start: Timestamp
    unit_id: uuid.UUID | None = None
    building_id: uuid.UUID | None = None
    request_id: uuid.UUID | None = None
    technician_id: uuid.UUID | None = None
    notes: OptionalLongText = None
    allow_non_working_day: AllowNonWorkingDay = False
    share_with_tenant: ShareWithTenant = False


class VisitUpdate(Update):
    notes: OptionalLongText = None


class VisitConfirmationInput(Input):
    technician_id: uuid.UUID | None = Field(
        default=None, description="Absent keeps the technician, and null removes them."
    )


class VisitRescheduleInput(VisitConfirmationInput):
    start: Timestamp
    allow_non_working_day: AllowNonWorkingDay = False


class VisitCancellationInput(Input):
    reason: OptionalLongText = Field(default=None, description="The customer sees it.")


class VisitQuery(SearchQuery, LocationQuery):
    status: VisitStatus | None = None
    is_booked: bool | None = Field(default=None, description="Neither cancelled nor done.")
    is_on_holiday: bool | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    request_id: uuid.UUID | None = None
    technician_id: uuid.UUID | None = None


class VisitSummary(Location):
    id: uuid.UUID
    start: datetime
    status: VisitStatus
    technician_name: str | None
    request_id: uuid.UUID | None
    request_description: str | None = Field(description="Null without access to the request.")


class VisitDetail(VisitSummary):
    technician_id: uuid.UUID | None = Field(description="Null for a customer.")
    request_number: int | None
    request_type: RequestType | None = Field(description="Null without access to the request.")
    building_address: str | None
    floor_label: str | None
    party_id: uuid.UUID | None = Field(description="The tenant who sees the visit.")
    party_name: str | None
    notes: str | None = Field(description="The staff's notes. Null for a customer.")
    customer_notes: str | None
    cancellation_reason: str | None
    previous_start: datetime | None
    created_at: datetime
    confirmed_at: datetime | None
    rescheduled_at: datetime | None
    closed_at: datetime | None
    version: int


class VisitCalendarQuery(Schema):
    month: str = Field(pattern=r"^(19[7-9][0-9]|20[0-9]{2})-(0[1-9]|1[0-2])$", examples=["2027-01"])


class VisitCalendarDay(Schema):
    date: date
    has_requested_visit: bool


class VisitCalendar(Schema):
    days: list[VisitCalendarDay] = Field(description="The days with a visit that is not cancelled.")


class VisitConflictQuery(Schema):
    start: Timestamp


class VisitConflict(Location):
    id: uuid.UUID
    start: datetime
    technician_id: uuid.UUID


class VisitConflicts(Schema):
    items: list[VisitConflict]
