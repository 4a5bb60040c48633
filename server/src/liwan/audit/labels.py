"""Names the records that events and their changes point at."""

import uuid

from sqlalchemy import ARRAY, Boolean, Uuid, bindparam, case, func, select

from liwan.audit.models import AuditEvent
from liwan.auth.models import User
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext

NUMBER_PREFIXES = {
    "contract": "C-",
    "deposit_batch": "D-",
    "journal_entry": "JE-",
    "receipt": "RV-",
    "request": "R-",
}
PADDED_NUMBER = func.lpad(AuditEvent.label, func.greatest(4, func.length(AuditEvent.label)), "0")
# The trigger stores a record's number bare, and users know it as "C-0042".
EVENT_LABEL = func.coalesce(
    case(NUMBER_PREFIXES, value=AuditEvent.entity).concat(PADDED_NUMBER), AuditEvent.label
)

REFERENCED_ID = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).column_valued("referenced_id")
# The log itself holds the last label of every record, deleted ones included.
LAST_LABEL = (
    select(EVENT_LABEL)
    .where(AuditEvent.company_id == bindparam("company_id"), AuditEvent.entity_id == REFERENCED_ID)
    .order_by(AuditEvent.at.desc(), AuditEvent.sequence_number.desc())
    .limit(1)
    .correlate_except(AuditEvent)
)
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
SELECT_LABELS = select(
    REFERENCED_ID,
    func.coalesce(*(query.scalar_subquery() for query in (LAST_LABEL, USER_NAME, MEMBER_NAME))),
)


async def fetch_labels(context: CompanyContext, ids: set[str]) -> dict[str, str | None]:
    if not ids:
        return {}
    parameters = {
        "company_id": context.company.id,
        "ids": [uuid.UUID(text) for text in ids],
        "shows_addresses": context.is_owner_or_admin,
    }
    rows = await context.session.execute(SELECT_LABELS, parameters)
    return {str(record_id): label for record_id, label in rows}
