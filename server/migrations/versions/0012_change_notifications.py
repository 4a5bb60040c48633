"""Notify the API processes of each audit event when its transaction commits."""

from alembic import op

revision = "0012"
down_revision = "0011"

# After 50 rows of one entity, a transaction's notifications leave out the ids. They are then
# equal, and PostgreSQL sends equal notifications once.
CREATE_NOTIFY_CHANGE = """
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    counter_name text := 'liwan.change_count_' || NEW.entity;
    change_count integer := coalesce(nullif(current_setting(counter_name, true), ''), '0');
    has_ids boolean := change_count < 50;
    membership_id uuid := CASE NEW.entity
        WHEN 'membership' THEN NEW.entity_id
        WHEN 'permission' THEN NEW.parent_id
        WHEN 'visit' THEN (NEW.diff #>> '{technician_id,old}')::uuid
    END;
    affected_user_id uuid;
    parent_entity text;
BEGIN
    IF has_ids THEN
        counter_name := set_config(counter_name, (change_count + 1)::text, true);
    END IF;
    IF membership_id IS NOT NULL THEN
        SELECT user_id INTO affected_user_id FROM memberships
        WHERE company_id = NEW.company_id AND id = membership_id;
    END IF;
    IF NEW.entity = 'membership' THEN
        affected_user_id := coalesce(affected_user_id, (NEW.diff #>> '{user_id,old}')::uuid);
    ELSIF NEW.entity = 'attachment' THEN
        SELECT entity INTO parent_entity FROM audit_events
        WHERE company_id = NEW.company_id AND entity_id = NEW.parent_id LIMIT 1;
    END IF;

    PERFORM pg_notify('liwan_changes', json_build_object(
        'company_id', NEW.company_id,
        'entity', NEW.entity,
        'entity_id', CASE WHEN has_ids THEN NEW.entity_id END,
        'parent_id', CASE WHEN has_ids THEN NEW.parent_id END,
        'parent_entity', parent_entity,
        'is_shared', NEW.diff @? '$.is_shared.* ? (@ == true)',
        'affected_user_id', affected_user_id
    )::text);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT ON audit_events
    FOR EACH ROW EXECUTE FUNCTION notify_change();
"""


def upgrade() -> None:
    op.execute(CREATE_NOTIFY_CHANGE)
