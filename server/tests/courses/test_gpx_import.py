import pytest

from tests.gpx.documents import build_gpx, build_points, build_track

TRACK_OF_1112_M = build_track(build_points("trkpt", 41, 41.01))
ROUTE_OF_2224_M = f"<rte>{build_points('rtept', 41, 41.02)}</rte>"
WAYPOINTS_OF_3336_M = build_points("wpt", 41, 41.03)
POINT_OF_YEAR_2000 = '<trkpt lat="41" lon="2"><time>2000-01-01T00:00:00Z</time></trkpt>'


def build_timed_points(tag, start_time, end_time):
    return (
        f'<{tag} lat="41" lon="2"><time>{start_time}</time></{tag}>'
        f'<{tag} lat="41.01" lon="2"><time>{end_time}</time></{tag}>'
    )


@pytest.mark.parametrize(
    ("body", "expected_distance_m"),
    [
        pytest.param(WAYPOINTS_OF_3336_M + ROUTE_OF_2224_M + TRACK_OF_1112_M, 1112, id="track"),
        pytest.param(WAYPOINTS_OF_3336_M + ROUTE_OF_2224_M + build_track(""), 2224, id="route"),
        pytest.param(WAYPOINTS_OF_3336_M, 3336, id="waypoints"),
    ],
)
async def test_geometry_is_tracks_else_routes_else_waypoints(import_gpx, body, expected_distance_m):
    assert (await import_gpx(build_gpx(body)))["distanceM"] == expected_distance_m


async def test_each_trkseg_becomes_segment(import_gpx):
    body = build_track(build_points("trkpt", 41, 41.01), build_points("trkpt", 42, 42.01))

    course = await import_gpx(build_gpx(body))

    assert [point["segmentIndex"] for point in course["points"]] == [0, 0, 1, 1]


async def test_each_rte_becomes_segment(import_gpx):
    course = await import_gpx(build_gpx(ROUTE_OF_2224_M * 2))

    assert [point["segmentIndex"] for point in course["points"]] == [0, 0, 1, 1]


async def test_points_keep_order_repetitions_and_outliers(import_gpx):
    course = await import_gpx(build_gpx(build_track(build_points("trkpt", 41.01, 41, 41, 60, 41))))

    assert [point["lat"] for point in course["points"]] == [41.01, 41, 41, 60, 41]


async def test_timestamps_give_start_and_duration(import_gpx):
    points = build_timed_points("trkpt", "2024-05-28T08:00:00Z", "2024-05-28T08:01:30Z")

    course = await import_gpx(build_gpx(build_track(points)))

    assert (course["startedAt"], course["durationS"]) == ("2024-05-28T08:00:00Z", 90)


async def test_first_point_from_unset_clock_does_not_date_course(import_gpx):
    points = build_timed_points("trkpt", "2024-05-28T08:00:00Z", "2024-05-28T08:01:30Z")

    course = await import_gpx(build_gpx(build_track(POINT_OF_YEAR_2000 + points)))

    assert course["startedAt"] == "2024-05-28T08:00:00Z"


@pytest.mark.parametrize(
    ("start_time", "end_time"),
    [
        pytest.param("", "", id="missing"),
        pytest.param("2024-05-28T08:00:00Z", "", id="partly missing"),
        pytest.param("2024-05-28T08:00:00Z", "2024-05-28T08:00:00Z", id="all equal"),
        pytest.param("2024-05-28T08:00:00Z", "2024-05-28T08:00:01Z", id="4,000 km/h"),
        pytest.param("1901-12-13T20:45:00Z", "1901-12-13T20:46:00Z", id="year 1901"),
        pytest.param("9999-12-31T23:00:00-12:00", "9999-12-31T23:01:00-12:00", id="year 9999"),
    ],
)
async def test_unusable_timestamps_become_null(import_gpx, start_time, end_time):
    points = build_timed_points("trkpt", start_time, end_time)

    course = await import_gpx(build_gpx(build_track(points)))

    assert [course["startedAt"], course["durationS"], course["points"][0]["ts"]] == [None] * 3


@pytest.mark.parametrize(("untimed_point_count", "expected_duration_s"), [(1, 480), (2, None)])
async def test_timestamps_count_if_90_percent_of_points_have_one(
    import_gpx, untimed_point_count, expected_duration_s
):
    timed_points = "".join(
        f'<trkpt lat="41.0{minute}" lon="2"><time>2024-05-28T08:0{minute}:00Z</time></trkpt>'
        for minute in range(9)
    )
    points = timed_points + build_points("trkpt", 41.09) * untimed_point_count

    assert (await import_gpx(build_gpx(build_track(points))))["durationS"] == expected_duration_s


async def test_planning_times_of_route_are_ignored(import_gpx):
    points = build_timed_points("rtept", "2024-05-28T08:00:00Z", "2024-05-28T08:01:30Z")

    assert (await import_gpx(build_gpx(f"<rte>{points}</rte>")))["durationS"] is None


async def test_absurd_elevation_becomes_null(import_gpx):
    points = '<trkpt lat="41" lon="2"><ele>1e25</ele></trkpt>' + build_points("trkpt", 41.01)

    course = await import_gpx(build_gpx(build_track(points)))

    assert course["points"][0]["alt"] is None


@pytest.mark.parametrize(
    ("document_name", "file_name", "expected_name"),
    [
        ("Ordal\n  pass", "ride.gpx", "Ordal pass"),
        ("x" * 61, "ride.gpx", "x" * 60),
        ("", "Sunday ride.gpx", "Sunday ride"),
        ("", "To%20Gav%C3%A0.gpx", "To Gavà"),
        ("", " .gpx", "Imported course"),
    ],
)
async def test_name_comes_from_document_else_file_name(
    import_gpx, document_name, file_name, expected_name
):
    content = build_gpx(f"<metadata><name>{document_name}</name></metadata>{TRACK_OF_1112_M}")

    assert (await import_gpx(content, file_name))["name"] == expected_name


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "gpx_malformed", id="no bytes"),
        pytest.param(build_gpx(TRACK_OF_1112_M)[:-20], "gpx_malformed", id="truncated"),
        pytest.param(b"<kml/>", "gpx_format_unsupported", id="KML"),
        pytest.param(build_gpx(""), "gpx_empty", id="no points"),
        pytest.param(build_gpx(build_points("wpt", 91)), "gpx_coordinate_invalid", id="lat 91"),
        pytest.param(build_gpx(build_points("wpt", 41)), "course_too_short", id="one point"),
        pytest.param(
            build_gpx(build_track(POINT_OF_YEAR_2000)), "course_too_short", id="one timed point"
        ),
        pytest.param(
            build_gpx(build_points("wpt", 41) * 200_001),
            "course_point_limit_exceeded",
            id="200,001 points",
        ),
    ],
)
async def test_refusal_names_cause(import_gpx, content, expected_code):
    assert (await import_gpx(content))["code"] == expected_code


async def test_request_without_file_is_invalid(rider):
    response = await rider.post("/courses/import", data={"file": "text"})

    assert (response.status_code, response.json()["field"]) == (422, "file")


async def test_malformed_multipart_body_is_invalid(rider):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await rider.post("/courses/import", content=b"not multipart", headers=headers)

    assert response.json()["code"] == "invalid_input"
