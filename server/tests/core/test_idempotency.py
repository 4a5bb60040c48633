from tests.support.actor import get_error
from tests.support.server import run_concurrently

BODY = {"name": "Dana Trading", "kind": "company"}
KEY = {"Idempotency-Key": "key-1"}


def test_retry_returns_the_first_response(owner):
    first = owner.post("/parties", BODY, headers=KEY)

    retry = owner.post("/parties", BODY, headers=KEY)

    assert (retry.status_code, retry.json()) == (201, first.json())


def test_concurrent_retries_create_one_record(owner):
    run_concurrently(*[lambda: owner.post("/parties", BODY, headers=KEY)] * 4)

    assert len(owner.list_items("/parties")) == 1


def test_same_key_with_another_body_is_a_conflict(owner):
    owner.post("/parties", BODY, headers=KEY)

    response = owner.post("/parties", BODY | {"name": "Other"}, headers=KEY)

    assert get_error(response) == (409, "idempotency_key_reused")


def test_refused_request_leaves_its_key_unused(owner):
    owner.post("/parties", BODY | {"name": ""}, headers=KEY)

    assert owner.post("/parties", BODY, headers=KEY).status_code == 201


def test_key_is_scoped_to_the_user(server, owner):
    owner.post("/parties", BODY, headers=KEY)

    server.add_member(owner, "admin").post("/parties", BODY, headers=KEY)

    assert len(owner.list_items("/parties")) == 2


def test_retry_after_removal_from_the_company_is_refused(server, owner):
    admin = server.add_member(owner, "admin")
    admin.post("/parties", BODY, headers=KEY)
    server.database.execute(
        "UPDATE memberships SET status = 'removed' WHERE id = %s", [admin.membership_id]
    )

    assert get_error(admin.post("/parties", BODY, headers=KEY)) == (403, "permission_denied")
