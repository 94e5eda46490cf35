"""The parts of a search result's score. The highest sum ranks first."""

from byway.places.models import PlaceKind

WEIGHT_BY_KIND = {
    PlaceKind.CITY: 9.0,
    PlaceKind.TOWN: 8.0,
    PlaceKind.VILLAGE: 6.5,
    PlaceKind.PASS: 4.5,
    PlaceKind.HAMLET: 4.0,
    PlaceKind.DISTRICT: 3.5,
    PlaceKind.VIEWPOINT: 3.0,
    PlaceKind.ATTRACTION: 3.0,
    PlaceKind.STATION: 2.5,
    PlaceKind.REST_AREA: 2.0,
    PlaceKind.FUEL: 1.5,
    PlaceKind.CAFE: 1.0,
    PlaceKind.RESTAURANT: 1.0,
    PlaceKind.LODGING: 1.0,
}
# The query matches from the first letter of a name, with no word omitted.
FULL_NAME_BONUS = 1.5
# The query is the whole term and not only its prefix.
COMPLETE_TERM_BONUS = 2.0
TYPO_PENALTY = 6.0
# Subtracted each time the distance from the rider's map grows tenfold.
DISTANCE_PENALTY = 1.0
