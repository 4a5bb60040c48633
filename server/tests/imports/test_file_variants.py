import io
import zipfile
from datetime import date, datetime

import pytest

from liwan.imports.text import fold_text
from liwan.imports.values import CellError, remove_currency
from tests.support.actor import get_error
from tests.support.imports import (
    LEASE,
    LEASE_HEADER,
    build_csv,
    build_lease,
    build_xlsx,
    import_file,
    list_errors,
    list_leases,
    post_import,
)

EXPECTED_LEASE = ("برج السالمية", "302", "مؤسسة الأمل", "2026-04-03", "2027-04-02", "5400.000")
ARABIC_HEADER = [
    "المبنى",
    "الطابق",
    "الوحده",
    "المستاجر",
    "الهاتف",
    "تاريخ البداية",
    "تاريخ النهاية",
    "المبلغ",
]
CLEAN_ROWS = [LEASE_HEADER, LEASE]


def build_variant(**cells):
    return build_csv([LEASE_HEADER, build_lease(**cells)])


VARIANTS = {
    "clean": build_csv(CLEAN_ROWS),
    "xlsx": build_xlsx(CLEAN_ROWS),
    "arabic headings": build_csv([ARABIC_HEADER, LEASE]),
    "reversed columns": build_csv([row[::-1] for row in CLEAN_ROWS]),
    "upper case headings": build_csv([[heading.upper() for heading in LEASE_HEADER], LEASE]),
    "heading with a note": build_csv([[*LEASE_HEADER[:-1], "Amount (KWD)"], LEASE]),
    "title rows": build_csv([["Rent roll, 2027"], [], *CLEAN_ROWS]),
    "row of units": build_csv(
        [LEASE_HEADER, [*[""] * 5, "dd/mm/yyyy", "", "KWD"], LEASE, LEASE_HEADER]
    ),
    "markdown fence": build_csv([["```csv"], *CLEAN_ROWS, ["```"]]),
    "blank rows": build_csv([LEASE_HEADER, [], [""] * 8, LEASE, []]),
    "repeated header": build_csv([*CLEAN_ROWS, LEASE_HEADER]),
    "totals row": build_csv([*CLEAN_ROWS, ["Total", *[""] * 6, "5400"]]),
    "arabic totals row": build_xlsx([*CLEAN_ROWS, ["", "", "", "الإجمالي", "", "", "", 5400]]),
    "totals row without a label": build_xlsx([*CLEAN_ROWS, [*[None] * 7, 5400]]),
    "cover sheet": build_xlsx([["Notes"]], CLEAN_ROWS),
    "semicolons": build_csv(CLEAN_ROWS, ";"),
    "tabs": build_csv(CLEAN_ROWS, "\t"),
    "utf-8 with a byte order mark": build_csv(CLEAN_ROWS, encoding="utf-8-sig"),
    "windows-1256": build_csv([ARABIC_HEADER, LEASE], encoding="cp1256"),
    "utf-16": build_csv(CLEAN_ROWS, "\t", "utf-16"),
    "arabic digits": build_variant(unit="٣٠٢", start_date="٠٣/٠٤/٢٠٢٦", amount="٥٬٤٠٠٫٠٠٠"),
    "thousands separator": build_variant(amount="5,400.000"),
    "space as thousands separator": build_variant(amount="5\u00a0400"),
    "currency before": build_variant(amount="KD 5,400"),
    "currency after": build_variant(amount="5400 د.ك."),
    "whole numbers with a point": build_variant(floor="3.0", unit="302.0", phone="55501234.0"),
    "iso dates": build_variant(start_date="2026-04-03", end_date="2027/04/02 00:00:00"),
    "dotted dates": build_variant(start_date="3.4.2026"),
    "month names": build_variant(start_date="3-Apr-26", end_date="2 أبريل 2027"),
    "typed cells": build_xlsx(
        [
            LEASE_HEADER,
            build_lease(
                unit=302,
                phone=55501234,
                start_date=date(2026, 4, 3),
                end_date=datetime.fromisoformat("2027-04-02T00:00"),
                amount=5399.999999999999999,
            ),
        ]
    ),
}


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_result_of_the_clean_file(owner, variant):
    result = import_file(owner, "contracts", VARIANTS[variant])

    assert (list_errors(result), list_leases(owner)) == ([], [EXPECTED_LEASE])


@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ({"start_date": "04/25/2026"}, ("Start date", "date_not_day_first")),
        ({"start_date": "03/04/26"}, ("Start date", "two_digit_year")),
        ({"start_date": "1447/10/15"}, ("Start date", "hijri_date")),
        ({"start_date": "31/02/2026"}, ("Start date", "invalid_date")),
        ({"amount": "5.400,50"}, ("Amount", "invalid_number")),
        ({"amount": "5k"}, ("Amount", "invalid_number")),
        ({"amount": "AED 5400"}, ("Amount", "currency_mismatch")),
        ({"amount": "(5400)"}, ("Amount", "not_positive")),
        ({"amount": "5400.0005"}, ("Amount", "too_many_decimals")),
        ({"amount": "5.4E+03"}, ("Amount", "scientific_notation")),
        ({"start_date": "46115"}, ("Start date", "date_serial")),
        ({"phone": "9.66E+10"}, ("Phone", "scientific_notation")),
        ({"phone": "ask Ali"}, ("Phone", "invalid_phone")),
        ({"unit": "02-Mar"}, ("Unit", "converted_to_date")),
        ({"unit": "2027-03-02"}, ("Unit", "converted_to_date")),
        ({"tenant": "#REF!"}, ("Tenant", "formula_error")),
        ({"tenant": "Vacant"}, ("Tenant", "vacant_with_term")),
        ({"building": ""}, ("Building", "required")),
    ],
)
def test_unclear_cell_is_an_error_with_its_row_and_column(owner, cells, expected_error):
    result = import_file(owner, "contracts", build_variant(**cells))

    assert list_errors(result) == [(2, *expected_error)]


@pytest.mark.parametrize(
    ("column_index", "heading", "expected_code"),
    [
        (7, "Amount (monthly)", "not_full_amount"),
        (7, "المبلغ (شهريًا)", "not_full_amount"),
        (7, "Amount (KD '000)", "not_full_amount"),
        (7, "Amount (AED)", "currency_mismatch"),
        (7, "Amount ($)", "currency_mismatch"),
        (5, "Start date (MM/DD/YYYY)", "date_not_day_first"),
    ],
)
def test_note_that_changes_a_column_is_an_error(owner, column_index, heading, expected_code):
    header = [*LEASE_HEADER]
    header[column_index] = heading

    result = import_file(owner, "contracts", [header, LEASE])

    assert list_errors(result) == [(None, heading, expected_code)]


def test_point_before_three_digits_is_ambiguous_in_a_two_decimal_currency():
    with pytest.raises(CellError, match="ambiguous_point"):
        remove_currency("60.000", "AED")


def test_point_before_three_digits_is_a_fraction_in_a_three_decimal_currency():
    assert remove_currency("60.500", "KWD") == "60.500"


def test_tenant_named_like_a_total_is_a_record(owner):
    header, row = LEASE_HEADER, build_lease(tenant="Total Energies")

    import_file(owner, "contracts", [header[3:] + header[:3], row[3:] + row[:3]])

    assert len(list_leases(owner)) == 1


def test_unquoted_thousands_separator_is_an_error(owner):
    content = build_variant(amount="X").replace(b"X", b"5,400")

    assert list_errors(import_file(owner, "contracts", content)) == [(2, None, "extra_cells")]


def test_missing_column_is_named(owner):
    result = import_file(owner, "contracts", [row[:-1] for row in CLEAN_ROWS])

    assert list_errors(result) == [(1, "Amount", "missing_column")]


def test_unknown_column_is_reported_as_ignored(owner):
    result = import_file(owner, "contracts", [[*LEASE_HEADER, "Payed"], [*LEASE, "100"]], True)

    assert result["ignoredColumns"] == ["Payed"]


def test_two_sheets_with_records_are_an_error(owner):
    result = import_file(owner, "contracts", build_xlsx(CLEAN_ROWS, CLEAN_ROWS))

    assert list_errors(result) == [(None, None, "several_sheets")]


@pytest.mark.parametrize("content", [b"PK\x03\x04broken", b"\xd0\xcf\x11\xe0" + bytes(range(256))])
def test_other_file_type_is_refused(owner, content):
    assert get_error(post_import(owner, "units", content)) == (415, "unsupported_media_type")


def test_file_past_the_size_limit_is_refused(owner):
    assert post_import(owner, "units", b"a" * (10 * 2**20 + 1)).status_code == 413


def test_file_past_the_row_limit_is_refused(owner):
    response = post_import(owner, "contracts", [LEASE_HEADER, *[LEASE] * 20_001])

    assert response.json()["params"]["reason"] == "too_many_rows"


def test_workbook_past_the_unpacked_limit_is_refused(owner):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(101 * 2**20))

    response = post_import(owner, "units", output.getvalue())

    assert response.json()["params"]["reason"] == "unpacked_too_large"


@pytest.mark.parametrize("text", ["مؤسّسـة  الأمل الكبرى", "\u200fCafé ٣۴ آل یک"])
def test_folded_text_equals_the_normalized_text_of_the_database(server, text):
    row = server.database.execute("SELECT normalize_text(%s) AS text", [text]).fetchone()

    assert fold_text(text) == row["text"]


@pytest.mark.parametrize(
    ("note", "expected_code"), [("$", "currency_mismatch"), ("KD '000", "not_full_amount")]
)
def test_row_of_units_that_changes_a_column_is_an_error(owner, note, expected_code):
    result = import_file(owner, "contracts", [LEASE_HEADER, [*[""] * 7, note], LEASE])

    assert list_errors(result) == [(None, f"Amount ({note})", expected_code)]


def test_possible_decimal_comma_in_a_file_with_semicolons_is_an_error(owner):
    content = build_csv([LEASE_HEADER, build_lease(amount="450,250")], ";")

    result = import_file(owner, "contracts", content)

    assert list_errors(result) == [(2, "Amount", "ambiguous_comma")]


def test_comma_groups_thousands_when_another_amount_has_a_comma_and_a_point(owner):
    leases = [build_lease(amount="5,400"), build_lease(unit="303", amount="1,250.750")]

    import_file(owner, "contracts", build_csv([LEASE_HEADER, *leases], ";"))

    assert {lease[-1] for lease in list_leases(owner)} == {"5400.000", "1250.750"}
