import math
import sys
from collections.abc import Sequence

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    Select,
    Text,
    case,
    func,
    literal,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.geometry import METERS_PER_DEGREE
from byway.common.schemas import Coordinate
from byway.places.models import Place, PlaceKind, PlaceTerm
from byway.places.ranking import COMPLETE_TERM_BONUS, DISTANCE_PENALTY, TYPO_PENALTY
from byway.places.terms import build_corrections, build_term

MAX_RESULT_COUNT = 10
# Bounds the work for a common prefix, such as "ca" or "restaurant".
MAX_TERM_COUNT_PER_RANGE = 5000
# A place can match with several terms, such as its name in many languages.
MAX_MATCHED_TERM_COUNT = 200
LAST_CHARACTER = chr(sys.maxunicode)

# These kinds name their surroundings. Any other place names only a point that is right at it.
AREA_KINDS = [
    PlaceKind.CITY,
    PlaceKind.TOWN,
    PlaceKind.VILLAGE,
    PlaceKind.HAMLET,
    PlaceKind.DISTRICT,
    PlaceKind.PASS,
]
MAX_AREA_DISTANCE_M = 10_000
MAX_POINT_OF_INTEREST_DISTANCE_M = 60


def build_distance_m(model: type[Place | PlaceTerm], origin: Coordinate) -> ColumnElement[float]:
    """An equirectangular approximation, which is accurate enough to compare places."""
    north = model.lat - origin.lat
    east = (model.lon - origin.lon) * math.cos(math.radians(origin.lat))
    return func.sqrt(north * north + east * east) * METERS_PER_DEGREE


def build_score(
    term: str, prefix: ColumnElement[str], bias: Coordinate | None
) -> ColumnElement[float]:
    score = (
        PlaceTerm.weight
        + case((PlaceTerm.term == prefix, COMPLETE_TERM_BONUS), else_=0)
        - case((prefix == term, 0), else_=TYPO_PENALTY)
    )
    if bias is None:
        return score
    return score - DISTANCE_PENALTY * func.log(1 + build_distance_m(PlaceTerm, bias) / 1000)


def select_matching_places(term: str, bias: Coordinate | None) -> Select[Place]:
    """`term` and each of its corrections are two index ranges: localities, and other places."""
    prefixes = [term, *build_corrections(term)]
    prefix = func.unnest(literal(prefixes, ARRAY(Text))).column_valued()
    is_locality = func.unnest(literal([True, False], ARRAY(Boolean))).column_valued(
        joins_implicitly=True
    )
    ranges = select(prefix.label("prefix"), is_locality.label("is_locality")).subquery()
    candidates = (
        select(PlaceTerm.place_id, build_score(term, ranges.c.prefix, bias).label("score"))
        .where(
            PlaceTerm.is_locality == ranges.c.is_locality,
            PlaceTerm.term.between(ranges.c.prefix, ranges.c.prefix.concat(LAST_CHARACTER)),
        )
        .order_by(PlaceTerm.term)
        .limit(MAX_TERM_COUNT_PER_RANGE)
        .lateral()
    )
    matches = (
        select(candidates)
        .join_from(ranges, candidates, true())
        .order_by(candidates.c.score.desc())
        .limit(MAX_MATCHED_TERM_COUNT)
        .subquery()
    )
    return (
        select(Place)
        .join(matches, matches.c.place_id == Place.id)
        .group_by(Place.id)
        .order_by(func.max(matches.c.score).desc(), func.length(Place.name), Place.id)
        .limit(MAX_RESULT_COUNT)
    )


async def find_places_by_name(
    session: AsyncSession, query: str, bias: Coordinate | None
) -> Sequence[Place]:
    term = build_term(query)
    if not term:
        return []
    return (await session.scalars(select_matching_places(term, bias))).all()


async def find_nearest_place(session: AsyncSession, point: Coordinate) -> Place | None:
    distance_m = build_distance_m(Place, point)
    max_distance_m = case(
        (Place.kind.in_(AREA_KINDS), MAX_AREA_DISTANCE_M), else_=MAX_POINT_OF_INTEREST_DISTANCE_M
    )
    lat_radius = MAX_AREA_DISTANCE_M / METERS_PER_DEGREE
    lon_radius = lat_radius / math.cos(math.radians(point.lat))
    return await session.scalar(
        select(Place)
        .where(
            Place.lat.between(point.lat - lat_radius, point.lat + lat_radius),
            Place.lon.between(point.lon - lon_radius, point.lon + lon_radius),
            distance_m <= max_distance_m,
        )
        .order_by(distance_m)
        .limit(1)
    )
