"""Checks the values that become part of a SIP message, a dial string or a file name."""

import re

RESOURCE_ID_PATTERN = r"[a-z0-9][a-z0-9-]{1,99}"
NUMBER_PATTERN = r"\+?[0-9*#]{1,32}"
ENDPOINT_NAME_PATTERN = r"[A-Za-z0-9][A-Za-z0-9_.-]{0,63}"
DTMF_PATTERN = r"[0-9*#A-D]{1,64}"


def _check_pattern(parameter_name: str, value: str, pattern: str) -> None:
    if not re.fullmatch(pattern, value):
        raise ValueError(f"{parameter_name} {value!r} does not match {pattern}")


def check_resource_id(resource_id: str) -> None:
    _check_pattern("resource_id", resource_id, RESOURCE_ID_PATTERN)


def check_number(number: str) -> None:
    _check_pattern("number", number, NUMBER_PATTERN)


def check_endpoint_name(endpoint_name: str) -> None:
    _check_pattern("endpoint_name", endpoint_name, ENDPOINT_NAME_PATTERN)


def check_dtmf_digits(digits: str) -> None:
    _check_pattern("digits", digits, DTMF_PATTERN)
