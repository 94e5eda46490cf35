"""Search terms: names without case, accents, punctuation or spaces, matched by their prefix.

Unlike trigram matching, which compares a query with every name that shares a common word such as
"restaurant", this needs only a few B-tree ranges, and it works for one-character Japanese queries.
"""

import re
import string
import unicodedata

MAX_TERM_LENGTH = 40
MAX_ARTICLE_LENGTH = 3
# A shorter query is within one edit of too many names.
MIN_CORRECTED_QUERY_LENGTH = 5
WORD_PATTERN = re.compile(r"[^\W_]+")

HIRAGANA_BY_KATAKANA = {chr(code): chr(code - 0x60) for code in range(ord("ァ"), ord("ン") + 1)}
# Letters that Unicode does not decompose, and that riders type in a plainer form.
PLAIN_FORM_BY_LETTER = {
    "æ": "ae",
    "đ": "d",
    "ł": "l",
    "ø": "o",
    "œ": "oe",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "ヶ": "け",
}
LETTER_TRANSLATION = str.maketrans({**HIRAGANA_BY_KATAKANA, **PLAIN_FORM_BY_LETTER})


def split_words(text: str) -> list[str]:
    characters = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = "".join(char for char in characters if not unicodedata.combining(char))
    return WORD_PATTERN.findall(unaccented_text.translate(LETTER_TRANSLATION))


def join_words(words: list[str]) -> str:
    return "".join(words)[:MAX_TERM_LENGTH]


def build_term(text: str) -> str:
    return join_words(split_words(text))


def build_partial_terms(name: str) -> set[str]:
    """Return the terms that start at a later word of `name`, or that omit its articles."""
    words = split_words(name)
    long_words = [word for word in words if len(word) > MAX_ARTICLE_LENGTH]
    terms = {join_words(words[index:]) for index, word in enumerate(words) if word in long_words}
    return (terms | {join_words(long_words), join_words(words[-1:])}) - {""}


def build_corrections(term: str) -> set[str]:
    """Return the prefixes that differ by one missing, extra, wrong or swapped Latin letter."""
    if len(term) < MIN_CORRECTED_QUERY_LENGTH:
        return set()
    # As a prefix, the term without its last letter covers every edit of that letter.
    corrections = {term[:-1]}
    for index in range(len(term) - 1):
        before, letter, after = term[:index], term[index], term[index + 1 :]
        corrections.add(before + after)
        corrections.add(before + after[:1] + letter + after[1:])
        for other_letter in string.ascii_lowercase:
            corrections.add(before + other_letter + after)
            corrections.add(before + other_letter + letter + after)
    return corrections - {term}
