from decimal import Decimal

from liwan.leasing import initialization
from liwan.rent import backfill
from liwan.rent.backfill import post_due_entries
from tests.support.factories import create_lease
from tests.support.ledger import initialize_ledger, lock_period
from tests.support.rent import (
    clear_cheque,
    count_entries,
    create_fee,
    create_receipt,
    create_year_lease,
    read_ledger_balances,
)
from tests.support.server import run_concurrently


def test_lease_posts_its_due_charges_with_vat_and_its_earned_months(server, owner):
    initialize_ledger(owner)

    lease = create_year_lease(owner, vatRate="5")

    expected = {"1200": 6300, "2300": -2000, "2400": -300, "4100": -4000}
    assert read_ledger_balances(server, lease) == expected


def test_receipts_and_fees_post_to_their_accounts(server, owner):
    initialize_ledger(owner)
    lease = create_year_lease(owner, startDate="2027-06-01")

    create_fee(owner, lease, "25")
    create_receipt(owner, lease, "10", "2027-05-10", paymentMethod="cash")
    create_receipt(owner, lease, "500", "2027-05-10", purpose="deposit")

    expected = {"1110": 10, "1120": 500, "1200": 15, "2200": -500, "4200": -25}
    assert read_ledger_balances(server, lease) == expected


def test_draft_posts_nothing(server, owner):
    initialize_ledger(owner)

    create_year_lease(owner, status="draft")

    assert count_entries(server, owner) == 0


def test_lease_from_the_31st_earns_one_day_in_january_and_all_by_its_end(server, owner, travel_to):
    initialize_ledger(owner)
    lease = create_lease(owner, amount="5400", startDate="2027-01-31", endDate="2028-01-30")

    travel_to("2028-01-30")
    server.run_daily_tasks(owner)

    assert read_ledger_balances(server, lease, date_to="2027-01-31")["4100"] == Decimal("-15.000")
    assert read_ledger_balances(server, lease) == {"1200": 5400, "4100": -5400}


def test_task_after_downtime_posts_each_entry_on_its_own_date(server, owner, travel_to):
    initialize_ledger(owner)
    lease = create_year_lease(owner)

    travel_to("2027-09-05")
    server.run_daily_tasks(owner)

    july_balances = read_ledger_balances(server, lease, "2027-07-01", "2027-07-31")
    assert july_balances == {"1200": 3000, "2300": -2000, "4100": -1000}


def test_concurrent_tasks_post_each_entry_once(server, owner, travel_to, monkeypatch):
    monkeypatch.setattr(backfill, "BATCH_SIZE", 2)
    initialize_ledger(owner)
    for _ in range(3):
        create_year_lease(owner)
    entry_count = count_entries(server, owner)
    travel_to("2027-05-31")

    run_concurrently(*[lambda: server.call_service(owner, post_due_entries)] * 3)

    assert count_entries(server, owner) == entry_count + 3


def test_edit_reverses_and_replaces_the_changed_entries(server, owner):
    initialize_ledger(owner)
    lease = create_year_lease(owner)

    owner.patch(f"/contracts/{lease['id']}", {"amount": "24000"})

    january_balances = read_ledger_balances(server, lease, date_to="2027-01-31")
    assert january_balances == {"1200": 6000, "2300": -4000, "4100": -2000}


def test_edit_of_the_notes_posts_nothing(server, owner):
    initialize_ledger(owner)
    lease = create_year_lease(owner)
    entry_count = count_entries(server, owner)

    owner.patch(f"/contracts/{lease['id']}", {"notes": "Parking 12", "amount": "12000"})

    assert count_entries(server, owner) == entry_count


def test_edit_leaves_a_locked_period_unchanged(server, owner):
    initialize_ledger(owner)
    lease = create_year_lease(owner)
    lock_period(owner, "2027-03-31")

    owner.patch(f"/contracts/{lease['id']}", {"amount": "24000"})

    assert read_ledger_balances(server, lease, date_to="2027-03-31")["4100"] == -3000
    assert read_ledger_balances(server, lease)["4100"] == -8000


def test_initialization_posts_earlier_events_against_opening_balances(server, owner):
    lease = create_year_lease(owner)
    create_receipt(owner, lease, "2500", "2027-01-05")

    initialize_ledger(owner, "2027-04-01")

    expected = {"1200": 3500, "2300": -2000, "3900": -500, "4100": -1000}
    assert read_ledger_balances(server, lease) == expected


def test_large_initialization_posts_in_a_job(server, owner, monkeypatch):
    monkeypatch.setattr(initialization, "MAX_DIRECT_RECORD_COUNT", 3)
    lease = create_year_lease(owner)

    response = owner.post("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})
    server.run_task("run_pending_jobs")

    assert response.status_code == 202
    assert owner.read(f"/jobs/{response.json()['jobId']}")["status"] == "succeeded"
    assert read_ledger_balances(server, lease)["1200"] == 6000


def test_initialization_posts_earlier_cheques_without_a_lease(server, owner):
    body = {
        "direction": "out",
        "number": "1",
        "bank": "NBK",
        "amount": "5",
        "dueDate": "2027-05-01",
    }
    clear_cheque(owner, owner.create("/cheques", body))

    initialize_ledger(owner)

    assert count_entries(server, owner) == 1
