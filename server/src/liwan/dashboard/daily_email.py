"""Mails each member what needs their action."""

from dataclasses import replace
from functools import partial

from sqlalchemy import select

from liwan.auth.models import User
from liwan.companies.members import GRANTED_ACTIONS, build_member
from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.permissions import Member
from liwan.dashboard.action_items import fetch_groups, list_permitted_kinds
from liwan.dashboard.action_sources import SOURCES
from liwan.dashboard.mails import build_daily_mail
from liwan.dashboard.models import NotificationSettings
from liwan.mail.service import queue_member_mail

ITEM_COUNT_PER_KIND = 5


async def queue_daily_emails(context: CompanyContext) -> None:
    company_groups = await fetch_groups(context, tuple(SOURCES), ITEM_COUNT_PER_KIND)
    for member in await list_subscribed_members(context):
        kinds = list_permitted_kinds(replace(context, member=member))
        if groups := [group for group in company_groups if group.kind in kinds]:
            build_mail = partial(build_daily_mail, groups, context.company, context.today)
            await queue_member_mail(context, member.id, build_mail)


async def list_subscribed_members(context: CompanyContext) -> list[Member]:
    rows = await context.session.execute(
        select(Membership, GRANTED_ACTIONS)
        .join_from(Membership, User)
        .outerjoin(NotificationSettings)
        .where(
            Membership.company_id == context.company.id,
            Membership.status == "active",
            Membership.role != "customer",
            NotificationSettings.is_daily_email_enabled.is_not(False),
        )
    )
    return [build_member(membership, granted_actions) for membership, granted_actions in rows]
