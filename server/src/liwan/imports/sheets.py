"""Reads an XLSX or CSV file as rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

import charset_normalizer
from openpyxl import load_workbook

from liwan.core.errors import ApiError
from liwan.imports.schemas import MAX_ROW_COUNT, MAX_UNPACKED_BYTES

CSV_DELIMITERS = (",", ";", "\t", "|")
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1256"]
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 50
# Spreadsheets keep formatted but empty rows, sometimes down to this last row of the sheet.
MAX_SHEET_ROW_COUNT = 1_048_576
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0+")
# The text of a formula cell that was never calculated. No real cell can hold a NUL.
UNCALCULATED_FORMULA = "\x00"


@dataclass(frozen=True)
class Sheet:
    """Rows that are read on demand. A CSV file has one sheet for each possible delimiter."""

    name: str
    rows: Iterator[list[str]]
    # None for a workbook's sheet.
    delimiter: str | None


class UnreadableFileError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            "unsupported_media_type",
            "the file is neither an unencrypted XLSX workbook nor CSV text",
            params={"reason": "not_a_spreadsheet"},
        )


class TooManyRowsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            "payload_too_large",
            f"the sheet has more than {MAX_ROW_COUNT} rows",
            params={"reason": "too_many_rows", "maxRowCount": MAX_ROW_COUNT},
        )


def open_sheets(path: Path) -> list[Sheet]:
    content = path.read_bytes()
    return open_xlsx(content) if content.startswith(b"PK\x03\x04") else open_csv(content)


def open_csv(content: bytes) -> list[Sheet]:
    match = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS).best()
    if match is None or "\x00" in (text := str(match)):
        raise UnreadableFileError
    return [
        Sheet("", limit_rows(read_csv_rows(text, delimiter)), delimiter)
        for delimiter in CSV_DELIMITERS
    ]


def read_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        for cells in reader:
            yield [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        raise UnreadableFileError from error


def open_xlsx(content: bytes) -> list[Sheet]:
    try:
        # zipfile never yields more of a member than its declared size.
        members = zipfile.ZipFile(io.BytesIO(content)).infolist()
        is_too_large = sum(member.file_size for member in members) > MAX_UNPACKED_BYTES
        if not is_too_large:
            workbook = load_workbook(io.BytesIO(content), read_only=True)
    except Exception as error:
        # openpyxl has no exception type of its own for a damaged workbook.
        raise UnreadableFileError from error
    if is_too_large:
        raise ApiError(
            "payload_too_large",
            f"the workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes",
            params={"reason": "unpacked_too_large"},
        )
    # openpyxl gives either formulas or their saved values, so a file with formulas is read twice.
    open_saved_values = cache(
        lambda: load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    )
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(sheet.title, limit_rows(read_xlsx_rows(sheet, open_saved_values)), delimiter=None)
        for sheet in worksheets[:MAX_SHEET_COUNT]
    ]


def read_xlsx_rows(worksheet: Any, open_saved_values: Callable[[], Any]) -> Iterator[list[str]]:
    saved_rows = None
    try:
        for row_index, cells in enumerate(iterate_cells(worksheet)):
            if all(cell.data_type != "f" for cell in cells):
                yield [format_cell(cell) for cell in cells]
                continue
            if saved_rows is None:
                saved_rows = enumerate(iterate_cells(open_saved_values()[worksheet.title]))
            saved_cells = next(row for index, row in saved_rows if index == row_index)
            yield list(map(format_saved_cell, cells, saved_cells))
    except Exception as error:
        raise UnreadableFileError from error


def iterate_cells(worksheet: Any) -> Iterator[tuple[Any, ...]]:
    # Some programs declare a smaller sheet than they write.
    worksheet.reset_dimensions()
    return (cells[:MAX_COLUMN_COUNT] for cells in worksheet.iter_rows())


def format_saved_cell(cell: Any, saved_cell: Any) -> str:
    # A formula whose result is empty text has no value either, but it has the type "str".
    if cell.data_type == "f" and saved_cell.value is None and saved_cell.data_type != "str":
        return UNCALCULATED_FORMULA
    return format_cell(saved_cell)


def format_cell(cell: Any) -> str:
    """Return the text that stands for the cell's value, with a date in ISO form."""
    match cell.value:
        case None:
            return ""
        case datetime() as moment:
            return moment.date().isoformat()
        case date() as day:
            return day.isoformat()
        case int() | float() as number if not isinstance(number, bool):
            return format_number(number, cell.number_format or "")
        case value:
            return str(value).strip()


def format_number(number: float, number_format: str) -> str:
    # A spreadsheet keeps 15 significant digits. The rest of a float is binary noise.
    value = Decimal(f"{number:.15g}")
    if number_format.endswith("%"):
        return f"{(value * 100).normalize():f}%"
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format):
        return f"{value:f}".zfill(len(number_format))
    return f"{value:f}"


def limit_rows(rows: Iterable[list[str]]) -> Iterator[list[str]]:
    for row_number, cells in enumerate(rows, start=1):
        if row_number > MAX_SHEET_ROW_COUNT:
            raise TooManyRowsError
        yield cells
