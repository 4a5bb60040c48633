"""Whether a bounced cheque still needs action."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Update, exists, select, update
from sqlalchemy.orm import aliased

from liwan.cheques.conditions import IS_PAID_OTHERWISE
from liwan.cheques.models import BounceResolution, Cheque
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidTransitionError
from liwan.core.records import get_record

REPLACEMENT = aliased(Cheque)
HAS_REPLACEMENT = exists().where(
    REPLACEMENT.company_id == Cheque.company_id,
    REPLACEMENT.replaced_cheque_id == Cheque.id,
    REPLACEMENT.status != "cancelled",
)


async def resolve_bounce(
    context: CompanyContext, cheque_id: uuid.UUID, resolution: BounceResolution
) -> None:
    """End the need for action. A cheque that has not bounced stays as it is."""
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.status == "bounced":
        cheque.bounce_resolution = resolution
        await context.session.flush()


async def reopen_bounce(
    context: CompanyContext, cheque_id: uuid.UUID, resolution: BounceResolution
) -> None:
    """Undo `resolve_bounce`, unless the bounce has another resolution by now."""
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.bounce_resolution == resolution:
        is_replaced = await context.session.scalar(
            select(HAS_REPLACEMENT)
            .select_from(Cheque)
            .where(Cheque.company_id == context.company.id, Cheque.id == cheque_id)
        )
        cheque.bounce_resolution = "replaced" if is_replaced else None
        await context.session.flush()


async def dismiss_bounce(context: CompanyContext, cheque_id: uuid.UUID) -> None:
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.status != "bounced":
        raise InvalidTransitionError("cheque", cheque.status, "dismiss")
    cheque.bounce_resolution = cheque.bounce_resolution or "dismissed"
    await context.session.flush()


async def reopen_unreplaced_bounces(
    context: CompanyContext, withdrawn_cheques: Sequence[Cheque]
) -> None:
    """Reopen each bounce whose last replacement is among the cancelled or deleted cheques."""
    bounced_ids = {c.replaced_cheque_id for c in withdrawn_cheques if c.replaced_cheque_id}
    if not bounced_ids:
        return
    await context.session.execute(
        update(Cheque)
        .filter_by(company_id=context.company.id, bounce_resolution="replaced")
        .where(Cheque.id.in_(bounced_ids), ~HAS_REPLACEMENT)
        .values(bounce_resolution=None, version=Cheque.version + 1)
    )


def build_resolution_update(context: CompanyContext, resolution: BounceResolution | None) -> Update:
    return (
        update(Cheque)
        .filter_by(company_id=context.company.id, direction="in", status="bounced")
        .values(bounce_resolution=resolution, version=Cheque.version + 1)
        .execution_options(synchronize_session=False)
    )


async def reopen_unpaid_bounces(
    context: CompanyContext, contract_id: uuid.UUID | None = None
) -> None:
    """Clear each stored `paid` that no longer holds, on one lease or on all of them."""
    statement = build_resolution_update(context, None).where(
        Cheque.bounce_resolution == "paid", ~IS_PAID_OTHERWISE
    )
    if contract_id:
        statement = statement.where(Cheque.contract_id == contract_id)
    await context.session.execute(statement)


async def store_paid_bounces(context: CompanyContext) -> None:
    """Store `paid` as the resolution where it holds, and clear it where it no longer does.

    Reads derive it for the bounces without a resolution, so this keeps those few.
    """
    await context.session.execute(
        build_resolution_update(context, "paid").where(
            Cheque.bounce_resolution.is_(None), IS_PAID_OTHERWISE
        )
    )
    await reopen_unpaid_bounces(context)
