from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.push.models import PushPlatform, PushToken


async def register_token(
    session: AsyncSession, auth_session_id: UUID, token: str, platform: PushPlatform
) -> None:
    """Replace the session's token, and take `token` from any earlier session on that device."""
    await session.execute(delete(PushToken).filter_by(auth_session_id=auth_session_id))
    values = {"auth_session_id": auth_session_id, "platform": platform}
    await session.execute(
        insert(PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
