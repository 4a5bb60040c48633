"""The dependency of routes that take a file.

FastAPI's `UploadFile` stores the whole body before any access check. `UploadRule` checks access
first, and holds no database connection while the body arrives.
"""

import errno
import uuid
from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import Any, Generic, TypeVar, cast

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.access import BearerCredentials, get_token
from liwan.companies.access import AccessRule
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError
from liwan.core.idempotency import claim_idempotency_key, is_repeated_request
from liwan.core.multipart import (
    FILE_FIELD_NAME,
    MAX_FIELD_BYTES,
    Fields,
    ReceivedFile,
    receive_multipart,
)
from liwan.core.routing import LimitedRequest, RequestSession, get_runtime
from liwan.core.schemas import Input
from liwan.core.settings import Settings

Form = TypeVar("Form", bound=Input)

# The text fields, the boundaries and the part headers.
MAX_OVERHEAD_BYTES = 2 * MAX_FIELD_BYTES


@dataclass(frozen=True)
class Upload(Generic[Form]):
    """A received form. `file.path` is deleted when the route returns, unless it was moved."""

    form: Form
    file: ReceivedFile
    # Starts the request's transaction: checks access again and claims the idempotency key.
    open_context: Callable[[], Awaitable[CompanyContext]]


@dataclass(frozen=True, kw_only=True)
class UploadRule(AccessRule):
    form_type: type[Input]
    max_file_bytes: int
    # Refuses the file before it arrives, when the client sends the text fields first.
    check_form: Callable[[CompanyContext, Any], Awaitable[None]] | None = None

    async def __call__(  # type: ignore[override]
        self, request: Request, session: RequestSession, credentials: BearerCredentials
    ) -> AsyncIterator[Upload[Any]]:
        runtime = await get_runtime(request)
        token = get_token(credentials)
        async with runtime.begin_transaction() as short_session:
            await self.authorize_request(request, short_session, token)

        cast(LimitedRequest, request).max_body_bytes = self.max_file_bytes + MAX_OVERHEAD_BYTES
        path = get_incoming_directory(runtime.settings) / uuid.uuid4().hex
        check_fields = partial(self.check_leading_fields, request, token)
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            fields, file = await receive_multipart(request, path, self.max_file_bytes, check_fields)
            form = self.parse_form(fields)
            digest = file.sha256 + form.model_dump_json().encode()
            yield Upload(form, file, partial(self.open_context, request, session, token, digest))
        except OSError as error:
            if error.errno not in (errno.ENOSPC, errno.EDQUOT):
                raise
            raise ApiError(
                "service_unavailable",
                "STORAGE_DIRECTORY has no free space",
                params={"reason": "storage_full"},
            ) from error
        finally:
            path.unlink(missing_ok=True)

    def parse_form(self, fields: Fields) -> Input:
        try:
            return self.form_type.model_validate(fields)
        except ValidationError as error:
            details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from error

    async def check_leading_fields(
        self, request: Request, token: str | None, fields: Fields
    ) -> None:
        if self.check_form is None:
            return
        try:
            form = self.form_type.model_validate(fields)
        except ValidationError:
            # The missing fields may follow the file.
            return
        runtime = await get_runtime(request)
        async with runtime.begin_transaction() as session:
            context = await self.authorize_request(request, session, token)
            if not await is_repeated_request(request, session, context.user_id, context.company.id):
                await self.check_form(context, form)

    async def open_context(
        self, request: Request, session: AsyncSession, token: str | None, body_digest: bytes
    ) -> CompanyContext:
        context = await self.authorize_request(request, session, token)
        if context.user_id is not None:
            await claim_idempotency_key(
                request, session, context.user_id, context.company.id, body_digest
            )
        return context

    def describe_body(self) -> dict[str, Any]:
        """Build the route's `openapi_extra`."""
        schema = self.form_type.model_json_schema()
        schema["properties"][FILE_FIELD_NAME] = {"type": "string", "format": "binary"}
        schema["required"] = [*schema.get("required", []), FILE_FIELD_NAME]
        content = {"multipart/form-data": {"schema": schema}}
        return {"requestBody": {"required": True, "content": content}}


def require_upload(rule: UploadRule) -> Any:
    return Depends(rule, scope="function")


def get_incoming_directory(settings: Settings) -> Path:
    return settings.storage_directory / "incoming"
