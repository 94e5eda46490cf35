"""The demo riders, who are fictional."""

from datetime import timedelta

from fastapi import FastAPI
from sqlalchemy import update

from byway.resources import Resources
from byway.users.models import User
from dev.server.riders import Rider, create_signed_in_rider

BIKE_MODEL_BY_NICKNAME = {
    "Marta": "Yamaha Tracer 9",
    "Jordi": "BMW R 1250 GS",
    "Neus": "Ducati Monster",
    "Pau": "Honda CB500X",
    "Laia": "Triumph Tiger 900",
    "Oriol": "KTM 890 Duke",
}
# Older than all of the demo content.
ACCOUNT_AGE = timedelta(days=240)

type RidersByNickname = dict[str, Rider]


def build_demo_email(nickname: str) -> str:
    return f"{nickname.lower()}@example.com"


async def seed_riders(app: FastAPI) -> RidersByNickname:
    riders = {}
    for nickname, bike_model in BIKE_MODEL_BY_NICKNAME.items():
        rider = await create_signed_in_rider(app, nickname, build_demo_email(nickname))
        (await rider.patch("/users/me", json={"bikeModel": bike_model})).raise_for_status()
        riders[nickname] = rider
    resources: Resources = app.state.resources
    async with resources.database.open_transaction() as session:
        await session.execute(
            update(User)
            .where(User.nickname.in_(riders))
            .values(created_at=User.created_at - ACCOUNT_AGE)
        )
    return riders
