from deskline.errors import ApiError


class QueueNotFoundError(ApiError):
    code = "queue_not_found"
    status_code = 404
