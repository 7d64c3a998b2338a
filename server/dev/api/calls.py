from itertools import cycle, islice
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, HTTPException
from pydantic import Field

from deskline.dependencies import ContextDependency
from deskline.phone_server.arguments import NUMBER_PATTERN
from deskline.phone_server.types import CallerId
from deskline.schemas import ApiModel
from dev.seed.people import EXTERNAL_CONTACTS
from dev.simulation.simulated_phone import SimulatedCallError, SimulatedPhone
from dev.simulation.simulator import Simulator, SimulatorDependency

router = APIRouter()

Number = Annotated[str, Field(pattern=f"^{NUMBER_PATTERN}$")]


class ColleagueCallRequest(ApiModel):
    caller_user_id: UUID
    target: str
    is_video: bool = False


class ExternalCallRequest(ApiModel):
    caller_number: Number | None = None
    caller_name: str = ""
    dialed_number: Number


class QueueCallersRequest(ApiModel):
    queue_number: Number
    caller_count: int = Field(ge=1, le=10)


@router.post("/colleague-calls")
async def start_colleague_call(
    body: ColleagueCallRequest, simulator: SimulatorDependency
) -> dict[str, UUID]:
    phone = _get_phone(simulator, body.caller_user_id)
    try:
        return {"callId": await phone.start_call(body.target, is_video=body.is_video)}
    except SimulatedCallError as error:
        raise HTTPException(409, str(error)) from error


@router.post("/users/{user_id}/hang-up", status_code=204)
async def hang_up_colleague(user_id: UUID, simulator: SimulatorDependency) -> None:
    await _get_phone(simulator, user_id).hang_up_calls()


@router.post("/external-calls")
async def start_external_call(
    body: ExternalCallRequest, simulator: SimulatorDependency
) -> dict[str, str]:
    caller_id = CallerId(body.caller_number, body.caller_name)
    return {"channelId": await simulator.start_external_call(caller_id, body.dialed_number)}


@router.post("/queue-callers", status_code=204)
async def add_queue_callers(body: QueueCallersRequest, simulator: SimulatorDependency) -> None:
    for number, name in islice(cycle(EXTERNAL_CONTACTS.items()), body.caller_count):
        await simulator.start_external_call(CallerId(number, name or ""), body.queue_number)


@router.delete("/external-calls/{channel_id}", status_code=204)
async def hang_up_external_call(channel_id: str, context: ContextDependency) -> None:
    await context.gateways.phone_server.hang_up_channel(channel_id)


@router.post("/simulated-calls/hang-up", status_code=204)
async def hang_up_simulated_calls(simulator: SimulatorDependency) -> None:
    await simulator.hang_up_calls()


def _get_phone(simulator: Simulator, user_id: UUID) -> SimulatedPhone:
    if user_id not in simulator.phones:
        raise HTTPException(404, f"user {user_id} has no simulated phone")
    return simulator.phones[user_id]
