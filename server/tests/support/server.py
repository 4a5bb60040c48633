"""The server under test, with direct access to its database and its background tasks."""

import uuid
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from functools import cache

import psycopg
from fastapi.testclient import TestClient

from liwan.auth.passwords import PASSWORD_CONTEXT
from liwan.auth.sessions import start_session
from liwan.companies.contexts import open_system_context
from liwan.core.countries import COUNTRIES
from liwan.core.runtime import Runtime
from liwan.core.task_registry import run_periodic_task
from liwan.jobs.daily import run_daily_tasks
from tests.support.actor import Actor

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return PASSWORD_CONTEXT.hash(PASSWORD)


def generate_email():
    return f"user-{uuid.uuid4().hex[:12]}@example.com"


def build_company_body(country="KW"):
    return {
        "nameAr": "مرسى العقارية",
        "nameEn": "Marsa Real Estate",
        "country": country,
        "currency": COUNTRIES[country].currency,
        "weekendDays": list(COUNTRIES[country].weekend_days),
    }


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


@dataclass(frozen=True)
class Server:
    client: TestClient
    runtime: Runtime
    # An autocommit connection as the tables' owner, to which row-level security does not apply.
    database: psycopg.Connection

    def call(self, async_function, *arguments):
        """Run `async_function` on the server's event loop."""
        return self.client.portal.call(async_function, *arguments)

    def call_service(self, actor, service_function, *arguments):
        """Call `service_function(context, *arguments)` as the system in the actor's company."""

        async def call_in_context():
            async with open_system_context(self.runtime, uuid.UUID(actor.company_id)) as context:
                return await service_function(context, *arguments)

        return self.call(call_in_context)

    def run_task(self, task_name):
        self.call(run_periodic_task, self.runtime, task_name)

    def run_daily_tasks(self, actor):
        self.call(run_daily_tasks, self.runtime, uuid.UUID(actor.company_id))

    def create_user(self, *, is_verified=True, locale="en"):
        """Insert a user with a real session. Sign-up would spend 0.1 s on the password hash."""
        email = generate_email()
        user_id = self.database.execute(
            "INSERT INTO users (email, password_hash, display_name, locale, email_verified_at) "
            "VALUES (%s, %s, 'Mariam Haddad', %s, CASE WHEN %s THEN now() END) RETURNING id",
            [email, get_password_hash(), locale, is_verified],
        ).fetchone()["id"]

        async def create_token():
            async with self.runtime.begin_transaction() as session:
                return await start_session(session, self.runtime.settings, user_id)

        return Actor(self.client, self.call(create_token), str(user_id), email)

    def create_owner(self, country="KW"):
        user = self.create_user()
        company = user.create("/companies", build_company_body(country))
        [membership] = user.read("/me")["memberships"]
        return replace(user, company_id=company["id"], membership_id=membership["id"])

    def add_member(
        self,
        owner,
        role="member",
        *,
        permissions=None,
        party_id=None,
        is_supervisor=False,
        is_technician=False,
        is_verified=True,
    ):
        """Add a new user to the owner's company. `permissions` is {screen: [action, ...]}."""
        user = self.create_user(is_verified=is_verified)
        membership_id = self.database.execute(
            "INSERT INTO memberships "
            "(company_id, user_id, role, status, is_supervisor, is_technician, party_id) "
            "VALUES (%s, %s, %s, 'active', %s, %s, %s) RETURNING id",
            [owner.company_id, user.user_id, role, is_supervisor, is_technician, party_id],
        ).fetchone()["id"]
        for screen, actions in (permissions or {}).items():
            flags = [action in actions for action in ("create", "edit", "delete")]
            self.database.execute(
                "INSERT INTO permissions "
                "(company_id, membership_id, screen, can_view, can_create, can_edit, can_delete) "
                "VALUES (%s, %s, %s, true, %s, %s, %s)",
                [owner.company_id, membership_id, screen, *flags],
            )
        return replace(user, company_id=owner.company_id, membership_id=str(membership_id))
