import uuid
from functools import lru_cache
from typing import Any

from sqlalchemy import Select, select, update

from liwan.companies.models import Membership
from liwan.core.context import CompanyContext
from liwan.core.models import COMPANY_ID
from liwan.core.paging import PageQuery, RowPage, apply_page, build_page, fetch_rows
from liwan.core.records import delete_record, get_record, insert_record, update_record
from liwan.core.search_index import (
    bind_words,
    build_id_condition,
    build_matching_keys,
    list_word_parameters,
)
from liwan.core.text import split_search_words
from liwan.parties.models import Party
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
LIST_ORDER = [Party.sort_key, Party.id]


@lru_cache
def select_party_page(
    kind: str | None, word_count: int, limit: int, cursor: str | None
) -> Select[*tuple[Any, ...]]:
    """Build a page's statement. Pickers search while the user types, so it is cached."""
    page = PageQuery(limit=limit, cursor=cursor)
    statement = SELECT_PARTIES.where(Party.company_id == COMPANY_ID)
    if kind:
        statement = statement.where(Party.kind == kind)
    if word_count:
        ids = apply_page(statement.with_only_columns(Party.id), page, LIST_ORDER, descending=False)
        matching_ids = build_matching_keys(Party, ids, list_word_parameters(word_count))
        statement = statement.where(build_id_condition(Party.id, select(matching_ids)))
    return apply_page(statement, page, LIST_ORDER, descending=False)


async def list_parties(context: CompanyContext, query: PartyQuery) -> RowPage:
    words = split_search_words(query.search)
    statement = select_party_page(query.kind, len(words), query.limit, query.cursor)
    parameters = {"company_id": context.company.id, **bind_words(words)}
    return build_page(await fetch_rows(context.session, statement, parameters), query, LIST_ORDER)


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
