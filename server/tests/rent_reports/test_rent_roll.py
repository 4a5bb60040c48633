from tests.support.factories import create_lease, create_unit


def test_row_has_the_monthly_rent_the_deposit_and_the_balance(owner, record_receipt):
    record_receipt("2027-01-01", "300", purpose="deposit")
    record_receipt("2027-02-01", "900")

    [row] = owner.list_items("/reports/rent-roll")

    assert (row["monthlyRent"], row["depositHeld"]) == ("450.000", "300.000")
    assert row["balance"] == "1350.000"


def test_vacant_unit_is_listed_without_a_lease(owner):
    unit = create_unit(owner)

    [row] = owner.list_items("/reports/rent-roll")

    assert (row["id"], row["contractId"], row["monthlyRent"]) == (unit["id"], None, None)


def test_unit_is_vacant_from_the_termination_date(owner, lease):
    owner.create(f"/contracts/{lease['id']}/terminate")

    assert owner.list_items("/reports/rent-roll")[0]["contractId"] is None


def test_past_date_ignores_later_receipts(owner, record_receipt):
    record_receipt("2027-04-01", "900")

    [row] = owner.list_items("/reports/rent-roll", dateTo="2027-02-15")

    assert row["balance"] == "900.000"


def test_totals_count_the_leased_units_and_their_rent(owner, lease):
    create_unit(owner)
    create_lease(owner, amount="600", startDate="2027-04-01", endDate="2027-06-30")

    totals = owner.read("/reports/rent-roll/totals")

    assert (totals["unitCount"], totals["leasedUnitCount"]) == (3, 2)
    assert totals["monthlyRent"] == "650.000"


def test_totals_of_a_building_leave_out_the_other_buildings(owner, lease):
    create_lease(owner, amount="600", startDate="2027-04-01", endDate="2027-06-30")

    totals = owner.read("/reports/rent-roll/totals", buildingId=lease["buildingId"])

    assert (totals["unitCount"], totals["leasedUnitCount"]) == (1, 1)
    assert totals["monthlyRent"] == "450.000"


def test_totals_count_a_lease_until_the_day_before_its_termination(owner, lease):
    owner.create(f"/contracts/{lease['id']}/terminate", {"terminationDate": "2027-04-10"})

    totals = [
        owner.read("/reports/rent-roll/totals", dateTo=day) for day in ("2027-04-09", "2027-04-10")
    ]

    assert [total["monthlyRent"] for total in totals] == ["450.000", "0.000"]
