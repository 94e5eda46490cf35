import asyncio
import contextlib
import os
import sys
from pathlib import Path


class ServerProcess:
    """A production `byway` command, such as `api`, in a process that the test may kill."""

    def __init__(self, settings, *arguments):
        self._command = (Path(sys.executable).with_name("byway"), *arguments)
        self._environment = os.environ | {
            "DATABASE_URL": str(settings.database_url),
            "API_QUERY_TIMEOUT_S": str(settings.api_query_timeout_s),
            "REDIS_URL": str(settings.redis_url),
            "REDIS_NAMESPACE": settings.redis_namespace,
            "DATA_DIRECTORY": str(settings.data_directory),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "LOG_LEVEL": settings.log_level,
            "SMTP_HOST": settings.smtp_host,
            "EMAIL_FROM": settings.email_from,
        }

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(*self._command, env=self._environment)

    async def stop(self):
        with contextlib.suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()
