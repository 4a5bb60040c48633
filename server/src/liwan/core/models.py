"""Base classes and constraint builders for all tables."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, ClassVar, Literal, get_args

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Numeric,
    PrimaryKeyConstraint,
    ScalarSelect,
    Text,
    UniqueConstraint,
    Uuid,
    and_,
    bindparam,
    func,
    select,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column

from liwan.core.permissions import Screen

AMOUNT_TYPE = Numeric(15, 3)
# The company of a statement that is built once, at import.
COMPANY_ID = bindparam("company_id", type_=Uuid)


@dataclass(frozen=True)
class Entity:
    """Describes an audited table to the API.

    `name` is the singular `entity` of its audit events, and `screen` the permission that shows
    them. With `screen=None`, only owners and admins see them.
    """

    name: str
    screen: Screen | None


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ck": "%(table_name)s_%(constraint_name)s_check",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        Literal: Text,
        Decimal: AMOUNT_TYPE,
        datetime: DateTime(timezone=True),
    }

    # None marks a technical or derived table, which has no audit trigger.
    audited_entity: ClassVar[Entity | None] = None


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Record(Base):
    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(
        primary_key=True, default=uuid.uuid4, server_default=func.gen_random_uuid(), sort_order=-2
    )
    created_at: Mapped[datetime] = mapped_column(
        default=get_current_time, server_default=func.now(), sort_order=1
    )


class CompanyRecord(Record):
    """A row of one company. The primary key is (company_id, id)."""

    __abstract__ = True

    company_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("companies.id"), primary_key=True, sort_order=-3
    )


class Versioned:
    """Adds `version`, which the ORM increments on each update of the row."""

    version: Mapped[int] = mapped_column(server_default=text("1"), sort_order=1)

    @declared_attr.directive
    def __mapper_args__(cls) -> dict[str, Any]:  # noqa: N805
        return {"version_id_col": cls.version}


def build_reference(
    column_name: str, table_name: str, *, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Build a foreign key that accepts only a row of the same company."""
    return ForeignKeyConstraint(
        ["company_id", column_name],
        [f"{table_name}.company_id", f"{table_name}.id"],
        ondelete=ondelete,
    )


def build_reference_index(column_name: str) -> Index:
    """Index the rows whose optional reference `column_name` is set."""
    condition = text(f"{column_name} IS NOT NULL")
    return Index(None, "company_id", column_name, postgresql_where=condition)


def build_choice_check(column_name: str, literal_type: object) -> CheckConstraint:
    """Restrict a text column to the values of a `Literal` type."""
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def build_search_column(*column_names: str) -> Mapped[str]:
    """Build a generated column with the normalized text of `column_names`."""
    joined_text = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    return mapped_column(
        Text(collation="C"), Computed(f"normalize_text({joined_text})", persisted=True)
    )


def build_search_index(table_name: str) -> Index:
    """Declare the n-gram index that the migration step `index_search_text` creates."""
    return Index(
        f"{table_name}_search_index",
        text("hash_ngrams(company_id, search_text, 1)"),
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )


def build_sort_column(column_name: str) -> Mapped[str]:
    """Build a generated column that orders `column_name` naturally (2 before 10)."""
    return mapped_column(
        Text(collation="C"), Computed(f"build_sort_key({column_name})", persisted=True)
    )


def join_on(
    model: type[CompanyRecord], source: type[CompanyRecord], reference: Any
) -> ColumnElement[bool]:
    """Build the join condition for `reference`, a column of `source` that points at `model`."""
    return and_(model.company_id == source.company_id, model.id == reference)


def select_label(column: Any, reference: Any) -> ScalarSelect[Any]:
    """Select `column` of the row that `reference` points at, such as a tenant's name.

    Unlike a join, it adds no plans to compare and runs only for the rows of the page.
    """
    model = column.class_
    condition = join_on(model, reference.class_, reference)
    return select(column).where(condition).correlate_except(model).scalar_subquery()


def list_models() -> list[type[Base]]:
    return [mapper.class_ for mapper in Base.registry.mappers]


def list_audited_entities() -> list[Entity]:
    return [model.audited_entity for model in list_models() if model.audited_entity]


def get_entity_name(model: type[Base]) -> str:
    return model.audited_entity.name if model.audited_entity else model.__tablename__


def find_constraint_column(table_name: str | None, constraint_name: str | None) -> str:
    """Return the input column to report for a violated constraint.

    It is `info["column"]` where the constraint sets it, else the constraint's last column.
    """
    table = Base.metadata.tables[table_name or ""]
    for constraint in table.constraints | table.indexes:
        if constraint.name == constraint_name and "column" in constraint.info:
            return str(constraint.info["column"])
    key_types = ForeignKeyConstraint | UniqueConstraint | PrimaryKeyConstraint
    keys = [*(key for key in table.constraints if isinstance(key, key_types)), *table.indexes]
    return next((list(key.columns)[-1].name for key in keys if key.name == constraint_name), "id")
