"""Writes of cases: details, links, assignee, status and notes."""

import uuid
from typing import Any, Literal

from pydantic.alias_generators import to_camel

from liwan.cases.mails import notify_assignee
from liwan.cases.models import Case, CaseEvent, CaseStatus
from liwan.cases.schemas import CaseInput, CaseUpdate
from liwan.cheques.bounces import resolve_bounce, withdraw_resolution
from liwan.cheques.models import Cheque
from liwan.companies.staff import get_assignee
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidTransitionError
from liwan.core.models import CompanyRecord
from liwan.core.permissions import Screen
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    get_changed_values,
    get_record,
    get_referenced_record,
    insert_record,
)
from liwan.parties.models import Party

CaseAction = Literal["start", "close", "reopen"]

# The statuses that each action accepts, and the status that it sets.
TRANSITIONS: dict[CaseAction, tuple[tuple[CaseStatus, ...], CaseStatus]] = {
    "start": (("open",), "in_progress"),
    "close": (("open", "in_progress"), "closed"),
    "reopen": (("closed",), "open"),
}

LINKS: dict[str, tuple[type[CompanyRecord], Screen]] = {
    "party_id": (Party, "parties"),
    "contract_id": (Contract, "contracts"),
    "cheque_id": (Cheque, "cheques"),
}


async def create_case(context: CompanyContext, body: CaseInput) -> Case:
    values = body.model_dump()
    await check_references(context, values)
    case = await insert_record(context, Case(**values, status="open"))
    await add_event(context, case, status="open")
    if case.cheque_id:
        await resolve_bounce(context, case.cheque_id, "case_opened")
    await notify_assignee(context, case)
    return case


async def update_case(context: CompanyContext, case_id: uuid.UUID, body: CaseUpdate) -> None:
    case = await get_record(context, Case, case_id, for_update=True)
    check_version(case, body.version)
    previous_cheque_id = case.cheque_id
    changes = get_changed_values(case, body)
    await check_references(context, changes)
    apply_changes(case, changes)
    await context.session.flush()

    if "cheque_id" in changes:
        await release_cheque(context, previous_cheque_id)
        if case.cheque_id:
            await resolve_bounce(context, case.cheque_id, "case_opened")
    if "assignee_id" in changes:
        await notify_assignee(context, case)


async def delete_case(context: CompanyContext, case_id: uuid.UUID) -> None:
    case = await get_record(context, Case, case_id, for_update=True)
    await delete_record(context, case)
    await release_cheque(context, case.cheque_id)


async def change_status(
    context: CompanyContext, case_id: uuid.UUID, action: CaseAction, note: str | None = None
) -> None:
    case = await get_record(context, Case, case_id, for_update=True)
    accepted_statuses, new_status = TRANSITIONS[action]
    if case.status not in accepted_statuses:
        raise InvalidTransitionError("case", case.status, action)
    case.status = new_status
    await add_event(context, case, status=new_status, note=note)


async def add_note(context: CompanyContext, case_id: uuid.UUID, note: str) -> None:
    await add_event(context, await get_record(context, Case, case_id), note=note)


async def add_event(
    context: CompanyContext,
    case: Case,
    *,
    status: CaseStatus | None = None,
    note: str | None = None,
) -> None:
    event = CaseEvent(case_id=case.id, status=status, note=note, user_id=context.user_id)
    await insert_record(context, event)


async def check_references(context: CompanyContext, values: dict[str, Any]) -> None:
    """Check each id in `values`. Linking a record needs permission to view it."""
    for name, (model, screen) in LINKS.items():
        if record_id := values.get(name):
            context.check_permission(screen, "view")
            await get_referenced_record(context, model, record_id, to_camel(name))
    if assignee_id := values.get("assignee_id"):
        await get_assignee(context, assignee_id, screen="cases")


async def release_cheque(context: CompanyContext, cheque_id: uuid.UUID | None) -> None:
    """Make a bounce need action again once no case links its cheque."""
    if cheque_id is not None:
        await withdraw_resolution(context, [cheque_id], "case_opened")
