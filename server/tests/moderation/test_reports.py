from uuid import uuid4

import pytest

from byway.moderation.commands import format_report
from byway.moderation.reports import list_open_reports
from byway.posts.models import Post
from tests.moderation.requests import post_report


@pytest.fixture
async def post(other_rider, insert_rows):
    post = Post(author_id=other_rider.user.id, text="Cheap tyres", photo_urls=[])
    await insert_rows(post)
    return post


async def test_report_of_post_names_its_author(rider, other_rider, post, list_reports):
    await post_report(rider, "post", post.id)

    [report] = await list_reports()

    assert (report.post_id, report.rider_id) == (post.id, other_rider.user.id)


async def test_second_report_of_target_replaces_first(rider, other_rider, list_reports):
    await post_report(rider, "rider", other_rider.id, reason="spam")

    await post_report(rider, "rider", other_rider.id, reason="harassment")

    assert [report.reason for report in await list_reports()] == ["harassment"]


async def test_rider_who_blocked_reporter_can_be_reported(rider, other_rider, create_block):
    await create_block(other_rider, rider)

    assert (await post_report(rider, "rider", other_rider.id)).status_code == 204


@pytest.mark.parametrize("target_type", ["post", "rider"])
async def test_report_of_unknown_target_is_404(rider, target_type):
    assert (await post_report(rider, target_type, uuid4())).status_code == 404


async def test_report_of_own_post_is_422(other_rider, post):
    assert (await post_report(other_rider, "post", post.id)).status_code == 422


async def test_formatted_report_of_rider_names_profile_picture(
    rider, other_rider, upload_photo, resources
):
    photo_url = await upload_photo(other_rider)
    await other_rider.patch("/users/me", json={"photoUrl": photo_url})
    await post_report(rider, "rider", other_rider.id)

    async with resources.database.open_transaction() as session:
        [row] = await list_open_reports(session)

    assert f"photo_url={photo_url}" in format_report(*row)
