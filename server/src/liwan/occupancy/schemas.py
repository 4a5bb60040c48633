import uuid
from datetime import date
from typing import Literal

from pydantic import Field

from liwan.core.paging import PageQuery, SearchQuery
from liwan.core.schemas import Schema, SearchText
from liwan.properties.models import UnitType
from liwan.properties.schemas import FloorResponse

UnitStatus = Literal["vacant", "rented", "renewing"]


class UnitCounts(Schema):
    """The three status counts add up to `unit_count`."""

    unit_count: int
    vacant_unit_count: int
    rented_unit_count: int
    renewing_unit_count: int


class BuildingQuery(SearchQuery):
    unit_status: UnitStatus | None = Field(
        default=None, description="Only buildings that have a unit with this status."
    )


class BuildingResponse(UnitCounts):
    id: uuid.UUID
    name: str
    address: str | None
    version: int


class UnitFilter(Schema):
    search: SearchText | None = None
    building_id: uuid.UUID | None = None
    floor_id: uuid.UUID | None = None
    status: UnitStatus | None = None
    type: UnitType | None = None


class UnitQuery(UnitFilter, PageQuery):
    pass


class UnitResponse(Schema):
    id: uuid.UUID
    code: str
    type: UnitType
    status: UnitStatus
    floor_id: uuid.UUID
    floor_label: str
    building_id: uuid.UUID
    building_name: str
    contract_id: uuid.UUID | None
    contract_end_date: date | None
    tenant_party_id: uuid.UUID | None
    tenant_name: str | None
    next_lease_start_date: date | None = Field(description="Set only while the unit is vacant.")
    version: int


class GridQuery(PageQuery):
    building_id: uuid.UUID


class GridUnit(Schema):
    id: uuid.UUID
    code: str
    status: UnitStatus


class GridFloor(FloorResponse):
    units: list[GridUnit]
