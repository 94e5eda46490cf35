"""The messages that processes exchange over Redis channels about the tours' sockets."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from byway.realtime.schemas import LivePosition
from byway.resources import Resources
from byway.tours.models import TourStatus


class FramePublished(BaseModel):
    kind: Literal["frame_published"] = "frame_published"
    frame_json: str
    recipient_id: UUID | None
    excluded_user_ids: frozenset[UUID]

    def is_addressed_to(self, user_id: UUID) -> bool:
        return self.recipient_id in (None, user_id) and user_id not in self.excluded_user_ids


class PositionStored(BaseModel):
    kind: Literal["position_stored"] = "position_stored"
    position: LivePosition


class PositionRemoved(BaseModel):
    kind: Literal["position_removed"] = "position_removed"
    user_id: UUID


class StatusChanged(BaseModel):
    kind: Literal["status_changed"] = "status_changed"
    status: TourStatus


class MembershipRevoked(BaseModel):
    kind: Literal["membership_revoked"] = "membership_revoked"
    user_id: UUID


class AuthRevoked(BaseModel):
    """Concerns the sockets of one user, or of one auth session, in every tour."""

    user_id: UUID | None = None
    auth_session_id: UUID | None = None


TourEvent = FramePublished | PositionStored | PositionRemoved | StatusChanged | MembershipRevoked
tour_event_adapter = TypeAdapter[TourEvent](Annotated[TourEvent, Field(discriminator="kind")])


def build_tour_channel(resources: Resources, tour_id: UUID) -> str:
    return resources.build_redis_key("tours", tour_id, "events")


def build_auth_channel(resources: Resources) -> str:
    return resources.build_redis_key("auth", "events")


async def publish_tour_event(resources: Resources, tour_id: UUID, event: TourEvent) -> None:
    await resources.redis.publish(build_tour_channel(resources, tour_id), event.model_dump_json())


async def publish_auth_event(resources: Resources, event: AuthRevoked) -> None:
    await resources.redis.publish(build_auth_channel(resources), event.model_dump_json())
