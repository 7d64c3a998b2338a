from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, suppress
from pathlib import Path
from uuid import uuid4

from deskline.asterisk.ari_client import APPLICATION_NAME, AriClient
from deskline.asterisk.caller_id import create_party_variables
from deskline.asterisk.channel_tracker import CAUSE_CODES, ChannelKind, ChannelStarted, Tone
from deskline.asterisk.connection import AsteriskConnection
from deskline.asterisk.recorder import AsteriskRecorder
from deskline.asterisk.settings import AsteriskSettings
from deskline.phone_server import arguments, errors
from deskline.phone_server.events import ChannelEnded, PhoneEvent
from deskline.phone_server.sdp import (
    add_missing_media_id,
    request_error_correction,
    rewrite_sdp_offer,
)
from deskline.phone_server.types import (
    AudioSource,
    AudioUrl,
    BridgeInfo,
    CallerId,
    ChannelInfo,
    HangUpCause,
    PhoneServerHealth,
)

# Asterisk leaves ICE out of its answer to an offer that has no candidate.
PLACEHOLDER_CANDIDATE_LINE = "a=candidate:1 1 udp 1 127.0.0.1 9 typ host"
BRIDGE_TYPE = "mixing,dtmf_events,proxy_media"


class AsteriskPhoneServer:
    """Implements `PhoneServer`, whose docstrings are the contract."""

    def __init__(self, settings: AsteriskSettings) -> None:
        self._outbound_context = settings.outbound_context
        self._connection = AsteriskConnection(settings)
        self._channels = self._connection.channels
        self._recorder = AsteriskRecorder(self._connection)

    @property
    def _ari(self) -> AriClient:
        return self._connection.ari

    def connect(self) -> AbstractAsyncContextManager[None]:
        return self._connection.open()

    def subscribe_events(self) -> AsyncIterator[PhoneEvent]:
        return self._connection.publisher.subscribe()

    async def get_health(self) -> PhoneServerHealth:
        try:
            system_info = (await self._ari.get("asterisk/info", only="system"))["system"]
            modules = await self._ari.get("asterisk/modules")
        except errors.PhoneServerError:
            return PhoneServerHealth(is_connected=False, product_name="Asterisk")
        has_opus_codec = any(module["name"].startswith("codec_opus") for module in modules)
        return PhoneServerHealth(True, "Asterisk", system_info["version"], has_opus_codec)

    async def create_leg(self, channel_id: str, sdp_offer: str, *, is_video: bool = False) -> str:
        arguments.check_resource_id(channel_id)
        sdp_offer = rewrite_sdp_offer(
            sdp_offer, is_video=is_video, candidate_line=PLACEHOLDER_CANDIDATE_LINE
        )
        endpoint_name = "deskline-video" if is_video else "deskline-audio"
        async with self._connection.expect_event(ChannelStarted(channel_id)):
            sip_client = self._connection.get_sip_client()
            sdp_answer = await sip_client.invite(endpoint_name, channel_id, sdp_offer)
        return request_error_correction(add_missing_media_id(sdp_answer, sdp_offer))

    async def has_dialplan_number(self, number: str) -> bool:
        arguments.check_number(number)
        # ARI evaluates dialplan functions only on a channel, so this makes one that it never dials.
        probe_id = str(uuid4())
        endpoint = f"Local/{number}@{self._outbound_context}/n"
        await self._ari.post(
            "channels/create", endpoint=endpoint, channelId=probe_id, app=APPLICATION_NAME
        )
        try:
            expression = f"DIALPLAN_EXISTS({self._outbound_context},{number},1)"
            result = await self._ari.get(f"channels/{probe_id}/variable", variable=expression)
        finally:
            await self._ari.delete_if_present(f"channels/{probe_id}")
        return bool(result["value"] == "1")

    async def dial_number(
        self, channel_id: str, number: str, *, caller_id: CallerId, bridge_id: str | None = None
    ) -> None:
        # Asterisk gives no cause when the dialplan lacks the number.
        if not await self.has_dialplan_number(number):
            self._connection.publisher.publish(ChannelEnded(channel_id, HangUpCause.UNKNOWN_NUMBER))
            return
        endpoint = f"Local/{number}@{self._outbound_context}/n"
        await self._create_channel(channel_id, endpoint, caller_id)
        try:
            if bridge_id:
                await self._set_bridge_caller_id(bridge_id, caller_id)
                await self._ari.post(
                    f"{_get_bridge_path(bridge_id)}/addChannel", channel=channel_id
                )
            await self._ari.post(f"channels/{channel_id}/dial")
        except errors.PhoneServerError:
            await self.hang_up_channel(channel_id, HangUpCause.FAILED)
            raise

    async def dial_desk_phone(
        self, channel_id: str, endpoint_name: str, *, caller_id: CallerId
    ) -> None:
        arguments.check_endpoint_name(endpoint_name)
        try:
            await self._create_channel(channel_id, f"PJSIP/{endpoint_name}", caller_id)
        except errors.PhoneServerUnavailableError:
            raise
        except errors.PhoneServerError:
            # Asterisk cannot allocate a channel for an unknown or unregistered endpoint.
            self._connection.publisher.publish(ChannelEnded(channel_id, HangUpCause.FAILED))
            return
        await self._ari.post(f"channels/{channel_id}/dial")

    async def answer_channel(self, channel_id: str) -> None:
        await self._ari.post(f"{self._get_channel_path(channel_id)}/answer")

    async def start_ringback(self, channel_id: str) -> None:
        await self._start_tone(channel_id, Tone.RINGBACK)

    async def stop_ringback(self, channel_id: str) -> None:
        await self._stop_tone(channel_id, Tone.RINGBACK)

    async def start_hold_music(self, channel_id: str) -> None:
        await self._start_tone(channel_id, Tone.HOLD_MUSIC)

    async def stop_hold_music(self, channel_id: str) -> None:
        await self._stop_tone(channel_id, Tone.HOLD_MUSIC)

    async def send_dtmf(self, channel_id: str, digits: str) -> None:
        arguments.check_dtmf_digits(digits)
        # `after` keeps a gap before the first digit of the next call.
        await self._ari.post(f"{self._get_channel_path(channel_id)}/dtmf", dtmf=digits, after="100")

    async def get_received_packet_count(self, channel_id: str) -> int:
        statistics = await self._ari.get(f"{self._get_channel_path(channel_id)}/rtp_statistics")
        return int(statistics["rxcount"])

    async def hang_up_channel(
        self, channel_id: str, cause: HangUpCause = HangUpCause.NORMAL
    ) -> None:
        with suppress(errors.PhoneResourceNotFoundError):
            path = self._get_channel_path(channel_id)
            await self._ari.delete_if_present(path, reason_code=str(CAUSE_CODES[cause][0]))

    async def list_channels(self) -> list[ChannelInfo]:
        return [
            ChannelInfo(channel_id, is_answered=ari_channel["state"] == "Up")
            for ari_channel in await self._ari.get("channels")
            if (channel_id := self._channels.find_channel_id(ari_channel["id"]))
        ]

    async def create_bridge(self, bridge_id: str) -> None:
        path = _get_bridge_path(bridge_id)
        # ARI answers 409 for a bridge that exists.
        await self._ari.post_if_present(path, type=BRIDGE_TYPE, name=APPLICATION_NAME)
        # Without this, an empty bridge sends no playback or recording events.
        subscription_path = f"applications/{APPLICATION_NAME}/subscription"
        await self._ari.post(subscription_path, eventSource=f"bridge:{bridge_id}")

    async def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        await self._stop_tones(channel_id)
        asterisk_id = self._channels.get_asterisk_id(channel_id)
        await self._ari.post(f"{_get_bridge_path(bridge_id)}/addChannel", channel=asterisk_id)

    async def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None:
        with suppress(errors.PhoneResourceNotFoundError):
            path = f"{_get_bridge_path(bridge_id)}/removeChannel"
            await self._ari.post(path, channel=self._channels.get_asterisk_id(channel_id))

    async def destroy_bridge(self, bridge_id: str) -> None:
        path = _get_bridge_path(bridge_id)
        # Asterisk does not always end a recording together with its bridge.
        await self._recorder.stop_bridge_recordings(path)
        await self._ari.delete_if_present(path)

    async def list_bridges(self) -> list[BridgeInfo]:
        return [
            BridgeInfo(
                bridge["id"],
                frozenset(filter(None, map(self._channels.find_channel_id, bridge["channels"]))),
            )
            for bridge in await self._ari.get("bridges")
            if bridge["name"] == APPLICATION_NAME
        ]

    async def play_audio(self, channel_id: str, playback_id: str, source: AudioSource) -> None:
        await self._stop_tones(channel_id)
        await self._play(self._get_channel_path(channel_id), playback_id, source)

    async def play_bridge_audio(
        self, bridge_id: str, playback_id: str, source: AudioSource
    ) -> None:
        await self._play(_get_bridge_path(bridge_id), playback_id, source)

    async def stop_playback(self, playback_id: str) -> None:
        arguments.check_resource_id(playback_id)
        await self._ari.delete_if_present(f"playbacks/{playback_id}")

    async def record_channel(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int
    ) -> None:
        path = self._get_channel_path(channel_id)
        await self._recorder.record_channel(path, recording_name, max_duration_sec)

    async def record_bridge(self, bridge_id: str, recording_name: str) -> None:
        await self._recorder.record_bridge(_get_bridge_path(bridge_id), recording_name)

    async def stop_recording(self, recording_name: str) -> None:
        await self._recorder.stop_recording(recording_name)

    async def list_recordings(self) -> list[str]:
        return await self._recorder.list_recordings()

    async def download_recording(self, recording_name: str, output_path: Path) -> None:
        await self._recorder.download_recording(recording_name, output_path)

    async def delete_recording(self, recording_name: str) -> None:
        await self._recorder.delete_recording(recording_name)

    def _get_channel_path(self, channel_id: str) -> str:
        return f"channels/{self._channels.get_asterisk_id(channel_id)}"

    async def _start_tone(self, channel_id: str, tone: Tone) -> None:
        self._channels.get_possible_tones(channel_id).add(tone)
        await self._ari.post(f"{self._get_channel_path(channel_id)}/{tone}")

    async def _stop_tone(self, channel_id: str, tone: Tone) -> None:
        with suppress(errors.PhoneResourceNotFoundError):
            await self._ari.delete_if_present(f"{self._get_channel_path(channel_id)}/{tone}")
            self._channels.get_possible_tones(channel_id).discard(tone)

    async def _stop_tones(self, channel_id: str) -> None:
        for tone in sorted(self._channels.get_possible_tones(channel_id)):
            await self._stop_tone(channel_id, tone)

    async def _create_channel(self, channel_id: str, endpoint: str, caller_id: CallerId) -> None:
        arguments.check_resource_id(channel_id)
        # On an outgoing channel, the connected line is the identity that the far end sees.
        variables = create_party_variables("CONNECTEDLINE", caller_id)
        self._channels.add(channel_id, channel_id, ChannelKind.DIALED)
        try:
            async with self._connection.expect_event(ChannelStarted(channel_id)):
                await self._ari.post(
                    "channels/create",
                    endpoint=endpoint,
                    channelId=channel_id,
                    app=APPLICATION_NAME,
                    appArgs=ChannelKind.DIALED,
                    formats="slin16",
                    variables=variables,
                )
        except errors.PhoneServerError:
            self._channels.remove(channel_id)
            raise

    async def _set_bridge_caller_id(self, bridge_id: str, caller_id: CallerId) -> None:
        """A bridge copies its members' caller ID onto the connected line of a joining channel."""
        for asterisk_id in (await self._ari.get(_get_bridge_path(bridge_id)))["channels"]:
            for name, value in create_party_variables("CALLERID", caller_id).items():
                path = f"channels/{asterisk_id}/variable"
                await self._ari.post_if_present(path, variable=name, value=value)

    async def _play(self, target_path: str, playback_id: str, source: AudioSource) -> None:
        arguments.check_resource_id(playback_id)
        sound = source.url if isinstance(source, AudioUrl) else source.value
        await self._ari.post(f"{target_path}/play/{playback_id}", media=f"sound:{sound}")


def _get_bridge_path(bridge_id: str) -> str:
    arguments.check_resource_id(bridge_id)
    return f"bridges/{bridge_id}"
