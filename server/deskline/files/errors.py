from deskline.errors import ApiError


class StoredFileNotFoundError(ApiError):
    """The file does not exist, or the user may not read it."""

    code = "file_not_found"
    status_code = 404

    def __init__(self, key: str, *, field: str | None = None) -> None:
        super().__init__(f"file {key!r} does not exist", field=field)


class InvalidFileNameError(ApiError):
    code = "invalid_file_name"
    status_code = 422


class StorageFullError(ApiError):
    code = "storage_full"
    status_code = 507


class InvalidSignedUrlError(ApiError):
    code = "invalid_signed_url"
    status_code = 404
