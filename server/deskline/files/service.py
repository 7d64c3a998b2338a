import asyncio
import secrets
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select

from deskline.auth.tokens import TokenSigner
from deskline.clock import Clock
from deskline.database import Database, DatabaseSession
from deskline.files.errors import StoredFileNotFoundError
from deskline.files.models import FilePurpose, StoredFile
from deskline.files.schemas import SignedFileUrl
from deskline.files.storage import FileStorage

SIGNED_URL_AUDIENCE = "file"
SIGNED_URL_TTL = timedelta(minutes=30)
# Long enough for a phone that uploads an attachment and then stays offline over a weekend.
UPLOAD_TTL = timedelta(days=3)


@dataclass(frozen=True)
class FileService:
    database: Database
    storage: FileStorage
    token_signer: TokenSigner
    clock: Clock

    async def store_file(
        self,
        session: DatabaseSession,
        content: bytes | AsyncIterable[bytes],
        *,
        purpose: FilePurpose,
        owner_id: UUID | None,
        name: str,
        mime: str,
    ) -> StoredFile:
        """Writes `content` durably and inserts its row. Raises `StorageFullError`."""
        key = secrets.token_hex(16)
        chunks = _yield_chunk(content) if isinstance(content, bytes) else content
        file = StoredFile(
            key=key,
            purpose=purpose,
            owner_id=owner_id,
            name=name,
            mime=mime,
            size_bytes=await self.storage.write_content(key, chunks),
            created_at=self.clock.get_time(),
        )
        session.add(file)
        await session.flush()
        return file

    async def lock_upload(self, session: DatabaseSession, key: str, owner_id: UUID) -> StoredFile:
        """Returns an unreferenced upload of `owner_id`. To keep it, change its `purpose`."""
        file = await session.get(StoredFile, key, with_for_update=True)
        if file is None or file.owner_id != owner_id or file.purpose is not FilePurpose.UPLOAD:
            raise StoredFileNotFoundError(key, field="fileKey")
        return file

    def get_path(self, key: str) -> Path:
        return self.storage.get_path(key)

    async def delete_file(self, session: DatabaseSession, key: str) -> None:
        await self._delete_files(session, StoredFile.key == key)

    def create_signed_url(self, file: StoredFile) -> SignedFileUrl:
        """The path ends in the file's name, from which some players take the format."""
        token = self.token_signer.sign_token(SIGNED_URL_AUDIENCE, {"sub": file.key}, SIGNED_URL_TTL)
        return SignedFileUrl(
            path=f"/signed-files/{token}/{quote(file.name)}",
            expires_at=self.clock.get_time() + SIGNED_URL_TTL,
        )

    def verify_signed_url(self, token: str) -> str | None:
        """Returns the key that `token` grants access to, or None if it is invalid or expired."""
        claims = self.token_signer.verify_token(SIGNED_URL_AUDIENCE, token)
        return claims["sub"] if claims else None

    async def delete_unreferenced_files(self) -> None:
        """Deletes expired uploads, removed users' audio, and content that has no row."""
        cutoff_time = self.clock.get_time() - UPLOAD_TTL
        is_expired_upload = and_(
            StoredFile.purpose == FilePurpose.UPLOAD, StoredFile.created_at < cutoff_time
        )
        has_no_reader = and_(
            StoredFile.purpose != FilePurpose.ATTACHMENT, StoredFile.owner_id.is_(None)
        )
        # A rollback or a crash between the write and the commit leaves content without a row.
        old_keys = await asyncio.to_thread(self.storage.list_keys, cutoff_time)
        async with self.database.open_session() as session:
            orphan_keys = old_keys - set(await session.scalars(select(StoredFile.key)))
            await self._delete_files(session, or_(is_expired_upload, has_no_reader))
        for key in orphan_keys:
            await self.storage.delete_content(key)

    async def _delete_files(self, session: DatabaseSession, condition: ColumnElement[bool]) -> None:
        statement = delete(StoredFile).where(condition).returning(StoredFile.key)
        for key in await session.scalars(statement):
            session.run_after_commit(self.storage.delete_content, key)


async def _yield_chunk(content: bytes) -> AsyncIterator[bytes]:
    yield content
