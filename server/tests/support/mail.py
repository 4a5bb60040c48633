"""Reads the mail outbox."""

from dev.server.mailers import find_code


def list_mail(server, email):
    """List the queued mail to `email`, oldest first: {"subject", "text", "html"}."""
    return server.database.execute(
        "SELECT subject, text_body AS text, html_body AS html FROM outbox_messages "
        "WHERE recipient = %s ORDER BY created_at",
        [email],
    ).fetchall()


def get_mailed_code(server, email):
    """Return the newest one-time code that was mailed to `email`."""
    codes = [find_code(mail["text"]) for mail in list_mail(server, email)]
    return [code for code in codes if code][-1]
