from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_contract, create_party


def test_creator_is_owner_and_supervisor(owner):
    [membership] = owner.read("/me")["memberships"]

    assert (membership["role"], membership["isSupervisor"]) == ("owner", True)


def test_country_sets_the_time_zone(other_owner):
    company = other_owner.read(f"/companies/{other_owner.company_id}")

    assert (company["timeZone"], company["utcOffsetMinutes"]) == ("Asia/Dubai", 240)


def test_list_holds_only_own_companies(owner, other_owner):
    assert [company["id"] for company in owner.list_items("/companies")] == [owner.company_id]


def test_company_without_a_membership_is_denied(owner, other_owner):
    response = owner.switch_company(other_owner.company_id).get("/parties")

    assert get_error(response) == (403, "permission_denied")


def test_another_company_in_the_path_is_not_found(owner, other_owner):
    assert get_error(owner.get(f"/companies/{other_owner.company_id}")) == (404, "not_found")


def test_record_of_another_company_is_not_found(owner, other_owner):
    party = create_party(other_owner)

    assert get_error(owner.get(f"/parties/{party['id']}")) == (404, "not_found")


def test_member_is_denied_an_action_outside_the_matrix(server, owner):
    member = server.add_member(owner, permissions={"parties": ["view"]})

    response = member.post("/parties", {"name": "Dana", "kind": "person"})

    assert get_error(response) == (403, "permission_denied")


def test_unverified_member_cannot_open_the_company(server, owner):
    admin = server.add_member(owner, "admin", is_verified=False)

    assert get_error(admin.get("/parties")) == (403, "email_not_verified")


def test_currency_can_change_before_the_first_amount(owner):
    response = owner.patch(f"/companies/{owner.company_id}", {"currency": "AED"})

    assert response.json()["currency"] == "AED"


def test_currency_is_fixed_after_the_first_amount(owner):
    create_contract(owner)

    response = owner.patch(f"/companies/{owner.company_id}", {"currency": "AED"})

    assert get_field_errors(response) == {"currency": "immutable"}
