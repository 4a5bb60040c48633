"""The database engine, and the transaction settings that policies and triggers read."""

import uuid
from typing import Literal

from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from liwan.core.settings import Settings

Source = Literal["mobile", "web", "system"]

# A role without login or table ownership, so that row-level security applies to it.
APPLICATION_ROLE = "liwan_app"
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

CONFIGURE_TRANSACTION = text(
    "SELECT set_config('role', :role, true), set_config('liwan.company_id', :company_id, true), "
    "set_config('liwan.user_id', :user_id, true), set_config('liwan.source', :source, true)"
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
