"""Keyset pagination by time."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from byway.common.errors import InvalidInputError
from byway.common.schemas import ApiModel

MAX_PAGE_SIZE = 50


class Page[ItemT](ApiModel):
    """Subclass it per item type, so that the generated client gets a readable name."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = MAX_PAGE_SIZE


async def get_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDependency = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(sort_time: datetime, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(f"{sort_time.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        sort_time, row_id = base64.urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(sort_time).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise InvalidInputError("cursor is not a nextCursor value", field="cursor") from error


async def fetch_page[RowT](
    session: AsyncSession,
    statement: Select[RowT],
    page_request: PageRequest,
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    ascending: bool = False,
) -> tuple[Sequence[RowT], str | None]:
    """Return one page of `statement` in `time_column` order, and the next cursor."""
    if page_request.cursor is not None:
        row_key = tuple_(time_column, id_column)
        cursor_key = decode_cursor(page_request.cursor)
        statement = statement.where(row_key > cursor_key if ascending else row_key < cursor_key)
    direction = asc if ascending else desc
    statement = statement.order_by(direction(time_column), direction(id_column))
    rows = (await session.scalars(statement.limit(page_request.limit + 1))).all()
    if len(rows) <= page_request.limit:
        return rows, None
    rows = rows[: page_request.limit]
    return rows, encode_cursor(getattr(rows[-1], time_column.key), getattr(rows[-1], id_column.key))
