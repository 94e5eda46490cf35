import jwt
import pytest
from sqlalchemy import select

from byway.auth.jobs import delete_expired_credentials
from byway.auth.models import AuthSession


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


async def test_session_ends_after_ninety_idle_days(rider, clock):
    clock.advance_time(days=90)

    assert (await rider.get("/users/me")).status_code == 401


async def test_request_extends_session(rider, clock):
    clock.advance_time(days=89)
    await rider.get("/users/me")
    clock.advance_time(days=89)

    assert (await rider.get("/users/me")).status_code == 200


async def test_sweep_deletes_only_idle_sessions(create_rider, clock, resources):
    await create_rider("Idle")
    clock.advance_time(days=90)
    active_rider = await create_rider("Active")

    await delete_expired_credentials(resources)

    async with resources.database.open_transaction() as session:
        assert list(await session.scalars(select(AuthSession.user_id))) == [active_rider.user.id]
