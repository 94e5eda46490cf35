import asyncio

from tests.support.child_process import ChildProcess
from tests.support.network import find_free_port

STARTUP_TIMEOUT_S = 10


class RedisServer(ChildProcess):
    """A Redis server of the test's own, which keeps no data across restarts."""

    def __init__(self, data_directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        super().__init__(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""),
            cwd=data_directory,
            stdout=asyncio.subprocess.PIPE,
        )

    async def start_process(self):
        await super().start_process()
        async with asyncio.timeout(STARTUP_TIMEOUT_S):
            await self._process.stdout.readuntil(b"Ready to accept connections")
