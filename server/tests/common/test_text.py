"""The app's tests run on the same vectors."""

import json
from operator import itemgetter
from pathlib import Path
from typing import Annotated

import pytest
from pydantic import Field, TypeAdapter, ValidationError

from byway.common.schemas import MULTI_LINE

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors" / "text.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS["valid"], ids=itemgetter("name"))
def test_text_fits_field_of_exactly_its_length(vector):
    length_limits = Field(min_length=vector["length"], max_length=vector["length"])
    field = TypeAdapter(Annotated[str, length_limits, MULTI_LINE])

    assert field.validate_python(vector["text"]) == vector["normalized"]


@pytest.mark.parametrize("vector", VECTORS["forbidden"], ids=itemgetter("name"))
def test_forbidden_character_is_named(vector):
    with pytest.raises(ValidationError, match=r"forbidden character U\+[0-9A-F]{4}"):
        TypeAdapter(Annotated[str, MULTI_LINE]).validate_python(vector["text"])
