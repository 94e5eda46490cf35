from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.errors import ForbiddenError, InvalidInputError
from byway.common.pagination import PageRequest, fetch_page
from byway.courses.popularity import adjust_post_reference_counts
from byway.courses.queries import get_visible_course
from byway.media.service import release_photos, retain_photos
from byway.posts.models import Post
from byway.posts.queries import get_visible_post, select_visible_posts
from byway.posts.responses import build_post_responses
from byway.posts.schemas import PostCreateRequest, PostPage, PostUpdateRequest
from byway.resources import Resources
from byway.tours.access import get_visible_tour


async def list_posts(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest, *, author_id: UUID | None
) -> PostPage:
    statement = select_visible_posts(viewer_id)
    if author_id is not None:
        statement = statement.where(Post.author_id == author_id)
    posts, next_cursor = await fetch_page(
        session, statement, page_request, time_column=Post.created_at, id_column=Post.id
    )
    items = await build_post_responses(session, posts, viewer_id)
    return PostPage(items=items, next_cursor=next_cursor)


async def lock_own_post(session: AsyncSession, post_id: UUID, user_id: UUID) -> Post:
    post = await get_visible_post(session, post_id, user_id, for_update=True)
    if post.author_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the author of post_id={post_id}")
    return post


async def set_photos(
    session: AsyncSession, resources: Resources, post: Post, photo_urls: list[str]
) -> None:
    await retain_photos(session, resources, post.author_id, photo_urls)
    await release_photos(session, resources, post.photo_urls)
    post.photo_urls = photo_urls


async def set_linked_tour(session: AsyncSession, post: Post, tour_id: UUID | None) -> None:
    if tour_id is not None:
        await get_visible_tour(session, tour_id, post.author_id)
    post.tour_id = tour_id


async def set_linked_course(session: AsyncSession, post: Post, course_id: UUID | None) -> None:
    if course_id is not None:
        await get_visible_course(session, course_id, post.author_id)
    await adjust_post_reference_counts(
        session, linked_ids=[course_id], unlinked_ids=[post.course_id]
    )
    post.course_id = course_id


async def edit_post(
    session: AsyncSession,
    resources: Resources,
    post_id: UUID,
    user_id: UUID,
    update: PostUpdateRequest,
) -> Post:
    post = await lock_own_post(session, post_id, user_id)
    if "text" in update.model_fields_set:
        post.text = update.text
    if "photo_urls" in update.model_fields_set:
        await set_photos(session, resources, post, update.photo_urls)
    if "tour_id" in update.model_fields_set:
        await set_linked_tour(session, post, update.tour_id)
    if "course_id" in update.model_fields_set:
        await set_linked_course(session, post, update.course_id)

    if not post.text and not post.photo_urls:
        raise InvalidInputError("text and photoUrls are both empty", field="text")
    if post.tour_id and post.course_id:
        raise InvalidInputError("tourId and courseId are both set", field="courseId")
    return post


async def publish_post(
    session: AsyncSession, resources: Resources, user_id: UUID, request: PostCreateRequest
) -> Post:
    # Editing an empty row gives a first attempt, a retry and an edit the same rules and counts.
    await session.execute(
        insert(Post)
        .values(id=request.id, author_id=user_id, text="", photo_urls=[])
        .on_conflict_do_nothing()
    )
    return await edit_post(session, resources, request.id, user_id, request)


async def remove_post(session: AsyncSession, resources: Resources, post: Post) -> None:
    """Delete `post` for everyone, with its photo files and its point in a course's score."""
    # A concurrent deletion returns no row here, so the counts are lowered once.
    deleted_rows = await session.execute(
        delete(Post).where(Post.id == post.id).returning(Post.photo_urls, Post.course_id)
    )
    for photo_urls, course_id in deleted_rows:
        await release_photos(session, resources, photo_urls)
        await adjust_post_reference_counts(session, unlinked_ids=[course_id])


async def delete_user_posts(session: AsyncSession, author_id: UUID) -> None:
    """Leaves the photos to `delete_user_photos`, which releases them in one statement."""
    course_ids = await session.scalars(
        delete(Post).where(Post.author_id == author_id).returning(Post.course_id)
    )
    await adjust_post_reference_counts(session, unlinked_ids=course_ids)
