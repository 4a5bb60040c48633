"""Listens to PostgreSQL once per process, and hands each change to the sockets it may concern."""

import asyncio
import uuid
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

import psycopg
import structlog

from liwan.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from liwan.core.settings import Settings
from liwan.live.changes import ACCESS_ENTITIES, CHANNEL_NAME, Change

logger = structlog.get_logger()

MAX_PENDING_CHANGE_COUNT = 500
# Collects the notifications of one transaction into one delivery.
COALESCING_DELAY_SECONDS = 0.05
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 15
# Deliveries use at most this many pooled connections, so that requests keep the rest.
MAX_CONCURRENT_DELIVERY_COUNT = 2


@dataclass(eq=False)
class Subscription:
    """The changes that one socket has not sent yet. Its size is bounded for a slow client."""

    user_id: uuid.UUID
    company_id: uuid.UUID | None
    changes: dict[Change, None] = field(default_factory=dict)
    has_lost_changes: bool = False
    has_pending: asyncio.Event = field(default_factory=asyncio.Event)

    def add_change(self, change: Change) -> None:
        if len(self.changes) >= MAX_PENDING_CHANGE_COUNT:
            self.report_lost_changes()
        elif not self.has_lost_changes:
            self.changes[change] = None
            self.has_pending.set()

    def report_lost_changes(self) -> None:
        self.changes.clear()
        self.has_lost_changes = True
        self.has_pending.set()

    async def wait_for_changes(self) -> list[Change] | None:
        """Return the pending changes, or None if some were lost."""
        await self.has_pending.wait()
        await asyncio.sleep(COALESCING_DELAY_SECONDS)
        changes = None if self.has_lost_changes else list(self.changes)
        self.changes.clear()
        self.has_lost_changes = False
        self.has_pending.clear()
        return changes


class ChangeHub:
    def __init__(self, settings: Settings) -> None:
        url = parse_database_url(settings.database_url).set(drivername="postgresql")
        self.database_url = url.render_as_string(hide_password=False)
        self.subscriptions: defaultdict[uuid.UUID, set[Subscription]] = defaultdict(set)
        self.delivery_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DELIVERY_COUNT)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, user_id: uuid.UUID, company_id: uuid.UUID | None) -> Iterator[Subscription]:
        subscription = Subscription(user_id, company_id)
        keys = [user_id, company_id] if company_id else [user_id]
        for key in keys:
            self.subscriptions[key].add(subscription)
        try:
            yield subscription
        finally:
            for key in keys:
                self.subscriptions[key].discard(subscription)
                if not self.subscriptions[key]:
                    del self.subscriptions[key]

    def dispatch_change(self, change: Change) -> None:
        keys = [change.company_id]
        if change.affected_user_id and change.entity in ACCESS_ENTITIES:
            keys.append(change.affected_user_id)
        for key in keys:
            for subscription in self.subscriptions.get(key, ()):
                subscription.add_change(change)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("change_listener_disconnected", error=type(error).__name__)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            application_name=CHANNEL_NAME,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL_NAME}")
            self.is_listening.set()
            # PostgreSQL keeps no notifications for a disconnected listener.
            for subscriptions in self.subscriptions.values():
                for subscription in subscriptions:
                    subscription.report_lost_changes()
            async for notification in connection.notifies():
                self.dispatch_change(Change.model_validate_json(notification.payload))
