"""Walks the API's routes."""

from dataclasses import dataclass

from fastapi.routing import APIRoute, iter_route_contexts

from liwan.auth.access import authenticate_user
from liwan.companies.access import AccessRule
from liwan.main import build_api


@dataclass(frozen=True)
class RouteInfo:
    name: str
    method: str
    path: str
    rules: list[AccessRule]
    requires_user: bool


def list_dependency_calls(dependant):
    children = dependant.dependencies
    return [call for child in children for call in (child.call, *list_dependency_calls(child))]


def list_routes():
    routes = []
    for route in iter_route_contexts(build_api().routes):
        if isinstance(route.original_route, APIRoute):
            calls = list_dependency_calls(route.dependant)
            rules = [call for call in calls if isinstance(call, AccessRule)]
            [method] = route.methods
            routes.append(
                RouteInfo(route.name, method, route.path, rules, authenticate_user in calls)
            )
    return routes
