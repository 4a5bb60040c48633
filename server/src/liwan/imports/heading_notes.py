"""Refuses a column whose note changes the meaning of its cells, as in "Amount (monthly)"."""

import re

from liwan.core.countries import Currency
from liwan.imports.fields import FIELDS, Field
from liwan.imports.schemas import ImportKind, RowError, RowErrorCode
from liwan.imports.tables import HEADING_NOTE_PATTERN, Table
from liwan.imports.text import fold_label, fold_text
from liwan.imports.values import is_foreign_currency

PERIOD_PATTERN = re.compile(r"month|quarter|annu|year|\bp\.?[am]\b|شهر|سنو|سنه")
SCALE_PATTERN = re.compile(r"000|thousand|million|\bالف\b|لاف|مليون")
MONTH_FIRST_PATTERN = re.compile(r"\Wm+\W+d+\W+y")


def list_note_errors(table: Table, kind: ImportKind, currency: Currency) -> list[RowError]:
    errors = []
    for field in FIELDS[kind]:
        heading = table.headings.get(field.key, "")
        note = HEADING_NOTE_PATTERN.search(heading)
        if note and (code := find_note_error(kind, field, fold_text(note[0]), currency)):
            params = {"currency": currency}
            errors.append(RowError(row_number=None, column_name=heading, code=code, params=params))
    return errors


def find_note_error(
    kind: ImportKind, field: Field, note: str, currency: Currency
) -> RowErrorCode | None:
    if field.kind == "date" and MONTH_FIRST_PATTERN.search(note):
        return "date_not_day_first"
    if field.kind != "amount":
        return None
    if SCALE_PATTERN.search(note) or (kind == "contracts" and PERIOD_PATTERN.search(note)):
        return "not_full_amount"
    if is_foreign_currency(fold_label(note) or note.strip("()[] "), currency):
        return "currency_mismatch"
    return None
