import uuid
from typing import Any

from liwan.core.errors import ErrorBody
from liwan.core.schemas import Schema
from liwan.jobs.models import JobStatus


class AcceptedJob(Schema):
    job_id: uuid.UUID


class JobResponse(Schema):
    id: uuid.UUID
    kind: str
    status: JobStatus
    progress_percent: int
    result: dict[str, Any] | None
    error: ErrorBody | None
    file_name: str | None
    media_type: str | None
