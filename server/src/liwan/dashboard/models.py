import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.models import Base


class NotificationSettings(Base):
    """A user's choices for all companies. A user without a row gets the daily email."""

    __tablename__ = "notification_settings"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_daily_email_enabled: Mapped[bool]
