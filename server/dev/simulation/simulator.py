import asyncio
from typing import Annotated
from uuid import UUID

import httpx
from fastapi import Depends, FastAPI, Request
from sqlalchemy import delete, select

from deskline.asterisk.settings import AsteriskSettings
from deskline.auth.device_sessions import start_device_session
from deskline.auth.models import DeviceSession
from deskline.context import AppContext
from deskline.directory.models import User
from deskline.phone_server.types import CallerId
from deskline.realtime.connection import Connection
from dev.media.samples import Samples
from dev.media.sounds import load_speech
from dev.phone_server.external_callers import simulate_asterisk_caller
from dev.phone_server.fake_phone_server import FakePhoneServer
from dev.seed.people import SIMULATED_COLLEAGUES
from dev.settings import DevSettings
from dev.simulation.simulated_phone import SimulatedPhone

DEVICE_NAME = "Simulated phone"


class Simulator:
    def __init__(self, app: FastAPI, settings: DevSettings) -> None:
        self.phones: dict[UUID, SimulatedPhone] = {}
        self._context: AppContext = app.state.context
        self._settings = settings
        self._http_client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url=settings.public_url
        )
        self._tasks: list[asyncio.Task[None]] = []
        self._external_channel_ids: list[str] = []

    async def start_demo_phones(self) -> None:
        usernames = [person.username for person in SIMULATED_COLLEAGUES]
        async with self._context.database.open_session() as session:
            await session.execute(
                delete(DeviceSession).where(DeviceSession.device_name == DEVICE_NAME)
            )
            user_ids = await session.scalars(select(User.id).where(User.username.in_(usernames)))
        for user_id in user_ids:
            await self.start_phone(user_id, load_speech("colleague"))

    async def start_phone(self, user_id: UUID, samples: Samples) -> None:
        async with self._context.database.open_session() as session:
            user = await session.get_one(User, user_id)
            tokens = await start_device_session(self._context, session, user, DEVICE_NAME)
        connection = Connection(user_id, tokens.device_session_id, user.role)
        answer_delay_sec = self._settings.simulated_answer_delay_sec
        phone = self.phones[user_id] = SimulatedPhone(
            self._context, self._http_client, connection, samples, answer_delay_sec
        )
        self._tasks.append(asyncio.create_task(phone.handle_events()))

    async def start_external_call(self, caller_id: CallerId, dialed_number: str) -> str:
        """Returns the ID of the caller's channel."""
        phone_server = self._context.gateways.phone_server
        if isinstance(phone_server, FakePhoneServer):
            channel_id = await phone_server.simulate_incoming_call(caller_id, dialed_number)
        else:
            channel_id = await simulate_asterisk_caller(
                AsteriskSettings(), caller_id, dialed_number
            )
        self._external_channel_ids.append(channel_id)
        return channel_id

    async def hang_up_calls(self) -> None:
        while self._external_channel_ids:
            channel_id = self._external_channel_ids.pop()
            await self._context.gateways.phone_server.hang_up_channel(channel_id)
        for phone in list(self.phones.values()):
            await phone.hang_up_calls()

    async def close(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        await self._http_client.aclose()


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


SimulatorDependency = Annotated[Simulator, Depends(get_simulator)]
