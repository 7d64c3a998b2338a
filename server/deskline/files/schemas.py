from datetime import datetime

from pydantic import Field

from deskline.schemas import ApiModel

FILE_KEY_PATTERN = r"^[0-9a-f]{32}$"


class FileInfo(ApiModel):
    key: str = Field(serialization_alias="fileKey")
    name: str
    size_bytes: int
    mime: str


class SignedFileUrl(ApiModel):
    path: str
    """Relative to the server's URL. It needs no Authorization header."""
    expires_at: datetime
