"""Transactions: one commit per unit of work, and side effects only after it."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

# A request can wait for both, and their sum stays below the app's 10 s request timeout.
CONNECT_TIMEOUT_S = 3
POOL_TIMEOUT_S = 4
AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


def build_asyncpg_url(database_url: str) -> URL:
    """Convert a libpq address, whose `sslmode` parameter asyncpg calls `ssl`."""
    url = make_url(database_url)
    query = {("ssl" if name == "sslmode" else name): value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Schedule a side effect. A rollback discards it, and its failure is only logged."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


class Database:
    def __init__(self, database_url: str, *, query_timeout_s: float | None = None) -> None:
        self.engine = create_async_engine(
            build_asyncpg_url(database_url),
            pool_size=10,
            max_overflow=10,
            pool_timeout=POOL_TIMEOUT_S,
            pool_pre_ping=True,
            # Keeps riders' text and coordinates out of logged exceptions.
            hide_parameters=True,
            connect_args={
                "timeout": CONNECT_TIMEOUT_S,
                # Unlike statement_timeout, this also ends the wait for a server that hangs.
                "command_timeout": query_timeout_s,
                # JIT compilation takes longer than any of this server's queries.
                "server_settings": {"jit": "off"},
            },
        )
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back if it raises."""
        async with self._session_factory.begin() as session:
            yield session
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            try:
                await callback()
            except Exception:
                logger.exception("after_commit_callback_failed")

    async def close(self) -> None:
        await self.engine.dispose()
