import uuid

from sqlalchemy import select, update

from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.lists import (
    ListDefinition,
    build_choice_filter,
    fetch_list_page,
)
from liwan.core.paging import RowPage
from liwan.core.records import delete_record, get_record, insert_record, update_record
from liwan.parties.models import Party, PartyKind
from liwan.parties.schemas import PartyInput, PartyQuery, PartyUpdate

SELECT_PARTIES = select(
    Party.id,
    Party.name,
    Party.kind,
    Party.phone,
    Party.email,
    Party.id_number,
    Party.version,
    Party.sort_key,
)
PARTY_LIST = ListDefinition(
    Party,
    SELECT_PARTIES,
    order_by=[Party.sort_key, Party.id],
    filters={"kind": build_choice_filter(Party.kind, PartyKind)},
)


async def list_parties(context: CompanyContext, query: PartyQuery) -> RowPage:
    return await fetch_list_page(context, PARTY_LIST, query, search=query.search)


async def get_party(context: CompanyContext, party_id: uuid.UUID) -> Party:
    return await get_record(context, Party, party_id)


async def create_party(context: CompanyContext, body: PartyInput) -> Party:
    return await insert_record(context, Party(**body.model_dump()))


async def update_party(context: CompanyContext, party_id: uuid.UUID, body: PartyUpdate) -> Party:
    return await update_record(context, Party, party_id, body)


async def delete_party(context: CompanyContext, party_id: uuid.UUID) -> None:
    party = await get_record(context, Party, party_id, for_update=True)
    # A removed membership is kept as history, which must not keep its party.
    await context.session.execute(
        update(Membership)
        .filter_by(company_id=context.company.id, party_id=party.id, status="removed")
        .values(party_id=None, version=Membership.version + 1)
    )
    await delete_record(context, party)
