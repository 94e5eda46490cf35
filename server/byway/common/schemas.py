"""The base of every request and response body, and the field types that domains share."""

import re
import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

# Control characters other than tab and line breaks, lone surrogates and the two noncharacters
# that XML forbids. PostgreSQL cannot store NUL, and UTF-8 cannot encode a surrogate.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
LINE_BREAK_PATTERN = re.compile(r"\r\n?|\x85")
BYTE_ORDER_MARK = "\ufeff"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> object:
    """Trim and compose text as the app does. Both pass test-vectors/text.json."""
    if not isinstance(value, str):
        return value
    if match := FORBIDDEN_CHARACTER_PATTERN.search(value):
        raise ValueError(f"text contains the forbidden character U+{ord(match.group()):04X}")
    text = LINE_BREAK_PATTERN.sub("\n", value.replace(BYTE_ORDER_MARK, ""))
    return unicodedata.normalize("NFC", text).strip()


def normalize_line(value: object) -> object:
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Every field of riders' text takes one of these: Annotated[str, Field(max_length=60), SINGLE_LINE].
MULTI_LINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Coordinate(ApiModel):
    lat: Latitude
    lon: Longitude
