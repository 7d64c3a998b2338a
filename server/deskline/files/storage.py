import asyncio
import errno
import os
from collections.abc import AsyncIterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import aiofiles

from deskline.files.errors import StorageFullError


@contextmanager
def convert_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError("the server's disk has no space for the file") from error
        raise


class FileStorage:
    """File contents in one directory, each named by a key that the server generated."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    def get_path(self, key: str) -> Path:
        return self._directory / key

    async def write_content(self, key: str, chunks: AsyncIterable[bytes]) -> int:
        """Writes `chunks` through to the disk and returns their size. A failure leaves no file."""
        size_bytes = 0
        try:
            with convert_disk_full_error():
                async with aiofiles.open(self.get_path(key), "xb") as file:
                    async for chunk in chunks:
                        size_bytes += await file.write(chunk)
                    await file.flush()
                    await asyncio.to_thread(os.fsync, file.fileno())
        except BaseException:
            await self.delete_content(key)
            raise
        return size_bytes

    async def delete_content(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def list_keys(self, modified_before: datetime) -> set[str]:
        with os.scandir(self._directory) as entries:
            return {
                entry.name
                for entry in entries
                if entry.is_file()
                and datetime.fromtimestamp(entry.stat().st_mtime, UTC) < modified_before
            }
