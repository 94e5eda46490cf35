"""A tour's score is the number of its members who joined in the last 7 days.

The score is stored so that the list can read an index. A membership change updates it at once,
and `jobs.refresh_popularity_scores` lowers it as joins age.
"""

from datetime import datetime, timedelta

from sqlalchemy import Select, func, select

from byway.tours.models import MemberStatus, Tour, TourMember

POPULARITY_PERIOD = timedelta(days=7)


def select_member_count() -> Select[int]:
    """Count the joined members of the enclosing statement's `Tour`."""
    return select(func.count()).where(
        TourMember.tour_id == Tour.id, TourMember.status == MemberStatus.JOINED
    )


def select_popularity_score(now: datetime) -> Select[int]:
    return select_member_count().where(TourMember.joined_at > now - POPULARITY_PERIOD)
