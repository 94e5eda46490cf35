import unicodedata

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from byway.users.errors import NicknameTakenError
from byway.users.models import User
from byway.users.schemas import ProfileUpdateRequest


def build_nickname_key(nickname: str) -> str:
    # PostgreSQL's lower() depends on the database's locale, so folding is done here.
    return unicodedata.normalize("NFKC", nickname).casefold()


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def set_nickname(session: AsyncSession, user: User, nickname: str) -> None:
    user.nickname = nickname
    user.nickname_key = build_nickname_key(nickname)
    try:
        await session.flush()
    except IntegrityError as error:
        raise NicknameTakenError(f"{nickname=} belongs to another user") from error


async def update_profile(session: AsyncSession, user: User, update: ProfileUpdateRequest) -> None:
    if update.nickname is not None:
        await set_nickname(session, user, update.nickname)
    if "bike_model" in update.model_fields_set:
        user.bike_model = update.bike_model or None
