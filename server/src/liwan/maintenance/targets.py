"""The units and buildings that a request or a visit can be for."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    cast,
    literal_column,
    null,
    or_,
    select,
    union_all,
)

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.models import select_label
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import get_referenced_record
from liwan.core.search_index import Matches, find_matches
from liwan.maintenance.models import ServiceRequest, TargetType, Visit
from liwan.maintenance.schemas import LocationQuery, TargetQuery
from liwan.occupancy.status import IS_CURRENT
from liwan.properties.models import Building, Unit

SELECT_BUILDINGS = select(
    literal_column("'building'", Text).label("target_type"),
    Building.id,
    Building.sort_key,
    Building.name.label("building_name"),
    cast(null(), Text).label("unit_code"),
    cast(null(), Text).label("unit_type"),
)
SELECT_UNITS = select(
    literal_column("'unit'", Text),
    Unit.id,
    Unit.sort_key,
    select_label(Building.name, Unit.building_id),
    Unit.code,
    Unit.type,
)


@dataclass(frozen=True)
class Target:
    building_id: uuid.UUID
    unit_id: uuid.UUID | None


def list_location_columns(model: type[ServiceRequest | Visit]) -> list[Any]:
    return [
        model.building_id,
        model.unit_id,
        select_label(Building.name, model.building_id).label("building_name"),
        select_label(Unit.code, model.unit_id).label("unit_code"),
    ]


def filter_by_location(
    statement: Select[*tuple[Any, ...]], model: type[ServiceRequest | Visit], query: LocationQuery
) -> Select[*tuple[Any, ...]]:
    if query.unit_id:
        statement = statement.where(model.unit_id == query.unit_id)
    if query.building_id:
        statement = statement.where(model.building_id == query.building_id)
    return statement


def build_location_search_condition(
    model: type[ServiceRequest | Visit], units: Matches, buildings: Matches
) -> ColumnElement[bool]:
    """Match the records of `units`, and those for the whole of one of `buildings`."""
    return or_(
        units.build_condition(model.unit_id),
        model.unit_id.is_(None) & buildings.build_condition(model.building_id),
    )


def select_current_leases(context: CompanyContext, *columns: Any) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .where(
            Contract.company_id == context.company.id,
            Contract.unit_id.is_not(None),
            IS_CURRENT,
        )
        .params(today=context.today)
    )


async def list_targets(context: CompanyContext, query: TargetQuery) -> RowPage:
    """List each building followed by its units. A customer gets only the ones that they rent."""
    if not context.is_customer and not context.has_permission("visits", "create"):
        context.check_permission("requests", "create")
    buildings = SELECT_BUILDINGS.where(Building.company_id == context.company.id)
    units = SELECT_UNITS.where(Unit.company_id == context.company.id)
    if query.search:
        building_matches, unit_matches = await find_matches(context, [Building, Unit], query.search)
        buildings = buildings.where(building_matches.build_condition())
        units = units.where(unit_matches.build_condition())
    if context.is_customer:
        leases = select_current_leases(context, Contract.unit_id).where(
            Contract.tenant_party_id == context.get_member().party_id
        )
        units = units.where(Unit.id.in_(leases))
        buildings = buildings.where(Building.id.in_(leases.with_only_columns(Contract.building_id)))
    if query.target_id:
        buildings = buildings.where(Building.id == query.target_id)
        units = units.where(Unit.id == query.target_id)
    # A unit's sort key starts with its building's. Sorted branches are merged from their indexes.
    targets = union_all(
        buildings.order_by(Building.sort_key, Building.id), units.order_by(Unit.sort_key, Unit.id)
    ).subquery("targets")
    order_by = [targets.c.sort_key, targets.c.id]
    return await fetch_page(context.session, select(targets), query, order_by=order_by)


async def is_current_tenant(
    context: CompanyContext, party_id: uuid.UUID | None, target: Target
) -> bool:
    leases = select_current_leases(context, Contract.id).where(
        Contract.tenant_party_id == party_id, Contract.building_id == target.building_id
    )
    if target.unit_id:
        leases = leases.where(Contract.unit_id == target.unit_id)
    return bool(await context.session.scalar(select(leases.exists())))


async def resolve_target(
    context: CompanyContext, target_type: TargetType, target_id: uuid.UUID, field: str
) -> Target:
    """Return the target that the body's `field` names, if the member may choose it."""
    if target_type == "unit":
        unit = await get_referenced_record(context, Unit, target_id, field)
        target = Target(unit.building_id, unit.id)
    else:
        building = await get_referenced_record(context, Building, target_id, field)
        target = Target(building.id, None)
    if context.is_customer and not await is_current_tenant(
        context, context.get_member().party_id, target
    ):
        # The same answer as for an unknown id, which does not confirm that the record exists.
        raise InvalidFieldError(field, "not_found", f"{field}={target_id} does not exist")
    return target


async def resolve_party_id(
    context: CompanyContext, target: Target, *, share_with_tenant: bool
) -> uuid.UUID | None:
    """Return the tenant whose customer accounts see a new record for `target`."""
    if context.is_customer:
        return context.get_member().party_id
    if not share_with_tenant or target.unit_id is None:
        return None
    leases = select_current_leases(context, Contract.tenant_party_id)
    party_id: uuid.UUID | None = await context.session.scalar(
        leases.where(Contract.unit_id == target.unit_id)
    )
    return party_id
