import uuid

from fastapi.responses import FileResponse

from liwan.companies.access import Staff
from liwan.core.errors import NotFoundError
from liwan.core.routing import create_router
from liwan.jobs import service
from liwan.jobs.schemas import JobResponse

router = create_router("/jobs", "Job")
ROUTERS = [router]


@router.get("/{id}", response_model=JobResponse)
async def get_job(context: Staff, id: uuid.UUID) -> object:
    return await service.get_own_job(context, id)


@router.get("/{id}/content", response_class=FileResponse)
async def get_job_content(context: Staff, id: uuid.UUID) -> FileResponse:
    job = await service.get_own_job(context, id)
    if job.file_name is None:
        raise NotFoundError("file of job", id)
    path = service.get_job_file_path(context.runtime.settings, job.id)
    return FileResponse(path, media_type=job.media_type, filename=job.file_name)
