"""Creates accounts and journal entries through the API."""


def initialize_ledger(actor, ledger_start_date="2026-01-01"):
    """Initialize the ledger and return the account ids by code."""
    actor.create("/ledger/initialize", {"ledgerStartDate": ledger_start_date})
    return {account["code"]: account["id"] for account in actor.list_items("/accounts")}


def build_entry_body(debit_account_id, credit_account_id, amount="100", **fields):
    lines = [
        {"accountId": debit_account_id, "debit": amount},
        {"accountId": credit_account_id, "credit": amount},
    ]
    return {"date": "2026-03-10", "memo": "Lift repair", "lines": lines, "posted": True, **fields}


def create_entry(actor, debit_account_id, credit_account_id, amount="100", **fields):
    body = build_entry_body(debit_account_id, credit_account_id, amount, **fields)
    return actor.create("/journal-entries", body)


def list_entries(actor):
    """Return the entries with their lines, in the order of their numbers."""
    summaries = sorted(actor.list_items("/journal-entries"), key=lambda entry: entry["number"])
    return [actor.read(f"/journal-entries/{entry['id']}") for entry in summaries]


def summarize_lines(entry):
    return [(line["accountCode"], line["debit"], line["credit"]) for line in entry["lines"]]


def lock_period(actor, lock_date):
    assert actor.patch("/ledger/settings", {"lockDate": lock_date}).is_success
