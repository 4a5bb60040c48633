"""Sends the outbox to a real SMTP server on loopback."""

import socket
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from pydantic import ValidationError

from liwan.mail.smtp import SmtpMailer, SmtpSettings
from tests.support.mail import list_mail
from tests.support.server import generate_email, run_concurrently
from tests.support.team import invite

REFUSED_ADDRESS = "refused@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == REFUSED_ADDRESS:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()


@pytest.fixture
def smtp_port(server, monkeypatch):
    """A free port that the worker sends an initially empty outbox to."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    monkeypatch.setattr(server.runtime, "mailer", build_mailer(f"smtp://127.0.0.1:{port}"))
    server.database.execute("DELETE FROM outbox_messages")
    return port


def build_mailer(smtp_url):
    return SmtpMailer(SmtpSettings(smtp_url=smtp_url, mail_from="Liwan <mail@example.com>"))


def send_mail(server, delay=timedelta()):
    with time_machine.travel(datetime.now(UTC) + delay):
        server.run_task("send_queued_mail")


def test_arabic_mail_arrives_as_text_and_html(server, owner, smtp_port):
    email = invite(owner, server.create_user(locale="ar").email)["email"]

    with run_smtp_server(smtp_port) as messages:
        send_mail(server)

    [message] = messages
    assert (message["From"], message["To"]) == ("Liwan <mail@example.com>", email)
    assert message["Subject"] == "انضم إلى مرسى العقارية على ليوان"
    assert "وصلتك دعوة" in message.get_body(("plain",)).get_content()
    assert 'dir="rtl"' in message.get_body(("html",)).get_content()


def test_long_outage_delays_mail_and_loses_none(server, owner, smtp_port):
    emails = {invite(owner, generate_email())["email"] for _ in range(2)}
    for day_count in range(20):
        send_mail(server, timedelta(days=day_count))

    with run_smtp_server(smtp_port) as messages:
        send_mail(server, timedelta(days=20))

    assert {message["To"] for message in messages} == emails


def test_concurrent_workers_send_each_mail_once(server, owner, smtp_port):
    emails = [invite(owner, generate_email())["email"] for _ in range(5)]

    with run_smtp_server(smtp_port) as messages:
        run_concurrently(*[lambda: server.run_task("send_queued_mail")] * 3)

    assert sorted(message["To"] for message in messages) == sorted(emails)


def test_refused_mail_waits_without_blocking_the_next(server, owner, smtp_port):
    invite(owner, REFUSED_ADDRESS)
    email = invite(owner, generate_email())["email"]

    with run_smtp_server(smtp_port) as messages:
        send_mail(server)

    assert [message["To"] for message in messages] == [email]
    assert len(list_mail(server, REFUSED_ADDRESS)) == 1


def test_refused_mail_is_dropped_after_fourteen_attempts(server, owner, smtp_port):
    invite(owner, REFUSED_ADDRESS)

    with run_smtp_server(smtp_port):
        for week_count in range(14):
            send_mail(server, timedelta(weeks=week_count))

    assert list_mail(server, REFUSED_ADDRESS) == []


def test_credentials_are_not_sent_without_tls(server, owner, smtp_port):
    server.runtime.mailer = build_mailer(f"smtp://user:secret@127.0.0.1:{smtp_port}")
    email = invite(owner, generate_email())["email"]

    with run_smtp_server(smtp_port) as messages:
        send_mail(server)

    assert (messages, len(list_mail(server, email))) == ([], 1)


def test_url_with_another_scheme_is_refused():
    with pytest.raises(ValidationError, match="smtp_url"):
        build_mailer("https://127.0.0.1")
