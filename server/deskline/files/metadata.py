"""Validates the name and media type that a client claims for its upload."""

import mimetypes
import re
import unicodedata

from deskline.files.errors import InvalidFileNameError

MAX_NAME_BYTES = 255
DEFAULT_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9][\w.+-]{0,126}/[a-z0-9][\w.+-]{0,126}", re.ASCII)
# Separators escape the directory in which a phone saves the file. Direction overrides disguise
# the extension: U+202E followed by "fdp.exe" is displayed as "exe.pdf".
FORBIDDEN_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f-\x9f\u202d\u202e]")
# Formats that cannot contain a script. Any other file is served as DEFAULT_MIME.
PASSIVE_MIME_PATTERN = re.compile(
    r"image/(jpeg|png|gif|webp|heic|heif|avif)|(audio|video)/(?!.*xml)[\w.-]+"
)


def parse_file_name(text: str) -> str:
    name = unicodedata.normalize("NFC", text).strip()
    if not name.strip(".") or FORBIDDEN_NAME_PATTERN.search(name):
        raise InvalidFileNameError(
            "file name is empty, or contains a path separator or a control character", field="file"
        )
    if len(name.encode()) > MAX_NAME_BYTES:
        raise InvalidFileNameError(f"file name exceeds {MAX_NAME_BYTES} bytes", field="file")
    return name


def parse_mime(content_type: str | None, name: str) -> str:
    """Returns the declared type without parameters or, if it says nothing, the name's type."""
    mime = (content_type or "").partition(";")[0].strip().lower()
    if mime != DEFAULT_MIME and MIME_PATTERN.fullmatch(mime):
        return mime
    return mimetypes.guess_type(name)[0] or DEFAULT_MIME


def get_served_mime(mime: str) -> str:
    return mime if PASSIVE_MIME_PATTERN.fullmatch(mime) else DEFAULT_MIME
