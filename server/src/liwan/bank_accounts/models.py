import uuid

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_reference,
    build_search_column,
)


class BankAccount(Versioned, CompanyRecord):
    """One of the company's own accounts at a bank."""

    __tablename__ = "bank_accounts"
    __table_args__ = (
        build_reference("account_id", "accounts"),
        UniqueConstraint("company_id", "search_text", info={"column": "name"}),
    )
    audited_entity = Entity("bank_account", screen="cheques")

    name: Mapped[str]
    bank: Mapped[str]
    iban: Mapped[str | None]
    # The ledger account that it posts to. None stands for the standard bank account, 1120.
    account_id: Mapped[uuid.UUID | None]
    search_text: Mapped[str] = build_search_column("name")
