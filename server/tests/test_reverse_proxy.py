"""The API behind a proxy on its own machine, which names each client in X-Forwarded-For."""

import httpx
import pytest

from tests.realtime.fixtures import serve_app


@pytest.fixture
async def request_code_from(start_app):
    app = await start_app(rate_limit_codes_per_ip="1 per hour")
    async with serve_app(app) as port, httpx.AsyncClient(trust_env=False) as proxy:

        async def forward_request(client_address):
            return await proxy.post(
                f"http://127.0.0.1:{port}/auth/codes",
                json={"email": "marta@example.com"},
                headers={"X-Forwarded-For": client_address},
            )

        yield forward_request


@pytest.mark.parametrize(("address", "expected_status"), [("127.0.0.2", 429), ("127.0.0.3", 204)])
async def test_codes_are_limited_per_forwarded_address(request_code_from, address, expected_status):
    await request_code_from("127.0.0.2")

    assert (await request_code_from(address)).status_code == expected_status
