"""The columns of the dashboard's statement, by the screen whose permission shows them."""

from typing import Any

from sqlalchemy import func, select

from liwan.cases.models import IS_NOT_CLOSED, Case, Hearing
from liwan.cheques.conditions import build_due_between_condition
from liwan.cheques.models import Cheque, ChequeTotal
from liwan.companies.models import Company, Membership
from liwan.contracts.models import Contract
from liwan.core.json_rows import limit_rows, select_json_rows
from liwan.core.lists import TODAY
from liwan.core.models import COMPANY_ID
from liwan.core.permissions import Screen
from liwan.core.summaries import sum_column
from liwan.dashboard.action_sources import ARREARS, SELECT_HEARINGS
from liwan.dashboard.parameters import FIRST_MONTH, LAST_DUE_DATE
from liwan.ledger.models import Account
from liwan.occupancy.buildings import SELECT_COMPANY_COUNTS
from liwan.properties.models import Unit
from liwan.rent.models import MonthlyCollection

SELECT_DUE_CHEQUE_COUNTS = select(
    sum_column(ChequeTotal.cheque_count).label("total"),
    sum_column(ChequeTotal.cheque_count, ChequeTotal.direction == "out").label("outward"),
).where(
    ChequeTotal.company_id == COMPANY_ID,
    build_due_between_condition(TODAY, LAST_DUE_DATE, ChequeTotal),
)
SELECT_OPEN_CASE_COUNT = select(func.count()).where(Case.company_id == COMPANY_ID, IS_NOT_CLOSED)
SELECT_NEXT_HEARING = limit_rows(
    SELECT_HEARINGS.with_only_columns(Hearing.date_time).order_by(Hearing.date_time), 1
)
SELECT_COLLECTIONS = select(MonthlyCollection.month, MonthlyCollection.amount).where(
    MonthlyCollection.company_id == COMPANY_ID, MonthlyCollection.month >= FIRST_MONTH
)

COLUMNS_BY_SCREEN: dict[Screen, list[Any]] = {
    "properties": [select_json_rows(SELECT_COMPANY_COUNTS).label("unit_counts")],
    "cheques": [select_json_rows(SELECT_DUE_CHEQUE_COUNTS).label("due_cheque_counts")],
    "cases": [
        SELECT_OPEN_CASE_COUNT.label("open_case_count"),
        SELECT_NEXT_HEARING.label("next_hearing_at"),
    ],
    "payments": [
        select(func.coalesce(func.sum(ARREARS.c.amount), 0)).label("overdue_amount"),
        select(func.count()).select_from(ARREARS).label("overdue_lease_count"),
        select_json_rows(SELECT_COLLECTIONS).label("collections"),
    ],
}


def select_has_rows(model: Any) -> Any:
    """Select whether the company has a row of `model`. The order forces a lookup by primary key."""
    first_id = select(model.id).where(model.company_id == COMPANY_ID).order_by(model.id)
    return limit_rows(first_id, 1).scalar_subquery().is_not(None)


HAS_COLLEAGUES = (
    select(func.count() > 1)
    .where(Membership.company_id == COMPANY_ID, Membership.party_id.is_(None))
    .where(Membership.status != "removed")
)
FIRST_STEP_COLUMNS = [
    select(Company.created_at).where(Company.id == COMPANY_ID).label("registered_at"),
    select_has_rows(Unit).label("has_units"),
    select_has_rows(Contract).label("has_contracts"),
    select_has_rows(Cheque).label("has_cheques"),
    select_has_rows(Account).label("has_accounts"),
    HAS_COLLEAGUES.label("has_colleagues"),
]
