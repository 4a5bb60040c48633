"""The dependencies of company routes. Each route declares exactly one `AccessRule`."""

import uuid
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from liwan.auth.access import BearerCredentials, get_client_source, get_token
from liwan.companies.contexts import load_token_context
from liwan.core.context import CompanyContext
from liwan.core.countries import Locale
from liwan.core.errors import ApiError, NotFoundError
from liwan.core.idempotency import claim_idempotency_key
from liwan.core.permissions import Action, Role, Screen
from liwan.core.routing import RequestSession, get_runtime

STAFF_ROLES: tuple[Role, ...] = ("owner", "admin", "member")
ALL_ROLES: tuple[Role, ...] = (*STAFF_ROLES, "customer")
LOCALE_BY_LANGUAGE: dict[str, Locale] = {"ar": "ar", "en": "en"}


@dataclass(frozen=True)
class AccessRule:
    """Admits the active members in `roles`. Staff also need `action` on `screen`, if it is set.

    A route that admits customers must itself restrict them to their own records.
    """

    roles: tuple[Role, ...]
    screen: Screen | None = None
    action: Action = "view"

    async def __call__(
        self, request: Request, session: RequestSession, credentials: BearerCredentials
    ) -> CompanyContext:
        context = await self.authorize_request(request, session, get_token(credentials))
        if context.user_id is not None:
            await claim_idempotency_key(request, session, context.user_id, context.company.id)
        return context

    async def authorize_request(
        self, request: Request, session: AsyncSession, token: str | None
    ) -> CompanyContext:
        path_company_id = request.path_params.get("company_id")
        context = await load_token_context(
            await get_runtime(request),
            session,
            token=token,
            company_id=parse_uuid(request.headers.get("X-Company-Id") or path_company_id),
            source=get_client_source(request),
            locale=LOCALE_BY_LANGUAGE.get(request.headers.get("Accept-Language", "")[:2].lower()),
        )
        role = context.get_member().role
        if role not in self.roles:
            raise ApiError("permission_denied", f"role={role} is not one of {self.roles}")
        if self.screen is not None and not context.is_customer:
            context.check_permission(self.screen, self.action)
        if path_company_id is not None and parse_uuid(path_company_id) != context.company.id:
            raise NotFoundError("company", path_company_id)
        return context


def parse_uuid(text: str | None) -> uuid.UUID | None:
    try:
        return uuid.UUID(text or "")
    except ValueError:
        return None


def require_permission(screen: Screen, action: Action, *, allow_customer: bool = False) -> Any:
    return Depends(AccessRule(ALL_ROLES if allow_customer else STAFF_ROLES, screen, action))


def require_role(*roles: Role) -> Any:
    return Depends(AccessRule(roles))


Owner = Annotated[CompanyContext, require_role("owner")]
OwnerOrAdmin = Annotated[CompanyContext, require_role("owner", "admin")]
# For routes that span screens. Their services check each permission with the context.
Staff = Annotated[CompanyContext, require_role(*STAFF_ROLES)]
AnyMember = Annotated[CompanyContext, require_role(*ALL_ROLES)]
