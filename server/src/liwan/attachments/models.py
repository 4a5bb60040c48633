import uuid
from typing import Literal

from sqlalchemy import Computed, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    CompanyRecord,
    Entity,
    build_choice_check,
    build_reference,
    build_reference_index,
)

# Each value is the parent's entity name.
ParentType = Literal[
    "contract", "unit", "building", "party", "cheque", "journal_entry", "case", "request"
]


def build_parent_column(parent_type: ParentType) -> Mapped[uuid.UUID | None]:
    """Build a generated column that equals `parent_id` for `parent_type`, and is null otherwise."""
    expression = f"CASE WHEN parent_type = '{parent_type}' THEN parent_id END"
    return mapped_column(Computed(expression, persisted=True), deferred=True)


def build_parent_key(column_name: str, table_name: str) -> tuple[ForeignKeyConstraint, Index]:
    return build_reference(column_name, table_name), build_reference_index(column_name)


class Attachment(CompanyRecord):
    __tablename__ = "attachments"
    __table_args__ = (
        *build_parent_key("contract_id", "contracts"),
        *build_parent_key("unit_id", "units"),
        *build_parent_key("building_id", "buildings"),
        *build_parent_key("party_id", "parties"),
        *build_parent_key("cheque_id", "cheques"),
        *build_parent_key("journal_entry_id", "journal_entries"),
        *build_parent_key("case_id", "cases"),
        *build_parent_key("request_id", "requests"),
        build_choice_check("parent_type", ParentType),
        Index(None, "company_id", "parent_id", "created_at", "id"),
        Index(None, "company_id", "batch_id", "batch_index", unique=True),
    )
    # The parent's screen shows the events of its attachments.
    audited_entity = Entity("attachment", screen=None)

    parent_type: Mapped[ParentType]
    parent_id: Mapped[uuid.UUID]
    batch_id: Mapped[uuid.UUID]
    batch_index: Mapped[int]
    file_name: Mapped[str]
    mime: Mapped[str]
    size: Mapped[int]
    sha256: Mapped[bytes]
    has_thumbnail: Mapped[bool]
    description: Mapped[str | None]
    # Whether the customer of the parent request sees the file.
    is_shared: Mapped[bool]
    created_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))

    # These carry the foreign keys that keep a record with files from being deleted.
    contract_id: Mapped[uuid.UUID | None] = build_parent_column("contract")
    unit_id: Mapped[uuid.UUID | None] = build_parent_column("unit")
    building_id: Mapped[uuid.UUID | None] = build_parent_column("building")
    party_id: Mapped[uuid.UUID | None] = build_parent_column("party")
    cheque_id: Mapped[uuid.UUID | None] = build_parent_column("cheque")
    journal_entry_id: Mapped[uuid.UUID | None] = build_parent_column("journal_entry")
    case_id: Mapped[uuid.UUID | None] = build_parent_column("case")
    request_id: Mapped[uuid.UUID | None] = build_parent_column("request")
