import asyncio
from uuid import uuid4

import pytest
from pydantic import PostgresDsn, RedisDsn
from structlog.testing import capture_logs

from byway.auth.models import AuthSession
from byway.common.dependencies import SessionDependency
from byway.common.errors import ApiError
from dev.server.riders import ApiClient
from tests.realtime.fixtures import serve_app
from tests.support.network import find_free_port
from tests.support.waiting import wait_until


def test_error_codes_are_unique():
    codes = [error_class.code for error_class in ApiError.__subclasses__()]

    assert sorted(codes) == sorted(set(codes))


async def test_unknown_path_has_error_body(guest):
    response = await guest.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_field(guest):
    response = await guest.post("/auth/codes", json={})

    assert response.json() == {
        "code": "invalid_input",
        "message": "email: Field required",
        "field": "email",
    }


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfd", b"[" * 60_000], ids=["cut", "bytes", "deep"]
)
async def test_unreadable_json_is_invalid_input(guest, body):
    headers = {"Content-Type": "application/json"}

    response = await guest.post("/auth/codes", content=body, headers=headers)

    assert response.json()["code"] == "invalid_input"


async def test_interrupted_upload_is_not_logged_as_server_error(app, rider):
    request_head = (
        "POST /courses HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 100\r\n"
        f"Authorization: Bearer {rider.token}\r\n\r\n"
    )

    async with serve_app(app) as port:
        with capture_logs() as logs:
            _, writer = await asyncio.open_connection("127.0.0.1", port)
            writer.write(request_head.encode())
            writer.close()
            await wait_until(lambda: logs)

    assert [log["status"] for log in logs] == [422]


async def test_reference_to_deleted_row_is_404(app, guest, clock):
    @app.post("/orphans")
    async def insert_orphan(session: SessionDependency):
        session.add(AuthSession(user_id=uuid4(), last_used_at=clock.now))

    response = await guest.post("/orphans")

    assert response.json() == {
        "code": "not_found",
        "message": "a concurrent request deleted a referenced row",
    }


async def test_health_is_ok(guest):
    assert (await guest.get("/health")).json() == {"status": "ok"}


async def test_unreachable_postgresql_is_503(start_app):
    app = await start_app(database_url=PostgresDsn(f"postgresql://localhost:{find_free_port()}/x"))

    response = await ApiClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unreachable_redis_is_503(start_app):
    app = await start_app(redis_url=RedisDsn(f"redis://127.0.0.1:{find_free_port()}"))

    response = await ApiClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
