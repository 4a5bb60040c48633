import io
import re
import zipfile

from tests.support.imports import (
    LEASE,
    LEASE_HEADER,
    build_lease,
    build_xlsx,
    import_file,
    list_errors,
    list_leases,
)

FORMULA = "=450*12"


def save_formula_value(content, value_xml, cell_type="n"):
    """Store a result for FORMULA, as a spreadsheet does and openpyxl does not."""
    saved_cell = f' t="{cell_type}"><f>450*12</f>{value_xml}'.encode()
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(
                name, re.sub(rb"><f>450\*12</f>(<v ?/>|<v></v>)", saved_cell, source.read(name))
            )
    return output.getvalue()


def test_formula_without_a_saved_value_is_an_error_in_an_optional_column(owner):
    content = build_xlsx([[*LEASE_HEADER, "Paid to date"], [*LEASE, FORMULA]])

    result = import_file(owner, "contracts", content)

    assert list_errors(result) == [(2, "Paid to date", "formula_without_value")]


def test_formula_is_read_as_its_saved_value(owner):
    content = build_xlsx([LEASE_HEADER, [], build_lease(amount=FORMULA)])

    import_file(owner, "contracts", save_formula_value(content, "<v>5400</v>"))

    assert [lease[-1] for lease in list_leases(owner)] == ["5400.000"]


def test_formula_whose_saved_value_is_empty_text_is_an_empty_cell(owner):
    content = build_xlsx([[*LEASE_HEADER, "Paid to date"], [*LEASE, FORMULA]])

    result = import_file(owner, "contracts", save_formula_value(content, "<v></v>", "str"))

    assert result["isImported"]


def test_formula_in_an_ignored_column_needs_no_value(owner):
    content = build_xlsx([[*LEASE_HEADER, "Commission"], [*LEASE, FORMULA]])

    assert import_file(owner, "contracts", content)["isImported"]


def test_formula_in_a_totals_row_needs_no_value(owner):
    content = build_xlsx([LEASE_HEADER, LEASE, ["Total", *[None] * 6, FORMULA]])

    assert import_file(owner, "contracts", content)["isImported"]
