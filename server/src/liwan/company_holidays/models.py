import datetime

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped

from liwan.core.countries import Locale
from liwan.core.models import CompanyRecord, Entity, Versioned


class Holiday(Versioned, CompanyRecord):
    """The days from `date` through `end_date`, which are equal for a single day."""

    __tablename__ = "holidays"
    __table_args__ = (
        UniqueConstraint("company_id", "date"),
        CheckConstraint("end_date >= date", name="date_order"),
    )
    audited_entity = Entity("holiday", screen=None)

    name: Mapped[str]
    name_ar: Mapped[str | None]
    date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]

    def get_name(self, locale: Locale) -> str:
        return self.name_ar if locale == "ar" and self.name_ar else self.name
