"""Each test gets the real application on an empty, migrated database and Redis namespace."""

import os
from contextlib import AsyncExitStack, suppress
from dataclasses import replace
from itertools import count

import pytest
from anyio import BrokenWorkerProcess, to_process
from sqlalchemy import event, text

from byway.application import create_app
from byway.common.database import Database
from byway.ports import Adapters
from byway.tables import load_metadata
from dev.server.databases import clear_redis_namespace, open_temporary_database
from dev.server.fakes import RecordingEmailSender, RecordingPushSender
from dev.server.riders import ApiClient, create_signed_in_rider
from dev.server.settings import DevSettings, build_server_settings
from tests.support.clock import FakeClock
from tests.support.redis_server import RedisServer

pytest_plugins = [
    "tests.courses.fixtures",
    "tests.friends.fixtures",
    "tests.media.fixtures",
    "tests.moderation.fixtures",
    "tests.notifications.fixtures",
    "tests.push.fixtures",
    "tests.realtime.fixtures",
    "tests.routing.fixtures",
    "tests.tours.fixtures",
]


@pytest.fixture(scope="session", autouse=True)
async def initialize_process_pool():
    """Make the first use of AnyIO's process pool one that leaves no worker.

    AnyIO closes the workers' pipes when the root task of that use ends. Here each fixture and test
    is a root task, so the next one could be given a worker that has not exited yet.
    """
    with suppress(BrokenWorkerProcess):
        await to_process.run_sync(os._exit, 0)


@pytest.fixture(scope="session")
async def dev_settings():
    async with open_temporary_database(DevSettings()) as temporary_settings:
        yield temporary_settings


@pytest.fixture(scope="session")
async def database(dev_settings):
    """Shared, because connecting and compiling its statements would take most of a test's time."""
    database = Database(dev_settings.database_url)
    yield database
    await database.close()


@pytest.fixture(scope="session")
def clear_tables(database):
    tables = reversed(load_metadata().sorted_tables)
    deletions = " ".join(f"DELETE FROM {table.name};" for table in tables)

    async def delete_all_rows():
        async with database.open_transaction() as session:
            await session.execute(text(f"DO $$ BEGIN {deletions} END $$"))

    return delete_all_rows


@pytest.fixture
async def settings(dev_settings, clear_tables, tmp_path):
    settings = build_server_settings(dev_settings.model_copy(update={"data_directory": tmp_path}))
    await clear_tables()
    await clear_redis_namespace(dev_settings.redis_url, settings.redis_namespace)
    return settings


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start_process()
    yield server
    await server.kill_process()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def email_sender():
    return RecordingEmailSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def adapters(email_sender, push_sender, clock):
    return Adapters(email_sender, push_sender, clock.get_current_time)


@pytest.fixture
async def start_app(settings, adapters, database):
    """Start an application, optionally with other settings."""
    async with AsyncExitStack() as exit_stack:

        async def start_with_overrides(**overrides):
            app = create_app(settings.model_copy(update=overrides), adapters)
            await exit_stack.enter_async_context(app.router.lifespan_context(app))
            if "database_url" not in overrides:
                app.state.resources = replace(app.state.resources, database=database)
            return app

        yield start_with_overrides


@pytest.fixture
async def app(start_app):
    return await start_app()


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def guest(app):
    return ApiClient(app)


@pytest.fixture
def create_rider(app):
    rider_numbers = count(1)

    async def create_numbered_rider(nickname):
        email = f"rider{next(rider_numbers)}@example.com"
        return await create_signed_in_rider(app, nickname, email)

    return create_numbered_rider


@pytest.fixture
async def rider(create_rider):
    return await create_rider("Marta")


@pytest.fixture
async def other_rider(create_rider):
    return await create_rider("Jordi")


@pytest.fixture
def insert_rows(resources):
    async def insert_and_commit(*rows):
        async with resources.database.open_transaction() as session:
            session.add_all(rows)

    return insert_and_commit


@pytest.fixture
def executed_statements(database):
    """A list to which each SQL statement is appended."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    engine = database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
