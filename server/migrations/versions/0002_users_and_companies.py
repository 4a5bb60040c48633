"""Create users, companies, the audit log and the technical tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0002"
down_revision = "0001"

PROTECT_AUDIT_EVENTS = """
REVOKE INSERT, UPDATE, DELETE ON audit_events FROM liwan_app;
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
ALTER TABLE audit_events ENABLE ALWAYS TRIGGER refuse_change;
"""

ISOLATE_IDEMPOTENCY_KEYS = """
GRANT SELECT, INSERT, UPDATE ON idempotency_keys TO liwan_app;
ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
CREATE POLICY user_isolation ON idempotency_keys TO liwan_app
    USING (user_id = (SELECT nullif(current_setting('liwan.user_id', true), '')::uuid));
"""

GRANT_SHARED_TABLES = """
GRANT SELECT (id, email, display_name, locale, email_verified_at, created_at) ON users TO liwan_app;
GRANT SELECT, INSERT, UPDATE ON rate_limit_windows TO liwan_app;
"""


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("locale IN ('ar', 'en')", name=op.f("users_locale_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )

    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("user_sessions_user_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("user_sessions_pkey")),
    )
    op.create_index(op.f("user_sessions_user_id_index"), "user_sessions", ["user_id"], unique=False)

    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("weekend_days", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("default_locale", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "country IN ('KW', 'AE', 'SA', 'QA', 'BH', 'OM')", name=op.f("companies_country_check")
        ),
        sa.CheckConstraint(
            "currency IN ('KWD', 'AED', 'SAR', 'QAR', 'BHD', 'OMR')",
            name=op.f("companies_currency_check"),
        ),
        sa.CheckConstraint(
            "default_locale IN ('ar', 'en')", name=op.f("companies_default_locale_check")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("companies_created_by_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("companies_pkey")),
    )

    op.create_table(
        "audit_events",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("diff", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "at", "sequence_number", name=op.f("audit_events_pkey")
        ),
    )
    op.create_index(
        "audit_events_entity_id_index",
        "audit_events",
        ["company_id", "entity_id", "at"],
        unique=False,
    )
    op.create_index(
        "audit_events_entity_index",
        "audit_events",
        ["company_id", "entity", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "audit_events_parent_id_index",
        "audit_events",
        ["company_id", "parent_id", "at"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "audit_events_user_id_index",
        "audit_events",
        ["company_id", "user_id", "at", "sequence_number"],
        unique=False,
    )

    op.create_table(
        "idempotency_keys",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("idempotency_keys_pkey")),
    )
    op.create_index(
        op.f("idempotency_keys_created_at_index"), "idempotency_keys", ["created_at"], unique=False
    )

    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("rate_limit_windows_pkey")),
    )

    op.create_table(
        "counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("counters_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "name", name=op.f("counters_pkey")),
    )

    op.create_table(
        "jobs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "error", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("media_type", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('queued', 'running', 'succeeded', 'failed')", name=op.f("jobs_status_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("jobs_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("jobs_user_id_fkey")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("jobs_pkey")),
    )
    op.create_index(
        op.f("jobs_created_at_index"),
        "jobs",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('queued', 'running')"),
    )

    op.create_table(
        "daily_task_runs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("last_run_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("daily_task_runs_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "task_name", name=op.f("daily_task_runs_pkey")),
    )

    isolate_table("companies", "id")
    for table_name in ("audit_events", "counters", "jobs", "daily_task_runs"):
        isolate_table(table_name)
    audit_table("companies", "company", label_column="name_en", ignored_columns=["created_by"])
    op.execute(PROTECT_AUDIT_EVENTS)
    op.execute(ISOLATE_IDEMPOTENCY_KEYS)
    op.execute(GRANT_SHARED_TABLES)
