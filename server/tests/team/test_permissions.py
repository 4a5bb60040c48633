from concurrent.futures import ThreadPoolExecutor

from tests.support.actor import get_error, get_field_errors
from tests.support.server import generate_email
from tests.support.team import invite

FLAG_NAMES = ("canView", "canCreate", "canEdit", "canDelete")


def put_matrix(actor, member, *items, **fields):
    return actor.put(f"/memberships/{member.membership_id}/permissions", {"items": items, **fields})


def read_version(actor, member):
    return actor.read(f"/memberships/{member.membership_id}/permissions")["version"]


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


def test_stale_version_cannot_restore_a_revoked_permission(server, owner):
    member = server.add_member(owner, permissions={"cases": ["view"]})
    version = read_version(owner, member)
    put_matrix(owner, member)

    response = put_matrix(owner, member, {"screen": "cases", "canView": True}, version=version)

    assert get_error(response) == (409, "stale_version")
    assert read_grants(owner, member.membership_id) == {}


def test_version_of_a_write_response_is_current(server, owner):
    member = server.add_member(owner, permissions={"cases": ["view"]})
    version = put_matrix(owner, member).json()["version"]

    assert put_matrix(owner, member, version=version).status_code == 200


def test_saving_an_unchanged_matrix_keeps_the_version(server, owner):
    member = server.add_member(owner, permissions={"cases": ["view"]})
    version = read_version(owner, member)

    put_matrix(owner, member, {"screen": "cases", "canView": True}, version=version)

    assert read_version(owner, member) == version


def test_matrix_reset_by_a_role_change_makes_the_version_stale(server, owner):
    member = server.add_member(owner)
    version = read_version(owner, member)
    for role in ("admin", "member"):
        owner.patch(f"/memberships/{member.membership_id}", {"role": role})

    assert get_error(put_matrix(owner, member, version=version)) == (409, "stale_version")


def test_one_of_two_concurrent_writes_succeeds(server, owner):
    admins = [server.add_member(owner, "admin") for _ in range(2)]
    member = server.add_member(owner, permissions={"cases": ["view"]})
    version = read_version(owner, member)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda admin: put_matrix(admin, member, version=version), admins)

    assert sorted(response.status_code for response in responses) == [200, 409]
