from sqlalchemy import select, update

from byway.resources import Resources
from byway.tours.access import lock_tours
from byway.tours.lifecycle import finish_tour
from byway.tours.models import MAX_RIDE_DURATION, Tour, TourStatus
from byway.tours.popularity import select_popularity_score


async def finish_overdue_tours(resources: Resources) -> None:
    is_overdue = Tour.started_at <= resources.get_current_time() - MAX_RIDE_DURATION
    async with resources.database.open_transaction() as session:
        for tour in await lock_tours(session, Tour.status == TourStatus.LIVE, is_overdue):
            await finish_tour(session, resources, tour)


async def refresh_popularity_scores(resources: Resources) -> None:
    current_score = select_popularity_score(resources.get_current_time()).scalar_subquery()
    # A locked tour is being changed by a request. It is left to that request or the next sweep.
    outdated_tour_ids = (
        select(Tour.id)
        .where(Tour.popularity_score > 0, Tour.popularity_score > current_score)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with resources.database.open_transaction() as session:
        # Counting in a second statement includes every join that committed before the lock.
        for tour_id in await session.scalars(outdated_tour_ids):
            await session.execute(
                update(Tour).where(Tour.id == tour_id).values(popularity_score=current_score)
            )
