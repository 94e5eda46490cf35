import os
import sys
from pathlib import Path

from tests.support.child_process import ChildProcess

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


class ServerProcess(ChildProcess):
    """A production `byway` command, such as `api`."""

    def __init__(self, settings, *arguments):
        super().__init__(BYWAY_EXECUTABLE, *arguments, env=build_environment(settings))
