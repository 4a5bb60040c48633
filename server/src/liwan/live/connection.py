"""One client's socket. Each delivery checks the session and the membership again."""

import asyncio
import uuid
from dataclasses import dataclass

import anyio
from fastapi import WebSocket

from liwan.auth.sessions import authenticate_token
from liwan.companies.contexts import load_token_context
from liwan.core.context import CompanyContext
from liwan.core.runtime import Runtime
from liwan.core.schemas import Input, Schema
from liwan.live.changes import Change
from liwan.live.hub import ChangeHub
from liwan.live.visibility import classify_change, filter_visible_changes

SEND_TIMEOUT_SECONDS = 10


class Credentials(Input):
    """The client's first message. Without a company, it gets only its own membership events."""

    token: str
    company_id: uuid.UUID | None = None


class Event(Schema):
    """A null `entity_id` stands for many records, and a null `entity` for any record."""

    entity: str | None
    entity_id: uuid.UUID | None


REFETCH_EVENT = Event(entity=None, entity_id=None)


@dataclass
class Connection:
    websocket: WebSocket
    runtime: Runtime
    hub: ChangeHub
    credentials: Credentials
    # The permissions at the last delivery. Its transaction has ended.
    last_context: CompanyContext | None = None

    async def stream_events(self) -> None:
        """Send events until the session or the membership ends, which raises `ApiError`."""
        async with self.runtime.begin_transaction() as session:
            row = await authenticate_token(session, self.runtime.settings, self.credentials.token)
        await self.hub.is_listening.wait()
        with self.hub.subscribe(row.user_id, self.credentials.company_id) as subscription:
            # The first event tells the client that no later change can be missed.
            await self.deliver_changes(None)
            while True:
                changes = await subscription.wait_for_changes()
                if changes is None or self.may_see_any(changes):
                    await self.deliver_changes(changes)

    def may_see_any(self, changes: list[Change]) -> bool:
        """Avoid the queries of a delivery. A change to the member's own access always passes."""
        context = self.last_context
        return context is None or any(classify_change(context, change) for change in changes)

    async def deliver_changes(self, changes: list[Change] | None) -> None:
        # A disconnect must not cancel a query, which would discard its pooled connection.
        with anyio.CancelScope(shield=True):
            visible_changes = await self.authorize_changes(changes or [])
        events = [Event(entity=c.entity, entity_id=c.entity_id) for c in visible_changes]
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for event in [REFETCH_EVENT] if changes is None else events:
                await self.websocket.send_text(event.model_dump_json(by_alias=True))

    async def authorize_changes(self, changes: list[Change]) -> list[Change]:
        token, company_id = self.credentials.token, self.credentials.company_id
        async with self.hub.delivery_semaphore, self.runtime.begin_transaction() as session:
            if company_id is None:
                await authenticate_token(session, self.runtime.settings, token)
                return changes
            self.last_context = await load_token_context(
                self.runtime, session, token=token, company_id=company_id, source="system"
            )
            return await filter_visible_changes(self.last_context, changes)
