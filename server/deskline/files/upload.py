from collections.abc import AsyncIterator
from urllib.parse import unquote
from uuid import UUID

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.errors import InvalidRequestError, RequestTooLargeError
from deskline.files.metadata import parse_file_name, parse_mime
from deskline.files.models import FilePurpose, StoredFile
from deskline.files.storage import convert_disk_full_error

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
CHUNK_BYTES = 256 * 1024

# The route reads its form itself: FastAPI would read a declared one before authenticating.
UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "contentMediaType": "application/octet-stream"},
        "name": {"type": "string", "description": "Replaces the file part's own file name."},
    },
}
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
    }
}


async def store_upload(
    context: AppContext, session: DatabaseSession, request: Request, owner_id: UUID
) -> StoredFile:
    try:
        with convert_disk_full_error():
            form = await request.form(max_files=1, max_fields=1)
    except ClientDisconnect as error:
        raise InvalidRequestError("the client disconnected during the upload") from error
    try:
        upload, name_field = form.get("file"), form.get("name")
        if not isinstance(upload, UploadFile):
            raise InvalidRequestError("multipart body has no file part 'file'", field="file")
        if (upload.size or 0) > MAX_FILE_BYTES:
            raise RequestTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes", field="file")
        # React Native percent-encodes a part's file name, and browsers the quotes in it.
        name = parse_file_name(
            name_field if isinstance(name_field, str) else unquote(upload.filename or "")
        )
        return await context.files.store_file(
            session,
            read_chunks(upload),
            purpose=FilePurpose.UPLOAD,
            owner_id=owner_id,
            name=name,
            mime=parse_mime(upload.content_type, name),
        )
    finally:
        await form.close()


async def read_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk
