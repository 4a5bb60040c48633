"""The empty workbook of each kind of import, with a sheet that explains its columns."""

from functools import partial

from liwan.core.context import CompanyContext
from liwan.documents.formatting import Formatter
from liwan.documents.pdf import run_in_render_thread
from liwan.documents.tables import Column, Row, TableDocument
from liwan.documents.translations import Text
from liwan.documents.xlsx import XLSX_MEDIA_TYPE, build_workbook
from liwan.imports import fields
from liwan.imports.schemas import ImportKind
from liwan.jobs.service import JobFile

TITLES: dict[ImportKind, Text] = {
    "units": Text("Units", "الوحدات"),
    "contracts": Text("Contracts", "العقود"),
    "cheques": Text("Cheques", "الشيكات"),
    "balances": Text("Opening balances", "الأرصدة الافتتاحية"),
}
GUIDE = Text("Guide", "إرشادات")
GUIDE_COLUMNS = [
    (Text("Column", "العمود"), 24),
    (Text("Needed", "مطلوب"), 12),
    (Text("What to write", "ما يُكتب فيه"), 80),
]
REQUIRED = Text("Yes", "نعم")
DATE_HINT = Text("A date, day first: 25/03/2027", "تاريخ يبدأ باليوم: 25/03/2027")

HINTS: dict[tuple[ImportKind, fields.Field], Text] = {
    ("contracts", fields.AMOUNT): Text(
        "The rent of the whole term, before VAT", "إيجار مدة العقد كاملة قبل الضريبة"
    ),
    ("contracts", fields.TENANT): Text(
        "For a vacant unit, leave this, the dates and the amount empty",
        "للوحدة الشاغرة اترك المستأجر والتواريخ والمبلغ فارغة",
    ),
    ("contracts", fields.DEPOSIT): Text("The deposit that you hold", "مبلغ التأمين المحتفظ به"),
    ("contracts", fields.PAID): Text(
        "The rent received so far on this contract, with VAT",
        "الإيجار المستلم على هذا العقد حتى الآن شاملًا الضريبة",
    ),
    ("contracts", fields.VAT_RATE): Text("A percentage: 5", "نسبة مئوية: 5"),
    ("cheques", fields.UNIT): Text(
        "With the building, links the cheque to the unit's lease",
        "مع المبنى، يربط الشيك بعقد إيجار الوحدة",
    ),
    ("cheques", fields.PARTY): Text(
        "Needed for a cheque without a unit", "مطلوب للشيك غير المرتبط بوحدة"
    ),
    ("balances", fields.ACCOUNT_CODE): Text(
        "A code from your chart of accounts", "رمز من دليل حساباتك"
    ),
}


def list_columns(context: CompanyContext, import_fields: list[fields.Field]) -> list[Column]:
    return [Column(f.label.translate(context.locale), f.kind, width=20) for f in import_fields]


def get_hint(context: CompanyContext, kind: ImportKind, field: fields.Field) -> str:
    statuses = fields.CHEQUE_STATUSES if kind == "cheques" else fields.CONTRACT_STATUSES
    labels_by_field = {
        fields.TYPE: fields.UNIT_TYPES.labels.values(),
        fields.INTERVAL: fields.INTERVALS.labels.values(),
        fields.DIRECTION: fields.DIRECTIONS.labels.values(),
        fields.PURPOSE: fields.CHEQUE_PURPOSES.labels.values(),
        fields.STATUS: statuses.labels.values(),
    }
    if field in labels_by_field:
        return " / ".join(label.translate(context.locale) for label in labels_by_field[field])
    hint = DATE_HINT if field.kind == "date" else HINTS.get((kind, field))
    return hint.translate(context.locale) if hint else ""


async def build_template(context: CompanyContext, kind: ImportKind) -> JobFile:
    locale = context.locale
    title = TITLES[kind].translate(locale)
    guide_rows = [
        Row(
            [
                field.label.translate(locale),
                REQUIRED.translate(locale) if field in fields.REQUIRED_FIELDS[kind] else "",
                get_hint(context, kind, field),
            ]
        )
        for field in fields.FIELDS[kind]
    ]
    guide_columns = [Column(text.translate(locale), width=width) for text, width in GUIDE_COLUMNS]
    sheets = [
        TableDocument(title, title, list_columns(context, fields.FIELDS[kind]), []),
        TableDocument(GUIDE.translate(locale), title, guide_columns, guide_rows),
    ]
    formatter = Formatter(context.company, locale)
    content = await run_in_render_thread(partial(build_workbook, formatter, sheets))
    return JobFile(f"{title}.xlsx", XLSX_MEDIA_TYPE, content)
