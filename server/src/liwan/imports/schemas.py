from typing import Literal

from pydantic import Field

from liwan.core.errors import ErrorParams
from liwan.core.money import Amount
from liwan.core.schemas import Input, Schema

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_PREVIEW_ROW_COUNT = 100

ImportKind = Literal["units", "contracts", "cheques", "balances"]
# "existing" is already stored, and "finished" is a cleared, bounced or cancelled cheque.
RowAction = Literal["create", "existing", "finished"]
CreatedEntity = Literal["building", "floor", "unit", "party", "contract", "cheque", "journal_line"]

RowErrorCode = Literal[
    "no_header",
    "no_rows",
    "several_sheets",
    "missing_column",
    "duplicate_column",
    "extra_cells",
    "unclosed_quote",
    "required",
    "invalid",
    "too_long",
    "formula_error",
    "formula_without_value",
    "scientific_notation",
    "converted_to_date",
    "invalid_number",
    "ambiguous_point",
    "ambiguous_comma",
    "not_full_amount",
    "too_many_decimals",
    "not_positive",
    "too_small",
    "too_large",
    "currency_mismatch",
    "invalid_date",
    "date_not_day_first",
    "two_digit_year",
    "date_serial",
    "hijri_date",
    "invalid_phone",
    "unknown_value",
    "duplicate_row",
    "differs_from_record",
    "not_after_start",
    "term_too_long",
    "invalid_termination_date",
    "overlap",
    "overlap_in_file",
    "exceeds_amount",
    "paid_without_lease",
    "vacant_with_term",
    "ambiguous_party",
    "unit_not_found",
    "lease_not_found",
    "account_not_found",
    "both_sides",
    "unbalanced",
    "too_many_accounts",
    "ledger_not_initialized",
    "opening_entry_exists",
    "opening_date_locked",
]


class ImportForm(Input):
    kind: ImportKind
    dry_run: bool = False


class RowError(Schema):
    row_number: int | None = Field(description="Null for an error of the whole file.")
    column_name: str | None = Field(description="The heading as the file spells it.")
    code: RowErrorCode
    value: str | None = None
    params: ErrorParams = Field(default_factory=dict)


class PreviewRow(Schema):
    row_number: int
    action: RowAction
    # What the row is about, such as a tenant, and then where it belongs, such as a unit.
    title: str
    details: list[str]
    dates: list[str]
    amount: Amount | None


class CreatedCount(Schema):
    entity: CreatedEntity
    count: int


class ControlDifference(Schema):
    """A control account's balance in the file and by the leases, debit balances positive."""

    code: str
    name: str
    file_balance: Amount
    lease_balance: Amount
    difference: Amount


class ImportResult(Schema):
    is_imported: bool = Field(description="False after a dry run, and with any error.")
    row_count: int
    skipped_row_count: int
    rows: list[PreviewRow] = Field(description=f"The first {MAX_PREVIEW_ROW_COUNT} valid rows.")
    errors: list[RowError]
    created_counts: list[CreatedCount]
    ignored_columns: list[str]
    control_differences: list[ControlDifference]
