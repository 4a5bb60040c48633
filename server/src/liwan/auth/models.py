import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import Computed, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.countries import Locale
from liwan.core.models import Base, Record, build_choice_check, get_current_time

CodePurpose = Literal["email_verification", "password_reset"]


class User(Record):
    """A deleted account keeps its row for the audit log, without email and password."""

    __tablename__ = "users"
    __table_args__ = (build_choice_check("locale", Locale),)

    email: Mapped[str | None] = mapped_column(unique=True)
    # Deferred, because the application role may not read it.
    password_hash: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    display_name: Mapped[str]
    # Orders and searches the lists of people.
    normalized_name: Mapped[str] = mapped_column(
        Computed("normalize_text(display_name)", persisted=True), deferred=True
    )
    locale: Mapped[Locale]
    email_verified_at: Mapped[datetime | None]


class UserSession(Record):
    __tablename__ = "user_sessions"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class EmailCode(Base):
    """The newest one-time code of a user for one purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (build_choice_check("purpose", CodePurpose),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
