from decimal import Decimal

import pytest

from tests.support.imports import LEASE_HEADER, build_lease, import_file
from tests.support.rent import create_receipt, create_year_lease

FEBRUARY = {"dateFrom": "2027-02-01", "dateTo": "2027-02-28"}


@pytest.fixture
def lease(owner, travel_to):
    travel_to("2027-03-10")
    return create_year_lease(owner)


def test_period_lists_its_receipts_latest_first(owner, lease):
    for day in ("2027-02-28", "2027-01-31", "2027-02-01", "2027-03-01"):
        create_receipt(owner, lease, "100", day)

    receipts = owner.list_items("/receipts", **FEBRUARY)

    assert [receipt["date"] for receipt in receipts] == ["2027-02-28", "2027-02-01"]


def test_period_pages_through_receipts_of_one_day(owner, lease):
    first, _ = (create_receipt(owner, lease, "100", "2027-02-05") for _ in range(2))
    cursor = owner.read("/receipts", limit=1, **FEBRUARY)["nextCursor"]

    [receipt] = owner.list_items("/receipts", cursor=cursor, **FEBRUARY)

    assert receipt["id"] == first["id"]


def test_collected_rent_adds_up_to_the_dashboard_figure(owner, lease):
    create_receipt(owner, lease, "100", "2027-02-05")
    create_receipt(owner, lease, "200", "2027-02-05", purpose="deposit")
    voided = create_receipt(owner, lease, "400", "2027-02-05")
    owner.create(f"/receipts/{voided['id']}/void", {"reason": "Entered twice"})
    imported_row = [*build_lease(start_date="01/02/2027"), "800"]
    import_file(owner, "contracts", [[*LEASE_HEADER, "Paid to date"], imported_row])

    receipts = owner.list_items("/receipts", state="collected", **FEBRUARY)

    figure = owner.read("/dashboard")["monthlyCollections"][-2]["amount"]
    assert sum(Decimal(receipt["amount"]) for receipt in receipts) == Decimal(figure) == 100


def test_search_finds_a_receipt_of_the_period_behind_a_page_of_later_ones(owner, lease):
    expected = create_receipt(owner, lease, "100", "2027-02-05")
    for _ in range(2):
        create_receipt(owner, lease, "100", "2027-03-01")

    receipts = owner.list_items("/receipts", search="Dana", limit=1, **FEBRUARY)

    assert [receipt["id"] for receipt in receipts] == [expected["id"]]


def test_search_within_a_period_has_a_second_page(owner, lease):
    first, _ = (create_receipt(owner, lease, "100", "2027-02-05") for _ in range(2))
    query = {"search": "Dana", "limit": 1, **FEBRUARY}
    cursor = owner.read("/receipts", **query)["nextCursor"]

    [receipt] = owner.list_items("/receipts", cursor=cursor, **query)

    assert receipt["id"] == first["id"]
