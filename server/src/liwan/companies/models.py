import uuid

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    Index,
    Integer,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from liwan.core.countries import CountryCode, Currency, Locale, TimeZone
from liwan.core.models import (
    CompanyRecord,
    Entity,
    Record,
    Versioned,
    build_choice_check,
    build_reference,
    build_search_index,
)
from liwan.core.permissions import MembershipStatus, Role, Screen


class Company(Versioned, Record):
    __tablename__ = "companies"
    __table_args__ = (
        build_choice_check("country", CountryCode),
        build_choice_check("currency", Currency),
        build_choice_check("default_locale", Locale),
    )
    audited_entity = Entity("company", screen=None)

    name_ar: Mapped[str]
    name_en: Mapped[str]
    country: Mapped[CountryCode]
    currency: Mapped[Currency]
    time_zone: Mapped[TimeZone]
    weekend_days: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    default_locale: Mapped[Locale]
    created_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"))


class Membership(Versioned, CompanyRecord):
    __tablename__ = "memberships"
    __table_args__ = (
        build_reference("party_id", "parties"),
        build_choice_check("role", Role),
        build_choice_check("status", MembershipStatus),
        CheckConstraint(
            "(role = 'customer') = (party_id IS NOT NULL) "
            "OR (status = 'removed' AND party_id IS NULL)",
            name="customer_party",
        ),
        UniqueConstraint("user_id", "company_id", info={"column": "email"}),
        Index(None, "company_id", "party_id"),
        Index(None, "company_id", "sort_key", "id"),
        Index(
            None,
            "invite_email",
            "company_id",
            unique=True,
            postgresql_where=text("status = 'invited'"),
            info={"column": "email"},
        ),
        build_search_index("memberships"),
    )
    audited_entity = Entity("membership", screen=None)

    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id"))
    # Null for the founding membership of a company, which no invitation created.
    invite_email: Mapped[str | None]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    is_supervisor: Mapped[bool] = mapped_column(default=False)
    is_technician: Mapped[bool] = mapped_column(default=False)
    # Only a customer has one. A removed customer loses it when the party is deleted.
    party_id: Mapped[uuid.UUID | None]
    # Triggers write both columns from the user's name and email, or from the invited address.
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), server_default="", deferred=True)
    search_text: Mapped[str] = mapped_column(Text(collation="C"), server_default="", deferred=True)


class Permission(CompanyRecord):
    """One row of a member's matrix. Owners, admins and customers have none."""

    __tablename__ = "permissions"
    __table_args__ = (
        build_reference("membership_id", "memberships", ondelete="CASCADE"),
        build_choice_check("screen", Screen),
        UniqueConstraint("company_id", "membership_id", "screen"),
    )
    audited_entity = Entity("permission", screen=None)

    membership_id: Mapped[uuid.UUID]
    screen: Mapped[Screen]
    can_view: Mapped[bool] = mapped_column(default=False)
    can_create: Mapped[bool] = mapped_column(default=False)
    can_edit: Mapped[bool] = mapped_column(default=False)
    can_delete: Mapped[bool] = mapped_column(default=False)
