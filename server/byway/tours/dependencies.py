"""The tour in a request's path, locked until the commit.

Every change to a tour or its members holds this lock, so concurrent changes apply one at a time.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import SessionDependency
from byway.tours.access import get_previewable_tour, lock_tours, require_host
from byway.tours.models import Tour


async def lock_previewable_tour(
    tour_id: UUID, user: CurrentUser, session: SessionDependency
) -> Tour:
    # The access check is a second statement, so that it sees what the previous holder committed.
    await lock_tours(session, Tour.id == tour_id)
    return await get_previewable_tour(session, tour_id, user.id)


LockedTour = Annotated[Tour, Depends(lock_previewable_tour)]


async def lock_hosted_tour(tour_id: UUID, user: CurrentUser, session: SessionDependency) -> Tour:
    tour = await lock_previewable_tour(tour_id, user, session)
    require_host(tour, user.id)
    return tour


LockedHostedTour = Annotated[Tour, Depends(lock_hosted_tour)]
