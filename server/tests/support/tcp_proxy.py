import asyncio
import contextlib

from tests.support.network import find_free_port

CHUNK_BYTES = 65_536


class TcpProxy:
    """Forwards a loopback port, so that a test can cut off a server without stopping it."""

    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self._target_address = (target_host, target_port)
        self._is_forwarding = asyncio.Event()
        self._writers = []

    async def start_forwarding(self):
        self._is_forwarding.set()
        self._server = await asyncio.start_server(self._serve_client, "127.0.0.1", self.port)

    async def stop_forwarding(self):
        """Drop every connection, and refuse new ones."""
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()
        self._is_forwarding.set()
        await self._server.wait_closed()

    def pause_forwarding(self):
        """Keep connections open and accept new ones, but deliver nothing."""
        self._is_forwarding.clear()

    async def _serve_client(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target_address)
        await asyncio.gather(
            self._forward_bytes(client_reader, target_writer),
            self._forward_bytes(target_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with contextlib.closing(writer), contextlib.suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self._is_forwarding.wait()
                writer.write(chunk)
                await writer.drain()
