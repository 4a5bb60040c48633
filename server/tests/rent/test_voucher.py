from decimal import Decimal
from io import BytesIO

import pytest
from pypdf import PdfReader

from liwan.rent.amount_words import spell_arabic_amount, spell_english_amount
from tests.support.factories import create_party
from tests.support.rent import create_receipt, create_year_lease


def read_voucher_text(actor, receipt):
    [page] = PdfReader(BytesIO(actor.get(f"/receipts/{receipt['id']}/voucher").content)).pages
    return " ".join(page.extract_text().split())


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("240.500", "KWD", "Two hundred and forty Kuwaiti dinars and five hundred fils only"),
        ("240.050", "KWD", "Two hundred and forty Kuwaiti dinars and fifty fils only"),
        ("1.500", "AED", "One UAE dirham and fifty fils only"),
        ("0.010", "SAR", "One halala only"),
    ],
)
def test_amount_in_english_words(amount, currency, expected):
    assert spell_english_amount(Decimal(amount), currency) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("240.500", "KWD", "مائتان وأربعون دينارًا كويتيًا وخمسمائة فلس"),
        ("240.050", "KWD", "مائتان وأربعون دينارًا كويتيًا وخمسون فلسًا"),
        ("1.002", "BHD", "دينار بحريني واحد وفلسان"),
        ("200", "QAR", "مائتا ريال قطري"),
        ("2000", "AED", "ألفا درهم إماراتي"),
        ("2005", "AED", "ألفان وخمسة دراهم إماراتية"),
        ("15000", "AED", "خمسة عشر ألف درهم إماراتي"),
        ("15500", "AED", "خمسة عشر ألفًا وخمسمائة درهم إماراتي"),
        ("101000", "SAR", "مائة وواحد ألف ريال سعودي"),
        ("1000000", "SAR", "مليون ريال سعودي"),
        ("1202000", "SAR", "مليون ومائتان واثنان ألف ريال سعودي"),
        ("3.130", "SAR", "ثلاثة ريالات سعودية وثلاث عشرة هللة"),
        ("0.003", "OMR", "ثلاث بيسات"),
    ],
)
def test_amount_in_arabic_words(amount, currency, expected):
    assert spell_arabic_amount(Decimal(amount), currency) == f"فقط {expected} لا غير"


def test_voucher_shows_the_number_and_the_exact_amount(owner):
    receipt = create_receipt(owner, create_year_lease(owner), "333.335", "2027-05-01")

    text = read_voucher_text(owner, receipt)

    assert "RV-0001" in text
    assert "333.335" in text.replace(" ", "")
    assert "three hundred and thirty-five fils" in text


def test_markup_in_a_name_stays_text(owner):
    lease = create_year_lease(owner, partyIds=[create_party(owner, name="<b>Dana</b>")["id"]])

    text = read_voucher_text(owner, create_receipt(owner, lease, "1", "2027-05-01"))

    assert "<b>Dana</b>" in text


def test_voucher_of_a_voided_receipt_says_so(owner):
    receipt = create_receipt(owner, create_year_lease(owner), "1", "2027-05-01")

    owner.create(f"/receipts/{receipt['id']}/void")

    assert "Void" in read_voucher_text(owner, receipt)
