"""Changes to the accounting settings."""

from sqlalchemy import select

from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.records import apply_changes, check_version
from liwan.ledger.models import LedgerSettings
from liwan.ledger.periods import lock_ledger
from liwan.ledger.schemas import LedgerSettingsUpdate


async def lock_settings(context: CompanyContext) -> LedgerSettings:
    """Lock the ledger and return its settings. A new row is inserted at the next flush."""
    await lock_ledger(context)
    settings = await context.session.scalar(
        select(LedgerSettings).filter_by(company_id=context.company.id)
    )
    if settings is None:
        settings = LedgerSettings(company_id=context.company.id, version=0)
        context.session.add(settings)
    return settings


async def update_settings(context: CompanyContext, body: LedgerSettingsUpdate) -> LedgerSettings:
    if body.lock_date is not None and body.lock_date > context.today:
        raise InvalidFieldError(
            "lockDate", "in_future", f"lockDate={body.lock_date} is after today={context.today}"
        )
    settings = await lock_settings(context)
    check_version(settings, body.version)
    apply_changes(settings, body.get_changes())
    await context.session.flush()
    return settings
