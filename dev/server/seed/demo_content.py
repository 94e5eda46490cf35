from fastapi import FastAPI
from sqlalchemy import select

from byway.resources import Resources
from byway.users.models import User
from dev.server.seed.riders import seed_riders


async def seed_demo_content(app: FastAPI) -> None:
    """Fill a database without riders through the real API."""
    resources: Resources = app.state.resources
    async with resources.database.open_transaction() as session:
        if await session.scalar(select(User.id).limit(1)) is not None:
            return
    await seed_riders(app)
