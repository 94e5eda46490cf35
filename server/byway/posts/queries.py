from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from byway.posts.models import Post
from byway.users.visibility import is_user_visible_to


def select_visible_posts(viewer_id: UUID) -> Select[Post]:
    return (
        select(Post)
        .join(Post.author)
        .where(is_user_visible_to(viewer_id))
        .options(contains_eager(Post.author))
    )
