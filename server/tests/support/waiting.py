import asyncio

POLL_INTERVAL_S = 0.01


async def wait_until(condition, *, timeout_s=10):
    """Poll `condition` until it is true, or raise TimeoutError."""
    async with asyncio.timeout(timeout_s):
        while not condition():  # noqa: ASYNC110 (the polled state has no event to wait for)
            await asyncio.sleep(POLL_INTERVAL_S)
