"""The matrices that an invitation can start from. None grants delete."""

from typing import Literal

from liwan.companies.schemas import ScreenPermission
from liwan.core.permissions import SCREENS, Screen

PermissionPreset = Literal["basic", "leasing", "accountant", "legal", "maintenance", "technician"]


def build_matrix(*, writable: list[Screen], viewable: list[Screen]) -> list[ScreenPermission]:
    return [
        ScreenPermission(
            screen=screen,
            can_view=screen in writable or screen in viewable,
            can_create=screen in writable,
            can_edit=screen in writable,
            can_delete=False,
        )
        for screen in SCREENS
    ]


MATRIX_BY_PRESET: dict[PermissionPreset, list[ScreenPermission]] = {
    "basic": build_matrix(writable=["requests"], viewable=["properties", "visits"]),
    "leasing": build_matrix(
        writable=["contracts", "properties", "parties", "cheques"], viewable=["payments"]
    ),
    "accountant": build_matrix(
        writable=["accounting", "payments", "cheques", "parties"],
        viewable=["contracts", "properties"],
    ),
    "legal": build_matrix(
        writable=["cases"], viewable=["contracts", "parties", "cheques", "payments"]
    ),
    "maintenance": build_matrix(writable=["requests", "visits"], viewable=["properties"]),
    "technician": build_matrix(writable=[], viewable=["visits"]),
}
