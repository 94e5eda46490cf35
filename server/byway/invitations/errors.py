from http import HTTPStatus

from byway.common.errors import ApiError


class InviteeNotFriendError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "invitee_not_friend"
