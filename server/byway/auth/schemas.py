import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, Field

from byway.common.schemas import SINGLE_LINE, ApiModel
from byway.users.schemas import CurrentUserResponse

CODE_LENGTH = 6


def normalize_pasted_text(text: str) -> str:
    """Convert full-width forms to ASCII, and drop invisible formatting characters."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(item for item in characters if unicodedata.category(item) != "Cf").strip()


def normalize_email(value: object) -> object:
    if not isinstance(value, str):
        return value
    return normalize_pasted_text(value).lower().removeprefix("mailto:")


def normalize_code(value: object) -> object:
    if not isinstance(value, str):
        return value
    return normalize_pasted_text(value).replace(" ", "").replace("-", "")


# EmailStr also reduces "Name <address>" to the address.
EmailAddress = Annotated[EmailStr, BeforeValidator(normalize_email), SINGLE_LINE]
Code = Annotated[str, Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(normalize_code)]


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    code: Code


class SignInResponse(ApiModel):
    token: str
    user: CurrentUserResponse
