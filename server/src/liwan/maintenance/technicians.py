"""Updates visits when a membership changes."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.companies.models import Membership
from liwan.core.models import get_current_time
from liwan.maintenance.models import BOOKED_VISIT_STATUSES, Visit


async def unassign_future_visits(session: AsyncSession, membership: Membership) -> None:
    """Return the booked visits of a former technician to the supervisors' list to confirm."""
    await session.execute(
        update(Visit)
        .filter_by(company_id=membership.company_id, technician_id=membership.id)
        .where(Visit.status.in_(BOOKED_VISIT_STATUSES), Visit.start >= get_current_time())
        .values(
            technician_id=None, status="requested", confirmed_at=None, version=Visit.version + 1
        )
    )
