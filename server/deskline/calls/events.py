from typing import Literal

from deskline.calls.schemas import Call, ParkedCall
from deskline.realtime.events import ServerEvent


class CallUpdatedEvent(ServerEvent):
    type: Literal["call.updated"] = "call.updated"
    call: Call


class ParkingChangedEvent(ServerEvent):
    type: Literal["parking.changed"] = "parking.changed"
    parked_calls: list[ParkedCall]
