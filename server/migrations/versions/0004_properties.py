"""Create buildings, floors and units."""

import sqlalchemy as sa
from alembic import op

from liwan.core.migration_steps import audit_table, isolate_table

revision = "0004"
down_revision = "0003"

# chr(1) sorts before every character of a name, so the units of one floor stay together.
CREATE_UNIT_KEY_TRIGGERS = """
CREATE FUNCTION set_unit_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT
        concat_ws(
            chr(1), b.sort_key, left(b.id::text, 4), to_char(500 - f.level, 'FM000'),
            left(f.id::text, 4), build_sort_key(NEW.code)
        ),
        b.search_text || ' ' || normalize_text(NEW.code)
    INTO STRICT NEW.sort_key, NEW.search_text
    FROM floors f
    JOIN buildings b ON b.company_id = f.company_id AND b.id = f.building_id
    WHERE f.company_id = NEW.company_id AND f.id = NEW.floor_id;
    RETURN NEW;
END $$;

CREATE TRIGGER set_unit_keys BEFORE INSERT OR UPDATE OF code, floor_id ON units
    FOR EACH ROW EXECUTE FUNCTION set_unit_keys();

CREATE FUNCTION refresh_unit_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'buildings' THEN
        UPDATE units SET code = code WHERE company_id = NEW.company_id AND building_id = NEW.id;
    ELSE
        UPDATE units SET code = code WHERE company_id = NEW.company_id AND floor_id = NEW.id;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER refresh_unit_keys AFTER UPDATE OF name ON buildings
    FOR EACH ROW EXECUTE FUNCTION refresh_unit_keys();
CREATE TRIGGER refresh_unit_keys AFTER UPDATE OF level ON floors
    FOR EACH ROW EXECUTE FUNCTION refresh_unit_keys();
"""


def upgrade() -> None:
    op.create_table(
        "buildings",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column(
            "sort_key",
            sa.Text(collation="C"),
            sa.Computed("build_sort_key(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed("normalize_text(coalesce(name, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("buildings_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("buildings_pkey")),
        sa.UniqueConstraint(
            "company_id", "search_text", name=op.f("buildings_company_id_search_text_key")
        ),
    )
    op.create_index(
        op.f("buildings_company_id_sort_key_id_index"),
        "buildings",
        ["company_id", "sort_key", "id"],
        unique=False,
    )

    op.create_table(
        "floors",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed("normalize_text(coalesce(label, ''))", persisted=True),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("floors_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("floors_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("floors_pkey")),
        sa.UniqueConstraint(
            "company_id", "building_id", "id", name=op.f("floors_company_id_building_id_id_key")
        ),
        sa.UniqueConstraint(
            "company_id",
            "building_id",
            "search_text",
            name=op.f("floors_company_id_building_id_search_text_key"),
        ),
    )

    op.create_table(
        "units",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("floor_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "type IN ('flat', 'villa', 'office', 'shop', 'warehouse', 'other')",
            name=op.f("units_type_check"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id", "floor_id"],
            ["floors.company_id", "floors.building_id", "floors.id"],
            name=op.f("units_company_id_building_id_floor_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("units_company_id_building_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("units_company_id_fkey")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("units_pkey")),
    )
    op.create_index(
        "units_code_key",
        "units",
        ["company_id", "building_id", sa.literal_column("normalize_text(code)")],
        unique=True,
    )
    op.create_index(
        op.f("units_company_id_building_id_sort_key_id_index"),
        "units",
        ["company_id", "building_id", "sort_key", "id"],
        unique=False,
    )
    op.create_index(
        op.f("units_company_id_floor_id_index"), "units", ["company_id", "floor_id"], unique=False
    )
    op.create_index(
        op.f("units_company_id_sort_key_id_index"),
        "units",
        ["company_id", "sort_key", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )

    for table_name in ("buildings", "floors", "units"):
        isolate_table(table_name)
    audit_table("buildings", "building", label_column="name")
    audit_table("floors", "floor", label_column="label", parent_column="building_id")
    audit_table("units", "unit", label_column="code")
    op.execute(CREATE_UNIT_KEY_TRIGGERS)
