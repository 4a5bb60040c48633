"""Finds the table in a file: its header, and the rows that hold records."""

import re
from functools import cache
from itertools import islice
from pathlib import Path

from pydantic import BaseModel

from liwan.core.countries import Currency, Locale
from liwan.core.money import parse_decimal
from liwan.imports.fields import FIELDS, REQUIRED_FIELDS
from liwan.imports.schemas import MAX_ROW_COUNT, ImportKind, RowError, RowErrorCode
from liwan.imports.sheets import UNCALCULATED_FORMULA, Sheet, TooManyRowsError, open_sheets
from liwan.imports.text import fold_label, fold_text
from liwan.imports.values import CellError, remove_currency

MAX_TITLE_ROW_COUNT = 50
MAX_CELL_LENGTH = 500
# A note after a heading, as in "Amount (KWD)".
HEADING_NOTE_PATTERN = re.compile(r"\s*[(\[].*[)\]]")
TOTAL_PATTERN = re.compile(r"((grand |sub ?-?)?totals?|sum|(ال)?اجمالي|(ال)?مجموع)(?P<rest>\b.*)")
# Spreadsheets show these in place of an empty or zero cell.
EMPTY_CELL_TEXTS = {"-", "–", "—", "n/a"}
# It ends a table that was copied from a chat.
CODE_FENCE = "```"
# A unit such as "KWD", "%", "dd/mm/yyyy" or "KD '000" has no number of its own.
UNIT_NOTE_PATTERN = re.compile(r"[^\d\x00]+(000s?\W*)?")
# An amount such as 1,250.750 shows that the file's commas group thousands.
GROUPED_DECIMAL_PATTERN = re.compile(r"\d,\d{3}\.\d")
IDENTITY_KEYS = {"unit", "number", "account_code", "start_date", "due_date"}


class Table(BaseModel):
    """The text of a file's records, by field key. A background job stores it as its input."""

    headings: dict[str, str] = {}
    ignored_columns: list[str] = []
    rows: list[tuple[int, dict[str, str]]] = []
    errors: list[RowError] = []
    may_have_decimal_commas: bool = False


class Header(BaseModel):
    row_number: int
    cells: list[str]
    # The field key of each recognized column, by column index.
    keys: dict[int, str]


@cache
def get_keys_by_heading(kind: ImportKind) -> dict[str, str]:
    return {
        fold_label(heading): field.key
        for field in FIELDS[kind]
        for heading in (field.label.en, field.label.ar, *field.aliases.split(","))
        if heading
    }


def match_headings(cells: list[str], kind: ImportKind) -> dict[int, str]:
    keys = get_keys_by_heading(kind)
    labels = (fold_label(HEADING_NOTE_PATTERN.sub("", cell[:MAX_CELL_LENGTH])) for cell in cells)
    return {index: keys[label] for index, label in enumerate(labels) if label in keys}


def find_header(sheet: Sheet, kind: ImportKind) -> Header:
    """Read up to the first row with all required headings, or else return the closest row."""
    best = Header(row_number=0, cells=[], keys={})
    for row_number, cells in enumerate(islice(sheet.rows, MAX_TITLE_ROW_COUNT), start=1):
        header = Header(row_number=row_number, cells=cells, keys=match_headings(cells, kind))
        if not list_missing_keys(header, kind):
            return header
        best = max(best, header, key=lambda candidate: len(candidate.keys))
    return best


def list_missing_keys(header: Header, kind: ImportKind) -> list[str]:
    return [field.key for field in REQUIRED_FIELDS[kind] if field.key not in header.keys.values()]


def read_table(path: Path, kind: ImportKind) -> Table:
    candidates = [(sheet, find_header(sheet, kind)) for sheet in open_sheets(path)]
    tables = [
        read_rows(sheet, header, kind)
        for sheet, header in candidates
        if not list_missing_keys(header, kind)
    ]
    if not tables:
        return Table(errors=list_header_errors([header for _, header in candidates], kind))
    filled_tables = [table for table in tables if table.rows or table.errors]
    if len(filled_tables) != 1:
        return Table(errors=[build_file_error("several_sheets" if filled_tables else "no_rows")])
    return filled_tables[0]


def build_file_error(code: RowErrorCode, **params: str | int | None) -> RowError:
    return RowError(row_number=None, column_name=None, code=code, params=params)


def list_header_errors(headers: list[Header], kind: ImportKind) -> list[RowError]:
    header = max(headers, key=lambda candidate: len(candidate.keys), default=None)
    if header is None or len(header.keys) < 2:
        return [build_file_error("no_header")]
    # The missing heading is named in the language of the others.
    locale: Locale = "en" if header.cells[min(header.keys)].isascii() else "ar"
    labels = {field.key: field.label.translate(locale) for field in FIELDS[kind]}
    return [
        RowError(row_number=header.row_number, column_name=labels[key], code="missing_column")
        for key in list_missing_keys(header, kind)
    ]


def read_rows(sheet: Sheet, header: Header, kind: ImportKind) -> Table:
    table = Table()
    for index, heading in enumerate(header.cells):
        key = header.keys.get(index)
        if key in table.headings:
            table.errors.append(
                RowError(row_number=header.row_number, column_name=heading, code="duplicate_column")
            )
        elif key:
            table.headings[key] = heading
        elif heading and heading != UNCALCULATED_FORMULA:
            table.ignored_columns.append(heading[:MAX_CELL_LENGTH])

    heading_values = dict(table.headings)
    for row_number, cells in enumerate(sheet.rows, start=header.row_number + 1):
        values = {
            key: cells[index][:MAX_CELL_LENGTH]
            for index, key in header.keys.items()
            if index < len(cells) and cells[index] and cells[index].lower() not in EMPTY_CELL_TEXTS
        }
        if not values or values == heading_values or cells[0] == CODE_FENCE:
            continue
        if is_labelled_total(cells, values):
            continue
        if row_number == header.row_number + 1 and is_unit_row(values, kind):
            for key, text in values.items():
                table.headings[key] += f" ({text.strip('()[]')})"
        elif sheet.delimiter and (code := find_csv_error(cells, header, values)):
            table.errors.append(RowError(row_number=row_number, column_name=None, code=code))
        elif UNCALCULATED_FORMULA in values.values():
            table.errors += [
                RowError(
                    row_number=row_number,
                    column_name=table.headings[key],
                    code="formula_without_value",
                )
                for key, text in values.items()
                if text == UNCALCULATED_FORMULA
            ]
        else:
            table.rows.append((row_number, values))
        if len(table.rows) + len(table.errors) > MAX_ROW_COUNT:
            raise TooManyRowsError

    # A spreadsheet separates with semicolons where the comma is the decimal mark.
    table.may_have_decimal_commas = sheet.delimiter == ";" and not any(
        GROUPED_DECIMAL_PATTERN.search(text) for _, values in table.rows for text in values.values()
    )
    return table


def is_unit_row(values: dict[str, str], kind: ImportKind) -> bool:
    """Return whether a row holds only the units of numeric and date columns, as heading notes."""
    keys = {field.key for field in FIELDS[kind] if field.kind in ("amount", "date", "number")}
    return keys.issuperset(values) and all(map(UNIT_NOTE_PATTERN.fullmatch, values.values()))


def find_csv_error(cells: list[str], header: Header, values: dict[str, str]) -> RowErrorCode | None:
    """Find what shifts cells into other columns, such as the comma of an unquoted 5,400."""
    if len(cells) > len(header.cells) and any(cells[len(header.cells) :]):
        return "extra_cells"
    # A quote that never closes takes the following lines into its cell.
    has_lines_in_last_cell = len(cells) < len(header.cells) and "\n" in cells[-1]
    if has_lines_in_last_cell or any(value.count("\n") > 1 for value in values.values()):
        return "unclosed_quote"
    return None


def is_labelled_total(cells: list[str], values: dict[str, str]) -> bool:
    """Match "Total", and "Total of the tower" unless the row identifies a record."""
    first_text = next(cell for cell in cells if cell)
    match = TOTAL_PATTERN.fullmatch(fold_text(first_text[:MAX_CELL_LENGTH]))
    if match is None:
        return False
    if match["rest"].strip(" :"):
        return IDENTITY_KEYS.isdisjoint(key for key in values if values[key] != first_text)
    return "start_date" not in values and "due_date" not in values


def has_unlabelled_total(table: Table, kind: ImportKind, currency: Currency) -> bool:
    """Return whether the last row holds only the sums of amount columns."""
    amount_keys = {field.key for field in FIELDS[kind] if field.kind == "amount"}
    if len(table.rows) < 2 or not amount_keys.issuperset(table.rows[-1][1]):
        return False
    for key in table.rows[-1][1]:
        try:
            texts = (remove_currency(values.get(key, "0"), currency) for _, values in table.rows)
            *amounts, total = map(parse_decimal, texts)
        except (CellError, ValueError):
            return False
        if sum(amounts) != total:
            return False
    return True
