import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_contract, create_party


@pytest.mark.parametrize("search", ["الامل", "مؤسسه", "الكبري", "الأَمـــل", "الكبرى مؤسسة"])
def test_search_ignores_spelling_variants(owner, search):
    party = create_party(owner, name="مؤسسة الأمل الكبرى")
    create_party(owner, name="مؤنس")

    assert owner.list_items("/parties", search=search) == [party]


def test_search_finds_a_phone_typed_in_arabic_digits(owner):
    party = create_party(owner, phone="+965 5550 1234")

    assert owner.list_items("/parties", search="٥٥٥٠١٢٣٤") == [party]


def test_search_treats_percent_as_text(owner):
    create_party(owner)

    assert owner.list_items("/parties", search="%") == []


def test_blank_optional_field_is_stored_as_null(owner):
    assert create_party(owner, phone=" ")["phone"] is None


def test_invalid_phone_names_the_field(owner):
    response = owner.post("/parties", {"name": "Dana", "kind": "person", "phone": "call me"})

    assert get_field_errors(response) == {"phone": "invalid_phone"}


def test_update_with_an_older_version_is_refused(owner):
    path = f"/parties/{create_party(owner)['id']}"
    owner.patch(path, {"name": "First", "version": 1})

    assert get_error(owner.patch(path, {"name": "Second", "version": 1})) == (409, "stale_version")


def test_null_for_a_required_field_names_the_field(owner):
    response = owner.patch(f"/parties/{create_party(owner)['id']}", {"name": None})

    assert get_field_errors(response) == {"name": "required"}


def test_unused_party_can_be_deleted(owner):
    owner.delete(f"/parties/{create_party(owner)['id']}")

    assert owner.list_items("/parties") == []


def test_party_of_a_contract_cannot_be_deleted(owner):
    contract = create_contract(owner)

    error = owner.delete(f"/parties/{contract['tenantPartyId']}").json()

    assert (error["code"], error["params"]) == ("record_in_use", {"usedBy": "contract"})


@pytest.mark.parametrize("search_parameters", [{}, {"search": "dana"}])
def test_list_is_filtered_by_kind(owner, search_parameters):
    person = create_party(owner, name="Dana Saleh", kind="person")
    create_party(owner, name="Dana Trading", kind="company")

    assert owner.list_items("/parties", kind="person", **search_parameters) == [person]
