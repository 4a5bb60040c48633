import uuid
from datetime import date
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.countries import Locale
from liwan.core.database import Source
from liwan.core.models import Base, CompanyRecord, build_choice_check

JobStatus = Literal["queued", "running", "succeeded", "failed"]


class Job(CompanyRecord):
    """Work that a request started and that is too long for its timeout."""

    __tablename__ = "jobs"
    __table_args__ = (
        build_choice_check("status", JobStatus),
        Index(None, "created_at", postgresql_where=text("status IN ('queued', 'running')")),
    )

    kind: Mapped[str]
    parameters: Mapped[dict[str, Any]] = mapped_column(JSONB)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))
    source: Mapped[Source]
    locale: Mapped[Locale]
    status: Mapped[JobStatus] = mapped_column(default="queued")
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    file_name: Mapped[str | None]
    media_type: Mapped[str | None]


class DailyTaskRun(Base):
    __tablename__ = "daily_task_runs"

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    task_name: Mapped[str] = mapped_column(primary_key=True)
    last_run_date: Mapped[date]
