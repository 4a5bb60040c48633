from datetime import UTC, datetime, timedelta
from functools import partial

import time_machine

from tests.support.actor import get_error, get_field_errors
from tests.support.mail import get_mailed_code, list_mail
from tests.support.server import PASSWORD, generate_email, run_concurrently
from tests.support.team import build_actor, confirm_code, sign_in, sign_up

NEW_PASSWORD = "a new long password"
INCORRECT_CODE = {"code": "incorrect"}
RATE_LIMITED = (429, "rate_limited")


def request_verification_code(server, user):
    user.post("/auth/email-verifications")
    return get_mailed_code(server, user.email)


def request_reset(server, email):
    return server.client.post("/auth/password-resets", json={"email": email})


def request_reset_code(server, email):
    request_reset(server, email)
    return get_mailed_code(server, email)


def confirm_reset(server, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return server.client.post("/auth/password-resets/confirm", json=body)


def test_sign_up_mails_a_code_in_the_chosen_language(server):
    user = sign_up(server, generate_email(), locale="ar")

    assert [mail["subject"] for mail in list_mail(server, user.email)] == ["تأكيد بريدك الإلكتروني"]


def test_code_in_arabic_digits_verifies_the_address(server):
    user = server.create_user(is_verified=False)
    code = request_verification_code(server, user)

    confirm_code(user, code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")))

    assert user.read("/me")["isEmailVerified"]


def test_code_expires_after_fifteen_minutes(server):
    user = server.create_user(is_verified=False)
    code = request_verification_code(server, user)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=15)):
        assert get_field_errors(confirm_code(user, code)) == {"code": "expired"}


def test_new_code_replaces_the_previous_one(server):
    user = server.create_user(is_verified=False)
    first_code = request_verification_code(server, user)

    request_verification_code(server, user)

    assert get_field_errors(confirm_code(user, first_code)) == INCORRECT_CODE


def test_recent_code_is_kept_on_request(server):
    user = sign_up(server, generate_email())

    user.post("/auth/email-verifications?keepRecentCode=true")

    assert len(list_mail(server, user.email)) == 1


def test_ten_failures_block_even_a_new_correct_code(server):
    user = server.create_user(is_verified=False)
    for _ in range(10):
        confirm_code(user, "wrong")

    assert get_error(confirm_code(user, request_verification_code(server, user))) == RATE_LIMITED


def test_parallel_failures_are_all_counted(server):
    user = server.create_user(is_verified=False)

    responses = run_concurrently(*[partial(confirm_code, user, "wrong")] * 25)

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 15


def test_code_of_the_previous_address_does_not_verify_a_new_one(server):
    user = server.create_user(is_verified=False)
    code = request_verification_code(server, user)

    user.put("/me/email", {"email": generate_email(), "password": PASSWORD})

    assert get_field_errors(confirm_code(user, code)) == INCORRECT_CODE


def test_verification_code_does_not_reset_a_password(server):
    user = server.create_user(is_verified=False)

    response = confirm_reset(server, user.email, request_verification_code(server, user))

    assert get_field_errors(response) == INCORRECT_CODE


def test_reset_sets_the_password(server, owner):
    confirm_reset(server, owner.email, request_reset_code(server, owner.email))

    assert sign_in(server, owner.email).status_code == 401
    assert sign_in(server, owner.email, NEW_PASSWORD).status_code == 200


def test_reset_hands_an_unverified_account_to_the_mailbox_owner(server):
    first_user = server.create_user(is_verified=False)

    response = confirm_reset(server, first_user.email, request_reset_code(server, first_user.email))

    assert build_actor(server, response.json()["token"]).read("/me")["isEmailVerified"]
    assert get_error(first_user.get("/me")) == (401, "unauthenticated")


def test_reset_code_works_once(server, owner):
    code = request_reset_code(server, owner.email)
    confirm_reset(server, owner.email, code)

    assert get_field_errors(confirm_reset(server, owner.email, code)) == INCORRECT_CODE


def test_password_change_revokes_a_reset_code(server, owner):
    code = request_reset_code(server, owner.email)

    owner.put("/me/password", {"currentPassword": PASSWORD, "newPassword": "another password"})

    assert get_field_errors(confirm_reset(server, owner.email, code)) == INCORRECT_CODE


def test_reset_requests_are_answered_alike_without_an_account(server, owner):
    def list_statuses(email):
        return [request_reset(server, email).status_code for _ in range(6)]

    assert list_statuses(owner.email) == list_statuses(generate_email()) == [204] * 5 + [429]


def test_wrong_reset_code_is_answered_alike_without_an_account(server, owner):
    request_reset(server, owner.email)

    unknown_response = confirm_reset(server, generate_email(), "wrong")

    assert confirm_reset(server, owner.email, "wrong").json() == unknown_response.json()
