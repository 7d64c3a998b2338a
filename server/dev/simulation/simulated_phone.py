import asyncio
import json
from datetime import timedelta
from uuid import UUID, uuid4

import httpx

from deskline.auth.tokens import ACCESS_AUDIENCE
from deskline.calls.schemas import Call, CallState, CallWithMedia
from deskline.calls.types import CallDirection
from deskline.context import AppContext
from deskline.realtime.connection import Connection
from dev.media.headless_phone import HeadlessPhone
from dev.media.samples import Samples

ACCESS_TOKEN_TTL = timedelta(days=365)
CALL_EVENT_TYPE = "call.updated"


class SimulatedCallError(Exception):
    """The API refused a request of a simulated phone."""


class SimulatedPhone:
    """A signed-in phone that answers every call and repeats `samples`, through the public API."""

    def __init__(
        self,
        context: AppContext,
        http_client: httpx.AsyncClient,
        connection: Connection,
        samples: Samples,
        answer_delay_sec: float,
    ) -> None:
        claims = {"sub": str(connection.user_id), "sid": str(connection.device_session_id)}
        access_token = context.token_signer.sign_token(ACCESS_AUDIENCE, claims, ACCESS_TOKEN_TTL)
        self._headers = {"Authorization": f"Bearer {access_token}"}
        self._context = context
        self._http_client = http_client
        self._connection = connection
        self._samples = samples
        self._answer_delay_sec = answer_delay_sec
        self._calls: dict[UUID, Call] = {}
        self._legs: dict[UUID, list[HeadlessPhone]] = {}

    async def handle_events(self) -> None:
        self._context.hub.add_connection(self._connection)
        try:
            await self._context.presence.publish_presence(self._connection.user_id)
            while True:
                event = json.loads(await self._connection.frames.get())
                if event["type"] == CALL_EVENT_TYPE:
                    await self._handle_call(Call.model_validate(event["call"]))
        finally:
            self._context.hub.remove_connection(self._connection)
            for call_id in list(self._legs):
                await self._close_legs(call_id)

    async def start_call(self, target: str, *, is_video: bool) -> UUID:
        call_id = uuid4()
        body = {"callId": str(call_id), "target": target, "isVideo": is_video}
        await self._create_leg(call_id, "/calls", body)
        return call_id

    async def hang_up_calls(self) -> None:
        for call_id in list(self._calls):
            await self._http_client.post(
                f"/calls/{call_id}/hang-up", json={}, headers=self._headers
            )

    async def _handle_call(self, call: Call) -> None:
        previous_call = self._calls.get(call.id)
        self._calls[call.id] = call
        tasks = self._context.background_tasks
        if call.state is CallState.ENDED:
            del self._calls[call.id]
            await self._close_legs(call.id)
        elif previous_call is None and call.direction is CallDirection.IN:
            tasks.start_task(self._answer_call(call.id))
        elif call.needs_new_leg and previous_call and not previous_call.needs_new_leg:
            tasks.start_task(self._replace_leg(call))

    async def _answer_call(self, call_id: UUID) -> None:
        await asyncio.sleep(self._answer_delay_sec)
        call = self._calls.get(call_id)
        if call and call.state is CallState.RINGING:
            await self._create_leg(call_id, f"/calls/{call_id}/answer", {})

    async def _replace_leg(self, call: Call) -> None:
        await self._create_leg(call.id, f"/calls/{call.id}/media", {}, is_video=call.is_video)

    async def _create_leg(
        self, call_id: UUID, path: str, body: dict[str, object], *, is_video: bool = False
    ) -> None:
        leg = HeadlessPhone(self._samples, is_video=is_video)
        self._legs.setdefault(call_id, []).append(leg)
        body = {**body, "sdpOffer": await leg.peer.create_offer()}
        response = await self._http_client.post(path, json=body, headers=self._headers)
        if response.is_error:
            await self._close_legs(call_id)
            raise SimulatedCallError(response.json()["message"])
        await leg.peer.accept_answer(CallWithMedia.model_validate(response.json()).sdp_answer)
        if is_video:
            await self._http_client.put(
                f"/calls/{call_id}/video", json={"isCameraOn": True}, headers=self._headers
            )

    async def _close_legs(self, call_id: UUID) -> None:
        for leg in self._legs.pop(call_id, []):
            await leg.close()
