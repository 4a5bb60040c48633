"""Creates leases, receipts and fees through the API, and reads their figures."""

from decimal import Decimal

from tests.support.factories import create_lease

CONTROL_CODES = ("1200", "2200", "2300")


def create_year_lease(actor, **fields):
    """Create a lease of 12,000 for 2027, paid quarterly."""
    terms = {
        "amount": "12000",
        "startDate": "2027-01-01",
        "endDate": "2027-12-31",
        "paymentIntervalMonths": 3,
    }
    return create_lease(actor, **terms | fields)


def build_receipt_body(lease, amount, date, **fields):
    body = {"contractId": lease["id"], "date": date, "amount": amount, "paymentMethod": "transfer"}
    return body | fields


def create_receipt(actor, lease, amount, date, **fields):
    return actor.create("/receipts", build_receipt_body(lease, amount, date, **fields))


def create_fee(actor, lease, amount, **fields):
    return actor.create("/charges", {"contractId": lease["id"], "amount": amount, **fields})


def run_action(actor, lease, action, **body):
    """Activate, renew, terminate or settle `lease`, and require success."""
    return actor.create(f"/contracts/{lease['id']}/{action}", body)


def read_account(actor, lease):
    return actor.read(f"/contracts/{lease['id']}/account")


def list_charges(actor, lease, *field_names):
    charges = actor.list_items("/charges", contractId=lease["id"], limit=200)
    return [tuple(charge[name] for name in field_names) for charge in charges]


def list_cheques(actor, lease):
    return actor.list_items("/cheques", contractId=lease["id"], limit=200)


def clear_cheque(actor, cheque):
    actor.create(f"/cheques/{cheque['id']}/deposit", {})
    return actor.create(f"/cheques/{cheque['id']}/clear", {})


def read_ledger_balances(server, lease, date_from="1970-01-01", date_to="2100-12-31"):
    """Return the lease's balance in each account where it is not zero. A debit is positive."""
    rows = server.database.execute(
        "SELECT code, sum(debit - credit) AS balance FROM journal_lines "
        "JOIN accounts ON accounts.id = account_id "
        "WHERE subledger_id = %s AND entry_date BETWEEN %s AND %s GROUP BY code",
        [lease["id"], date_from, date_to],
    )
    return {row["code"]: row["balance"] for row in rows if row["balance"]}


def read_control_balances(server, lease):
    balances = read_ledger_balances(server, lease)
    return [balances.get(code, Decimal(0)) for code in CONTROL_CODES]


def count_entries(server, actor):
    query = "SELECT count(*) FROM journal_entries WHERE company_id = %s"
    return server.database.execute(query, [actor.company_id]).fetchone()["count"]
