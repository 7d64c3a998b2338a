from enum import StrEnum


class CallDirection(StrEnum):
    IN = "in"
    OUT = "out"


class CallEndReason(StrEnum):
    """Why a call ended, from the point of view of its user."""

    HUNG_UP = "hung_up"
    REMOTE_HUNG_UP = "remote_hung_up"
    TRANSFERRED = "transferred"
    PARKED = "parked"
    # An incoming call that this user did not answer.
    MISSED = "missed"
    DECLINED = "declined"
    ANSWERED_ELSEWHERE = "answered_elsewhere"
    FORWARDED = "forwarded"
    # An outgoing call that did not connect.
    NO_ANSWER = "no_answer"
    BUSY = "busy"
    REJECTED = "rejected"
    UNKNOWN_NUMBER = "unknown_number"
    # Faults, which end both sides.
    MEDIA_TIMEOUT = "media_timeout"
    FAILED = "failed"


FAULT_REASONS = frozenset({CallEndReason.MEDIA_TIMEOUT, CallEndReason.FAILED})


class CallResult(StrEnum):
    ANSWERED = "answered"
    MISSED = "missed"
    DECLINED = "declined"
    FAILED = "failed"
