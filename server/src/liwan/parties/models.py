from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from liwan.core.models import (
    CompanyRecord,
    Entity,
    Versioned,
    build_choice_check,
    build_search_column,
    build_search_index,
    build_sort_column,
)

PartyKind = Literal["person", "company"]


class Party(Versioned, CompanyRecord):
    __tablename__ = "parties"
    __table_args__ = (
        build_choice_check("kind", PartyKind),
        Index(None, "company_id", "sort_key", "id", postgresql_include=["search_text"]),
        Index(None, "company_id", "kind", "sort_key", "id", postgresql_include=["search_text"]),
        build_search_index("parties"),
    )
    audited_entity = Entity("party", screen="parties")

    name: Mapped[str]
    kind: Mapped[PartyKind]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    id_number: Mapped[str | None]
    sort_key: Mapped[str] = build_sort_column("name")
    search_text: Mapped[str] = build_search_column(
        "name", "translate(phone, ' ()-', '')", "id_number"
    )
