from functools import partial

import pytest

from tests.support.actor import get_error, get_field_errors
from tests.support.factories import create_party
from tests.support.mail import list_mail
from tests.support.server import PASSWORD, generate_email, run_concurrently
from tests.support.team import invite, list_company_ids, post_invitation, sign_up, verify_email


def read_status(owner, membership):
    return owner.read(f"/memberships/{membership['id']}")["status"]


def test_existing_user_sees_the_company_at_once(server, owner):
    user = server.create_user()

    invite(server.add_member(owner, "admin"), f" {user.email.upper()} ")

    assert list_company_ids(user) == [owner.company_id]


def test_existing_user_is_a_colleague_at_once(server, owner):
    membership = invite(owner, server.create_user().email)

    assert membership["id"] in [item["id"] for item in owner.list_items("/staff")]


def test_new_address_becomes_active_at_sign_up(server, owner):
    membership = invite(owner, generate_email())

    sign_up(server, membership["email"])

    assert (membership["status"], read_status(owner, membership)) == ("invited", "active")


def test_invitation_during_sign_up_is_not_lost(server, owner):
    email = generate_email()

    membership, _ = run_concurrently(partial(invite, owner, email), partial(sign_up, server, email))

    assert read_status(owner, membership) == "active"


def test_invited_address_opens_nothing_before_verification(server, owner):
    user = sign_up(server, invite(owner, generate_email(), "admin")["email"])

    response = user.switch_company(owner.company_id).get("/parties")

    assert get_error(response) == (403, "email_not_verified")


def test_invited_address_opens_the_company_after_verification(server, owner):
    user = sign_up(server, invite(owner, generate_email(), "admin")["email"])

    verify_email(server, user)

    assert user.switch_company(owner.company_id).get("/parties").status_code == 200


def test_verifying_another_address_does_not_keep_the_invitation(server, owner):
    membership = invite(owner, generate_email(), "admin")
    user, own_email = sign_up(server, membership["email"]), generate_email()

    user.put("/me/email", {"email": own_email, "password": PASSWORD})
    verify_email(server, user, own_email)

    assert (list_company_ids(user), read_status(owner, membership)) == ([], "invited")


def test_deleting_an_unverified_account_returns_the_invitation(server, owner):
    membership = invite(owner, generate_email())

    sign_up(server, membership["email"]).request("DELETE", "/me", {"password": PASSWORD})

    assert read_status(owner, membership) == "invited"


def test_corrected_address_receives_its_invitation(server, owner):
    membership = invite(owner, generate_email())
    user = server.create_user(is_verified=False)

    user.put("/me/email", {"email": membership["email"], "password": PASSWORD})

    assert list_company_ids(user) == [owner.company_id]


def test_unverified_founder_who_is_invited_back_must_verify(server, owner):
    server.database.execute(
        "UPDATE users SET email_verified_at = NULL WHERE id = %s", [owner.user_id]
    )
    successor = server.add_member(owner, "owner")
    successor.delete(f"/memberships/{owner.membership_id}")

    invite(successor, owner.email, "admin")

    assert get_error(owner.get("/parties")) == (403, "email_not_verified")


def test_new_invitee_is_mailed_in_the_company_language(server, owner):
    owner.patch(f"/companies/{owner.company_id}", {"defaultLocale": "ar"})

    [mail] = list_mail(server, invite(owner, generate_email())["email"])

    assert mail["subject"] == "انضم إلى مرسى العقارية على ليوان"


def test_existing_user_is_mailed_in_their_own_language(server, owner):
    owner.patch(f"/companies/{owner.company_id}", {"defaultLocale": "ar"})

    [mail] = list_mail(server, invite(owner, server.create_user(locale="en").email)["email"])

    assert mail["subject"] == "Join Marsa Real Estate on Liwan"


def test_resending_stops_after_five_mails_an_hour(server, owner):
    membership = invite(owner, generate_email())

    responses = [owner.post(f"/memberships/{membership['id']}/resend") for _ in range(5)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert len(list_mail(server, membership["email"])) == 5


def test_withdrawn_invitation_gives_nothing_at_sign_up(server, owner):
    membership = invite(owner, generate_email())

    owner.delete(f"/memberships/{membership['id']}")

    assert list_company_ids(sign_up(server, membership["email"])) == []


def test_second_invitation_of_an_address_is_a_duplicate(owner):
    email = invite(owner, generate_email())["email"]

    assert get_field_errors(post_invitation(owner, email)) == {"email": "duplicate"}


def test_invitation_cannot_change_the_role_of_an_owner(server, owner):
    response = post_invitation(server.add_member(owner, "admin"), owner.email)

    assert get_field_errors(response) == {"email": "duplicate"}


def test_former_member_returns_without_the_old_permissions(server, owner):
    member = server.add_member(owner, permissions={"contracts": ["delete"]})
    owner.delete(f"/memberships/{member.membership_id}")

    membership = invite(owner, member.email)

    assert membership["id"] == member.membership_id
    assert get_error(member.get("/contracts")) == (403, "permission_denied")


@pytest.mark.parametrize("role", ["owner", "admin"])
def test_admin_cannot_invite_an_owner_or_an_admin(server, owner, role):
    response = post_invitation(server.add_member(owner, "admin"), generate_email(), role)

    assert get_error(response) == (403, "permission_denied")


def test_customer_needs_a_party(owner):
    response = post_invitation(owner, generate_email(), "customer")

    assert get_field_errors(response) == {"partyId": "required"}


def test_customer_cannot_have_the_party_of_another_company(owner, other_owner):
    party_id = create_party(other_owner)["id"]

    response = post_invitation(owner, generate_email(), "customer", partyId=party_id)

    assert get_field_errors(response) == {"partyId": "not_found"}


def test_customer_cannot_be_a_supervisor(owner):
    fields = {"partyId": create_party(owner)["id"], "isSupervisor": True}

    response = post_invitation(owner, generate_email(), "customer", **fields)

    assert get_field_errors(response) == {"isSupervisor": "not_allowed"}
