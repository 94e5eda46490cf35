import typer

from byway.production import run_with_resources

commands = typer.Typer()


@commands.command("voice")
def start_sfu() -> None:
    """Forward the voice chat of live tours. Several of these processes can run at once."""
    # Imported here so that the other commands, the API above all, never load aiortc and FFmpeg.
    from byway.voice.sfu import run_sfu

    run_with_resources(run_sfu)
