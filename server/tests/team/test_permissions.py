from tests.support.actor import get_error, get_field_errors
from tests.support.server import generate_email
from tests.support.team import invite

FLAG_NAMES = ("canView", "canCreate", "canEdit", "canDelete")


def put_matrix(actor, member, *items):
    return actor.put(f"/memberships/{member.membership_id}/permissions", {"items": items})


def read_grants(actor, membership_id):
    items = actor.list_items(f"/memberships/{membership_id}/permissions")
    return {i["screen"]: [name for name in FLAG_NAMES if i[name]] for i in items if i["canView"]}


def test_preset_fills_the_matrix(owner):
    membership = invite(owner, generate_email(), permissionPreset="maintenance")

    assert read_grants(owner, membership["id"]) == {
        "properties": ["canView"],
        "requests": ["canView", "canCreate", "canEdit"],
        "visits": ["canView", "canCreate", "canEdit"],
    }


def test_no_preset_grants_delete(owner):
    presets = owner.list_items("/permission-presets")

    assert {item["canDelete"] for preset in presets for item in preset["permissions"]} == {False}


def test_change_applies_to_the_next_request(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["view"]})

    put_matrix(owner, member, {"screen": "parties", "canView": True})

    assert [member.get(path).status_code for path in ("/parties", "/contracts")] == [200, 403]


def test_delete_implies_view(server, owner):
    member = server.add_member(owner)

    put_matrix(owner, member, {"screen": "cases", "canView": False, "canDelete": True})

    assert read_grants(owner, member.membership_id) == {"cases": ["canView", "canDelete"]}


def test_repeated_screen_is_refused(server, owner):
    item = {"screen": "cases", "canView": True}

    response = put_matrix(owner, server.add_member(owner), item, item)

    assert get_field_errors(response) == {"items": "duplicate"}


def test_admin_cannot_set_the_matrix_of_an_admin(server, owner):
    response = put_matrix(server.add_member(owner, "admin"), server.add_member(owner, "admin"))

    assert get_error(response) == (403, "permission_denied")
