import uuid
from typing import Annotated

from fastapi import Query

from liwan.audit import filters, service
from liwan.audit.schemas import AuditAuthor, AuditEventResponse, AuditQuery
from liwan.companies.access import require_permission
from liwan.core.context import CompanyContext
from liwan.core.paging import Page, PageQuery, SearchQuery
from liwan.core.routing import create_router

router = create_router("", "AuditEvent")
ROUTERS = [router]

CanViewAudit = Annotated[CompanyContext, require_permission("audit", "view")]
CanViewContracts = Annotated[CompanyContext, require_permission("contracts", "view")]


@router.get("/audit-events", response_model=Page[AuditEventResponse])
async def list_audit_events(context: CanViewAudit, query: Annotated[AuditQuery, Query()]) -> object:
    return await service.list_audit_events(context, query)


@router.get("/audit-events/entities")
async def list_audit_entities(context: CanViewAudit) -> Page[str]:
    return Page(items=filters.list_entities(context), next_cursor=None)


@router.get("/audit-events/users", response_model=Page[AuditAuthor])
async def list_audit_authors(
    context: CanViewAudit, query: Annotated[SearchQuery, Query()]
) -> object:
    return await filters.list_authors(context, query)


@router.get("/contracts/{id}/activity", response_model=Page[AuditEventResponse])
async def list_contract_activity(
    context: CanViewContracts, id: uuid.UUID, query: Annotated[PageQuery, Query()]
) -> object:
    return await service.list_contract_activity(context, id, query)
