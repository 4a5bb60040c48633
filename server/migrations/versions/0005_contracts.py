"""Create contracts and their parties."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0005"
down_revision = "0004"

CREATE_SEARCH_TEXT_TRIGGERS = """
CREATE FUNCTION set_contract_search_text(target_company_id uuid, target_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE contracts c
    SET search_text = left(concat(
        'c-', lpad(c.number::text, greatest(4, length(c.number::text)), '0'), ' ',
        (
            SELECT string_agg(p.normalized_name, ' ')
            FROM contract_parties link,
            LATERAL (
                SELECT normalize_text(name) AS normalized_name FROM parties
                WHERE company_id = link.company_id AND id = link.party_id
            ) p
            WHERE link.company_id = c.company_id AND link.contract_id = c.id
        )
    ), 600)
    WHERE c.company_id = target_company_id AND c.id = target_id;
END $$;

CREATE FUNCTION refresh_contract_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'parties' THEN
        PERFORM set_contract_search_text(company_id, contract_id) FROM contract_parties
        WHERE company_id = NEW.company_id AND party_id = NEW.id;
    ELSIF TG_OP = 'DELETE' THEN
        PERFORM set_contract_search_text(OLD.company_id, OLD.contract_id);
    ELSE
        PERFORM set_contract_search_text(NEW.company_id, NEW.contract_id);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER refresh_contract_search_text AFTER INSERT OR DELETE ON contract_parties
    FOR EACH ROW EXECUTE FUNCTION refresh_contract_search_text();
CREATE TRIGGER refresh_contract_search_text AFTER UPDATE OF name ON parties
    FOR EACH ROW EXECUTE FUNCTION refresh_contract_search_text();
"""


def upgrade() -> None:
    op.create_table(
        "contracts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("building_id", sa.Uuid(), nullable=True),
        sa.Column("tenant_party_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("payment_interval_months", sa.Integer(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("deposit_amount", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("termination_date", sa.Date(), nullable=True),
        sa.Column("termination_reason", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(collation="C"), server_default="", nullable=False),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("unit_id"), "="),
            (
                sa.text(
                    "daterange(start_date, greatest(start_date, coalesce(termination_date, end_date + 1)))"
                ),
                "&&",
            ),
            where=sa.text("status <> 'draft' AND unit_id IS NOT NULL"),
            using="gist",
            name="contracts_overlap_exclusion",
        ),
        sa.CheckConstraint(
            "(status = 'terminated') = (termination_date IS NOT NULL)",
            name=op.f("contracts_termination_check"),
        ),
        sa.CheckConstraint(
            "status IN ('draft', 'active', 'expired', 'terminated')",
            name=op.f("contracts_status_check"),
        ),
        sa.CheckConstraint(
            "(unit_id IS NULL) = (building_id IS NULL)", name=op.f("contracts_building_check")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("contracts_amount_check")),
        sa.CheckConstraint("end_date > start_date", name=op.f("contracts_term_check")),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("contracts_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "tenant_party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("contracts_company_id_tenant_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "unit_id"],
            ["units.company_id", "units.id"],
            name=op.f("contracts_company_id_unit_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("contracts_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("contracts_pkey")),
    )
    op.create_index(
        "contracts_active_by_building_index",
        "contracts",
        ["company_id", "building_id", "end_date"],
        unique=False,
        postgresql_include=["start_date"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "contracts_active_by_end_date_index",
        "contracts",
        ["company_id", "end_date"],
        unique=False,
        postgresql_include=["start_date", "unit_id"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("contracts_company_id_building_id_index"),
        "contracts",
        ["company_id", "building_id"],
        unique=False,
    )
    op.create_index(
        op.f("contracts_company_id_number_index"),
        "contracts",
        ["company_id", "number"],
        unique=True,
        postgresql_include=["search_text"],
    )
    op.create_index(
        op.f("contracts_company_id_status_number_index"),
        "contracts",
        ["company_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("contracts_company_id_tenant_party_id_index"),
        "contracts",
        ["company_id", "tenant_party_id"],
        unique=False,
    )
    op.create_index(
        op.f("contracts_company_id_unit_id_end_date_index"),
        "contracts",
        ["company_id", "unit_id", "end_date"],
        unique=False,
    )

    op.create_table(
        "contract_parties",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("contract_id", sa.Uuid(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "contract_id"],
            ["contracts.company_id", "contracts.id"],
            name=op.f("contract_parties_company_id_contract_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "party_id"],
            ["parties.company_id", "parties.id"],
            name=op.f("contract_parties_company_id_party_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("contract_parties_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("contract_parties_pkey")),
        sa.UniqueConstraint(
            "company_id",
            "contract_id",
            "party_id",
            name=op.f("contract_parties_company_id_contract_id_party_id_key"),
        ),
    )
    op.create_index(
        op.f("contract_parties_company_id_party_id_index"),
        "contract_parties",
        ["company_id", "party_id"],
        unique=False,
    )

    isolate_table("contracts")
    isolate_table("contract_parties")
    audit_table("contracts", "contract", label_column="number", ignored_columns=["currency"])
    audit_table(
        "contract_parties",
        "contract_party",
        parent_column="contract_id",
        ignored_columns=["contract_id", "sort_index"],
    )
    op.execute(CREATE_SEARCH_TEXT_TRIGGERS)
