"""Writes of contracts: terms, parties and status."""

import uuid
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, literal_column, select, update
from sqlalchemy.orm.attributes import flag_modified

from liwan.contracts.models import OCCUPIED_DATES, Contract, ContractParty, ContractStatus
from liwan.contracts.schemas import ContractInput, ContractUpdate, TerminationInput
from liwan.core.context import CompanyContext
from liwan.core.counters import allocate_numbers
from liwan.core.errors import ApiError, InvalidFieldError, InvalidTransitionError
from liwan.core.records import (
    apply_changes,
    check_version,
    delete_record,
    get_record,
    get_referenced_record,
    insert_record,
)
from liwan.parties.models import Party
from liwan.properties.models import Unit

MAX_TERM_YEARS = 50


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


async def create_contract(context: CompanyContext, body: ContractInput) -> Contract:
    await check_parties_exist(context, body.party_ids)
    contract = Contract(
        **body.model_dump(include=set(ContractInput.model_fields) - {"party_ids"}),
        id=uuid.uuid4(),
        tenant_party_id=body.party_ids[0],
        currency=context.company.currency,
    )
    await prepare_terms(context, contract)
    [contract.number] = await allocate_numbers(context, "contract")
    await insert_record(context, contract)
    await replace_parties(context, contract, body.party_ids)
    return contract


async def update_contract(
    context: CompanyContext, contract_id: uuid.UUID, body: ContractUpdate
) -> Contract:
    contract = await get_record(context, Contract, contract_id, for_update=True)
    check_version(contract, body.version)
    changes = body.get_changes("party_ids")
    if contract.status == "terminated":
        if body.model_fields_set - {"version", "notes"}:
            raise InvalidTransitionError("contract", contract.status, "edit the terms of")
        apply_changes(contract, changes)
        return contract

    if body.party_ids:
        await check_parties_exist(context, body.party_ids)
        await replace_parties(context, contract, body.party_ids)
        contract.tenant_party_id = body.party_ids[0]
        # The version also covers the parties after the first.
        flag_modified(contract, "tenant_party_id")
    apply_changes(contract, changes)
    await prepare_terms(context, contract)
    await context.session.flush()
    return contract


async def activate_contract(context: CompanyContext, contract_id: uuid.UUID) -> Contract:
    contract = await get_record(context, Contract, contract_id, for_update=True)
    if contract.status != "draft":
        raise InvalidTransitionError("contract", contract.status, "activate")
    contract.status = "active"
    await prepare_terms(context, contract)
    await context.session.flush()
    return contract


async def terminate_contract(
    context: CompanyContext, contract_id: uuid.UUID, body: TerminationInput
) -> Contract:
    contract = await get_record(context, Contract, contract_id, for_update=True)
    termination_date = body.termination_date or context.today
    validate_termination(context, contract, termination_date)
    contract.status = "terminated"
    contract.termination_date = termination_date
    contract.termination_reason = body.reason
    await context.session.flush()
    return contract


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


async def delete_contract(context: CompanyContext, contract_id: uuid.UUID) -> None:
    await delete_record(context, await get_record(context, Contract, contract_id, for_update=True))


async def expire_contracts(context: CompanyContext) -> None:
    await context.session.execute(
        update(Contract)
        .filter_by(company_id=context.company.id, status="active")
        .where(Contract.end_date < context.today)
        .values(status="expired", version=Contract.version + 1)
    )


async def prepare_terms(context: CompanyContext, contract: Contract) -> None:
    """Validate the unsaved terms of `contract`, and set the columns that follow from them."""
    validate_term(contract.start_date, contract.end_date)
    if contract.status != "draft":
        contract.status = get_signed_status(context, contract.end_date)
    if contract.unit_id is None:
        contract.building_id = None
        return
    with context.session.no_autoflush:
        # The lock orders concurrent leases of one unit, so that the second finds the first.
        unit = await get_referenced_record(
            context, Unit, contract.unit_id, "unitId", for_update=True
        )
        contract.building_id = unit.building_id
        if contract.status != "draft":
            await check_no_overlap(context, contract)


async def check_no_overlap(context: CompanyContext, contract: Contract) -> None:
    """Name the lease that `contract` overlaps. The exclusion constraint backs this check."""
    term = func.daterange(contract.start_date, contract.end_date, "[]")
    other = await context.session.scalar(
        select(Contract)
        .filter_by(company_id=context.company.id, unit_id=contract.unit_id)
        .where(Contract.id != contract.id, Contract.status != "draft")
        .where(literal_column(OCCUPIED_DATES).bool_op("&&")(term))
        .limit(1)
    )
    if other is not None:
        raise ApiError(
            "contract_overlap",
            f"unitId={contract.unit_id} is leased by contract {other.id} within the term",
            fields={"unitId": "overlap"},
            params={
                "contractId": str(other.id),
                "number": other.number,
                "startDate": other.start_date.isoformat(),
                "endDate": (other.termination_date or other.end_date).isoformat(),
            },
        )


async def check_parties_exist(context: CompanyContext, party_ids: list[uuid.UUID]) -> None:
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
