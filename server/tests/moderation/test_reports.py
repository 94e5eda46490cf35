import os
import subprocess
import sys
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import select

from byway.moderation.models import Report
from byway.posts.models import Post


@pytest.fixture
async def post(other_rider, insert_rows):
    post = Post(author_id=other_rider.user.id, text="Cheap tyres\x1b[2J", photo_urls=[])
    await insert_rows(post)
    return post


@pytest.fixture
def list_reports(resources):
    async def select_reports():
        async with resources.database.open_transaction() as session:
            return list(await session.scalars(select(Report)))

    return select_reports


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_NAMESPACE": settings.redis_namespace,
        "DATA_DIRECTORY": str(settings.data_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": settings.smtp_host,
        "EMAIL_FROM": settings.email_from,
    }

    def run_in_subprocess(*arguments):
        command = [Path(sys.executable).with_name("byway"), *map(str, arguments)]
        return subprocess.run(command, env=os.environ | environment, capture_output=True, text=True)

    return run_in_subprocess


async def post_report(reporter, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return await reporter.post("/reports", json=body | fields)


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


async def test_list_command_prints_post_with_escaped_text(rider, post, run_command):
    await post_report(rider, "post", post.id)

    assert rf"{post.id} 'Cheap tyres\x1b[2J'" in run_command("list-reports").stdout


async def test_dismiss_command_closes_report(rider, post, run_command, list_reports):
    await post_report(rider, "post", post.id)
    [report] = await list_reports()

    run_command("dismiss-report", report.id)

    assert await list_reports() == []


async def test_remove_command_deletes_post(rider, post, run_command):
    await post_report(rider, "post", post.id)

    run_command("remove-post", post.id)

    assert (await rider.get("/posts")).json()["items"] == []


async def test_remove_command_fails_for_unknown_post(run_command):
    assert run_command("remove-post", uuid4()).returncode == 2
