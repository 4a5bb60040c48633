"""The error shape of the API, and the exceptions that produce it."""

from typing import Literal

from pydantic import BaseModel

ErrorCode = Literal[
    "unauthenticated",
    "invalid_credentials",
    "permission_denied",
    "email_not_verified",
    "not_found",
    "method_not_allowed",
    "invalid_transition",
    "entry_posted",
    "contract_overlap",
    "record_in_use",
    "duplicate_record",
    "stale_version",
    "last_owner",
    "idempotency_key_reused",
    "payload_too_large",
    "unsupported_media_type",
    "validation_error",
    "unbalanced_entry",
    "non_working_day",
    "period_locked",
    "rate_limited",
    "internal_error",
    "service_unavailable",
]

FieldErrorCode = Literal[
    "required",
    "invalid",
    "invalid_email",
    "invalid_phone",
    "invalid_iban",
    "invalid_number",
    "invalid_date",
    "incorrect",
    "expired",
    "too_short",
    "too_long",
    "too_small",
    "too_large",
    "too_many_decimals",
    "not_positive",
    "not_after_start",
    "after_end",
    "before_deposit",
    "in_future",
    "in_past",
    "not_found",
    "not_allowed",
    "duplicate",
    "overlap",
    "mismatch",
    "immutable",
    "period_locked",
    "unknown_field",
]

ErrorParams = dict[str, str | int | None]

STATUS_BY_ERROR_CODE: dict[ErrorCode, int] = {
    "unauthenticated": 401,
    "invalid_credentials": 401,
    "permission_denied": 403,
    "email_not_verified": 403,
    "not_found": 404,
    "method_not_allowed": 405,
    "invalid_transition": 409,
    "entry_posted": 409,
    "contract_overlap": 409,
    "record_in_use": 409,
    "duplicate_record": 409,
    "stale_version": 409,
    "last_owner": 409,
    "idempotency_key_reused": 409,
    "payload_too_large": 413,
    "unsupported_media_type": 415,
    "validation_error": 422,
    "unbalanced_entry": 422,
    "non_working_day": 422,
    "period_locked": 422,
    "rate_limited": 429,
    "internal_error": 500,
    "service_unavailable": 503,
}


class FieldError(BaseModel):
    field: str
    code: FieldErrorCode


class ErrorBody(BaseModel):
    code: ErrorCode
    message: str
    fields: list[FieldError]
    params: ErrorParams


class ApiError(Exception):
    """Ends the request with `code` and rolls its transaction back.

    `message` is for developers. The app translates `code`, `fields` and `params`; where one code
    has several causes, `params["reason"]` names the cause.
    """

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, FieldErrorCode] | None = None,
        params: ErrorParams | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = STATUS_BY_ERROR_CODE[code]
        self.body = ErrorBody(
            code=code,
            message=message,
            fields=[FieldError(field=name, code=value) for name, value in (fields or {}).items()],
            params=params or {},
        )


class InvalidFieldError(ApiError):
    """A `validation_error` for one camelCase field path, such as `lines.0.accountId`."""

    def __init__(
        self, field: str, code: FieldErrorCode, message: str, params: ErrorParams | None = None
    ) -> None:
        super().__init__("validation_error", message, fields={field: code}, params=params)


class NotFoundError(ApiError):
    def __init__(self, entity: str, record_id: object) -> None:
        super().__init__(
            "not_found", f"{entity} {record_id} does not exist", params={"entity": entity}
        )


class InvalidTransitionError(ApiError):
    def __init__(self, entity: str, status: str, action: str) -> None:
        super().__init__(
            "invalid_transition",
            f"cannot {action} a {entity} with status={status}",
            params={"entity": entity, "status": status},
        )
