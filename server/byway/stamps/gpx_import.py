from pydantic import ValidationError

from byway.common.errors import InvalidInputError
from byway.gpx.document import GpxPoint
from byway.gpx.errors import GpxEmptyError
from byway.gpx.parser import parse_gpx
from byway.stamps.schemas import DEFAULT_SPOT_RADIUS_M, StampSpotDraft, StampTourDraft


def format_validation_error(error: ValidationError) -> str:
    return "; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())


def build_spot_draft(waypoint: GpxPoint) -> StampSpotDraft:
    try:
        return StampSpotDraft(name=waypoint.name or "", lat=waypoint.lat, lon=waypoint.lon)
    except ValidationError as error:
        raise InvalidInputError(
            f"<wpt> at lat={waypoint.lat}, lon={waypoint.lon}: {format_validation_error(error)}"
        ) from error


def parse_stamp_tour(
    content: bytes,
    *,
    title: str | None = None,
    description: str | None = None,
    radius_m: int = DEFAULT_SPOT_RADIUS_M,
) -> StampTourDraft:
    """Make a spot of each GPX waypoint. `title` and `description` default to the file's own."""
    document = parse_gpx(content)
    if not document.waypoints:
        raise GpxEmptyError("file has no <wpt> elements; routes and tracks do not become spots")
    spots = [build_spot_draft(waypoint) for waypoint in document.waypoints]
    title = title or document.name
    if title is None:
        raise InvalidInputError("file has no <name> in its metadata; pass --title")
    try:
        return StampTourDraft(
            title=title,
            description=description or document.description or "",
            radius_m=radius_m,
            spots=spots,
        )
    except ValidationError as error:
        raise InvalidInputError(format_validation_error(error)) from error
