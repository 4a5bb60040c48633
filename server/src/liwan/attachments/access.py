"""The permissions of an attachment are those of its parent."""

import uuid

from sqlalchemy import ColumnElement, exists, select, true

from liwan.attachments.models import Attachment, ParentType
from liwan.cases.models import Case
from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import ApiError
from liwan.core.models import CompanyRecord
from liwan.core.permissions import Screen
from liwan.ledger.models import JournalEntry
from liwan.maintenance.models import ServiceRequest
from liwan.maintenance.visibility import build_request_condition
from liwan.parties.models import Party
from liwan.properties.models import Building, Unit

PARENTS: dict[ParentType, tuple[type[CompanyRecord], Screen]] = {
    "contract": (Contract, "contracts"),
    "unit": (Unit, "properties"),
    "building": (Building, "properties"),
    "party": (Party, "parties"),
    "cheque": (Cheque, "cheques"),
    "journal_entry": (JournalEntry, "accounting"),
    "case": (Case, "cases"),
    "request": (ServiceRequest, "requests"),
}


def get_parent_screen(parent_type: ParentType) -> Screen:
    return PARENTS[parent_type][1]


async def is_parent_visible(
    context: CompanyContext, parent_type: ParentType, parent_id: uuid.UUID
) -> bool:
    """Return whether the parent exists for the member. Without its screen, raise an error."""
    model, screen = PARENTS[parent_type]
    if parent_type == "request" and (context.is_customer or context.has_permission("visits")):
        condition = build_request_condition(context)
    else:
        context.check_permission(screen, "view")
        condition = model.company_id == context.company.id
    statement = select(exists().where(condition, model.id == parent_id))
    return bool(await context.session.scalar(statement))


def build_sharing_condition(context: CompanyContext) -> ColumnElement[bool]:
    """Match the files of a visible parent that the member sees."""
    if context.is_customer:
        return Attachment.is_shared | (Attachment.created_by == context.user_id)
    return true()


def can_upload(context: CompanyContext, parent_type: ParentType) -> bool:
    if context.is_customer:
        return parent_type == "request"
    screen = get_parent_screen(parent_type)
    return context.has_permission(screen, "create") or context.has_permission(screen, "edit")


def check_can_upload(context: CompanyContext, parent_type: ParentType) -> None:
    if not can_upload(context, parent_type):
        raise ApiError(
            "permission_denied", f"the membership cannot add files to parentType={parent_type}"
        )


def can_delete(context: CompanyContext, parent_type: ParentType, created_by: uuid.UUID) -> bool:
    is_own_file = created_by == context.user_id and can_upload(context, parent_type)
    return is_own_file or context.has_permission(get_parent_screen(parent_type), "delete")
