import pytest

from byway.users.models import User


async def search_nicknames(viewer, query):
    response = await viewer.get("/riders", params={"q": query})
    return [result["user"]["nickname"] for result in response.json()]


@pytest.mark.parametrize(
    ("nickname", "query"),
    [
        ("Jordi", "j"),
        ("Jordi", " JORD "),
        ("Jordi", "Ｊｏｒｄｉ"),
        ("Big Jordi", "jordi"),
        ("Núria", "nu"),
        ("Nuria", "nú"),
        ("La Núria", "nuria"),
        ("峠ライダー", "ライダー"),
        ("🏍️ Neus", "🏍"),
    ],
)
async def test_search_finds_nickname(rider, create_rider, nickname, query):
    await create_rider(nickname)

    assert await search_nicknames(rider, query) == [nickname]


async def test_search_ranks_exact_then_prefix_then_substring(rider, create_rider):
    await create_rider("Anapau")
    await create_rider("Paula")
    await create_rider("Pau")

    assert await search_nicknames(rider, "pau") == ["Pau", "Paula", "Anapau"]


@pytest.mark.parametrize("nicknames", [["Núria", "Nuria"], ["Nuria", "Núria"]])
async def test_search_ranks_typed_accents_first(rider, create_rider, nicknames):
    await create_rider("Nuria")
    await create_rider("Núria")

    assert await search_nicknames(rider, nicknames[0]) == nicknames


@pytest.mark.parametrize("query", ["art%", "art_", "\u200b", "rider1@example.com"])
async def test_search_matches_only_literal_nickname_text(rider, query):
    assert await search_nicknames(rider, query) == []


async def test_search_returns_at_most_twenty_riders(rider, insert_rows):
    await insert_rows(*(User(nickname=f"pau{n}", nickname_key=f"pau{n}") for n in range(21)))

    assert len(await search_nicknames(rider, "pau")) == 20


@pytest.mark.parametrize("query", ["", "a\x00", "a" * 61])
async def test_search_rejects_invalid_query(rider, query):
    assert (await rider.get("/riders", params={"q": query})).status_code == 422


async def test_search_result_has_friendship_state(rider, other_rider, create_friendship):
    await create_friendship(rider, other_rider)

    response = await rider.get("/riders", params={"q": "Jordi"})

    assert response.json()[0]["friendshipState"] == "friends"


@pytest.mark.parametrize("path", ["/riders?q=jordi", "/riders/{id}", "/friends"])
async def test_response_has_no_email_address(rider, other_rider, create_friendship, path):
    await create_friendship(rider, other_rider)

    response = await rider.get(path.format(id=other_rider.id))

    assert "Jordi" in response.text
    assert "@" not in response.text


async def test_own_profile_has_self_state(rider):
    assert (await rider.get(f"/riders/{rider.id}")).json()["friendshipState"] == "self"


@pytest.fixture
async def profile_with_friends(rider, other_rider, create_rider, create_friendship):
    """Of the two friends of `other_rider`, only Neus is also a friend of the viewer."""
    mutual_friend = await create_rider("Neus")
    await create_friendship(rider, mutual_friend)
    await create_friendship(mutual_friend, other_rider)
    await create_friendship(other_rider, await create_rider("Pau"))
    return (await rider.get(f"/riders/{other_rider.id}")).json()


def test_profile_counts_all_friends(profile_with_friends):
    assert profile_with_friends["friendCount"] == 2


def test_profile_names_only_mutual_friends(profile_with_friends):
    assert [friend["nickname"] for friend in profile_with_friends["mutualFriends"]] == ["Neus"]


async def test_profile_counts_only_finished_tours(rider, other_rider, insert_tour):
    await insert_tour(other_rider, status="finished")
    await insert_tour(other_rider, status="planned")

    assert (await rider.get(f"/riders/{other_rider.id}")).json()["finishedTourCount"] == 1


async def test_profile_of_deleted_account_is_404(rider, other_rider):
    await other_rider.delete("/users/me")

    assert (await rider.get(f"/riders/{other_rider.id}")).status_code == 404
