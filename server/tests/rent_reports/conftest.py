import pytest

from tests.support.factories import create_lease


@pytest.fixture
def lease(owner, travel_to):
    """KWD 450 a month through 2027, seen on 1 May with nothing paid."""
    travel_to("2027-05-01")
    return create_lease(owner, startDate="2027-01-01", endDate="2027-12-31", depositAmount="300")


@pytest.fixture
def record_receipt(owner, lease):
    def post_receipt(date, amount, **fields):
        body = {"contractId": lease["id"], "date": date, "amount": amount, "paymentMethod": "cash"}
        return owner.create("/receipts", body | fields)

    return post_receipt
