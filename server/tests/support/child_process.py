import asyncio
import contextlib


class ChildProcess:
    """A process that a test may kill and start again."""

    def __init__(self, *command, **options):
        self._command = command
        self._options = options

    async def start_process(self):
        self._process = await asyncio.create_subprocess_exec(*self._command, **self._options)

    async def kill_process(self):
        with contextlib.suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()
