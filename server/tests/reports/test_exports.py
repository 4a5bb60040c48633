import unicodedata
from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook
from pypdf import PdfReader

from liwan.documents import reports, table_pdf
from tests.support.actor import get_field_errors
from tests.support.ledger import create_entry
from tests.support.rent import create_receipt, create_year_lease

REPORT_NAMES = ["trial-balance", "account-statement", "income-statement", "balance-sheet"]


@pytest.fixture
def export_report(owner, accounts):
    def request_file(name, file_format, language="en", **params):
        params |= {"dateFrom": "2026-01-01", "dateTo": "2026-12-31", "accountId": accounts["1120"]}
        return owner.request(
            "GET",
            f"/reports/{name}",
            params={"format": file_format, **params},
            headers={"Accept-Language": language},
        )

    return request_file


@pytest.fixture
def post_income(owner, accounts):
    return lambda **fields: create_entry(
        owner, accounts["1120"], accounts["4100"], "1333.335", **fields
    )


def read_pages(response):
    """Return each page's text without spaces and invisible direction marks."""
    pages = PdfReader(BytesIO(response.content)).pages
    return [
        "".join(c for c in page.extract_text() if unicodedata.category(c)[0] not in "CZ")
        for page in pages
    ]


def read_sheet(response):
    return load_workbook(BytesIO(response.content)).active


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_pdf_has_the_company_period_amount_and_page_number(export_report, post_income, name):
    post_income()

    [page] = read_pages(export_report(name, "pdf"))

    for expected_text in ("MarsaRealEstate", "31Dec2026", "1,333.335", "Page1of1"):
        assert expected_text in page


@pytest.mark.parametrize(("western_digits", "expected_text"), [(False, "٣٣٣"), (True, "333")])
def test_arabic_pdf_uses_the_digits_of_the_reader(
    export_report, post_income, western_digits, expected_text
):
    post_income()

    [page] = read_pages(
        export_report("income-statement", "pdf", "ar", westernDigits=western_digits)
    )

    assert expected_text in page


def test_arabic_pdf_embeds_only_the_bundled_font(export_report, post_income):
    post_income()

    [page] = PdfReader(BytesIO(export_report("account-statement", "pdf", "ar").content)).pages

    font_names = [font["/BaseFont"] for font in page["/Resources"]["/Font"].values()]
    assert [name for name in font_names if "Document Sans" not in name] == []


def test_markup_in_a_memo_stays_text(export_report, post_income):
    post_income(memo="<img src=logo.png>")

    assert "<imgsrc=logo.png>" in read_pages(export_report("account-statement", "pdf"))[0]


def test_xlsx_has_real_numbers_and_dates(export_report, post_income):
    post_income()

    *_, line, _total = read_sheet(export_report("account-statement", "xlsx")).values

    assert line[0].date() == date(2026, 3, 10)
    assert line[1:] == ("JE-0001", "Lift repair", 1333.335, None, 1333.335)


@pytest.mark.parametrize("memo", ["=1+1", "#N/A", "+1", "@SUM(A1)"])
def test_xlsx_keeps_formula_text_as_text(export_report, post_income, memo):
    post_income(memo=memo)

    *_, line, _total = read_sheet(export_report("account-statement", "xlsx")).rows

    assert (line[2].value, line[2].data_type) == (memo, "s")


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [
        ("trial-balance", "ميزان المراجعة"),
        ("account-statement", "كشف حساب"),
        ("income-statement", "قائمة الدخل"),
        ("balance-sheet", "الميزانية العمومية"),
    ],
)
def test_arabic_xlsx_is_translated_and_right_to_left(export_report, name, expected_title):
    sheet = read_sheet(export_report(name, "xlsx", "ar"))

    assert (sheet["A2"].value, sheet.sheet_view.rightToLeft) == (expected_title, True)


@pytest.fixture
def long_statement_pages(server, owner, export_report, post_income, monkeypatch):
    """The pages of a statement that a job laid out in several batches."""
    monkeypatch.setitem(reports.MAX_DIRECT_ROW_COUNT, "pdf", 10)
    monkeypatch.setattr(table_pdf, "ROWS_PER_BATCH", 15)
    for _ in range(30):
        post_income(memo="Quarterly air-conditioning service " * 5)
    job_id = export_report("account-statement", "pdf").json()["jobId"]
    server.run_task("run_pending_jobs")
    return read_pages(owner.get(f"/jobs/{job_id}/content"))


def test_long_statement_has_each_entry_once(long_statement_pages):
    text = "".join(long_statement_pages)

    assert [text.count(f"JE-{number:04}") for number in range(1, 31)] == [1] * 30


def test_long_statement_numbers_its_pages_and_repeats_the_header(long_statement_pages):
    assert len(long_statement_pages) > 2
    for number, page in enumerate(long_statement_pages, start=1):
        assert f"Page{number}" in page
        assert "DateEntryMemoDebitCreditBalance" in page


def test_each_page_of_a_long_statement_names_the_account(long_statement_pages):
    assert all("Bank" in page for page in long_statement_pages)


def test_statement_names_the_party_of_a_line(owner, export_report):
    lease = create_year_lease(owner, startDate="2026-01-01", endDate="2026-12-31")
    create_receipt(owner, lease, "100", "2026-01-05", paymentMethod="transfer")

    *_, line, _total = read_sheet(export_report("account-statement", "xlsx")).values

    assert line[2].endswith(lease["tenantName"])


def test_trial_balance_shows_a_zero_balance_on_the_normal_side(export_report, post_income):
    post_income(date="2025-12-10")

    *_, rent, _total = read_sheet(export_report("trial-balance", "xlsx")).values

    assert rent == ("4100", "Rent income", None, 0, None, None, None, 0)


def test_statement_past_the_row_limit_is_refused(export_report, post_income, monkeypatch):
    monkeypatch.setitem(reports.MAX_ROW_COUNT, "pdf", 1)
    post_income()
    post_income()

    assert get_field_errors(export_report("account-statement", "pdf")) == {"format": "too_large"}
