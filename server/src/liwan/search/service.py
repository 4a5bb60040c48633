import re
from typing import Any

from liwan.core.context import CompanyContext
from liwan.core.permissions import Screen
from liwan.core.schemas import PHONE_PATTERN, normalize_identifier
from liwan.core.search_index import bind_words
from liwan.core.text import split_search_words
from liwan.occupancy.status import build_date_parameters
from liwan.search.schemas import RecordSearchQuery, SearchGroup
from liwan.search.statements import build_search_statement

PREVIEW_ROW_COUNT = 5
SINGLE_GROUP_ROW_COUNT = 50
MAX_LEADING_ZERO_COUNT = 7
# Sorts after every character of a cheque number.
LAST_CHARACTER = "\U0010ffff"

CONTRACT_NUMBER_PATTERN = re.compile(r"(?:c[- ]?)?(\d{1,9})", re.ASCII | re.IGNORECASE)
PHONE_PUNCTUATION_PATTERN = re.compile(r"[()+]|(?<=\d{3})-(?=\d{3})")

SCREEN_BY_GROUP: dict[SearchGroup, Screen] = {
    "parties": "parties",
    "units": "properties",
    "contracts": "contracts",
    "cheques": "cheques",
    "cases": "cases",
}


def split_words(search: str) -> list[str]:
    """Split `search` into words. A phone number is stored without its punctuation."""
    if PHONE_PATTERN.fullmatch(search):
        search = PHONE_PUNCTUATION_PATTERN.sub(" ", search)
    return split_search_words(search)


def parse_contract_number(search: str) -> int:
    """Parse C-0042 or 42. Other text gives 0, which no contract has."""
    match = CONTRACT_NUMBER_PATTERN.fullmatch(search)
    return int(match[1]) if match else 0


def list_cheque_prefixes(search: str) -> list[str]:
    """List `search` with each count of leading zeros, so that 4127 finds cheque 004127."""
    if not search.isdigit():
        return sorted({search, search.upper()})
    return ["0" * zero_count + search for zero_count in range(MAX_LEADING_ZERO_COUNT + 1)]


async def search_records(context: CompanyContext, query: RecordSearchQuery) -> dict[str, Any]:
    search = normalize_identifier(query.search)
    words = split_words(search)
    row_count = SINGLE_GROUP_ROW_COUNT if query.group else PREVIEW_ROW_COUNT
    groups = tuple(
        group
        for group, screen in SCREEN_BY_GROUP.items()
        if query.group in (None, group) and context.has_permission(screen)
    )

    matches: dict[str, list[Any]] = {group: [] for group in SCREEN_BY_GROUP}
    if words and groups:
        prefixes = list_cheque_prefixes(search)
        parameters = {
            "company_id": context.company.id,
            "contract_number": parse_contract_number(search),
            "cheque_prefixes": prefixes,
            "cheque_upper_bounds": [prefix + LAST_CHARACTER for prefix in prefixes],
            **bind_words(words),
            **build_date_parameters(context.today),
        }
        statement = build_search_statement(groups, len(words), row_count + 1)
        connection = await context.session.connection()
        matches |= (await connection.execute(statement, parameters)).one()._asdict()
    return {
        **{group: rows[:row_count] for group, rows in matches.items()},
        "truncated_groups": [group for group, rows in matches.items() if len(rows) > row_count],
    }
