from fastapi import FastAPI
from sqlalchemy import select

from byway.resources import Resources
from byway.users.models import User
from dev.server.seed.chat import seed_chat
from dev.server.seed.courses import seed_courses
from dev.server.seed.friends import seed_friends
from dev.server.seed.posts import seed_posts
from dev.server.seed.riders import seed_riders
from dev.server.seed.stamps import seed_stamps
from dev.server.seed.tours import seed_tours


async def seed_demo_content(app: FastAPI) -> None:
    """Fill a database without riders through the real API."""
    resources: Resources = app.state.resources
    async with resources.database.open_transaction() as session:
        if await session.scalar(select(User.id).limit(1)) is not None:
            return
    print("Seeding demo content", flush=True)
    riders = await seed_riders(app)
    await seed_friends(riders)
    await seed_tours(riders, resources)
    await seed_courses(riders, resources)
    await seed_chat(riders, resources)
    await seed_stamps(riders, resources)
    await seed_posts(riders, resources)
