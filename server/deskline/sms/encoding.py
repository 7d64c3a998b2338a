"""The two SMS encodings of 3GPP TS 23.038: the GSM 7-bit alphabet, and UCS-2 for other text."""

import math

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
# Each of these needs an escape code, so it counts twice.
GSM_EXTENSION_CHARACTERS = frozenset("^{}\\[~]|€\f")
GSM_CHARACTERS = GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS

MAX_SEGMENT_COUNT = 10


def is_gsm_text(text: str) -> bool:
    return GSM_CHARACTERS.issuperset(text)


def count_segments(text: str) -> int:
    if is_gsm_text(text):
        unit_count = len(text) + sum(character in GSM_EXTENSION_CHARACTERS for character in text)
        single_capacity, concatenated_capacity = 160, 153
    else:
        unit_count = len(text.encode("utf-16-be")) // 2
        single_capacity, concatenated_capacity = 70, 67
    return 1 if unit_count <= single_capacity else math.ceil(unit_count / concatenated_capacity)
