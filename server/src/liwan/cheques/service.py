"""Creates, edits and deletes cheques."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ARRAY, Uuid, any_, literal, select, update

from liwan.bank_accounts.service import validate_posting_account
from liwan.cheques.bounces import reopen_unreplaced_bounces, resolve_bounce
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import ChequeInput, ChequeUpdate
from liwan.contracts.models import Contract
from liwan.core.bulk import insert_rows
from liwan.core.context import CompanyContext
from liwan.core.errors import InvalidFieldError, InvalidTransitionError
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    get_changed_values,
    get_record,
    get_referenced_record,
)

# The fields of a replacement that default to those of the bounced cheque.
INHERITED_FIELDS = ("contract_id", "party_id", "purpose", "account_id")


async def create_cheques(context: CompanyContext, inputs: Sequence[ChequeInput]) -> list[uuid.UUID]:
    """Insert pending cheques in bulk, and return their ids in the order of `inputs`."""
    if not inputs:
        return []
    contracts = await load_contracts(context, {i.contract_id for i in inputs if i.contract_id})
    rows = [build_row(cheque_input, contracts) for cheque_input in inputs]
    await insert_rows(context, Cheque, rows)
    return [row["id"] for row in rows]


async def create_cheque(context: CompanyContext, body: ChequeInput) -> uuid.UUID:
    await validate_posting_account(context, body.account_id)
    if body.replaced_cheque_id is not None:
        body = await prepare_replacement(context, body, body.replaced_cheque_id)
    [cheque_id] = await create_cheques(context, [body])
    return cheque_id


async def load_contracts(
    context: CompanyContext, contract_ids: set[uuid.UUID]
) -> dict[uuid.UUID, Contract]:
    contracts = await context.session.scalars(
        select(Contract).where(
            Contract.company_id == context.company.id,
            Contract.id == any_(literal(list(contract_ids), ARRAY(Uuid))),
        )
    )
    contracts_by_id = {contract.id: contract for contract in contracts}
    if missing_ids := contract_ids - contracts_by_id.keys():
        raise InvalidFieldError(
            "contractId", "not_found", f"contractId={min(missing_ids)} does not exist"
        )
    return contracts_by_id


def build_row(body: ChequeInput, contracts: dict[uuid.UUID, Contract]) -> dict[str, Any]:
    contract = contracts[body.contract_id] if body.contract_id else None
    is_rent = body.direction == "in" and contract is not None and contract.unit_id is not None
    return {
        **{name: getattr(body, name) for name in ChequeInput.model_fields},
        "id": uuid.uuid4(),
        "party_id": body.party_id or (contract.tenant_party_id if contract else None),
        "purpose": body.purpose or ("rent" if is_rent else "other"),
    }


async def prepare_replacement(
    context: CompanyContext, body: ChequeInput, bounced_cheque_id: uuid.UUID
) -> ChequeInput:
    """Resolve the bounce, and return `body` with the defaults of the bounced cheque."""
    bounced = await get_referenced_record(
        context, Cheque, bounced_cheque_id, "replacedChequeId", for_update=True
    )
    if bounced.status != "bounced":
        raise InvalidTransitionError("cheque", bounced.status, "replace")
    if bounced.direction != body.direction:
        raise InvalidFieldError(
            "direction", "mismatch", f"the bounced cheque has direction={bounced.direction}"
        )
    await resolve_bounce(context, bounced.id, "replaced")
    defaults = {name: getattr(bounced, name) for name in INHERITED_FIELDS}
    defaults["charge_due_date"] = bounced.charge_due_date or bounced.due_date
    return body.model_copy(
        update={name: value for name, value in defaults.items() if getattr(body, name) is None}
    )


async def update_cheque(context: CompanyContext, cheque_id: uuid.UUID, body: ChequeUpdate) -> None:
    """Apply `body`. Once the cheque is no longer pending, only its notes can change."""
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    check_version(cheque, body.version)
    changes = get_changed_values(cheque, body)
    if cheque.status != "pending" and changes.keys() - {"notes"}:
        raise InvalidTransitionError("cheque", cheque.status, "edit")
    await validate_posting_account(context, changes.get("account_id"))
    if "contract_id" in changes:
        changes["charge_due_date"] = None
    apply_changes(cheque, changes)
    await context.session.flush()


async def transfer_pending_cheques(
    context: CompanyContext, contract: Contract, previous_tenant_id: uuid.UUID
) -> None:
    """Give the pending cheques that name `previous_tenant_id` to the tenant of `contract`."""
    # Locking in id order, as `lock_cheques` does, prevents a deadlock with a deposit batch.
    cheque_ids = (
        select(Cheque.id)
        .filter_by(company_id=context.company.id, contract_id=contract.id)
        .filter_by(party_id=previous_tenant_id, status="pending")
        .order_by(Cheque.id)
        .with_for_update(key_share=True)
        .correlate(None)
    )
    await context.session.execute(
        update(Cheque)
        .where(Cheque.company_id == context.company.id, Cheque.id.in_(cheque_ids))
        .values(party_id=contract.tenant_party_id, version=Cheque.version + 1)
    )


async def delete_cheque(context: CompanyContext, cheque_id: uuid.UUID) -> None:
    cheque = await get_record(context, Cheque, cheque_id, for_update=True)
    if cheque.status not in ("pending", "cancelled"):
        raise InvalidTransitionError("cheque", cheque.status, "delete")
    await delete_record(context, cheque)
    await reopen_unreplaced_bounces(context, [cheque])
