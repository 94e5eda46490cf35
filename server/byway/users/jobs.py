from datetime import timedelta

from sqlalchemy import delete

from byway.media.jobs import delete_expired_photos
from byway.resources import Resources
from byway.users.models import User

# Leaves members time to read that a tour was cancelled, since the notification goes with its
# sender, and leaves three weeks of the promised 30 days for a worker outage.
PURGE_DELAY = timedelta(days=7)


async def purge_deleted_users(resources: Resources) -> None:
    """Delete the user rows. Every foreign key to them has an ON DELETE rule."""
    # The cascade would remove a photo's row without its files.
    await delete_expired_photos(resources)
    cutoff_time = resources.get_current_time() - PURGE_DELAY
    async with resources.database.open_transaction() as session:
        await session.execute(delete(User).where(User.deletion_requested_at <= cutoff_time))
