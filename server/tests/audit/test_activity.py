import pytest

from tests.support.attachments import create_attachment
from tests.support.cheques import create_cheque
from tests.support.factories import (
    create_contract,
    create_lease,
    create_party,
    create_unit,
    get_relative_date,
)
from tests.support.rent import create_receipt

CONTRACT_ENTITIES = {"contract", "contract_party", "attachment"}


def list_activity(actor, contract):
    return actor.list_items(f"/contracts/{contract['id']}/activity")


def get_change(event, field):
    [change] = [change for change in event["changes"] if change["field"] == field]
    return change["oldValue"], change["newValue"]


def test_event_names_the_user_and_the_source(owner):
    [event] = owner.list_items("/audit-events", entityId=create_party(owner)["id"])

    assert (event["action"], event["userId"], event["source"]) == (
        "create",
        owner.user_id,
        "mobile",
    )


def test_edit_holds_only_the_changed_amount_with_its_decimals(owner):
    contract = create_contract(owner, amount="999999999999.999")

    owner.patch(f"/contracts/{contract['id']}", {"amount": "333.3"})

    [event] = [
        e
        for e in list_activity(owner, contract)
        if (e["entity"], e["action"]) == ("contract", "update")
    ]
    assert event["changes"] == [
        {
            "field": "amount",
            "valueType": "amount",
            "oldValue": "999999999999.999",
            "newValue": "333.300",
        }
    ]


def test_reference_shows_the_label_of_a_deleted_record(owner):
    lease = create_lease(owner)
    owner.patch(f"/contracts/{lease['id']}", {"unitId": create_unit(owner, code="202")["id"]})
    owner.delete(f"/units/{lease['unitId']}")

    [event] = owner.list_items("/audit-events", entityId=lease["id"], limit=1)

    assert get_change(event, "unitId") == ("101", "202")


def test_activity_includes_an_added_party(owner):
    contract = create_contract(owner)
    party_ids = [*contract["partyIds"], create_party(owner, name="Guarantor")["id"]]

    owner.patch(f"/contracts/{contract['id']}", {"partyIds": party_ids})

    event = next(e for e in list_activity(owner, contract) if e["entity"] == "contract_party")
    assert (event["action"], event["label"]) == ("create", "Guarantor")


def test_activity_names_a_removed_party(owner):
    tenant, guarantor = create_party(owner), create_party(owner, name="Guarantor")
    contract = create_contract(owner, partyIds=[tenant["id"], guarantor["id"]])

    owner.patch(f"/contracts/{contract['id']}", {"partyIds": [tenant["id"]]})

    event = next(e for e in list_activity(owner, contract) if e["entity"] == "contract_party")
    assert (event["action"], event["label"]) == ("delete", "Guarantor")


def test_event_names_its_record_and_its_parent_by_their_formatted_numbers(owner):
    receipt = create_receipt(owner, create_lease(owner), "100", get_relative_date(0))

    [event] = owner.list_items("/audit-events", entityId=receipt["id"])

    assert event["label"] == "RV-0001"
    assert (event["parentEntity"], event["parentLabel"]) == ("contract", "C-0001")


def test_scheduled_change_has_the_system_source_and_no_user(server, owner, travel_to):
    travel_to("2027-03-01")
    contract = create_contract(owner, endDate="2027-03-31")

    travel_to("2027-04-02")
    server.run_daily_tasks(owner)

    [event] = owner.list_items("/audit-events", entityId=contract["id"], limit=1)
    assert (event["source"], event["userId"]) == ("system", None)


def test_member_sees_no_event_of_a_screen_without_permission(server, owner):
    create_lease(owner)
    member = server.add_member(owner, permissions={"audit": ["view"], "parties": ["view"]})

    assert {event["entity"] for event in member.list_items("/audit-events")} == {"party"}


@pytest.mark.parametrize(
    ("screen", "expected_entities"),
    [
        ("contracts", set()),
        ("parties", {"party"}),
        ("payments", {"charge", "receipt"}),
        ("cheques", {"cheque"}),
    ],
)
def test_activity_holds_only_the_screens_of_the_member(server, owner, screen, expected_entities):
    lease = create_lease(owner)
    owner.patch(f"/parties/{lease['partyIds'][0]}", {"name": "Noor Clinic"})
    create_receipt(owner, lease, "100", get_relative_date(0))
    create_cheque(owner, contractId=lease["id"])
    create_attachment(owner, "contract", lease["id"])
    member = server.add_member(owner, permissions={"contracts": ["view"], screen: ["view"]})

    entities = {event["entity"] for event in list_activity(member, lease)}

    assert entities == CONTRACT_ENTITIES | expected_entities
