"""Index a record's events in their full order, so that its last label needs no sort."""

from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.drop_index("audit_events_entity_id_index")
    op.create_index(
        "audit_events_entity_id_index",
        "audit_events",
        ["company_id", "entity_id", "at", "sequence_number"],
    )
