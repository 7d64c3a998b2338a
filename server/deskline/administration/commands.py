"""The database work of the `deskline` command, which runs outside the server's process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from deskline.administration.administrators import (
    create_administrator,
    find_administrator,
    set_administrator_password,
)
from deskline.administration.forms import FieldError
from deskline.administration.user_file import UserFile, parse_user_file
from deskline.administration.user_import import import_user_file
from deskline.background_tasks import BackgroundTasks
from deskline.company.service import get_company
from deskline.database import Database, DatabaseSession
from deskline.migrations import upgrade_database
from deskline.settings import DatabaseSettings, load_settings


@asynccontextmanager
async def _open_migrated_session() -> AsyncIterator[DatabaseSession]:
    settings = load_settings(DatabaseSettings)
    upgrade_database(settings.database_url)
    database = Database(settings, BackgroundTasks())
    try:
        async with database.open_session() as session:
            yield session
    finally:
        await database.engine.dispose()


async def add_administrator(username: str, password: str) -> None:
    async with _open_migrated_session() as session:
        await create_administrator(session, username, password)


async def reset_administrator_password(username: str, password: str) -> None:
    async with _open_migrated_session() as session:
        administrator = await find_administrator(session, username)
        if administrator is None:
            raise FieldError({"username": f"{username} is not an administrator."})
        await set_administrator_password(administrator, password)


async def import_file_content(content: bytes, region_code: str | None) -> UserFile:
    async with _open_migrated_session() as session:
        user_file = parse_user_file(
            content, region_code or (await get_company(session)).region_code
        )
        await import_user_file(session, user_file)
    return user_file
