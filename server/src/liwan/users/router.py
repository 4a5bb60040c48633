from typing import Annotated

from fastapi import Query, Request

from liwan.auth.access import DetachedUser, SignedInUser, get_client_source
from liwan.auth.sessions import end_session
from liwan.core.client_address import get_client_address
from liwan.core.routing import ProcessRuntime, create_router
from liwan.users import credentials, service, verification
from liwan.users.schemas import (
    AccountDeletion,
    CodeInput,
    CurrentUser,
    EmailChange,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetInput,
    SessionToken,
    SignInInput,
    SignUpInput,
    UserUpdate,
    VerificationQuery,
)
from liwan.users.sign_in import sign_in, sign_up

auth_router = create_router("/auth", "Auth")
me_router = create_router("/me", "Me")
ROUTERS = [auth_router, me_router]


@auth_router.post("/signup", status_code=201)
async def create_user(request: Request, runtime: ProcessRuntime, body: SignUpInput) -> SessionToken:
    token = await sign_up(
        runtime, body, get_client_address(request.scope), get_client_source(request)
    )
    return SessionToken(token=token)


@auth_router.post("/login")
async def create_session(
    request: Request, runtime: ProcessRuntime, body: SignInInput
) -> SessionToken:
    return SessionToken(token=await sign_in(runtime, body, get_client_address(request.scope)))


@auth_router.post("/logout", status_code=204)
async def delete_session(context: SignedInUser) -> None:
    await end_session(context.session, context.session_id)


@auth_router.post("/email-verifications", status_code=204)
async def request_email_verification(
    context: SignedInUser, query: Annotated[VerificationQuery, Query()]
) -> None:
    await verification.request_verification(context, keep_recent_code=query.keep_recent_code)


@auth_router.post("/email-verifications/confirm", status_code=204, tags=["Me"])
async def confirm_email_verification(context: DetachedUser, body: CodeInput) -> None:
    await verification.confirm_verification(context, body.code)


@auth_router.post("/password-resets", status_code=204)
async def request_password_reset(
    request: Request, runtime: ProcessRuntime, body: PasswordResetInput
) -> None:
    """Answers alike whether or not the address has an account."""
    await verification.request_password_reset(
        runtime, body.email, get_client_address(request.scope)
    )


@auth_router.post("/password-resets/confirm")
async def confirm_password_reset(
    request: Request, runtime: ProcessRuntime, body: PasswordResetConfirmation
) -> SessionToken:
    token = await verification.confirm_password_reset(
        runtime, body, get_client_address(request.scope)
    )
    return SessionToken(token=token)


@me_router.get("")
async def get_me(context: SignedInUser) -> CurrentUser:
    return await service.get_current_user(context)


@me_router.patch("")
async def update_me(context: SignedInUser, body: UserUpdate) -> CurrentUser:
    return await service.update_current_user(context, body)


@me_router.put("/password", status_code=204)
async def replace_password(context: DetachedUser, body: PasswordChange) -> None:
    await credentials.change_password(context, body)


@me_router.put("/email", status_code=204)
async def replace_email(context: DetachedUser, body: EmailChange) -> None:
    await credentials.change_email(context, body)


@me_router.delete("", status_code=204)
async def delete_me(context: DetachedUser, body: AccountDeletion) -> None:
    await credentials.delete_account(context, body.password)
