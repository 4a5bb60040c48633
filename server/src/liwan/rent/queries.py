"""Reads of charges and receipts. A customer reads only those of their own current leases."""

import uuid
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import aliased

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.counters import parse_record_number
from liwan.core.errors import NotFoundError
from liwan.core.models import join_on, select_label
from liwan.core.paging import RowPage, build_page_condition, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import find_matches
from liwan.core.text import build_unindexed_search_condition
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit
from liwan.rent.models import Charge, Receipt, UnpaidItem
from liwan.rent.schemas import ChargeQuery, ChargeState, ReceiptQuery

SELECT_CHARGES = select(
    Charge.id,
    Charge.contract_id,
    Charge.kind,
    Charge.due_date,
    Charge.amount,
    Charge.vat_amount,
    (Charge.amount + Charge.vat_amount).label("total_amount"),
    func.coalesce(select_label(UnpaidItem.amount, Charge.id), 0).label("unpaid_amount"),
    Charge.description,
    Charge.voided_at,
    Charge.void_reason,
    Charge.created_at,
    select_label(Contract.status, Charge.contract_id).label("contract_status"),
)
CHARGE_ORDER = [Charge.due_date, Charge.created_at, Charge.id]

TenantContract = aliased(Contract)
SELECT_RECEIPTS = select(
    Receipt.id,
    Receipt.number,
    Receipt.contract_id,
    Receipt.date,
    Receipt.amount,
    Receipt.payment_method,
    Receipt.purpose,
    Receipt.reference,
    Receipt.voided_at,
    select(Party.name)
    .join(TenantContract, join_on(Party, TenantContract, TenantContract.tenant_party_id))
    .where(join_on(TenantContract, Receipt, Receipt.contract_id))
    .label("tenant_name"),
)
# The receipts that `MonthlyCollection` sums.
IS_COLLECTED_RENT = (
    (Receipt.purpose == "rent")
    & (Receipt.payment_method != "opening")
    & Receipt.voided_at.is_(None)
)
SELECT_RECEIPT_DETAIL = SELECT_RECEIPTS.join(
    Contract, join_on(Contract, Receipt, Receipt.contract_id)
).add_columns(
    Receipt.cheque_id,
    Receipt.bank_account_id,
    Receipt.notes,
    Receipt.version,
    Receipt.void_reason,
    Contract.number.label("contract_number"),
    select_label(Unit.code, Contract.unit_id).label("unit_code"),
    select_label(Building.name, Contract.building_id).label("building_name"),
)


def select_customer_lease_ids(context: CompanyContext) -> Select[uuid.UUID]:
    return (
        select(Contract.id)
        .filter_by(
            company_id=context.company.id,
            tenant_party_id=context.get_member().party_id,
            status="active",
        )
        .where(Contract.start_date <= context.today, Contract.end_date >= context.today)
        .correlate(None)
    )


def restrict_to_caller(
    context: CompanyContext, statement: Select[*tuple[Any, ...]], model: type[Charge | Receipt]
) -> Select[*tuple[Any, ...]]:
    statement = statement.where(model.company_id == context.company.id)
    if context.is_customer:
        return statement.where(model.contract_id.in_(select_customer_lease_ids(context)))
    return statement


async def check_customer_lease(context: CompanyContext, contract_id: uuid.UUID | None) -> None:
    if context.is_customer and contract_id is not None:
        statement = select_customer_lease_ids(context).where(Contract.id == contract_id)
        if await context.session.scalar(statement) is None:
            raise NotFoundError("contract", contract_id)


def get_charge_state(charge: dict[str, Any], today: date) -> ChargeState:
    if charge["voided_at"]:
        return "voided"
    if charge["contract_status"] == "draft":
        return "draft"
    if charge["total_amount"] < 0:
        return "credit"
    if not charge["unpaid_amount"]:
        return "paid"
    if charge["due_date"] < today:
        return "overdue"
    return "due" if charge["due_date"] == today else "upcoming"


def complete_charges(context: CompanyContext, charges: list[dict[str, Any]]) -> None:
    for charge in charges:
        charge["state"] = get_charge_state(charge, context.today)
        if context.is_customer:
            charge["void_reason"] = None


async def list_charges(context: CompanyContext, query: ChargeQuery) -> RowPage:
    await check_customer_lease(context, query.contract_id)
    statement = SELECT_CHARGES.where(
        Charge.company_id == context.company.id,
        Charge.contract_id == query.contract_id,
        build_unindexed_search_condition([Charge.description], query.search),
    )
    page = await fetch_page(context.session, statement, query, order_by=CHARGE_ORDER)
    complete_charges(context, page.items)
    return page


async def list_lease_charges(context: CompanyContext, lease: Contract) -> list[dict[str, Any]]:
    statement = SELECT_CHARGES.where(
        Charge.company_id == context.company.id, Charge.contract_id == lease.id
    )
    charges = await fetch_rows(context.session, statement.order_by(*CHARGE_ORDER))
    complete_charges(context, charges)
    return charges


async def get_charge(context: CompanyContext, charge_id: uuid.UUID) -> dict[str, Any]:
    statement = restrict_to_caller(context, SELECT_CHARGES, Charge)
    charge = await fetch_record_row(context, Charge, charge_id, statement)
    complete_charges(context, [charge])
    return charge


async def resolve_receipt_search_condition(
    context: CompanyContext, search: str
) -> ColumnElement[bool]:
    """Match a receipt's number, or else a party or the number of its contract."""
    if (number := parse_record_number("receipt", search)) is not None:
        return Receipt.number == number
    [contracts] = await find_matches(context, [Contract], search)
    return contracts.build_condition(Receipt.contract_id)


async def list_receipts(context: CompanyContext, query: ReceiptQuery) -> RowPage:
    await check_customer_lease(context, query.contract_id)
    statement = restrict_to_caller(context, SELECT_RECEIPTS, Receipt)
    if query.contract_id:
        statement = statement.where(Receipt.contract_id == query.contract_id)
    if query.cheque_id:
        statement = statement.where(Receipt.cheque_id == query.cheque_id)
    if query.state == "collected":
        statement = statement.where(IS_COLLECTED_RENT)
    if query.date_from:
        statement = statement.where(Receipt.date >= query.date_from)
    if query.date_to:
        statement = statement.where(Receipt.date <= query.date_to)
    has_period = query.date_from or query.date_to
    order_by = [Receipt.date, Receipt.number] if has_period else [Receipt.number]
    if query.search:
        statement = statement.where(await resolve_receipt_search_condition(context, query.search))
        is_on_page = build_page_condition(
            statement, query, Receipt.number, order_by=order_by, descending=True
        )
        statement = SELECT_RECEIPTS.where(Receipt.company_id == context.company.id, is_on_page)
    return await fetch_page(context.session, statement, query, order_by=order_by, descending=True)


async def get_receipt(context: CompanyContext, receipt_id: uuid.UUID) -> dict[str, Any]:
    statement = restrict_to_caller(context, SELECT_RECEIPT_DETAIL, Receipt)
    receipt = await fetch_record_row(context, Receipt, receipt_id, statement)
    if context.is_customer:
        receipt |= {"notes": None, "void_reason": None, "bank_account_id": None}
    return receipt
