import time
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.cheques import create_cheque
from tests.support.factories import create_lease, create_party

LOCK_CHEQUE = "SELECT FROM cheques WHERE id = %s FOR NO KEY UPDATE NOWAIT"
SELECT_BLOCKED = "SELECT pid FROM pg_stat_activity WHERE %s = ANY (pg_blocking_pids(pid))"


@pytest.fixture
def lease(owner):
    return create_lease(owner)


def change_tenant(actor, lease):
    party_id = create_party(actor)["id"]
    assert actor.patch(f"/contracts/{lease['id']}", {"partyIds": [party_id]}).is_success
    return party_id


def get_drawer_id(actor, cheque):
    return actor.read(f"/cheques/{cheque['id']}")["partyId"]


def create_cheques_in_descending_id_order(server, owner, lease):
    """Return the ids, lowest first. The highest is first in the table and in the list order."""
    ids = sorted(create_cheque(owner, contractId=lease["id"])["id"] for _ in range(2))
    for number, cheque_id in enumerate(reversed(ids)):
        server.database.execute("UPDATE cheques SET number = %s WHERE id = %s", [number, cheque_id])
    return ids


def wait_until_blocking(server, connection, request):
    while not request.done():
        if server.database.execute(SELECT_BLOCKED, [connection.info.backend_pid]).fetchone():
            return
        time.sleep(0.01)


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

    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(server.runtime.settings.database_url) as batch,
    ):
        batch.execute(LOCK_CHEQUE, [first_id])
        request = executor.submit(change_tenant, owner, lease)
        wait_until_blocking(server, batch, request)
        batch.execute(LOCK_CHEQUE, [second_id])

    assert get_drawer_id(owner, {"id": second_id}) == request.result()
