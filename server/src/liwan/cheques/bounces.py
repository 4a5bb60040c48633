"""Whether a bounced cheque still needs action."""

import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Uuid,
    and_,
    any_,
    case,
    column,
    exists,
    literal,
    select,
    table,
    update,
)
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
# The package `cases` is in a higher layer, so its model cannot be imported.
CASES = table("cases", column("company_id"), column("cheque_id"))
HAS_CASE = exists().where(CASES.c.company_id == Cheque.company_id, CASES.c.cheque_id == Cheque.id)
REMAINING_RESOLUTION = case((HAS_CASE, "case_opened"), (HAS_REPLACEMENT, "replaced"))
IS_INWARD_BOUNCE = (Cheque.direction == "in") & (Cheque.status == "bounced")
IS_NEWLY_PAID = Cheque.bounce_resolution.is_(None) & IS_PAID_OTHERWISE
IS_NO_LONGER_PAID = (Cheque.bounce_resolution == "paid") & ~IS_PAID_OTHERWISE


async def resolve_bounce(
    context: CompanyContext, cheque_id: uuid.UUID, resolution: BounceResolution
) -> None:
    """End the need for action. A cheque that has not bounced stays as it is."""
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.status == "bounced":
        cheque.bounce_resolution = resolution
        await context.session.flush()


async def withdraw_resolution(
    context: CompanyContext, cheque_ids: Collection[uuid.UUID], resolution: BounceResolution
) -> None:
    """Derive the stored `resolution` again, after a case or a replacement was withdrawn.

    A bounce needs action again only if neither a case nor a replacement remains.
    """
    if not cheque_ids:
        return
    is_selected = (Cheque.company_id == context.company.id) & Cheque.id.in_(cheque_ids)
    # Locking in a statement of its own lets the update see a concurrent withdrawal.
    await context.session.execute(
        select(Cheque.id).where(is_selected).order_by(Cheque.id).with_for_update(key_share=True)
    )
    await context.session.execute(
        update(Cheque)
        .where(is_selected, Cheque.bounce_resolution == resolution)
        .where(~(HAS_REPLACEMENT if resolution == "replaced" else HAS_CASE))
        .values(bounce_resolution=REMAINING_RESOLUTION, version=Cheque.version + 1)
    )


async def dismiss_bounce(context: CompanyContext, cheque_id: uuid.UUID) -> None:
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.status != "bounced":
        raise InvalidTransitionError("cheque", cheque.status, "dismiss")
    cheque.bounce_resolution = cheque.bounce_resolution or "dismissed"
    await context.session.flush()


async def reopen_unreplaced_bounces(
    context: CompanyContext, withdrawn_cheques: Sequence[Cheque]
) -> None:
    """Withdraw the resolution that each of the cancelled or deleted cheques gave to a bounce."""
    bounced_ids = {c.replaced_cheque_id for c in withdrawn_cheques if c.replaced_cheque_id}
    await withdraw_resolution(context, bounced_ids, "replaced")


async def update_paid_resolutions(context: CompanyContext, condition: ColumnElement[bool]) -> None:
    """Store or clear `paid` on the bounces that meet `condition`, after locking them by id."""
    is_selected = and_(Cheque.company_id == context.company.id, IS_INWARD_BOUNCE, condition)
    locked_ids = await context.session.scalars(
        select(Cheque.id).where(is_selected).order_by(Cheque.id).with_for_update(key_share=True)
    )
    if cheque_ids := list(locked_ids):
        await context.session.execute(
            update(Cheque)
            .where(is_selected, Cheque.id == any_(literal(cheque_ids, ARRAY(Uuid))))
            .values(bounce_resolution=case((IS_PAID_OTHERWISE, "paid")), version=Cheque.version + 1)
            .execution_options(synchronize_session=False)
        )


async def reopen_unpaid_bounces(context: CompanyContext, contract_id: uuid.UUID) -> None:
    """Clear each stored `paid` of the lease that no longer holds."""
    await update_paid_resolutions(context, (Cheque.contract_id == contract_id) & IS_NO_LONGER_PAID)


async def store_paid_bounces(context: CompanyContext) -> None:
    """Store `paid` as the resolution where it holds, and clear it where it no longer does.

    Reads derive it for the bounces without a resolution, so this keeps those few.
    """
    await update_paid_resolutions(context, IS_NEWLY_PAID | IS_NO_LONGER_PAID)
