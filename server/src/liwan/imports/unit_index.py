"""Finds units by building name and code, and plans the missing buildings, floors and units."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.imports import fields
from liwan.imports.rows import Row
from liwan.imports.schemas import CreatedEntity
from liwan.imports.text import fold_text
from liwan.properties.floors import parse_floor_level
from liwan.properties.models import Building, Floor, Unit, UnitType
from liwan.properties.schemas import MAX_FLOOR_LEVEL

DEFAULT_UNIT_TYPE: UnitType = "flat"


@dataclass(frozen=True)
class IndexedUnit:
    id: uuid.UUID
    floor_label: str
    type: UnitType
    # The row that creates it. None for a stored unit.
    row_number: int | None


def is_same_floor(label: str, other_label: str) -> bool:
    """Match "3" with "Floor 3", and "G" with "الأرضي"."""
    level = parse_floor_level(label)
    has_same_level = level is not None and level == parse_floor_level(other_label)
    return has_same_level or fold_text(label) == fold_text(other_label)


class UnitIndex:
    def __init__(self, context: CompanyContext) -> None:
        self.context = context
        self.building_ids: dict[str, uuid.UUID] = {}
        self.floor_ids: dict[tuple[uuid.UUID, str], uuid.UUID] = {}
        self.top_levels: dict[uuid.UUID, int] = {}
        self.units: dict[tuple[uuid.UUID | None, str], IndexedUnit] = {}
        self.new_buildings: list[dict[str, Any]] = []
        self.new_floors: list[dict[str, Any]] = []
        self.new_units: list[dict[str, Any]] = []

    async def load(self) -> None:
        async def select_rows(*columns: Any) -> Any:
            statement = select(*columns).filter_by(company_id=self.context.company.id)
            return await self.context.session.execute(statement)

        for building in await select_rows(Building.id, Building.name):
            self.building_ids[fold_text(building.name)] = building.id
        floor_labels = {}
        for floor in await select_rows(Floor.id, Floor.building_id, Floor.label, Floor.level):
            self.index_floor(floor.id, floor.building_id, floor.label, floor.level)
            floor_labels[floor.id] = floor.label
        for unit in await select_rows(
            Unit.id, Unit.building_id, Unit.floor_id, Unit.code, Unit.type
        ):
            indexed_unit = IndexedUnit(unit.id, floor_labels[unit.floor_id], unit.type, None)
            self.units[unit.building_id, fold_text(unit.code)] = indexed_unit

    def find_unit(self, building_name: str, code: str) -> IndexedUnit | None:
        return self.units.get((self.building_ids.get(fold_text(building_name)), fold_text(code)))

    def resolve_unit(self, row: Row) -> IndexedUnit | None:
        """Return the unit that `row` names, planning it if it is missing."""
        row.require(fields.BUILDING, fields.FLOOR, fields.UNIT)
        building_name = row.read_name(fields.BUILDING)
        floor_label = row.read_identifier(fields.FLOOR)
        code = row.read_identifier(fields.UNIT)
        unit_type = row.read_choice(fields.TYPE, fields.UNIT_TYPES)
        if building_name is None or floor_label is None or code is None:
            return None

        unit = self.find_unit(building_name, code)
        if unit is None:
            unit = IndexedUnit(
                uuid.uuid4(), floor_label, unit_type or DEFAULT_UNIT_TYPE, row.number
            )
            self.add_unit(unit, building_name, code)
        elif not is_same_floor(floor_label, unit.floor_label):
            row.add_error(fields.FLOOR, "differs_from_record", storedValue=unit.floor_label)
        elif unit_type not in (None, unit.type):
            label = fields.UNIT_TYPES.labels[unit.type].translate(self.context.locale)
            row.add_error(fields.TYPE, "differs_from_record", storedValue=label)
        return unit

    def add_unit(self, unit: IndexedUnit, building_name: str, code: str) -> None:
        building_id = self.resolve_building_id(building_name)
        self.units[building_id, fold_text(code)] = unit
        floor_id = self.resolve_floor_id(building_id, unit.floor_label)
        self.new_units.append(
            {
                "id": unit.id,
                "building_id": building_id,
                "floor_id": floor_id,
                "code": code,
                "type": unit.type,
            }
        )

    def resolve_building_id(self, name: str) -> uuid.UUID:
        key = fold_text(name)
        if key not in self.building_ids:
            self.building_ids[key] = uuid.uuid4()
            self.new_buildings.append({"id": self.building_ids[key], "name": name})
        return self.building_ids[key]

    def resolve_floor_id(self, building_id: uuid.UUID, label: str) -> uuid.UUID:
        key = (building_id, fold_text(label))
        if key not in self.floor_ids:
            level = parse_floor_level(label)
            if level is None:
                level = min(self.top_levels.get(building_id, 0) + 1, MAX_FLOOR_LEVEL)
            self.index_floor(uuid.uuid4(), building_id, label, level)
            self.new_floors.append(
                {
                    "id": self.floor_ids[key],
                    "building_id": building_id,
                    "label": label,
                    "level": level,
                }
            )
        return self.floor_ids[key]

    def index_floor(
        self, floor_id: uuid.UUID, building_id: uuid.UUID, label: str, level: int
    ) -> None:
        self.floor_ids[building_id, fold_text(label)] = floor_id
        self.top_levels[building_id] = max(level, self.top_levels.get(building_id, 0))

    def count_new_records(self) -> dict[CreatedEntity, int]:
        return {
            "building": len(self.new_buildings),
            "floor": len(self.new_floors),
            "unit": len(self.new_units),
        }

    async def write(self) -> None:
        await insert_rows(self.context, Building, self.new_buildings)
        await insert_rows(self.context, Floor, self.new_floors)
        await insert_rows(self.context, Unit, self.new_units)
