"""Amounts: `Decimal` in Python, decimal strings with the currency's decimals in JSON."""

import re
from contextvars import ContextVar
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError

from liwan.core.text import convert_to_western_digits

# The decimals of the active company's currency. Entering a company context sets it.
currency_decimals: ContextVar[int] = ContextVar("currency_decimals")

ZERO = Decimal(0)
AMOUNT_LIMIT = Decimal(10) ** 12
MAX_DECIMAL_TEXT_LENGTH = 40

DECIMAL_PATTERN = re.compile(
    r"-?(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+)",
    re.ASCII,
)
ARABIC_SEPARATORS = str.maketrans({"٫": ".", "٬": ",", "،": ","})


def round_amount(amount: Decimal) -> Decimal:
    """Round half up to the decimals of the active currency."""
    return amount.quantize(Decimal(1).scaleb(-currency_decimals.get()), ROUND_HALF_UP)


def format_amount(amount: Decimal) -> str:
    """Return the JSON form of `amount`. A negative zero loses its sign."""
    return f"{amount:z.{currency_decimals.get()}f}"


def parse_decimal(value: object) -> Decimal:
    """Parse digits of any script, with commas only as thousands separators."""
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str | int):
        text = convert_to_western_digits(str(value)).translate(ARABIC_SEPARATORS).strip()
        if len(text) <= MAX_DECIMAL_TEXT_LENGTH and DECIMAL_PATTERN.fullmatch(text):
            return Decimal(text.replace(",", ""))
    raise PydanticCustomError("invalid_number", "must be a decimal string, such as '1250.750'")


def validate_amount(amount: Decimal) -> Decimal:
    if abs(amount) >= AMOUNT_LIMIT:
        raise PydanticCustomError("too_large", "must have at most 12 integer digits")
    if amount != round_amount(amount):
        raise PydanticCustomError(
            "too_many_decimals",
            "must have at most {decimals} decimals",
            {"decimals": currency_decimals.get()},
        )
    return amount


def reject_negative(amount: Decimal) -> Decimal:
    if amount < 0:
        raise PydanticCustomError("too_small", "must be 0 or greater")
    return amount


def require_positive(amount: Decimal) -> Decimal:
    if amount <= 0:
        raise PydanticCustomError("not_positive", "must be greater than 0")
    return amount


def validate_percentage(rate: Decimal) -> Decimal:
    if rate > 100:
        raise PydanticCustomError("too_large", "must be at most 100")
    if rate != round(rate, 2):
        raise PydanticCustomError("too_many_decimals", "must have at most 2 decimals")
    return rate


DECIMAL_STRING = WithJsonSchema({"type": "string", "examples": ["1250.75"]})

# For responses.
Amount = Annotated[Decimal, PlainSerializer(format_amount, when_used="json"), DECIMAL_STRING]
Percentage = Annotated[Decimal, DECIMAL_STRING]

# For requests.
DecimalInput = Annotated[Decimal, BeforeValidator(parse_decimal), DECIMAL_STRING]
SignedAmount = Annotated[DecimalInput, AfterValidator(validate_amount)]
NonNegativeAmount = Annotated[SignedAmount, AfterValidator(reject_negative)]
PositiveAmount = Annotated[SignedAmount, AfterValidator(require_positive)]
PercentageInput = Annotated[
    DecimalInput, AfterValidator(reject_negative), AfterValidator(validate_percentage)
]
