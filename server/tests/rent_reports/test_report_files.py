from io import BytesIO

import pytest
from openpyxl import load_workbook
from pypdf import PdfReader

from tests.support.actor import get_error
from tests.support.cheques import create_cheque

REPORT_NAMES = ("tenant-statement", "ageing", "rent-roll", "cheques-on-hand")


def extract_pdf_text(response):
    return "".join(page.extract_text() for page in PdfReader(BytesIO(response.content)).pages)


@pytest.mark.parametrize(
    ("name", "expected_total"),
    [("tenant-statement", 2250), ("ageing", 1800), ("rent-roll", 2250), ("cheques-on-hand", 450)],
)
def test_spreadsheet_ends_with_the_total_as_a_number(owner, lease, name, expected_total):
    create_cheque(owner, contractId=lease["id"])

    response = owner.get(f"/reports/{name}", format="xlsx", contractId=lease["id"])

    *_, total_row = load_workbook(BytesIO(response.content)).active.values
    assert expected_total in total_row


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_pdf_names_the_tenant(owner, lease, name):
    create_cheque(owner, contractId=lease["id"])

    response = owner.get(f"/reports/{name}", format="pdf", contractId=lease["id"])

    assert "Dana Trading" in extract_pdf_text(response)


@pytest.mark.parametrize(
    ("name", "other_screen"),
    [*((name, "cheques") for name in REPORT_NAMES[:3]), ("cheques-on-hand", "payments")],
)
def test_report_needs_the_screen_whose_data_it_shows(server, owner, name, other_screen):
    member = server.add_member(owner, permissions={other_screen: ["view"], "contracts": ["view"]})

    assert get_error(member.get(f"/reports/{name}")) == (403, "permission_denied")


def test_cheques_on_hand_are_the_pending_inward_ones(owner):
    create_cheque(owner, number="1")
    create_cheque(owner, "deposited", number="2")
    create_cheque(owner, number="3", direction="out")

    assert [cheque["number"] for cheque in owner.list_items("/reports/cheques-on-hand")] == ["1"]
