from datetime import datetime

from dev.server.seed.riders import seed_riders
from dev.server.seed.stamps import STAMP_TOUR_AGE


async def test_demo_riders_signed_up_before_oldest_demo_content(app, clock):
    riders = await seed_riders(app)

    profile = (await riders["Marta"].get("/users/me")).json()
    assert datetime.fromisoformat(profile["createdAt"]) < clock.now - STAMP_TOUR_AGE
