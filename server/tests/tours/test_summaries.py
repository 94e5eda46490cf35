from datetime import UTC, datetime


async def test_summary_has_fields_of_tour_card(rider, other_rider, insert_tour):
    await rider.patch("/users/me", json={"bikeModel": "Tracer 9"})
    tour = await insert_tour(rider, start_at=datetime(2100, 5, 5, 7, tzinfo=UTC))
    host = {"id": rider.id, "nickname": "Marta", "bikeModel": "Tracer 9", "photoUrl": None}

    [summary] = (await other_rider.get("/tours/popular")).json()

    assert summary == {
        "id": str(tour.id),
        "hostId": rider.id,
        "host": host,
        "title": "Garraf bends",
        "startAt": "2100-05-05T07:00:00Z",
        "visibility": "public",
        "status": "planned",
        "distanceM": 7250,
        "durationS": 600,
        "memberCount": 1,
        "thumbnailPolyline": tour.thumbnail_polyline,
        "startName": "Gavà",
        "endName": "Begues",
        "viewerStatus": None,
        "firstMembers": [{"user": host, "joinOrder": 0}],
    }


async def test_summary_has_first_three_members_of_its_own_tour(rider, create_rider, insert_tour):
    members = [await create_rider(nickname) for nickname in ("Jordi", "Neus", "Pau")]
    await insert_tour(rider, members=members)
    await insert_tour(members[2])

    tours = (await rider.get("/tours/popular")).json()

    assert [[member["user"]["nickname"] for member in tour["firstMembers"]] for tour in tours] == [
        ["Marta", "Jordi", "Neus"],
        ["Pau"],
    ]


async def test_summary_has_status_of_viewer(rider, other_rider, insert_tour):
    await insert_tour(other_rider, members=[rider])
    await insert_tour(other_rider)

    tours = (await rider.get("/tours/popular")).json()

    assert [tour["viewerStatus"] for tour in tours] == ["joined", None]


async def test_summary_omits_blocked_member(
    rider, other_rider, create_rider, insert_tour, create_block
):
    await insert_tour(await create_rider("Neus"), members=[other_rider])
    await create_block(other_rider, rider)

    [summary] = (await rider.get("/tours/popular")).json()

    assert [member["user"]["nickname"] for member in summary["firstMembers"]] == ["Neus"]
