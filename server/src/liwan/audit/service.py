import uuid
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from liwan.audit.changes import describe_events
from liwan.audit.models import AuditEvent
from liwan.audit.schemas import AuditQuery
from liwan.auth.models import User
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract, ContractParty
from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID, list_audited_entities
from liwan.core.paging import PageQuery, RowPage, fetch_page
from liwan.core.records import get_record
from liwan.maintenance.models import Visit
from liwan.maintenance.visibility import build_visit_condition, is_restricted_technician

CONTRACT_ID = bindparam("contract_id", type_=Uuid)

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
).where(AuditEvent.company_id == COMPANY_ID)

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


def list_visible_entities(context: CompanyContext) -> list[str]:
    """List the entities whose screen a member without the owner or admin role can view."""
    entities = list_audited_entities()
    return sorted(e.name for e in entities if e.screen and context.has_permission(e.screen))


def build_hidden_visit_condition(context: CompanyContext) -> ColumnElement[bool]:
    """Match the events of visits that the member may not see, and of the records under them."""
    return exists().where(
        Visit.company_id == context.company.id,
        Visit.id.in_([AuditEvent.entity_id, AuditEvent.parent_id]),
        build_visit_condition(context).is_not(True),
    )


async def fetch_events(
    context: CompanyContext, statement: Select[*tuple[Any, ...]], query: PageQuery
) -> RowPage:
    statement = statement.params(company_id=context.company.id)
    if not context.is_owner_or_admin:
        statement = statement.where(GOVERNING_ENTITY.in_(list_visible_entities(context)))
    if is_restricted_technician(context):
        statement = statement.where(~build_hidden_visit_condition(context))
    order_by = [AuditEvent.at, AuditEvent.sequence_number]
    page = await fetch_page(context.session, statement, query, order_by=order_by, descending=True)
    await describe_events(context, page.items)
    return page


async def list_audit_events(context: CompanyContext, query: AuditQuery) -> RowPage:
    conditions = []
    if query.entity:
        conditions.append(AuditEvent.entity == query.entity)
    if query.entity_id:
        conditions.append(AuditEvent.entity_id == query.entity_id)
    if query.record_id:
        conditions.append(
            or_(AuditEvent.entity_id == query.record_id, AuditEvent.parent_id == query.record_id)
        )
    if query.user_id:
        conditions.append(AuditEvent.user_id == query.user_id)
    if query.date_from:
        start_time = context.company.get_day_start(query.date_from)
        conditions.append(AuditEvent.at >= start_time)
    if query.date_to:
        last_day_start = context.company.get_day_start(query.date_to)
        conditions.append(AuditEvent.at < last_day_start + timedelta(days=1))
    return await fetch_events(context, SELECT_EVENTS.where(*conditions), query)


async def list_contract_activity(
    context: CompanyContext, contract_id: uuid.UUID, query: PageQuery
) -> RowPage:
    """List the events of the contract, of the records under it, and edits of its parties."""
    statement = SELECT_CONTRACT_EVENTS.params(contract_id=contract_id)
    page = await fetch_events(context, statement, query)
    if not page.items:
        # Raises `not_found` if the contract is missing.
        await get_record(context, Contract, contract_id)
    return page
