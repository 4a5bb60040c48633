"""Turns the stored diff of an event into typed changes, with labels in place of ids."""

import json
from collections.abc import Callable
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple

from pydantic.alias_generators import to_camel
from sqlalchemy import CheckConstraint, Column, Table
from sqlalchemy import types as sql_types

from liwan.audit.labels import Reference, fetch_references, format_label
from liwan.audit.schemas import AuditChange, ValueType
from liwan.core.context import CompanyContext
from liwan.core.models import AMOUNT_TYPE, Base, list_models
from liwan.core.money import format_amount

VALUE_TYPE_BY_SQL_TYPE: dict[type, ValueType] = {
    sql_types.Uuid: "reference",
    sql_types.DateTime: "datetime",
    sql_types.Date: "date",
    sql_types.Boolean: "boolean",
    sql_types.Integer: "number",
    sql_types.Numeric: "number",
    sql_types.ARRAY: "list",
}
# Numbers stay text, so amounts do not pass through float.
DIFF_DECODER = json.JSONDecoder(parse_float=str, parse_int=str)
# The decoded value of any other type is its text already.
FORMATTER_BY_VALUE_TYPE: dict[ValueType, Callable[[Any], str]] = {
    "amount": lambda text: format_amount(Decimal(text)),
    "boolean": json.dumps,
    "list": ",".join,
}


class AuditedField(NamedTuple):
    column_name: str
    name: str
    value_type: ValueType


@cache
def get_audited_fields() -> dict[str, list[AuditedField]]:
    """Return the fields of each entity, in the order of its columns."""
    tables = {
        m.audited_entity.name: Base.metadata.tables[m.__tablename__]
        for m in list_models()
        if m.audited_entity
    }
    return {
        entity: [
            AuditedField(column.name, to_camel(column.name), get_value_type(table, column))
            for column in table.columns
        ]
        for entity, table in tables.items()
    }


def get_value_type(table: Table, column: Column[Any]) -> ValueType:
    if column.type is AMOUNT_TYPE:
        return "amount"
    checks = (str(c.sqltext) for c in table.constraints if isinstance(c, CheckConstraint))
    if any(check.startswith(f"{column.name} IN ('") for check in checks):
        return "enum"
    for sql_type, value_type in VALUE_TYPE_BY_SQL_TYPE.items():
        if isinstance(column.type, sql_type):
            return value_type
    return "text"


def parse_changes(entity: str, diff: dict[str, dict[str, Any]]) -> list[AuditChange]:
    changes: list[AuditChange] = []
    for column_name, name, value_type in get_audited_fields()[entity]:
        if values := diff.get(column_name):
            old, new = values.get("old"), values.get("new")
            if format_value := FORMATTER_BY_VALUE_TYPE.get(value_type):
                old = None if old is None else format_value(old)
                new = None if new is None else format_value(new)
            changes.append(AuditChange(name, value_type, old, new))
    return changes


async def describe_events(context: CompanyContext, events: list[dict[str, Any]]) -> None:
    """Set `changes`, `parent_entity`, `parent_label` and the final `label` on each event row."""
    diffs = DIFF_DECODER.decode(f"[{','.join(event['diff_json'] for event in events)}]")
    for event, diff in zip(events, diffs, strict=True):
        event["changes"] = parse_changes(event["entity"], diff)
    reference_changes = [
        change
        for event in events
        for change in event["changes"]
        if change.value_type == "reference"
    ]
    ids = {
        *(change.old_value for change in reference_changes),
        *(change.new_value for change in reference_changes),
        *(event["parent_id"] for event in events),
        *(str(event["entity_id"]) for event in events if event["entity"] == "membership"),
    }
    references = {None: Reference(None, None)} | await fetch_references(context, ids - {None})

    for change in reference_changes:
        change.old_value = references[change.old_value].label
        change.new_value = references[change.new_value].label
    for event in events:
        event["parent_entity"], event["parent_label"] = references[event["parent_id"]]
        if event["entity"] == "membership":
            event["label"] = references[str(event["entity_id"])].label
        elif event["entity"] == "contract_party":
            [party_change] = event["changes"]
            event["label"] = party_change.new_value or party_change.old_value
        else:
            event["label"] = format_label(event["entity"], event["label"])
