"""The charges, receipts and settlements of one lease, or of all leases of one tenant."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true

from liwan.contracts.models import Contract
from liwan.contracts.queries import SELECT_SUMMARIES
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError
from liwan.core.money import ZERO
from liwan.core.paging import fetch_rows
from liwan.core.records import fetch_record_row, get_record
from liwan.ledger.account_ledger import check_date_range
from liwan.parties.models import Party
from liwan.rent.figures import select_statement_lines
from liwan.rent_reports.schemas import StatementQuery

MAX_ROW_COUNT = 5000


async def load_subject(
    context: CompanyContext, query: StatementQuery
) -> tuple[dict[str, Any], ColumnElement[bool]]:
    """Return the statement's heading, and the condition on `Contract` that selects its leases."""
    if query.contract_id:
        lease = await fetch_record_row(context, Contract, query.contract_id, SELECT_SUMMARIES)
        heading = {name: lease[name] for name in ("tenant_name", "building_name", "unit_code")}
        return {**heading, "contract_number": lease["number"]}, Contract.id == query.contract_id
    if query.party_id:
        party = await get_record(context, Party, query.party_id)
        heading = dict.fromkeys(("contract_number", "building_name", "unit_code"))
        return {**heading, "tenant_name": party.name}, Contract.tenant_party_id == party.id
    raise InvalidFieldError("contractId", "required", "contractId or partyId is required")


def select_rows(
    context: CompanyContext, is_subject: ColumnElement[bool], date_to: date
) -> Select[*tuple[Any, ...]]:
    all_lines = select_statement_lines(context.company.id)
    # OFFSET 0 keeps it one index lookup for each lease.
    lines = select(all_lines).where(all_lines.c.contract_id == Contract.id)
    lease_lines = lines.offset(0).correlate(Contract).lateral()
    return (
        select(
            lease_lines,
            lease_lines.c.number.label("receipt_number"),
            Contract.number.label("contract_number"),
        )
        .join_from(Contract, lease_lines, true())
        .where(Contract.company_id == context.company.id, is_subject, lease_lines.c.date <= date_to)
    )


async def get_tenant_statement(context: CompanyContext, query: StatementQuery) -> dict[str, Any]:
    date_to = min(query.date_to or context.today, context.today)
    date_from = query.date_from or date.min
    if query.date_to:
        check_date_range(date_from, query.date_to)
    heading, is_subject = await load_subject(context, query)
    lines = select_rows(context, is_subject, date_to).subquery()

    [opening] = await fetch_rows(
        context.session,
        select(
            func.coalesce(func.sum(lines.c.balance_change), ZERO).label("balance"),
            func.coalesce(func.sum(lines.c.deposit_change), ZERO).label("deposit"),
        ).where(lines.c.date < date_from),
    )
    rows = await fetch_rows(
        context.session,
        select(lines)
        .where(lines.c.date >= date_from)
        .order_by(lines.c.date, lines.c.created_at, lines.c.kind, lines.c.id)
        .limit(MAX_ROW_COUNT + 1),
    )
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidFieldError(
            "dateFrom",
            "too_small",
            f"the period has more than {MAX_ROW_COUNT} rows",
            {"reason": "statement_too_long", "maxRowCount": MAX_ROW_COUNT},
        )

    balance = opening["balance"]
    for row in rows:
        balance += row["balance_change"]
        row["balance"] = balance
    changes = [row["balance_change"] for row in rows]
    return {
        **heading,
        "date_from": query.date_from,
        "date_to": date_to,
        "opening_balance": opening["balance"],
        "debit": sum((change for change in changes if change > 0), ZERO),
        "credit": sum((-change for change in changes if change < 0), ZERO),
        "closing_balance": balance,
        "deposit_held": sum((row["deposit_change"] for row in rows), opening["deposit"]),
        "rows": rows,
    }
