"""The production `byway voice` command and a Redis server, each killed during a call."""

import asyncio
import contextlib
import os
import sys
from pathlib import Path

import pytest

from tests.support.redis_server import RedisServer


class SfuProcess:
    def __init__(self, settings):
        self._environment = os.environ | {
            "DATABASE_URL": str(settings.database_url),
            "REDIS_URL": str(settings.redis_url),
            "REDIS_NAMESPACE": settings.redis_namespace,
            "DATA_DIRECTORY": str(settings.data_directory),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "SMTP_HOST": settings.smtp_host,
            "EMAIL_FROM": settings.email_from,
        }

    async def start(self):
        command_path = Path(sys.executable).with_name("byway")
        self._process = await asyncio.create_subprocess_exec(
            command_path, "voice", env=self._environment
        )

    async def kill(self):
        with contextlib.suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
async def app(redis_server, start_app):
    return await start_app(redis_url=redis_server.url)


@pytest.fixture
async def running_sfu(resources):
    process = SfuProcess(resources.settings)
    await process.start()
    yield process
    await process.kill()


async def test_audio_continues_while_redis_is_down(host, member, redis_server):
    await redis_server.stop()
    await member.socket.receive_close_code()

    assert await member.speak_to(host) == [b"speech"]


@pytest.mark.usefixtures("host")
async def test_riders_rejoin_after_a_redis_restart(redis_server, join_voice, rider, other_rider):
    await redis_server.stop()
    await redis_server.start()

    host, member = await join_voice(rider), await join_voice(other_rider)

    assert await member.speak_to(host) == [b"speech"]


@pytest.mark.usefixtures("host")
async def test_riders_rejoin_after_the_sfu_is_killed(running_sfu, join_voice, rider, other_rider):
    await running_sfu.kill()
    await running_sfu.start()

    host, member = await join_voice(rider), await join_voice(other_rider)

    assert await member.speak_to(host) == [b"speech"]
