import asyncio

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol
from websockets.extensions.permessage_deflate import ServerPerMessageDeflateFactory

# uvicorn's parameters, plus the level, for which it has no setting.
DEFLATE_FACTORY = ServerPerMessageDeflateFactory(
    server_max_window_bits=12,
    client_max_window_bits=12,
    compress_settings={"memLevel": 5, "level": 1},
)


class FastDeflateProtocol(WebSocketsSansIOProtocol):
    """Uses zlib's fastest level, since compressing per socket is most of a large ride's CPU."""

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self.conn.available_extensions = [DEFLATE_FACTORY]
        super().connection_made(transport)
