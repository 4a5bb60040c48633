"""Base classes and field types for request and response schemas."""

import re
import uuid
from datetime import date, datetime
from typing import Annotated, Any

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from liwan.core.text import convert_to_western_digits

MIN_YEAR = 1970
MAX_YEAR = 2100

DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}", re.ASCII)
PHONE_PATTERN = re.compile(r"\+?[\d(][\d ()-]{4,23}\d", re.ASCII)
# Text copied from a right-to-left screen carries these invisible characters.
DIRECTION_MARK_PATTERN = re.compile("[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")


class Schema(BaseModel):
    """A response or a set of query parameters, with camelCase names."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Input(Schema):
    """A request body. An unknown field is an error."""

    model_config = ConfigDict(extra="forbid")


class Update(Input):
    """A PATCH body. An absent field keeps its value, and null clears an optional one."""

    version: int | None = None

    def get_changes(self, *excluded_names: str) -> dict[str, Any]:
        names = self.model_fields_set - {"version", *excluded_names}
        return {name: getattr(self, name) for name in names}


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("invalid", "must not contain a NUL character")
    return text


def require_text(text: str) -> str:
    if not text:
        raise PydanticCustomError("required", "must not be blank")
    return text


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_identifier(text: str) -> str:
    return convert_to_western_digits(DIRECTION_MARK_PATTERN.sub("", text)).strip()


def normalize_email(text: str) -> str:
    try:
        address = validate_email(normalize_identifier(text), check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "must be a full email address") from error
    return address.normalized.lower()


def validate_phone(text: str) -> str:
    if not PHONE_PATTERN.fullmatch(text):
        raise PydanticCustomError("invalid_phone", "must be digits with an optional leading +")
    return text


def parse_date(value: object) -> date:
    if isinstance(value, date):
        return value
    if isinstance(value, str) and DATE_PATTERN.fullmatch(value):
        try:
            return date.fromisoformat(value)
        except ValueError:
            pass
    raise PydanticCustomError("invalid_date", "must be a calendar date in the form YYYY-MM-DD")


def validate_year(value: date | datetime) -> date | datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("invalid_date", f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def validate_id_list(ids: list[uuid.UUID]) -> list[uuid.UUID]:
    if not ids:
        raise PydanticCustomError("required", "must have at least one id")
    if len(set(ids)) < len(ids):
        raise PydanticCustomError("duplicate", "must have each id once")
    return ids


def limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, max_length=max_length)


NoNul = AfterValidator(reject_nul)
NotBlank = AfterValidator(require_text)
BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, limit_text(200), NoNul, NotBlank]
LongText = Annotated[str, limit_text(4000), NoNul, NotBlank]
# A code or a document number. Digits become Western, and leading zeros stay.
Identifier = Annotated[str, limit_text(40), NoNul, AfterValidator(normalize_identifier), NotBlank]
Email = Annotated[str, limit_text(254), AfterValidator(normalize_email)]
Phone = Annotated[Identifier, AfterValidator(validate_phone)]
SearchText = Annotated[str, limit_text(200), NoNul]

OptionalName = Annotated[Name | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
OptionalIdentifier = Annotated[Identifier | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]

CalendarDate = Annotated[date, BeforeValidator(parse_date), AfterValidator(validate_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]
Weekday = Annotated[int, Field(ge=1, le=7)]
