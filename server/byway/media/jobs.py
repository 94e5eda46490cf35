from sqlalchemy import delete

from byway.media.models import Photo
from byway.media.storage import delete_photo_files
from byway.resources import Resources


async def delete_expired_photos(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        expired_urls = await session.scalars(
            delete(Photo)
            .where(Photo.reference_count == 0, Photo.expires_at <= resources.get_current_time())
            .returning(Photo.url)
        )
        # Before the commit, so that a failure leaves the rows for the next sweep.
        for url in expired_urls:
            await delete_photo_files(resources.settings, url)
