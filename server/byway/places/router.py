from typing import Annotated

from fastapi import APIRouter, Depends, Query

from byway.auth.dependencies import CurrentUser
from byway.common.dependencies import ResourcesDependency, SessionDependency
from byway.common.errors import NotFoundError
from byway.common.schemas import Coordinate, Latitude, Longitude
from byway.places.schemas import PlaceResponse
from byway.places.service import MAX_AREA_DISTANCE_M, find_nearest_place, find_places_by_name


async def record_search(user: CurrentUser, resources: ResourcesDependency) -> None:
    await resources.rate_limiter.record_request(
        resources.settings.rate_limit_searches, action="place_searches", subject=user.id
    )


router = APIRouter(prefix="/places", tags=["places"], dependencies=[Depends(record_search)])


@router.get("")
async def search_places(
    q: Annotated[str, Query(max_length=100)],
    session: SessionDependency,
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> list[PlaceResponse]:
    """Best match first. With both `lat` and `lon`, nearby places rank higher."""
    bias = None if lat is None or lon is None else Coordinate(lat=lat, lon=lon)
    places = await find_places_by_name(session, q, bias)
    return [PlaceResponse.model_validate(place) for place in places]


@router.get("/nearest")
async def get_nearest_place(
    point: Annotated[Coordinate, Query()], session: SessionDependency
) -> PlaceResponse:
    """The place that a point on the map is named after."""
    place = await find_nearest_place(session, point)
    if place is None:
        raise NotFoundError(f"no place is within {MAX_AREA_DISTANCE_M=}")
    return PlaceResponse.model_validate(place)
