from datetime import timedelta

import pytest

from byway.tours.jobs import refresh_popularity_scores


async def list_popular_titles(rider):
    return [tour["title"] for tour in (await rider.get("/tours/popular")).json()]


async def list_titles(rider, path, **params):
    return [tour["title"] for tour in (await rider.get(path, params=params)).json()["items"]]


async def test_popular_holds_only_public_tours_that_are_planned_or_live(rider, insert_tour):
    await insert_tour(rider, title="Planned")
    await insert_tour(rider, title="Live", status="live")
    await insert_tour(rider, title="Finished", status="finished")
    await insert_tour(rider, title="Cancelled", status="cancelled")
    await insert_tour(rider, title="Friends", visibility="friends")
    await insert_tour(rider, title="Invite-only", visibility="invite_only")

    assert await list_popular_titles(rider) == ["Live", "Planned"]


async def test_popular_omits_tour_that_was_never_started(rider, insert_tour, clock):
    await insert_tour(rider, start_at=clock.now - timedelta(hours=12))

    assert await list_popular_titles(rider) == []


async def test_popular_holds_at_most_50_tours(rider, insert_tour):
    for _ in range(51):
        await insert_tour(rider)

    assert len(await list_popular_titles(rider)) == 50


async def test_join_raises_rank(rider, other_rider, insert_tour):
    older_tour = await insert_tour(rider, title="Older")
    await insert_tour(rider, title="Newer")

    await other_rider.post(f"/tours/{older_tour.id}/join")

    assert await list_popular_titles(rider) == ["Older", "Newer"]


async def test_leave_lowers_rank(rider, other_rider, insert_tour):
    older_tour = await insert_tour(rider, title="Older", members=[other_rider])
    await insert_tour(rider, title="Newer")

    await other_rider.post(f"/tours/{older_tour.id}/leave")

    assert await list_popular_titles(rider) == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("age_days", "expected_titles"), [(6, ["Older", "Newer"]), (7, ["Newer", "Older"])]
)
async def test_joins_count_for_7_days(
    rider, other_rider, insert_tour, clock, resources, age_days, expected_titles
):
    start_at = clock.now + timedelta(days=30)
    await insert_tour(rider, title="Older", members=[other_rider], start_at=start_at)
    clock.advance_time(days=age_days)
    await insert_tour(rider, title="Newer")

    await refresh_popularity_scores(resources)

    assert await list_popular_titles(rider) == expected_titles


async def test_friends_list_holds_listed_upcoming_tours_of_friends(
    rider, other_rider, create_rider, create_friendship, insert_tour
):
    await create_friendship(rider, other_rider)
    await insert_tour(other_rider, title="Public")
    await insert_tour(other_rider, title="Friends", visibility="friends")
    await insert_tour(other_rider, title="Invite-only", visibility="invite_only", members=[rider])
    await insert_tour(other_rider, title="Finished", status="finished")
    await insert_tour(await create_rider("Neus"), title="Of a stranger")

    assert sorted(await list_titles(rider, "/tours/friends")) == ["Friends", "Public"]


@pytest.mark.parametrize(
    ("member_status", "expected_count"),
    [("joined", 1), ("invited", 1), ("requested", 0), ("left", 0), ("removed", 0)],
)
async def test_upcoming_holds_joined_and_invited_tours(
    rider, other_rider, insert_tour, insert_member, member_status, expected_count
):
    await insert_member(await insert_tour(other_rider), rider, member_status)

    assert len(await list_titles(rider, "/tours/upcoming")) == expected_count


async def test_upcoming_is_ordered_soonest_first(rider, insert_tour, clock):
    await insert_tour(rider, title="Next week", start_at=clock.now + timedelta(days=7))
    await insert_tour(rider, title="Live", status="live", start_at=clock.now - timedelta(days=1))
    await insert_tour(rider, title="Tomorrow", start_at=clock.now + timedelta(days=1))

    assert await list_titles(rider, "/tours/upcoming") == ["Live", "Tomorrow", "Next week"]


async def test_past_holds_ended_and_never_started_tours(rider, insert_tour, clock):
    await insert_tour(rider, title="Never started", start_at=clock.now - timedelta(hours=12))
    await insert_tour(rider, title="Late", start_at=clock.now - timedelta(hours=11))
    await insert_tour(rider, title="Finished", status="finished", start_at=clock.now)
    await insert_tour(rider, title="Cancelled", status="cancelled")

    assert await list_titles(rider, "/tours/past") == ["Cancelled", "Finished", "Never started"]


@pytest.mark.parametrize(("path", "status"), [("upcoming", "planned"), ("past", "finished")])
async def test_pages_split_tours_of_equal_start_time(rider, insert_tour, path, status):
    await insert_tour(rider, title="Garraf", status=status)
    await insert_tour(rider, title="Ordal", status=status)
    first_page = (await rider.get(f"/tours/{path}", params={"limit": 1})).json()

    next_titles = await list_titles(rider, f"/tours/{path}", cursor=first_page["nextCursor"])

    assert sorted([first_page["items"][0]["title"], *next_titles]) == ["Garraf", "Ordal"]
