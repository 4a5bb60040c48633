import pytest
from pydantic import ValidationError

from dev.server.settings import load_dev_settings
from tests.support.actor import get_error, get_field_errors


def test_unknown_path_uses_the_error_shape(owner):
    assert owner.get("/missing").json().keys() == {"code", "message", "fields", "params"}


def test_malformed_json_is_a_validation_error(owner):
    response = owner.post("/parties", content="{", headers={"Content-Type": "application/json"})

    assert get_field_errors(response) == {"body": "invalid"}


def test_body_past_the_limit_is_refused(owner):
    response = owner.post("/parties", {"name": "a" * 2_000_000})

    assert get_error(response) == (413, "payload_too_large")


def test_nul_character_is_a_field_error(owner):
    response = owner.post("/parties", {"name": "a\x00b", "kind": "person"})

    assert get_field_errors(response) == {"name": "invalid"}


def test_unknown_field_is_a_field_error(owner):
    response = owner.post("/parties", {"name": "Dana", "kind": "person", "fone": "1"})

    assert get_field_errors(response) == {"fone": "unknown_field"}


@pytest.mark.parametrize("secret_key", ["change-me", "a" * 64])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        load_dev_settings(secret_key=secret_key)
