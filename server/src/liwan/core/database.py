"""The database engine, and the transaction settings that policies and triggers read."""

import uuid
from typing import Any, Literal

from sqlalchemy import URL, ColumnElement, bindparam, func, literal_column, make_url, select, true
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from liwan.core.settings import Settings

Source = Literal["mobile", "web", "system"]

# A role without login or table ownership, so that row-level security applies to it.
APPLICATION_ROLE = "liwan_app"
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


def build_transaction_settings(
    *, role: Any, company_id: Any, user_id: Any, source: Any
) -> ColumnElement[str]:
    """Build a column that applies the arguments, all SQL text, until the transaction ends.

    The role restricts the later statements, and not the one that selects the column.
    """
    values_by_name = {
        "role": role,
        "liwan.company_id": company_id,
        "liwan.user_id": user_id,
        "liwan.source": source,
    }
    calls = (
        func.set_config(literal_column(f"'{name}'"), value, true())
        for name, value in values_by_name.items()
    )
    return func.concat(*calls).label("transaction_settings")


CONFIGURE_TRANSACTION = select(
    build_transaction_settings(
        role=bindparam("role"),
        company_id=bindparam("company_id"),
        user_id=bindparam("user_id"),
        source=bindparam("source"),
    )
)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold personal data, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than any of the API's queries runs. The default
            # random_page_cost assumes spinning disks, and prefers a sort to an ordered index.
            "options": "-c jit=off -c random_page_cost=1.1 -c timezone=UTC",
        },
    )


async def configure_transaction(
    session: AsyncSession,
    *,
    company_id: uuid.UUID | None,
    user_id: uuid.UUID | None,
    source: Source,
) -> None:
    """Name the author of the transaction's audit events, and restrict it to `company_id`.

    With `company_id=None` the transaction keeps the login role and can read every company.
    """
    parameters = {
        "role": APPLICATION_ROLE if company_id else "none",
        "company_id": str(company_id or ""),
        "user_id": str(user_id or ""),
        "source": source,
    }
    await session.execute(CONFIGURE_TRANSACTION, parameters)
