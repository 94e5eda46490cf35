from uuid import uuid4


async def test_socket_negotiates_compression(connect_socket):
    socket = await connect_socket(uuid4())

    assert "permessage-deflate" in socket.websocket.response.headers["Sec-WebSocket-Extensions"]
