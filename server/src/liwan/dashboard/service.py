from liwan.core.context import CompanyContext
from liwan.dashboard.schemas import Dashboard
from liwan.occupancy.buildings import count_company_units


async def get_dashboard(context: CompanyContext) -> Dashboard:
    units = await count_company_units(context) if context.has_permission("properties") else None
    return Dashboard(
        vacant_unit_count=units.vacant_unit_count if units else None,
        rented_unit_count=units.rented_unit_count if units else None,
        renewing_unit_count=units.renewing_unit_count if units else None,
    )
