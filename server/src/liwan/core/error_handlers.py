"""Converts exceptions to the error shape."""

from typing import get_args

import structlog
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg import errors as postgres_errors
from pydantic.alias_generators import to_camel
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from liwan.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from liwan.core.models import find_constraint_column

logger = structlog.get_logger()

HANDLED_EXCEPTIONS = (
    ApiError,
    RequestValidationError,
    HTTPException,
    sqlalchemy_errors.DBAPIError,
    sqlalchemy_errors.TimeoutError,
)

FIELD_CODE_BY_PYDANTIC_TYPE: dict[str, FieldErrorCode] = {
    "missing": "required",
    "extra_forbidden": "unknown_field",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
    "int_parsing": "invalid_number",
    # Validators raise PydanticCustomError with a FieldErrorCode as the type.
    **{code: code for code in get_args(FieldErrorCode)},
}

ERROR_CODE_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
}


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    if api_error.status_code >= 500:
        logger.error("request_failed", exc_info=error)
    headers = error.headers if isinstance(error, HTTPException) else None
    if api_error.body.code == "rate_limited":
        headers = {"Retry-After": str(api_error.body.params["retryAfterSeconds"])}
    return JSONResponse(api_error.body.model_dump(), api_error.status_code, headers)


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return convert_validation_error(error)
        case HTTPException():
            code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, "validation_error")
            return ApiError(code, error.detail)
        case sqlalchemy_errors.DBAPIError(orig=postgres_errors.UniqueViolation() as violation):
            field = get_violated_field(violation)
            return ApiError(
                "duplicate_record", f"{field} is already in use", fields={field: "duplicate"}
            )
        case sqlalchemy_errors.DBAPIError(orig=postgres_errors.ForeignKeyViolation() as violation):
            field = get_violated_field(violation)
            return InvalidFieldError(field, "not_found", f"{field} names no record of the company")
        case sqlalchemy_errors.DBAPIError(orig=postgres_errors.NumericValueOutOfRange()):
            return InvalidFieldError("amount", "too_large", "a computed amount is out of range")
        case sqlalchemy_errors.DBAPIError(orig=postgres_errors.ProgramLimitExceeded()):
            return InvalidFieldError("body", "too_long", "a normalized text exceeds its index")
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError():
            return ApiError("service_unavailable", "the database is unavailable; retry the request")
        case _:
            return ApiError("internal_error", "the request failed unexpectedly")


def convert_validation_error(error: RequestValidationError) -> ApiError:
    fields: dict[str, FieldErrorCode] = {}
    messages = []
    for detail in error.errors():
        location, *path = detail["loc"]
        has_field = bool(path) and detail["type"] != "json_invalid"
        field = ".".join(map(str, path)) if has_field else location
        fields.setdefault(field, FIELD_CODE_BY_PYDANTIC_TYPE.get(detail["type"], "invalid"))
        messages.append(f"{field}: {detail['msg']}")
    return ApiError("validation_error", "; ".join(messages), fields=fields)


def get_violated_field(violation: postgres_errors.IntegrityError) -> str:
    diagnostics = violation.diag
    return to_camel(find_constraint_column(diagnostics.table_name, diagnostics.constraint_name))
