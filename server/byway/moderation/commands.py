from uuid import UUID

import typer

from byway.moderation.models import Report
from byway.moderation.reports import list_open_reports
from byway.posts.models import Post
from byway.posts.service import remove_post
from byway.production import run_with_resources
from byway.resources import Resources
from byway.users.models import User

commands = typer.Typer()


def format_report(report: Report, reporter: User, rider: User, post: Post | None) -> str:
    # repr() keeps control characters in riders' text from reaching the operator's terminal.
    lines = [
        f"Report {report.id}  {report.created_at:%Y-%m-%d %H:%M %Z}  {report.reason}",
        f"  reporter  {reporter.id} {reporter.nickname!r}",
        f"  rider     {rider.id} {rider.nickname!r}",
    ]
    if report.details:
        lines.append(f"  details   {report.details!r}")
    if post is None:
        lines.append(f"  profile   bike_model={rider.bike_model!r} photo_url={rider.photo_url}")
    else:
        lines.append(f"  post      {post.id} {post.text!r}")
        lines += [f"  photo     {photo_url}" for photo_url in post.photo_urls]
    return "\n".join(lines)


@commands.command("list-reports")
def list_reports() -> None:
    """Print the open reports of posts and riders, oldest first."""

    async def format_open_reports(resources: Resources) -> list[str]:
        async with resources.database.open_transaction() as session:
            return [format_report(*row) for row in await list_open_reports(session)]

    typer.echo("\n\n".join(run_with_resources(format_open_reports)) or "No open reports")


@commands.command("dismiss-report")
def dismiss_report(report_id: UUID) -> None:
    """Close a report without removing anything."""

    async def delete_report(resources: Resources) -> None:
        async with resources.database.open_transaction() as session:
            report = await session.get(Report, report_id)
            if report is None:
                raise typer.BadParameter(f"report_id={report_id} does not exist")
            await session.delete(report)

    run_with_resources(delete_report)
    typer.echo(f"Dismissed the report {report_id}")


@commands.command("remove-post")
def remove_reported_post(post_id: UUID) -> None:
    """Delete a post for everyone, with its photos and its reports."""

    async def delete_post(resources: Resources) -> None:
        async with resources.database.open_transaction() as session:
            post = await session.get(Post, post_id)
            if post is None:
                raise typer.BadParameter(f"post_id={post_id} does not exist")
            await remove_post(session, resources, post)

    run_with_resources(delete_post)
    typer.echo(f"Removed the post {post_id}")
