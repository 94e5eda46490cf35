import asyncio
import contextlib

from tests.support.network import find_free_port

STARTUP_TIMEOUT_S = 10


class RedisServer:
    """A Redis process of the test's own, which it may kill. It keeps no data across restarts."""

    def __init__(self, data_directory):
        self._port = find_free_port()
        self._data_directory = data_directory
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""),
            cwd=self._data_directory,
            stdout=asyncio.subprocess.PIPE,
        )
        async with asyncio.timeout(STARTUP_TIMEOUT_S):
            await self._process.stdout.readuntil(b"Ready to accept connections")

    async def stop(self):
        with contextlib.suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()
