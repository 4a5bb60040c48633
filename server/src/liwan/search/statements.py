"""Builds the one statement that searches every group.

Names are matched through the n-gram indexes, and contract and cheque numbers through B-trees.
"""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Integer, Select, Text, bindparam, case, func, select, true

from liwan.cases.models import Case
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract, ContractParty
from liwan.contracts.queries import SELECT_SUMMARIES as SELECT_CONTRACTS
from liwan.core.json_rows import limit_rows, select_json_rows
from liwan.core.models import COMPANY_ID, select_label
from liwan.core.search_index import (
    PageKeys,
    build_array,
    build_id_condition,
    build_matching_keys,
    list_word_parameters,
)
from liwan.core.text import build_words_condition
from liwan.occupancy.units import SELECT_UNITS
from liwan.parties.models import Party
from liwan.parties.service import SELECT_PARTIES
from liwan.properties.models import Unit
from liwan.search.schemas import SearchGroup

Statement = Select[*tuple[Any, ...]]

CONTRACT_NUMBER = bindparam("contract_number", type_=Integer)
CHEQUE_PREFIXES = bindparam("cheque_prefixes", type_=ARRAY(Text))
# A bound that SQL concatenates is not leakproof, and so cannot be an index condition.
CHEQUE_UPPER_BOUNDS = bindparam("cheque_upper_bounds", type_=ARRAY(Text))
# From this count of matching parties, one search of the contracts replaces the lookup for each
# party. It must exceed the largest `row_count`.
MAX_PARTY_COUNT = 60


class SearchStatements:
    """The statement of each group, for a search of `word_count` words."""

    def __init__(self, word_count: int, row_count: int) -> None:
        self.row_count = row_count
        self.words = list_word_parameters(word_count)
        # Parties and contracts share this search, which stops at MAX_PARTY_COUNT.
        party_ids = self.collect_matching_keys(
            Party, select(Party.id).order_by(Party.sort_key, Party.id), MAX_PARTY_COUNT
        )
        self.matching_parties = (
            select(func.unnest(party_ids).label("id"))
            .cte("matching_parties")
            .prefix_with("MATERIALIZED")
        )

    def match_words(self, search_column: Any) -> Any:
        return build_words_condition(search_column, self.words)

    def collect_keys(self, statement: Statement) -> Any:
        """Build an array of the first keys of `statement`, whose rows are then read by index."""
        return build_array(limit_rows(statement, self.row_count))

    def collect_matching_keys(self, model: Any, keys: Statement, row_count: int) -> Any:
        """Build an array of the first `row_count` of `keys` whose row of `model` has the words."""
        keys = limit_rows(keys.where(model.company_id == COMPANY_ID), row_count)
        return build_matching_keys(model, PageKeys(keys), self.words)

    def select_parties(self) -> Statement:
        ids = self.collect_keys(select(self.matching_parties.c.id))
        statement = SELECT_PARTIES.where(Party.company_id == COMPANY_ID, Party.id == func.any(ids))
        return statement.order_by(Party.sort_key, Party.id)

    def select_units(self) -> Statement:
        keys = select(Unit.id).order_by(Unit.sort_key, Unit.id)
        ids = select(self.collect_matching_keys(Unit, keys, self.row_count))
        statement = SELECT_UNITS.where(
            Unit.company_id == COMPANY_ID, build_id_condition(Unit.id, ids)
        )
        return statement.order_by(Unit.sort_key, Unit.id)

    def collect_contract_numbers_by_name(self) -> Any:
        numbers = select(Contract.number).order_by(Contract.number.desc())
        linked_ids = select(ContractParty.contract_id).where(
            ContractParty.company_id == COMPANY_ID,
            ContractParty.party_id == func.any(build_array(select(self.matching_parties.c.id))),
        )
        # A party can match by its phone, which a caller who views only contracts must not learn.
        by_party = numbers.where(
            Contract.company_id == COMPANY_ID,
            Contract.id == func.any(build_array(linked_ids)),
            self.match_words(Contract.search_text),
        )
        has_all_parties = select(func.count() < MAX_PARTY_COUNT).select_from(self.matching_parties)
        return case(
            (has_all_parties.scalar_subquery(), self.collect_keys(by_party)),
            else_=self.collect_matching_keys(Contract, numbers, self.row_count),
        )

    def select_contracts(self) -> Statement:
        """Select the contract with the searched number, then the latest with a matching name."""
        matches = func.array_append(self.collect_contract_numbers_by_name(), CONTRACT_NUMBER)
        # array_append is not leakproof, so it is an index condition only as a subquery's result.
        numbers = build_array(select(func.unnest(matches)))
        return SELECT_CONTRACTS.where(
            Contract.company_id == COMPANY_ID, Contract.number == func.any(numbers)
        ).order_by((Contract.number == CONTRACT_NUMBER).desc(), Contract.number.desc())

    def select_cheques(self) -> Statement:
        """Select the cheques whose number starts with a prefix, whole numbers first."""
        prefixes = (
            func.unnest(CHEQUE_PREFIXES, CHEQUE_UPPER_BOUNDS)
            .table_valued("prefix", "upper_bound")
            .render_derived()
        )
        cheques = limit_rows(
            select(Cheque.id, Cheque.number)
            .where(Cheque.company_id == COMPANY_ID, Cheque.number >= prefixes.c.prefix)
            .where(Cheque.number < prefixes.c.upper_bound)
            .order_by(Cheque.number)
            .correlate(prefixes),
            self.row_count,
        ).lateral()
        ids = self.collect_keys(
            select(cheques.c.id)
            .join_from(prefixes, cheques, true())
            .order_by(cheques.c.number != prefixes.c.prefix, cheques.c.number)
        )
        return (
            select(Cheque.id, Cheque.number, Cheque.direction, Cheque.status, Cheque.bank)
            .add_columns(Cheque.amount, Cheque.due_date)
            .add_columns(select_label(Party.name, Cheque.party_id).label("party_name"))
            .where(Cheque.company_id == COMPANY_ID, Cheque.id == func.any(ids))
            .order_by((Cheque.number == func.any(CHEQUE_PREFIXES)).desc(), Cheque.number)
        )

    def select_cases(self) -> Statement:
        order = (Case.created_at.desc(), Case.id.desc())
        ids = self.collect_matching_keys(Case, select(Case.id).order_by(*order), self.row_count)
        return (
            select(Case.id, Case.title, Case.status, Case.court_number)
            .add_columns(select_label(Party.name, Case.party_id).label("party_name"))
            .where(Case.company_id == COMPANY_ID, build_id_condition(Case.id, select(ids)))
            .order_by(*order)
        )


@cache
def build_search_statement(
    groups: tuple[SearchGroup, ...], word_count: int, row_count: int
) -> Statement:
    """Build a statement with one column of at most `row_count` rows for each of `groups`."""
    statements = SearchStatements(word_count, row_count)
    statement_by_group = {
        "parties": statements.select_parties(),
        "units": statements.select_units(),
        "contracts": statements.select_contracts(),
        "cheques": statements.select_cheques(),
        "cases": statements.select_cases(),
    }
    return select(
        *(select_json_rows(limit_rows(statement_by_group[g], row_count)).label(g) for g in groups)
    )
