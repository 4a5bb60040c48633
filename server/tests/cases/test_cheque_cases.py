import pytest

from tests.support.cases import create_case
from tests.support.cheques import create_cheque


@pytest.fixture
def cheque(owner):
    return create_cheque(owner, "bounced")


def get_resolution(actor, cheque):
    return actor.read(f"/cheques/{cheque['id']}")["bounceResolution"]


def test_opening_a_case_resolves_the_bounce(owner, cheque):
    create_case(owner, chequeId=cheque["id"])

    assert get_resolution(owner, cheque) == "case_opened"


def test_linking_the_cheque_later_resolves_the_bounce(owner, cheque):
    owner.patch(f"/cases/{create_case(owner)['id']}", {"chequeId": cheque["id"]})

    assert get_resolution(owner, cheque) == "case_opened"


def test_unlinking_the_cheque_reopens_the_bounce(owner, cheque):
    case = create_case(owner, chequeId=cheque["id"])

    owner.patch(f"/cases/{case['id']}", {"chequeId": None})

    assert get_resolution(owner, cheque) is None


def test_deleting_the_only_case_reopens_the_bounce(owner, cheque):
    owner.delete(f"/cases/{create_case(owner, chequeId=cheque['id'])['id']}")

    assert get_resolution(owner, cheque) is None


def test_deleting_one_of_two_cases_keeps_the_bounce_resolved(owner, cheque):
    create_case(owner, chequeId=cheque["id"])

    owner.delete(f"/cases/{create_case(owner, chequeId=cheque['id'])['id']}")

    assert get_resolution(owner, cheque) == "case_opened"


def test_deleting_the_case_of_a_replaced_cheque_keeps_it_replaced(owner, cheque):
    create_cheque(owner, replacedChequeId=cheque["id"])

    owner.delete(f"/cases/{create_case(owner, chequeId=cheque['id'])['id']}")

    assert get_resolution(owner, cheque) == "replaced"


def test_cancelling_the_replacement_keeps_a_bounce_with_a_case_resolved(owner, cheque):
    create_case(owner, chequeId=cheque["id"])

    create_cheque(owner, "cancelled", replacedChequeId=cheque["id"])

    assert get_resolution(owner, cheque) == "case_opened"


def test_deleting_the_replacement_keeps_a_bounce_with_a_case_resolved(owner, cheque):
    create_case(owner, chequeId=cheque["id"])

    owner.delete(f"/cheques/{create_cheque(owner, replacedChequeId=cheque['id'])['id']}")

    assert get_resolution(owner, cheque) == "case_opened"
