"""Writes extracted places and their search terms to PostgreSQL."""

import math
from collections.abc import Iterable, Iterator, Sequence
from itertools import count

import shapely
from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from byway.common.database import Database
from byway.places.extraction import OsmPlace
from byway.places.models import Place, PlaceKind, PlaceTerm
from byway.places.ranking import FULL_NAME_BONUS, WEIGHT_BY_KIND
from byway.places.terms import build_partial_terms, build_term

LOCALITY_KINDS = {PlaceKind.CITY, PlaceKind.TOWN, PlaceKind.VILLAGE}

type Row = tuple[object, ...]


def project_to_plane(place: OsmPlace) -> tuple[float, float]:
    """Mercator's projection, in which the nearest neighbour is also the nearest on the ground."""
    return math.radians(place.lon), math.asinh(math.tan(math.radians(place.lat)))


def find_localities(places: Sequence[OsmPlace]) -> list[str | None]:
    localities = [place for place in places if place.kind in LOCALITY_KINDS]
    if not localities:
        return [None] * len(places)
    tree = shapely.STRtree(shapely.points([project_to_plane(place) for place in localities]))
    indexes = tree.nearest(shapely.points([project_to_plane(place) for place in places]))
    return [
        None if place.kind in LOCALITY_KINDS else localities[index].name
        for place, index in zip(places, indexes, strict=True)
    ]


def calculate_term_weights(place: OsmPlace) -> dict[str, float]:
    names = {place.name, *place.other_names}
    weight = WEIGHT_BY_KIND[place.kind]
    partial_terms = {term: weight for name in names for term in build_partial_terms(name)}
    return partial_terms | {build_term(name): weight + FULL_NAME_BONUS for name in names}


def build_place_rows(places: Sequence[OsmPlace]) -> Iterator[Row]:
    localities = find_localities(places)
    for place_id, place in enumerate(places):
        yield place_id, place.name, place.kind, localities[place_id], place.lat, place.lon


def build_term_rows(places: Sequence[OsmPlace]) -> Iterator[Row]:
    term_ids = count()
    for place_id, place in enumerate(places):
        is_locality = place.kind in LOCALITY_KINDS
        for term, weight in calculate_term_weights(place).items():
            yield next(term_ids), term, place_id, is_locality, weight, place.lat, place.lon


async def replace_rows(
    session: AsyncSession, model: type[Place | PlaceTerm], rows: Iterable[Row]
) -> None:
    """Load `rows`, whose values are in the order of the model's columns, with COPY."""
    # TRUNCATE would block searches until the transaction ends.
    await session.execute(delete(model))
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    await connection.driver_connection.copy_records_to_table(
        model.__tablename__, columns=model.__table__.columns.keys(), records=rows
    )


async def replace_places(session: AsyncSession, places: Sequence[OsmPlace]) -> None:
    await replace_rows(session, Place, build_place_rows(places))
    await replace_rows(session, PlaceTerm, build_term_rows(places))


async def vacuum_places(database: Database) -> None:
    """A search reads the index alone only after VACUUM has marked the new rows as visible."""
    async with database.engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(text("VACUUM ANALYZE places, place_terms"))
