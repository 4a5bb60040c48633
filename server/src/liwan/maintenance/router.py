from liwan.maintenance import request_routes, visit_routes

ROUTERS = [request_routes.router, request_routes.target_router, visit_routes.router]
