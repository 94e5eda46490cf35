"""The immediate part of account deletion. `jobs.purge_deleted_users` removes what remains."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.models import AuthSession, SignInCode
from byway.media.service import delete_user_photos
from byway.posts.service import delete_user_posts
from byway.realtime.publishing import disconnect_user_after_commit
from byway.resources import Resources
from byway.tours.account_deletion import detach_user_from_tours
from byway.users.models import User


def erase_profile(user: User) -> None:
    """Also frees the address and the nickname for a new account."""
    user.email = None
    user.nickname = None
    user.nickname_key = None
    user.bike_model = None
    user.photo_url = None


async def delete_account(session: AsyncSession, resources: Resources, user: User) -> None:
    # First, so that the sockets close as "signed out" instead of "left the tour".
    disconnect_user_after_commit(session, resources, user.id)
    await detach_user_from_tours(session, resources, user.id)
    await delete_user_posts(session, user.id)
    await delete_user_photos(session, resources, user.id)
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    erase_profile(user)
    user.deletion_requested_at = resources.get_current_time()
