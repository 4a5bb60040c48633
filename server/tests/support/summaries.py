"""Reads the summary tables, and recomputes what they must hold from the rows."""

from collections import defaultdict
from datetime import timedelta

from liwan.core.countries import DECIMALS_BY_CURRENCY
from liwan.core.money import currency_decimals
from liwan.rent.schedule import count_months, multiply_amount

COLUMN_NAMES_BY_TABLE = {
    "unit_totals": ((), ("unit_count",)),
    "lease_totals": (("last_date", "start_date", "is_active"), ("lease_count", "monthly_rent")),
    "cheque_totals": (("direction", "status", "due_date", "purpose"), ("cheque_count", "amount")),
    "cheque_bank_totals": (
        ("bank", "direction", "status", "due_date", "purpose"),
        ("cheque_count", "amount"),
    ),
}


def calculate_monthly_rent(amount, start_date, end_date, currency):
    token = currency_decimals.set(DECIMALS_BY_CURRENCY[currency])
    try:
        return multiply_amount(amount, 1 / count_months(start_date, end_date))
    finally:
        currency_decimals.reset(token)


def fetch_company_rows(database, table_name, company_id):
    query = f"SELECT * FROM {table_name} WHERE company_id = %s"
    return database.execute(query, [company_id]).fetchall()


def sum_by_key(rows_by_table):
    """Return each nonzero sum by table name, key and column name."""
    sums = defaultdict(int)
    for table_name, (key_names, measure_names) in COLUMN_NAMES_BY_TABLE.items():
        for row in rows_by_table[table_name]:
            for name in measure_names:
                sums[table_name, tuple(row[key_name] for key_name in key_names), name] += row[name]
    return {key: total for key, total in sums.items() if total}


def read_summaries(database, company_id):
    return sum_by_key(
        {name: fetch_company_rows(database, name, company_id) for name in COLUMN_NAMES_BY_TABLE}
    )


def build_lease_addend(lease):
    termination_date = lease["termination_date"]
    terms = (lease[name] for name in ("amount", "start_date", "end_date", "currency"))
    return {
        "last_date": termination_date - timedelta(1) if termination_date else lease["end_date"],
        "start_date": lease["start_date"],
        "is_active": lease["status"] == "active",
        "lease_count": 1,
        "monthly_rent": calculate_monthly_rent(*terms),
    }


def recompute_summaries(database, company_id):
    units, contracts, cheques = (
        fetch_company_rows(database, name, company_id) for name in ("units", "contracts", "cheques")
    )
    leases = [row for row in contracts if row["unit_id"] and row["status"] != "draft"]
    cheque_addends = [cheque | {"cheque_count": 1} for cheque in cheques]
    return sum_by_key(
        {
            "unit_totals": [{"unit_count": len(units)}],
            "lease_totals": map(build_lease_addend, leases),
            "cheque_totals": cheque_addends,
            "cheque_bank_totals": cheque_addends,
        }
    )
