"""Roles, and the permission matrix of a membership."""

import uuid
from dataclasses import dataclass
from typing import Literal, get_args

Role = Literal["owner", "admin", "member", "customer"]
MembershipStatus = Literal["invited", "active", "removed"]
Action = Literal["view", "create", "edit", "delete"]
Screen = Literal[
    "contracts",
    "properties",
    "parties",
    "payments",
    "cheques",
    "accounting",
    "cases",
    "requests",
    "visits",
    "audit",
]

SCREENS: tuple[Screen, ...] = get_args(Screen)
ACTIONS: tuple[Action, ...] = get_args(Action)


@dataclass(frozen=True, slots=True)
class Member:
    """An active membership. `granted_actions` holds the stored matrix, by screen."""

    id: uuid.UUID
    role: Role
    is_supervisor: bool
    is_technician: bool
    party_id: uuid.UUID | None
    granted_actions: dict[Screen, list[Action]]

    @property
    def is_owner_or_admin(self) -> bool:
        return self.role in ("owner", "admin")

    def has_permission(self, screen: Screen, action: Action) -> bool:
        if self.role != "member":
            return self.is_owner_or_admin
        actions = self.granted_actions.get(screen, [])
        return bool(actions) if action == "view" else action in actions
