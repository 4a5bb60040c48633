"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.server.settings import REPOSITORY_ROOT, load_dev_settings


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server that DATABASE_URL names."""
    url = make_url(load_dev_settings().database_url)
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)


def create_database(database_name: str) -> bool:
    """Create the database unless it exists, and return whether it is new."""
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone():
            return False
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(database_name)))
        return True


def drop_database(database_name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=REPOSITORY_ROOT / "server" / "pyproject.toml",
        attributes={"database_url": database_url},
    )


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database migrated to `revision`, and drop it afterwards."""
    database_name = f"liwan_temporary_{os.getpid()}_{secrets.token_hex(3)}"
    create_database(database_name)
    try:
        database_url = build_database_url(database_name)
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_name)
