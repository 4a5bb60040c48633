import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from pydantic import Field, with_config

from liwan.audit.models import AuditAction
from liwan.core.database import Source
from liwan.core.paging import PageQuery
from liwan.core.schemas import CalendarDate, Identifier, Schema

ValueType = Literal[
    "text", "amount", "date", "datetime", "boolean", "number", "enum", "list", "reference"
]


class AuditQuery(PageQuery):
    entity: Identifier | None = None
    entity_id: uuid.UUID | None = None
    record_id: uuid.UUID | None = Field(
        default=None, description="Selects the events of a record and of the records under it."
    )
    user_id: uuid.UUID | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None


# A page holds hundreds, and a dataclass instance needs no validation.
@with_config(Schema.model_config)
@dataclass
class AuditChange:
    """Values are strings: "true" or "false", a comma-separated list, or a reference's label."""

    field: str
    value_type: ValueType
    old_value: str | None
    new_value: str | None


class AuditEventResponse(Schema):
    id: uuid.UUID
    entity: str
    entity_id: uuid.UUID
    parent_id: uuid.UUID | None
    parent_entity: str | None
    parent_label: str | None
    label: str | None = Field(description="The record's name, code or number.")
    variant: str | None = Field(
        description="What the wording of the record's values depends on: a cheque's direction."
    )
    action: AuditAction
    at: datetime
    source: Source
    user_id: uuid.UUID | None
    user_name: str | None
    changes: list[AuditChange]


class AuditAuthor(Schema):
    id: uuid.UUID
    display_name: str
