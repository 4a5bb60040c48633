"""Create requests, their comments and visits."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "requests",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_text(coalesce('r-' || lpad(number::text, greatest(4, length(number::text)), '0'), '') || ' ' || coalesce(description, ''))",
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
        sa.CheckConstraint(
            "(target_type = 'unit') = (unit_id IS NOT NULL)", name=op.f("requests_target_check")
        ),
        sa.CheckConstraint(
            "status IN ('open', 'in_progress', 'done')", name=op.f("requests_status_check")
        ),
        sa.CheckConstraint(
            "target_type IN ('unit', 'building')", name=op.f("requests_target_type_check")
        ),
        sa.CheckConstraint(
            "type IN ('maintenance', 'material', 'other')", name=op.f("requests_type_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "assignee_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("requests_company_id_assignee_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("requests_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("requests_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "unit_id"],
            ["units.company_id", "units.id"],
            name=op.f("requests_company_id_unit_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("requests_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("requests_created_by_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("requests_pkey")),
    )
    op.create_index(
        op.f("requests_company_id_assignee_id_number_index"),
        "requests",
        ["company_id", "assignee_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("requests_company_id_building_id_number_index"),
        "requests",
        ["company_id", "building_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("requests_company_id_number_index"), "requests", ["company_id", "number"], unique=True
    )
    op.create_index(
        op.f("requests_company_id_party_id_number_index"),
        "requests",
        ["company_id", "party_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("requests_company_id_status_number_index"),
        "requests",
        ["company_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("requests_company_id_unit_id_number_index"),
        "requests",
        ["company_id", "unit_id", "number"],
        unique=False,
    )
    op.create_table(
        "request_comments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "request_id"],
            ["requests.company_id", "requests.id"],
            name=op.f("request_comments_company_id_request_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("request_comments_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("request_comments_created_by_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("request_comments_pkey")),
    )
    op.create_index(
        op.f("request_comments_company_id_request_id_created_at_id_index"),
        "request_comments",
        ["company_id", "request_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("technician_id", sa.Uuid(), nullable=True),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("customer_notes", sa.Text(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rescheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('requested', 'confirmed', 'rescheduled', 'cancelled', 'done')",
            name=op.f("visits_status_check"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("visits_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("visits_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "request_id"],
            ["requests.company_id", "requests.id"],
            name=op.f("visits_company_id_request_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "technician_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("visits_company_id_technician_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "unit_id"],
            ["units.company_id", "units.id"],
            name=op.f("visits_company_id_unit_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("visits_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("visits_pkey")),
    )
    op.create_index(
        op.f("visits_company_id_building_id_start_index"),
        "visits",
        ["company_id", "building_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("visits_company_id_party_id_start_id_index"),
        "visits",
        ["company_id", "party_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("visits_company_id_request_id_index"),
        "visits",
        ["company_id", "request_id"],
        unique=False,
    )
    op.create_index(
        op.f("visits_company_id_start_id_index"),
        "visits",
        ["company_id", "start", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        op.f("visits_company_id_status_start_id_index"),
        "visits",
        ["company_id", "status", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("visits_company_id_technician_id_start_id_index"),
        "visits",
        ["company_id", "technician_id", "start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("visits_company_id_unit_id_start_index"),
        "visits",
        ["company_id", "unit_id", "start"],
        unique=False,
    )

    for table_name in ("requests", "request_comments", "visits"):
        isolate_table(table_name)
    audit_table(
        "requests",
        "request",
        label_column="number",
        ignored_columns=["created_by", "started_at", "completed_at"],
    )
    audit_table(
        "request_comments",
        "request_comment",
        parent_column="request_id",
        ignored_columns=["created_by"],
    )
    audit_table(
        "visits",
        "visit",
        parent_column="request_id",
        ignored_columns=["previous_start", "confirmed_at", "rescheduled_at", "closed_at"],
    )
