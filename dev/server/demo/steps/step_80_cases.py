import uuid
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from dev.server.demo.accounts import DEMO_EMAILS
from liwan.auth.models import User
from liwan.cases.hearings import create_hearing
from liwan.cases.models import Case, CaseEvent
from liwan.cases.schemas import CaseInput, HearingInput
from liwan.cases.service import add_note, change_status, create_case
from liwan.cheques.models import Cheque
from liwan.cheques.schemas import ChequeInput, TransitionInput
from liwan.cheques.service import create_cheques
from liwan.cheques.transitions import bounce_cheque, deposit_cheques
from liwan.companies.models import Membership
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.records import get_record
from liwan.rent.models import UnpaidItem

COURTS = {"KW": "Hawally Rental Court", "AE": "Rental Disputes Centre"}
BANKS = {"KW": "Gulf Bank", "AE": "Mashreq"}
CLAIM_AMOUNTS = {"KW": Decimal(1140), "AE": Decimal(15000)}


async def add_demo_data(context: CompanyContext) -> None:
    lawyer_id = await context.session.scalar(
        select(Membership.id).join_from(Membership, User).where(User.email == DEMO_EMAILS["legal"])
    )
    await add_closed_case(context, lawyer_id)
    await add_licence_case(context)
    await add_damage_case(context, lawyer_id)
    await add_rent_case(context, lawyer_id)


async def add_closed_case(context: CompanyContext, lawyer_id: uuid.UUID | None) -> None:
    body = CaseInput(
        title="Lift maintenance invoice dispute", court_number="2291/2026", assignee_id=lawyer_id
    )
    case = await create_case(context, body)
    await change_status(context, case.id, "close", "Settled out of court at half the invoice.")
    await backdate_case(context, case, day_count=120)


async def add_licence_case(context: CompanyContext) -> None:
    case = await create_case(context, CaseInput(title="اعتراض على مخالفة البلدية"))
    await backdate_case(context, case, day_count=45)


async def add_damage_case(context: CompanyContext, lawyer_id: uuid.UUID | None) -> None:
    leases = await context.session.scalars(select(Contract).filter_by(status="terminated"))
    lease = leases.all()[0]
    body = CaseInput(
        title="مطالبة بتعويض عن أضرار الشقة",
        party_id=lease.tenant_party_id,
        contract_id=lease.id,
        claim_amount=CLAIM_AMOUNTS[context.company.country] / 2,
        assignee_id=lawyer_id,
    )
    case = await create_case(context, body)
    await add_hearing(context, case, day_count=24)
    await backdate_case(context, case, day_count=15)


async def add_bounced_cheque(context: CompanyContext) -> Cheque:
    """Add a cheque that bounced, for the oldest unpaid charge."""
    charges = await context.session.scalars(select(UnpaidItem).order_by(UnpaidItem.due_date))
    charge = charges.all()[0]
    body = ChequeInput(
        direction="in",
        number="000731",
        bank=BANKS[context.company.country],
        amount=charge.amount,
        due_date=charge.due_date,
        contract_id=charge.contract_id,
    )
    [cheque_id] = await create_cheques(context, [body])
    await deposit_cheques(context, [cheque_id], TransitionInput(date=charge.due_date))
    bounce = TransitionInput(date=charge.due_date, reason="Insufficient funds")
    await bounce_cheque(context, cheque_id, bounce)
    return await get_record(context, Cheque, cheque_id)


async def add_rent_case(context: CompanyContext, lawyer_id: uuid.UUID | None) -> None:
    cheque = await add_bounced_cheque(context)
    body = CaseInput(
        title="Unpaid rent and eviction",
        court_number=f"418/{context.today.year}",
        party_id=cheque.party_id,
        contract_id=cheque.contract_id,
        cheque_id=cheque.id,
        claim_amount=cheque.amount,
        assignee_id=lawyer_id,
    )
    case = await create_case(context, body)
    await change_status(context, case.id, "start", "Claim filed with the bank's return slip.")
    await add_note(context, case.id, "The tenant's lawyer asked for a payment plan.")
    await add_hearing(context, case, day_count=-3, notes="Adjourned for the tenant's reply.")
    await add_hearing(context, case, day_count=4, notes="Bring the original lease.")
    await backdate_case(context, case, day_count=10)


async def add_hearing(
    context: CompanyContext, case: Case, *, day_count: int, notes: str | None = None
) -> None:
    date_time = context.company.get_day_start(context.today) + timedelta(
        days=day_count, hours=9, minutes=30
    )
    court = COURTS[context.company.country]
    await create_hearing(
        context, HearingInput(case_id=case.id, date_time=date_time, court=court, notes=notes)
    )


async def backdate_case(context: CompanyContext, case: Case, *, day_count: int) -> None:
    """Move the case `day_count` days back, and put two days between its events."""
    case.created_at -= timedelta(days=day_count)
    events = await context.session.scalars(
        select(CaseEvent).filter_by(case_id=case.id).order_by(CaseEvent.created_at)
    )
    for index, event in enumerate(events):
        event.created_at = case.created_at + timedelta(days=2 * index)
