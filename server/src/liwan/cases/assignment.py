"""Who a case can be assigned to, and the mail that tells them."""

import uuid

from sqlalchemy import select

from liwan.companies.members import GRANTED_ACTIONS, build_member
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError


async def check_assignee(context: CompanyContext, membership_id: uuid.UUID) -> None:
    result = await context.session.execute(
        select(Membership, GRANTED_ACTIONS).filter_by(
            company_id=context.company.id, id=membership_id, status="active"
        )
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidFieldError(
            "assigneeId", "not_found", f"assigneeId={membership_id} is not an active membership"
        )
    if not build_member(row.Membership, row.granted_actions).has_permission("cases", "view"):
        raise InvalidFieldError(
            "assigneeId",
            "not_allowed",
            f"assigneeId={membership_id} lacks action=view on screen=cases",
            {"reason": "assignee_cannot_view_cases"},
        )
