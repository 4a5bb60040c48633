from functools import partial

import pytest

from tests.support.cheques import create_cheque
from tests.support.factories import create_lease, create_party
from tests.support.locks import create_cheques_in_descending_id_order, run_between_locks


@pytest.fixture
def lease(owner):
    return create_lease(owner)


def change_tenant(actor, lease):
    party_id = create_party(actor)["id"]
    assert actor.patch(f"/contracts/{lease['id']}", {"partyIds": [party_id]}).is_success
    return party_id


def get_drawer_id(actor, cheque):
    return actor.read(f"/cheques/{cheque['id']}")["partyId"]


def test_pending_cheque_follows_the_new_tenant(owner, lease):
    cheque = create_cheque(owner, contractId=lease["id"])

    tenant_id = change_tenant(owner, lease)

    assert get_drawer_id(owner, cheque) == tenant_id


def test_cheque_of_a_guarantor_keeps_its_drawer(owner, lease):
    cheque = create_cheque(owner, contractId=lease["id"], partyId=create_party(owner)["id"])

    change_tenant(owner, lease)

    assert get_drawer_id(owner, cheque) == cheque["partyId"]


def test_bounced_cheque_keeps_its_drawer(owner, lease):
    cheque = create_cheque(owner, "bounced", contractId=lease["id"])

    change_tenant(owner, lease)

    assert get_drawer_id(owner, cheque) == lease["tenantPartyId"]


def test_cheques_are_locked_in_the_order_of_a_deposit_batch(server, owner, lease):
    first_id, second_id = create_cheques_in_descending_id_order(server, owner, lease)

    tenant_id = run_between_locks(
        server, partial(change_tenant, owner, lease), ("cheques", first_id), ("cheques", second_id)
    )

    assert get_drawer_id(owner, {"id": second_id}) == tenant_id
