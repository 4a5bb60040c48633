"""Turns the stored diff of an event into typed changes, with labels in place of ids."""

import json
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any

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
# A diff holds amounts as JSON numbers, which must not pass through float.
DIFF_DECODER = json.JSONDecoder(parse_float=Decimal)


@dataclass(frozen=True)
class AuditedField:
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


def format_value(value: Any, value_type: ValueType) -> str | None:
    if value is None:
        return None
    match value_type:
        case "amount":
            return format_amount(Decimal(value))
        case "boolean":
            return json.dumps(value)
        case "list":
            return ",".join(map(str, value))
        case _:
            return str(value)


def parse_changes(entity: str, diff_json: str) -> list[AuditChange]:
    diff = DIFF_DECODER.decode(diff_json)
    return [
        AuditChange(
            field.name,
            field.value_type,
            format_value(values.get("old"), field.value_type),
            format_value(values.get("new"), field.value_type),
        )
        for field in get_audited_fields()[entity]
        if (values := diff.get(field.column_name))
    ]


async def describe_events(context: CompanyContext, events: list[dict[str, Any]]) -> None:
    """Set `changes`, `parent_entity`, `parent_label` and the final `label` on each event row."""
    for event in events:
        event["changes"] = parse_changes(event["entity"], event["diff_json"])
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
