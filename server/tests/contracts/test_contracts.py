import psycopg
import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import (
    build_contract_body,
    create_contract,
    create_lease,
    create_party,
    create_unit,
    get_relative_date,
)
from tests.support.server import run_concurrently


def post_contract(actor, **fields):
    return actor.post("/contracts", build_contract_body(actor, **fields))


def post_termination(actor, contract, **body):
    return actor.post(f"/contracts/{contract['id']}/terminate", body)


def test_numbers_count_up_per_company(owner):
    assert [create_contract(owner)["number"] for _ in range(2)] == [1, 2]


def test_first_party_is_the_tenant(owner):
    party_ids = [create_party(owner, name=name)["id"] for name in ("Tenant", "Guarantor")]

    assert create_lease(owner, partyIds=party_ids)["tenantName"] == "Tenant"


@pytest.mark.parametrize("end_date", ["2027-03-01", "2027-02-28"])
def test_end_date_must_be_after_start_date(owner, end_date):
    response = post_contract(owner, startDate="2027-03-01", endDate=end_date)

    assert get_field_errors(response) == {"endDate": "not_after_start"}


def test_party_of_another_company_names_the_field(owner, other_owner):
    response = post_contract(owner, partyIds=[create_party(other_owner)["id"]])

    assert get_field_errors(response) == {"partyIds": "not_found"}


def test_contract_saved_with_a_past_end_date_is_expired(owner):
    assert create_contract(owner, endDate=get_relative_date(-1))["status"] == "expired"


def test_extending_an_expired_contract_makes_it_active(owner):
    contract = create_contract(owner, endDate=get_relative_date(-1))

    response = owner.patch(f"/contracts/{contract['id']}", {"endDate": get_relative_date(30)})

    assert response.json()["status"] == "active"


def test_overlapping_lease_names_the_existing_one(owner):
    lease = create_lease(owner)

    error = post_contract(
        owner, unitId=lease["unitId"], startDate=lease["endDate"], endDate=get_relative_date(700)
    ).json()

    assert (error["code"], error["params"]["contractId"]) == ("contract_overlap", lease["id"])


def test_concurrent_leases_of_one_unit_store_one(owner):
    body = build_contract_body(owner, unitId=create_unit(owner)["id"])

    responses = run_concurrently(*[lambda: owner.post("/contracts", body)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_database_refuses_an_overlap(server, owner):
    draft = create_lease(owner, unitId=create_lease(owner)["unitId"], status="draft")

    with pytest.raises(psycopg.errors.ExclusionViolation):
        server.database.execute(
            "UPDATE contracts SET status = 'active' WHERE id = %s", [draft["id"]]
        )


def test_activating_an_overlapping_draft_is_refused(owner):
    draft = create_lease(owner, unitId=create_lease(owner)["unitId"], status="draft")

    assert get_error(owner.post(f"/contracts/{draft['id']}/activate")) == (409, "contract_overlap")


def test_unit_can_be_let_again_from_the_termination_date(owner):
    lease = create_lease(owner)
    post_termination(owner, lease)

    response = post_contract(owner, unitId=lease["unitId"], startDate=get_relative_date(0))

    assert response.status_code == 201


def test_termination_before_the_start_frees_the_whole_term(owner):
    lease = create_lease(owner, startDate=get_relative_date(10))
    post_termination(owner, lease)

    assert post_contract(owner, unitId=lease["unitId"]).status_code == 201


def test_termination_date_cannot_be_in_the_future(owner):
    response = post_termination(owner, create_lease(owner), terminationDate=get_relative_date(1))

    assert get_field_errors(response) == {"terminationDate": "in_future"}


def test_terms_of_a_terminated_lease_are_fixed(owner):
    lease = create_lease(owner)
    post_termination(owner, lease)

    response = owner.patch(f"/contracts/{lease['id']}", {"amount": "1"})

    assert get_error(response) == (409, "invalid_transition")


def test_patch_cannot_change_the_status(owner):
    response = owner.patch(f"/contracts/{create_lease(owner)['id']}", {"status": "draft"})

    assert get_field_errors(response) == {"status": "unknown_field"}


def test_change_of_parties_increments_the_version(owner):
    contract = create_contract(owner)
    party_ids = [*contract["partyIds"], create_party(owner)["id"]]

    updated = owner.patch(f"/contracts/{contract['id']}", {"partyIds": party_ids}).json()

    assert updated["version"] > contract["version"]


def test_search_follows_a_renamed_second_party(owner):
    party_ids = [create_party(owner)["id"] for _ in range(2)]
    contract = create_contract(owner, partyIds=party_ids)
    create_contract(owner)

    owner.patch(f"/parties/{party_ids[1]}", {"name": "مؤسسة الأمل"})

    assert [item["id"] for item in owner.list_items("/contracts", search="الامل")] == [
        contract["id"]
    ]


def test_phone_of_a_party_is_hidden_without_permission(server, owner):
    contract = create_contract(owner, partyIds=[create_party(owner, phone="55501234")["id"]])
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    assert member.read(f"/contracts/{contract['id']}")["parties"][0]["phone"] is None


@pytest.mark.parametrize(("country", "expected_status"), [("AE", "expired"), ("KW", "active")])
def test_daily_task_expires_by_the_company_time_zone(server, travel_to, country, expected_status):
    travel_to("2027-03-01")
    owner = server.create_owner(country)
    contract = create_contract(owner, endDate="2027-03-31")

    travel_to("2027-03-31T20:30Z")
    server.run_daily_tasks(owner)

    assert owner.read(f"/contracts/{contract['id']}")["status"] == expected_status


def test_list_can_be_limited_to_leases(owner):
    lease = create_lease(owner)
    create_contract(owner)

    assert [item["id"] for item in owner.list_items("/contracts", isLease=True)] == [lease["id"]]
