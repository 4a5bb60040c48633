import uuid
from typing import Annotated, Any

from fastapi import BackgroundTasks, Query
from fastapi.responses import FileResponse

from liwan.attachments import service
from liwan.attachments.inspection import inspect_file
from liwan.attachments.schemas import (
    MAX_FILE_BYTES,
    AttachmentForm,
    AttachmentQuery,
    AttachmentResponse,
    AttachmentUpdate,
)
from liwan.companies.access import ALL_ROLES, AnyMember, Staff
from liwan.companies.uploads import Upload, UploadRule, require_upload
from liwan.core.errors import NotFoundError
from liwan.core.paging import Page
from liwan.core.routing import create_router

router = create_router("/attachments", "Attachment")
ROUTERS = [router]

UPLOAD_RULE = UploadRule(
    ALL_ROLES,
    form_type=AttachmentForm,
    max_file_bytes=MAX_FILE_BYTES,
    check_form=service.check_form,
)
AttachmentUpload = Annotated[Upload[AttachmentForm], require_upload(UPLOAD_RULE)]

# A browser must neither run an uploaded file nor keep it after sign-out.
FILE_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}


@router.get("", response_model=Page[AttachmentResponse])
async def list_attachments(
    context: AnyMember, query: Annotated[AttachmentQuery, Query()]
) -> object:
    return await service.list_attachments(context, query)


@router.post(
    "",
    status_code=201,
    response_model=AttachmentResponse,
    openapi_extra=UPLOAD_RULE.describe_body(),
)
async def create_attachment(upload: AttachmentUpload, tasks: BackgroundTasks) -> object:
    content = await inspect_file(upload.file.path)
    context = await upload.open_context()
    attachment = await service.create_attachment(
        context, upload.form, upload.file, content, tasks.add_task
    )
    return await service.describe_attachment(context, attachment)


@router.get("/{id}", response_model=AttachmentResponse)
async def get_attachment(context: AnyMember, id: uuid.UUID) -> object:
    return await service.describe_attachment(context, await service.get_attachment(context, id))


@router.patch("/{id}", response_model=AttachmentResponse)
async def update_attachment(context: Staff, id: uuid.UUID, body: AttachmentUpdate) -> object:
    attachment = await service.update_attachment(context, id, body)
    return await service.describe_attachment(context, attachment)


@router.delete("/{id}", status_code=204)
async def delete_attachment(context: AnyMember, id: uuid.UUID, tasks: BackgroundTasks) -> None:
    await service.delete_attachment(context, id, tasks.add_task)


@router.get("/{id}/content", response_class=FileResponse, responses=FILE_RESPONSES)
async def get_attachment_content(context: AnyMember, id: uuid.UUID) -> FileResponse:
    attachment = await service.get_attachment(context, id)
    path = service.get_stored_file(context, id).content_path
    return FileResponse(
        path, headers=FILE_HEADERS, media_type=attachment.mime, filename=attachment.file_name
    )


@router.get("/{id}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
async def get_attachment_thumbnail(context: AnyMember, id: uuid.UUID) -> FileResponse:
    attachment = await service.get_attachment(context, id)
    if not attachment.has_thumbnail:
        raise NotFoundError("thumbnail", id)
    path = service.get_stored_file(context, id).thumbnail_path
    return FileResponse(path, headers=FILE_HEADERS, media_type="image/jpeg")
