import asyncio
import gc
import signal
from collections.abc import Awaitable

import uvloop


def freeze_imported_objects() -> None:
    """Exempt all current objects from garbage collection. Scanning them takes about 250 ms."""
    gc.freeze()


def run_process[ResultT](operation: Awaitable[ResultT]) -> ResultT:
    """Run `operation` on a new event loop. SIGTERM cancels it, so that its cleanup runs."""

    async def run_until_terminated() -> ResultT:
        if main_task := asyncio.current_task():
            asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, main_task.cancel)
        return await operation

    try:
        return uvloop.run(run_until_terminated())
    except asyncio.CancelledError:
        raise SystemExit(128 + signal.SIGTERM) from None
