import psycopg
import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from dev.server.databases import build_alembic_config
from liwan.core.models import list_models
from tests.support.factories import create_party

# Derived and technical tables. Every other company table must have an audit trigger.
UNAUDITED_TABLES = {
    "account_totals",
    "audit_events",
    "cheque_bank_totals",
    "cheque_totals",
    "counters",
    "daily_task_runs",
    "jobs",
    "late_payments",
    "lease_balances",
    "lease_totals",
    "monthly_collections",
    "unit_totals",
    "unpaid_items",
}


def list_names(server, query):
    return {row["name"] for row in server.database.execute(query)}


def list_company_tables(server):
    return {"companies"} | list_names(
        server,
        "SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid "
        "WHERE attname = 'company_id' AND relkind = 'r'",
    )


def list_audited_tables(server):
    query = (
        "SELECT tgrelid::regclass::text AS name FROM pg_trigger WHERE tgname = 'write_audit_event'"
    )
    return list_names(server, query)


def test_migrations_match_the_models(server):
    config = build_alembic_config(server.runtime.settings.database_url)

    assert command.check(config) is None


def test_every_company_table_has_an_enabled_policy(server):
    isolated_tables = list_names(
        server,
        "SELECT relname AS name FROM pg_class JOIN pg_policy ON polrelid = pg_class.oid "
        "WHERE relrowsecurity",
    )

    assert list_company_tables(server) - isolated_tables == set()


def test_every_table_of_company_data_has_an_audit_trigger(server):
    assert list_company_tables(server) - UNAUDITED_TABLES - list_audited_tables(server) == set()


def test_audited_models_are_the_tables_with_an_audit_trigger(server):
    model_tables = {model.__tablename__ for model in list_models() if model.audited_entity}

    assert model_tables == list_audited_tables(server)


def test_every_key_between_company_tables_includes_the_company(server):
    company_tables = list_company_tables(server) - {"companies"}

    single_column_keys = server.database.execute(
        "SELECT conname, confrelid::regclass::text AS target FROM pg_constraint "
        "WHERE contype = 'f' AND cardinality(conkey) = 1"
    )

    assert [key["conname"] for key in single_column_keys if key["target"] in company_tables] == []


def test_query_without_a_company_filter_sees_only_the_active_company(server, owner, other_owner):
    create_party(owner, name="Own")
    create_party(other_owner, name="Foreign")

    async def list_all_names(context):
        return list(await context.session.scalars(text("SELECT name FROM parties")))

    assert server.call_service(owner, list_all_names) == ["Own"]


def test_company_transaction_cannot_read_password_hashes(server, owner):
    async def read_hashes(context):
        await context.session.execute(text("SELECT password_hash FROM users"))

    with pytest.raises(ProgrammingError, match="permission denied"):
        server.call_service(owner, read_hashes)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET source = 'web'", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_audit_table_refuses_changes_even_from_its_owner(server, statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        server.database.execute(statement)
