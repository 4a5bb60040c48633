"""The choices of the audit log's filters."""

from sqlalchemy import exists, select

from liwan.audit.models import AuditEvent
from liwan.audit.service import list_visible_entities
from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.companies.staff import NORMALIZED_NAME
from liwan.core.context import CompanyContext
from liwan.core.models import list_models
from liwan.core.paging import RowPage, SearchQuery, fetch_page
from liwan.core.text import build_search_condition


def list_entities(context: CompanyContext) -> list[str]:
    if context.is_owner_or_admin:
        return sorted(model.audited_entity.name for model in list_models() if model.audited_entity)
    return sorted(["attachment", *list_visible_entities(context)])


async def list_authors(context: CompanyContext, query: SearchQuery) -> RowPage:
    """List the present and former members who wrote an event."""
    has_event = exists().where(
        AuditEvent.company_id == Membership.company_id, AuditEvent.user_id == Membership.user_id
    )
    statement = (
        select(User.id, User.display_name, NORMALIZED_NAME)
        .join_from(Membership, User)
        .where(
            Membership.company_id == context.company.id,
            has_event,
            build_search_condition(NORMALIZED_NAME, query.search),
        )
    )
    if not context.is_owner_or_admin:
        statement = statement.where(Membership.party_id.is_(None))
    return await fetch_page(context.session, statement, query, order_by=[NORMALIZED_NAME, User.id])
