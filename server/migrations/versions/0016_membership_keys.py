"""Store the sort key and search text of memberships, and index the accounts of payments."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"

CREATE_MEMBERSHIP_KEY_TRIGGERS = """
CREATE FUNCTION set_membership_keys() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    user_name text;
    user_email text;
BEGIN
    SELECT display_name, email INTO user_name, user_email FROM users WHERE id = NEW.user_id;
    NEW.sort_key := build_sort_key(coalesce(user_name, NEW.invite_email, ''));
    NEW.search_text := left(
        normalize_text(concat_ws(' ', user_name, coalesce(user_email, NEW.invite_email))), 460
    );
    RETURN NEW;
END $$;

CREATE TRIGGER set_membership_keys BEFORE INSERT OR UPDATE OF user_id, invite_email ON memberships
    FOR EACH ROW EXECUTE FUNCTION set_membership_keys();

CREATE FUNCTION refresh_membership_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships SET user_id = user_id WHERE user_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER refresh_membership_keys AFTER UPDATE OF display_name, email ON users
    FOR EACH ROW EXECUTE FUNCTION refresh_membership_keys();
"""


def upgrade() -> None:
    for column_name in ("sort_key", "search_text"):
        column = sa.Column(column_name, sa.Text(collation="C"), server_default="", nullable=False)
        op.add_column("memberships", column)
    op.execute(CREATE_MEMBERSHIP_KEY_TRIGGERS)
    op.execute("UPDATE memberships SET user_id = user_id")
    op.create_index(
        "memberships_company_id_sort_key_id_index", "memberships", ["company_id", "sort_key", "id"]
    )
    for column_name in ("bank_account_id", "account_id"):
        op.create_index(
            f"receipts_company_id_{column_name}_index",
            "receipts",
            ["company_id", column_name],
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )
