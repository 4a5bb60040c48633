import uuid
from datetime import date, timedelta
from decimal import Decimal

from dateutil.rrule import MONTHLY, rrule
from sqlalchemy import select

from liwan.core.context import CompanyContext
from liwan.ledger.chart import initialize_ledger
from liwan.ledger.entries import create_entry, reverse_entry
from liwan.ledger.models import Account
from liwan.ledger.schemas import JournalEntryInput, JournalLineInput
from liwan.properties.models import Building

# Day of the month, memo, expense account, amount in dinars, and whether it names a building.
MONTHLY_EXPENSES = [
    (2, "Water and electricity", "5200", "186.450", True),
    (4, "صيانة المصاعد والتكييف", "5100", "240.500", True),
    (6, "Bank charges", "5400", "7.250", False),
    (27, "Salaries", "5300", "1850", False),
]
UNITS_PER_DINAR = {"KW": 1, "AE": 10}


async def add_demo_data(context: CompanyContext) -> None:
    today = context.today
    start_date = date(today.year - 1, 1, 1)
    await initialize_ledger(context, start_date)
    account_ids = {a.code: a.id for a in await context.session.scalars(select(Account))}
    building_ids = list(await context.session.scalars(select(Building.id).order_by(Building.name)))

    async def add_entry(
        day: date,
        memo: str,
        debit_code: str,
        credit_code: str,
        amount: str,
        building_id: uuid.UUID | None = None,
        *,
        posted: bool = True,
    ) -> uuid.UUID:
        value = Decimal(amount) * UNITS_PER_DINAR[context.company.country]
        lines = [
            JournalLineInput(
                account_id=account_ids[debit_code], debit=value, building_id=building_id
            ),
            JournalLineInput(account_id=account_ids[credit_code], credit=value),
        ]
        body = JournalEntryInput(date=day, memo=memo, lines=lines, posted=posted)
        return await create_entry(context, body)

    await add_entry(start_date, "Buildings at cost", "1500", "3100", "850000")
    await add_entry(start_date, "Opening bank balance", "1120", "3100", "40000")
    for index, month in enumerate(rrule(MONTHLY, start_date, until=today)):
        for day_number, memo, code, amount, has_building in MONTHLY_EXPENSES:
            day = month.date().replace(day=day_number)
            building_id = building_ids[index % len(building_ids)] if has_building else None
            if day <= today:
                await add_entry(day, memo, code, "1120", amount, building_id)

    yesterday = today - timedelta(days=1)
    duplicate_id = await add_entry(yesterday, "Pest control invoice", "5100", "2100", "65")
    await reverse_entry(context, duplicate_id, today)
    await add_entry(today, "Lawyer's retainer", "5500", "2100", "350", posted=False)
