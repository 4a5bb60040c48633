import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.cheques import create_bank_account, create_cheque

IBAN = "KW81CBKU0000000000001234560101"


@pytest.mark.parametrize(
    "typed_iban", ["kw81 cbku 0000 0000 0000 1234 5601 01", "KW٨١CBKU0000000000001234560101"]
)
def test_iban_is_stored_in_its_electronic_form(owner, typed_iban):
    assert create_bank_account(owner, iban=typed_iban)["iban"] == IBAN


def test_iban_with_a_mistyped_digit_is_refused(owner):
    body = {"name": "Main", "bank": "NBK", "iban": IBAN.replace("1234", "1243")}

    assert get_field_errors(owner.post("/bank-accounts", body)) == {"iban": "invalid_iban"}


def test_name_is_unique(owner):
    create_bank_account(owner, name="Main")

    response = owner.post("/bank-accounts", {"name": "main", "bank": "KFH"})

    assert get_field_errors(response) == {"name": "duplicate"}


def test_edit_changes_the_name(owner):
    bank_account = create_bank_account(owner)

    owner.patch(f"/bank-accounts/{bank_account['id']}", {"name": "Payroll"})

    assert [item["name"] for item in owner.list_items("/bank-accounts")] == ["Payroll"]


def test_bank_account_with_a_cheque_cannot_be_deleted(owner):
    bank_account = create_bank_account(owner)
    create_cheque(owner, "deposited")

    response = owner.delete(f"/bank-accounts/{bank_account['id']}")

    assert get_error(response) == (409, "record_in_use")


@pytest.mark.parametrize(
    ("screen", "expected_status"), [("cheques", 200), ("payments", 200), ("contracts", 403)]
)
def test_list_needs_the_cheques_or_the_payments_screen(server, owner, screen, expected_status):
    member = server.add_member(owner, permissions={screen: ["view"]})

    assert member.get("/bank-accounts").status_code == expected_status


def test_suggested_banks_are_those_of_the_country(other_owner):
    assert other_owner.read("/banks")[0] == {"nameEn": "FAB", "nameAr": "بنك أبوظبي الأول"}
