"""Reads of charges and receipts. A customer reads only those of their own current leases."""

import uuid
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from typing import Any

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import aliased

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.counters import parse_record_number
from liwan.core.errors import NotFoundError
from liwan.core.lists import (
    CALLER,
    TODAY,
    Condition,
    ListDefinition,
    bind_context,
    build_equality_filters,
    fetch_list_page,
)
from liwan.core.models import COMPANY_ID, join_on, select_label
from liwan.core.paging import RowPage, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import PageKeys, build_matching_keys_by_reference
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
SELECT_CUSTOMER_LEASE_IDS = (
    select(Contract.id)
    .filter_by(company_id=COMPANY_ID, tenant_party_id=CALLER.party_id, status="active")
    .where(Contract.start_date <= TODAY, Contract.end_date >= TODAY)
    .correlate(None)
)
IS_CUSTOMER_RECEIPT = Receipt.contract_id.in_(SELECT_CUSTOMER_LEASE_IDS)
HAS_RECEIPT_NUMBER = Receipt.number == bindparam("number")


def build_receipt_search(keys: PageKeys, words: Sequence[Any]) -> Any:
    return build_matching_keys_by_reference(
        Contract, keys, words, reference=Receipt.contract_id, copied_text=Receipt.search_text
    )


RECEIPTS_BY_NUMBER = ListDefinition(
    Receipt,
    SELECT_RECEIPTS,
    order_by=[Receipt.number],
    descending=True,
    filters={
        **build_equality_filters(Receipt.contract_id, Receipt.cheque_id),
        "state": {"collected": IS_COLLECTED_RENT},
        "date_from": Receipt.date >= bindparam("date_from"),
        "date_to": Receipt.date <= bindparam("date_to"),
    },
    build_search=build_receipt_search,
)
RECEIPTS_BY_DATE = replace(RECEIPTS_BY_NUMBER, order_by=[Receipt.date, Receipt.number])


def restrict_to_caller(
    context: CompanyContext, statement: Select[*tuple[Any, ...]], model: type[Charge | Receipt]
) -> Select[*tuple[Any, ...]]:
    statement = statement.where(model.company_id == context.company.id)
    if context.is_customer:
        statement = statement.where(model.contract_id.in_(SELECT_CUSTOMER_LEASE_IDS))
        return statement.params(bind_context(context))
    return statement


async def check_customer_lease(context: CompanyContext, contract_id: uuid.UUID | None) -> None:
    if context.is_customer and contract_id is not None:
        statement = SELECT_CUSTOMER_LEASE_IDS.where(Contract.id == contract_id)
        if await context.session.scalar(statement, bind_context(context)) is None:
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


async def list_receipts(context: CompanyContext, query: ReceiptQuery) -> RowPage:
    """Match `query.search` as a receipt's number, or else as a party or number of its contract."""
    await check_customer_lease(context, query.contract_id)
    conditions: list[Condition] = [IS_CUSTOMER_RECEIPT] if context.is_customer else []
    number = parse_record_number("receipt", query.search or "")
    if number is not None:
        conditions.append(HAS_RECEIPT_NUMBER)
    return await fetch_list_page(
        context,
        RECEIPTS_BY_DATE if query.date_from or query.date_to else RECEIPTS_BY_NUMBER,
        query,
        search=query.search if number is None else None,
        conditions=conditions,
        parameters={"number": number},
    )


async def get_receipt(context: CompanyContext, receipt_id: uuid.UUID) -> dict[str, Any]:
    statement = restrict_to_caller(context, SELECT_RECEIPT_DETAIL, Receipt)
    receipt = await fetch_record_row(context, Receipt, receipt_id, statement)
    if context.is_customer:
        receipt |= {"notes": None, "void_reason": None, "bank_account_id": None}
    return receipt
