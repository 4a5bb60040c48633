import uuid
from datetime import datetime
from typing import Any, Literal

from sqlalchemy import BigInteger, Identity, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.database import Source
from liwan.core.models import Base

AuditAction = Literal["create", "update", "delete"]


class AuditEvent(Base):
    """Only the trigger `write_audit_event` inserts rows, and nothing changes or removes them."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index("audit_events_entity_id_index", "company_id", "entity_id", "at", "sequence_number"),
        Index("audit_events_entity_index", "company_id", "entity", "at", "sequence_number"),
        Index("audit_events_user_id_index", "company_id", "user_id", "at", "sequence_number"),
        Index(
            "audit_events_parent_id_index",
            "company_id",
            "parent_id",
            "at",
            postgresql_where=text("parent_id IS NOT NULL"),
        ),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, server_default=func.now())
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    id: Mapped[uuid.UUID] = mapped_column(server_default=func.gen_random_uuid())
    entity: Mapped[str]
    entity_id: Mapped[uuid.UUID]
    # The record whose history also shows this event, such as the contract of a receipt.
    parent_id: Mapped[uuid.UUID | None]
    # The record's name or number at the time, which outlives the record.
    label: Mapped[str | None]
    action: Mapped[AuditAction]
    user_id: Mapped[uuid.UUID | None]
    source: Mapped[Source]
    # {column_name: {"old": value, "new": value}}
    diff: Mapped[dict[str, Any]] = mapped_column(JSONB)
