from itertools import cycle, islice

from fastapi import APIRouter
from pydantic import Field

from deskline.phone_server.types import CallerId
from deskline.schemas import ApiModel
from dev.seed.people import EXTERNAL_CONTACTS
from dev.simulation.routes import Number, SimulatorDependency

router = APIRouter()


class QueueCallersRequest(ApiModel):
    queue_number: Number
    caller_count: int = Field(ge=1, le=10)


@router.post("/queue-callers", status_code=204)
async def add_queue_callers(body: QueueCallersRequest, simulator: SimulatorDependency) -> None:
    for number, name in islice(cycle(EXTERNAL_CONTACTS.items()), body.caller_count):
        await simulator.start_external_call(CallerId(number, name or ""), body.queue_number)
