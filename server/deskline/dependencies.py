from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from deskline.context import AppContext
from deskline.database import DatabaseSession


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]


async def open_request_session(context: ContextDependency) -> AsyncIterator[DatabaseSession]:
    async with context.database.open_session() as session:
        yield session


# The "function" scope commits before the response is sent.
SessionDependency = Annotated[DatabaseSession, Depends(open_request_session, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    """Behind a trusted proxy, uvicorn has already applied X-Forwarded-For."""
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
