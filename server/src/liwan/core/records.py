"""Reads and writes of single records, scoped to the context's company."""

import uuid
from typing import Any, TypeVar

from psycopg.errors import ForeignKeyViolation
from pydantic.alias_generators import to_camel
from sqlalchemy import Select, exists, or_, select
from sqlalchemy.exc import IntegrityError

from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, NotFoundError
from liwan.core.models import Base, CompanyRecord, Versioned, get_entity_name, list_models
from liwan.core.paging import fetch_rows
from liwan.core.schemas import Update

Model = TypeVar("Model", bound=CompanyRecord)


async def find_record(
    context: CompanyContext, model: type[Model], record_id: uuid.UUID, *, for_update: bool = False
) -> Model | None:
    statement = select(model).where(model.company_id == context.company.id, model.id == record_id)
    if for_update:
        # FOR NO KEY UPDATE, which does not block inserts of rows that reference the record.
        statement = statement.with_for_update(key_share=True)
    return await context.session.scalar(statement.execution_options(populate_existing=for_update))


async def get_record(
    context: CompanyContext, model: type[Model], record_id: uuid.UUID, *, for_update: bool = False
) -> Model:
    """Return the record that a path names, or raise `not_found`."""
    record = await find_record(context, model, record_id, for_update=for_update)
    if record is None:
        raise NotFoundError(get_entity_name(model), record_id)
    return record


async def get_referenced_record(
    context: CompanyContext,
    model: type[Model],
    record_id: uuid.UUID,
    field: str,
    *,
    for_update: bool = False,
) -> Model:
    """Return the record that the body's `field` names, or raise a field error."""
    record = await find_record(context, model, record_id, for_update=for_update)
    if record is None:
        raise InvalidFieldError(field, "not_found", f"{field}={record_id} does not exist")
    return record


async def fetch_record_row(
    context: CompanyContext,
    model: type[CompanyRecord],
    record_id: uuid.UUID,
    statement: Select[*tuple[Any, ...]],
) -> dict[str, Any]:
    """Return the row of a list `statement` for one record, or raise `not_found`."""
    statement = statement.where(model.company_id == context.company.id, model.id == record_id)
    rows = await fetch_rows(context.session, statement)
    if not rows:
        raise NotFoundError(get_entity_name(model), record_id)
    return rows[0]


async def has_rows(context: CompanyContext, *conditions: Any) -> bool:
    """Return whether any of `conditions`, each on one company table, matches a row."""
    return bool(await context.session.scalar(select(or_(*map(exists().where, conditions)))))


async def is_referenced(context: CompanyContext, record: CompanyRecord) -> bool:
    """Return whether a foreign key of any table points at `record`."""
    conditions = (
        (table.c.company_id == record.company_id) & (key.parent == record.id)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.column is record.__table__.c.id
    )
    return await has_rows(context, *conditions)


async def insert_record(context: CompanyContext, record: Model) -> Model:
    record.company_id = context.company.id
    context.session.add(record)
    await context.session.flush()
    return record


def check_version(record: Versioned, version: int | None) -> None:
    if version is not None and version != record.version:
        raise ApiError(
            "stale_version",
            f"version={version} differs from the current version={record.version}",
            params={"version": record.version},
        )


def get_changed_values(record: Base, body: Update) -> dict[str, Any]:
    """Return the fields of `body` whose values differ from those of `record`."""
    changes = body.get_changes()
    return {name: value for name, value in changes.items() if value != getattr(record, name)}


def apply_changes(record: Base, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        if value is None and not record.__table__.columns[name].nullable:
            raise InvalidFieldError(to_camel(name), "required", f"{name} must not be null")
        setattr(record, name, value)


async def update_record(
    context: CompanyContext, model: type[Model], record_id: uuid.UUID, body: Update
) -> Model:
    """Apply a PATCH `body` whose fields are all columns of `model`."""
    record = await get_record(context, model, record_id, for_update=True)
    if isinstance(record, Versioned):
        check_version(record, body.version)
    apply_changes(record, body.get_changes())
    await context.session.flush()
    return record


async def delete_record(context: CompanyContext, record: CompanyRecord) -> None:
    """Delete `record`, or raise `record_in_use` with the entity that references it."""
    description = f"{get_entity_name(type(record))} {record.id}"
    await context.session.delete(record)
    try:
        await context.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        table_name = error.orig.diag.table_name
        used_by = next(get_entity_name(m) for m in list_models() if m.__tablename__ == table_name)
        raise ApiError(
            "record_in_use", f"{description} is used by a {used_by}", params={"usedBy": used_by}
        ) from error
