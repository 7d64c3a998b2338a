from deskline.calls.errors import VideoNotAllowedError, VideoUnavailableError
from deskline.calls.guards import get_connected_peer
from deskline.calls.media.video_legs import start_video
from deskline.calls.models import Party
from deskline.calls.transaction import CallTransaction
from deskline.company.service import get_company


async def require_video_enabled(transaction: CallTransaction) -> None:
    if not (await get_company(transaction.session)).video_enabled:
        raise VideoNotAllowedError("the company's video_enabled is false")


async def set_camera(transaction: CallTransaction, party: Party, is_camera_on: bool) -> None:
    """Turning on the first camera makes the call a video call. The peer's camera stays off."""
    if is_camera_on:
        await require_video_enabled(transaction)
        if not party.is_video:
            peer = await get_connected_peer(transaction, party)
            if not peer.is_in_app:
                raise VideoUnavailableError(f"the other party of call {party.id} is not in the app")
            start_video(party, peer)
    party.is_camera_on = is_camera_on
