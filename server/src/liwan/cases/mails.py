"""The mail that tells a member about an assigned case."""

from functools import partial

from liwan.cases.models import Case
from liwan.core.context import CompanyContext, CompanyProfile
from liwan.core.countries import Locale
from liwan.documents.translations import Text
from liwan.mail.content import Mail, MailTable
from liwan.mail.formatting import MailFormatter
from liwan.mail.service import queue_member_mail

SUBJECT = Text("A case is assigned to you: {title}", "أُسندت إليك قضية: {title}")
COURT_NUMBER = Text("Court number", "رقم القضية")
CLAIM_AMOUNT = Text("Claim amount", "مبلغ المطالبة")
FOOTNOTE = Text(
    "Open Cases in the Liwan app for its hearings and files.",
    "افتح القضايا في تطبيق ليوان للاطلاع على جلساتها ومرفقاتها.",
)


async def notify_assignee(context: CompanyContext, case: Case) -> None:
    """Mail the assignee, unless the assignee made the change."""
    if case.assignee_id is None or (context.member and context.member.id == case.assignee_id):
        return
    build_mail = partial(build_assignment_mail, case, context.company)
    await queue_member_mail(context, case.assignee_id, build_mail, screen="cases")


def build_assignment_mail(case: Case, company: CompanyProfile, locale: Locale) -> Mail:
    formatter = MailFormatter(company, locale)
    rows = []
    if case.court_number:
        rows.append((COURT_NUMBER.translate(locale), case.court_number))
    if case.claim_amount:
        rows.append((CLAIM_AMOUNT.translate(locale), formatter.format_money(case.claim_amount)))
    return Mail(
        SUBJECT.translate(locale, title=formatter.format_text(case.title)),
        paragraphs=[case.description] if case.description else [],
        tables=[MailTable(rows)] if rows else [],
        footnote=FOOTNOTE.translate(locale),
    )
