import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, FetchedValue, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_column,
    build_search_index,
)

TargetType = Literal["unit", "building"]
RequestType = Literal["maintenance", "material", "other"]
RequestStatus = Literal["open", "in_progress", "done"]
VisitStatus = Literal["requested", "confirmed", "rescheduled", "cancelled", "done"]

# The statuses of a visit that is still to take place.
BOOKED_VISIT_STATUSES: tuple[VisitStatus, ...] = ("requested", "confirmed", "rescheduled")

FORMATTED_NUMBER = "'r-' || lpad(number::text, greatest(4, length(number::text)), '0')"


class ServiceRequest(Versioned, CompanyRecord):
    """A request for a unit, or for the whole building when `unit_id` is null."""

    __tablename__ = "requests"
    __table_args__ = (
        build_reference("building_id", "buildings"),
        build_reference("unit_id", "units"),
        build_reference("assignee_id", "memberships"),
        build_reference("party_id", "parties"),
        build_choice_check("target_type", TargetType),
        build_choice_check("type", RequestType),
        build_choice_check("status", RequestStatus),
        CheckConstraint("(target_type = 'unit') = (unit_id IS NOT NULL)", name="target"),
        Index(None, "company_id", "number", unique=True, postgresql_include=["location_text"]),
        Index(None, "company_id", "status", "number"),
        Index(None, "company_id", "type", "number"),
        Index(None, "company_id", "building_id", "number"),
        Index(None, "company_id", "unit_id", "number"),
        Index(None, "company_id", "assignee_id", "number"),
        Index(None, "company_id", "party_id", "number"),
        build_search_index("requests"),
    )
    audited_entity = Entity("request", screen="requests")

    number: Mapped[int]
    target_type: Mapped[TargetType]
    building_id: Mapped[uuid.UUID]
    unit_id: Mapped[uuid.UUID | None]
    type: Mapped[RequestType]
    description: Mapped[str]
    status: Mapped[RequestStatus]
    assignee_id: Mapped[uuid.UUID | None]
    # The tenant whose customer accounts see the request. It does not follow the unit's lease.
    party_id: Mapped[uuid.UUID | None]
    created_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    search_text: Mapped[str] = build_search_column(FORMATTED_NUMBER, "description")
    # Triggers copy it from the `search_text` of the unit, or else of the building.
    location_text: Mapped[str] = mapped_column(Text(collation="C"), FetchedValue(), deferred=True)


class RequestComment(CompanyRecord):
    __tablename__ = "request_comments"
    __table_args__ = (
        build_reference("request_id", "requests", ondelete="CASCADE"),
        Index(None, "company_id", "request_id", "created_at", "id"),
    )
    audited_entity = Entity("request_comment", screen="requests")

    request_id: Mapped[uuid.UUID]
    text: Mapped[str]
    # Whether the request's customer sees it. A customer's own comments are always shared.
    is_shared: Mapped[bool]
    created_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))


class Visit(Versioned, CompanyRecord):
    """A visit to a unit, or to the whole building when `unit_id` is null."""

    __tablename__ = "visits"
    __table_args__ = (
        build_reference("building_id", "buildings"),
        build_reference("unit_id", "units"),
        build_reference("request_id", "requests"),
        build_reference("technician_id", "memberships"),
        build_reference("party_id", "parties"),
        build_choice_check("status", VisitStatus),
        Index(None, "company_id", "start", "id", postgresql_include=["status"]),
        Index(None, "company_id", "status", "start", "id"),
        Index(None, "company_id", "technician_id", "start", "id"),
        Index(None, "company_id", "party_id", "start", "id"),
        Index(None, "company_id", "building_id", "start"),
        Index(None, "company_id", "unit_id", "start"),
        Index(None, "company_id", "request_id"),
    )
    audited_entity = Entity("visit", screen="visits")

    building_id: Mapped[uuid.UUID]
    unit_id: Mapped[uuid.UUID | None]
    request_id: Mapped[uuid.UUID | None]
    start: Mapped[datetime]
    status: Mapped[VisitStatus]
    technician_id: Mapped[uuid.UUID | None]
    # The tenant whose customer accounts see the visit. It does not follow the unit's lease.
    party_id: Mapped[uuid.UUID | None]
    # Staff write `notes`, which no customer sees.
    notes: Mapped[str | None]
    customer_notes: Mapped[str | None]
    cancellation_reason: Mapped[str | None]
    # The start before the last reschedule.
    previous_start: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    rescheduled_at: Mapped[datetime | None]
    # When the visit was cancelled or marked done.
    closed_at: Mapped[datetime | None]
