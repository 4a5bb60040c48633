"""Create cases, their hearings and their timeline events."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "cases",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("contract_id", sa.Uuid(), nullable=True),
        sa.Column("cheque_id", sa.Uuid(), nullable=True),
        sa.Column("court_number", sa.Text(), nullable=True),
        sa.Column("claim_amount", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "normalize_text(coalesce(title, '') || ' ' || coalesce(court_number, ''))",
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
            "status IN ('open', 'in_progress', 'closed')", name=op.f("cases_status_check")
        ),
        sa.CheckConstraint("claim_amount > 0", name=op.f("cases_claim_amount_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "assignee_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("cases_company_id_assignee_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "cheque_id"],
            ["cheques.company_id", "cheques.id"],
            name=op.f("cases_company_id_cheque_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("cases_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("cases_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("cases_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("cases_pkey")),
    )
    op.create_index(
        op.f("cases_company_id_assignee_id_created_at_id_index"),
        "cases",
        ["company_id", "assignee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("cases_company_id_cheque_id_index"), "cases", ["company_id", "cheque_id"], unique=False
    )
    op.create_index(
        op.f("cases_company_id_contract_id_index"),
        "cases",
        ["company_id", "contract_id"],
        unique=False,
    )
    op.create_index(
        op.f("cases_company_id_created_at_id_index"),
        "cases",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_index(
        op.f("cases_company_id_party_id_index"), "cases", ["company_id", "party_id"], unique=False
    )
    op.create_index(
        op.f("cases_company_id_status_created_at_id_index"),
        "cases",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "cases_not_closed_index",
        "cases",
        ["company_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.create_table(
        "case_events",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('open', 'in_progress', 'closed')", name=op.f("case_events_status_check")
        ),
        sa.CheckConstraint(
            "status IS NOT NULL OR note IS NOT NULL", name=op.f("case_events_content_check")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "case_id"],
            ["cases.company_id", "cases.id"],
            name=op.f("case_events_company_id_case_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("case_events_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("case_events_user_id_fkey")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("case_events_pkey")),
    )
    op.create_index(
        op.f("case_events_company_id_case_id_created_at_id_index"),
        "case_events",
        ["company_id", "case_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "hearings",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("date_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("court", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "case_id"],
            ["cases.company_id", "cases.id"],
            name=op.f("hearings_company_id_case_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("hearings_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("hearings_pkey")),
    )
    op.create_index(
        op.f("hearings_company_id_case_id_date_time_id_index"),
        "hearings",
        ["company_id", "case_id", "date_time", "id"],
        unique=False,
    )
    op.create_index(
        op.f("hearings_company_id_date_time_id_index"),
        "hearings",
        ["company_id", "date_time", "id"],
        unique=False,
        postgresql_include=["case_id"],
    )

    for table_name in ("cases", "case_events", "hearings"):
        isolate_table(table_name)
    audit_table("cases", "case", label_column="title")
    audit_table("case_events", "case_event", parent_column="case_id", ignored_columns=["user_id"])
    audit_table("hearings", "hearing", label_column="court", parent_column="case_id")
