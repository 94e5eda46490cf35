from uuid import uuid4

import pytest

from byway.common.errors import NotFoundError
from byway.moderation.enforcement import remove_reported_post, remove_reported_rider
from tests.moderation.requests import post_report


@pytest.fixture
def remove_rider(resources):
    async def remove_and_commit(rider):
        async with resources.database.open_transaction() as session:
            await remove_reported_rider(session, resources, rider.user.id)

    return remove_and_commit


async def test_removing_rider_closes_only_reports_about_them(
    rider, other_rider, remove_rider, list_reports
):
    await post_report(rider, "rider", other_rider.id)
    await post_report(other_rider, "rider", rider.id)

    await remove_rider(other_rider)

    assert [report.rider_id for report in await list_reports()] == [rider.user.id]


async def test_removing_rider_closes_their_socket(
    other_rider, live_tour, open_socket, remove_rider
):
    tour_socket = await open_socket(other_rider, live_tour.id)

    await remove_rider(other_rider)

    assert await tour_socket.receive_close_code() == 4401


@pytest.mark.parametrize("remove_target", [remove_reported_post, remove_reported_rider])
async def test_unknown_target_is_refused(resources, remove_target):
    with pytest.raises(NotFoundError):
        async with resources.database.open_transaction() as session:
            await remove_target(session, resources, uuid4())
