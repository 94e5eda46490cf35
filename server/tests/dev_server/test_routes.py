from unittest.mock import ANY

import pytest

from dev.server.application import create_dev_app


@pytest.fixture
async def app(settings):
    app = create_dev_app(settings)
    async with app.router.lifespan_context(app):
        yield app


async def test_emails_are_listed_by_recipient(guest):
    await guest.post("/auth/codes", json={"email": "marta@example.com"})
    await guest.post("/auth/codes", json={"email": "jordi@example.com"})

    response = await guest.get("/dev/emails", params={"to": "Marta@example.com"})

    assert response.json() == [{"to": "marta@example.com", "subject": ANY, "body": ANY}]


async def test_simulated_riders_appear_in_the_ride(rider, insert_tour, open_socket):
    tour = await insert_tour(rider, status="live")
    tour_socket = await open_socket(rider, tour.id)
    await tour_socket.receive_frame("position")

    await rider.put(f"/dev/tours/{tour.id}/simulated-ride", json={"speedMps": 15})

    assert (await tour_socket.receive_frame("position"))["positions"][0]["speedMps"] == 15
