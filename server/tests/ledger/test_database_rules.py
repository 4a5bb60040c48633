"""These statements run as the tables' owner, past every check of the API."""

import pytest
from psycopg.errors import CheckViolation, InsufficientPrivilege

from tests.support.ledger import build_entry_body, create_entry

POST_DRAFT = """
    WITH entry AS (UPDATE journal_entries SET posted = true, number = 99 WHERE id = %(id)s)
    UPDATE journal_lines SET entry_number = 99, entry_date = '2026-03-10' WHERE entry_id = %(id)s
"""


@pytest.fixture
def entry(owner, accounts):
    return create_entry(owner, accounts["5100"], accounts["1120"])


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE journal_entries SET memo = 'Changed' WHERE id = %(id)s",
        "UPDATE journal_entries SET posted = false, number = NULL WHERE id = %(id)s",
        "DELETE FROM journal_entries WHERE id = %(id)s",
        "UPDATE journal_lines SET debit = credit, credit = debit WHERE entry_id = %(id)s",
        "DELETE FROM journal_lines WHERE entry_id = %(id)s",
        "TRUNCATE journal_entries CASCADE",
    ],
)
def test_posted_entry_cannot_be_changed(server, entry, statement):
    with pytest.raises(InsufficientPrivilege):
        server.database.execute(statement, entry)


@pytest.mark.parametrize("posting_columns", ["entry_number, entry_date", "NULL, NULL"])
def test_posted_entry_takes_no_new_lines_even_if_they_balance(server, entry, posting_columns):
    statement = f"""
        INSERT INTO journal_lines (
            company_id, entry_id, line_index, account_id, debit, credit, entry_number, entry_date
        )
        SELECT company_id, entry_id, line_index + 2, account_id, debit, credit, {posting_columns}
        FROM journal_lines WHERE entry_id = %(id)s
    """

    with pytest.raises(CheckViolation, match="do not match"):
        server.database.execute(statement, entry)


def test_unbalanced_draft_cannot_become_posted(server, owner, accounts):
    body = build_entry_body(accounts["5100"], accounts["1120"], posted=False)
    body["lines"][1]["credit"] = "90"
    draft = owner.create("/journal-entries", body)

    with pytest.raises(CheckViolation, match="do not match"):
        server.database.execute(POST_DRAFT, draft)


def test_posted_entry_cannot_be_empty(server, owner):
    with pytest.raises(CheckViolation, match="do not match"):
        server.database.execute(
            "INSERT INTO journal_entries (company_id, number, posted, date, memo, amount) "
            "VALUES (%s, 1, true, '2026-03-10', '', 0)",
            [owner.company_id],
        )
