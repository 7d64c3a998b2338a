from collections.abc import Iterator
from contextlib import contextmanager

from deskline.errors import ApiError
from deskline.phone_server.errors import InvalidSdpOfferError, PhoneServerError


class CallNotFoundError(ApiError):
    code = "call_not_found"
    status_code = 404


class CallRecordNotFoundError(ApiError):
    code = "call_record_not_found"
    status_code = 404


class CallEndedError(ApiError):
    code = "call_ended"
    status_code = 409


class CallAnsweredElsewhereError(ApiError):
    code = "call_answered_elsewhere"
    status_code = 409


class InvalidCallStateError(ApiError):
    code = "invalid_call_state"
    status_code = 409


class CallOnAnotherDeviceError(ApiError):
    code = "call_on_another_device"
    status_code = 409


class TooManyCallsError(ApiError):
    code = "too_many_calls"
    status_code = 409


class SdpOfferRejectedError(ApiError):
    code = "invalid_sdp_offer"
    status_code = 422


class PhoneServerDownError(ApiError):
    code = "phone_server_unavailable"
    status_code = 503


class UnknownNumberError(ApiError):
    code = "unknown_number"
    status_code = 422


class OwnNumberError(ApiError):
    code = "own_number"
    status_code = 422


class ParkSlotEmptyError(ApiError):
    code = "park_slot_empty"
    status_code = 409


class ParkingLotFullError(ApiError):
    code = "parking_lot_full"
    status_code = 409


class RecordingNotAllowedError(ApiError):
    code = "recording_not_allowed"
    status_code = 403


class VideoNotAllowedError(ApiError):
    code = "video_not_allowed"
    status_code = 403


class VideoUnavailableError(ApiError):
    """The other party is not in the app."""

    code = "video_unavailable"
    status_code = 409


@contextmanager
def convert_phone_server_errors() -> Iterator[None]:
    try:
        yield
    except InvalidSdpOfferError as error:
        raise SdpOfferRejectedError(str(error), field="sdpOffer") from error
    except PhoneServerError as error:
        raise PhoneServerDownError(str(error)) from error
