import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import AnyMember, OwnerOrAdmin
from liwan.core.paging import Page, RowPage
from liwan.core.routing import create_router
from liwan.team import invitations, permissions, service
from liwan.team.presets import MATRIX_BY_PRESET
from liwan.team.schemas import (
    InvitationInput,
    MembershipQuery,
    MembershipResponse,
    MembershipUpdate,
    PermissionMatrix,
    PermissionMatrixInput,
    PermissionPresetResponse,
)

router = create_router("", "Membership")
ROUTERS = [router]


@router.post("/companies/{company_id}/invites", status_code=201, response_model=MembershipResponse)
async def create_invitation(
    context: OwnerOrAdmin, company_id: uuid.UUID, body: InvitationInput
) -> object:
    return await invitations.invite_member(context, body)


@router.get("/memberships", response_model=Page[MembershipResponse])
async def list_memberships(
    context: OwnerOrAdmin, query: Annotated[MembershipQuery, Query()]
) -> object:
    return await service.list_memberships(context, query)


@router.get("/memberships/{id}", response_model=MembershipResponse)
async def get_membership(context: OwnerOrAdmin, id: uuid.UUID) -> object:
    return await service.get_membership(context, id)


@router.patch("/memberships/{id}", response_model=MembershipResponse)
async def update_membership(context: OwnerOrAdmin, id: uuid.UUID, body: MembershipUpdate) -> object:
    return await service.update_membership(context, id, body)


@router.delete("/memberships/{id}", status_code=204)
async def delete_membership(context: AnyMember, id: uuid.UUID) -> None:
    """Remove a member or withdraw an invitation. With the caller's own id, leave the company."""
    await service.remove_membership(context, id)


@router.post("/memberships/{id}/resend", response_model=MembershipResponse)
async def send_invitation_again(context: OwnerOrAdmin, id: uuid.UUID) -> object:
    return await invitations.resend_invitation(context, id)


@router.get("/memberships/{id}/permissions")
async def get_permission_matrix(context: OwnerOrAdmin, id: uuid.UUID) -> PermissionMatrix:
    return await permissions.get_matrix(context, id)


@router.put("/memberships/{id}/permissions")
async def replace_permission_matrix(
    context: OwnerOrAdmin, id: uuid.UUID, body: PermissionMatrixInput
) -> PermissionMatrix:
    return await permissions.replace_matrix(context, id, body)


@router.get("/permission-presets", response_model=Page[PermissionPresetResponse])
async def list_permission_presets(context: OwnerOrAdmin) -> object:
    presets = [{"name": name, "permissions": matrix} for name, matrix in MATRIX_BY_PRESET.items()]
    return RowPage(presets, None)
