from http import HTTPStatus

from byway.common.errors import ApiError


class FriendRequestNotPendingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "friend_request_not_pending"
