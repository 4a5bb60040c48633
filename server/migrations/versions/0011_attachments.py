"""Create the attachments."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("parent_type", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.LargeBinary(), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "contract_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'contract' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "unit_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'unit' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "building_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'building' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "party_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'party' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "cheque_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'cheque' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "journal_entry_id",
            sa.Uuid(),
            sa.Computed(
                "CASE WHEN parent_type = 'journal_entry' THEN parent_id END", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "case_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'case' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "request_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN parent_type = 'request' THEN parent_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "parent_type IN ('contract', 'unit', 'building', 'party', 'cheque', 'journal_entry', 'case', 'request')",
            name=op.f("attachments_parent_type_check"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("attachments_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "case_id"],
            ["cases.company_id", "cases.id"],
            name=op.f("attachments_company_id_case_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "cheque_id"],
            ["cheques.company_id", "cheques.id"],
            name=op.f("attachments_company_id_cheque_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("attachments_company_id_contract_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "journal_entry_id"],
            ["journal_entries.company_id", "journal_entries.id"],
            name=op.f("attachments_company_id_journal_entry_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("attachments_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "request_id"],
            ["requests.company_id", "requests.id"],
            name=op.f("attachments_company_id_request_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "unit_id"],
            ["units.company_id", "units.id"],
            name=op.f("attachments_company_id_unit_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("attachments_company_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("attachments_created_by_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("attachments_pkey")),
    )
    op.create_index(
        op.f("attachments_company_id_batch_id_batch_index_index"),
        "attachments",
        ["company_id", "batch_id", "batch_index"],
        unique=True,
    )
    op.create_index(
        op.f("attachments_company_id_building_id_index"),
        "attachments",
        ["company_id", "building_id"],
        unique=False,
        postgresql_where=sa.text("building_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_case_id_index"),
        "attachments",
        ["company_id", "case_id"],
        unique=False,
        postgresql_where=sa.text("case_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_cheque_id_index"),
        "attachments",
        ["company_id", "cheque_id"],
        unique=False,
        postgresql_where=sa.text("cheque_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_contract_id_index"),
        "attachments",
        ["company_id", "contract_id"],
        unique=False,
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_journal_entry_id_index"),
        "attachments",
        ["company_id", "journal_entry_id"],
        unique=False,
        postgresql_where=sa.text("journal_entry_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_parent_id_created_at_id_index"),
        "attachments",
        ["company_id", "parent_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("attachments_company_id_party_id_index"),
        "attachments",
        ["company_id", "party_id"],
        unique=False,
        postgresql_where=sa.text("party_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_request_id_index"),
        "attachments",
        ["company_id", "request_id"],
        unique=False,
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("attachments_company_id_unit_id_index"),
        "attachments",
        ["company_id", "unit_id"],
        unique=False,
        postgresql_where=sa.text("unit_id IS NOT NULL"),
    )
    isolate_table("attachments")
    audit_table(
        "attachments",
        "attachment",
        label_column="file_name",
        parent_column="parent_id",
        ignored_columns=[
            *("parent_id", "batch_id", "batch_index", "mime", "size", "sha256", "has_thumbnail"),
            *("created_by", "contract_id", "unit_id", "building_id", "party_id", "cheque_id"),
            *("journal_entry_id", "case_id", "request_id"),
        ],
    )
