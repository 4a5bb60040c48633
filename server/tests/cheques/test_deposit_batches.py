import uuid
from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.actor import get_field_errors
from tests.support.cheques import create_bank_account, create_cheque, list_cheque_numbers


def post_batch(owner, cheques, **bank_account_fields):
    bank_account = create_bank_account(owner, **bank_account_fields)
    body = {"chequeIds": [cheque["id"] for cheque in cheques], "bankAccountId": bank_account["id"]}
    return owner.post("/deposit-batches", body)


def test_batch_deposits_all_of_its_cheques(owner):
    cheques = [create_cheque(owner, number=number) for number in ("1", "2")]

    batch = post_batch(owner, cheques).json()

    assert list_cheque_numbers(owner, status="deposited", depositBatchId=batch["id"]) == ["1", "2"]


def test_batch_has_a_number_and_a_total(owner):
    post_batch(owner, [create_cheque(owner, amount=amount) for amount in ("100.100", "200.200")])

    [batch] = owner.list_items("/deposit-batches")

    assert (batch["number"], batch["chequeCount"], batch["amount"]) == (1, 2, "300.300")


@pytest.mark.parametrize(
    "fields", [{"status": "cancelled"}, {"direction": "out"}, {"purpose": "guarantee"}]
)
def test_batch_with_one_unsuitable_cheque_names_it_and_deposits_nothing(owner, fields):
    cheques = [create_cheque(owner, number="1"), create_cheque(owner, number="2", **fields)]

    response = post_batch(owner, cheques)

    assert response.json()["params"]["number"] == "2"
    assert list_cheque_numbers(owner, status="deposited") == []


def test_batch_holds_at_most_200_cheques(owner):
    response = post_batch(owner, [{"id": str(uuid.uuid4())} for _ in range(201)])

    assert get_field_errors(response) == {"chequeIds": "too_long"}


def test_slip_lists_the_cheques_with_the_iban_and_the_total(owner):
    cheques = [create_cheque(owner, number=n, amount="333.335") for n in ("000417", "000418")]
    batch = post_batch(owner, cheques, iban="KW81CBKU0000000000001234560101").json()

    response = owner.get(f"/deposit-batches/{batch['id']}/slip")

    text = "".join(PdfReader(BytesIO(response.content)).pages[0].extract_text().split())
    assert [part for part in ("000417", "000418", "KW81CBKU", "666.670") if part not in text] == []


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("D-0002", [2]), ("d2", [2]), ("٢", [2]), ("3", []), ("NBK", []), ("", [2, 1])],
)
def test_batches_are_searched_by_number(owner, search, expected_numbers):
    for number in ("1", "2"):
        post_batch(owner, [create_cheque(owner, number=number)])

    batches = owner.list_items("/deposit-batches", search=search)

    assert [batch["number"] for batch in batches] == expected_numbers
