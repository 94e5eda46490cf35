"""Stores rows under the first released schema, and applies every later migration to them.

A new migration is covered as it is. One that changes a released value on purpose asserts the new
value here instead. A release with new tables or columns adds a file like rows_0002.sql.
"""

import asyncio
import json
from pathlib import Path

import jwt
import pytest
from alembic import command

from byway.auth.sessions import load_signing_key
from byway.migrations import build_alembic_config, upgrade_database
from dev.server.riders import ApiClient

RELEASED_REVISION = "0002"
RELEASED_ROWS_SQL = Path(__file__).with_name(f"rows_{RELEASED_REVISION}.sql").read_text("utf-8")
# The id of Marta, and of the one row in each other table.
ROW_ID = "00000000-0000-4000-8000-000000000001"


async def fetch_rows(connection, table_name):
    records = await connection.fetch(f"SELECT to_jsonb({table_name}) FROM {table_name}")
    return [json.loads(row_json) for (row_json,) in records]


@pytest.fixture(scope="module", autouse=True)
async def released_rows_by_table(database_url, connection, list_table_names):
    """The rows as they were stored. The database has been upgraded since."""
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), RELEASED_REVISION)
    await connection.execute(RELEASED_ROWS_SQL)
    rows_by_table = {name: await fetch_rows(connection, name) for name in await list_table_names()}
    await asyncio.to_thread(upgrade_database, database_url)
    return rows_by_table


@pytest.fixture
async def marta(start_app, settings, database_url):
    """Has the token that the released server issued."""
    token = jwt.encode({"sub": ROW_ID, "sid": ROW_ID}, load_signing_key(settings))
    app = await start_app(database_url=database_url)
    return ApiClient(app, headers={"Authorization": f"Bearer {token}"})


def test_every_released_table_has_a_row(released_rows_by_table):
    assert [name for name, rows in released_rows_by_table.items() if not rows] == []


async def test_upgrade_keeps_every_released_value(released_rows_by_table, connection):
    lost_rows = []
    for table_name, released_rows in released_rows_by_table.items():
        current_rows = await fetch_rows(connection, table_name)
        lost_rows += [
            (table_name, released_row)
            for released_row in released_rows
            if not any(released_row.items() <= row.items() for row in current_rows)
        ]

    assert lost_rows == []


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/users/me", "marta@example.com"),
        ("/friends", "Jordi"),
        ("/riders?q=jor", "Jordi"),
        ("/blocks", "Núria"),
        (f"/tours/{ROW_ID}", "Drive north"),
        (f"/tours/{ROW_ID}/members?status=invited", "Jordi"),
        (f"/tours/{ROW_ID}/messages", "Need fuel"),
        (f"/courses/{ROW_ID}", '"ts":1780000060000'),
        ("/courses/popular", "Ordal pass"),
        ("/posts", "Dry roads"),
        ("/notifications", "friend_accepted"),
        ("/users/me/stamps", "Gelida"),
        ("/places?q=gava", "Gavà"),
    ],
)
async def test_api_serves_released_rows(marta, path, expected_text):
    assert expected_text in (await marta.get(path)).raise_for_status().text
