"""Fake mailers, so that development needs no mail server."""

import re
from email.message import EmailMessage

CODE_PATTERN = re.compile(r"^\d{6}$", re.MULTILINE)


def get_text_body(message: EmailMessage) -> str:
    body = message.get_body(("plain",))
    return body.get_content() if body else ""


def find_code(text: str) -> str | None:
    match = CODE_PATTERN.search(text)
    return match and match.group()


async def print_mail(message: EmailMessage) -> None:
    # Celery redirects stdout to its log, at a level that the dev worker shows.
    print(f"Mail to {message['To']}\n{get_text_body(message)}", flush=True)


class MemoryMailer:
    """Keeps the messages, which a temporary server lists at `GET /dev/mail?to=`."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def __call__(self, message: EmailMessage) -> None:
        self.messages.append(message)

    async def list_messages(self, to: str) -> list[dict[str, str | None]]:
        """List the messages to the address `to`, newest first."""
        return [
            {
                "subject": str(message["Subject"]),
                "text": get_text_body(message),
                "code": find_code(get_text_body(message)),
            }
            for message in reversed(self.messages)
            if message["To"] == to
        ]
