"""Names the records that events and their changes point at."""

from typing import NamedTuple

from sqlalchemy import ARRAY, Boolean, Text, Uuid, bindparam, case, cast, func, select, true

from liwan.audit.models import AuditEvent
from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.counters import NUMBER_PREFIXES, format_record_number
from liwan.core.json_rows import limit_rows

# The subquery hides the count of ids, so that PostgreSQL reuses the prepared plan.
IDS = select(cast(func.string_to_array(bindparam("ids"), ","), ARRAY(Uuid))).scalar_subquery()
REFERENCED = func.unnest(IDS).table_valued("id").render_derived("referenced")
REFERENCED_ID = REFERENCED.c.id
# The log itself holds the last label of every record, deleted ones included.
LAST_EVENT = limit_rows(
    select(AuditEvent.entity, AuditEvent.label)
    .where(AuditEvent.company_id == bindparam("company_id"), AuditEvent.entity_id == REFERENCED_ID)
    .order_by(AuditEvent.at.desc(), AuditEvent.sequence_number.desc()),
    1,
).lateral()
USER_NAME = select(User.display_name).where(User.id == REFERENCED_ID).correlate_except(User)
# A membership has no label in the log, which can never be edited and so must hold no address.
MEMBER_NAME = (
    select(
        func.coalesce(
            User.display_name,
            case((bindparam("shows_addresses", type_=Boolean), Membership.invite_email)),
        )
    )
    .outerjoin_from(Membership, User)
    .where(Membership.company_id == bindparam("company_id"), Membership.id == REFERENCED_ID)
    .correlate_except(Membership, User)
)
SELECT_REFERENCES = select(
    cast(REFERENCED_ID, Text),
    LAST_EVENT.c.entity,
    func.coalesce(LAST_EVENT.c.label, USER_NAME.scalar_subquery(), MEMBER_NAME.scalar_subquery()),
).outerjoin_from(REFERENCED, LAST_EVENT, true())


class Reference(NamedTuple):
    entity: str | None
    label: str | None


def format_label(entity: str | None, label: str | None) -> str | None:
    """The trigger stores a record's number bare, and users know it as "C-0042"."""
    if label is None or entity not in NUMBER_PREFIXES:
        return label
    return format_record_number(entity, int(label))


async def fetch_references(context: CompanyContext, ids: set[str]) -> dict[str, Reference]:
    """Return an item for each of `ids`, also for one that names no record."""
    if not ids:
        return {}
    parameters = {
        "company_id": context.company.id,
        # In order, consecutive lookups share their index pages.
        "ids": ",".join(sorted(ids)),
        "shows_addresses": context.is_owner_or_admin,
    }
    connection = await context.session.connection()
    rows = await connection.execute(SELECT_REFERENCES, parameters)
    return {
        record_id: Reference(entity, format_label(entity, label))
        for record_id, entity, label in rows.all()
    }
