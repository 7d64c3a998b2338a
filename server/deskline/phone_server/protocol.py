from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from pathlib import Path
from typing import Protocol

from deskline.phone_server.events import PhoneEvent
from deskline.phone_server.types import (
    AudioSource,
    BridgeInfo,
    CallerId,
    ChannelInfo,
    HangUpCause,
    PhoneServerHealth,
)


class PhoneServer(Protocol):
    """Moves media between channels.

    The caller chooses the ID of every channel, bridge, playback and recording that it creates, so
    that it can store the ID first. An ID has 2 to 100 lowercase letters, digits and hyphens; a UUID
    string fits. IDs stay valid across a restart of the Deskline server.

    A method raises `PhoneServerUnavailableError` without a connection, and
    `PhoneResourceNotFoundError` for an ID that does not exist. Methods that stop, remove, hang up,
    destroy or delete succeed when their target is already gone.
    """

    def connect(self) -> AbstractAsyncContextManager[None]:
        """Keeps a connection open, reconnecting as needed. Leaving it ends no call."""

    def subscribe_events(self) -> AsyncIterator[PhoneEvent]:
        """Yields, in order, every event from this call on. Subscribe before `connect`."""

    async def get_health(self) -> PhoneServerHealth:
        """Never raises: an unreachable phone server has `is_connected` False."""

    async def create_leg(self, channel_id: str, sdp_offer: str, *, is_video: bool = False) -> str:
        """Creates an answered channel to an app's peer connection and returns the SDP answer.

        Raises `InvalidSdpOfferError` for an offer that is malformed, oversized or not acceptable.
        """

    async def has_dialplan_number(self, number: str) -> bool:
        """Tells whether the company's dialplan has a route for `number`, without dialing it."""

    async def dial_number(
        self, channel_id: str, number: str, *, caller_id: CallerId, bridge_id: str | None = None
    ) -> None:
        """Dials `number` through the company's dialplan. Events report the outcome.

        With `bridge_id` the channel joins that bridge first, so that its members hear ringback and
        early media. The channel rings until it is answered, refused or hung up.
        """

    async def dial_desk_phone(
        self, channel_id: str, endpoint_name: str, *, caller_id: CallerId
    ) -> None:
        """Rings a SIP endpoint. Events report the outcome, an unreachable endpoint included."""

    async def answer_channel(self, channel_id: str) -> None:
        """Answers an incoming channel. Has no effect on an answered one."""

    async def start_ringback(self, channel_id: str) -> None:
        """Tells a channel outside any bridge that its call is ringing, by tone or signalling."""

    async def stop_ringback(self, channel_id: str) -> None: ...

    async def start_hold_music(self, channel_id: str) -> None:
        """Plays music to an answered channel outside any bridge."""

    async def stop_hold_music(self, channel_id: str) -> None: ...

    async def send_dtmf(self, channel_id: str, digits: str) -> None:
        """Sends `digits` to the far end of the channel, after those of earlier calls."""

    async def get_received_packet_count(self, channel_id: str) -> int:
        """Counts a leg's audio packets. It rises while the phone is reachable, muted or not."""

    async def hang_up_channel(
        self, channel_id: str, cause: HangUpCause = HangUpCause.NORMAL
    ) -> None:
        """Ends a channel. The caller of an unanswered incoming channel is told `cause`."""

    async def list_channels(self) -> list[ChannelInfo]:
        """Lists Deskline's channels only, never the company's other calls."""

    async def create_bridge(self, bridge_id: str) -> None:
        """Has no effect if the bridge exists."""

    async def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        """Moves the channel out of any other bridge, and stops its ringback and hold music.

        Its outgoing audio starts anew, also if it is in this bridge already.
        """

    async def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None: ...

    async def destroy_bridge(self, bridge_id: str) -> None:
        """Finishes the bridge's recording. Its channels stay alive."""

    async def list_bridges(self) -> list[BridgeInfo]:
        """Lists Deskline's bridges only."""

    async def play_audio(self, channel_id: str, playback_id: str, source: AudioSource) -> None:
        """Plays to an answered channel outside any bridge, and stops its ringback and music."""

    async def play_bridge_audio(
        self, bridge_id: str, playback_id: str, source: AudioSource
    ) -> None:
        """Plays to every member of the bridge."""

    async def stop_playback(self, playback_id: str) -> None: ...

    async def record_channel(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int
    ) -> None:
        """Plays a beep to a channel outside any bridge, then records what its far end says."""

    async def record_bridge(self, bridge_id: str, recording_name: str) -> None:
        """Records all members of the bridge, those that join later included.

        The recording can end when the last member leaves, even for a moment.
        """

    async def stop_recording(self, recording_name: str) -> None:
        """Returns once the recording is complete and can be downloaded."""

    async def list_recordings(self) -> list[str]:
        """Lists the names of the finished recordings that have not been deleted."""

    async def download_recording(self, recording_name: str, output_path: Path) -> None:
        """Writes a finished recording as a 16 kHz mono WAV file."""

    async def delete_recording(self, recording_name: str) -> None: ...
