"""Lock a renamed party's contracts and cheques in the order that every other writer uses."""

from alembic import op

revision = "0025"
down_revision = "0024"

# Contracts by number, then cheques by id. The contracts of the party's cheques are included,
# because clearing a deposit cheque locks the lease's renewal after the cheque.
# A BEFORE trigger, so that it precedes the AFTER triggers that rewrite the rows' search text.
CREATE_LOCK_TRIGGER = """
CREATE FUNCTION lock_party_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM contracts
    WHERE company_id = NEW.company_id AND id = ANY (ARRAY(
        SELECT contract_id FROM contract_parties
        WHERE company_id = NEW.company_id AND party_id = NEW.id
        UNION
        SELECT contract_id FROM cheques WHERE company_id = NEW.company_id AND party_id = NEW.id
    ))
    ORDER BY number FOR NO KEY UPDATE;

    PERFORM FROM cheques WHERE company_id = NEW.company_id AND party_id = NEW.id
    ORDER BY id FOR NO KEY UPDATE;
    RETURN NEW;
END $$;

CREATE TRIGGER lock_party_records BEFORE UPDATE OF name ON parties
    FOR EACH ROW EXECUTE FUNCTION lock_party_records();
"""


def upgrade() -> None:
    op.execute(CREATE_LOCK_TRIGGER)
