"""Copy the search text of a receipt's contract, and of a request's unit or building."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table

revision = "0026"
down_revision = "0025"

# The writer of a receipt holds the lock of its contract, so the copy cannot miss a rename.
CREATE_RECEIPT_TRIGGERS = """
CREATE FUNCTION set_receipt_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text := coalesce((
        SELECT search_text FROM contracts WHERE company_id = NEW.company_id AND id = NEW.contract_id
    ), '');
    RETURN NEW;
END $$;

CREATE FUNCTION refresh_receipt_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE receipts SET search_text = NEW.search_text
    WHERE company_id = NEW.company_id AND contract_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER set_receipt_search_text BEFORE INSERT OR UPDATE OF contract_id ON receipts
    FOR EACH ROW EXECUTE FUNCTION set_receipt_search_text();
CREATE TRIGGER refresh_receipt_search_text AFTER UPDATE OF search_text ON contracts
    FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
    EXECUTE FUNCTION refresh_receipt_search_text();
"""

# A new request takes the locks of its foreign keys before it reads the text, and a rename holds
# FOR UPDATE. So the later of the two waits for the other, and sees its result. A building's
# rename has that lock already, because its search text is a unique key.
CREATE_REQUEST_TRIGGERS = """
CREATE FUNCTION set_request_location_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM buildings WHERE company_id = NEW.company_id AND id = NEW.building_id FOR KEY SHARE;
    PERFORM FROM units WHERE company_id = NEW.company_id AND id = NEW.unit_id FOR KEY SHARE;
    NEW.location_text := coalesce(
        (SELECT search_text FROM units WHERE company_id = NEW.company_id AND id = NEW.unit_id),
        (
            SELECT search_text FROM buildings
            WHERE company_id = NEW.company_id AND id = NEW.building_id
        ),
        ''
    );
    RETURN NEW;
END $$;

CREATE FUNCTION lock_renamed_unit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM units WHERE company_id = OLD.company_id AND id = OLD.id FOR UPDATE;
    RETURN NEW;
END $$;

CREATE FUNCTION refresh_request_location_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'units' THEN
        UPDATE requests SET location_text = NEW.search_text
        WHERE company_id = NEW.company_id AND unit_id = NEW.id;
    ELSE
        UPDATE requests SET location_text = NEW.search_text
        WHERE company_id = NEW.company_id AND building_id = NEW.id AND unit_id IS NULL;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER set_request_location_text
    BEFORE INSERT OR UPDATE OF building_id, unit_id ON requests
    FOR EACH ROW EXECUTE FUNCTION set_request_location_text();
CREATE TRIGGER lock_renamed_unit BEFORE UPDATE OF code ON units
    FOR EACH ROW WHEN (OLD.code <> NEW.code) EXECUTE FUNCTION lock_renamed_unit();
CREATE TRIGGER refresh_request_location_text AFTER UPDATE ON units
    FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
    EXECUTE FUNCTION refresh_request_location_text();
CREATE TRIGGER refresh_request_location_text AFTER UPDATE ON buildings
    FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
    EXECUTE FUNCTION refresh_request_location_text();
"""

COPY_CONTRACT_TEXT = """
UPDATE receipts SET search_text = contracts.search_text FROM contracts
WHERE (contracts.company_id, contracts.id) = (receipts.company_id, receipts.contract_id)
"""
COPY_LOCATION_TEXT = """
UPDATE requests r SET location_text = coalesce(
    (SELECT search_text FROM units WHERE company_id = r.company_id AND id = r.unit_id),
    (SELECT search_text FROM buildings WHERE company_id = r.company_id AND id = r.building_id)
)
"""


def add_text_column(table_name: str, column_name: str, backfill: str) -> None:
    op.add_column(table_name, sa.Column(column_name, sa.Text(collation="C")))
    op.execute(f"ALTER TABLE {table_name} DISABLE TRIGGER write_audit_event")
    op.execute(backfill)
    op.execute(f"ALTER TABLE {table_name} ENABLE TRIGGER write_audit_event")
    op.alter_column(table_name, column_name, nullable=False)


def upgrade() -> None:
    op.drop_index("receipts_company_id_number_index")
    op.drop_index("receipts_company_id_date_number_index")
    add_text_column("receipts", "search_text", COPY_CONTRACT_TEXT)
    op.create_index(
        "receipts_company_id_number_index",
        "receipts",
        ["company_id", "number"],
        unique=True,
        postgresql_include=["search_text"],
    )
    op.create_index(
        "receipts_company_id_date_number_index",
        "receipts",
        ["company_id", "date", "number"],
        postgresql_include=["search_text"],
    )
    op.execute(CREATE_RECEIPT_TRIGGERS)

    add_text_column("requests", "location_text", COPY_LOCATION_TEXT)
    audit_table(
        "requests",
        "request",
        label_column="number",
        ignored_columns=["created_by", "started_at", "completed_at", "location_text"],
    )
    op.execute(CREATE_REQUEST_TRIGGERS)
