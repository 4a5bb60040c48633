from sqlalchemy import func, literal_column, select, true

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.lists import TODAY
from liwan.core.models import select_label
from liwan.core.paging import PageQuery, RowPage, fetch_page
from liwan.occupancy.status import IS_CURRENT
from liwan.properties.models import Building, Unit
from liwan.rent.figures import select_balance, select_overdue_amount
from liwan.rent.models import UnpaidItem

NEXT_PAYMENT = (
    select(UnpaidItem.due_date, func.sum(UnpaidItem.amount).label("amount"))
    .where(
        UnpaidItem.company_id == Contract.company_id,
        UnpaidItem.contract_id == Contract.id,
        UnpaidItem.due_date >= TODAY,
    )
    .group_by(UnpaidItem.due_date)
    .order_by(UnpaidItem.due_date)
    .limit(literal_column("1"))
    .lateral("next_payment")
)

SELECT_CURRENT_LEASES = (
    select(
        Contract.id,
        Contract.number,
        Contract.start_date,
        Contract.end_date,
        Contract.unit_id,
        Contract.building_id,
        select_label(Unit.code, Contract.unit_id).label("unit_code"),
        select_label(Unit.type, Contract.unit_id).label("unit_type"),
        select_label(Building.name, Contract.building_id).label("building_name"),
        select_balance(TODAY).label("balance"),
        select_overdue_amount(TODAY).label("overdue_amount"),
        NEXT_PAYMENT.c.due_date.label("next_payment_date"),
        NEXT_PAYMENT.c.amount.label("next_payment_amount"),
    )
    .outerjoin_from(Contract, NEXT_PAYMENT, true())
    .where(IS_CURRENT, Contract.unit_id.is_not(None))
)


async def list_customer_leases(context: CompanyContext, query: PageQuery) -> RowPage:
    """List the leases that cover today and whose tenant is the customer's party."""
    statement = SELECT_CURRENT_LEASES.where(
        Contract.company_id == context.company.id,
        Contract.tenant_party_id == context.get_member().party_id,
    ).params(today=context.today)
    return await fetch_page(context.session, statement, query, order_by=[Contract.number])
