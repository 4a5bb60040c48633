from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import Record, get_current_time


class OutboxMessage(Record):
    """A rendered mail that awaits delivery. The application role may only insert rows."""

    __tablename__ = "outbox_messages"

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    refusal_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
