import re
import uuid
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from liwan.core.schemas import (
    BlankAsNone,
    Input,
    Name,
    Schema,
    Update,
    limit_text,
    normalize_identifier,
)

IBAN_PATTERN = re.compile(r"[A-Z]{2}\d{2}[A-Z\d]{11,30}", re.ASCII)


def has_valid_check_digits(iban: str) -> bool:
    """Apply the MOD 97-10 check of ISO 13616, in which A is 10 and Z is 35."""
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    return int(digits) % 97 == 1


def normalize_iban(text: str) -> str:
    iban = re.sub(r"[\s-]", "", normalize_identifier(text)).upper()
    if not (IBAN_PATTERN.fullmatch(iban) and has_valid_check_digits(iban)):
        raise PydanticCustomError("invalid_iban", "must be an IBAN with valid check digits")
    return iban


Iban = Annotated[str, limit_text(60), AfterValidator(normalize_iban)]
OptionalIban = Annotated[Iban | None, BlankAsNone]


class BankAccountInput(Input):
    name: Name
    bank: Name
    iban: OptionalIban = None
    account_id: uuid.UUID | None = None


class BankAccountUpdate(Update):
    name: Name | None = None
    bank: Name | None = None
    iban: OptionalIban = None
    account_id: uuid.UUID | None = None


class BankAccountResponse(Schema):
    id: uuid.UUID
    name: str
    bank: str
    iban: str | None
    account_id: uuid.UUID | None
    account_code: str | None
    account_name: str | None
    account_name_ar: str | None
    version: int


class BankResponse(Schema):
    name_en: str
    name_ar: str
