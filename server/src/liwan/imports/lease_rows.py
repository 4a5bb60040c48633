"""Reads the terms of one contract from a row."""

import re
import uuid
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from liwan.contracts.schemas import PaymentInterval
from liwan.contracts.service import validate_term
from liwan.core.errors import ApiError
from liwan.core.money import ZERO
from liwan.imports import fields
from liwan.imports.rows import Row
from liwan.imports.text import fold_label, fold_text
from liwan.imports.unit_index import UnitIndex

VACANT_LABELS = {fold_label(word) for word in ("vacant", "empty", "شاغرة", "شاغر", "خالية")}
NO_UNIT_LABELS = {fold_label(fields.NO_UNIT.en), fold_label(fields.NO_UNIT.ar)}
NONZERO_DIGIT_PATTERN = re.compile(r"[1-9]")
TERM_FIELDS = (fields.START_DATE, fields.END_DATE, fields.AMOUNT)
# The VAT of each charge is rounded, so their sum can exceed the VAT of the total.
VAT_ROUNDING_TOLERANCE = Decimal(1)


@dataclass(frozen=True)
class LeaseRow:
    row: Row
    unit_id: uuid.UUID | None
    tenant_name: str
    phone: str | None
    start_date: date
    end_date: date
    amount: Decimal
    interval: PaymentInterval
    vat_rate: Decimal
    deposit: Decimal
    paid: Decimal
    is_draft: bool
    termination_date: date | None


def has_vacant_label(row: Row) -> bool:
    return fold_label(row.cells.get(fields.TENANT.key, "")) in VACANT_LABELS


def is_vacant_unit(row: Row) -> bool:
    """A rent roll lists its vacant units too. One marked as vacant may show an asking rent."""
    if row.has(fields.START_DATE) or row.has(fields.END_DATE):
        return False
    has_amount = NONZERO_DIGIT_PATTERN.search(fold_text(row.cells.get(fields.AMOUNT.key, "")))
    return has_vacant_label(row) or not (row.has(fields.TENANT) or has_amount)


def read_lease_row(row: Row, units: UnitIndex) -> LeaseRow | None:
    has_unit = fold_label(row.cells.get(fields.UNIT.key, "")) not in NO_UNIT_LABELS
    unit = units.resolve_unit(row) if has_unit else None
    row.require(fields.TENANT, *TERM_FIELDS)
    if has_vacant_label(row):
        row.add_error(fields.TENANT, "vacant_with_term")
    tenant_name = row.read_name(fields.TENANT)
    phone = row.read_phone(fields.PHONE)
    start_date = row.read_date(fields.START_DATE)
    end_date = row.read_date(fields.END_DATE)
    amount = row.read_amount(fields.AMOUNT)
    interval = row.read_choice(fields.INTERVAL, fields.INTERVALS)
    vat_rate = row.read_percentage(fields.VAT_RATE)
    deposit = row.read_amount(fields.DEPOSIT, allow_zero=True)
    paid = row.read_amount(fields.PAID, allow_zero=True)
    status = row.read_choice(fields.STATUS, fields.CONTRACT_STATUSES)
    termination_date = row.read_date(fields.TERMINATION_DATE)
    if status == "terminated":
        row.require(fields.TERMINATION_DATE)
    if start_date and end_date:
        check_term(row, start_date, end_date)
    if not (tenant_name and start_date and end_date and amount):
        return None

    lease = LeaseRow(
        row=row,
        unit_id=unit.id if unit else None,
        tenant_name=tenant_name,
        phone=phone,
        start_date=start_date,
        end_date=end_date,
        amount=amount,
        interval=interval or 1,
        vat_rate=vat_rate or ZERO,
        deposit=deposit or ZERO,
        paid=paid or ZERO,
        is_draft=status == "draft",
        termination_date=termination_date,
    )
    check_lease(lease, has_unit=has_unit)
    return lease if row.is_valid else None


def check_term(row: Row, start_date: date, end_date: date) -> None:
    try:
        validate_term(start_date, end_date)
    except ApiError:
        is_reversed = end_date <= start_date
        row.add_error(fields.END_DATE, "not_after_start" if is_reversed else "term_too_long")


def check_lease(lease: LeaseRow, *, has_unit: bool) -> None:
    row = lease.row
    if lease.termination_date and (
        lease.is_draft or lease.termination_date > min(row.context.today, lease.end_date)
    ):
        row.add_error(fields.TERMINATION_DATE, "invalid_termination_date")
    if lease.paid and (lease.is_draft or not has_unit):
        row.add_error(fields.PAID, "paid_without_lease")
    vat_amount = lease.amount * lease.vat_rate / 100
    if lease.paid > lease.amount + (vat_amount and vat_amount + VAT_ROUNDING_TOLERANCE):
        row.add_error(fields.PAID, "exceeds_amount")
