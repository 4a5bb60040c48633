"""Index the filters by party kind and request type, and the full order of a record's events."""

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
    op.create_index(
        "parties_company_id_kind_sort_key_id_index",
        "parties",
        ["company_id", "kind", "sort_key", "id"],
        postgresql_include=["search_text"],
    )
    op.create_index(
        "requests_company_id_type_number_index", "requests", ["company_id", "type", "number"]
    )
