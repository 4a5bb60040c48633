import uuid
from typing import Annotated

from pydantic import Field

from liwan.core.paging import SearchQuery
from liwan.core.schemas import Identifier, Input, Name, OptionalName, Schema, Update
from liwan.properties.models import UnitType

MIN_FLOOR_LEVEL = -20
MAX_FLOOR_LEVEL = 400
MAX_BATCH_FLOOR_COUNT = 100
MAX_BATCH_UNITS_PER_FLOOR = 50

FloorLevel = Annotated[int, Field(ge=MIN_FLOOR_LEVEL, le=MAX_FLOOR_LEVEL)]


class FloorBatchInput(Input):
    """Floors with their units. Floor 3 gets the codes 301, 302, ...; level 0 gets G01, G02, ..."""

    floor_count: int = Field(ge=1, le=MAX_BATCH_FLOOR_COUNT)
    units_per_floor: int = Field(ge=0, le=MAX_BATCH_UNITS_PER_FLOOR)
    first_level: int = Field(default=1, ge=0, le=MAX_FLOOR_LEVEL - MAX_BATCH_FLOOR_COUNT)
    unit_type: UnitType = "flat"


class BuildingInput(Input):
    name: Name
    address: OptionalName = None
    floor_batch: FloorBatchInput | None = None


class BuildingUpdate(Update):
    name: Name | None = None
    address: OptionalName = None


class FloorInput(Input):
    building_id: uuid.UUID
    label: Identifier
    level: FloorLevel | None = None


class FloorUpdate(Update):
    label: Identifier | None = None
    level: FloorLevel | None = None


class FloorQuery(SearchQuery):
    building_id: uuid.UUID | None = None


class FloorResponse(Schema):
    id: uuid.UUID
    building_id: uuid.UUID
    label: str
    level: int
    unit_count: int
    version: int


class UnitInput(Input):
    floor_id: uuid.UUID
    code: Identifier
    type: UnitType


class UnitUpdate(Update):
    floor_id: uuid.UUID | None = None
    code: Identifier | None = None
    type: UnitType | None = None
