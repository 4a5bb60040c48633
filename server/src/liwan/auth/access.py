"""The dependency of routes that need a signed-in user and no company."""

import uuid
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.sessions import authenticate_token
from liwan.core.countries import Locale
from liwan.core.database import Source, configure_transaction
from liwan.core.idempotency import claim_idempotency_key
from liwan.core.routing import RequestSession, get_runtime
from liwan.core.runtime import Runtime

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True, slots=True)
class UserContext:
    """One transaction of one user. It spans companies, so row-level security does not apply."""

    runtime: Runtime
    session: AsyncSession
    session_id: uuid.UUID
    user_id: uuid.UUID
    email: str
    display_name: str
    locale: Locale
    is_email_verified: bool
    source: Source


def get_client_source(request: Request) -> Source:
    return "mobile" if request.headers.get("X-Client-Source") == "mobile" else "web"


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str | None:
    return credentials.credentials if credentials else None


async def authenticate_user(
    request: Request, session: RequestSession, credentials: BearerCredentials
) -> UserContext:
    runtime = await get_runtime(request)
    row = await authenticate_token(session, runtime.settings, get_token(credentials))
    source = get_client_source(request)
    await configure_transaction(session, company_id=None, user_id=row.user_id, source=source)
    await claim_idempotency_key(request, session, row.user_id, None)
    return UserContext(
        runtime=runtime,
        session=session,
        session_id=row.session_id,
        user_id=row.user_id,
        email=row.email,
        display_name=row.display_name,
        locale=row.locale,
        is_email_verified=row.email_verified_at is not None,
        source=source,
    )


SignedInUser = Annotated[UserContext, Depends(authenticate_user)]


async def release_connection(context: SignedInUser) -> UserContext:
    await context.session.commit()
    return context


# For a route that opens its own transactions, to count failures or to hash a password between them.
DetachedUser = Annotated[UserContext, Depends(release_connection)]
