import uuid

import psycopg
import pytest
from sqlalchemy import func, select, text

from dev.server.databases import (
    build_database_url,
    connect_to_server,
    create_temporary_database,
    drop_database,
    migrate_database,
)
from liwan.core.database import APPLICATION_ROLE
from liwan.core.domains import import_all_models
from liwan.core.models import list_models
from liwan.core.search_index import build_search_call
from liwan.maintenance.models import ServiceRequest
from liwan.parties.models import Party
from tests.support.cases import create_case
from tests.support.cheques import create_cheque
from tests.support.factories import create_building, create_party, create_unit, get_relative_date
from tests.support.ledger import create_entry, initialize_ledger
from tests.support.maintenance import add_tenant, create_request, list_ids
from tests.support.rent import create_receipt

import_all_models()
INDEXED_MODELS = [
    model
    for model in sorted(list_models(), key=lambda model: model.__name__)
    if f"{model.__tablename__}_search_index" in {index.name for index in model.__table__.indexes}
]
NAME = "Zubair"
COMPANY_ID = uuid.uuid4()


def call_search_function(server, actor, model, *words):
    async def fetch_ids(context):
        return await context.session.scalar(select(build_search_call(model, list(words))))

    return server.call_service(actor, fetch_ids)


def insert_parties(server, actor, name, row_count):
    """Insert parties whose ids sort last, so that the sample reads the other parties first."""
    server.database.execute(
        "INSERT INTO parties (company_id, id, name, kind) "
        "SELECT %s, ('ffffffff' || substr(md5(random()::text), 9))::uuid, %s || ' ' || i, 'person' "
        "FROM generate_series(1, %s) i",
        [actor.company_id, name, row_count],
    )


def create_named_records(server, owner):
    """Create one row with NAME in each indexed table."""
    party = create_party(owner, name=NAME)
    tenant = add_tenant(server, owner, partyIds=[party["id"]])
    server.database.execute(
        "UPDATE users SET display_name = %s WHERE id = %s", [NAME, tenant.actor.user_id]
    )
    create_building(owner, name=NAME)
    create_unit(owner, code=NAME)
    create_cheque(owner, partyId=party["id"])
    create_case(owner, title=NAME)
    create_request(owner, description=NAME)
    initialize_ledger(owner)
    accounts = {item["code"]: item["id"] for item in owner.list_items("/accounts")}
    create_entry(owner, accounts["5100"], accounts["1110"], memo=NAME)


def list_names(actor, search, **params):
    return [party["name"] for party in actor.list_items("/parties", search=search, **params)]


def test_search_functions_return_no_id_of_another_company(server, owner, other_owner):
    create_named_records(server, owner)

    foreign_ids = [call_search_function(server, other_owner, m, NAME) for m in INDEXED_MODELS]
    own_ids = [call_search_function(server, owner, model, NAME) for model in INDEXED_MODELS]

    assert foreign_ids == [[]] * len(INDEXED_MODELS)
    assert [] not in own_ids


def test_common_word_of_another_company_is_not_reported_as_common(server, owner, other_owner):
    insert_parties(server, other_owner, NAME, 10)

    assert call_search_function(server, owner, Party, NAME) == []


def test_search_function_returns_no_id_without_an_active_company(server, owner):
    create_party(owner, name=NAME)

    row = server.database.execute("SELECT search_parties(%s) AS ids", [[NAME]]).fetchone()

    assert row["ids"] == []


def test_temporary_table_does_not_replace_the_searched_table(server, owner):
    party = create_party(owner, name=NAME)

    async def search_with_temporary_table(context):
        await context.session.execute(text("CREATE TEMPORARY TABLE parties () ON COMMIT DROP"))
        return await context.session.scalar(select(func.search_parties([NAME])))

    assert server.call_service(owner, search_with_temporary_table) == [uuid.UUID(party["id"])]


@pytest.mark.parametrize(
    "function_name",
    [
        *(f"search_{model.__tablename__}" for model in INDEXED_MODELS),
        *(f"hash_rare_words_of_{model.__tablename__}" for model in INDEXED_MODELS),
        "search_journal_page",
    ],
)
def test_search_function_is_not_public(server, function_name):
    row = server.database.execute(
        "SELECT has_function_privilege('public', %s::regproc, 'EXECUTE') AS is_public",
        [function_name],
    ).fetchone()

    assert row["is_public"] is False


@pytest.mark.parametrize(
    "search", ["z", "Zu", "ir", "ubai", "zubair", "ة", "سا", "ارَة", "air ره", "5%_", "\\", "o'"]
)
def test_index_finds_any_substring_of_the_normalized_text(server, owner, search):
    party = create_party(owner, name="Zubair سارة 5%_\\ O'Neil")
    create_party(owner, name="Khaled")

    assert call_search_function(server, owner, Party, *search.split()) == [uuid.UUID(party["id"])]


@pytest.mark.parametrize("search", ["abc_abc", "abc%abc", "abc\\abc"])
def test_pattern_characters_match_only_themselves(owner, search):
    # The name has every n-gram of `search`, so that the index returns it.
    create_party(owner, name=f"{search[:-1]} {search[1:]} abcxabc abcabc")

    assert list_names(owner, search) == []


def test_end_of_the_longest_normalized_word_is_indexed(server, owner):
    # Normalization expands U+3316 to 6 letters.
    request = create_request(owner, description="\u3316" * (4000 - len(NAME)) + NAME)

    assert call_search_function(server, owner, ServiceRequest, NAME) == [uuid.UUID(request["id"])]


def test_row_with_every_ngram_but_not_the_word_is_no_match(owner):
    create_party(owner, name="Abcx Xbcd")

    assert list_names(owner, "abcd") == []


@pytest.mark.parametrize("search", [" ", "ـ"])
def test_search_that_normalizes_to_nothing_matches_every_row(owner, search):
    create_party(owner, name=NAME)

    assert list_names(owner, search) == [NAME]


def test_renamed_row_is_found_only_by_its_new_name(owner):
    party = create_party(owner, name="Khaled")

    owner.patch(f"/parties/{party['id']}", {"name": NAME})

    assert (list_names(owner, "khaled"), list_names(owner, NAME)) == ([], [NAME])


@pytest.mark.parametrize(
    ("other_count", "match_count", "is_indexed"),
    [(0, 60, False), (200, 60, True), (200, 1000, True), (200, 1001, False)],
)
def test_pages_hold_every_match_in_order(server, owner, other_count, match_count, is_indexed):
    insert_parties(server, owner, "Khaled", other_count)
    server.database.execute(
        "UPDATE parties SET id = gen_random_uuid() WHERE company_id = %s", [owner.company_id]
    )
    insert_parties(server, owner, NAME, match_count)

    page = owner.read("/parties", search=NAME)
    names = [party["name"] for party in page["items"]]
    while page["nextCursor"]:
        page = owner.read("/parties", search=NAME, cursor=page["nextCursor"], limit=200)
        names += [party["name"] for party in page["items"]]

    assert (call_search_function(server, owner, Party, NAME) is not None) == is_indexed
    assert names == [f"{NAME} {number}" for number in range(1, match_count + 1)]


@pytest.mark.parametrize("neighbour_count", [1, 5])
@pytest.mark.parametrize(
    ("path", "search"),
    [("/requests", "leaks"), ("/requests", "101"), ("/receipts", "dana"), ("/targets", "101")],
)
def test_customer_search_finds_only_own_records(server, owner, path, search, neighbour_count):
    tenants = [add_tenant(server, owner) for _ in range(neighbour_count + 1)]
    for tenant in tenants:
        create_request(tenant.actor, tenant.unit_id)
        create_receipt(owner, tenant.lease, "10", get_relative_date(0))
    customer = tenants[0].actor

    [found_id] = list_ids(customer, path, search=search)

    assert found_id in list_ids(customer, path)


def test_staff_directory_is_not_searched_by_email(owner):
    assert owner.list_items("/staff", search=owner.email) == []


def insert_arabic_party(database_url):
    with psycopg.connect(database_url, cursor_factory=psycopg.ClientCursor) as connection:
        connection.execute(
            """
            INSERT INTO users (id, email, display_name, locale)
            VALUES (%(id)s, 'owner@example.com', 'Owner', 'en');
            INSERT INTO companies (
                id, name_ar, name_en, country, currency, time_zone, weekend_days, default_locale,
                created_by
            ) VALUES (%(id)s, 'مرسى', 'Marsa', 'KW', 'KWD', 'Asia/Kuwait', '{5,6}', 'en', %(id)s);
            INSERT INTO parties (company_id, id, name, kind)
            VALUES (%(id)s, %(id)s, 'سارة الكندري', 'person')
            """,
            {"id": COMPANY_ID},
        )


def search_as_application(database_url, word):
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT set_config('role', %s, true), set_config('liwan.company_id', %s, true)",
            [APPLICATION_ROLE, str(COMPANY_ID)],
        )
        return connection.execute("SELECT search_parties(%s)", [[word]]).fetchone()[0]


def test_upgrade_indexes_existing_rows():
    with create_temporary_database("0016") as database_url:
        insert_arabic_party(database_url)

        migrate_database(database_url)

        assert search_as_application(database_url, "كندر") == [COMPANY_ID]


@pytest.fixture
def c_locale_database_url():
    name = f"liwan_temporary_{uuid.uuid4().hex[:12]}"
    with connect_to_server() as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' LOCALE 'C' TEMPLATE template0")
    yield build_database_url(name)
    drop_database(name)


def test_arabic_word_is_indexed_in_the_c_locale(c_locale_database_url):
    migrate_database(c_locale_database_url)
    insert_arabic_party(c_locale_database_url)

    assert search_as_application(c_locale_database_url, "كندر") == [COMPANY_ID]
