import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from liwan.attachments.models import ParentType
from liwan.core.paging import SearchQuery
from liwan.core.schemas import Input, OptionalLongText, Schema, limit_text

MAX_BATCH_FILE_COUNT = 30
MAX_FILE_BYTES = 200 * 1024 * 1024


class AttachmentForm(Input):
    batch_id: uuid.UUID
    parent_type: ParentType
    parent_id: uuid.UUID
    description: OptionalLongText = None
    batch_index: int | None = Field(
        default=None,
        ge=0,
        lt=MAX_BATCH_FILE_COUNT,
        description="Orders the batch. Sending a file to its index again returns the first record.",
    )
    file_name: Annotated[str, limit_text(1000)] | None = Field(
        default=None, description="Replaces the name of the `file` part."
    )
    is_shared: bool = False


class AttachmentUpdate(Input):
    is_shared: bool


class AttachmentQuery(SearchQuery):
    parent_type: ParentType
    parent_id: uuid.UUID


class AttachmentResponse(Schema):
    id: uuid.UUID
    parent_type: ParentType
    parent_id: uuid.UUID
    batch_id: uuid.UUID
    batch_index: int
    file_name: str
    mime: str
    size: int
    has_thumbnail: bool
    description: str | None
    is_shared: bool
    created_at: datetime
    created_by_name: str | None = Field(description="Null for a customer.")
    can_delete: bool
