import asyncio

import jwt
import pytest
from sqlalchemy import delete

from byway.auth.models import AuthSession
from dev.server.riders import create_signed_in_rider
from tests.support.waiting import wait_for_blocked_statements


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
async def test_request_without_valid_token_is_401(guest, headers):
    response = await guest.get("/users/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_401(guest, rider):
    claims = jwt.decode(rider.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-key-with-32-characters", "HS256"))

    response = await guest.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_token(rider):
    await rider.delete("/auth/sessions/current")

    assert (await rider.get("/users/me")).status_code == 401


async def test_sign_out_keeps_session_of_other_device(app, rider):
    second_device = await create_signed_in_rider(app, None, rider.user.email)

    await rider.delete("/auth/sessions/current")

    assert (await second_device.get("/users/me")).status_code == 200


async def test_session_ends_after_ninety_idle_days(rider, clock):
    clock.advance_time(days=90)

    assert (await rider.get("/users/me")).status_code == 401


async def test_request_extends_session(rider, clock):
    clock.advance_time(days=89)
    await rider.get("/users/me")
    clock.advance_time(days=89)

    assert (await rider.get("/users/me")).status_code == 200


async def test_request_that_extends_session_survives_concurrent_sign_out(rider, clock, database):
    clock.advance_time(hours=1)

    async with database.open_transaction() as session:
        await session.execute(delete(AuthSession))
        request = asyncio.create_task(rider.get("/users/me"))
        await wait_for_blocked_statements(database, 1)

    assert (await request).status_code == 200
