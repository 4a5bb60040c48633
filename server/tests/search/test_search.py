import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.cases import create_case
from tests.support.cheques import create_cheque
from tests.support.factories import (
    create_building,
    create_contract,
    create_floor,
    create_party,
    create_unit,
)

GROUPS = ["parties", "units", "contracts", "cheques", "cases"]


def find_values(actor, search, group, field):
    return [record[field] for record in actor.read("/search", search=search)[group]]


def list_matched_groups(actor, search):
    results = actor.read("/search", search=search)
    return [group for group in GROUPS if results[group]]


def create_record_of_each_group(actor):
    """Create records that the search for 417 finds."""
    create_contract(actor, partyIds=[create_party(actor, name="Shop 417")["id"]])
    create_unit(actor, code="417")
    create_cheque(actor, number="000417")
    create_case(actor, courtNumber="417/2027")


@pytest.mark.parametrize("search", ["الامل", "مؤسسه", "الكبري"])
def test_party_is_found_by_any_spelling(owner, search):
    create_party(owner, name="مؤسسة الأمل الكبرى")

    assert find_values(owner, search, "parties", "name") == ["مؤسسة الأمل الكبرى"]


@pytest.mark.parametrize("search", ["55501107", "5550-1107", "+965 5550 1107", "٥٥٥٠١١٠٧", "1107"])
def test_party_is_found_by_phone(owner, search):
    create_party(owner, phone="+965 5550 1107")

    assert find_values(owner, search, "parties", "name") == ["Dana Trading"]


def test_unit_is_found_by_building_and_code(owner):
    floor = create_floor(owner, buildingId=create_building(owner, name="Salmiya Tower")["id"])
    for code in ("301", "302"):
        create_unit(owner, floorId=floor["id"], code=code)

    assert find_values(owner, "salmiya 302", "units", "code") == ["302"]


def test_unit_code_with_a_hyphen_is_found(owner):
    create_unit(owner, code="101-205")

    assert find_values(owner, "101-205", "units", "code") == ["101-205"]


@pytest.mark.parametrize("search", ["C-0002", "c2", "2", "٢"])
def test_contract_is_found_by_number(owner, search):
    for _ in range(3):
        create_contract(owner)

    assert find_values(owner, search, "contracts", "number") == [2]


def test_contract_is_found_by_its_second_party(owner):
    party_ids = [create_party(owner, name=name)["id"] for name in ("Noor Clinic", "Omar Farouk")]
    create_contract(owner, partyIds=party_ids)

    assert find_values(owner, "farouk", "contracts", "tenantName") == ["Noor Clinic"]


def test_contract_is_found_when_many_parties_precede_its_tenant(owner):
    for _ in range(61):
        create_party(owner, name="Ahmad Mutairi")
    create_contract(owner, partyIds=[create_party(owner, name="Zaid Mutairi")["id"]])

    assert find_values(owner, "mutairi", "contracts", "tenantName") == ["Zaid Mutairi"]


def test_contracts_of_two_matching_parties_are_the_latest_five_and_truncated(owner):
    party_ids = [create_party(owner, name=name)["id"] for name in ("Ali Farouk", "Omar Farouk")]
    for contract_party_ids in [party_ids] * 3 + [party_ids[1:]] * 4:
        create_contract(owner, partyIds=contract_party_ids)

    results = owner.read("/search", search="farouk")

    assert [contract["number"] for contract in results["contracts"]] == [7, 6, 5, 4, 3]
    assert results["truncatedGroups"] == ["contracts"]


def test_contract_is_not_found_by_a_phone_that_the_member_cannot_view(server, owner):
    create_contract(owner, partyIds=[create_party(owner, phone="55501107")["id"]])
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    assert list_matched_groups(member, "55501107") == []


@pytest.mark.parametrize("search", ["004127", "0041", "4127", "٤١٢٧"])
def test_cheque_is_found_by_the_start_of_its_number(owner, search):
    create_cheque(owner, number="004127")
    create_cheque(owner, number="994127")

    assert find_values(owner, search, "cheques", "number") == ["004127"]


def test_whole_cheque_number_comes_before_longer_ones(owner):
    for number in ("000412", "004120", "412"):
        create_cheque(owner, number=number)

    assert find_values(owner, "412", "cheques", "number") == ["000412", "412", "004120"]


def test_amount_keeps_every_digit(owner):
    create_cheque(owner, amount="999999999999.999")

    assert find_values(owner, "4127", "cheques", "amount") == ["999999999999.999"]


def test_one_search_covers_every_group(owner):
    create_record_of_each_group(owner)

    assert list_matched_groups(owner, "417") == GROUPS


@pytest.mark.parametrize(
    ("screen", "expected_groups"),
    [
        ("parties", ["parties"]),
        ("properties", ["units"]),
        ("contracts", ["contracts"]),
        ("cheques", ["cheques"]),
        ("cases", ["cases"]),
        ("visits", []),
    ],
)
def test_member_finds_only_records_of_viewable_screens(server, owner, screen, expected_groups):
    create_record_of_each_group(owner)

    member = server.add_member(owner, permissions={screen: ["view"]})

    assert list_matched_groups(member, "417") == expected_groups


def test_records_of_another_company_are_not_found(owner, other_owner):
    create_record_of_each_group(other_owner)

    assert list_matched_groups(owner, "417") == []


def test_customer_cannot_search(server, owner):
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])

    assert get_error(customer.get("/search", search="Dana")) == (403, "permission_denied")


def test_group_with_more_than_five_matches_is_truncated(owner):
    for _ in range(6):
        create_party(owner)

    results = owner.read("/search", search="dana")

    assert (len(results["parties"]), results["truncatedGroups"]) == (5, ["parties"])


def test_single_group_returns_more_than_five_matches(owner):
    for _ in range(6):
        create_party(owner)

    assert len(owner.read("/search", search="dana", group="parties")["parties"]) == 6


@pytest.mark.parametrize("search", ["", "  ", "%", "_"])
def test_blank_text_and_wildcards_match_nothing(owner, search):
    create_record_of_each_group(owner)

    assert list_matched_groups(owner, search) == []


def test_text_past_the_limit_is_refused(owner):
    assert get_field_errors(owner.get("/search", search="a" * 201)) == {"search": "too_long"}
