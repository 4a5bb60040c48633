"""Reads the cells of one row with the forms' own field types, and collects their errors."""

from collections.abc import Callable
from datetime import date
from decimal import Decimal
from functools import partial
from typing import TypeVar, get_args

from openpyxl.cell.cell import ERROR_CODES
from pydantic import TypeAdapter, ValidationError

from liwan.core.context import CompanyContext
from liwan.core.error_handlers import FIELD_CODE_BY_PYDANTIC_TYPE
from liwan.core.money import NonNegativeAmount, PercentageInput, PositiveAmount
from liwan.core.schemas import Identifier, Name, Phone
from liwan.imports.fields import Choices, Field
from liwan.imports.schemas import RowError, RowErrorCode
from liwan.imports.tables import Table
from liwan.imports.text import fold_label
from liwan.imports.values import (
    CellError,
    parse_code,
    parse_date,
    reject_ambiguous_comma,
    remove_currency,
)

Value = TypeVar("Value")

NAME = TypeAdapter(Name)
IDENTIFIER = TypeAdapter(Identifier)
PHONE = TypeAdapter(Phone)
POSITIVE_AMOUNT = TypeAdapter(PositiveAmount)
NON_NEGATIVE_AMOUNT = TypeAdapter(NonNegativeAmount)
PERCENTAGE = TypeAdapter(PercentageInput)

ROW_ERROR_CODES: dict[str | None, RowErrorCode] = {code: code for code in get_args(RowErrorCode)}


def validate_cell(adapter: TypeAdapter[Value], text: str) -> Value:
    try:
        return adapter.validate_python(text)
    except ValidationError as error:
        field_code = FIELD_CODE_BY_PYDANTIC_TYPE.get(error.errors()[0]["type"])
        raise CellError(ROW_ERROR_CODES.get(field_code, "invalid")) from error


class Row:
    """Each `read_` method returns None for an empty cell, and for one whose error it records."""

    def __init__(
        self, context: CompanyContext, table: Table, number: int, cells: dict[str, str]
    ) -> None:
        self.context = context
        self.table = table
        self.number = number
        self.cells = cells
        self.is_valid = True

    def add_error(
        self, field: Field | None, code: RowErrorCode, **params: str | int | None
    ) -> None:
        self.is_valid = False
        heading = field and self.table.headings.get(
            field.key, field.label.translate(self.context.locale)
        )
        self.table.errors.append(
            RowError(
                row_number=self.number,
                column_name=heading,
                code=code,
                value=field and self.cells.get(field.key),
                params=params,
            )
        )

    def has(self, field: Field) -> bool:
        return field.key in self.cells

    def require(self, *fields: Field) -> None:
        for field in fields:
            if not self.has(field):
                self.add_error(field, "required")

    def read(self, field: Field, parse: Callable[[str], Value]) -> Value | None:
        if not self.has(field):
            return None
        text = " ".join(self.cells[field.key].split())
        if text in ERROR_CODES:
            self.add_error(field, "formula_error")
            return None
        try:
            return parse(text)
        except CellError as error:
            self.add_error(field, error.code, **error.params)
            return None

    def read_name(self, field: Field) -> str | None:
        return self.read(field, partial(validate_cell, NAME))

    def read_identifier(self, field: Field) -> str | None:
        return self.read(field, lambda text: validate_cell(IDENTIFIER, parse_code(text)))

    def read_phone(self, field: Field) -> str | None:
        return self.read(field, lambda text: validate_cell(PHONE, parse_code(text)))

    def read_date(self, field: Field) -> date | None:
        return self.read(field, parse_date)

    def read_amount(self, field: Field, *, allow_zero: bool = False) -> Decimal | None:
        adapter = NON_NEGATIVE_AMOUNT if allow_zero else POSITIVE_AMOUNT
        currency = self.context.company.currency

        def parse_amount(text: str) -> Decimal:
            number = remove_currency(text, currency)
            if self.table.may_have_decimal_commas:
                reject_ambiguous_comma(number, currency)
            return validate_cell(adapter, number)

        return self.read(field, parse_amount)

    def read_percentage(self, field: Field) -> Decimal | None:
        return self.read(field, lambda text: validate_cell(PERCENTAGE, text.strip("%٪ ")))

    def read_choice(self, field: Field, choices: Choices[Value]) -> Value | None:
        def find_value(text: str) -> Value:
            value = choices.values_by_spelling.get(fold_label(text))
            if value is None:
                labels = [label.translate(self.context.locale) for label in choices.labels.values()]
                raise CellError("unknown_value", {"choices": " / ".join(labels)})
            return value

        return self.read(field, find_value)


def list_rows(context: CompanyContext, table: Table) -> list[Row]:
    return [Row(context, table, number, cells) for number, cells in table.rows]
