import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.cheques import ACTIONS_BY_STATUS, create_bank_account, create_cheque
from tests.support.factories import get_relative_date

ACTIONS = ("deposit", "clear", "bounce", "cancel")
ALLOWED_TRANSITIONS = {
    ("pending", "deposit"): ("deposited", "depositDate"),
    ("pending", "cancel"): ("cancelled", "cancellationDate"),
    ("deposited", "clear"): ("cleared", "clearingDate"),
    ("deposited", "bounce"): ("bounced", "bounceDate"),
}
REFUSED_TRANSITIONS = [
    (status, action)
    for status in ACTIONS_BY_STATUS
    for action in ACTIONS
    if (status, action) not in ALLOWED_TRANSITIONS
]


@pytest.mark.parametrize("direction", ["in", "out"])
@pytest.mark.parametrize(("status", "action"), ALLOWED_TRANSITIONS)
def test_allowed_transition_stores_its_status_and_date(owner, direction, status, action):
    expected_status, date_field = ALLOWED_TRANSITIONS[status, action]
    cheque = create_cheque(owner, status, direction=direction)

    changed = owner.create(f"/cheques/{cheque['id']}/{action}")

    assert (changed["status"], changed[date_field]) == (expected_status, get_relative_date(0))


@pytest.mark.parametrize(("status", "action"), REFUSED_TRANSITIONS)
def test_other_transitions_are_refused(owner, status, action):
    cheque = create_cheque(owner, status)

    response = owner.post(f"/cheques/{cheque['id']}/{action}")

    assert get_error(response) == (409, "invalid_transition")


def test_step_cannot_be_dated_in_the_future(owner):
    cheque = create_cheque(owner)

    response = owner.post(f"/cheques/{cheque['id']}/deposit", {"date": get_relative_date(1)})

    assert get_field_errors(response) == {"date": "in_future"}


def test_cheque_cannot_clear_before_its_deposit(owner):
    cheque = create_cheque(owner, "deposited")

    response = owner.post(f"/cheques/{cheque['id']}/clear", {"date": get_relative_date(-1)})

    assert get_field_errors(response) == {"date": "before_deposit"}


def test_deposit_defaults_to_the_only_bank_account(owner):
    bank_account = create_bank_account(owner)

    assert create_cheque(owner, "deposited")["bankAccountId"] == bank_account["id"]


def test_deposit_requires_a_bank_account_when_the_company_has_several(owner):
    create_bank_account(owner, name="Rent")
    create_bank_account(owner, name="Expenses")
    cheque = create_cheque(owner)

    response = owner.post(f"/cheques/{cheque['id']}/deposit")

    assert get_field_errors(response) == {"bankAccountId": "required"}


def test_deposit_keeps_the_bank_account_that_the_cheque_names(owner):
    create_bank_account(owner, name="Rent")
    bank_account_id = create_bank_account(owner, name="Expenses")["id"]

    cheque = create_cheque(owner, "deposited", direction="out", bankAccountId=bank_account_id)

    assert cheque["bankAccountId"] == bank_account_id


def test_deposit_refuses_the_bank_account_of_another_company(owner, other_owner):
    cheque = create_cheque(owner)
    body = {"bankAccountId": create_bank_account(other_owner)["id"]}

    response = owner.post(f"/cheques/{cheque['id']}/deposit", body)

    assert get_field_errors(response) == {"bankAccountId": "not_found"}


def test_bounce_stores_its_reason(owner):
    cheque = create_cheque(owner, "deposited")

    bounced = owner.create(f"/cheques/{cheque['id']}/bounce", {"reason": "Insufficient funds"})

    assert bounced["bounceReason"] == "Insufficient funds"


def test_bounce_is_audited_with_its_user_and_source(owner):
    cheque = create_cheque(owner, "bounced")

    event = owner.list_items("/audit-events", entity="cheque", entityId=cheque["id"])[0]

    new_values = {change["field"]: change["newValue"] for change in event["changes"]}
    assert (new_values["status"], event["userId"]) == ("bounced", owner.user_id)
    assert event["source"] == "mobile"
