import pytest


async def fetch_feed_texts(viewer, **params):
    return [post["text"] for post in (await viewer.get("/posts", params=params)).json()["items"]]


@pytest.fixture
def count_feed_queries(executed_statements):
    async def fetch_feed_and_count(viewer):
        executed_statements.clear()
        await viewer.get("/posts")
        return len(executed_statements)

    return fetch_feed_and_count


async def test_feed_lists_posts_of_every_rider_newest_first(rider, other_rider, publish_post):
    await publish_post(rider, text="First")
    await publish_post(other_rider, text="Second")

    assert await fetch_feed_texts(rider) == ["Second", "First"]


async def test_feed_continues_at_cursor(rider, publish_post):
    await publish_post(rider, text="First")
    await publish_post(rider, text="Second")
    first_page = (await rider.get("/posts", params={"limit": 1})).json()

    assert await fetch_feed_texts(rider, cursor=first_page["nextCursor"]) == ["First"]


async def test_author_id_selects_posts_of_one_rider(rider, other_rider, publish_post):
    await publish_post(rider, text="By Marta")
    await publish_post(other_rider, text="By Jordi")

    assert await fetch_feed_texts(rider, authorId=other_rider.id) == ["By Jordi"]


async def test_author_is_shown_without_email(rider, other_rider, publish_post):
    await publish_post(other_rider)

    [post] = (await rider.get("/posts")).json()["items"]

    assert post["author"].keys() == {"id", "nickname", "bikeModel", "photoUrl"}


async def test_block_hides_posts_in_both_directions(rider, other_rider, publish_post, create_block):
    await publish_post(rider, text="By Marta")
    await publish_post(other_rider, text="By Jordi")

    await create_block(rider, other_rider)

    assert await fetch_feed_texts(rider) == ["By Marta"]
    assert await fetch_feed_texts(other_rider) == ["By Jordi"]


async def test_post_of_blocked_rider_is_404(rider, other_rider, publish_post, create_block):
    post = await publish_post(other_rider)

    await create_block(rider, other_rider)

    assert (await rider.get(f"/posts/{post['id']}")).status_code == 404


async def test_query_count_does_not_depend_on_post_count(
    rider, other_rider, publish_post, insert_tour, create_course, count_feed_queries
):
    await publish_post(rider, tourId=str((await insert_tour(rider)).id))
    await publish_post(rider, courseId=(await create_course(rider))["id"])
    expected_query_count = await count_feed_queries(rider)
    public_course = await create_course(other_rider, is_public=True)
    await publish_post(other_rider, courseId=public_course["id"])
    await publish_post(other_rider, tourId=str((await insert_tour(other_rider)).id))

    assert await count_feed_queries(rider) == expected_query_count
