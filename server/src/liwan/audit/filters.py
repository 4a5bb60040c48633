"""The choices of the audit log's filters."""

from sqlalchemy import any_, bindparam, func, literal_column, select

from liwan.audit.models import AuditEvent
from liwan.audit.service import list_visible_entities
from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.models import list_audited_entities
from liwan.core.paging import RowPage, SearchQuery, fetch_page
from liwan.core.text import build_search_condition

# Each step seeks the next user in the index, so the cost follows the count of authors.
FIRST_AUTHOR = (
    select(AuditEvent.user_id)
    .where(AuditEvent.company_id == bindparam("company_id"), AuditEvent.user_id.is_not(None))
    .order_by(AuditEvent.user_id)
    .limit(literal_column("1"))
)
PREVIOUS_AUTHOR = select(FIRST_AUTHOR.scalar_subquery().label("id")).cte(recursive=True)
AUTHOR_IDS = PREVIOUS_AUTHOR.union_all(
    select(FIRST_AUTHOR.where(AuditEvent.user_id > PREVIOUS_AUTHOR.c.id).scalar_subquery()).where(
        PREVIOUS_AUTHOR.c.id.is_not(None)
    )
)
SELECT_AUTHORS = (
    select(User.id, User.display_name, User.normalized_name)
    .join_from(Membership, User)
    .where(
        Membership.company_id == bindparam("company_id"),
        Membership.user_id == any_(func.array(select(AUTHOR_IDS.c.id).scalar_subquery())),
    )
)


def list_entities(context: CompanyContext) -> list[str]:
    if context.is_owner_or_admin:
        return sorted(entity.name for entity in list_audited_entities())
    return sorted(["attachment", *list_visible_entities(context)])


async def list_authors(context: CompanyContext, query: SearchQuery) -> RowPage:
    """List the present and former members who wrote an event."""
    statement = SELECT_AUTHORS.params(company_id=context.company.id).where(
        build_search_condition(User.normalized_name, query.search)
    )
    if not context.is_owner_or_admin:
        statement = statement.where(Membership.role != "customer")
    return await fetch_page(
        context.session, statement, query, order_by=[User.normalized_name, User.id]
    )
