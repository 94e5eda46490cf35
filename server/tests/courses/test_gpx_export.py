async def test_course_is_written_as_gpx_1_1(rider, create_course):
    points = [
        {"lat": 41.3, "lon": 1.9, "ts": 1_780_000_000_000, "alt": 12.5},
        {"lat": 41.4, "lon": -0.00001, "ts": 1_780_009_000_000},
    ]
    course = await create_course(rider, name="Gavà & back", points=points)

    response = await rider.get(f"/courses/{course['id']}/gpx")

    assert response.headers["Content-Type"] == "application/gpx+xml"
    assert response.text == (
        "<?xml version='1.0' encoding='UTF-8'?>\n"
        '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Byway">'
        "<metadata><name>Gavà &amp; back</name></metadata>"
        "<trk><name>Gavà &amp; back</name><trkseg>"
        '<trkpt lat="41.300000000" lon="1.900000000">'
        "<ele>12.5</ele><time>2026-05-28T20:26:40Z</time></trkpt>\n"
        '<trkpt lat="41.400000000" lon="-0.000010000"><time>2026-05-28T22:56:40Z</time></trkpt>\n'
        "</trkseg></trk></gpx>"
    )
