"""The demo users and their two companies."""

import json
import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.settings import REPOSITORY_ROOT
from liwan.auth.access import UserContext
from liwan.auth.models import User
from liwan.auth.passwords import hash_password
from liwan.companies.models import Company
from liwan.companies.schemas import CompanyInput
from liwan.companies.service import register_company
from liwan.core.database import configure_transaction
from liwan.core.models import get_current_time
from liwan.core.runtime import Runtime

DEMO_ACCOUNTS = json.loads((REPOSITORY_ROOT / "dev" / "demo-accounts.json").read_text())
DEMO_PASSWORD: str = DEMO_ACCOUNTS["password"]
DEMO_EMAILS: dict[str, str] = {
    role: account["email"] for role, account in DEMO_ACCOUNTS["accounts"].items()
}

DISPLAY_NAMES = {
    "owner": "Fahad Al Mutairi",
    "admin": "نورة الكندري",
    "accountant": "Mariam Haddad",
    "leasing": "Yousef Al Harbi",
    "legal": "سارة العتيبي",
    "supervisor": "خالد العنزي",
    "technician": "Rajesh Kumar",
    "customer": "Dana Trading",
}

COMPANIES = [
    CompanyInput(
        name_ar="مرسى العقارية",
        name_en="Marsa Real Estate",
        country="KW",
        currency="KWD",
        weekend_days=[5, 6],
    ),
    CompanyInput(
        name_ar="خور للعقارات",
        name_en="Khor Properties",
        country="AE",
        currency="AED",
        weekend_days=[6, 7],
    ),
]


async def create_demo_companies(runtime: Runtime, session: AsyncSession) -> list[Company]:
    password_hash = await hash_password(DEMO_PASSWORD)
    users = {
        role: User(
            email=email,
            password_hash=password_hash,
            display_name=DISPLAY_NAMES[role],
            locale="en",
            email_verified_at=get_current_time(),
        )
        for role, email in DEMO_EMAILS.items()
    }
    session.add_all(users.values())
    await session.flush()

    owner = users["owner"]
    await configure_transaction(session, company_id=None, user_id=owner.id, source="mobile")
    context = UserContext(
        runtime=runtime,
        session=session,
        session_id=uuid.uuid4(),
        user_id=owner.id,
        email=DEMO_EMAILS["owner"],
        display_name=owner.display_name,
        locale=owner.locale,
        is_email_verified=True,
        source="mobile",
    )
    return [await register_company(context, body) for body in COMPANIES]
