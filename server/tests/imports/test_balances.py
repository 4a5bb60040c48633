import pytest

from tests.support.imports import LEASE, LEASE_HEADER, import_file, list_errors
from tests.support.ledger import lock_period

HEADER = ["Account code", "Debit", "Credit"]
ROWS = [HEADER, ["1120", "1,000", ""], ["2200", "", "450"], ["3100", "-", "550"]]


@pytest.fixture
def accountant(set_clock, owner):
    owner.create("/ledger/initialize", {"ledgerStartDate": "2027-01-01"})
    return owner


def test_control_account_rows_post_to_opening_balances(accountant):
    import_file(accountant, "balances", ROWS)

    report = accountant.read("/reports/trial-balance", dateFrom="2027-01-01", dateTo="2027-01-10")
    assert {row["code"]: row["openingBalance"] for row in report["rows"]} == {
        "1120": "1000.000",
        "3100": "-550.000",
        "3900": "-450.000",
    }


def test_preview_shows_the_difference_from_the_leases(accountant):
    header = [*LEASE_HEADER, "Deposit", "Paid to date"]
    import_file(accountant, "contracts", [header, [*LEASE, "400", "4050"]])

    result = import_file(accountant, "balances", ROWS, dry_run=True)

    differences = {item["code"]: item["difference"] for item in result["controlDifferences"]}
    assert differences["2200"] == "-50.000"


def test_unbalanced_file_names_the_difference(accountant):
    [error] = import_file(accountant, "balances", ROWS[:-1])["errors"]

    assert (error["code"], error["params"]) == ("unbalanced", {"difference": "550.000"})


def test_repeated_import_posts_no_second_entry(accountant):
    import_file(accountant, "balances", ROWS)

    import_file(accountant, "balances", ROWS)

    assert len(accountant.list_items("/journal-entries")) == 1


def test_other_balances_need_the_first_entry_reversed(accountant):
    import_file(accountant, "balances", ROWS)

    result = import_file(accountant, "balances", [HEADER, ["1110", "5"], ["3100", "", "5"]])

    assert list_errors(result) == [(None, None, "opening_entry_exists")]


def test_preview_names_a_locked_opening_date(accountant):
    lock_period(accountant, "2026-12-31")

    result = import_file(accountant, "balances", ROWS, dry_run=True)

    assert list_errors(result) == [(None, None, "opening_date_locked")]


def test_account_named_like_a_total_is_a_record(accountant):
    rows = [["Name", *HEADER], ["Bank", "1120", "50"], ["Total Energies", "2100", "", "50"]]

    assert import_file(accountant, "balances", rows)["rowCount"] == 2


def test_subtotal_in_the_code_column_is_skipped(accountant):
    rows = [*ROWS[:2], ["Total assets", "1,000"], *ROWS[2:]]

    assert import_file(accountant, "balances", rows)["rowCount"] == 3


def test_balances_need_an_initialized_ledger(owner):
    assert list_errors(import_file(owner, "balances", ROWS)) == [
        (None, None, "ledger_not_initialized")
    ]
