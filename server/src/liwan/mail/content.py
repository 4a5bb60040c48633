"""The content of a mail, and the layout that renders it as HTML and as text."""

from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from liwan.core.countries import Locale

PRODUCT_NAMES: dict[Locale, str] = {"ar": "ليوان", "en": "Liwan"}

TEMPLATES = Environment(
    loader=PackageLoader("liwan.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailTable:
    """Rows of (label, value) under an optional title."""

    rows: Sequence[tuple[str, str]]
    title: str | None = None


@dataclass(frozen=True)
class Mail:
    """Plain text in one language, shown in the order of the fields. The layout escapes it."""

    subject: str
    paragraphs: Sequence[str] = ()
    code: str | None = None
    tables: Sequence[MailTable] = ()
    footnote: str | None = None


def render_mail(template_name: str, mail: Mail, locale: Locale, brand_name: str | None) -> str:
    return TEMPLATES.get_template(template_name).render(
        mail=mail, locale=locale, brand_name=brand_name, product_name=PRODUCT_NAMES[locale]
    )


def isolate_text(text: str) -> str:
    """Keep an address, a code or a name in its own direction inside a sentence."""
    return f"\u2068{text}\u2069"
