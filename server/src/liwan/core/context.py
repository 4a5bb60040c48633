"""Who is acting, in which company and in which transaction. Every service takes a context."""

import uuid
from dataclasses import dataclass, field
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from liwan.core.countries import DECIMALS_BY_CURRENCY, CountryCode, Currency, Locale
from liwan.core.database import Source, configure_transaction
from liwan.core.errors import ApiError
from liwan.core.money import currency_decimals
from liwan.core.permissions import Action, Member, Screen
from liwan.core.runtime import Runtime


@dataclass(frozen=True, slots=True)
class CompanyProfile:
    id: uuid.UUID
    name_ar: str
    name_en: str
    country: CountryCode
    currency: Currency
    time_zone: str
    weekend_days: list[int]
    default_locale: Locale

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.zone)

    def get_name(self, locale: Locale) -> str:
        return self.name_ar if locale == "ar" else self.name_en


@dataclass(slots=True)
class CompanyContext:
    """One transaction in one company. A scheduled task has no `user_id` and no `member`."""

    runtime: Runtime
    session: AsyncSession
    company: CompanyProfile
    user_id: uuid.UUID | None
    member: Member | None
    source: Source
    locale: Locale
    # The company's calendar date, fixed for the length of the transaction.
    today: date = field(init=False)

    def __post_init__(self) -> None:
        self.today = datetime.now(self.company.zone).date()

    async def activate(self) -> None:
        """Restrict the transaction to the company, and use its currency for amounts."""
        self.activate_currency()
        await configure_transaction(
            self.session, company_id=self.company.id, user_id=self.user_id, source=self.source
        )

    def activate_currency(self) -> None:
        currency_decimals.set(DECIMALS_BY_CURRENCY[self.company.currency])

    @property
    def is_customer(self) -> bool:
        return self.member is not None and self.member.role == "customer"

    @property
    def is_owner_or_admin(self) -> bool:
        return self.member is None or self.member.is_owner_or_admin

    def get_member(self) -> Member:
        if self.member is None:
            raise RuntimeError(f"the context with source={self.source} has no member")
        return self.member

    def has_permission(self, screen: Screen, action: Action = "view") -> bool:
        return self.member is None or self.member.has_permission(screen, action)

    def check_permission(self, screen: Screen, action: Action) -> None:
        if not self.has_permission(screen, action):
            raise ApiError(
                "permission_denied",
                f"the membership lacks action={action} on screen={screen}",
                params={"screen": screen, "action": action},
            )
