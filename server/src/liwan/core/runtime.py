"""The resources that one API or worker process shares."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from email.message import EmailMessage

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from liwan.core.database import create_database_engine
from liwan.core.settings import Settings

# Asks a worker to run the named periodic task now. It neither blocks nor raises.
TaskNotifier = Callable[[str], None]
# Delivers one message, or raises. Only a worker has one.
Mailer = Callable[[EmailMessage], Awaitable[None]]

PENDING_TASKS_KEY = "pending_task_names"


class Runtime:
    def __init__(
        self, settings: Settings, notify_worker: TaskNotifier, mailer: Mailer | None = None
    ) -> None:
        self.settings = settings
        self.notify_worker = notify_worker
        self.mailer = mailer
        self.engine = create_database_engine(settings)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on success. It takes a connection at its first query."""
        async with self.create_session() as session:
            yield session
            await session.commit()
        for task_name in session.info.get(PENDING_TASKS_KEY, ()):
            self.notify_worker(task_name)


def notify_worker_after_commit(session: AsyncSession, task_name: str) -> None:
    """Run a periodic task early. If the notification is lost, its next interval does the work."""
    session.info.setdefault(PENDING_TASKS_KEY, set()).add(task_name)
