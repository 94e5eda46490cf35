from sqlalchemy import select

from byway.auth.jobs import delete_expired_credentials
from byway.auth.models import AuthSession, SignInCode
from byway.push.models import PushToken


async def list_stored_values(resources, column):
    async with resources.database.open_transaction() as session:
        return list(await session.scalars(select(column)))


async def test_sweep_deletes_only_idle_sessions(create_rider, clock, resources):
    await create_rider("Idle")
    clock.advance_time(days=90)
    active_rider = await create_rider("Active")

    await delete_expired_credentials(resources)

    assert await list_stored_values(resources, AuthSession.user_id) == [active_rider.user.id]


async def test_sweep_deletes_push_token_of_idle_session(rider, clock, resources):
    body = {"token": "device-token", "platform": "ios"}
    (await rider.put("/auth/sessions/current/push-token", json=body)).raise_for_status()
    clock.advance_time(days=90)

    await delete_expired_credentials(resources)

    assert await list_stored_values(resources, PushToken.token) == []


async def test_sweep_deletes_only_expired_codes(guest, clock, resources):
    await guest.post("/auth/codes", json={"email": "expired@example.com"})
    clock.advance_time(minutes=10)
    await guest.post("/auth/codes", json={"email": "current@example.com"})

    await delete_expired_credentials(resources)

    assert await list_stored_values(resources, SignInCode.email) == ["current@example.com"]
