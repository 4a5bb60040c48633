"""Invites and signs up users through the API."""

from tests.support.actor import Actor, get_success_body
from tests.support.mail import get_mailed_code
from tests.support.server import PASSWORD


def post_invitation(actor, email, role="member", **fields):
    body = {"email": email, "role": role, **fields}
    return actor.post(f"/companies/{actor.company_id}/invites", body)


def invite(actor, email, role="member", **fields):
    return get_success_body(post_invitation(actor, email, role, **fields))


def build_actor(server, token):
    user = server.client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    return Actor(server.client, token, user["id"], user["email"])


def sign_up(server, email, **fields):
    body = {"email": email, "password": PASSWORD, **fields}
    return build_actor(server, server.client.post("/auth/signup", json=body).json()["token"])


def sign_in(server, email, password=PASSWORD):
    return server.client.post("/auth/login", json={"email": email, "password": password})


def confirm_code(actor, code):
    return actor.post("/auth/email-verifications/confirm", {"code": code})


def verify_email(server, actor, email=None):
    response = confirm_code(actor, get_mailed_code(server, email or actor.email))
    assert response.is_success, response.text


def list_company_ids(actor):
    return [membership["companyId"] for membership in actor.read("/me")["memberships"]]
