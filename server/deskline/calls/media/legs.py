from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import uuid4

from deskline.calls.errors import convert_phone_server_errors
from deskline.calls.media.plan import ChannelPlan, MediaPlan
from deskline.calls.media.video_legs import activate_pending_leg, stage_video_leg
from deskline.calls.models import Party
from deskline.calls.states import VOICEMAIL_STATES, PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.voicemail import play_greeting
from deskline.context import AppContext


@dataclass(frozen=True)
class Leg:
    channel_id: str
    sdp_answer: str
    is_video: bool


@asynccontextmanager
async def open_leg(
    context: AppContext, sdp_offer: str, *, is_video: bool = False
) -> AsyncIterator[Leg]:
    """Creates a leg for the block to give to a party, and hangs it up if the block raises.

    Enter it before the call transaction, so that no other call waits for the phone server.
    """
    phone_server = context.gateways.phone_server
    channel_id = str(uuid4())
    context.calls.unassigned_channel_ids.add(channel_id)
    try:
        with convert_phone_server_errors():
            sdp_answer = await phone_server.create_leg(channel_id, sdp_offer, is_video=is_video)
        yield Leg(channel_id, sdp_answer, is_video)
    except BaseException:
        context.calls.media.apply_change(
            [], MediaPlan({channel_id: ChannelPlan()}), MediaPlan(), []
        )
        raise
    finally:
        context.calls.unassigned_channel_ids.remove(channel_id)


async def replace_leg(transaction: CallTransaction, party: Party, leg: Leg) -> None:
    if leg.is_video and party.is_video and party.state is PartyState.CONNECTED:
        await stage_video_leg(transaction, party, leg.channel_id)
        return
    activate_pending_leg(party)
    party.channel_id = leg.channel_id
    party.needs_new_leg = party.is_video and party.state is PartyState.CONNECTED
    # The greeting and the recording end with the old leg.
    if party.state in VOICEMAIL_STATES:
        await play_greeting(transaction, party)
