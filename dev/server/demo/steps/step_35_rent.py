"""Deposits and transfers, two tenants in arrears, a settlement and a renewal."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from liwan.cheques.models import Cheque
from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.money import round_amount
from liwan.leasing.renewal import renew_lease
from liwan.leasing.schemas import RenewalInput, SettlementInput
from liwan.leasing.settlement import settle_lease
from liwan.rent.charges import create_fee
from liwan.rent.history import LeaseHistory, load_histories
from liwan.rent.receipts import NewReceipt, record_receipts
from liwan.rent.schemas import FeeInput

# The count of unpaid charges of the first running leases that pay without cheques.
MISSED_CHARGE_COUNTS = [0, 0, 2, 0, 1]


async def add_demo_data(context: CompanyContext) -> None:
    statement = select(Contract).where(Contract.status != "draft", Contract.unit_id.is_not(None))
    leases = (await context.session.scalars(statement.order_by(Contract.number))).all()
    paid_by_cheque_ids = set(await context.session.scalars(select(Cheque.contract_id)))
    missed_counts = iter(MISSED_CHARGE_COUNTS)
    receipts = []
    for history in await load_histories(context, leases):
        lease = history.contract
        receipts.append(
            NewReceipt(
                contract_id=lease.id,
                date=lease.start_date,
                amount=lease.deposit_amount,
                payment_method="cash",
                purpose="deposit",
            )
        )
        if lease.id not in paid_by_cheque_ids:
            missed_count = next(missed_counts, 0) if lease.status == "active" else 0
            receipts += build_transfers(context, history, missed_count)
    await record_receipts(context, sorted(receipts, key=lambda receipt: receipt.date))

    leases_by_status = {lease.status: lease for lease in leases}
    expired_lease = leases_by_status["expired"]
    settlement = SettlementInput(date=expired_lease.end_date + timedelta(days=3))
    await settle_lease(context, expired_lease.id, settlement)

    terminated_lease = leases_by_status["terminated"]
    fee = FeeInput(
        contract_id=terminated_lease.id,
        amount=round_amount(terminated_lease.deposit_amount / 4),
        due_date=terminated_lease.termination_date,
        description="إعادة صبغ الشقة",
    )
    await create_fee(context, fee)

    renewal_limit = context.today + timedelta(days=60)
    ending_leases = [c for c in leases if c.status == "active" and c.end_date <= renewal_limit]
    renewed_lease = max(ending_leases, key=lambda lease: lease.end_date)
    renewal = RenewalInput(amount=round_amount(renewed_lease.amount * Decimal("1.05")))
    await renew_lease(context, renewed_lease.id, renewal)


def build_transfers(
    context: CompanyContext, history: LeaseHistory, missed_count: int
) -> list[NewReceipt]:
    charges = [e for e in history.events if e.kind == "rent" and e.date <= context.today]
    return [
        NewReceipt(
            contract_id=charge.contract_id,
            date=charge.date,
            amount=charge.total_amount,
            payment_method="transfer",
            reference=f"FT{charge.date:%y%m%d}{history.contract.number:03}",
        )
        for charge in charges[: max(len(charges) - missed_count, 0)]
    ]
