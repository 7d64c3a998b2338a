"""Normalizes text that people type or paste."""

import re
import unicodedata

# Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f]")


def normalize_text(text: str) -> str:
    """Removes invisible characters, and collapses whitespace and control characters."""
    text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text))
    return " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", text).split())


def normalize_identifier(text: str) -> str:
    """Also restores the apostrophe that iOS and word processors replace with U+2019."""
    return normalize_text(text).replace("\u2019", "'")


def normalize_username(text: str) -> str:
    return normalize_identifier(text).lower()
