from pydantic import Field

from byway.common.schemas import ApiModel
from byway.places.models import PlaceKind


class PlaceResponse(ApiModel):
    name: str
    kind: PlaceKind
    locality: str | None = Field(description="The nearest city, town or village")
    lat: float
    lon: float
