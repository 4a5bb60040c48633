"""Parses amounts, codes and dates as people type them. What is ambiguous is an error."""

import re
from datetime import date
from functools import cache

from babel.dates import get_month_names

from liwan.core.countries import DECIMALS_BY_CURRENCY, Currency
from liwan.core.errors import ErrorParams
from liwan.core.schemas import MAX_YEAR, MIN_YEAR
from liwan.imports.schemas import RowErrorCode
from liwan.imports.text import fold_label, fold_text

CURRENCY_SPELLINGS: dict[Currency, list[str]] = {
    "KWD": ["KD", "د.ك", "دينار", "دينار كويتي"],
    "AED": ["Dh", "Dhs", "د.إ", "درهم", "درهم إماراتي"],
    "SAR": ["SR", "ر.س", "ريال", "ريال سعودي"],
    "QAR": ["QR", "ر.ق", "ريال", "ريال قطري"],
    "BHD": ["BD", "د.ب", "دينار", "دينار بحريني"],
    "OMR": ["RO", "ر.ع", "ريال", "ريال عماني"],
}
OTHER_CURRENCY_SPELLINGS = {"$", "€", "£", "usd", "eur", "gbp", "دولار", "يورو"}

AMOUNT_PATTERN = re.compile(r"(?P<before>\D*?)(?P<number>[-(]?\.?\d.*?\)?)(?P<after>[^\d()-]*)")
SPACED_THOUSANDS_PATTERN = re.compile(r"(?<=\d)[ '’](?=\d{3}(?!\d))")
DOTTED_THOUSANDS_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
THREE_DIGITS_AFTER_COMMA_PATTERN = re.compile(r"-?\d{1,3},\d{3}")
# What a spreadsheet makes of a long number, of "1-2", and of a date in a cell without a format.
EXPONENT_PATTERN = re.compile(r"-?\d(\.\d+)?E\+\d+", re.IGNORECASE)
CONVERTED_DATE_PATTERN = re.compile(r"20\d\d-\d\d-\d\d|\d\d?-(?P<month>[A-Z][a-z]{2})")
DATE_SERIAL_PATTERN = re.compile(r"[3-6]\d{4}(\.\d+)?")
WHOLE_FLOAT_PATTERN = re.compile(r"\d+\.0")
SEPARATOR = r"\s*[-/.\s,،]\s*"
DATE_PATTERN = re.compile(
    rf"(\w+){SEPARATOR}(\w+){SEPARATOR}(\d+)\s*م?(?:[ t]\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)?"
)
HIJRI_YEARS = range(1350, 1550)


class CellError(Exception):
    def __init__(self, code: RowErrorCode, params: ErrorParams | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.params = params or {}


def remove_currency(text: str, currency: Currency) -> str:
    """Return the number of an amount such as "KD 1 250.750" or "(50)", as the forms take it."""
    if EXPONENT_PATTERN.fullmatch(text):
        raise CellError("scientific_notation")
    match = AMOUNT_PATTERN.fullmatch(fold_text(text).replace("−", "-").removesuffix("/-"))
    if match is None:
        raise CellError("invalid_number")
    before, number, after = match["before"], match["number"], match["after"]
    # The dot of "KD.500" ends the abbreviation or starts the fraction.
    if before and number.startswith("."):
        raise CellError("invalid_number")
    symbol = re.sub(r"[\s.(-]", "", before + after)
    if symbol and symbol not in list_spellings(currency):
        is_currency = is_foreign_currency(symbol, currency)
        raise CellError(
            "currency_mismatch" if is_currency else "invalid_number", {"currency": currency}
        )
    is_negative = any(sign in before + number for sign in "-(")
    digits = SPACED_THOUSANDS_PATTERN.sub("", number.strip("-()"))
    if DECIMALS_BY_CURRENCY[currency] < 3 and DOTTED_THOUSANDS_PATTERN.fullmatch(digits):
        raise CellError("ambiguous_point")
    return f"-{digits}" if is_negative else digits


def reject_ambiguous_comma(number: str, currency: Currency) -> None:
    """Refuse a `number` such as 450,250, whose last digits could be the fraction of `currency`."""
    if DECIMALS_BY_CURRENCY[currency] == 3 and THREE_DIGITS_AFTER_COMMA_PATTERN.fullmatch(number):
        raise CellError("ambiguous_comma")


def is_foreign_currency(symbol: str, currency: Currency) -> bool:
    known_spellings = OTHER_CURRENCY_SPELLINGS.union(*map(list_spellings, CURRENCY_SPELLINGS))
    return symbol in known_spellings - list_spellings(currency)


@cache
def list_spellings(currency: Currency) -> set[str]:
    return {fold_label(spelling) for spelling in (currency, *CURRENCY_SPELLINGS[currency])}


def parse_code(text: str) -> str:
    """Return a code or a phone number, unless a spreadsheet has converted it to something else."""
    if EXPONENT_PATTERN.fullmatch(text):
        raise CellError("scientific_notation")
    match = CONVERTED_DATE_PATTERN.fullmatch(text)
    if match and (match["month"] is None or match["month"].lower() in get_month_numbers()):
        raise CellError("converted_to_date")
    if WHOLE_FLOAT_PATTERN.fullmatch(text):
        return text.removesuffix(".0")
    # A leading apostrophe keeps a spreadsheet from dropping leading zeros.
    return text.removeprefix("'")


@cache
def get_month_numbers() -> dict[str, int]:
    return {"sept": 9} | {
        fold_label(name): number
        for locale in ("en", "ar")
        for width in ("wide", "abbreviated")
        for number, name in get_month_names(width, locale=locale).items()
    }


def parse_date(text: str) -> date:
    """Parse year-month-day, day/month/year, or a date with the month's name."""
    match = DATE_PATTERN.fullmatch(fold_text(text))
    if match is None:
        raise CellError("date_serial" if DATE_SERIAL_PATTERN.fullmatch(text) else "invalid_date")
    first, second, third = match.groups()
    months = get_month_numbers()
    if first in months:
        first, second = second, first
    day, month, year = (third, second, first) if len(first) == 4 else (first, second, third)

    if len(year) == 2:
        # Excel writes 3-Apr-27. In 03/04/27, the year could stand first.
        if month not in months:
            raise CellError("two_digit_year")
        year = f"20{year}"
    month = str(months.get(month, month))
    if not all(part.isascii() and part.isdigit() and len(part) <= 4 for part in (day, month, year)):
        raise CellError("invalid_date")
    return build_date(int(year), int(month), int(day))


def build_date(year: int, month: int, day: int) -> date:
    if year in HIJRI_YEARS:
        raise CellError("hijri_date")
    if 12 < month <= 31 and day <= 12:
        raise CellError("date_not_day_first", {"expectedOrder": "DD/MM/YYYY"})
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise CellError("invalid_date")
    try:
        return date(year, month, day)
    except ValueError as error:
        raise CellError("invalid_date") from error
