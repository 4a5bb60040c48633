import pytest

from tests.support.factories import create_lease

BUCKET_NAMES = ("overdueUpTo30", "overdueUpTo60", "overdueUpTo90", "overdueOver90")


def get_buckets(row):
    return [row[name] for name in BUCKET_NAMES]


def test_charges_fall_into_buckets_by_days_overdue(owner, lease):
    [row] = owner.list_items("/reports/ageing")

    # April is 30 days overdue, March 61, February 89 and January 120. May is only due.
    assert get_buckets(row) == ["450.000", "0.000", "900.000", "450.000"]


def test_receipts_settle_the_oldest_bucket_first(owner, record_receipt):
    record_receipt("2027-04-20", "500")

    [row] = owner.list_items("/reports/ageing")

    assert get_buckets(row) == ["450.000", "0.000", "850.000", "0.000"]


def test_lease_without_arrears_is_left_out(owner, record_receipt):
    record_receipt("2027-04-20", "1800")

    assert owner.list_items("/reports/ageing") == []


def test_pages_run_from_the_largest_amount(owner, lease):
    create_lease(owner, amount="12000", startDate="2027-01-01", endDate="2027-12-31")

    cursor = owner.read("/reports/ageing", limit=1)["nextCursor"]

    assert [row["id"] for row in owner.list_items("/reports/ageing", cursor=cursor)] == [
        lease["id"]
    ]


@pytest.mark.parametrize("params", [{}, {"dateTo": "2027-03-15"}])
def test_pages_of_one_row_give_the_rows_of_one_page(owner, lease, params):
    for amount in ("12000", "12000", "1200"):
        create_lease(owner, amount=amount, startDate="2027-01-01", endDate="2027-12-31")
    expected_rows = owner.read("/reports/ageing", **params)["items"]

    pages = [owner.read("/reports/ageing", limit=1, **params)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(owner.read("/reports/ageing", limit=1, cursor=cursor, **params))

    assert len(pages) == 4
    assert [row for page in pages for row in page["items"]] == expected_rows


def test_totals_cover_only_the_chosen_building(owner, lease):
    create_lease(owner, amount="12000", startDate="2027-01-01", endDate="2027-12-31")

    totals = owner.read("/reports/ageing/totals", buildingId=lease["buildingId"])

    assert (totals["leaseCount"], totals["amount"]) == (1, "1800.000")


@pytest.mark.parametrize("paid_amount", ["100", "450", "1799.999", "1800", "2000", "6000"])
def test_past_date_gives_the_report_of_that_day(owner, record_receipt, travel_to, paid_amount):
    record_receipt("2027-04-20", paid_amount)
    expected_rows = owner.list_items("/reports/ageing")
    travel_to("2027-08-15")
    record_receipt("2027-08-01", "700")

    assert owner.list_items("/reports/ageing", dateTo="2027-05-01") == expected_rows


def test_past_date_leaves_out_a_voided_late_payment(owner, record_receipt):
    expected_rows = owner.list_items("/reports/ageing", dateTo="2027-03-15")
    receipt = record_receipt("2027-04-20", "500")

    owner.create(f"/receipts/{receipt['id']}/void")

    assert owner.list_items("/reports/ageing", dateTo="2027-03-15") == expected_rows
