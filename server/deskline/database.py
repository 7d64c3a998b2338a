import enum
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from inspect import iscoroutine
from typing import Any, ClassVar, ParamSpec

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from deskline.background_tasks import BackgroundTasks
from deskline.settings import DatabaseSettings

Parameters = ParamSpec("Parameters")

# Both ends drop a connection after about 10 s without a reply. With the system's defaults, a
# network that loses packets would block a transaction for 15 minutes, and its locks for 2 hours.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 10,
    "keepalives_idle": 4,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 10_000,
    # JIT compilation starts on a high cost estimate, and takes 250 ms for a query that runs in 5.
    "options": "-c timezone=UTC -c jit=off -c tcp_keepalives_idle=4 -c tcp_keepalives_interval=2"
    " -c tcp_keepalives_count=3 -c tcp_user_timeout=10000",
}


class Base(DeclarativeBase):
    """Base of every table. Declare relationships with lazy="raise"."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # Stored by value in a VARCHAR(32), so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class DatabaseSession(AsyncSession):
    def __init__(self, engine: AsyncEngine, background_tasks: BackgroundTasks) -> None:
        super().__init__(engine, expire_on_commit=False)
        self._background_tasks = background_tasks
        self._commit_callbacks: list[Callable[[], object]] = []

    def run_after_commit(
        self,
        callback: Callable[Parameters, object],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> None:
        """Calls `callback` when the current transaction commits, and never if it rolls back.

        Callbacks are called in order. A coroutine function continues as a background task.
        """
        self._commit_callbacks.append(partial(callback, *args, **kwargs))

    async def commit(self) -> None:
        await super().commit()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            if iscoroutine(result := callback()):
                self._background_tasks.start_task(result)

    async def rollback(self) -> None:
        self._commit_callbacks.clear()
        await super().rollback()


class Database:
    def __init__(self, settings: DatabaseSettings, background_tasks: BackgroundTasks) -> None:
        self._background_tasks = background_tasks
        self.engine = create_async_engine(
            get_sqlalchemy_url(settings.database_url),
            pool_size=settings.database_pool_size,
            pool_pre_ping=True,
            # Parameters include message text and password hashes, which must stay out of logs.
            hide_parameters=True,
            connect_args=CONNECTION_PARAMETERS,
        )

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[DatabaseSession]:
        """Yields a session that commits when the block ends and rolls back if it raises."""
        async with DatabaseSession(self.engine, self._background_tasks) as session:
            yield session
            await session.commit()


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")
