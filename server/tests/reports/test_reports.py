from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_building
from tests.support.ledger import build_entry_body, create_entry

JANUARY = {"dateFrom": "2027-01-01", "dateTo": "2027-01-31"}


def test_new_fiscal_year_opens_with_the_earlier_result_in_its_own_row(owner, accounts):
    create_entry(owner, accounts["1120"], accounts["4100"], "900", date="2026-12-10")

    rows = owner.read("/reports/trial-balance", **JANUARY)["rows"]

    assert [(row["name"], row["openingBalance"]) for row in rows] == [
        ("Bank", "900.000"),
        ("Earlier years' result", "-900.000"),
        ("Rent income", "0.000"),
    ]


def test_default_period_is_the_fiscal_year_to_date(owner, travel_to):
    travel_to("2027-02-15")
    owner.patch("/ledger/settings", {"fiscalYearStartMonth": 4})

    report = owner.read("/reports/trial-balance")

    assert (report["dateFrom"], report["dateTo"]) == ("2026-04-01", "2027-02-15")


def test_period_cannot_end_before_it_starts(owner):
    response = owner.get("/reports/trial-balance", dateFrom="2027-01-02", dateTo="2027-01-01")

    assert get_field_errors(response) == {"dateTo": "not_after_start"}


def test_balance_sheet_separates_this_year_from_earlier_years(owner, accounts):
    create_entry(owner, accounts["1120"], accounts["4100"], "900", date="2026-12-10")
    create_entry(owner, accounts["5100"], accounts["1120"], "40", date="2027-01-05")

    rows = owner.read("/reports/balance-sheet", dateTo="2027-01-31")["equity"]["rows"]

    assert [(row["name"], row["amount"]) for row in rows] == [
        ("Earlier years' result", "900.000"),
        ("This year's result", "-40.000"),
    ]


def test_next_ledger_page_includes_an_entry_backdated_since_the_first(owner, accounts):
    for day in ("2026-03-10", "2026-03-11"):
        create_entry(owner, accounts["1120"], accounts["3100"], date=day)
    path = f"/accounts/{accounts['1120']}/ledger"
    cursor = owner.read(path, limit=1)["nextCursor"]
    create_entry(owner, accounts["1120"], accounts["3100"], "5", date="2026-01-01")

    [row] = owner.list_items(path, cursor=cursor)

    assert row["balance"] == "205.000"


def test_ledger_of_a_building_has_only_its_lines(owner, accounts):
    building_id = create_building(owner)["id"]
    create_entry(owner, accounts["5100"], accounts["1120"], "7")
    for day in ("2026-02-01", "2026-03-10"):
        body = build_entry_body(accounts["5100"], accounts["1120"], date=day)
        body["lines"][0]["buildingId"] = building_id
        owner.create("/journal-entries", body)

    ledger = owner.read(
        f"/accounts/{accounts['5100']}/ledger", buildingId=building_id, dateFrom="2026-03-01"
    )

    assert ledger["openingBalance"] == "100.000"
    assert [row["balance"] for row in ledger["items"]] == ["200.000"]


def test_ledger_of_another_company_is_not_found(other_owner, accounts):
    response = other_owner.get(f"/accounts/{accounts['1120']}/ledger")

    assert get_error(response) == (404, "not_found")
