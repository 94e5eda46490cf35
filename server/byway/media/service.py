from collections.abc import Collection
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.database import run_after_commit
from byway.media.errors import PhotoUnavailableError
from byway.media.jobs import delete_expired_photos
from byway.media.models import Photo
from byway.media.renditions import PhotoRenditions
from byway.media.storage import generate_photo_url, write_photo_files
from byway.resources import Resources

UNUSED_UPLOAD_LIFETIME = timedelta(hours=24)


async def store_photo(
    session: AsyncSession, resources: Resources, owner_id: UUID, renditions: PhotoRenditions
) -> Photo:
    photo = Photo(
        url=generate_photo_url(),
        owner_id=owner_id,
        expires_at=resources.get_current_time() + UNUSED_UPLOAD_LIFETIME,
    )
    session.add(photo)
    await session.flush()
    await write_photo_files(resources.settings, photo.url, renditions)
    return photo


async def retain_photos(
    session: AsyncSession, resources: Resources, owner_id: UUID, urls: Collection[str]
) -> None:
    """Add a reference to each of `urls`, which must all be uploads of `owner_id`."""
    if not urls:
        return
    retained_urls = await session.scalars(
        update(Photo)
        .where(
            Photo.url.in_(urls),
            Photo.owner_id == owner_id,
            or_(Photo.reference_count > 0, Photo.expires_at > resources.get_current_time()),
        )
        .values(reference_count=Photo.reference_count + 1)
        .returning(Photo.url)
    )
    if unavailable_urls := sorted(set(urls) - set(retained_urls)):
        raise PhotoUnavailableError(f"{unavailable_urls=} are not current uploads of this user")


async def release_photos(
    session: AsyncSession, resources: Resources, urls: Collection[str]
) -> None:
    """Remove a reference from each of `urls`. A photo is deleted with its last reference."""
    if not urls:
        return
    await session.execute(
        update(Photo)
        .where(Photo.url.in_(urls))
        .values(reference_count=Photo.reference_count - 1, expires_at=resources.get_current_time())
    )
    run_after_commit(session, partial(delete_expired_photos, resources))


async def delete_user_photos(session: AsyncSession, resources: Resources, owner_id: UUID) -> None:
    await session.execute(
        update(Photo)
        .where(Photo.owner_id == owner_id)
        .values(reference_count=0, expires_at=resources.get_current_time())
    )
    run_after_commit(session, partial(delete_expired_photos, resources))
