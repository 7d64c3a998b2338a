"""Matches and sorts text as the app's directory does: without case, accents or punctuation."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, func, literal, literal_column

from deskline.typed_text import normalize_text

# Combining accents, apostrophes, and the punctuation of a phone number.
IGNORED_CHARACTER_PATTERN = "[\u0300-\u036f'\u2019().-]"
# Letters that Unicode does not decompose into a base letter and an accent.
REPLACEMENT_BY_LETTER = {
    "æ": "ae",
    "đ": "d",
    "ð": "d",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "ł": "l",
    "ø": "o",
    "œ": "oe",
    "ß": "ss",
    "þ": "th",
}


def fold_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Does not use the `unaccent` extension, which some installations of PostgreSQL lack."""
    text = func.lower(func.normalize(text, literal_column("NFKD")))
    text = func.regexp_replace(text, IGNORED_CHARACTER_PATTERN, "", "g")
    for letter, replacement in REPLACEMENT_BY_LETTER.items():
        text = func.replace(text, letter, replacement)
    return text


def create_search_conditions(
    columns: Iterable[ColumnElement[str]], query: str
) -> list[ColumnElement[bool]]:
    """Returns, for each word of `query`, the condition that one of `columns` contains it."""
    row_text = fold_text(func.concat_ws(" ", *columns))
    words = normalize_text(query).split()
    return [func.strpos(row_text, fold_text(literal(word))) > 0 for word in words]
