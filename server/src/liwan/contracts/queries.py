"""Reads of contracts, with the labels of their parties and unit."""

import uuid
from typing import Any

from sqlalchemy import Select, bindparam, null, select
from sqlalchemy.orm import aliased

from liwan.contracts.models import (
    Contract,
    ContractParty,
    ContractStatus,
    build_successor_condition,
)
from liwan.contracts.schemas import ContractFilter, ContractQuery
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    ListDefinition,
    build_choice_filter,
    build_equality_filters,
    fetch_list_page,
    select_list_rows,
)
from liwan.core.models import COMPANY_ID, join_on, select_label
from liwan.core.paging import RowPage, fetch_rows
from liwan.core.records import fetch_record_row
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

PARTY_CONTRACT_IDS = select(ContractParty.contract_id).filter_by(
    company_id=COMPANY_ID, party_id=bindparam("party_id")
)
CONTRACT_LIST = ListDefinition(
    Contract,
    SELECT_SUMMARIES,
    order_by=[Contract.number],
    descending=True,
    filters={
        **build_equality_filters(Contract.unit_id, Contract.building_id),
        "status": build_choice_filter(Contract.status, ContractStatus),
        "is_lease": {True: Contract.unit_id.is_not(None), False: Contract.unit_id.is_(None)},
        "party_id": Contract.id.in_(PARTY_CONTRACT_IDS),
    },
)


async def select_contracts(
    context: CompanyContext, query: ContractFilter
) -> Select[*tuple[Any, ...]]:
    return await select_list_rows(context, CONTRACT_LIST, query, search=query.search)


async def list_contracts(context: CompanyContext, query: ContractQuery) -> RowPage:
    return await fetch_list_page(context, CONTRACT_LIST, query, search=query.search)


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
