"""Receipts and requests hold a copy of another row's search text, which a common search scans."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.factories import create_building, create_party, create_unit, get_relative_date
from tests.support.locks import wait_until_blocking
from tests.support.maintenance import create_request, list_ids
from tests.support.migrations import INSERT_COMPANY, INSERT_CONTRACTS, open_upgraded_database
from tests.support.rent import create_receipt, create_year_lease

INSERT_RECORDS = """
INSERT INTO contract_parties (company_id, contract_id, party_id, sort_index)
SELECT company_id, id, tenant_party_id, 0 FROM contracts;
INSERT INTO receipts (company_id, number, contract_id, date, amount, payment_method, purpose)
SELECT company_id, 1, id, '2027-01-01', 10, 'cash', 'rent' FROM contracts WHERE number = 2;
INSERT INTO requests (
    company_id, number, target_type, building_id, unit_id, type, description, status, created_by
)
SELECT company_id, number, target_type, building_id, unit_id, 'other', 'Keys', 'open', users.id
FROM users, units, LATERAL (
    VALUES (1, 'unit', units.id), (2, 'building', NULL)
) target (number, target_type, unit_id)
WHERE code = '3'
"""
RENAMES = [
    "UPDATE units SET code = 'Annex' WHERE id = %(id)s",
    "UPDATE buildings SET name = 'Annex' WHERE id = %(buildingId)s",
]


def read_column(server, table_name, column_name, record):
    statement = f"SELECT {column_name} FROM {table_name} WHERE id = %s"
    return server.database.execute(statement, [record["id"]]).fetchone()[column_name]


def read_location_text(server, request):
    return read_column(server, "requests", "location_text", request)


@pytest.fixture
def lease(owner):
    return create_year_lease(owner)


@pytest.fixture
def receipt(owner, lease):
    return create_receipt(owner, lease, "10", get_relative_date(0))


def test_common_name_finds_only_its_receipts(owner, receipt):
    party_ids = [create_party(owner, name="Yaqoub")["id"]]
    leases = [create_year_lease(owner, partyIds=party_ids) for _ in range(3)]
    expected = create_receipt(owner, leases[0], "10", get_relative_date(0))

    assert list_ids(owner, "/receipts", search="yaqoub") == [expected["id"]]


def test_receipt_follows_a_renamed_party(server, owner, lease, receipt):
    owner.patch(f"/parties/{lease['tenantPartyId']}", {"name": "Yaqoub"})

    assert read_column(server, "receipts", "search_text", receipt) == "c-0001 yaqoub"


def test_receipt_follows_an_added_party(server, owner, lease, receipt):
    party_ids = [lease["tenantPartyId"], create_party(owner, name="Yaqoub")["id"]]

    owner.patch(f"/contracts/{lease['id']}", {"partyIds": party_ids})

    assert "yaqoub" in read_column(server, "receipts", "search_text", receipt)


def test_common_location_finds_the_requests_of_units_and_buildings(owner):
    buildings = [create_building(owner, name=f"Marina {letter}") for letter in "ABC"]
    units = [create_unit(owner, code=f"Marina {letter}") for letter in "ABC"]
    unit_request = create_request(owner, units[0]["id"])
    building_request = create_request(owner, buildings[0]["id"], targetType="building")
    create_request(owner)

    ids = list_ids(owner, "/requests", search="marina")

    assert ids == [building_request["id"], unit_request["id"]]


def test_request_follows_a_renamed_unit(server, owner):
    request = create_request(owner)

    owner.patch(f"/units/{request['unitId']}", {"code": "Annex"})

    assert read_location_text(server, request).endswith(" annex")


def test_requests_follow_a_renamed_building(server, owner):
    unit_request = create_request(owner)
    building_request = create_request(owner, unit_request["buildingId"], targetType="building")

    owner.patch(f"/buildings/{unit_request['buildingId']}", {"name": "Annex"})

    assert read_location_text(server, unit_request) == "annex 101"
    assert read_location_text(server, building_request) == "annex"


def test_rename_writes_no_audit_event_of_the_request(owner):
    request = create_request(owner)

    owner.patch(f"/units/{request['unitId']}", {"code": "Annex"})

    events = owner.list_items("/audit-events", entityId=request["id"])
    assert [event["action"] for event in events] == ["create"]


@pytest.mark.parametrize("rename", RENAMES)
def test_new_request_waits_for_an_uncommitted_rename(server, owner, rename):
    unit = create_unit(owner)

    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(server.runtime.settings.database_url) as connection,
    ):
        connection.execute(rename, unit)
        request = executor.submit(create_request, owner, unit["id"])
        wait_until_blocking(server, connection, request)

    assert "annex" in read_location_text(server, request.result())


def test_upgrade_copies_the_text_to_existing_rows():
    statements = (INSERT_COMPANY, INSERT_CONTRACTS, INSERT_RECORDS)
    with open_upgraded_database("copied_search_texts", *statements) as connection:
        receipts = connection.execute("SELECT search_text FROM receipts").fetchall()
        requests = connection.execute("SELECT location_text FROM requests ORDER BY number")

        assert receipts == [("c-0002 dana",)]
        assert requests.fetchall() == [("tower 3",), ("tower",)]
