from liwan.companies.access import Staff
from liwan.core.routing import create_router
from liwan.dashboard import service
from liwan.dashboard.schemas import Dashboard

router = create_router("/dashboard", "Dashboard")
ROUTERS = [router]


@router.get("")
async def get_dashboard(context: Staff) -> Dashboard:
    return await service.get_dashboard(context)
