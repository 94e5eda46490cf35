"""The routes of all domains."""

from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from byway.auth.router import router as auth_router
from byway.chat.router import router as chat_router
from byway.common.error_schema import ErrorResponse
from byway.courses.router import router as courses_router
from byway.friends.router import router as friends_router
from byway.health.router import router as health_router
from byway.invitations.router import router as invitations_router
from byway.media.router import router as media_router
from byway.moderation.router import router as moderation_router
from byway.notifications.router import router as notifications_router
from byway.places.router import router as places_router
from byway.posts.router import router as posts_router
from byway.push.router import router as push_router
from byway.realtime.router import router as realtime_router
from byway.routing.router import router as routing_router
from byway.stamps.router import router as stamps_router
from byway.tours.router import router as tours_router
from byway.users.router import router as users_router


def build_operation_id(route: APIRoute) -> str:
    """The route function's name becomes the name of the generated client's function."""
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=build_operation_id,
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
)
api_router.include_router(health_router)
api_router.include_router(auth_router)
api_router.include_router(users_router)
api_router.include_router(friends_router)
api_router.include_router(moderation_router)
api_router.include_router(routing_router)
api_router.include_router(places_router)
api_router.include_router(tours_router)
api_router.include_router(invitations_router)
api_router.include_router(realtime_router)
api_router.include_router(chat_router)
api_router.include_router(notifications_router)
api_router.include_router(push_router)
api_router.include_router(courses_router)
api_router.include_router(stamps_router)
api_router.include_router(media_router)
api_router.include_router(posts_router)
