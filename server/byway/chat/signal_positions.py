from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.chat.models import ChatMessage


async def erase_signal_positions(session: AsyncSession, tour_id: UUID) -> None:
    """The caller holds the tour's row lock, so that no signal is being stored concurrently."""
    await session.execute(
        update(ChatMessage)
        .where(ChatMessage.tour_id == tour_id, ChatMessage.lat.is_not(None))
        .values(lat=None, lon=None)
    )
