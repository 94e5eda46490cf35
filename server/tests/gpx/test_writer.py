from datetime import UTC, datetime

from byway.gpx.document import GpxDocument, GpxPoint
from byway.gpx.parser import parse_gpx
from byway.gpx.writer import write_gpx

MARKUP = '</name> & "峠" ]]>'


def test_document_with_markup_in_its_text_is_read_back_unchanged():
    point = GpxPoint(41.3, -1.9, 12.5, datetime(2026, 5, 28, 8, 0, 0, 123_000, UTC), MARKUP)
    document = GpxDocument(
        name=MARKUP,
        description=MARKUP,
        waypoints=[point],
        routes=[[point], [point]],
        track_segments=[[point], [point]],
    )

    assert parse_gpx(write_gpx(document)) == document
