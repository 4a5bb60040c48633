import pytest

from tests.support.migrations import INSERT_COMPANY, INSERT_CONTRACTS, open_upgraded_database

# Contracts 1 to 3 each owe 100 on 1 January and on 1 February. Contract 3 is a draft.
INSERT_EVENTS = """
INSERT INTO charges (company_id, contract_id, kind, due_date, amount, vat_amount)
SELECT company_id, id, 'rent', due_date, 95, 5
FROM contracts, (VALUES (date '2027-01-01'), ('2027-02-01')) schedule (due_date) WHERE number < 4;
INSERT INTO receipts (
    company_id, number, contract_id, date, amount, payment_method, purpose, voided_at
)
SELECT company_id, row_number() OVER (), id, date, receipt.amount, 'cash', purpose, voided_at
FROM contracts JOIN (
    VALUES (1, date '2027-01-01', 30, 'rent', NULL), (1, '2027-01-05', 50, 'rent', now()),
        (1, '2027-01-06', 50, 'deposit', NULL), (1, '2027-02-10', 120, 'rent', NULL),
        (2, '2027-01-01', 40, 'rent', NULL), (2, '2027-04-01', 10, 'rent', NULL),
        (3, '2027-03-01', 100, 'rent', NULL)
) receipt (number, date, amount, purpose, voided_at) USING (number);
INSERT INTO settlement_items (company_id, contract_id, kind, date, amount)
SELECT company_id, id, 'refund', '2027-03-01', 60 FROM contracts WHERE number = 2
"""
PAID_LATE, REFUNDED, DRAFT = 1, 2, 3


@pytest.fixture(scope="module")
def list_late_payments():
    with open_upgraded_database(
        "late_payments", INSERT_COMPANY, INSERT_CONTRACTS, INSERT_EVENTS
    ) as connection:

        def list_contract_rows(number):
            query = (
                "SELECT due_date::text, date::text, amount FROM late_payments "
                "WHERE contract_id = (SELECT id FROM contracts WHERE number = %s) ORDER BY 2, 1"
            )
            return connection.execute(query, [number]).fetchall()

        yield list_contract_rows


def test_late_receipt_is_split_over_the_charges_that_it_covers(list_late_payments):
    assert list_late_payments(PAID_LATE) == [
        ("2027-01-01", "2027-02-10", 70),
        ("2027-02-01", "2027-02-10", 50),
    ]


def test_excess_refund_reopens_the_charge_and_is_repaid_first(list_late_payments):
    assert list_late_payments(REFUNDED) == [
        ("2027-01-01", "2027-03-01", -40),
        ("2027-03-01", "2027-04-01", 10),
    ]


def test_draft_has_no_late_payments(list_late_payments):
    assert list_late_payments(DRAFT) == []
