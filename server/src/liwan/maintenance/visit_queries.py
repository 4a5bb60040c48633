"""Reads of visits."""

import uuid
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, select

from liwan.companies.staff import select_member_name
from liwan.core.context import CompanyContext
from liwan.core.models import select_label
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import find_matches
from liwan.maintenance.calendar import build_holiday_condition
from liwan.maintenance.models import BOOKED_VISIT_STATUSES, ServiceRequest, Visit
from liwan.maintenance.schemas import VisitQuery
from liwan.maintenance.targets import (
    build_location_search_condition,
    filter_by_location,
    list_location_columns,
)
from liwan.maintenance.visibility import build_request_condition, build_visit_condition
from liwan.parties.models import Party
from liwan.properties.floors import select_floor_label
from liwan.properties.models import Building, Unit

# Two visits of one technician conflict when they start less than this apart.
VISIT_DURATION = timedelta(hours=1)

IS_BOOKED = Visit.status.in_(BOOKED_VISIT_STATUSES)

SELECT_SUMMARIES = select(
    Visit.id,
    Visit.start,
    Visit.status,
    Visit.request_id,
    select_member_name(Visit.technician_id).label("technician_name"),
    *list_location_columns(Visit),
)
SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Visit.technician_id,
    Visit.party_id,
    Visit.notes,
    Visit.customer_notes,
    Visit.cancellation_reason,
    Visit.previous_start,
    Visit.created_at,
    Visit.confirmed_at,
    Visit.rescheduled_at,
    Visit.closed_at,
    Visit.version,
    select_label(ServiceRequest.number, Visit.request_id).label("request_number"),
    select_label(Party.name, Visit.party_id).label("party_name"),
    select_label(Building.address, Visit.building_id).label("building_address"),
    select_floor_label(Visit.unit_id),
)
SELECT_CONFLICTS = select(Visit.id, Visit.start, Visit.technician_id, *list_location_columns(Visit))


def select_request_column(context: CompanyContext, column: Any) -> ColumnElement[Any]:
    """Select `column` of the visit's request, or null if the member may not read the request."""
    value = select_label(column, Visit.request_id).where(build_request_condition(context))
    return value.label(f"request_{column.key}")


def redact_for_customer(visit: dict[str, Any]) -> dict[str, Any]:
    """Clear the staff's fields, and the link to a request that is not the customer's own."""
    names = ["technician_id", "notes"]
    if visit["request_description"] is None:
        names += ["request_id", "request_number"]
    return visit | dict.fromkeys(names)


async def list_visits(context: CompanyContext, query: VisitQuery) -> RowPage:
    """List the visits, earliest first."""
    statement = SELECT_SUMMARIES.add_columns(
        select_request_column(context, ServiceRequest.description)
    ).where(build_visit_condition(context))
    statement = filter_by_location(statement, Visit, query)
    if query.search:
        units, buildings = await find_matches(context, [Unit, Building], query.search)
        statement = statement.where(build_location_search_condition(Visit, units, buildings))
    if query.status:
        statement = statement.where(Visit.status == query.status)
    if query.is_booked is not None:
        statement = statement.where(IS_BOOKED if query.is_booked else ~IS_BOOKED)
    if query.is_on_holiday is not None:
        is_on_holiday = build_holiday_condition(context)
        statement = statement.where(is_on_holiday if query.is_on_holiday else ~is_on_holiday)
    if query.date_from:
        statement = statement.where(Visit.start >= context.company.get_day_start(query.date_from))
    if query.date_to:
        end_time = context.company.get_day_start(query.date_to + timedelta(days=1))
        statement = statement.where(Visit.start < end_time)
    if query.request_id:
        statement = statement.where(Visit.request_id == query.request_id)
    if query.technician_id:
        statement = statement.where(Visit.technician_id == query.technician_id)
    page = await fetch_page(context.session, statement, query, order_by=[Visit.start, Visit.id])
    if context.is_customer:
        return RowPage(list(map(redact_for_customer, page.items)), page.next_cursor)
    return page


async def get_visit(context: CompanyContext, visit_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_DETAIL.add_columns(
        select_request_column(context, ServiceRequest.description),
        select_request_column(context, ServiceRequest.type),
    ).where(build_visit_condition(context))
    visit = await fetch_record_row(context, Visit, visit_id, statement)
    return redact_for_customer(visit) if context.is_customer else visit


async def list_conflicts(context: CompanyContext, start: datetime) -> list[dict[str, Any]]:
    """List the booked visits whose technicians are busy during a visit at `start`."""
    statement = SELECT_CONFLICTS.where(
        build_visit_condition(context),
        IS_BOOKED,
        Visit.technician_id.is_not(None),
        Visit.start > start - VISIT_DURATION,
        Visit.start < start + VISIT_DURATION,
    )
    return await fetch_rows(context.session, statement.order_by(Visit.start, Visit.id))
