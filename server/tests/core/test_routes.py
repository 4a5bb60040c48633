from liwan.main import build_api
from tests.support.routes import list_routes

ROUTES = list_routes()

PUBLIC_PATHS = {
    "/health",
    "/health/ready",
    "/auth/signup",
    "/auth/login",
    "/auth/password-resets",
    "/auth/password-resets/confirm",
}
USER_PATH_PREFIXES = ("/auth/", "/me/")
USER_PATHS = {"/me", "/companies", "/countries"}


def is_user_route(route):
    return route.path in USER_PATHS or route.path.startswith(USER_PATH_PREFIXES)


def test_walk_finds_every_documented_operation():
    paths = build_api().openapi()["paths"]

    documented = {(method.upper(), path) for path, methods in paths.items() for method in methods}

    assert {(route.method, route.path) for route in ROUTES} == documented


def test_every_company_route_has_one_access_rule():
    routes = [r for r in ROUTES if r.path not in PUBLIC_PATHS and not is_user_route(r)]

    assert [route.name for route in routes if len(route.rules) != 1] == []


def test_every_user_route_requires_a_session():
    routes = [r for r in ROUTES if r.path not in PUBLIC_PATHS and is_user_route(r)]

    assert [route.name for route in routes if not route.requires_user] == []


def test_operation_ids_are_unique():
    names = [route.name for route in ROUTES]

    assert sorted(names) == sorted(set(names))
