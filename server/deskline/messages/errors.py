from deskline.errors import ApiError


class ConversationNotFoundError(ApiError):
    """The conversation does not exist, or the user is not a member."""

    code = "conversation_not_found"
    status_code = 404


class MessageNotFoundError(ApiError):
    code = "message_not_found"
    status_code = 404


class RecipientUnavailableError(ApiError):
    code = "recipient_unavailable"
    status_code = 422


class NotAGroupError(ApiError):
    code = "not_a_group"
    status_code = 409


class GroupFullError(ApiError):
    code = "group_full"
    status_code = 409


class MessageEmptyError(ApiError):
    code = "message_empty"
    status_code = 422


class MessageTooLongError(ApiError):
    code = "message_too_long"
    status_code = 422


class SmsDisabledError(ApiError):
    code = "sms_disabled"
    status_code = 403


class SmsGatewayMissingError(ApiError):
    code = "sms_gateway_missing"
    status_code = 409


class SmsSenderMissingError(ApiError):
    """The user has no company number to send from."""

    code = "sms_sender_missing"
    status_code = 409


class SmsAttachmentError(ApiError):
    code = "sms_attachment_unsupported"
    status_code = 422


class SmsNotRoutedError(ApiError):
    code = "sms_not_routed"
    status_code = 404


class InvalidGatewayCredentialsError(ApiError):
    code = "invalid_gateway_credentials"
    status_code = 401
