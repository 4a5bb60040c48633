from sqlalchemy.dialects.postgresql import insert

from liwan.auth.access import UserContext
from liwan.dashboard.models import NotificationSettings
from liwan.dashboard.schemas import NotificationSettingsInput, NotificationSettingsResponse


async def get_settings(context: UserContext) -> NotificationSettingsResponse:
    settings = await context.session.get(NotificationSettings, context.user_id)
    is_enabled = settings is None or settings.is_daily_email_enabled
    return NotificationSettingsResponse(is_daily_email_enabled=is_enabled)


async def replace_settings(
    context: UserContext, body: NotificationSettingsInput
) -> NotificationSettingsResponse:
    values = body.model_dump()
    await context.session.execute(
        insert(NotificationSettings)
        .values(user_id=context.user_id, **values)
        .on_conflict_do_update(index_elements=[NotificationSettings.user_id], set_=values)
    )
    return NotificationSettingsResponse(**values)
