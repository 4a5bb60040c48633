"""The labels of documents. Each feature declares its own beside its code."""

from dataclasses import dataclass

from liwan.core.countries import Locale


@dataclass(frozen=True, slots=True)
class Text:
    en: str
    ar: str

    def translate(self, locale: Locale, **values: object) -> str:
        """Return the text in `locale`, with its `{name}` placeholders filled from `values`."""
        return (self.ar if locale == "ar" else self.en).format(**values)


CURRENCY = Text("Currency", "العملة")
DATE = Text("Date", "التاريخ")
PAGE = Text("Page", "صفحة")
PAGE_COUNT_SEPARATOR = Text("of", "من")
PERIOD_START = Text("From", "من")
PERIOD_END = Text("To", "إلى")
AS_OF = Text("As of", "كما في")
TOTAL = Text("Total", "الإجمالي")
