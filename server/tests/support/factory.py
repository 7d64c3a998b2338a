from contextlib import AsyncExitStack
from itertools import count

from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from deskline.auth.device_sessions import start_device_session
from deskline.company.service import get_company
from deskline.directory.models import User
from tests.support.socket_client import SocketClient

PASSWORD = "correct horse battery"


class DeviceClient(AsyncClient):
    """An HTTP client that is signed in as one device of `user`."""

    def __init__(self, app, user, tokens):
        super().__init__(
            transport=ASGITransport(app),
            base_url=app.state.context.settings.public_url,
            headers={"Authorization": f"Bearer {tokens.access_token}"},
        )
        self.user = user
        self.tokens = tokens
        self.device_session_id = tokens.device_session_id


class Factory:
    """Creates committed rows, signed-in devices and sockets."""

    def __init__(self, app, exit_stack: AsyncExitStack):
        self._app = app
        self._context = app.state.context
        self._exit_stack = exit_stack
        self._user_numbers = count(201)

    async def save_row(self, row):
        async with self._context.database.open_session() as session:
            session.add(row)
        return row

    async def load_rows(self, model, **columns):
        async with self._context.database.open_session() as session:
            return (await session.scalars(select(model).filter_by(**columns))).all()

    async def create_user(self, **columns):
        number = next(self._user_numbers)
        defaults = {
            "name": f"User {number}",
            "username": f"user{number}",
            "email": f"user{number}@example.com",
            "extension": str(number),
            "default_caller_id": next(iter(columns.get("caller_ids", [])), None),
        }
        return await self.save_row(User(**defaults | columns))

    async def update_company(self, **columns):
        async with self._context.database.open_session() as session:
            company = await get_company(session)
            for name, value in columns.items():
                setattr(company, name, value)
        return company

    async def create_device(self, user=None, **user_columns):
        """Signs in `user`, or a new user with `user_columns`."""
        user = user or await self.create_user(**user_columns)
        async with self._context.database.open_session() as session:
            stored_user = await session.get_one(User, user.id)
            tokens = await start_device_session(self._context, session, stored_user)
        return await self._exit_stack.enter_async_context(DeviceClient(self._app, user, tokens))

    async def open_socket(self, device=None):
        """Opens a socket, and authenticates it if `device` is given."""
        socket = SocketClient(self._app)
        self._exit_stack.push_async_callback(socket.close)
        if device:
            socket.send_event({"type": "auth", "accessToken": device.tokens.access_token})
            await socket.receive_event("ready")
            await socket.drain_events()
        return socket
