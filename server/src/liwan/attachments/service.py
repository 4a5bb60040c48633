import uuid
from collections.abc import Callable
from typing import Any

from anyio import to_thread
from sqlalchemy import select

from liwan.attachments import access
from liwan.attachments.inspection import FileContent, build_file_name
from liwan.attachments.models import Attachment
from liwan.attachments.schemas import (
    MAX_BATCH_FILE_COUNT,
    AttachmentForm,
    AttachmentQuery,
    AttachmentUpdate,
)
from liwan.attachments.storage import StoredFile
from liwan.auth.models import User
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError, InvalidFieldError, NotFoundError
from liwan.core.locks import acquire_lock
from liwan.core.multipart import ReceivedFile
from liwan.core.paging import RowPage, fetch_page
from liwan.core.records import delete_record, fetch_record_row, insert_record
from liwan.core.text import build_unindexed_search_condition

# Schedules a function to run only after the transaction has committed.
AfterCommit = Callable[[Callable[[], None]], None]

SELECT_ATTACHMENTS = select(
    Attachment.id,
    Attachment.parent_type,
    Attachment.parent_id,
    Attachment.batch_id,
    Attachment.batch_index,
    Attachment.file_name,
    Attachment.mime,
    Attachment.size,
    Attachment.has_thumbnail,
    Attachment.description,
    Attachment.is_shared,
    Attachment.created_at,
    Attachment.created_by,
    select(User.display_name).where(User.id == Attachment.created_by).label("created_by_name"),
)


def get_stored_file(context: CompanyContext, attachment_id: uuid.UUID) -> StoredFile:
    return StoredFile(context.runtime.settings, context.company.id, attachment_id)


def adapt_row_to_member(context: CompanyContext, row: dict[str, Any]) -> dict[str, Any]:
    return row | {
        "can_delete": access.can_delete(context, row["parent_type"], row["created_by"]),
        "created_by_name": None if context.is_customer else row["created_by_name"],
    }


async def list_attachments(context: CompanyContext, query: AttachmentQuery) -> RowPage:
    if not await access.is_parent_visible(context, query.parent_type, query.parent_id):
        raise NotFoundError(query.parent_type, query.parent_id)
    statement = SELECT_ATTACHMENTS.where(
        Attachment.company_id == context.company.id,
        Attachment.parent_type == query.parent_type,
        Attachment.parent_id == query.parent_id,
        access.build_sharing_condition(context),
        build_unindexed_search_condition(
            [Attachment.file_name, Attachment.description], query.search
        ),
    )
    order_by = [Attachment.created_at, Attachment.id]
    page = await fetch_page(context.session, statement, query, order_by=order_by, descending=True)
    return RowPage([adapt_row_to_member(context, row) for row in page.items], page.next_cursor)


async def get_attachment(
    context: CompanyContext, attachment_id: uuid.UUID, *, for_update: bool = False
) -> Attachment:
    statement = select(Attachment).filter_by(company_id=context.company.id, id=attachment_id)
    statement = statement.where(access.build_sharing_condition(context))
    attachment = await context.session.scalar(
        statement.with_for_update() if for_update else statement
    )
    if attachment is None or not await access.is_parent_visible(
        context, attachment.parent_type, attachment.parent_id
    ):
        raise NotFoundError("attachment", attachment_id)
    return attachment


async def describe_attachment(context: CompanyContext, attachment: Attachment) -> dict[str, Any]:
    row = await fetch_record_row(context, Attachment, attachment.id, SELECT_ATTACHMENTS)
    return adapt_row_to_member(context, row)


async def check_form(context: CompanyContext, form: AttachmentForm) -> None:
    """Check everything that does not depend on the file."""
    await check_parent(context, form)
    choose_batch_index(form, await list_batch(context, form))


async def check_parent(context: CompanyContext, form: AttachmentForm) -> None:
    access.check_can_upload(context, form.parent_type)
    if not await access.is_parent_visible(context, form.parent_type, form.parent_id):
        raise InvalidFieldError(
            "parentId", "not_found", f"{form.parent_type} {form.parent_id} does not exist"
        )
    if form.is_shared:
        check_is_shareable(form.parent_type)
        if not context.is_customer:
            context.check_permission("requests", "edit")


def check_is_shareable(parent_type: str) -> None:
    if parent_type != "request":
        raise InvalidFieldError("isShared", "not_allowed", "only a request's files can be shared")


async def list_batch(context: CompanyContext, form: AttachmentForm) -> dict[int, Attachment]:
    """Return the batch's attachments by index."""
    statement = select(Attachment).filter_by(company_id=context.company.id, batch_id=form.batch_id)
    batch = {item.batch_index: item for item in await context.session.scalars(statement)}
    owner = (form.parent_id, context.user_id)
    if any((item.parent_id, item.created_by) != owner for item in batch.values()):
        raise InvalidFieldError("batchId", "mismatch", "the batch has another parent or uploader")
    return batch


def choose_batch_index(form: AttachmentForm, batch: dict[int, Attachment]) -> int:
    if form.batch_index is not None:
        return form.batch_index
    free_indexes = set(range(MAX_BATCH_FILE_COUNT)) - batch.keys()
    if not free_indexes:
        raise InvalidFieldError(
            "batchId",
            "too_large",
            f"a batch holds at most {MAX_BATCH_FILE_COUNT} files",
            params={"maxCount": MAX_BATCH_FILE_COUNT},
        )
    return min(free_indexes)


async def create_attachment(
    context: CompanyContext,
    form: AttachmentForm,
    file: ReceivedFile,
    content: FileContent,
    after_commit: AfterCommit,
) -> Attachment:
    await check_parent(context, form)
    if content.mime is None:
        raise ApiError(
            "unsupported_media_type", "the file is not a photo, video, PDF or Office document"
        )

    await acquire_lock(context.session, f"{context.company.id}:{form.batch_id}")
    batch = await list_batch(context, form)
    batch_index = choose_batch_index(form, batch)
    if first_copy := batch.get(batch_index):
        if first_copy.sha256 == file.sha256:
            return first_copy
        raise ApiError(
            "duplicate_record",
            f"batchIndex={batch_index} holds another file",
            fields={"batchIndex": "duplicate"},
        )

    attachment = Attachment(
        parent_type=form.parent_type,
        parent_id=form.parent_id,
        batch_id=form.batch_id,
        batch_index=batch_index,
        file_name=build_file_name(form.file_name or file.name, content.mime),
        mime=content.mime,
        size=file.size,
        sha256=file.sha256,
        has_thumbnail=content.thumbnail is not None,
        description=form.description,
        is_shared=form.is_shared or context.is_customer,
        created_by=context.user_id,
    )
    await insert_record(context, attachment)
    stored_file = get_stored_file(context, attachment.id)
    await to_thread.run_sync(stored_file.write_files, file.path, content.thumbnail)
    after_commit(stored_file.delete_marker)
    return attachment


async def update_attachment(
    context: CompanyContext, attachment_id: uuid.UUID, body: AttachmentUpdate
) -> Attachment:
    attachment = await get_attachment(context, attachment_id, for_update=True)
    context.check_permission(access.get_parent_screen(attachment.parent_type), "edit")
    check_is_shareable(attachment.parent_type)
    attachment.is_shared = body.is_shared
    return attachment


async def delete_attachment(
    context: CompanyContext, attachment_id: uuid.UUID, after_commit: AfterCommit
) -> None:
    attachment = await get_attachment(context, attachment_id, for_update=True)
    if not access.can_delete(context, attachment.parent_type, attachment.created_by):
        raise ApiError("permission_denied", f"the membership cannot delete file {attachment_id}")
    await delete_record(context, attachment)
    stored_file = get_stored_file(context, attachment_id)
    stored_file.write_marker()
    after_commit(stored_file.delete_files)
