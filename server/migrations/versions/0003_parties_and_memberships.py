"""Create parties, memberships and permissions."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "parties",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("id_number", sa.Text(), nullable=True),
        sa.Column(
            "sort_key",
            sa.Text(collation="C"),
            sa.Computed("build_sort_key(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_text(coalesce(name, '') || ' ' || coalesce(translate(phone, ' ()-', ''), '') || ' ' || coalesce(id_number, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("kind IN ('person', 'company')", name=op.f("parties_kind_check")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("parties_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("parties_pkey")),
    )
    op.create_index(
        op.f("parties_company_id_sort_key_id_index"),
        "parties",
        ["company_id", "sort_key", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )

    op.create_table(
        "memberships",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_supervisor", sa.Boolean(), nullable=False),
        sa.Column("is_technician", sa.Boolean(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(role = 'customer') = (party_id IS NOT NULL)",
            name=op.f("memberships_customer_party_check"),
        ),
        sa.CheckConstraint(
            "role IN ('owner', 'admin', 'member', 'customer')", name=op.f("memberships_role_check")
        ),
        sa.CheckConstraint(
            "status IN ('invited', 'active', 'removed')", name=op.f("memberships_status_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("memberships_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("memberships_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("memberships_user_id_fkey")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("memberships_pkey")),
        sa.UniqueConstraint(
            "user_id", "company_id", name=op.f("memberships_user_id_company_id_key")
        ),
    )
    op.create_index(
        op.f("memberships_company_id_party_id_index"),
        "memberships",
        ["company_id", "party_id"],
        unique=False,
    )

    op.create_table(
        "permissions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("screen", sa.Text(), nullable=False),
        sa.Column("can_view", sa.Boolean(), nullable=False),
        sa.Column("can_create", sa.Boolean(), nullable=False),
        sa.Column("can_edit", sa.Boolean(), nullable=False),
        sa.Column("can_delete", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "screen IN ('contracts', 'properties', 'parties', 'payments', 'cheques', 'accounting', 'cases', 'requests', 'visits', 'audit')",
            name=op.f("permissions_screen_check"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "membership_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("permissions_company_id_membership_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("permissions_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("permissions_pkey")),
        sa.UniqueConstraint(
            "company_id",
            "membership_id",
            "screen",
            name=op.f("permissions_company_id_membership_id_screen_key"),
        ),
    )

    for table_name in ("parties", "memberships", "permissions"):
        isolate_table(table_name)
    audit_table("parties", "party", label_column="name")
    # The log can never be edited, and deleting an account must erase its email.
    audit_table("memberships", "membership", ignored_columns=["invite_email"])
    audit_table("permissions", "permission", label_column="screen", parent_column="membership_id")
