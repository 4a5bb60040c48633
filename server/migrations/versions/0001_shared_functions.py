"""Create the application role, and the text and audit functions that tables share."""

from alembic import op

revision = "0001"
down_revision = None

# Roles belong to the cluster, so another database may have created this one, even concurrently.
CREATE_APPLICATION_ROLE = """
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'liwan_app') THEN
        BEGIN
            CREATE ROLE liwan_app NOLOGIN;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN
            NULL;
        END;
    END IF;
    IF NOT pg_has_role('liwan_app', 'USAGE') THEN
        GRANT liwan_app TO CURRENT_USER;
    END IF;
END $$
"""

# NFKD splits the hamza and madda from alef. The pattern then drops them with the other combining
# marks, tatweel and direction marks.
CREATE_NORMALIZE_TEXT = r"""
CREATE FUNCTION normalize_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
    translate(
        lower(regexp_replace(
            normalize(value, NFKD),
            '[\u0300-\u036f\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed'
            '\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]',
            '', 'g'
        )),
        'ٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
        'اهييك01234567890123456789'
    ),
    '\s+', ' ', 'g'
))
"""

# Pads each number to 8 digits, so that text order is natural order.
CREATE_BUILD_SORT_KEY = r"""
CREATE FUNCTION build_sort_key(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN left(regexp_replace(
    regexp_replace(normalize_text(value), '([0-9]+)', '0000000\1', 'g'),
    '0*([0-9]{8,})', '\1', 'g'
), 120)
"""

# Arguments: entity, label column, parent column, then the columns to ignore.
CREATE_WRITE_AUDIT_EVENT = """
CREATE FUNCTION write_audit_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    old_row jsonb := to_jsonb(OLD);
    new_row jsonb := to_jsonb(NEW);
    current_row jsonb := coalesce(new_row, old_row);
    ignored_columns text[] := TG_ARGV[3:]
        || '{id,company_id,created_at,version,sort_key,search_text}'::text[];
    changes jsonb;
BEGIN
    SELECT jsonb_object_agg(name, jsonb_strip_nulls(
        jsonb_build_object('old', old_row -> name, 'new', new_row -> name)
    ))
    INTO changes
    FROM jsonb_object_keys(current_row - ignored_columns) AS name
    WHERE coalesce(old_row -> name, 'null') <> coalesce(new_row -> name, 'null');

    IF changes IS NULL AND TG_OP = 'UPDATE' THEN
        RETURN NULL;
    END IF;

    INSERT INTO audit_events (
        company_id, entity, entity_id, label, parent_id, action, user_id, source, diff
    ) VALUES (
        coalesce(current_row ->> 'company_id', current_row ->> 'id')::uuid,
        TG_ARGV[0],
        (current_row ->> 'id')::uuid,
        left(current_row ->> TG_ARGV[1], 200),
        (current_row ->> TG_ARGV[2])::uuid,
        CASE TG_OP WHEN 'INSERT' THEN 'create' ELSE lower(TG_OP) END,
        nullif(current_setting('liwan.user_id', true), '')::uuid,
        coalesce(nullif(current_setting('liwan.source', true), ''), 'system'),
        coalesce(changes, '{}')
    );
    RETURN NULL;
END $$
"""

CREATE_REFUSE_CHANGE = """
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege USING MESSAGE = TG_OP || ' is not allowed on ' || TG_TABLE_NAME;
END $$
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute(CREATE_APPLICATION_ROLE)
    op.execute(CREATE_NORMALIZE_TEXT)
    op.execute(CREATE_BUILD_SORT_KEY)
    op.execute(CREATE_WRITE_AUDIT_EVENT)
    op.execute(CREATE_REFUSE_CHANGE)
