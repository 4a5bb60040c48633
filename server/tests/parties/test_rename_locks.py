"""A rename rewrites the search text of contracts and cheques, so it must keep their lock order."""

from functools import partial

import pytest

from tests.support.cheques import create_cheque, list_cheque_numbers
from tests.support.factories import create_lease, create_party
from tests.support.locks import create_cheques_in_descending_id_order, run_between_locks

NEW_NAME = "Yaqoub Holding"


@pytest.fixture
def lease(owner):
    return create_lease(owner)


def rename_party(actor, party_id):
    actor.patch(f"/parties/{party_id}", {"name": NEW_NAME}).raise_for_status()


def test_cheques_are_locked_in_the_order_of_a_deposit_batch(server, owner, lease):
    first_id, second_id = create_cheques_in_descending_id_order(server, owner, lease)
    rename = partial(rename_party, owner, lease["tenantPartyId"])

    run_between_locks(server, rename, ("cheques", first_id), ("cheques", second_id))

    assert len(list_cheque_numbers(owner, search=NEW_NAME)) == 2


def test_lease_is_locked_before_its_cheque_as_in_a_clearing(server, owner, lease):
    cheque = create_cheque(owner, contractId=lease["id"])
    rename = partial(rename_party, owner, lease["tenantPartyId"])

    run_between_locks(server, rename, ("contracts", lease["id"]), ("cheques", cheque["id"]))

    assert list_cheque_numbers(owner, search=NEW_NAME) == [cheque["number"]]


def test_lease_of_a_guarantors_cheque_is_locked_before_a_later_lease(server, owner, lease):
    later_lease = create_lease(owner)
    cheque = create_cheque(owner, contractId=lease["id"], partyId=later_lease["tenantPartyId"])
    rename = partial(rename_party, owner, cheque["partyId"])
    rows = [("contracts", lease["id"]), ("cheques", cheque["id"]), ("contracts", later_lease["id"])]

    run_between_locks(server, rename, *rows)

    assert list_cheque_numbers(owner, search=NEW_NAME) == [cheque["number"]]


def test_contracts_are_locked_in_number_order(server, owner, lease):
    party_ids = [create_party(owner)["id"]]
    later_lease = create_lease(owner, partyIds=party_ids)
    owner.patch(f"/contracts/{lease['id']}", {"partyIds": party_ids}).raise_for_status()
    rename = partial(rename_party, owner, *party_ids)

    run_between_locks(server, rename, ("contracts", lease["id"]), ("contracts", later_lease["id"]))

    assert len(owner.list_items("/contracts", search=NEW_NAME)) == 2
