"""The sections that the income statement and the balance sheet share."""

import uuid
from collections.abc import Mapping, Sequence
from decimal import Decimal

from liwan.core.countries import Locale
from liwan.core.money import ZERO
from liwan.documents.tables import Column, Row, RowStyle
from liwan.documents.translations import Text
from liwan.ledger.models import AccountType
from liwan.ledger.totals import AccountActivity
from liwan.reports import labels
from liwan.reports.schemas import StatementRow, StatementSection

DEBIT_ACCOUNT_TYPES: tuple[AccountType, ...] = ("asset", "expense")


def build_section(
    accounts: Sequence[AccountActivity],
    account_type: AccountType,
    balances: Mapping[uuid.UUID, Decimal],
    computed_rows: Sequence[StatementRow] = (),
) -> StatementSection:
    """List the accounts of `account_type` that have a balance. In `balances`, debit is positive."""
    sign = 1 if account_type in DEBIT_ACCOUNT_TYPES else -1
    account_rows = (
        StatementRow(
            account_id=account.account_id,
            code=account.code,
            name=account.name,
            amount=sign * balances.get(account.account_id, ZERO),
        )
        for account in accounts
        if account.type == account_type
    )
    rows = [row for row in (*account_rows, *computed_rows) if row.amount]
    return StatementSection(rows=rows, total=sum((row.amount for row in rows), ZERO))


def build_columns(locale: Locale) -> list[Column]:
    return [
        Column(labels.CODE.translate(locale), "code"),
        Column(labels.ACCOUNT.translate(locale), width=50),
        Column(labels.AMOUNT.translate(locale), "amount"),
    ]


def build_section_rows(
    locale: Locale,
    section: StatementSection,
    heading: Text,
    total_label: Text,
    total_style: RowStyle = "subtotal",
) -> list[Row]:
    return [
        Row([heading.translate(locale)], "heading"),
        *(Row([row.code, row.name, row.amount]) for row in section.rows),
        Row([None, total_label.translate(locale), section.total], total_style),
    ]
