import pytest

from tests.support.server_process import ServerProcess


@pytest.fixture
async def app(redis_server, start_app):
    return await start_app(redis_url=redis_server.url)


@pytest.fixture
async def running_sfu(resources):
    process = ServerProcess(resources.settings, "voice")
    await process.start_process()
    yield process
    await process.kill_process()


async def test_audio_continues_while_redis_is_down(host, member, redis_server):
    await redis_server.kill_process()
    await member.socket.receive_close_code()

    assert await member.speak_to(host) == [b"speech"]
