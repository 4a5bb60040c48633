"""The wording of the mail about requests and visits."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, Literal

from babel.dates import format_date, format_time

from liwan.core.context import CompanyProfile
from liwan.core.counters import format_record_number
from liwan.core.countries import Locale
from liwan.mail.content import Mail, MailTable, isolate_text
from liwan.mail.formatting import MailFormatter

VisitEvent = Literal["confirmed", "rescheduled", "cancelled", "unassigned"]

TEXTS: dict[Locale, dict[str, str]] = {
    "en": {
        "confirmed": "Visit confirmed: {start}",
        "rescheduled": "Visit moved to {start}",
        "cancelled": "Visit cancelled: {start}",
        "unassigned": "Visit no longer assigned to you: {start}",
        "assigned": "Request {number} is assigned to you",
        "separator": ", ",
        "location": "Place",
        "start": "Time",
        "previous_start": "Previous time",
        "technician": "Technician",
        "reason": "Reason",
        "type": "Type",
        "maintenance": "Maintenance",
        "material": "Material",
        "other": "Other",
        "footnote": "Open the Liwan app for the details.",
    },
    "ar": {
        "confirmed": "تم تأكيد الزيارة: {start}",
        "rescheduled": "تم تغيير موعد الزيارة إلى {start}",
        "cancelled": "تم إلغاء الزيارة: {start}",
        "unassigned": "لم تعد الزيارة مسندة إليك: {start}",
        "assigned": "أُسند إليك الطلب {number}",
        "separator": "، ",
        "location": "المكان",
        "start": "الموعد",
        "previous_start": "الموعد السابق",
        "technician": "الفني",
        "reason": "السبب",
        "type": "النوع",
        "maintenance": "صيانة",
        "material": "مواد",
        "other": "أخرى",
        "footnote": "افتح تطبيق ليوان للاطلاع على التفاصيل.",
    },
}


def format_start(start: datetime, company: CompanyProfile, locale: Locale) -> str:
    local_start = start.astimezone(company.zone)
    day = format_date(local_start, "EEEE d MMMM y", locale=locale)
    clock_time = format_time(local_start, "h:mm a", locale=locale)
    formatter = MailFormatter(company, locale)
    return formatter.convert_digits(formatter.join_details(day, clock_time))


def format_location(record: Mapping[str, Any], locale: Locale) -> str:
    labels = filter(None, [record["building_name"], record["unit_code"]])
    return TEXTS[locale]["separator"].join(map(isolate_text, labels))


def build_visit_mail(
    visit: Mapping[str, Any], event: VisitEvent, company: CompanyProfile, locale: Locale
) -> Mail:
    """Build the mail from fields that both the customer and the technician may read."""
    texts = TEXTS[locale]
    start = format_start(visit["start"], company, locale)
    rows = [(texts["location"], format_location(visit, locale)), (texts["start"], start)]
    if event == "rescheduled" and visit["previous_start"]:
        previous_start = format_start(visit["previous_start"], company, locale)
        rows.append((texts["previous_start"], previous_start))
    if event in ("confirmed", "rescheduled") and visit["technician_name"]:
        rows.append((texts["technician"], visit["technician_name"]))
    if visit["cancellation_reason"]:
        rows.append((texts["reason"], visit["cancellation_reason"]))
    return Mail(
        subject=texts[event].format(start=start),
        tables=[MailTable(rows)],
        footnote=texts["footnote"],
    )


def build_assignment_mail(request: Mapping[str, Any], locale: Locale) -> Mail:
    texts = TEXTS[locale]
    rows = [
        (texts["location"], format_location(request, locale)),
        (texts["type"], texts[request["type"]]),
    ]
    return Mail(
        subject=texts["assigned"].format(number=format_record_number("request", request["number"])),
        paragraphs=[request["description"]],
        tables=[MailTable(rows)],
        footnote=texts["footnote"],
    )
