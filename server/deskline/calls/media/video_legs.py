"""Replaces the legs of a video call in pairs.

Swapping one video leg can freeze the other side's picture, so a new leg stays pending until the
peer has one too, and both then move into a new bridge.
"""

from uuid import uuid4

from deskline.calls.models import Party
from deskline.calls.recording.segments import start_segment
from deskline.calls.transaction import CallTransaction

# After this long the pending leg replaces the old one alone: the audio of a handoff depends on it.
PENDING_LEG_TIMEOUT_SEC = 3


def start_video(*parties: Party) -> None:
    for party in parties:
        party.is_video = party.has_used_video = party.needs_new_leg = True


def end_video(party: Party) -> None:
    party.is_video = party.is_camera_on = party.needs_new_leg = False
    activate_pending_leg(party)


async def stage_video_leg(transaction: CallTransaction, party: Party, channel_id: str) -> None:
    peer = await transaction.get_peer(party)
    party.pending_channel_id = channel_id
    party.needs_new_leg = False
    if peer.pending_channel_id is None:
        party.deadline_at = transaction.get_deadline(PENDING_LEG_TIMEOUT_SEC)
        peer.needs_new_leg = True
        return
    bridge_id = str(uuid4())
    for member in (party, peer):
        activate_pending_leg(member)
        member.bridge_id = bridge_id
        if member.is_recording:
            start_segment(member)


def activate_pending_leg(party: Party) -> None:
    if party.pending_channel_id:
        party.channel_id = party.pending_channel_id
        party.pending_channel_id = None
        party.deadline_at = None
