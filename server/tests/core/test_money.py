import pytest

from tests.support.actor import get_field_errors
from tests.support.factories import build_contract_body, create_contract


@pytest.mark.parametrize("text", ["١٢٥٠٫٧٥٠", "۱۲۵۰.۷۵۰", "1,250.750", "١٬٢٥٠٫٧٥", " 1250.75 "])
def test_amount_is_read_in_every_digit_script(owner, text):
    assert create_contract(owner, amount=text)["amount"] == "1250.750"


def test_dinar_amount_keeps_three_decimals(owner):
    assert create_contract(owner, amount="333.335")["amount"] == "333.335"


def test_dirham_amount_has_two_decimals(other_owner):
    assert create_contract(other_owner, amount="100")["amount"] == "100.00"


def test_more_decimals_than_the_currency_has_is_a_field_error(other_owner):
    response = other_owner.post("/contracts", build_contract_body(other_owner, amount="100.005"))

    assert get_field_errors(response) == {"amount": "too_many_decimals"}


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("12,5", "invalid_number"),
        ("0,500", "invalid_number"),
        ("NaN", "invalid_number"),
        ("1e5", "invalid_number"),
        (12.5, "invalid_number"),
        ("0", "not_positive"),
        ("-5", "not_positive"),
        ("1000000000000", "too_large"),
    ],
)
def test_invalid_amount_is_a_field_error(owner, amount, expected_code):
    response = owner.post("/contracts", build_contract_body(owner, amount=amount))

    assert get_field_errors(response) == {"amount": expected_code}
