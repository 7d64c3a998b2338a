from functools import partial
from uuid import uuid4

from deskline.calls.errors import InvalidCallStateError, RecordingNotAllowedError
from deskline.calls.guards import get_connected_peer
from deskline.calls.models import Party
from deskline.calls.recording.segments import start_segment
from deskline.calls.transaction import CallTransaction
from deskline.company.service import get_company
from deskline.phone_server.types import BuiltInSound


async def set_recording(transaction: CallTransaction, party: Party, is_recording: bool) -> None:
    if not is_recording:
        party.is_recording = False
        return
    if party.is_recording:
        return
    if not (await get_company(transaction.session)).recording_allowed:
        raise RecordingNotAllowedError("the company's recording_allowed is false")
    peer = await get_connected_peer(transaction, party)
    if party.is_holding or peer.is_holding or party.bridge_id is None:
        raise InvalidCallStateError(f"call {party.id} is on hold, where the tone is not heard")
    start_segment(party)
    transaction.media_actions.append(
        partial(
            transaction.phone_server.play_bridge_audio,
            party.bridge_id,
            str(uuid4()),
            BuiltInSound.BEEP,
        )
    )
