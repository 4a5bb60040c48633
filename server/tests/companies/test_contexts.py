import uuid
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import text

from liwan.companies.contexts import load_token_context
from tests.support.factories import create_party


@pytest.mark.parametrize("idle_time", [timedelta(), timedelta(days=1)], ids=["recent", "extended"])
def test_token_context_sees_only_its_company(server, owner, other_owner, idle_time):
    create_party(owner, name="Own")
    create_party(other_owner, name="Foreign")
    company_id = uuid.UUID(owner.company_id)

    async def list_all_names():
        async with server.runtime.begin_transaction() as session:
            await load_token_context(
                server.runtime, session, token=owner.token, company_id=company_id, source="web"
            )
            return list(await session.scalars(text("SELECT name FROM parties")))

    with time_machine.travel(datetime.now(UTC) + idle_time):
        assert server.call(list_all_names) == ["Own"]
