import pytest

from dev.server.databases import check_redis, prepare_database
from tests.support.network import find_free_port


async def test_unreachable_postgresql_exits_with_variable_and_address():
    url = f"postgresql://127.0.0.1:{find_free_port()}/byway_dev"

    with pytest.raises(SystemExit, match=f"^Cannot use PostgreSQL at DATABASE_URL={url}: .+$"):
        await prepare_database(url)


async def test_unreachable_redis_exits_with_variable_and_address():
    url = f"redis://127.0.0.1:{find_free_port()}"

    with pytest.raises(SystemExit, match=f"^Cannot use Redis at REDIS_URL={url}: .+$"):
        await check_redis(url)
