"""Nicknames are compared as riders see them: without case, width or invisible characters."""

import re
import unicodedata

MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 20

# These come along with copied text, or are used to make a name look empty or reversed: controls,
# the soft hyphen, zero-width spaces, direction marks, Hangul fillers and the blank Braille cell.
BLANK_CHARACTER_PATTERN = re.compile(
    r"[\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u200b\u200e\u200f\u202a-\u202e"
    r"\u2060-\u206f\u2800\u3164\ufeff\uffa0\ufff0-\ufffc\U0001bca0-\U0001bca3"
    r"\U0001d173-\U0001d17a]"
)
# Joiners, variation selectors and tags are invisible too, but emoji and several scripts need them.
SHAPING_CHARACTER_PATTERN = re.compile(
    r"[\u180b-\u180f\u200c\u200d\ufe00-\ufe0f\U000e0000-\U000e0fff]"
)
ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")
# The SQL form of `remove_accents(nickname_key)`.
SEARCH_KEY_SQL = (
    r"normalize(regexp_replace(normalize(nickname_key, NFD), '[\u0300-\u036f]', '', 'g'), NFC)"
)


def remove_blank_characters(value: object) -> object:
    return BLANK_CHARACTER_PATTERN.sub("", value) if isinstance(value, str) else value


def extract_visible_text(nickname: str) -> str:
    text = SHAPING_CHARACTER_PATTERN.sub("", BLANK_CHARACTER_PATTERN.sub("", nickname))
    return " ".join(text.split())


def validate_visible_length(nickname: str) -> str:
    visible_length = len(extract_visible_text(nickname))
    if visible_length < MIN_NICKNAME_LENGTH:
        raise ValueError(f"{visible_length=} is below {MIN_NICKNAME_LENGTH=}")
    return nickname


def build_nickname_key(nickname: str) -> str:
    # PostgreSQL's lower() depends on the database's locale, so folding is done here.
    return unicodedata.normalize("NFKC", extract_visible_text(nickname)).casefold()


def remove_accents(text: str) -> str:
    return unicodedata.normalize("NFC", ACCENT_PATTERN.sub("", unicodedata.normalize("NFD", text)))
