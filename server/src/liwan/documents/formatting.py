"""Numbers, dates and users' text as a document shows them."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property

import babel
from babel.dates import format_date
from babel.numbers import get_currency_name
from markupsafe import Markup

from liwan.core.context import CompanyProfile
from liwan.core.countries import DECIMALS_BY_CURRENCY, Locale
from liwan.core.schemas import DIRECTION_MARK_PATTERN
from liwan.documents.translations import Text

ARABIC_DIGITS = str.maketrans("0123456789.,", "٠١٢٣٤٥٦٧٨٩٫٬")
# Dates, codes and negative numbers, whose parts right-to-left text would reorder.
HYPHENATED_TOKEN_PATTERN = re.compile(r"(?:[A-Za-z\d]+|(?<!\S))(?:-[A-Za-z\d]+(?:[.,٫٬]\d+)*)+")
MAX_FULL_SIZE_AMOUNT_LENGTH = 15
LEFT_TO_RIGHT_ISOLATE = "\u2066"
FIRST_STRONG_ISOLATE = "\u2068"
POP_ISOLATE = "\u2069"


@dataclass(frozen=True)
class Formatter:
    company: CompanyProfile
    locale: Locale
    # Overrides the digits of the language and the company's country.
    has_western_digits: bool = False

    @cached_property
    def has_arabic_digits(self) -> bool:
        if self.locale != "ar" or self.has_western_digits:
            return False
        return babel.Locale("ar", self.company.country).default_numbering_system == "arab"

    @property
    def currency_name(self) -> str:
        return get_currency_name(self.company.currency, locale=self.locale)

    def translate(self, text: Text) -> str:
        return text.translate(self.locale)

    def format_number(self, number: int | Decimal) -> str:
        return isolate_code(self.convert_digits(f"{number:,}"))

    def format_amount(self, amount: Decimal) -> Markup:
        """Return HTML in which the fraction is smaller, so that it cannot read as thousands."""
        decimals = DECIMALS_BY_CURRENCY[self.company.currency]
        text = self.convert_digits(f"{amount:z,.{decimals}f}")
        template = Markup('<span class="figure {}">{}<small>{}</small></span>')
        size_class = "long" if len(text) > MAX_FULL_SIZE_AMOUNT_LENGTH else ""
        return template.format(size_class, text[: -decimals - 1], text[-decimals - 1 :])

    def format_date(self, day: date) -> str:
        if self.locale == "ar":
            return isolate_code(self.convert_digits(f"{day:%Y/%m/%d}"))
        return format_date(day, "d MMM y", locale="en")

    def format_text(self, text: str) -> str:
        """Isolate a user's text, so that it reads in order in a document of either direction."""
        text = DIRECTION_MARK_PATTERN.sub("", text)
        text = HYPHENATED_TOKEN_PATTERN.sub(lambda match: isolate_code(match[0]), text)
        return f"{FIRST_STRONG_ISOLATE}{text}{POP_ISOLATE}"

    def convert_digits(self, text: str) -> str:
        return text.translate(ARABIC_DIGITS) if self.has_arabic_digits else text


def detect_direction(value: object) -> str:
    """Return the direction of the first letter. Isolates alone do not survive a line break."""
    bidi_classes = map(unicodedata.bidirectional, value if isinstance(value, str) else "")
    first_class = next((name for name in bidi_classes if name in ("L", "R", "AL")), "L")
    return "ltr" if first_class == "L" else "rtl"


def isolate_code(text: str) -> str:
    """Keep an identifier left to right."""
    return f"{LEFT_TO_RIGHT_ISOLATE}{text}{POP_ISOLATE}"
