"""The OpenAPI description of the body that `ApiError.build_body` produces."""

from pydantic import Field
from pydantic.config import JsonDict

from byway.common.errors import ApiError
from byway.common.schemas import ApiModel


def add_error_codes(schema: JsonDict) -> None:
    """List every code, so that the app fails to compile when it lacks the text for one."""
    schema["enum"] = [*sorted(error_class.code for error_class in ApiError.__subclasses__())]


class ErrorResponse(ApiModel):
    code: str = Field(json_schema_extra=add_error_codes)
    message: str
    field: str | None = Field(default=None, description="The input that failed validation")
    leg_index: int | None = Field(default=None, description="The route leg that failed")
    point_index: int | None = Field(default=None, description="The point without a nearby road")
    max_bytes: int | None = Field(default=None, description="The size limit that was exceeded")
    retry_after_s: int | None = Field(default=None, description="When the rate limit resets")
