from fastapi import Request

from liwan.auth.access import SignedInUser
from liwan.auth.sessions import end_session
from liwan.core.routing import ProcessRuntime, create_router
from liwan.users import service
from liwan.users.schemas import CurrentUser, SessionToken, SignInInput, SignUpInput, UserUpdate
from liwan.users.sign_in import sign_in, sign_up

auth_router = create_router("/auth", "Auth")
me_router = create_router("/me", "Me")
ROUTERS = [auth_router, me_router]


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


@auth_router.post("/signup", status_code=201)
async def create_user(request: Request, runtime: ProcessRuntime, body: SignUpInput) -> SessionToken:
    return SessionToken(token=await sign_up(runtime, body, get_client_address(request)))


@auth_router.post("/login")
async def create_session(
    request: Request, runtime: ProcessRuntime, body: SignInInput
) -> SessionToken:
    return SessionToken(token=await sign_in(runtime, body, get_client_address(request)))


@auth_router.post("/logout", status_code=204)
async def delete_session(context: SignedInUser) -> None:
    await end_session(context.session, context.session_id)


@me_router.get("")
async def get_me(context: SignedInUser) -> CurrentUser:
    return await service.get_current_user(context)


@me_router.patch("")
async def update_me(context: SignedInUser, body: UserUpdate) -> CurrentUser:
    return await service.update_current_user(context, body)
