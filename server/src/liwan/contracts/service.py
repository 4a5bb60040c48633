"""Writes of contracts: terms, parties and status. The caller locks a contract that it passes."""

import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import select, update
from sqlalchemy.orm.attributes import flag_modified

from liwan.contracts.models import Contract, ContractParty, ContractStatus
from liwan.contracts.schemas import ContractInput, ContractUpdate
from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.records import (
    apply_changes,
    check_version,
)
from liwan.parties.models import Party
from liwan.properties.models import Unit

MAX_TERM_YEARS = 50
# The input fields that are columns of the contract.
TERM_NAMES = frozenset(ContractInput.model_fields) - {"party_ids"}


def validate_term(start_date: date, end_date: date) -> None:
    if end_date <= start_date:
        raise InvalidFieldError(
            "endDate", "not_after_start", f"endDate={end_date} is not after startDate={start_date}"
        )
    if end_date >= start_date + relativedelta(years=MAX_TERM_YEARS):
        raise InvalidFieldError(
            "endDate",
            "too_large",
            f"the term exceeds {MAX_TERM_YEARS} years",
            {"maxYears": MAX_TERM_YEARS},
        )


def get_signed_status(context: CompanyContext, end_date: date) -> ContractStatus:
    """Return the status of a contract that is neither a draft nor terminated."""
    return "expired" if end_date < context.today else "active"


async def create_contracts(
    context: CompanyContext,
    bodies: Sequence[ContractInput],
    previous_contract_id: uuid.UUID | None = None,
) -> list[Contract]:
    """Create contracts with a fixed number of statements. `liwan.leasing` adds their schedules."""
    await check_parties_exist(context, {party_id for body in bodies for party_id in body.party_ids})
    contracts = [
        Contract(
            **{name: getattr(body, name) for name in TERM_NAMES},
            company_id=context.company.id,
            id=uuid.uuid4(),
            tenant_party_id=body.party_ids[0],
            currency=context.company.currency,
            previous_contract_id=previous_contract_id,
        )
        for body in bodies
    ]
    await prepare_terms(context, contracts)
    numbers = await allocate_numbers(context, "contract", len(contracts))
    for contract, number in zip(contracts, numbers, strict=True):
        contract.number = number
    context.session.add_all(contracts)
    await context.session.flush()
    context.session.add_all(
        ContractParty(
            company_id=context.company.id,
            contract_id=contract.id,
            party_id=party_id,
            sort_index=sort_index,
        )
        for contract, body in zip(contracts, bodies, strict=True)
        for sort_index, party_id in enumerate(body.party_ids)
    )
    await context.session.flush()
    return contracts


async def update_contract(
    context: CompanyContext, contract: Contract, body: ContractUpdate
) -> None:
    check_version(contract, body.version)
    changes = {name: value for name, value in body.get_changes().items() if name in TERM_NAMES}
    if contract.status == "terminated":
        if body.model_fields_set - {"version", "notes"}:
            raise InvalidTransitionError("contract", contract.status, "edit the terms of")
        apply_changes(contract, changes)
        return

    if body.party_ids:
        await check_parties_exist(context, body.party_ids)
        await replace_parties(context, contract, body.party_ids)
        contract.tenant_party_id = body.party_ids[0]
        # The version also covers the parties after the first.
        flag_modified(contract, "tenant_party_id")
    apply_changes(contract, changes)
    await prepare_terms(context, [contract])
    await context.session.flush()


async def activate_contract(context: CompanyContext, contract: Contract) -> None:
    if contract.status != "draft":
        raise InvalidTransitionError("contract", contract.status, "activate")
    contract.status = "active"
    await prepare_terms(context, [contract])
    await context.session.flush()


async def terminate_contract(
    context: CompanyContext, contract: Contract, termination_date: date, reason: str | None
) -> None:
    validate_termination(context, contract, termination_date)
    contract.status = "terminated"
    contract.termination_date = termination_date
    contract.termination_reason = reason
    await context.session.flush()


def validate_termination(
    context: CompanyContext, contract: Contract, termination_date: date
) -> None:
    if contract.status != "active":
        raise InvalidTransitionError("contract", contract.status, "terminate")
    if termination_date > context.today:
        raise InvalidFieldError(
            "terminationDate", "in_future", f"terminationDate is after today={context.today}"
        )
    if termination_date > contract.end_date:
        raise InvalidFieldError(
            "terminationDate", "after_end", f"terminationDate is after endDate={contract.end_date}"
        )


async def expire_contracts(context: CompanyContext) -> None:
    # Number order is the order of every lock on several contracts, which prevents deadlocks.
    ended_ids = (
        select(Contract.id)
        .filter_by(company_id=context.company.id, status="active")
        .where(Contract.end_date < context.today)
        .order_by(Contract.number)
        .with_for_update(key_share=True)
        .correlate(None)
    )
    await context.session.execute(
        update(Contract)
        .where(Contract.company_id == context.company.id, Contract.id.in_(ended_ids))
        .values(status="expired", version=Contract.version + 1)
    )


async def prepare_terms(context: CompanyContext, contracts: Sequence[Contract]) -> None:
    """Validate the unsaved terms of `contracts`, and set the columns that follow from them."""
    for contract in contracts:
        validate_term(contract.start_date, contract.end_date)
        if contract.status != "draft":
            contract.status = get_signed_status(context, contract.end_date)
    with context.session.no_autoflush:
        building_ids = await lock_units(context, {c.unit_id for c in contracts if c.unit_id})
        for contract in contracts:
            contract.building_id = building_ids[contract.unit_id] if contract.unit_id else None
        await check_no_overlap(context, contracts)


async def lock_units(
    context: CompanyContext, unit_ids: set[uuid.UUID]
) -> dict[uuid.UUID, uuid.UUID]:
    """Return the building of each unit. The lock makes a concurrent lease wait, and find ours."""
    if not unit_ids:
        return {}
    rows = await context.session.execute(
        select(Unit.id, Unit.building_id)
        .where(Unit.company_id == context.company.id, Unit.id.in_(unit_ids))
        .order_by(Unit.id)
        .with_for_update(key_share=True)
    )
    building_ids = {unit.id: unit.building_id for unit in rows}
    if missing_ids := unit_ids - building_ids.keys():
        raise InvalidFieldError("unitId", "not_found", f"unitId={min(missing_ids)} does not exist")
    return building_ids


async def find_overlaps(
    context: CompanyContext, contracts: Sequence[Contract]
) -> dict[int, Contract]:
    """Map the index of each unsaved lease to a stored or earlier lease that it overlaps."""
    leases = {i: c for i, c in enumerate(contracts) if c.is_lease and c.status != "draft"}
    if not leases:
        return {}
    stored_leases = await context.session.scalars(
        select(Contract).where(
            Contract.company_id == context.company.id,
            Contract.unit_id.in_({lease.unit_id for lease in leases.values()}),
            Contract.status != "draft",
        )
    )
    own_ids = {contract.id for contract in contracts}
    leases_by_unit_id = defaultdict(list)
    for stored_lease in stored_leases:
        if stored_lease.id not in own_ids:
            leases_by_unit_id[stored_lease.unit_id].append(stored_lease)

    overlaps = {}
    for index, lease in leases.items():
        for other in leases_by_unit_id[lease.unit_id]:
            first_shared_date = max(lease.start_date, other.start_date)
            if first_shared_date <= min(lease.end_date, other.last_occupied_date):
                overlaps[index] = other
        leases_by_unit_id[lease.unit_id].append(lease)
    return overlaps


async def check_no_overlap(context: CompanyContext, contracts: Sequence[Contract]) -> None:
    """Name a lease that one of `contracts` overlaps. The exclusion constraint backs this check."""
    for other in (await find_overlaps(context, contracts)).values():
        raise ApiError(
            "contract_overlap",
            f"unitId={other.unit_id} is leased by contract {other.id} within the term",
            fields={"unitId": "overlap"},
            params={
                "contractId": str(other.id),
                "number": other.number,
                "startDate": other.start_date.isoformat(),
                "endDate": other.last_charged_date.isoformat(),
            },
        )


async def check_parties_exist(context: CompanyContext, party_ids: Collection[uuid.UUID]) -> None:
    found_ids = await context.session.scalars(
        select(Party.id).where(Party.company_id == context.company.id, Party.id.in_(party_ids))
    )
    if missing_ids := set(party_ids) - set(found_ids):
        raise InvalidFieldError("partyIds", "not_found", f"party {min(missing_ids)} does not exist")


async def replace_parties(
    context: CompanyContext, contract: Contract, party_ids: list[uuid.UUID]
) -> None:
    """Write only the links that differ, so that the activity log shows the real change."""
    keys = {"company_id": context.company.id, "contract_id": contract.id}
    links = await context.session.scalars(select(ContractParty).filter_by(**keys))
    links_by_party_id = {link.party_id: link for link in links}
    for sort_index, party_id in enumerate(party_ids):
        link = links_by_party_id.pop(party_id, None) or ContractParty(**keys, party_id=party_id)
        link.sort_index = sort_index
        context.session.add(link)
    for link in links_by_party_id.values():
        await context.session.delete(link)
    await context.session.flush()
