import pytest

from liwan.core.countries import COUNTRIES
from tests.support.actor import get_field_errors
from tests.support.factories import create_party


def create_holiday(actor, **fields):
    return actor.create("/holidays", {"name": "Eid al-Fitr", "date": "2027-03-09", **fields})


def list_suggestions(actor):
    return actor.list_items("/holidays/suggestions", year=2027)


def test_single_day_ends_on_its_date(owner):
    assert create_holiday(owner)["endDate"] == "2027-03-09"


def test_date_filter_finds_a_range_by_an_inner_day(owner):
    holiday = create_holiday(owner, endDate="2027-03-11")
    create_holiday(owner, date="2027-03-12")

    assert owner.list_items("/holidays", dateFrom="2027-03-10", dateTo="2027-03-10") == [holiday]


@pytest.mark.parametrize(
    ("end_date", "code"), [("2027-03-08", "not_after_start"), ("2027-05-08", "too_large")]
)
def test_invalid_range_names_the_end_date(owner, end_date, code):
    response = owner.post("/holidays", {"name": "Eid", "date": "2027-03-09", "endDate": end_date})

    assert get_field_errors(response) == {"endDate": code}


def test_second_holiday_on_a_date_is_a_duplicate(owner):
    create_holiday(owner)

    response = owner.post("/holidays", {"name": "Other", "date": "2027-03-09"})

    assert get_field_errors(response) == {"date": "duplicate"}


def test_new_date_moves_the_whole_range(owner):
    holiday = create_holiday(owner, endDate="2027-03-11")

    moved = owner.patch(f"/holidays/{holiday['id']}", {"date": "2027-03-10"}).json()

    assert moved["endDate"] == "2027-03-12"


def test_customer_lists_holidays(server, owner):
    holiday = create_holiday(owner)
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])

    assert customer.list_items("/holidays") == [holiday]


def test_days_of_one_feast_are_suggested_as_a_range(owner):
    [eid] = [item for item in list_suggestions(owner) if "Fitr" in item["name"]]

    assert eid == {
        "name": "Eid al-Fitr",
        "nameAr": "عيد الفطر",
        "date": "2027-03-09",
        "endDate": "2027-03-11",
        "isEstimated": True,
    }


@pytest.mark.parametrize("country", COUNTRIES)
def test_every_country_has_arabic_names(server, country):
    names = [item["nameAr"] for item in list_suggestions(server.create_owner(country))]

    assert names
    assert not any(name.isascii() for name in names)


def test_added_suggestions_are_not_offered_again(owner):
    fields = ("name", "nameAr", "date", "endDate")
    items = [{field: item[field] for field in fields} for item in list_suggestions(owner)]

    owner.create("/holidays/batch", {"items": items})

    assert list_suggestions(owner) == []
