import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from app.database import DATABASE_TIMEOUT_SECONDS
from app.events.notifications import ALL_USERS_PAYLOAD, CHANNEL

RECONNECT_DELAY_SECONDS = 1.0
KEEPALIVE_INTERVAL_SECONDS = 30.0
MAX_CONCURRENT_REFRESH_COUNT = 2

CONNECTION_ERRORS = (
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    OSError,
)

logger = logging.getLogger(__name__)


class ChangeListener:
    """Holds the LISTEN connection of one worker and signals that worker's subscribers."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._signals_by_user_id: dict[str, set[asyncio.Event]] = {}
        # Subscribers hold this while they query, so that a broadcast cannot exhaust the pool.
        self.refresh_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REFRESH_COUNT)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield a signal that is set whenever the state of `user_id` may have changed."""
        change_signal = asyncio.Event()
        user_signals = self._signals_by_user_id.setdefault(str(user_id), set())
        user_signals.add(change_signal)
        try:
            yield change_signal
        finally:
            user_signals.remove(change_signal)
            if not user_signals:
                del self._signals_by_user_id[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("the LISTEN connection failed and will be reopened: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=DATABASE_TIMEOUT_SECONDS,
            command_timeout=DATABASE_TIMEOUT_SECONDS,
        )
        try:
            disconnect_signal = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnect_signal.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            # PostgreSQL does not replay notifications sent while nobody was listening.
            self._signal_all_users()

            while not disconnect_signal.is_set():
                try:
                    async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                        await disconnect_signal.wait()
                except TimeoutError:
                    # Only a query detects a connection that the network has dropped silently.
                    await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: object
    ) -> None:
        if payload == ALL_USERS_PAYLOAD:
            self._signal_all_users()
        else:
            self._signal_user(str(payload))

    def _signal_all_users(self) -> None:
        for user_id in self._signals_by_user_id:
            self._signal_user(user_id)

    def _signal_user(self, user_id: str) -> None:
        for change_signal in self._signals_by_user_id.get(user_id, ()):
            change_signal.set()
