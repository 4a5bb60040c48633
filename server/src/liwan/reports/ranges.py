"""The date range and the building that an accounting report covers."""

import uuid
from dataclasses import dataclass
from datetime import date

from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.records import get_referenced_record
from liwan.documents.translations import PERIOD_END, PERIOD_START
from liwan.ledger.account_ledger import check_date_range
from liwan.ledger.periods import load_ledger_periods
from liwan.properties.models import Building
from liwan.reports import labels


@dataclass(frozen=True, slots=True)
class ReportRange:
    date_from: date
    date_to: date
    # The start of the fiscal year that holds `date_from`.
    fiscal_year_start: date


async def resolve_range(
    context: CompanyContext, date_from: date | None, date_to: date | None
) -> ReportRange:
    """Default to the fiscal year to date."""
    periods = await load_ledger_periods(context)
    date_to = date_to or max(context.today, date_from or context.today)
    date_from = date_from or periods.get_fiscal_year_start(date_to)
    check_date_range(date_from, date_to)
    return ReportRange(date_from, date_to, periods.get_fiscal_year_start(date_from))


def describe_range(locale: Locale, date_from: date, date_to: date) -> list[tuple[str, date]]:
    return [(PERIOD_START.translate(locale), date_from), (PERIOD_END.translate(locale), date_to)]


async def describe_building(
    context: CompanyContext, building_id: uuid.UUID | None
) -> list[tuple[str, str]]:
    if building_id is None:
        return []
    building = await get_referenced_record(context, Building, building_id, "buildingId")
    return [(labels.BUILDING.translate(context.locale), building.name)]
