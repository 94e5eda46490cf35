"""Demo posts with none to five pictures."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from sqlalchemy import update

from byway.posts.models import Post
from byway.resources import Resources
from dev.server.riders import Rider
from dev.server.seed.landscapes import Landscape, draw_landscape
from dev.server.seed.riders import RidersByNickname

LIST_PATH_BY_LINK_FIELD = {"tourId": "/tours/popular", "courseId": "/courses/popular"}


@dataclass(frozen=True)
class DemoPost:
    nickname: str
    age: timedelta
    text: str
    landscapes: list[Landscape]
    link_field: Literal["tourId", "courseId"] | None = None


DEMO_POSTS = [
    DemoPost(
        "Jordi",
        timedelta(minutes=25),
        "Scouted the route this morning. Fresh tarmac and hardly a car. Who's in?",
        [Landscape("dawn", 0), Landscape("noon", 7, has_sea=True), Landscape("mist", 2)],
        "tourId",
    ),
    DemoPost(
        "Marta",
        timedelta(hours=15),
        "Took the long way home. No regrets.",
        [Landscape("sunset", 6, has_sea=True)],
        "courseId",
    ),
    DemoPost(
        "Laia",
        timedelta(days=1, hours=3),
        "Sunrise to moonrise without a metre of highway. Two tanks, three coffees and one very "
        "happy Tiger.",
        [
            Landscape("dawn", 8, has_sea=True),
            Landscape("noon", 1),
            Landscape("autumn", 3),
            Landscape("sunset", 4),
            Landscape("night", 5),
        ],
    ),
    DemoPost(
        "Pau",
        timedelta(days=2),
        "Heads up: the rain washed gravel into the hairpins below the pass. Take it easy on the "
        "way down.",
        [],
    ),
    DemoPost(
        "Neus",
        timedelta(days=4),
        "Fog in the valley, sunshine at the top. Heated grips were worth every cent.",
        [Landscape("mist", 11), Landscape("autumn", 12)],
    ),
    DemoPost(
        "Oriol",
        timedelta(days=9),
        "First group ride on the new bike. Thanks for waiting at every junction, all of you!",
        [
            Landscape("noon", 13),
            Landscape("autumn", 14, has_sea=True),
            Landscape("sunset", 15),
            Landscape("night", 16, has_sea=True),
        ],
    ),
]


async def upload_landscape(rider: Rider, landscape: Landscape) -> str:
    content = await asyncio.to_thread(draw_landscape, landscape)
    response = await rider.post("/media", files={"file": content})
    return str(response.raise_for_status().json()["url"])


async def seed_post(author: Rider, resources: Resources, demo_post: DemoPost) -> None:
    uploads = (upload_landscape(author, landscape) for landscape in demo_post.landscapes)
    body = {"text": demo_post.text, "photoUrls": await asyncio.gather(*uploads)}
    if demo_post.link_field is not None:
        response = await author.get(LIST_PATH_BY_LINK_FIELD[demo_post.link_field])
        if popular_items := response.raise_for_status().json():
            body[demo_post.link_field] = popular_items[0]["id"]
    post_id = (await author.post("/posts", json=body)).raise_for_status().json()["id"]
    # The API has no way to backdate a post.
    created_at = resources.get_current_time() - demo_post.age
    async with resources.database.open_transaction() as session:
        await session.execute(update(Post).where(Post.id == post_id).values(created_at=created_at))


async def seed_posts(riders: RidersByNickname, resources: Resources) -> None:
    for demo_post in DEMO_POSTS:
        await seed_post(riders[demo_post.nickname], resources, demo_post)
