"""The dev entry point: the real API, worker and SFU in one process, with fakes passed in."""

import asyncio
import signal
from typing import Annotated

import typer
import uvloop

from byway.application import create_http_server
from byway.common.logs import configure_logging
from byway.resources import open_resources
from byway.voice.sfu import run_sfu
from byway.worker import run_worker
from dev.server import data_reset
from dev.server.application import create_dev_app
from dev.server.databases import check_redis, open_temporary_database, prepare_database
from dev.server.road_data import prepare_road_data
from dev.server.seed.demo_content import seed_demo_content
from dev.server.settings import DevSettings, build_server_settings, load_dev_settings


def ignore_signals_after_serving() -> None:
    """uvicorn restores these handlers when it stops. Ctrl-C on `npm run dev` sends both signals."""
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)


async def run_dev_server(dev_settings: DevSettings, *, is_temporary: bool) -> None:
    settings = build_server_settings(dev_settings)
    configure_logging(settings)
    await check_redis(dev_settings.redis_url)
    await prepare_database(dev_settings.database_url)

    app = create_dev_app(settings)
    if is_temporary:
        app.include_router(data_reset.router)
    server = create_http_server(app, host=dev_settings.bind_address, port=dev_settings.port)
    # The lifespan is entered here, so that seeding ends before the port opens.
    server.config.lifespan = "off"
    async with (
        app.router.lifespan_context(app),
        # As in production, only the API's own connections have a query timeout.
        open_resources(settings, app.state.resources.adapters) as resources,
        asyncio.TaskGroup() as task_group,
    ):
        await prepare_road_data(resources, dev_settings.osm_file)
        if dev_settings.seed_demo_data:
            await seed_demo_content(app)
        background_tasks = [
            task_group.create_task(run_worker(resources)),
            task_group.create_task(run_sfu(resources)),
        ]
        ignore_signals_after_serving()
        print(f"Byway server: http://{dev_settings.bind_address}:{dev_settings.port}", flush=True)
        await server.serve()
        for task in background_tasks:
            task.cancel()


async def run_with_storage(test_run_id: str | None) -> None:
    if test_run_id is None:
        await run_dev_server(load_dev_settings(), is_temporary=False)
        return
    async with open_temporary_database(load_dev_settings(), test_run_id) as dev_settings:
        await run_dev_server(dev_settings, is_temporary=True)


def main(
    test_run_id: Annotated[
        str | None, typer.Option(help="Use a database of this test run, dropped on exit.")
    ] = None,
) -> None:
    # During startup, the default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: signal.raise_signal(signal.SIGINT))
    uvloop.run(run_with_storage(test_run_id))


if __name__ == "__main__":
    typer.run(main)
