import asyncio

from sqlalchemy import text

POLL_INTERVAL_S = 0.01
COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(condition, *, timeout_s=10):
    """Poll `condition` until it is true, or raise TimeoutError."""
    async with asyncio.timeout(timeout_s):
        while not condition():  # noqa: ASYNC110 (the polled state has no event to wait for)
            await asyncio.sleep(POLL_INTERVAL_S)


async def wait_for_blocked_statements(database, expected_count, *, timeout_s=10):
    async with asyncio.timeout(timeout_s):
        while True:
            # PostgreSQL reads pg_stat_activity only once per transaction.
            async with database.open_transaction() as session:
                if await session.scalar(COUNT_BLOCKED_STATEMENTS) == expected_count:
                    return
            await asyncio.sleep(POLL_INTERVAL_S)
