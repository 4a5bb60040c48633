import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from liwan.companies.schemas import ScreenPermission
from liwan.core.paging import SearchQuery
from liwan.core.permissions import SCREENS, MembershipStatus, Role, Screen
from liwan.core.schemas import Email, Input, Schema, Update
from liwan.team.presets import PermissionPreset


class InvitationInput(Input):
    email: Email
    role: Role
    permission_preset: PermissionPreset | None = Field(
        default=None, description="Fills the matrix of role=member. The default is basic."
    )
    party_id: uuid.UUID | None = Field(default=None, description="Required for role=customer.")
    is_supervisor: bool = False
    is_technician: bool = False


class MembershipUpdate(Update):
    role: Role | None = None
    party_id: uuid.UUID | None = None
    is_supervisor: bool | None = None
    is_technician: bool | None = None


class MembershipQuery(SearchQuery):
    status: MembershipStatus | None = Field(
        default=None, description="Without it, removed memberships are left out."
    )
    role: Role | None = None
    group: Literal["staff", "customers"] | None = None
    party_id: uuid.UUID | None = None


class MembershipResponse(Schema):
    id: uuid.UUID
    company_id: uuid.UUID
    user_id: uuid.UUID | None
    display_name: str | None
    email: str | None = Field(description="The account's address, or else the invited one.")
    invite_email: str | None
    is_email_verified: bool
    role: Role
    status: MembershipStatus
    is_supervisor: bool
    is_technician: bool
    party_id: uuid.UUID | None
    party_name: str | None
    created_at: datetime
    version: int


class ScreenPermissionInput(Input):
    screen: Screen
    can_view: bool = False
    can_create: bool = False
    can_edit: bool = False
    can_delete: bool = False


class PermissionMatrixInput(Input):
    items: list[ScreenPermissionInput] = Field(
        max_length=len(SCREENS), description="A screen that is absent loses its permissions."
    )
    version: int | None = None


class PermissionMatrix(Schema):
    items: list[ScreenPermission]
    version: int = Field(description="The membership's version, which a change increments.")


class PermissionPresetResponse(Schema):
    name: PermissionPreset
    permissions: list[ScreenPermission]
