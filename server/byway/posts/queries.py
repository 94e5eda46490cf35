from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from byway.common.errors import NotFoundError
from byway.posts.models import Post
from byway.users.visibility import is_user_visible_to


def select_visible_posts(viewer_id: UUID) -> Select[Post]:
    return (
        select(Post)
        .join(Post.author)
        .where(is_user_visible_to(viewer_id))
        .options(contains_eager(Post.author))
    )


async def get_visible_post(
    session: AsyncSession, post_id: UUID, viewer_id: UUID, *, for_update: bool = False
) -> Post:
    statement = select_visible_posts(viewer_id).where(Post.id == post_id)
    post = await session.scalar(statement.with_for_update(of=Post) if for_update else statement)
    if post is None:
        raise NotFoundError(f"post_id={post_id} does not exist or is not accessible")
    return post
