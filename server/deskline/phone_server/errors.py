class PhoneServerError(Exception):
    """The phone server refused a command."""


class PhoneServerUnavailableError(PhoneServerError):
    """The phone server is not connected or did not reply in time."""


class PhoneResourceNotFoundError(PhoneServerError):
    """The channel, bridge or recording does not exist, or no longer does."""


class InvalidSdpOfferError(PhoneServerError):
    """The SDP offer is malformed, oversized or not acceptable."""
