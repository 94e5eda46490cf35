import subprocess
from uuid import uuid4

import pytest

from byway.moderation.models import Report
from byway.posts.models import Post
from tests.support.server_process import BYWAY_EXECUTABLE, build_environment

WAYPOINTS_GPX = """<gpx xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="41.33" lon="1.92"><name>Begues</name></wpt>
  <wpt lat="41.44" lon="1.86"><name>Gelida</name></wpt>
</gpx>"""


@pytest.fixture
def run_command(settings):
    environment = build_environment(settings)

    def run_in_subprocess(*arguments):
        command = [BYWAY_EXECUTABLE, *map(str, arguments)]
        return subprocess.run(command, env=environment, capture_output=True, text=True)

    return run_in_subprocess


@pytest.fixture
async def report(rider, other_rider, insert_rows):
    post = Post(author_id=other_rider.user.id, text="Cheap tyres\x1b[2J", photo_urls=[])
    await insert_rows(post)
    report = Report(
        reporter_id=rider.user.id,
        rider_id=post.author_id,
        post_id=post.id,
        reason="spam",
        details="",
    )
    await insert_rows(report)
    return report


async def test_list_reports_prints_post_with_escaped_text(report, run_command):
    assert rf"{report.post_id} 'Cheap tyres\x1b[2J'" in run_command("list-reports").stdout


async def test_dismiss_report_deletes_report(report, run_command, resources):
    run_command("dismiss-report", report.id)

    async with resources.database.open_transaction() as session:
        assert await session.get(Report, report.id) is None


async def test_remove_post_deletes_post(rider, report, run_command):
    run_command("remove-post", report.post_id)

    assert (await rider.get("/posts")).json()["items"] == []


async def test_remove_post_fails_for_unknown_post(run_command):
    assert run_command("remove-post", uuid4()).returncode == 2


async def test_import_stamp_tour_lists_it_for_riders(rider, run_command, tmp_path):
    gpx_path = tmp_path / "waypoints.gpx"
    gpx_path.write_text(WAYPOINTS_GPX)

    run_command("import-stamp-tour", gpx_path, "--title", "Hill towns")

    [stamp_tour] = (await rider.get("/stamp-tours")).json()["items"]
    assert (stamp_tour["title"], stamp_tour["spotCount"]) == ("Hill towns", 2)
