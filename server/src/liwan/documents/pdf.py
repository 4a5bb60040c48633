"""Renders Jinja templates to PDF. A feature keeps its templates in its own `templates/`."""

import asyncio
import atexit
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from pathlib import Path
from typing import TYPE_CHECKING, Any, TypeVar

import jinja2

from liwan.documents import translations
from liwan.documents.formatting import Formatter, detect_direction, isolate_code

if TYPE_CHECKING:
    import weasyprint

PDF_MEDIA_TYPE = "application/pdf"
PACKAGE_DIRECTORY = Path(__file__).parent

# One thread, because the font configuration is shared and layout holds the interpreter lock.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="document")

TEMPLATES = jinja2.Environment(
    loader=jinja2.FileSystemLoader(PACKAGE_DIRECTORY.parent),
    autoescape=True,
    undefined=jinja2.StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)

Result = TypeVar("Result")


async def run_in_render_thread(function: Callable[[], Result]) -> Result:
    return await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, function)


async def render_pdf(formatter: Formatter, template_name: str, **values: Any) -> bytes:
    """Render a template that extends `documents/templates/base.html`.

    `template_name` is relative to the `liwan` package. `values` must hold `title`.
    """
    return await run_in_render_thread(
        lambda: bytes(lay_out_template(formatter, template_name, values).write_pdf())
    )


def lay_out_template(
    formatter: Formatter, template_name: str, values: dict[str, Any]
) -> "weasyprint.Document":
    # The import takes a second and 40 MB, which a process that renders nothing is spared.
    import weasyprint

    html = TEMPLATES.get_template(template_name).render(
        formatter=formatter,
        labels=translations,
        translate=formatter.translate,
        format_amount=formatter.format_amount,
        format_date=formatter.format_date,
        format_number=formatter.format_number,
        format_text=formatter.format_text,
        format_code=isolate_code,
        detect_direction=detect_direction,
        **values,
    )
    stylesheet, font_configuration = load_stylesheet()
    # No protocol is allowed, so the document loads nothing, whatever its text names.
    url_fetcher = weasyprint.URLFetcher(allowed_protocols=())
    return weasyprint.HTML(string=html, url_fetcher=url_fetcher).render(
        font_config=font_configuration, stylesheets=[stylesheet]
    )


@cache
def load_stylesheet() -> tuple[Any, Any]:
    """Return the shared stylesheet, and the font configuration that holds its fonts."""
    import weasyprint
    from weasyprint.text.fonts import FontConfiguration

    font_configuration = FontConfiguration()
    stylesheet = weasyprint.CSS(
        filename=PACKAGE_DIRECTORY / "templates" / "document.css",
        font_config=font_configuration,
        url_fetcher=weasyprint.URLFetcher(allowed_protocols=("file",)),
    )
    # The configuration deletes its temporary files when released, and needs modules to do so.
    atexit.register(load_stylesheet.cache_clear)
    return stylesheet, font_configuration
