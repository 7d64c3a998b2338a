"""The simulated public network. Any other E.164 number answers and speaks."""

from deskline.phone_server.types import HangUpCause
from dev.media.samples import Samples, create_tone
from dev.media.sounds import load_speech

TONE_NUMBER = "+12025550195"
NO_ANSWER_NUMBER = "+12025550196"
BUSY_NUMBER = "+12025550197"
REJECTED_NUMBER = "+12025550198"
UNKNOWN_NUMBER = "+12025550199"
CONFERENCE_ROOM_NUMBER = "8000"

SIMULATED_TONE_HZ = 2600

CAUSE_BY_REFUSING_NUMBER = {
    BUSY_NUMBER: HangUpCause.BUSY,
    REJECTED_NUMBER: HangUpCause.REJECTED,
    UNKNOWN_NUMBER: HangUpCause.UNKNOWN_NUMBER,
}


def is_simulated_number(number: str) -> bool:
    return number.startswith("+") or number == CONFERENCE_ROOM_NUMBER


def get_party_audio(number: str | None) -> Samples:
    return create_tone(SIMULATED_TONE_HZ) if number == TONE_NUMBER else load_speech("external")
