from typing import Annotated

from fastapi import Query

from liwan.companies.access import Staff
from liwan.core.routing import create_router
from liwan.search import service
from liwan.search.schemas import RecordSearchQuery, SearchResults

# Search shares the dashboard's tag, which every write invalidates.
router = create_router("/search", "Dashboard")
ROUTERS = [router]


@router.get("", response_model=SearchResults)
async def search_records(context: Staff, query: Annotated[RecordSearchQuery, Query()]) -> object:
    return await service.search_records(context, query)
