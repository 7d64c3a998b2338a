from deskline.errors import ApiError


class CallerIdNotAssignedError(ApiError):
    code = "caller_id_not_assigned"
    status_code = 422


class ForwardingTargetMissingError(ApiError):
    code = "forwarding_target_missing"
    status_code = 422


class ForwardingToSelfError(ApiError):
    code = "forwarding_to_self"
    status_code = 422


class ForwardingToParkSlotError(ApiError):
    code = "forwarding_to_park_slot"
    status_code = 422
