import pytest

from byway.friends.models import Friendship, FriendshipStatus


@pytest.fixture
def create_friendship(insert_rows):
    """Make two riders friends, without the notifications that the API would create."""

    async def insert_friendship(requester, addressee):
        await insert_rows(
            Friendship(
                requester_id=requester.user.id,
                addressee_id=addressee.user.id,
                status=FriendshipStatus.ACCEPTED,
            )
        )

    return insert_friendship
