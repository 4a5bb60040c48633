import uuid
from dataclasses import replace
from datetime import timedelta
from functools import cache
from typing import Any

from sqlalchemy import Text, Uuid, any_, bindparam, case, cast, exists, func, or_, select
from sqlalchemy.orm import aliased

from liwan.audit.changes import describe_events
from liwan.audit.models import AuditEvent
from liwan.audit.schemas import AuditQuery
from liwan.auth.models import User
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract, ContractParty
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    CALLER,
    Condition,
    ListDefinition,
    build_equality_filters,
    fetch_list_page,
)
from liwan.core.models import COMPANY_ID, list_audited_entities
from liwan.core.paging import PageQuery, RowPage
from liwan.core.records import get_record
from liwan.maintenance.models import Visit
from liwan.maintenance.visibility import (
    Scope,
    build_visit_scope_condition,
    get_visit_scope,
    is_restricted_technician,
)

CONTRACT_ID = bindparam("contract_id", type_=Uuid)
RECORD_ID = bindparam("record_id", type_=Uuid)

PARENT_EVENT = aliased(AuditEvent)
PARENT_ENTITY = (
    select(PARENT_EVENT.entity)
    .where(
        PARENT_EVENT.company_id == AuditEvent.company_id,
        PARENT_EVENT.entity_id == AuditEvent.parent_id,
    )
    .limit(1)
    .scalar_subquery()
)
# The entity whose screen shows the event. For an attachment, that is its parent.
GOVERNING_ENTITY = case((AuditEvent.entity == "attachment", PARENT_ENTITY), else_=AuditEvent.entity)
HAS_VISIBLE_ENTITY = GOVERNING_ENTITY.in_(bindparam("visible_entities", expanding=True))
CHEQUE_DIRECTION = (
    select(Cheque.direction)
    .where(Cheque.company_id == AuditEvent.company_id, Cheque.id == AuditEvent.entity_id)
    .scalar_subquery()
)

SELECT_EVENTS = select(
    AuditEvent.id,
    AuditEvent.entity,
    AuditEvent.entity_id,
    cast(AuditEvent.parent_id, Text).label("parent_id"),
    AuditEvent.label,
    case((AuditEvent.entity == "cheque", CHEQUE_DIRECTION)).label("variant"),
    AuditEvent.action,
    AuditEvent.at,
    AuditEvent.sequence_number,
    AuditEvent.source,
    AuditEvent.user_id,
    select(User.display_name).where(User.id == AuditEvent.user_id).label("user_name"),
    cast(AuditEvent.diff, Text).label("diff_json"),
)
EVENT_LIST = ListDefinition(
    AuditEvent,
    SELECT_EVENTS,
    order_by=[AuditEvent.at, AuditEvent.sequence_number],
    descending=True,
    filters={
        # As in CALLER, the subquery keeps a common value from being planned for each page.
        "entity": AuditEvent.entity == select(bindparam("entity", type_=Text)).scalar_subquery(),
        **build_equality_filters(AuditEvent.entity_id, AuditEvent.user_id),
        "record_id": (AuditEvent.entity_id == RECORD_ID) | (AuditEvent.parent_id == RECORD_ID),
        "date_from": AuditEvent.at >= bindparam("start_time"),
        "date_to": AuditEvent.at < bindparam("end_time"),
    },
)

CONTRACT_PARTY_IDS = select(ContractParty.party_id).where(
    ContractParty.company_id == COMPANY_ID, ContractParty.contract_id == CONTRACT_ID
)
SELECT_CONTRACT_EVENTS = SELECT_EVENTS.where(
    exists().where(Contract.company_id == COMPANY_ID, Contract.id == CONTRACT_ID),
    or_(
        AuditEvent.entity_id == CONTRACT_ID,
        AuditEvent.parent_id == CONTRACT_ID,
        (AuditEvent.entity_id == any_(func.array(CONTRACT_PARTY_IDS.scalar_subquery())))
        & (AuditEvent.action == "update"),
    ),
)
CONTRACT_EVENT_LIST = replace(EVENT_LIST, statement=SELECT_CONTRACT_EVENTS, filters={})


def list_visible_entities(context: CompanyContext) -> list[str]:
    """List the entities whose screen a member without the owner or admin role can view."""
    entities = list_audited_entities()
    return sorted(e.name for e in entities if e.screen and context.has_permission(e.screen))


@cache
def exclude_hidden_visits(scope: Scope) -> Condition:
    """Exclude the events of visits that the member may not see, and of the records under them."""
    return ~exists().where(
        Visit.company_id == COMPANY_ID,
        Visit.id.in_([AuditEvent.entity_id, AuditEvent.parent_id]),
        build_visit_scope_condition(scope, CALLER).is_not(True),
    )


async def fetch_events(
    context: CompanyContext, definition: ListDefinition, query: PageQuery, **parameters: Any
) -> RowPage:
    conditions: list[Condition] = []
    if not context.is_owner_or_admin:
        conditions.append(HAS_VISIBLE_ENTITY)
        parameters["visible_entities"] = list_visible_entities(context)
    if is_restricted_technician(context):
        conditions.append(exclude_hidden_visits(get_visit_scope(context)))
    page = await fetch_list_page(
        context, definition, query, conditions=conditions, parameters=parameters
    )
    await describe_events(context, page.items)
    return page


async def list_audit_events(context: CompanyContext, query: AuditQuery) -> RowPage:
    get_day_start = context.company.get_day_start
    return await fetch_events(
        context,
        EVENT_LIST,
        query,
        start_time=query.date_from and get_day_start(query.date_from),
        end_time=query.date_to and get_day_start(query.date_to) + timedelta(days=1),
    )


async def list_contract_activity(
    context: CompanyContext, contract_id: uuid.UUID, query: PageQuery
) -> RowPage:
    """List the events of the contract, of the records under it, and edits of its parties."""
    page = await fetch_events(context, CONTRACT_EVENT_LIST, query, contract_id=contract_id)
    if not page.items:
        # Raises `not_found` if the contract is missing.
        await get_record(context, Contract, contract_id)
    return page
