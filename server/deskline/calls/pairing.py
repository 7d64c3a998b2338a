"""Joins two parties into a conversation, and takes one out of it."""

from deskline.calls.media.video_legs import end_video, start_video
from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction


def connect_parties(transaction: CallTransaction, host: Party, guest: Party) -> None:
    """Brings `guest` into the bridge of `host`."""
    guest.bridge_id = host.bridge_id
    for party, peer in ((host, guest), (guest, host)):
        party.set_state(PartyState.CONNECTED)
        party.peer_id = peer.id
        party.connected_at = party.connected_at or transaction.now
        party.queue_id = None
    if host.is_video and guest.is_video and host.is_in_app and guest.is_in_app:
        start_video(host, guest)
    else:
        end_video(host)
        end_video(guest)


def detach_party(party: Party) -> None:
    """Prepares a connected party for another peer, who has consented to no recording or video."""
    party.peer_id = None
    party.is_recording = False
    end_video(party)
