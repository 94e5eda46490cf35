from tests.chat.requests import fetch_history_page, list_message_texts, post_message


async def test_new_message_does_not_shift_next_page(rider, live_tour):
    for text in ["1", "2", "3", "4"]:
        await post_message(rider, live_tour, text)
    first_page = await fetch_history_page(rider, live_tour, limit=2)

    await post_message(rider, live_tour, "5")

    assert await list_message_texts(rider, live_tour, cursor=first_page["nextCursor"]) == ["2", "1"]


async def test_history_excludes_other_tours(rider, live_tour, insert_tour):
    await post_message(rider, await insert_tour(rider))

    assert await list_message_texts(rider, live_tour) == []


async def test_history_hides_deleted_account(rider, other_rider, live_tour):
    await post_message(other_rider, live_tour)

    await other_rider.delete("/users/me")

    assert await list_message_texts(rider, live_tour) == []
