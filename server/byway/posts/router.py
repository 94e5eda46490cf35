from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.pagination import PageRequestDependency
from byway.posts import service
from byway.posts.queries import get_visible_post
from byway.posts.responses import build_post_responses
from byway.posts.schemas import PostCreateRequest, PostPage, PostResponse, PostUpdateRequest

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
async def list_posts(
    user: CurrentUser,
    session: SessionDependency,
    page_request: PageRequestDependency,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
) -> PostPage:
    """The posts of every rider, or of `authorId`, newest first."""
    return await service.list_posts(session, user.id, page_request, author_id=author_id)


@router.post("", status_code=HTTPStatus.CREATED)
async def publish_post(
    body: PostCreateRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> PostResponse:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_posts, action="posts", subject=user.id
    )
    post = await service.publish_post(session, resources, user.id, body)
    [response] = await build_post_responses(session, [post], user.id)
    return response


@router.get("/{post_id}")
async def get_post(post_id: UUID, user: CurrentUser, session: SessionDependency) -> PostResponse:
    post = await get_visible_post(session, post_id, user.id)
    [response] = await build_post_responses(session, [post], user.id)
    return response


@router.patch("/{post_id}")
async def edit_post(
    post_id: UUID,
    body: PostUpdateRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> PostResponse:
    post = await service.edit_post(session, resources, post_id, user.id, body)
    [response] = await build_post_responses(session, [post], user.id)
    return response


@router.delete("/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_post(
    post_id: UUID, user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> None:
    post = await service.lock_own_post(session, post_id, user.id)
    await service.remove_post(session, resources, post)
