"""The production mailer."""

from email.message import EmailMessage
from typing import Annotated
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl, NameEmail, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 30
REFUSAL_ERRORS = (
    aiosmtplib.SMTPRecipientsRefused,
    aiosmtplib.SMTPDataError,
    aiosmtplib.SMTPNotSupported,
)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: NameEmail


class MessageRefusedError(Exception):
    """The server is up and refused this one message."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def __call__(self, message: EmailMessage) -> None:
        url, sender = self.settings.smtp_url, self.settings.mail_from
        message["From"] = str(sender)
        uses_implicit_tls = url.scheme == "smtps"
        client = aiosmtplib.SMTP(
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            # Credentials require STARTTLS. Without them, it is used if the server offers it.
            start_tls=True if url.username and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        async with client:
            try:
                await client.send_message(message)
            except REFUSAL_ERRORS as error:
                raise MessageRefusedError(type(error).__name__) from error
