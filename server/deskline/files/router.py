from collections.abc import Awaitable, Callable, Mapping
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request, status
from fastapi.responses import FileResponse

from deskline.auth.dependencies import CurrentUser
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.files.errors import InvalidSignedUrlError, StoredFileNotFoundError
from deskline.files.metadata import get_served_mime
from deskline.files.models import FilePurpose, StoredFile
from deskline.files.schemas import FILE_KEY_PATTERN, FileInfo, SignedFileUrl
from deskline.files.upload import MAX_UPLOAD_BODY_BYTES, UPLOAD_OPENAPI, store_upload

# For each purpose, whether a user other than the owner may read the file with the given key.
FileAccessRules = Mapping[FilePurpose, Callable[[DatabaseSession, UUID, str], Awaitable[bool]]]

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}


def create_files_router(access_rules: FileAccessRules) -> APIRouter:
    router = APIRouter(tags=["files"])

    async def load_readable_file(
        key: Annotated[str, Path(pattern=FILE_KEY_PATTERN)],
        session: SessionDependency,
        user: CurrentUser,
    ) -> StoredFile:
        file = await session.get(StoredFile, key)
        if file is None:
            raise StoredFileNotFoundError(key)
        can_read = access_rules.get(file.purpose)
        if file.owner_id == user.id or (can_read and await can_read(session, user.id, key)):
            return file
        raise StoredFileNotFoundError(key)

    @router.post(
        "/files",
        status_code=status.HTTP_201_CREATED,
        max_body_size=MAX_UPLOAD_BODY_BYTES,
        openapi_extra=UPLOAD_OPENAPI,
    )
    async def upload_file(
        request: Request, context: ContextDependency, session: SessionDependency, user: CurrentUser
    ) -> FileInfo:
        """Stores a file of at most 25 MiB. It expires after 3 days unless something uses it."""
        return FileInfo.model_validate(await store_upload(context, session, request, user.id))

    @router.get("/files/{key}", response_class=FileResponse)
    async def download_file(
        file: Annotated[StoredFile, Depends(load_readable_file)], context: ContextDependency
    ) -> FileResponse:
        """Supports range requests."""
        return create_file_response(context, file)

    @router.get("/files/{key}/signed-url")
    async def get_signed_file_url(
        file: Annotated[StoredFile, Depends(load_readable_file)], context: ContextDependency
    ) -> SignedFileUrl:
        """For a player or viewer that cannot send an Authorization header."""
        return context.files.create_signed_url(file)

    @router.get("/signed-files/{token}/{name}", response_class=FileResponse)
    async def download_signed_file(
        token: str, name: str, context: ContextDependency, session: SessionDependency
    ) -> FileResponse:
        key = context.files.verify_signed_url(token)
        file = await session.get(StoredFile, key) if key else None
        if file is None:
            raise InvalidSignedUrlError("signed URL is invalid or expired, or its file is deleted")
        return create_file_response(context, file)

    return router


def create_file_response(context: AppContext, file: StoredFile) -> FileResponse:
    return FileResponse(
        context.files.get_path(file.key),
        media_type=get_served_mime(file.mime),
        filename=file.name,
        headers=DOWNLOAD_HEADERS,
    )
