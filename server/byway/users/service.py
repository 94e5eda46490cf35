from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from byway.media.service import release_photos, retain_photos
from byway.resources import Resources
from byway.users.errors import NicknameTakenError
from byway.users.models import User
from byway.users.nicknames import build_nickname_key
from byway.users.schemas import ProfileUpdateRequest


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


async def set_photo(
    session: AsyncSession, resources: Resources, user: User, photo_url: str | None
) -> None:
    # The lock keeps concurrent updates from releasing the previous photo twice.
    await session.refresh(user, ["photo_url"], with_for_update={"key_share": True})
    if photo_url is not None:
        await retain_photos(session, resources, user.id, [photo_url])
    if user.photo_url is not None:
        await release_photos(session, resources, [user.photo_url])
    user.photo_url = photo_url


async def update_profile(
    session: AsyncSession, resources: Resources, user: User, update: ProfileUpdateRequest
) -> None:
    if update.nickname is not None:
        await set_nickname(session, user, update.nickname)
    if "bike_model" in update.model_fields_set:
        user.bike_model = update.bike_model or None
    if "photo_url" in update.model_fields_set:
        await set_photo(session, resources, user, update.photo_url)
