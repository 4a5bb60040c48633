import uuid
from functools import partial

import pytest

from liwan.mail.content import Mail, MailTable
from liwan.mail.service import queue_mail, queue_member_mail
from tests.support.mail import list_mail
from tests.support.server import generate_email

MAIL_BY_LOCALE = {"en": Mail("Rent is due"), "ar": Mail("حان موعد الإيجار")}


def mail_member(server, member, **options):
    queue = partial(queue_member_mail, **options)
    return server.call_service(member, queue, uuid.UUID(member.membership_id), MAIL_BY_LOCALE.get)


def render_mail(server, owner, mail):
    email = generate_email()
    server.call_service(owner, lambda context: queue_mail(context.session, email, "en", mail))
    return list_mail(server, email)[0]


def test_member_gets_right_to_left_mail_in_arabic(server, owner):
    owner.patch("/me", {"locale": "ar"})

    mail_member(server, owner)

    [mail] = list_mail(server, owner.email)
    assert mail["subject"] == "حان موعد الإيجار"
    assert '<html lang="ar" dir="rtl">' in mail["html"]


def test_unverified_address_gets_no_company_mail(server, owner):
    member = server.add_member(owner, is_verified=False)

    mail_member(server, member)

    assert list_mail(server, member.email) == []


def test_removed_member_gets_no_company_mail(server, owner):
    member = server.add_member(owner)
    owner.delete(f"/memberships/{member.membership_id}")

    mail_member(server, member)

    assert list_mail(server, member.email) == []


def test_member_gets_no_mail_about_a_screen_without_permission(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    mail_member(server, member, screen="cheques")

    assert list_mail(server, member.email) == []


def test_rolled_back_transaction_queues_nothing(server, owner):
    async def queue_and_fail(context):
        await queue_mail(context.session, owner.email, "en", Mail("Rent is due"))
        raise RuntimeError("the transaction failed")

    with pytest.raises(RuntimeError):
        server.call_service(owner, queue_and_fail)

    assert list_mail(server, owner.email) == []


def test_markup_stays_text(server, owner):
    markup = "<b>A & B</b>"

    mail = render_mail(
        server, owner, Mail(markup, [markup], tables=[MailTable([(markup, markup)])])
    )

    assert "<b>" not in mail["html"]
    assert mail["text"].count(markup) == 4


def test_subject_is_one_line(server, owner):
    mail = render_mail(server, owner, Mail("Marsa\r\nBcc: other@example.com"))

    assert mail["subject"] == "Marsa Bcc: other@example.com"
