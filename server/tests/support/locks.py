"""Interleaves a request with a transaction that takes the row locks of another request."""

import time
from concurrent.futures import ThreadPoolExecutor

import psycopg

from tests.support.cheques import create_cheque

SELECT_BLOCKED = "SELECT pid FROM pg_stat_activity WHERE %s = ANY (pg_blocking_pids(pid))"


def create_cheques_in_descending_id_order(server, owner, lease, status="pending", **values):
    """Return the ids, lowest first. The highest is first in the table and in the list order."""
    ids = sorted(
        create_cheque(owner, status, contractId=lease["id"], **values)["id"] for _ in range(2)
    )
    for number, cheque_id in enumerate(reversed(ids)):
        server.database.execute("UPDATE cheques SET number = %s WHERE id = %s", [number, cheque_id])
    return ids


def lock_row(connection, table_name, record_id):
    statement = f"SELECT FROM {table_name} WHERE id = %s FOR NO KEY UPDATE NOWAIT"
    connection.execute(statement, [record_id])


def wait_until_blocking(server, connection, request):
    while not request.done():
        if server.database.execute(SELECT_BLOCKED, [connection.info.backend_pid]).fetchone():
            return
        time.sleep(0.01)


def run_between_locks(server, send_request, *rows):
    """Lock `rows`, the last one while `send_request` waits, and return the request's result.

    A row is a table name and an id. Raises `LockNotAvailable` if the waiting request holds
    the last row, which would be a deadlock without NOWAIT.
    """
    with (
        ThreadPoolExecutor() as executor,
        psycopg.connect(server.runtime.settings.database_url) as connection,
    ):
        for row in rows[:-1]:
            lock_row(connection, *row)
        request = executor.submit(send_request)
        wait_until_blocking(server, connection, request)
        lock_row(connection, *rows[-1])
    return request.result()
