"""Reads of contracts, with the labels of their parties and unit."""

import uuid
from typing import Any

from sqlalchemy import Select, null, select
from sqlalchemy.orm import aliased

from liwan.contracts.models import Contract, ContractParty, build_successor_condition
from liwan.contracts.schemas import ContractFilter, ContractQuery
from liwan.core.context import CompanyContext
from liwan.core.models import join_on, select_label
from liwan.core.paging import RowPage, build_page_condition, fetch_page, fetch_rows
from liwan.core.records import fetch_record_row
from liwan.core.search_index import resolve_search_condition
from liwan.parties.models import Party
from liwan.properties.floors import select_floor_label
from liwan.properties.models import Building, Unit

SELECT_SUMMARIES = select(
    Contract.id,
    Contract.number,
    Contract.status,
    Contract.amount,
    Contract.currency,
    Contract.start_date,
    Contract.end_date,
    Contract.termination_date,
    Contract.tenant_party_id,
    Contract.unit_id,
    Contract.building_id,
    select_label(Party.name, Contract.tenant_party_id).label("tenant_name"),
    select_label(Unit.code, Contract.unit_id).label("unit_code"),
    select_label(Building.name, Contract.building_id).label("building_name"),
)

OtherContract = aliased(Contract)
IS_PREVIOUS = join_on(OtherContract, Contract, Contract.previous_contract_id)
IS_SUCCESSOR = build_successor_condition(OtherContract, Contract)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Contract.previous_contract_id,
    select(OtherContract.number).where(IS_PREVIOUS).label("previous_contract_number"),
    select(OtherContract.id).where(IS_SUCCESSOR).label("successor_contract_id"),
    select(OtherContract.number).where(IS_SUCCESSOR).label("successor_contract_number"),
    Contract.payment_interval_months,
    Contract.vat_rate,
    Contract.deposit_amount,
    Contract.notes,
    Contract.termination_reason,
    Contract.version,
    select_label(Unit.type, Contract.unit_id).label("unit_type"),
    select_floor_label(Contract.unit_id),
)


async def select_contracts(
    context: CompanyContext, query: ContractFilter
) -> Select[*tuple[Any, ...]]:
    statement = SELECT_SUMMARIES.where(Contract.company_id == context.company.id)
    if query.search:
        statement = statement.where(await resolve_search_condition(context, Contract, query.search))
    if query.status:
        statement = statement.where(Contract.status == query.status)
    if query.unit_id:
        statement = statement.where(Contract.unit_id == query.unit_id)
    if query.is_lease is not None:
        statement = statement.where(Contract.unit_id.is_not(None) == query.is_lease)
    if query.building_id:
        statement = statement.where(Contract.building_id == query.building_id)
    if query.party_id:
        contract_ids = select(ContractParty.contract_id).filter_by(
            company_id=context.company.id, party_id=query.party_id
        )
        statement = statement.where(Contract.id.in_(contract_ids))
    return statement


async def list_contracts(context: CompanyContext, query: ContractQuery) -> RowPage:
    statement = await select_contracts(context, query)
    if query.search:
        is_on_page = build_page_condition(
            statement, query, Contract.number, order_by=[Contract.number], descending=True
        )
        statement = SELECT_SUMMARIES.where(Contract.company_id == context.company.id, is_on_page)
    return await fetch_page(
        context.session, statement, query, order_by=[Contract.number], descending=True
    )


async def get_contract(context: CompanyContext, contract_id: uuid.UUID) -> dict[str, Any]:
    contract = await fetch_record_row(context, Contract, contract_id, SELECT_DETAIL)
    phone = Party.phone if context.has_permission("parties") else null()
    parties = await fetch_rows(
        context.session,
        select(Party.id, Party.name, Party.kind, phone.label("phone"))
        .join(ContractParty, join_on(Party, ContractParty, ContractParty.party_id))
        .where(Party.company_id == context.company.id, ContractParty.contract_id == contract_id)
        .order_by(ContractParty.sort_index),
    )
    return {**contract, "parties": parties, "party_ids": [party["id"] for party in parties]}
