from functools import partial

import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_party
from tests.support.server import PASSWORD, generate_email, run_concurrently
from tests.support.team import build_actor, invite, list_company_ids, sign_in, sign_up


def change_password(actor, password=PASSWORD):
    return actor.put("/me/password", {"currentPassword": password, "newPassword": "a new password"})


def change_email(actor, password=PASSWORD, email=None):
    return actor.put("/me/email", {"email": email or generate_email(), "password": password})


def delete_account(actor, password=PASSWORD):
    return actor.request("DELETE", "/me", {"password": password})


def list_tables_with_text(server, text):
    tables = server.database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    query = "SELECT FROM {} AS record WHERE strpos(record::text, %s) > 0 LIMIT 1"
    names = [row["tablename"] for row in tables]
    return [name for name in names if server.database.execute(query.format(name), [text]).rowcount]


@pytest.mark.parametrize("change", [change_password, change_email, delete_account])
def test_change_needs_the_current_password(server, change):
    response = change(server.create_user(is_verified=False), "wrong password")

    assert list(get_field_errors(response).values()) == ["incorrect"]


def test_password_checks_are_rate_limited(owner):
    for _ in range(10):
        change_password(owner, "wrong password")

    assert get_error(change_password(owner)) == (429, "rate_limited")


def test_password_change_ends_only_the_other_sessions(server, owner):
    other_device = build_actor(server, sign_in(server, owner.email).json()["token"])

    change_password(owner)

    assert [actor.get("/me").status_code for actor in (owner, other_device)] == [200, 401]


def test_verified_address_is_fixed(owner):
    assert get_field_errors(change_email(owner)) == {"email": "immutable"}


def test_address_of_another_account_is_a_duplicate(server, owner):
    response = change_email(server.create_user(is_verified=False), email=owner.email)

    assert get_field_errors(response) == {"email": "duplicate"}


def test_deleted_account_has_no_session_and_no_sign_in(server, owner):
    delete_account(owner)

    assert [owner.get("/me").status_code, sign_in(server, owner.email).status_code] == [401, 401]


def test_deleted_account_leaves_its_address_in_no_table(server, owner):
    user = server.create_user()
    invite(owner, user.email)

    delete_account(user)

    assert list_tables_with_text(server, user.email) == []


def test_deleted_account_keeps_its_name_in_the_log(server, owner):
    admin = server.add_member(owner, "admin")
    admin.patch("/me", {"displayName": "Noura"})
    party = create_party(admin)

    delete_account(admin)

    assert owner.list_items("/audit-events", entityId=party["id"])[0]["userName"] == "Noura"


def test_last_owner_must_hand_over_a_company_with_members(server, owner):
    server.add_member(owner)

    assert get_error(delete_account(owner)) == (409, "last_owner")


def test_deleting_the_sole_member_withdraws_the_pending_invitations(server, owner):
    email = invite(owner, generate_email(), "admin")["email"]

    delete_account(owner)

    assert list_company_ids(sign_up(server, email)) == []


def test_two_owners_cannot_both_delete_their_accounts_at_once(server, owner):
    second_owner = server.add_member(owner, "owner")
    server.add_member(owner)

    responses = run_concurrently(*(partial(delete_account, user) for user in (owner, second_owner)))

    assert sorted(response.status_code for response in responses) == [204, 409]
