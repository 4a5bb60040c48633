from typing import Annotated

from fastapi import Query

from liwan.auth.access import SignedInUser
from liwan.companies.access import Staff
from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.dashboard import action_items, notification_settings, service
from liwan.dashboard.schemas import (
    ActionItem,
    ActionItemQuery,
    Dashboard,
    NotificationSettingsInput,
    NotificationSettingsResponse,
)

dashboard_router = create_router("/dashboard", "Dashboard")
settings_router = create_router("/me/notification-settings", "NotificationSettings")
ROUTERS = [dashboard_router, settings_router]


@dashboard_router.get("")
async def get_dashboard(context: Staff) -> Dashboard:
    return await service.get_dashboard(context)


@dashboard_router.get("/action-items", response_model=Page[ActionItem])
async def list_action_items(context: Staff, query: Annotated[ActionItemQuery, Query()]) -> object:
    return await action_items.list_action_items(context, query)


@settings_router.get("")
async def get_notification_settings(context: SignedInUser) -> NotificationSettingsResponse:
    return await notification_settings.get_settings(context)


@settings_router.put("")
async def replace_notification_settings(
    context: SignedInUser, body: NotificationSettingsInput
) -> NotificationSettingsResponse:
    return await notification_settings.replace_settings(context, body)
