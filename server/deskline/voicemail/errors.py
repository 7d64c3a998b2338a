from deskline.errors import ApiError


class VoicemailNotFoundError(ApiError):
    code = "voicemail_not_found"
    status_code = 404


class GreetingNotFoundError(ApiError):
    code = "greeting_not_found"
    status_code = 404


class InvalidGreetingAudioError(ApiError):
    code = "invalid_greeting_audio"
    status_code = 422


class EmptyGreetingError(ApiError):
    code = "greeting_empty"
    status_code = 422


class GreetingTooLongError(ApiError):
    code = "greeting_too_long"
    status_code = 422


class TooManyGreetingsError(ApiError):
    code = "too_many_greetings"
    status_code = 409
