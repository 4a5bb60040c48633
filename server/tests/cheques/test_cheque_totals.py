from decimal import Decimal
from itertools import product

import pytest

from tests.support.cheques import ACTIONS_BY_STATUS, create_cheque
from tests.support.factories import get_relative_date


@pytest.fixture(scope="module")
def cheque_owner(server):
    owner = server.create_owner()
    for index, (status, direction) in enumerate(product(ACTIONS_BY_STATUS, ["in", "out"])):
        create_cheque(owner, status, direction=direction, amount=str(2**index))
    create_cheque(owner, amount="0.1", purpose="guarantee")
    create_cheque(owner, amount="0.2", dueDate=get_relative_date(-40), bank="NBK")
    create_cheque(owner, amount="0.05", bank="بنك الخليج")
    create_cheque(owner, amount="0.4", dueDate=get_relative_date(40))
    return owner


@pytest.mark.parametrize(
    "params",
    [
        {},
        {"direction": "out"},
        {"status": "cleared"},
        {"state": "open", "direction": "in"},
        {"state": "open", "status": "bounced"},
        {"state": "open", "dueFrom": get_relative_date(1)},
        {"state": "due_soon"},
        {"state": "to_deposit"},
        {"state": "needs_action"},
        {"dueTo": get_relative_date(-1)},
        {"state": "open", "bank": "NBK"},
        {"state": "open", "bank": "Gulf Bank"},
        {"state": "to_deposit", "bank": "Gulf Bank"},
        {"bank": "Gulf Bank", "direction": "out", "status": "cleared"},
        {"bank": "بنك الخليج"},
    ],
)
def test_totals_equal_the_sums_of_the_list(cheque_owner, params):
    amounts = [Decimal(item["amount"]) for item in cheque_owner.list_items("/cheques", **params)]

    totals = cheque_owner.read("/cheques/totals", **params)

    assert (totals["chequeCount"], Decimal(totals["amount"])) == (len(amounts), sum(amounts))
