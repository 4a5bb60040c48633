"""Decides which changes a member may learn of."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache

from sqlalchemy import Select, select

from liwan.contracts.models import Contract, ContractParty
from liwan.core.context import CompanyContext
from liwan.core.models import join_on, list_audited_entities
from liwan.core.permissions import Screen
from liwan.live.changes import Change
from liwan.maintenance.models import ServiceRequest, Visit
from liwan.maintenance.visibility import (
    build_request_condition,
    build_visit_condition,
    is_restricted_technician,
)

# Every member reads the company's name, weekend days and holidays.
PUBLIC_ENTITIES = ("company", "holiday")

IdSelector = Callable[[CompanyContext, set[uuid.UUID]], Select[uuid.UUID]]


@dataclass(frozen=True)
class RecordCheck:
    """The change is visible if `select_ids` returns `record_id`."""

    select_ids: IdSelector
    record_id: uuid.UUID


def select_own_requests(context: CompanyContext, ids: set[uuid.UUID]) -> Select[uuid.UUID]:
    condition = build_request_condition(context)
    return select(ServiceRequest.id).where(condition, ServiceRequest.id.in_(ids))


def select_own_visits(context: CompanyContext, ids: set[uuid.UUID]) -> Select[uuid.UUID]:
    return select(Visit.id).where(build_visit_condition(context), Visit.id.in_(ids))


def select_own_leases(context: CompanyContext, ids: set[uuid.UUID]) -> Select[uuid.UUID]:
    """Select ended leases too, so that the tenant learns of a termination."""
    return (
        select(Contract.id)
        .join(ContractParty, join_on(Contract, ContractParty, ContractParty.contract_id))
        .where(
            Contract.company_id == context.company.id,
            Contract.id.in_(ids),
            Contract.unit_id.is_not(None),
            Contract.status != "draft",
            ContractParty.party_id == context.get_member().party_id,
            ContractParty.sort_index == 0,
        )
    )


@cache
def get_screens_by_entity() -> dict[str, Screen | None]:
    return {entity.name: entity.screen for entity in list_audited_entities()}


def require_record(select_ids: IdSelector, record_id: uuid.UUID | None) -> RecordCheck | bool:
    return RecordCheck(select_ids, record_id) if record_id else False


def classify_for_customer(change: Change) -> RecordCheck | bool:
    match change.entity:
        case "request":
            return require_record(select_own_requests, change.entity_id)
        case "request_comment" | "attachment" if change.is_shared:
            return require_record(select_own_requests, change.parent_id)
        case "visit":
            return require_record(select_own_visits, change.entity_id)
        case "contract":
            return require_record(select_own_leases, change.entity_id)
        case "charge" | "receipt":
            return require_record(select_own_leases, change.parent_id)
        case _:
            return False


def classify_for_staff(context: CompanyContext, change: Change) -> RecordCheck | bool:
    if change.entity == "visit" and is_restricted_technician(context):
        return require_record(select_own_visits, change.entity_id)
    entity = change.parent_entity or change.entity
    screen = get_screens_by_entity().get(entity)
    if context.has_permission(screen) if screen else context.is_owner_or_admin:
        return True
    if entity == "request":
        request_id = change.parent_id if change.parent_entity else change.entity_id
        return require_record(select_own_requests, request_id)
    return False


def classify_change(context: CompanyContext, change: Change) -> RecordCheck | bool:
    """Return whether `change` is visible, or the check that decides it. This runs no query."""
    if change.affected_user_id == context.user_id or change.entity in PUBLIC_ENTITIES:
        return True
    if context.is_customer:
        return classify_for_customer(change)
    return classify_for_staff(context, change)


async def filter_visible_changes(context: CompanyContext, changes: list[Change]) -> list[Change]:
    results = {change: classify_change(context, change) for change in changes}
    checks = {result for result in results.values() if isinstance(result, RecordCheck)}
    passed_checks: set[RecordCheck] = set()
    for select_ids in {check.select_ids for check in checks}:
        ids = {check.record_id for check in checks if check.select_ids is select_ids}
        visible_ids = await context.session.scalars(select_ids(context, ids))
        passed_checks |= {RecordCheck(select_ids, record_id) for record_id in visible_ids}
    return [c for c, result in results.items() if result is True or result in passed_checks]
