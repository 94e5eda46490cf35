"""A conversation in Marta's first live, planned and finished tour."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from byway.chat.models import ChatMessage, MessageKind
from byway.chat.schemas import ChatMessageRequest
from byway.resources import Resources
from byway.tours.models import TourStatus
from byway.tours.schemas import TourPage, TourResponse
from dev.server.riders import Rider
from dev.server.seed.riders import RidersByNickname


@dataclass(frozen=True)
class DemoMessage:
    age: timedelta
    # The host has index 0.
    member_index: int
    text: str
    kind: MessageKind = MessageKind.TEXT


MESSAGES_BY_TOUR_STATUS = {
    TourStatus.FINISHED: [
        DemoMessage(timedelta(days=6, minutes=40), 1, "Home safe. That last descent was superb."),
        DemoMessage(timedelta(days=6, minutes=25), 2, "Same again next month?"),
        DemoMessage(timedelta(days=6), 0, "Already planning it. Thanks for coming, everyone!"),
    ],
    TourStatus.PLANNED: [
        DemoMessage(timedelta(hours=26), 0, "The route is up. No highways and plenty of bends."),
        DemoMessage(timedelta(hours=25), 1, "Count me in. Is there fuel on the way?"),
        DemoMessage(timedelta(hours=24), 0, "Only near the end, so arrive with a full tank."),
        DemoMessage(timedelta(minutes=51), 2, "The forecast says dry, but cold before ten."),
        DemoMessage(timedelta(minutes=50), 2, "Winter gloves it is."),
    ],
    TourStatus.LIVE: [
        DemoMessage(timedelta(minutes=80), 0, "Full tanks, please. We leave on the hour."),
        DemoMessage(timedelta(minutes=52), 2, "Damp in the shade this morning, take it easy."),
        DemoMessage(timedelta(minutes=40), 1, "Five minutes away!"),
        DemoMessage(timedelta(minutes=6), 2, "Need fuel", MessageKind.NEED_FUEL),
        DemoMessage(timedelta(minutes=4), 0, "We'll stop in the next town."),
    ],
}


async def fetch_first_tour(rider: Rider, status: TourStatus) -> TourResponse:
    list_path = "/tours/past" if status is TourStatus.FINISHED else "/tours/upcoming"
    summaries = TourPage.model_validate_json((await rider.get(list_path)).content).items
    tour_id = next(summary.id for summary in summaries if summary.status is status)
    return TourResponse.model_validate_json((await rider.get(f"/tours/{tour_id}")).content)


async def seed_message(
    sender: Rider, resources: Resources, tour: TourResponse, message: DemoMessage
) -> None:
    request = ChatMessageRequest(
        client_id=uuid4(), text=message.text, kind=message.kind, position=tour.waypoints[1]
    )
    response = await sender.post(f"/tours/{tour.id}/messages", json=request.model_dump(mode="json"))
    message_id = response.raise_for_status().json()["id"]
    # The API has no way to backdate a message.
    created_at = resources.get_current_time() - message.age
    statement = update(ChatMessage).filter_by(id=message_id).values(created_at=created_at)
    async with resources.database.open_transaction() as session:
        await session.execute(statement)


async def seed_chat(riders: RidersByNickname, resources: Resources) -> None:
    rider_by_id = {rider.user.id: rider for rider in riders.values()}
    for status, messages in MESSAGES_BY_TOUR_STATUS.items():
        tour = await fetch_first_tour(riders["Marta"], status)
        for message in messages:
            sender = rider_by_id[tour.first_members[message.member_index].user.id]
            await seed_message(sender, resources, tour, message)
