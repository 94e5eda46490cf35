from uuid import UUID

import typer

from byway.moderation import enforcement
from byway.moderation.blocks import get_active_rider
from byway.moderation.models import Report
from byway.moderation.reports import list_open_reports
from byway.posts.models import Post
from byway.production import run_in_transaction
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
    rows = run_in_transaction(lambda session, _: list_open_reports(session))
    typer.echo("\n\n".join(format_report(*row) for row in rows) or "No open reports")


@commands.command("dismiss-report")
def dismiss_report(report_id: UUID) -> None:
    """Close a report without removing anything."""
    run_in_transaction(lambda session, _: enforcement.dismiss_report(session, report_id))
    typer.echo(f"Dismissed the report {report_id}")


@commands.command("remove-post")
def remove_post(post_id: UUID) -> None:
    """Delete a post for everyone, with its photos and its reports."""
    run_in_transaction(
        lambda session, resources: enforcement.remove_reported_post(session, resources, post_id)
    )
    typer.echo(f"Removed the post {post_id}")


@commands.command("remove-rider")
def remove_rider(rider_id: UUID) -> None:
    """Delete a rider's account as if they had asked for it, and close the reports about them."""
    rider = run_in_transaction(lambda session, _: get_active_rider(session, rider_id))
    typer.confirm(f"Permanently delete the account of {rider.nickname!r}?", abort=True)
    run_in_transaction(
        lambda session, resources: enforcement.remove_reported_rider(session, resources, rider_id)
    )
    typer.echo(f"Removed the rider {rider_id}")
