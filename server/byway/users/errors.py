from http import HTTPStatus

from byway.common.errors import ApiError


class NicknameTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "nickname_taken"


class ProfileIncompleteError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "profile_incomplete"
