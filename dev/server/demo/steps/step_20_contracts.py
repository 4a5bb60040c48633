import uuid
import zlib
from datetime import date, timedelta
from decimal import Decimal
from itertools import cycle

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from liwan.contracts.models import Contract
from liwan.core.context import CompanyContext
from liwan.core.countries import COUNTRIES
from liwan.leasing.changes import update_lease
from liwan.leasing.creation import create_lease
from liwan.leasing.schemas import LeaseInput, LeaseUpdate, TerminationInput
from liwan.leasing.termination import terminate_lease
from liwan.parties.schemas import PartyInput
from liwan.parties.service import create_party
from liwan.properties.models import Unit

PERSON_NAMES = [
    "عبدالله الشمري",
    "Layla Nasser",
    "محمد الرشيدي",
    "Omar Farouk",
    "هدى العجمي",
    "Priya Menon",
    "بدر الدوسري",
    "Karim Mansour",
    "فاطمة القلاف",
    "Hana Saleh",
    "أحمد المنصوري",
]
COMPANY_NAMES = [
    "Dana Trading",
    "Noor Clinic",
    "Reef Logistics",
    "مؤسسة الأمل الكبرى",
    "Bayan Studio",
    "Wasl Travel",
    "شركة الفنار للمقاولات",
    "Sidra Bakery",
    "بصريات الصفاة",
    "مطعم الديوان",
    "Gulf Line Cargo",
    "صيدلية الشفاء",
    "Marjan Florist",
    "مكتبة الراشد",
    "Sanad Typing",
]
PHONE_PREFIXES = {"KW": "+965 5550 ", "AE": "+971 50 555 "}
BANK_NAMES = {"KW": ["NBK", "KFH", "Gulf Bank"], "AE": ["FAB", "Emirates NBD", "ADCB"]}
MONTHLY_RENTS = {
    "KW": {"flat": 380, "office": 450, "shop": 750},
    "AE": {"flat": 5000, "office": 7500},
}
# The days left of each unit's lease, in tree order. None leaves the unit vacant.
REMAINING_DAYS = [171, 12, 263, 110, 202, 321, None, 45, 140, 232, 88, 290, 171, 58, 340, None]


async def add_demo_data(context: CompanyContext) -> None:
    units = await context.session.scalars(select(Unit).order_by(Unit.sort_key))
    names = {"person": cycle(PERSON_NAMES), "company": cycle(COMPANY_NAMES)}
    phone_prefix = PHONE_PREFIXES[context.company.country]
    vacant_units = []
    leases = []
    for index, (unit, remaining_days) in enumerate(zip(units.all(), cycle(REMAINING_DAYS))):
        if remaining_days is None:
            vacant_units.append(unit)
            continue
        kind = "person" if unit.type == "flat" else "company"
        party = await create_party(
            context,
            PartyInput(
                name=next(names[kind]), kind=kind, phone=f"{phone_prefix}{1100 + index * 7}"
            ),
        )
        end_date = context.today + timedelta(days=remaining_days)
        leases.append(await add_lease(context, unit, party.id, end_date, accepts_cheques=True))

    await update_lease(
        context, leases[0].id, LeaseUpdate(notes="Includes one covered parking space.")
    )
    await add_vacant_unit_history(context, vacant_units[0])


async def add_vacant_unit_history(context: CompanyContext, unit: Unit) -> None:
    """Add an expired, a terminated and a draft lease, none of which covers today."""
    today = context.today
    former_tenant = await create_party(context, PartyInput(name="ناصر الهاجري", kind="person"))
    await add_lease(context, unit, former_tenant.id, today - timedelta(days=200))
    lease = await add_lease(context, unit, former_tenant.id, today + timedelta(days=170))
    termination = TerminationInput(
        termination_date=today - timedelta(days=20), reason="انتقل المستأجر إلى مدينة أخرى"
    )
    await terminate_lease(context, lease.id, termination)
    applicant = await create_party(context, PartyInput(name="Samira Khalil", kind="person"))
    await add_lease(context, unit, applicant.id, today + timedelta(days=386), status="draft")


async def add_lease(
    context: CompanyContext,
    unit: Unit,
    party_id: uuid.UUID,
    end_date: date,
    *,
    status: str = "active",
    accepts_cheques: bool = False,
) -> Contract:
    country = context.company.country
    monthly_rent = Decimal(MONTHLY_RENTS[country][unit.type])
    is_residential = unit.type == "flat"
    is_monthly = is_residential and country == "KW"
    has_cheques = accepts_cheques and not is_monthly
    # Any number that differs between leases and repeats between runs.
    seed = zlib.crc32(f"{unit.code}{(end_date - context.today).days}".encode())
    body = LeaseInput(
        party_ids=[party_id],
        unit_id=unit.id,
        amount=monthly_rent * 12,
        start_date=end_date + timedelta(days=1) - relativedelta(years=1),
        end_date=end_date,
        status=status,
        payment_interval_months=1 if is_monthly else 3,
        vat_rate=0 if is_residential else COUNTRIES[country].commercial_vat_rate,
        deposit_amount=monthly_rent,
        cheque_bank=BANK_NAMES[country][seed % 3],
        first_cheque_number=f"{seed % 9000:06}" if has_cheques else None,
    )
    return await create_lease(context, body)
