import pytest

from tests.support.attachments import create_attachment
from tests.support.cases import create_case, create_hearing
from tests.support.cheques import create_bank_account
from tests.support.factories import create_building, create_floor, create_party, create_unit
from tests.support.maintenance import create_visit, list_ids
from tests.support.rent import create_fee, create_year_lease


def test_bank_accounts_are_found_by_name(owner):
    expected = create_bank_account(owner, name="تحصيل الإيجارات")
    create_bank_account(owner, name="Expenses")

    assert list_ids(owner, "/bank-accounts", search="الايجارات") == [expected["id"]]


def test_floors_are_found_by_label(owner):
    expected = create_floor(owner, label="Mezzanine")
    create_floor(owner, label="Ground")

    assert list_ids(owner, "/floors", search="mezz") == [expected["id"]]


def test_hearings_are_found_by_court(owner):
    case = create_case(owner)
    expected = create_hearing(owner, case, court="محكمة الأحمدي")
    create_hearing(owner, case, court="Hawally Rental Court")

    assert list_ids(owner, "/hearings", search="محكمه الاحمدي") == [expected["id"]]


def test_holidays_are_found_by_their_arabic_name(owner):
    body = {"date": "2027-03-10", "name": "Eid al-Fitr", "nameAr": "عيد الفطر"}
    expected = owner.create("/holidays", body)
    owner.create("/holidays", {"date": "2027-02-25", "name": "National Day"})

    assert list_ids(owner, "/holidays", search="الفطر") == [expected["id"]]


def test_visits_are_found_by_unit_code(owner):
    expected = create_visit(owner, unitId=create_unit(owner, code="Penthouse")["id"])
    create_visit(owner)

    assert list_ids(owner, "/visits", search="penthouse") == [expected["id"]]


def test_visit_to_a_whole_building_is_found_by_its_name(owner):
    expected = create_visit(owner, buildingId=create_building(owner, name="Marina Court")["id"])
    create_visit(owner)

    assert list_ids(owner, "/visits", search="marina") == [expected["id"]]


def test_charges_are_found_by_description(owner):
    lease = create_year_lease(owner)
    expected = create_fee(owner, lease, "25", description="صيانة المصعد")

    assert list_ids(owner, "/charges", contractId=lease["id"], search="صيانه") == [expected["id"]]


@pytest.mark.parametrize("search", ["passport", "expired"])
def test_attachments_are_found_by_file_name_or_description(owner, search):
    party_id = create_party(owner)["id"]
    expected = create_attachment(
        owner, "party", party_id, name="Passport.pdf", description="Expired"
    )
    create_attachment(owner, "party", party_id, name="lease.pdf")

    ids = list_ids(owner, "/attachments", parentType="party", parentId=party_id, search=search)

    assert ids == [expected["id"]]


@pytest.mark.parametrize("search", ["khor", "الخور"])
def test_companies_are_found_by_either_name(owner, search):
    body = {
        "nameEn": "Khor Properties",
        "nameAr": "عقارات الخور",
        "country": "KW",
        "currency": "KWD",
        "weekendDays": [5, 6],
    }
    expected = owner.create("/companies", body)

    assert list_ids(owner, "/companies", search=search) == [expected["id"]]
