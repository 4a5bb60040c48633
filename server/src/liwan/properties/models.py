import uuid
from typing import Literal

from sqlalchemy import FetchedValue, ForeignKeyConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_column,
    build_search_index,
    build_sort_column,
)
from liwan.core.summaries import SummaryRow

UnitType = Literal["flat", "villa", "office", "shop", "warehouse", "other"]


class Building(Versioned, CompanyRecord):
    __tablename__ = "buildings"
    __table_args__ = (
        UniqueConstraint("company_id", "search_text", info={"column": "name"}),
        Index(None, "company_id", "sort_key", "id"),
        build_search_index("buildings"),
    )
    audited_entity = Entity("building", screen="properties")

    name: Mapped[str]
    address: Mapped[str | None]
    sort_key: Mapped[str] = build_sort_column("name")
    search_text: Mapped[str] = build_search_column("name")


class Floor(Versioned, CompanyRecord):
    __tablename__ = "floors"
    __table_args__ = (
        build_reference("building_id", "buildings"),
        UniqueConstraint("company_id", "building_id", "search_text", info={"column": "label"}),
        UniqueConstraint("company_id", "building_id", "id"),
    )
    audited_entity = Entity("floor", screen="properties")

    building_id: Mapped[uuid.UUID]
    label: Mapped[str]
    # The storey, which orders the floors: 0 is the ground floor, and basements are negative.
    level: Mapped[int]
    search_text: Mapped[str] = build_search_column("label")


class Unit(Versioned, CompanyRecord):
    """A unit stays in its building. Its status and tenant are derived in `liwan.occupancy`."""

    __tablename__ = "units"
    __table_args__ = (
        build_reference("building_id", "buildings"),
        ForeignKeyConstraint(
            ["company_id", "building_id", "floor_id"],
            ["floors.company_id", "floors.building_id", "floors.id"],
        ),
        build_choice_check("type", UnitType),
        Index(
            "units_code_key",
            "company_id",
            "building_id",
            text("normalize_text(code)"),
            unique=True,
            info={"column": "code"},
        ),
        Index(None, "company_id", "sort_key", "id", postgresql_include=["search_text"]),
        Index(None, "company_id", "building_id", "sort_key", "id"),
        Index(None, "company_id", "floor_id"),
        build_search_index("units"),
    )
    audited_entity = Entity("unit", screen="properties")

    building_id: Mapped[uuid.UUID]
    floor_id: Mapped[uuid.UUID]
    code: Mapped[str]
    type: Mapped[UnitType]
    # Triggers write both columns from the building, the floor and the code, so that one index
    # holds the order of the tree: building name, top floor first, then code.
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), FetchedValue(), deferred=True)
    search_text: Mapped[str] = mapped_column(Text(collation="C"), FetchedValue(), deferred=True)


class UnitTotal(SummaryRow):
    __tablename__ = "unit_totals"

    unit_count: Mapped[int]
