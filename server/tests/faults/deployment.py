import asyncio
from contextlib import suppress
from http import HTTPStatus

import httpx

from tests.support.network import find_free_port
from tests.support.redis_server import RedisServer
from tests.support.server_process import ServerProcess

RECOVERY_TIMEOUT_S = 120
RETRY_DELAY_S = 0.1


async def send_until_acknowledged(client, method, path, body=None):
    """Repeat a request after a lost connection or a 503, as the app's outbox does."""
    async with asyncio.timeout(RECOVERY_TIMEOUT_S):
        while True:
            with suppress(httpx.TransportError):
                response = await client.request(method, path, json=body)
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    return response.raise_for_status().json()
            await asyncio.sleep(RETRY_DELAY_S)


class Deployment:
    """One of each production process, and a Redis server of their own."""

    def __init__(self, settings):
        self.api_port = find_free_port()
        redis_server = RedisServer(settings.data_directory)
        settings = settings.model_copy(update={"redis_url": redis_server.url})
        self.process_by_name = {
            "redis": redis_server,
            "api": ServerProcess(settings, "api", "--port", str(self.api_port)),
            "voice": ServerProcess(settings, "voice"),
            "worker": ServerProcess(settings, "worker"),
        }

    def create_client(self, headers=None):
        return httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{self.api_port}",
            headers=headers,
            timeout=RECOVERY_TIMEOUT_S,
            trust_env=False,
        )

    async def start_processes(self, *names):
        """Return once the API is healthy. The SFU and the worker may still be starting."""
        for name in names:
            await self.process_by_name[name].start_process()
        async with self.create_client() as client:
            await send_until_acknowledged(client, "GET", "/health")

    async def kill_processes(self, *names):
        for name in names:
            await self.process_by_name[name].kill_process()
