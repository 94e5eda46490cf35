import asyncio
import re

import pytest
from sqlalchemy import select

from byway.auth.models import SignInCode

EMAIL = "marta@example.com"


@pytest.fixture
def request_code(guest, email_sender):
    async def request_and_read_code(email=EMAIL):
        response = await guest.post("/auth/codes", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", email_sender.emails[-1].body).group()

    return request_and_read_code


def sign_in(guest, code, email=EMAIL):
    return guest.post("/auth/sessions", json={"email": email, "code": code})


def build_incorrect_code(code):
    return "000000" if code != "000000" else "111111"


async def test_first_sign_in_creates_user_without_nickname(guest, request_code):
    response = await sign_in(guest, await request_code())

    assert response.status_code == 200
    assert response.json()["user"]["nickname"] is None


async def test_returning_rider_gets_existing_account(guest, request_code, rider):
    response = await sign_in(guest, await request_code(rider.user.email), rider.user.email)

    assert response.json()["user"]["id"] == rider.id


async def test_token_authenticates_requests(guest, request_code):
    token = (await sign_in(guest, await request_code())).json()["token"]

    response = await guest.get("/users/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


@pytest.mark.parametrize(
    "typed_email",
    [
        " Marta@Example.COM\n",
        "mailto:marta@example.com",
        "Marta Vidal <marta@example.com>",
        "\u200bmarta@example.com\u00a0",
        "ｍａｒｔａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
    ],
)
async def test_email_is_normalized(request_code, email_sender, typed_email):
    await request_code(typed_email)

    assert email_sender.emails[0].to == EMAIL


@pytest.mark.parametrize("email", ["", "marta", "a@example.com\r\nBcc: b@example.com", "a\0@b.com"])
async def test_invalid_email_is_rejected(guest, email):
    response = await guest.post("/auth/codes", json={"email": email})

    assert (response.status_code, response.json()["field"]) == (422, "email")


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
async def test_code_may_contain_separator(guest, request_code, separator):
    code = await request_code()

    response = await sign_in(guest, f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


async def test_incorrect_code_is_400(guest, request_code):
    response = await sign_in(guest, build_incorrect_code(await request_code()))

    assert (response.status_code, response.json()["code"]) == (400, "code_incorrect")


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_is_invalid_after_five_failed_attempts(
    guest, request_code, failed_attempt_count, expected_status
):
    code = await request_code()
    incorrect_code = build_incorrect_code(code)
    await asyncio.gather(*(sign_in(guest, incorrect_code) for _ in range(failed_attempt_count)))

    response = await sign_in(guest, code)

    assert response.status_code == expected_status


async def test_each_code_is_random(request_code):
    codes = {await request_code() for _ in range(3)}

    assert len(codes) > 1


async def test_code_does_not_sign_in_another_address(guest, request_code):
    response = await sign_in(guest, await request_code("jordi@example.com"))

    assert response.status_code == 400


async def test_new_code_resets_failed_attempts(guest, request_code):
    incorrect_code = build_incorrect_code(await request_code())
    await asyncio.gather(*(sign_in(guest, incorrect_code) for _ in range(5)))

    response = await sign_in(guest, await request_code())

    assert response.status_code == 200


async def test_code_is_valid_until_ten_minutes(guest, request_code, clock):
    code = await request_code()
    clock.advance_time(minutes=9, seconds=59)

    assert (await sign_in(guest, code)).status_code == 200


async def test_code_expires_after_ten_minutes(guest, request_code, clock):
    code = await request_code()
    clock.advance_time(minutes=10)

    response = await sign_in(guest, code)

    assert response.json()["code"] == "code_expired"


async def test_concurrent_redemptions_succeed_once(guest, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(sign_in(guest, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_code_is_stored_hashed(request_code, resources):
    await request_code()

    async with resources.database.open_transaction() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert re.fullmatch(r"[0-9a-f]{64}", code_hash)


async def test_sixth_code_for_one_address_is_rate_limited(guest, request_code):
    await asyncio.gather(*(request_code() for _ in range(5)))

    response = await guest.post("/auth/codes", json={"email": EMAIL})

    assert response.status_code == 429
    assert "5 per 15 minutes" in response.json()["message"]


async def test_101st_code_for_one_ip_address_is_rate_limited(guest, request_code):
    for number in range(100):
        await request_code(f"rider{number}@example.com")

    response = await guest.post("/auth/codes", json={"email": EMAIL})

    assert response.status_code == 429
    assert "100 per hour" in response.json()["message"]
