import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.cheques import create_bank_account
from tests.support.ledger import create_entry, initialize_ledger


def create_account(actor, **fields):
    return actor.create("/accounts", {"code": "1121", "name": "NBK", "type": "asset", **fields})


def test_new_company_has_no_accounts(owner):
    assert owner.list_items("/accounts") == []


def test_initialization_adds_the_standard_chart(owner, accounts):
    control_accounts = owner.list_items("/accounts", isControl=True)

    assert len(accounts) == 24
    assert [account["code"] for account in control_accounts] == ["1200", "2200", "2300"]


def test_ledger_is_initialized_once(owner, accounts):
    response = owner.post("/ledger/initialize", {"ledgerStartDate": "2026-02-01"})

    assert get_error(response) == (409, "invalid_transition")


def test_start_date_is_the_first_of_a_month(owner):
    response = owner.post("/ledger/initialize", {"ledgerStartDate": "2026-02-02"})

    assert get_field_errors(response) == {"ledgerStartDate": "invalid_date"}


def test_initialization_keeps_an_existing_account_with_a_standard_code(owner):
    account = create_account(owner, code="1120")

    assert initialize_ledger(owner)["1120"] == account["id"]


def test_initialization_refuses_a_system_code_with_another_type(owner):
    create_account(owner, code="1120", type="expense")

    response = owner.post("/ledger/initialize", {"ledgerStartDate": "2026-01-01"})

    assert response.json()["params"] == {"reason": "system_code_in_use", "code": "1120"}


def test_initialization_refuses_a_control_code_that_a_bank_account_posts_to(owner):
    create_bank_account(owner, accountId=create_account(owner, code="1200")["id"])

    response = owner.post("/ledger/initialize", {"ledgerStartDate": "2026-01-01"})

    assert response.json().get("params") == {"reason": "system_code_in_use", "code": "1200"}


def test_initialization_adopts_an_unused_account_with_a_control_code(owner):
    account = create_account(owner, code="1200")

    assert initialize_ledger(owner)["1200"] == account["id"]


def test_code_is_unique_in_a_company(owner):
    create_account(owner)

    response = owner.post("/accounts", {"code": "١١٢١", "name": "KFH", "type": "asset"})

    assert get_field_errors(response) == {"code": "duplicate"}


def test_accounts_page_by_type_and_then_by_code(owner):
    for code, account_type in [("1", "expense"), ("10", "asset"), ("9", "asset")]:
        create_account(owner, code=code, type=account_type)

    first_page = owner.read("/accounts", limit=2)
    second_page = owner.read("/accounts", cursor=first_page["nextCursor"])

    assert [item["code"] for item in first_page["items"] + second_page["items"]] == ["9", "10", "1"]


def test_search_finds_the_arabic_name_in_any_spelling(owner, accounts):
    [account] = owner.list_items("/accounts", search="ايرادات الايجار")

    assert account["code"] == "4100"


def test_balance_of_an_income_account_counts_this_fiscal_year_to_date(owner, accounts, travel_to):
    travel_to("2027-03-15")
    for day in ("2026-12-31", "2027-01-01", "2027-03-15", "2027-03-16"):
        create_entry(owner, accounts["1120"], accounts["4100"], date=day)

    balances = {account["code"]: account["balance"] for account in owner.list_items("/accounts")}

    assert (balances["1120"], balances["4100"]) == ("300.000", "-200.000")


@pytest.mark.parametrize("change", [{"code": "1"}, {"type": "expense"}, {"isArchived": True}])
def test_system_account_keeps_what_automatic_entries_need(owner, accounts, change):
    response = owner.patch(f"/accounts/{accounts['1120']}", change)

    assert get_field_errors(response) == dict.fromkeys(change, "immutable")


def test_system_account_can_be_renamed(owner, accounts):
    response = owner.patch(f"/accounts/{accounts['1120']}", {"code": "1120", "name": "NBK"})

    assert response.json()["name"] == "NBK"


def test_type_is_fixed_once_the_account_has_lines(owner, accounts):
    create_entry(owner, accounts["5100"], accounts["1120"])

    response = owner.patch(f"/accounts/{accounts['5100']}", {"type": "asset"})

    assert get_field_errors(response) == {"type": "immutable"}


def test_account_with_lines_cannot_be_deleted(owner, accounts):
    create_entry(owner, accounts["5100"], accounts["1120"])

    assert get_error(owner.delete(f"/accounts/{accounts['5100']}")) == (409, "record_in_use")


def test_system_account_cannot_be_deleted(owner, accounts):
    assert get_error(owner.delete(f"/accounts/{accounts['1120']}")) == (409, "record_in_use")


def test_unused_account_can_be_deleted(owner, accounts):
    assert owner.delete(f"/accounts/{accounts['5100']}").status_code == 204


def test_first_settings_change_accepts_version_zero(owner):
    response = owner.patch("/ledger/settings", {"fiscalYearStartMonth": 4, "version": 0})

    assert (response.json()["fiscalYearStartMonth"], response.json()["version"]) == (4, 1)


def test_lock_date_cannot_be_in_the_future(owner):
    response = owner.patch("/ledger/settings", {"lockDate": "2099-01-01"})

    assert get_field_errors(response) == {"lockDate": "in_future"}
