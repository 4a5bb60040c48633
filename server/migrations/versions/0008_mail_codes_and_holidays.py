"""Create the mail outbox, one-time codes and holidays."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("refusal_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("outbox_messages_pkey")),
    )
    op.create_index(
        op.f("outbox_messages_next_attempt_at_index"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "purpose IN ('email_verification', 'password_reset')",
            name=op.f("email_codes_purpose_check"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("email_codes_user_id_fkey")),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("email_codes_pkey")),
    )
    op.create_table(
        "holidays",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("end_date >= date", name=op.f("holidays_date_order_check")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("holidays_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("holidays_pkey")),
        sa.UniqueConstraint("company_id", "date", name=op.f("holidays_company_id_date_key")),
    )
    op.create_index(
        op.f("memberships_invite_email_company_id_index"),
        "memberships",
        ["invite_email", "company_id"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )

    op.execute("GRANT INSERT ON outbox_messages TO liwan_app")
    isolate_table("holidays")
    audit_table("holidays", "holiday", label_column="name")
