from http import HTTPStatus

from byway.common.errors import ApiError


class CourseTooShortError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "course_too_short"


class CoursePointLimitExceededError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "course_point_limit_exceeded"


class CourseIdTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "course_id_taken"
