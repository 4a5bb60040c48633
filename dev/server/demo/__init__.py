"""Demo data: a Kuwaiti and an Emirati company, dated relative to today.

Each module of `steps` has `add_demo_data(context)`. They run in the order of their file names,
for each company, as its owner and through the product's own services.
"""

import importlib
import pkgutil

from sqlalchemy import select

from dev.server.demo import steps
from dev.server.demo.accounts import DEMO_EMAILS, create_demo_companies
from liwan.auth.models import User
from liwan.companies.contexts import open_user_context
from liwan.core.domains import import_all_models
from liwan.core.runtime import Runtime
from liwan.core.settings import Settings


async def load_demo_data(settings: Settings) -> None:
    """Load the demo data, unless the demo owner exists."""
    import_all_models()
    runtime = Runtime(settings, notify_worker=lambda task_name: None)
    try:
        async with runtime.begin_transaction() as session:
            if await session.scalar(select(User.id).filter_by(email=DEMO_EMAILS["owner"])):
                return
            companies = await create_demo_companies(runtime, session)
        for module in pkgutil.iter_modules(steps.__path__):
            step = importlib.import_module(f"{steps.__name__}.{module.name}")
            for company in companies:
                async with open_user_context(
                    runtime, company.id, company.created_by, "mobile"
                ) as context:
                    await step.add_demo_data(context)
    finally:
        await runtime.engine.dispose()
