"""Turns the stored diff of an event into typed changes, with labels in place of ids."""

import json
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import CheckConstraint, Column, Table
from sqlalchemy import types as sql_types

from liwan.audit.labels import fetch_labels
from liwan.audit.schemas import ValueType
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


def parse_changes(entity: str, diff_json: str) -> list[dict[str, Any]]:
    # The diff holds amounts as JSON numbers, which must not pass through float.
    diff = json.loads(diff_json, parse_float=Decimal)
    return [
        {
            "field": field.name,
            "value_type": field.value_type,
            "old_value": format_value(values.get("old"), field.value_type),
            "new_value": format_value(values.get("new"), field.value_type),
        }
        for field in get_audited_fields()[entity]
        if (values := diff.get(field.column_name))
    ]


async def add_changes(context: CompanyContext, events: list[dict[str, Any]]) -> None:
    """Set `changes` and `parent_label` on each event row, and a `label` that is not stored."""
    for event in events:
        event["changes"] = parse_changes(event["entity"], event["diff_json"])
    references = [c for event in events for c in event["changes"] if c["value_type"] == "reference"]
    ids = [
        *(change[side] for change in references for side in ("old_value", "new_value")),
        *(event["parent_id"] for event in events),
        *(event["entity_id"] for event in events if event["entity"] == "membership"),
    ]
    labels = await fetch_labels(context, {str(record_id) for record_id in ids if record_id})

    for change in references:
        change["old_value"] = labels.get(change["old_value"])
        change["new_value"] = labels.get(change["new_value"])
    for event in events:
        event["parent_label"] = labels.get(str(event["parent_id"]))
        if event["entity"] == "membership":
            event["label"] = labels[str(event["entity_id"])]
        elif event["entity"] == "contract_party":
            [party_change] = event["changes"]
            event["label"] = party_change["new_value"] or party_change["old_value"]
