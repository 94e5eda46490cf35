from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from byway.common.database import build_asyncpg_url, run_after_commit
from byway.users.models import User


async def test_callback_sees_committed_rows(resources):
    emails = []

    async def read_emails():
        async with resources.database.open_transaction() as other_session:
            emails.extend(await other_session.scalars(select(User.email)))

    async with resources.database.open_transaction() as session:
        session.add(User(email="marta@example.com"))
        run_after_commit(session, read_emails)

    assert emails == ["marta@example.com"]


async def test_failed_commit_discards_callback(resources):
    callback = AsyncMock()

    async def insert_duplicate_users():
        async with resources.database.open_transaction() as session:
            session.add_all([User(email="marta@example.com"), User(email="marta@example.com")])
            run_after_commit(session, callback)

    with pytest.raises(IntegrityError):
        await insert_duplicate_users()

    callback.assert_not_awaited()


async def test_failing_callback_does_not_stop_the_next(resources):
    next_callback = AsyncMock()

    async with resources.database.open_transaction() as session:
        run_after_commit(session, AsyncMock(side_effect=ConnectionError))
        run_after_commit(session, next_callback)

    next_callback.assert_awaited_once()


def test_libpq_address_is_converted_for_asyncpg():
    url = build_asyncpg_url("postgres://db.example.com/byway?sslmode=require")

    assert str(url) == "postgresql+asyncpg://db.example.com/byway?ssl=require"
