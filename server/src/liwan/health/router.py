from typing import Literal

from sqlalchemy import select

from liwan.core.routing import RequestSession, create_router
from liwan.core.schemas import Schema

router = create_router("/health", "Health")
ROUTERS = [router]


class Health(Schema):
    status: Literal["ok"]


@router.get("")
async def get_health() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(session: RequestSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")
