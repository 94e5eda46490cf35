import asyncio
import contextlib
import os
import sys
from pathlib import Path

BYWAY_EXECUTABLE = Path(sys.executable).with_name("byway")


def build_environment(settings):
    return os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_NAMESPACE": settings.redis_namespace,
        "DATA_DIRECTORY": str(settings.data_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "LOG_LEVEL": settings.log_level,
        "SMTP_HOST": settings.smtp_host,
        "EMAIL_FROM": settings.email_from,
    }


class ServerProcess:
    """A production `byway` command, such as `api`, in a process that the test may kill."""

    def __init__(self, settings, *arguments):
        self._command = (BYWAY_EXECUTABLE, *arguments)
        self._environment = build_environment(settings)

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(*self._command, env=self._environment)

    async def stop(self):
        with contextlib.suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()
