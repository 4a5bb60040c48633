"""Queues mail in the caller's transaction, so that it is sent only if that commits."""

import uuid
from collections.abc import Callable

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.models import User
from liwan.companies.members import GRANTED_ACTIONS, build_member
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.permissions import Screen
from liwan.core.runtime import notify_worker_after_commit
from liwan.mail.content import Mail, render_mail
from liwan.mail.models import OutboxMessage

SEND_MAIL_TASK_NAME = "send_queued_mail"


async def queue_mail(
    session: AsyncSession,
    recipient: str,
    locale: Locale,
    mail: Mail,
    *,
    brand_name: str | None = None,
) -> None:
    """Queue `mail` for any address. Company data goes through `queue_member_mail`."""
    await session.execute(
        insert(OutboxMessage).values(
            recipient=recipient,
            # A header is one line, whatever the names in it contain.
            subject=" ".join(mail.subject.split()),
            text_body=render_mail("layout.txt", mail, locale, brand_name),
            html_body=render_mail("layout.html", mail, locale, brand_name),
        )
    )
    notify_worker_after_commit(session, SEND_MAIL_TASK_NAME)


async def queue_member_mail(
    context: CompanyContext,
    membership_id: uuid.UUID,
    build_mail: Callable[[Locale], Mail],
    *,
    screen: Screen | None = None,
) -> None:
    """Queue a mail in the member's language.

    The membership must be active and its address verified. Staff must also be able to view
    `screen`, if it is set.
    """
    result = await context.session.execute(
        select(Membership, GRANTED_ACTIONS, User.email, User.locale)
        .join_from(Membership, User)
        .where(
            Membership.company_id == context.company.id,
            Membership.id == membership_id,
            Membership.status == "active",
            User.email_verified_at.is_not(None),
        )
    )
    row = result.one_or_none()
    if row is None:
        return
    member = build_member(row.Membership, row.granted_actions)
    if screen and member.role != "customer" and not member.has_permission(screen, "view"):
        return
    brand_name = context.company.get_name(row.locale)
    await queue_mail(
        context.session, row.email, row.locale, build_mail(row.locale), brand_name=brand_name
    )
