"""The notifications that the trigger `notify_change` sends for audit events."""

import uuid

from pydantic import BaseModel, ConfigDict

CHANNEL_NAME = "liwan_changes"
# A change of these concerns the member in every company's socket.
ACCESS_ENTITIES = ("membership", "permission")


class Change(BaseModel):
    model_config = ConfigDict(frozen=True)

    company_id: uuid.UUID
    entity: str
    # Both are None once a transaction has changed many rows of the entity.
    entity_id: uuid.UUID | None = None
    parent_id: uuid.UUID | None = None
    # Set for an attachment.
    parent_entity: str | None = None
    # Whether a comment or attachment is or was shared with the customer.
    is_shared: bool = False
    # The user of a changed membership, or the technician whom a visit was taken from.
    affected_user_id: uuid.UUID | None = None
