import pytest

from byway.moderation.models import Report
from byway.posts.models import Post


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


def test_list_reports_prints_post_with_escaped_text(report, run_command):
    assert rf"{report.post_id} 'Cheap tyres\x1b[2J'" in run_command("list-reports").stdout


async def test_dismiss_report_closes_it(report, run_command, list_reports):
    run_command("dismiss-report", report.id)

    assert await list_reports() == []


async def test_remove_post_deletes_post(rider, report, run_command):
    run_command("remove-post", report.post_id)

    assert (await rider.get("/posts")).json()["items"] == []


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
async def test_remove_rider_deletes_account_once_confirmed(
    rider, run_command, answer, expected_status
):
    run_command("remove-rider", rider.id, answer=answer)

    assert (await rider.get("/users/me")).status_code == expected_status
