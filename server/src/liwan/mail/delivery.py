"""Sends the outbox. A row is deleted only after the mail server has accepted it."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.core.models import get_current_time
from liwan.core.runtime import Mailer, Runtime
from liwan.mail.models import OutboxMessage
from liwan.mail.smtp import MessageRefusedError

logger = structlog.get_logger()

OUTAGE_RETRY_DELAY = timedelta(seconds=30)
# The delay doubles after each refusal, so the last attempt is about 6 days after the first.
FIRST_REFUSAL_RETRY_DELAY = timedelta(minutes=1)
MAX_REFUSAL_COUNT = 14


async def send_queued_mail(runtime: Runtime) -> None:
    if runtime.mailer is None:
        raise RuntimeError("runtime.mailer is not set, so this process cannot send mail")
    while True:
        async with runtime.begin_transaction() as session:
            row = await session.scalar(
                select(OutboxMessage)
                .where(OutboxMessage.next_attempt_at <= get_current_time())
                .order_by(OutboxMessage.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if row is None or not await attempt_delivery(session, runtime.mailer, row):
                return


async def attempt_delivery(session: AsyncSession, mailer: Mailer, row: OutboxMessage) -> bool:
    """Send `row` or schedule its retry, and return whether the mail server is available."""
    try:
        await mailer(build_message(row))
    except MessageRefusedError as error:
        logger.warning("mail_refused", message_id=str(row.id), error=str(error))
        row.next_attempt_at = get_current_time() + FIRST_REFUSAL_RETRY_DELAY * 2**row.refusal_count
        row.refusal_count += 1
        if row.refusal_count >= MAX_REFUSAL_COUNT:
            await session.delete(row)
    except Exception as error:
        # Only the type is logged, because a server's reply can quote the recipient.
        logger.error("mail_delayed", message_id=str(row.id), error=type(error).__name__)
        row.next_attempt_at = get_current_time() + OUTAGE_RETRY_DELAY
        return False
    else:
        await session.delete(row)
    return True


def build_message(row: OutboxMessage) -> EmailMessage:
    message = EmailMessage()
    message["To"] = row.recipient
    message["Subject"] = row.subject
    message["Date"] = format_datetime(row.created_at)
    # A stable id lets the recipient's server drop a message that a retry sent twice.
    message["Message-ID"] = f"<{row.id}@liwan>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(row.text_body, cte="base64")
    message.add_alternative(row.html_body, subtype="html", cte="base64")
    return message
